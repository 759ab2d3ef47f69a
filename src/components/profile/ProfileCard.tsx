import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ProfileFields } from '../../rules/records';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import GlyphIcon from '../ui/GlyphIcon';
import SurfaceCard from '../ui/SurfaceCard';
import ToneBadge from '../ui/ToneBadge';
import Typography from '../ui/Typography';

export default function ProfileCard({ profile }: { profile: ProfileFields }): ReactNode {
  const { displayName, bio, skills, currency } = profile;
  return (
    <SurfaceCard>
      <Typography role="heading" aria-level={2} variant="title">
        {displayName}
      </Typography>
      <Typography selectable={bio !== ''} color={bio ? 'text' : 'muted'}>
        {bio || 'No bio yet. Edit your profile to add one.'}
      </Typography>
      {skills.length > 0 && (
        <View style={[layout.wrapRow, styles.skills]}>
          {skills.map((skill, index) => (
            <ToneBadge key={index}>{skill}</ToneBadge>
          ))}
        </View>
      )}
      <View style={layout.row}>
        <GlyphIcon name="cash" size={18} />
        <Typography color="muted" style={layout.fill}>
          Default currency: {currency}
        </Typography>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  skills: { rowGap: spacing.sm },
});

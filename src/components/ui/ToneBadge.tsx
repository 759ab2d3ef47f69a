import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../../theme/tokens';
import Typography from './Typography';

interface Props {
  tone?: Tone;
  children: ReactNode;
}

/** A non-interactive label, such as a status, a tag or a due date. */
export default function ToneBadge({ tone = 'neutral', children }: Props): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Typography variant="captionBold" color={foreground}>
        {children}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
});

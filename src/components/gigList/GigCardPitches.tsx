import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { summarizeGigPitches, type PitchSummaryLine } from '../../rules/gigs/gigPitchSummary';
import type { Gig, Pitch, Timestamp } from '../../rules/records';
import { layout } from '../../theme/layout';
import { colors, spacing } from '../../theme/tokens';
import { useLocale } from '../LocaleContext';
import GlyphIcon, { type IconName } from '../ui/GlyphIcon';
import ToneBadge from '../ui/ToneBadge';
import Typography from '../ui/Typography';

const LINE_ICONS: Record<PitchSummaryLine['kind'], IconName> = {
  incoming: 'email-outline',
  mine: 'send-outline',
  accepted: 'handshake-outline',
};

interface Props {
  gig: Gig;
  pitches: readonly Pitch[];
  now: Timestamp;
}

export default memo(function GigCardPitches({ gig, pitches, now }: Props): ReactNode {
  const lines = summarizeGigPitches(gig, pitches, { locale: useLocale(), now });
  return (
    <View style={styles.section}>
      {lines.map(({ kind, text, warning }) => (
        <View key={kind} style={layout.spreadRow}>
          <View style={[layout.row, layout.shrink]}>
            <GlyphIcon name={LINE_ICONS[kind]} size={16} />
            <View style={layout.shrink}>
              <Typography variant="caption" color="muted">
                {text}
              </Typography>
            </View>
          </View>
          {warning !== undefined && <ToneBadge tone="warning">{warning}</ToneBadge>}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  section: {
    gap: spacing.xs,
    paddingTop: spacing.sm,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});

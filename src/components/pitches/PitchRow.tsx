import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMoney } from '../../rules/moneyFormat';
import { formatBudgetPosition } from '../../rules/pitches/budgetPosition';
import { formatCount } from '../../rules/englishText';
import { parseMessage } from '../../rules/pitchText/message';
import type { Timestamp } from '../../rules/records';
import { truncateText } from '../../rules/text';
import { layout } from '../../theme/layout';
import { radii, spacing } from '../../theme/tokens';
import { useLocale } from '../LocaleContext';
import SurfaceCard from '../ui/SurfaceCard';
import TouchTarget from '../ui/TouchTarget';
import Typography from '../ui/Typography';
import type { PitchControlProps } from './pitchActions';
import PitchRowButtons from './PitchRowButtons';
import PitchStateBadge from './PitchStateBadge';

/** Screen readers ignore `numberOfLines`, so the text itself is bounded too. */
const MESSAGE_PREVIEW_LENGTH = 140;

interface Props extends PitchControlProps {
  now: Timestamp;
}

/** Omits the email headers and chat timestamps of a pasted message. */
function getMessagePreview(message: string): string {
  const text = parseMessage(message).body || message;
  return truncateText(text.replace(/\s+/g, ' '), MESSAGE_PREVIEW_LENGTH);
}

function PitchRow({ pitch, gig, now, actions }: Props): ReactNode {
  const locale = useLocale();
  const budgetPosition = formatBudgetPosition(pitch.price, gig, locale);
  const headingColor = pitch.status === 'declined' ? 'muted' : 'text';
  return (
    <View style={styles.row}>
      <SurfaceCard contentStyle={styles.card}>
        <TouchTarget onPress={() => actions.openPitch(pitch)} style={styles.summary}>
          <View style={layout.spreadRow}>
            <Typography variant="heading" color={headingColor} style={layout.shrink}>
              {pitch.applicantName}
            </Typography>
            <Typography variant="heading" color={headingColor} style={layout.shrink}>
              {formatMoney(pitch.price, { locale, currency: gig.currency })}
            </Typography>
          </View>
          <View style={layout.spreadRow}>
            <PitchStateBadge pitch={pitch} gig={gig} now={now} />
            <Typography variant="caption" color="muted" style={layout.shrink}>
              {formatCount(pitch.days, 'day')}
              {budgetPosition !== undefined && ` · ${budgetPosition}`}
            </Typography>
          </View>
          {pitch.message !== '' && (
            <Typography color="muted" numberOfLines={1}>
              {getMessagePreview(pitch.message)}
            </Typography>
          )}
        </TouchTarget>
        <PitchRowButtons pitch={pitch} gig={gig} actions={actions} />
      </SurfaceCard>
    </View>
  );
}

export default memo(PitchRow);

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  card: { padding: 0, gap: 0 },
  summary: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
  },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDateTime } from '../../rules/dateFormat';
import { formatBudget, formatMoney } from '../../rules/moneyFormat';
import { formatBudgetPosition } from '../../rules/pitches/budgetPosition';
import { formatCount } from '../../rules/englishText';
import type { Gig, Pitch, Timestamp } from '../../rules/records';
import { layout } from '../../theme/layout';
import { useLocale } from '../LocaleContext';
import SurfaceCard from '../ui/SurfaceCard';
import Typography from '../ui/Typography';
import PitchStateBadge from './PitchStateBadge';

interface Props {
  pitch: Pitch;
  gig: Gig;
  now: Timestamp;
}

export default function PitchSummary({ pitch, gig, now }: Props): ReactNode {
  const locale = useLocale();
  const budgetPosition = formatBudgetPosition(pitch.price, gig, locale);
  return (
    <>
      <View style={layout.wrapRow}>
        <PitchStateBadge pitch={pitch} gig={gig} now={now} />
        <Typography variant="caption" color="muted" style={layout.shrink}>
          {pitch.direction === 'mine' ? 'Sent' : 'Received'}{' '}
          {formatDateTime(pitch.receivedAt, locale)}
        </Typography>
      </View>
      <View style={layout.tightStack}>
        <Typography role="heading" aria-level={2} variant="title">
          {pitch.applicantName}
        </Typography>
        <Typography color="muted">{gig.title}</Typography>
      </View>
      <SurfaceCard contentStyle={layout.tightStack}>
        <View style={layout.spreadRow}>
          <Typography variant="title" style={layout.shrink}>
            {formatMoney(pitch.price, { locale, currency: gig.currency })}
          </Typography>
          <Typography variant="heading">{formatCount(pitch.days, 'day')}</Typography>
        </View>
        {budgetPosition !== undefined && (
          <Typography color="muted">
            Budget {formatBudget(gig, locale)} · {budgetPosition}
          </Typography>
        )}
      </SurfaceCard>
    </>
  );
}

import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { formatMoney } from '../../rules/moneyFormat';
import type { Agreement, Milestone, Timestamp } from '../../rules/records';
import { layout } from '../../theme/layout';
import { useLocale } from '../LocaleContext';
import SurfaceCard from '../ui/SurfaceCard';
import Typography from '../ui/Typography';
import AgreementStatusBadge from './AgreementStatusBadge';
import DeadlineBadge from './DeadlineBadge';
import MilestoneProgressBar from './MilestoneProgressBar';

/** The badge moves below the title only when it would leave less than this width. */
const MIN_TITLE_WIDTH = 130;

interface Props {
  agreement: Agreement;
  gigTitle: string;
  milestones: readonly Milestone[];
  now: Timestamp;
  onPress: () => void;
}

export default function AgreementCard({
  agreement,
  gigTitle,
  milestones,
  now,
  onPress,
}: Props): ReactNode {
  const locale = useLocale();
  const { fontScale } = useWindowDimensions();
  const { status, deadline, counterparty, amount, currency } = agreement;
  return (
    <SurfaceCard onPress={onPress}>
      <View style={layout.spreadRow}>
        <Typography
          variant="heading"
          style={[layout.grow, layout.shrink, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}
        >
          {gigTitle}
        </Typography>
        {status === 'in_progress' ? (
          <DeadlineBadge dueDate={deadline} now={now} />
        ) : (
          <AgreementStatusBadge status={status} />
        )}
      </View>
      <View style={layout.spreadRow}>
        <Typography color="muted" style={layout.shrink}>
          With {counterparty}
        </Typography>
        <Typography variant="heading" style={layout.shrink}>
          {formatMoney(amount, { locale, currency })}
        </Typography>
      </View>
      <MilestoneProgressBar milestones={milestones} />
    </SurfaceCard>
  );
}

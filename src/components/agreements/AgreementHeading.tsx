import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Agreement, Timestamp } from '../../rules/records';
import { layout } from '../../theme/layout';
import ActionButton from '../ui/ActionButton';
import Typography from '../ui/Typography';
import AgreementStatusBadge from './AgreementStatusBadge';
import DeadlineBadge from './DeadlineBadge';

interface Props {
  agreement: Agreement;
  gigTitle: string;
  now: Timestamp;
  onOpenGig: () => void;
}

export default function AgreementHeading({
  agreement,
  gigTitle,
  now,
  onOpenGig,
}: Props): ReactNode {
  const { counterparty, status, deadline } = agreement;
  return (
    <View style={layout.tightStack}>
      <Typography role="heading" variant="title">
        {gigTitle}
      </Typography>
      <Typography variant="bodyLarge" color="muted">
        With {counterparty}
      </Typography>
      <View style={layout.spreadRow}>
        <View style={[layout.spreadRow, layout.shrink]}>
          <AgreementStatusBadge status={status} />
          {status === 'in_progress' && <DeadlineBadge dueDate={deadline} now={now} />}
        </View>
        <ActionButton
          isCompact
          isFlush
          variant="text"
          icon="briefcase-outline"
          label="View gig"
          onPress={onOpenGig}
        />
      </View>
    </View>
  );
}

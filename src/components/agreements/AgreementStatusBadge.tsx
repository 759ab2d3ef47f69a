import type { ReactNode } from 'react';
import { AGREEMENT_STATUS_LABELS } from '../../rules/labels';
import type { AgreementStatus } from '../../rules/records';
import type { Tone } from '../../theme/tokens';
import ToneBadge from '../ui/ToneBadge';

const STATUS_TONES: Record<AgreementStatus, Tone> = {
  in_progress: 'info',
  completed: 'completed',
  cancelled: 'neutral',
};

export default function AgreementStatusBadge({ status }: { status: AgreementStatus }): ReactNode {
  return <ToneBadge tone={STATUS_TONES[status]}>{AGREEMENT_STATUS_LABELS[status]}</ToneBadge>;
}

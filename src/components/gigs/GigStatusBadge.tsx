import type { ReactNode } from 'react';
import { GIG_STATUS_LABELS } from '../../rules/labels';
import type { GigStatus } from '../../rules/records';
import type { Tone } from '../../theme/tokens';
import ToneBadge from '../ui/ToneBadge';

const STATUS_TONES: Record<GigStatus, Tone> = {
  draft: 'neutral',
  active: 'primary',
  agreed: 'info',
  completed: 'completed',
  archived: 'neutral',
};

export default function GigStatusBadge({ status }: { status: GigStatus }): ReactNode {
  return <ToneBadge tone={STATUS_TONES[status]}>{GIG_STATUS_LABELS[status]}</ToneBadge>;
}

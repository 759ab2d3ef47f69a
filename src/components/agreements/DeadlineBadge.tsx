import type { ReactNode } from 'react';
import { getDueStatus, type DueStatus } from '../../rules/agreements/dueStatus';
import type { CalendarDate, Timestamp } from '../../rules/records';
import type { Tone } from '../../theme/tokens';
import { useLocale } from '../LocaleContext';
import ToneBadge from '../ui/ToneBadge';

const URGENCY_TONES: Record<DueStatus['urgency'], Tone> = {
  overdue: 'error',
  soon: 'warning',
  later: 'neutral',
};

interface Props {
  dueDate: CalendarDate;
  now: Timestamp;
}

export default function DeadlineBadge({ dueDate, now }: Props): ReactNode {
  const { urgency, label } = getDueStatus(dueDate, { now, locale: useLocale() });
  return <ToneBadge tone={URGENCY_TONES[urgency]}>{label}</ToneBadge>;
}

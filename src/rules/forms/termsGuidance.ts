import { compareAmounts, subtractAmounts } from '../amounts';
import { memoizeByIdentity } from '../collections';
import { formatShortDate } from '../dateFormat';
import { addDays, getLocalDate, isCalendarDate } from '../dates';
import { formatMoney } from '../moneyFormat';
import { formatCount } from '../englishText';
import type { Agreement, CalendarDate, Gig, Pitch, Timestamp } from '../records';
import type { FieldErrors } from './formResult';
import {
  getUnassignedAmount,
  sumMilestoneRows,
  type MilestoneContext,
  type MilestoneRow,
} from './milestoneChanges';
import {
  getIncludedRows,
  getMilestoneContext,
  type TermsContext,
  type TermsFormValues,
} from './termsForm';

export interface DeadlineSuggestion {
  date: CalendarDate;
  label: string;
}

type TermName = keyof TermsFormValues;

const COMMON_PAYMENT_METHODS = ['Bank transfer', 'PayPal', 'Cash'];

/** In display order. */
const TERM_LABELS: Record<TermName, string> = {
  client: 'client',
  scope: 'scope',
  amount: 'agreed amount',
  deadline: 'deadline',
  paymentTerms: 'payment conditions',
  upfrontPct: 'upfront percentage',
  milestones: 'milestones',
  paymentMethodNote: 'payment method',
};

/** Names the counterparty and the side effects of accepting `pitch`, one of `gigPitches`. */
export function formatAcceptanceSummary(
  pitch: Pitch,
  gig: Gig,
  gigPitches: readonly Pitch[],
): string {
  const declinedCount = gigPitches.filter(
    ({ id, status }) => id !== pitch.id && status === 'pending',
  ).length;
  const sentences = [
    pitch.direction === 'mine'
      ? 'For your own pitch.'
      : `With ${pitch.applicantName.replace(/\.$/, '')}.`,
    declinedCount > 0 &&
      `${formatCount(declinedCount, 'other pitch', 'other pitches')} will be declined.`,
    gig.status === 'draft' && 'This draft will count as an active gig.',
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Returns the note of the latest agreement, then the common methods that differ from it. */
export const getPaymentMethodSuggestions = memoizeByIdentity(
  (agreements: readonly Agreement[]): readonly string[] => {
    if (agreements.length === 0) return COMMON_PAYMENT_METHODS;
    const { paymentMethodNote: latestNote } = agreements.reduce((latest, agreement) =>
      agreement.confirmedAt >= latest.confirmedAt ? agreement : latest,
    );
    return [
      latestNote,
      ...COMMON_PAYMENT_METHODS.filter(
        (method) => method.toLowerCase() !== latestNote.toLowerCase(),
      ),
    ];
  },
);

export function getDeadlineSuggestion(
  proposedDays: number,
  now: Timestamp,
  locale: string,
): DeadlineSuggestion {
  const date = addDays(getLocalDate(now), proposedDays);
  return {
    date,
    label: `In ${formatCount(proposedDays, 'day')} · ${formatShortDate(date, { locale, now })}`,
  };
}

/** Returns a user-facing warning, which does not block saving. */
export function getDeadlineWarning(
  deadline: CalendarDate,
  today: CalendarDate,
): string | undefined {
  return isCalendarDate(deadline) && deadline < today ? 'This date has already passed.' : undefined;
}

/** Returns the sum of `rows` against the agreed amount, with the remainder when there is one. */
export function formatAssignedAmount(
  rows: readonly MilestoneRow[],
  { amount, format }: MilestoneContext,
): string | undefined {
  if (amount === null) return undefined;
  const total = sumMilestoneRows(rows, format);
  const assignedText = `${formatMoney(total, format)} of ${formatMoney(amount, format)} assigned`;
  if (compareAmounts(total, amount) >= 0) return assignedText;
  return `${assignedText} · ${formatMoney(subtractAmounts(amount, total), format)} left`;
}

/** Returns a suffix such as ` ($50 over)`, or '' when `rows` are within the agreed amount. */
function formatExcessSuffix(rows: readonly MilestoneRow[], context: MilestoneContext): string {
  const excess = subtractAmounts('0', getUnassignedAmount(rows, context));
  return compareAmounts(excess, '0') > 0 ? ` (${formatMoney(excess, context.format)} over)` : '';
}

/** Names the terms that have `errors`: the blank ones, then the ones with invalid input. */
export function formatErrorSummary(
  errors: FieldErrors<TermsFormValues>,
  values: TermsFormValues,
  context: TermsContext,
): string {
  const rows = getIncludedRows(values, context);
  const excessSuffix = formatExcessSuffix(rows, getMilestoneContext(values, context));
  const isBlank = (name: TermName): boolean =>
    name === 'milestones' ? rows.length === 0 : values[name].trim() === '';
  const formatLabel = (name: TermName): string =>
    TERM_LABELS[name] + (name === 'milestones' ? excessSuffix : '');

  const names = (Object.keys(TERM_LABELS) as TermName[]).filter((name) => errors[name]);
  const blankList = names.filter(isBlank).map(formatLabel).join(', ');
  const invalidList = names
    .filter((name) => !isBlank(name))
    .map(formatLabel)
    .join(', ');
  const sentences = [
    blankList && `Still needed: ${blankList}`,
    invalidList && `To fix: ${invalidList}`,
  ];
  return sentences.filter(Boolean).join('. ');
}

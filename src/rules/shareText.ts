import { splitByPercentage } from './amounts';
import { formatDate } from './dateFormat';
import { getLocalDate } from './dates';
import { CATEGORY_LABELS, formatDuration, formatLocation, PAYMENT_TERMS_LABELS } from './labels';
import type { MoneyFormat } from './money';
import { formatBudget, formatMoney } from './moneyFormat';
import { formatCount } from './englishText';
import type { Agreement, Gig, Milestone, Pitch } from './records';

/** The type excludes `privateNote`, so no formatter can put it in shared text. */
type ShareablePitch = Omit<Pitch, 'privateNote'>;

interface TermsRecords {
  gig: Gig;
  agreement: Agreement;
  milestones: readonly Milestone[];
}

function joinLines(lines: readonly (string | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

function joinParagraphs(paragraphs: readonly (string | false)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function formatGigText(gig: Gig, locale: string): string {
  const details = joinLines([
    gig.client !== '' && `Client: ${gig.client}`,
    `Category: ${CATEGORY_LABELS[gig.category]}`,
    gig.budgetMin !== null && `Budget: ${formatBudget(gig, locale)}`,
    `Duration: ${formatDuration(gig)}`,
    `Location: ${formatLocation(gig)}`,
    gig.tags.length > 0 && `Tags: ${gig.tags.join(', ')}`,
  ]);
  return joinParagraphs([gig.title, details, gig.brief]);
}

/** Returns the payment conditions, such as `30% upfront ($135), then $315 on completion`. */
export function formatPaymentTerms(agreement: Agreement, locale: string): string {
  const { paymentTerms, upfrontPct, amount, currency } = agreement;
  if (paymentTerms !== 'upfront_pct') return PAYMENT_TERMS_LABELS[paymentTerms];
  const { upfront, remainder } = splitByPercentage(amount, upfrontPct, currency);
  const upfrontText = `${upfrontPct}% upfront (${formatMoney(upfront, { locale, currency })})`;
  if (upfrontPct === 100) return upfrontText;
  return `${upfrontText}, then ${formatMoney(remainder, { locale, currency })} on completion`;
}

function formatMilestoneList(milestones: readonly Milestone[], format: MoneyFormat): string {
  const lines = milestones.map(
    ({ title, amount, dueDate }, index) =>
      `${index + 1}. ${title}: ${formatMoney(amount, format)}, due ${formatDate(dueDate, format.locale)}`,
  );
  return joinLines(['Milestones:', ...lines]);
}

export function formatTermsText(
  { gig, agreement, milestones }: TermsRecords,
  locale: string,
): string {
  const format = { locale, currency: agreement.currency };
  const heading = agreement.status === 'cancelled' ? 'Cancelled agreement' : 'Agreed terms';
  return joinParagraphs([
    joinLines([`${heading}: ${gig.title}`, `With: ${agreement.counterparty}`]),
    joinLines(['Scope:', agreement.scope]),
    joinLines([
      `Amount: ${formatMoney(agreement.amount, format)}`,
      `Deadline: ${formatDate(agreement.deadline, locale)}`,
      `Payment: ${formatPaymentTerms(agreement, locale)}`,
      `Payment method: ${agreement.paymentMethodNote}`,
    ]),
    milestones.length > 0 && formatMilestoneList(milestones, format),
  ]);
}

export function formatDeclineText(gig: Gig, pitch: ShareablePitch, senderName: string): string {
  return joinParagraphs([
    `Hello ${pitch.applicantName},`,
    `Thank you for your pitch for “${gig.title}”. I won’t be going ahead with it this time, but I appreciate the work you put in.`,
    joinLines(['Best wishes,', senderName]),
  ]);
}

/** `pitch` is the user's own, so its `applicantName` is the signature. */
export function formatFollowUpText(gig: Gig, pitch: ShareablePitch, locale: string): string {
  const price = formatMoney(pitch.price, { locale, currency: gig.currency });
  const date = formatDate(getLocalDate(pitch.receivedAt), locale);
  return joinParagraphs([
    gig.client === '' ? 'Hello,' : `Hello ${gig.client},`,
    `I’m following up on my pitch of ${date} for “${gig.title}” (${price}, ${formatCount(pitch.days, 'day')}). I’m still interested, and happy to answer any questions.`,
    joinLines(['Best wishes,', pitch.applicantName]),
  ]);
}

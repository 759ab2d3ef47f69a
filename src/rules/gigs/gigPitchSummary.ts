import { compareAmounts } from '../amounts';
import { formatAge, type RelativeDateFormat } from '../dateFormat';
import type { MoneyFormat } from '../money';
import { formatMoney } from '../moneyFormat';
import { isOpenForPitches, needsMyReply } from '../pitches/replyStatus';
import { formatCount } from '../englishText';
import type { Gig, Pitch, PitchDirection, Timestamp } from '../records';

export interface PitchSummaryLine {
  kind: PitchDirection | 'accepted';
  text: string;
  /** Set when incoming pitches are overdue, such as `2 need a reply`. */
  warning?: string;
}

type SummaryFormat = MoneyFormat & RelativeDateFormat;

function formatAcceptedPitch({ direction, applicantName }: Pitch): string {
  return direction === 'mine' ? 'Your pitch was accepted' : `You accepted ${applicantName}`;
}

function formatIncomingPitches(pitches: readonly Pitch[], format: SummaryFormat): string {
  const prices = pitches.filter(({ status }) => status === 'pending').map(({ price }) => price);
  const [lowestPrice] = prices.sort(compareAmounts);
  const declinedCount = pitches.length - prices.length;
  if (lowestPrice === undefined)
    return `${formatCount(declinedCount, 'pitch', 'pitches')} declined`;

  const price = formatMoney(lowestPrice, format);
  const text =
    prices.length === 1 ? `1 pitch at ${price}` : `${prices.length} pitches from ${price}`;
  return declinedCount > 0 ? `${text} · ${declinedCount} declined` : text;
}

function formatOwnPitches(pitches: readonly Pitch[], format: SummaryFormat): string {
  const pendingPitches = pitches.filter(({ status }) => status === 'pending');
  if (pendingPitches.length === 0) return 'Your pitch was declined';
  const { price, receivedAt } = pendingPitches.reduce((latest, pitch) =>
    pitch.receivedAt >= latest.receivedAt ? pitch : latest,
  );
  const age = formatAge(receivedAt, format);
  // Without the comma, `$1,650 6 days ago` reads as one number.
  const separator = /^\d/.test(age) ? ', ' : ' ';
  return `You pitched ${formatMoney(price, format)}${separator}${age}`;
}

function formatReplyWarning(pitches: readonly Pitch[], now: Timestamp): string | undefined {
  const overdueCount = pitches.filter((pitch) => needsMyReply(pitch, now)).length;
  return overdueCount > 0 ? `${formatCount(overdueCount, 'needs', 'need')} a reply` : undefined;
}

/** Returns one line for the accepted pitch, or else one for each direction that has pitches. */
export function summarizeGigPitches(
  gig: Gig,
  pitches: readonly Pitch[],
  { locale, now }: RelativeDateFormat,
): PitchSummaryLine[] {
  const acceptedPitch = pitches.find(({ status }) => status === 'accepted');
  if (acceptedPitch) return [{ kind: 'accepted', text: formatAcceptedPitch(acceptedPitch) }];

  const format = { locale, now, currency: gig.currency };
  const incomingPitches = pitches.filter(({ direction }) => direction === 'incoming');
  const ownPitches = pitches.filter(({ direction }) => direction === 'mine');
  const lines: PitchSummaryLine[] = [];
  if (incomingPitches.length > 0) {
    lines.push({
      kind: 'incoming',
      text: formatIncomingPitches(incomingPitches, format),
      warning: isOpenForPitches(gig) ? formatReplyWarning(incomingPitches, now) : undefined,
    });
  }
  if (ownPitches.length > 0)
    lines.push({ kind: 'mine', text: formatOwnPitches(ownPitches, format) });
  return lines;
}

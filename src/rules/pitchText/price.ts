import type { MoneyFormat } from '../money';
import { formatMoney } from '../moneyFormat';
import { normalizeNumberText } from '../numberSeparators';
import type { Amount } from '../records';
import { findAmountMentions, type AmountMention } from './amountMentions';
import { AMOUNT_KINDS, DEFERRED_QUOTE, OFFER, type AmountKind } from './amountPatterns';
import { getUniqueValue, hasSeveralParts, matchesContext, TOTAL } from './matchContext';

export interface OtherAmount {
  amount: Amount;
  /** The role of the amount in the message, such as `deposit`. */
  label?: string;
}

interface PriceReading {
  price: Amount | undefined;
  otherAmounts: OtherAmount[];
  notes: string[];
}

interface ClassifiedMention extends AmountMention {
  kind: AmountKind | undefined;
}

const MAX_OTHER_AMOUNT_COUNT = 6;

export function readPrice(
  body: string,
  format: MoneyFormat,
  { hasDeliveryTime }: { hasDeliveryTime: boolean },
): PriceReading {
  const text = normalizeNumberText(body);
  const mentions = findAmountMentions(text, format).map((mention) => ({
    ...mention,
    kind: AMOUNT_KINDS.find((kind) => matchesContext(kind, mention.context)),
  }));
  const gigCurrencyMentions = mentions.filter(({ currency }) => currency === format.currency);
  const price = DEFERRED_QUOTE.test(text)
    ? undefined
    : selectPrice(gigCurrencyMentions, hasDeliveryTime);
  const note = mentions.map((mention) => describeExclusion(mention, format)).find(Boolean);
  return {
    price,
    otherAmounts: listOtherAmounts(gigCurrencyMentions, price),
    notes: price === undefined && note !== undefined ? [note] : [],
  };
}

/**
 * Returns the only stated total. Without a total, returns the only candidate if it is worded as an
 * offer or the message also states a delivery time.
 */
function selectPrice(
  mentions: readonly ClassifiedMention[],
  hasDeliveryTime: boolean,
): Amount | undefined {
  const candidates = mentions.filter(({ kind }) => kind === undefined);
  const totals = candidates.filter(({ context }) => matchesContext(TOTAL, context));
  if (totals.length > 0) return getUniqueValue(totals.map(({ amount }) => amount));
  if (isItemized(candidates)) return undefined;
  const hasOffer = candidates.some(
    ({ context }) => !context.isQuestion && (hasDeliveryTime || matchesContext(OFFER, context)),
  );
  return hasOffer ? getUniqueValue(candidates.map(({ amount }) => amount)) : undefined;
}

/** Equal amounts are separate items unless a sentence of its own offers the amount as the price. */
function isItemized(mentions: readonly AmountMention[]): boolean {
  const contexts = mentions.map(({ context }) => context);
  const hasOfferSentence = contexts.some(({ sentence }) => OFFER.sentence?.test(sentence));
  return hasSeveralParts(contexts) || (contexts.length > 1 && !hasOfferSentence);
}

function listOtherAmounts(
  mentions: readonly ClassifiedMention[],
  price: Amount | undefined,
): OtherAmount[] {
  const otherAmounts = new Map<Amount, OtherAmount>();
  for (const { amount, kind } of mentions) {
    if (amount === undefined || amount === price || otherAmounts.has(amount)) continue;
    otherAmounts.set(amount, { amount, label: kind?.label });
  }
  return [...otherAmounts.values()].slice(0, MAX_OTHER_AMOUNT_COUNT);
}

/** Returns a user-facing reason why a rate or a foreign amount is not the price. */
function describeExclusion(
  { amount, currency, kind }: ClassifiedMention,
  format: MoneyFormat,
): string | undefined {
  const subject =
    amount === undefined ? 'The amount' : formatMoney(amount, { ...format, currency });
  if (kind?.rateDescription)
    return `${subject} is ${kind.rateDescription}. Enter the price for the whole job.`;
  if (kind !== undefined || currency === format.currency) return undefined;
  return `${subject} is in ${currency} and this gig is in ${format.currency}. Enter the price in ${format.currency}.`;
}

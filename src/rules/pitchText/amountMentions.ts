import { multiplyAmount } from '../amounts';
import { getMinorUnits } from '../currencies';
import { parseAmount, validateAmount, type MoneyFormat } from '../money';
import type { Amount, CurrencyCode } from '../records';
import { findStatedForeignCurrency } from './currencyMarkers';
import { getMatchContext, type MatchContext } from './matchContext';
import { findNumberTokens, type NumberToken } from './numberTokens';

export interface AmountMention {
  /** Undefined when the number is not a valid amount, such as `$0.085`. */
  amount: Amount | undefined;
  currency: CurrencyCode;
  context: MatchContext;
}

/** A number with no currency is an amount only between these two patterns. */
const BARE_AMOUNT_BEFORE =
  /(?:\b(?:price|quote|bid|fee|cost|total|rate|charge|budget|deposit)(?: is| of| would be| will be)?|\bdo(?: (?:it|this|that) for)?|\bmeant?|\bmake (?:it|that))(?: about| around)? ?[:=-]?$/;
const BARE_AMOUNT_AFTER = /^(?:$|\/|(?:for|in|flat|fixed|total|all|per|an hour|plus|incl\w*|if)\b)/;

export function findAmountMentions(text: string, format: MoneyFormat): AmountMention[] {
  const tokens = findNumberTokens(text, format.currency);
  const statedCurrency = findStatedForeignCurrency(text, format.currency);
  return tokens.flatMap((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const lowerBound = previous && isRange(text, previous, token) ? previous : undefined;
    const upperBound = next && isRange(text, token, next) ? next : undefined;
    const otherBound = lowerBound ?? upperBound;
    const context = getMatchContext(text, (lowerBound ?? token).start, (upperBound ?? token).end);
    const currency = token.currency ?? otherBound?.currency;
    if (currency === undefined && !isBareAmount(token, context)) return [];

    // In "$2-3k" the multiplier of the upper bound applies to both bounds.
    const sharesMultiplier =
      upperBound && token.multiplier === 1 && Number(token.digits) < Number(upperBound.digits);
    const { multiplier } = sharesMultiplier ? upperBound : token;
    const mentionFormat = { ...format, currency: statedCurrency ?? currency ?? format.currency };
    // In "$450 300 dpi" the space is not a group separator.
    const isAmbiguous =
      /\d \d+$/.test(text.slice(token.start, token.end)) && !BARE_AMOUNT_AFTER.test(context.after);
    const amount = isAmbiguous ? undefined : parseDigits(token.digits, multiplier, mentionFormat);
    return { amount, currency: mentionFormat.currency, context };
  });
}

function isRange(text: string, first: NumberToken, second: NumberToken): boolean {
  const connector = text.slice(first.end, second.start).trim().toLowerCase();
  const { before, after } = getMatchContext(text, first.start, second.end);
  if (connector === 'and') return before.endsWith('between');
  if (!/^(?:[-–—~]|to)$/.test(connector)) return false;
  // Neither "Option 1 - $450" nor "$450 - 3 concepts" is a range.
  const hasSimilarMagnitude =
    Math.abs(first.digits.length - second.digits.length) <= 2 &&
    first.digits.length * 2 >= second.digits.length;
  if (first.currency === undefined) return hasSimilarMagnitude;
  return (
    second.currency !== undefined ||
    second.digits.length >= first.digits.length ||
    BARE_AMOUNT_AFTER.test(after)
  );
}

function isBareAmount(
  { digits, multiplier }: NumberToken,
  { before, after }: MatchContext,
): boolean {
  const isPlausible = multiplier > 1 || /^[1-9]./.test(digits);
  return isPlausible && BARE_AMOUNT_BEFORE.test(before) && BARE_AMOUNT_AFTER.test(after);
}

function parseDigits(digits: string, multiplier: number, format: MoneyFormat): Amount | undefined {
  // The locale of the sender is unknown, but `1.250 €` has too many decimals to be a fraction.
  const isGrouped =
    multiplier === 1 &&
    getMinorUnits(format.currency) < 3 &&
    /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  const result = parseAmount(isGrouped ? digits.replace(/\D/, '') : digits, format);
  if (!result.ok) return undefined;
  const amount = multiplyAmount(result.value, multiplier);
  return validateAmount(amount, format.currency) === undefined ? amount : undefined;
}

import { multiplyAmount } from '../amounts';
import { getMinorUnits } from '../currencies';
import { parseAmount, validateAmount, type MoneyFormat } from '../money';
import type { Amount, CurrencyCode } from '../records';
import { resolveCurrencyMarker } from './currencyMarkers';
import { getMatchContext, type MatchContext } from './matchContext';

export interface AmountMention {
  /** Undefined when the number is not a valid amount, such as `$0.085`. */
  amount: Amount | undefined;
  currency: CurrencyCode;
  context: MatchContext;
}

/** `start` and `end` include the currency markers and the multiplier. */
interface NumberToken {
  digits: string;
  multiplier: number;
  currency: CurrencyCode | undefined;
  start: number;
  end: number;
}

const MULTIPLIERS: Record<string, number> = {
  k: 1e3,
  grand: 1e3,
  thousand: 1e3,
  hundred: 100,
  lakh: 1e5,
  lakhs: 1e5,
  m: 1e6,
  million: 1e6,
};
const NUMBER = new RegExp(
  String.raw`(\d{1,3}(?: \d{3}(?![\d%]))+(?:[.,]\d+)?|\d+(?:[.,']\d+)*)` +
    String.raw`(?: ?(${Object.keys(MULTIPLIERS).join('|')})\b|[.,/][-–](?!\d))?`,
  'gi',
);

const MARKER = String.raw`(?:us|canadian|australian) dollars|[a-z]{0,2}[$£¥฿\u20a0-\u20bf]|[a-złč]+`;
const MARKER_BEFORE = new RegExp(String.raw`(${MARKER})\.? ?$`, 'i');
// A marker that is followed by a digit belongs to the next number, as in "option 2 $450".
const MARKER_AFTER = new RegExp(String.raw`^ ?\(?(${MARKER})(?![a-z\d$])\)?`, 'i');
const MARKER_WINDOW_LENGTH = 24;

/** A number with no currency is an amount only between these two patterns. */
const BARE_AMOUNT_BEFORE =
  /(?:\b(?:price|quote|bid|fee|cost|total|rate|charge|budget|deposit)(?: is| of| would be| will be)?|\bdo(?: (?:it|this|that) for)?|\bmeant?|\bmake (?:it|that))(?: about| around)? ?[:=-]?$/;
const BARE_AMOUNT_AFTER = /^(?:$|\/|(?:for|in|flat|fixed|total|all|per|an hour|plus|incl\w*|if)\b)/;

export function findAmountMentions(text: string, format: MoneyFormat): AmountMention[] {
  const tokens = [...text.matchAll(NUMBER)].map((match) =>
    createToken(text, match, format.currency),
  );
  return tokens.flatMap((token, index) => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const lowerBound = previous && isRange(text, previous, token) ? previous : undefined;
    const upperBound = next && isRange(text, token, next) ? next : undefined;
    const otherBound = lowerBound ?? upperBound;
    const context = getMatchContext(text, (lowerBound ?? token).start, (upperBound ?? token).end);
    const currency = token.currency ?? otherBound?.currency;
    if (currency === undefined && !isBareAmount(token, context)) return [];

    // In "$2-3k" the multiplier of the upper bound applies to both bounds.
    const sharesMultiplier = upperBound && Number(token.digits) < Number(upperBound.digits);
    const { multiplier } = sharesMultiplier ? upperBound : token;
    const mentionFormat = { ...format, currency: currency ?? format.currency };
    const amount = parseDigits(token.digits, multiplier, mentionFormat);
    return { amount, currency: mentionFormat.currency, context };
  });
}

function createToken(text: string, match: RegExpExecArray, gigCurrency: CurrencyCode): NumberToken {
  const [matchedText, digits = '', multiplierWord = ''] = match;
  const currencies: CurrencyCode[] = [];
  const consumeMarker = (pattern: RegExp, from: number, to: number): number => {
    const [markerText = '', marker = ''] = pattern.exec(text.slice(Math.max(0, from), to)) ?? [];
    const currency = resolveCurrencyMarker(marker, gigCurrency);
    if (currency) currencies.push(currency);
    return currency ? markerText.length : 0;
  };

  let start = match.index;
  let end = start + matchedText.length;
  // Each side can have two markers, as in "CAD $450". The outer one is the more specific.
  for (let pass = 0; pass < 2; pass += 1) {
    start -= consumeMarker(MARKER_BEFORE, start - MARKER_WINDOW_LENGTH, start);
    end += consumeMarker(MARKER_AFTER, end, end + MARKER_WINDOW_LENGTH);
  }
  const multiplier = MULTIPLIERS[multiplierWord.toLowerCase()] ?? 1;
  return { digits, multiplier, currency: currencies.pop(), start, end };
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

import type { CurrencyCode } from '../records';
import { resolveCurrencyMarker } from './currencyMarkers';

/** `start` and `end` include the currency markers and the multiplier. */
export interface NumberToken {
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
    String.raw`(?: ?(${Object.keys(MULTIPLIERS).join('|')})(?![\w²])|[.,/][-–](?!\d))?`,
  'gi',
);

const MARKER = String.raw`(?:us|canadian|australian) dollars|[a-z]{0,2}[$£¥฿\u20a0-\u20bf]|[a-złč]+`;
const MARKER_BEFORE = new RegExp(String.raw`(${MARKER}|\b(?:rs|rp|fr|kr|ksh)\.) ?$`, 'i');
// A marker that is followed by a digit belongs to the next number, as in "option 2 $450".
const MARKER_AFTER = new RegExp(String.raw`^ ?\(?(${MARKER})(?![a-z\d$])\)?`, 'i');
const MARKER_WINDOW_LENGTH = 24;

/** Returns every number in `text` with its adjacent currency, if any. */
export function findNumberTokens(text: string, gigCurrency: CurrencyCode): NumberToken[] {
  const tokens = [...text.matchAll(NUMBER)].map((match) => createToken(text, match, gigCurrency));
  // A marker between two numbers, as in "250 USD 3 days", belongs to the one with more digits.
  return tokens.filter((token, index) =>
    [tokens[index - 1], tokens[index + 1]].every(
      (other) =>
        !other ||
        other.end <= token.start ||
        other.start >= token.end ||
        other.digits.length <= token.digits.length,
    ),
  );
}

function createToken(text: string, match: RegExpExecArray, gigCurrency: CurrencyCode): NumberToken {
  const [matchedText, digits = '', multiplierWord = ''] = match;
  const currencies: CurrencyCode[] = [];
  const consumeMarker = (pattern: RegExp, from: number, to: number): number => {
    const [markerText = '', marker = ''] = pattern.exec(text.slice(Math.max(0, from), to)) ?? [];
    const currency = resolveCurrencyMarker(marker.replace('.', ''), gigCurrency);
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

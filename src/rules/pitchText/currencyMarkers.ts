import { CURRENCIES, getInputSymbols, isCurrencyCode } from '../currencies';
import type { CurrencyCode } from '../records';

/** Currencies that a name or shared symbol can denote. The first one is the default. */
const CURRENCIES_BY_MARKER: readonly [RegExp, ...CurrencyCode[]][] = [
  [/^(?:\$|dollars?|bucks)$/, 'USD', 'AUD', 'CAD', 'HKD', 'NZD', 'SGD'],
  [/^us dollars$/, 'USD'],
  [/^australian dollars$/, 'AUD'],
  [/^canadian dollars$/, 'CAD'],
  [/^euros?$/, 'EUR'],
  [/^(?:£|pounds|quid)$/, 'GBP', 'EGP'],
  [/^(?:rs|rupees)$/, 'INR', 'LKR', 'NPR', 'PKR'],
  [/^(?:¥|yen)$/, 'JPY'],
  [/^₩$/, 'KRW'],
  [/^pesos$/, 'MXN', 'ARS', 'CLP', 'COP', 'PHP'],
  [/^dirhams$/, 'AED', 'MAD'],
  [/^francs$/, 'CHF', 'XAF', 'XOF'],
  [/^naira$/, 'NGN'],
  [/^rand$/, 'ZAR'],
];

/** Codes that are more often a word or a technology, unless the gig uses that currency. */
const AMBIGUOUS_CODES = /^(?:ALL|AMD|BOB|CUP|GEL|MAD|MOP|PEN|PHP|SOS|TOP|TRY)$/;

/** Returns the currency that the code, symbol or name `marker` denotes, preferring `gigCurrency`. */
export function resolveCurrencyMarker(
  marker: string,
  gigCurrency: CurrencyCode,
): CurrencyCode | undefined {
  const lowerCaseMarker = marker.toLowerCase();
  const gigMarkers = [gigCurrency, ...getInputSymbols(gigCurrency)];
  if (gigMarkers.some((gigMarker) => gigMarker.toLowerCase() === lowerCaseMarker))
    return gigCurrency;

  const [, ...codes] =
    CURRENCIES_BY_MARKER.find(([pattern]) => pattern.test(lowerCaseMarker)) ?? [];
  if (codes.length > 0) return codes.find((code) => code === gigCurrency) ?? codes[0];

  const code = marker.toUpperCase();
  if (isCurrencyCode(code) && !AMBIGUOUS_CODES.test(code)) return code;
  // Alphabetic symbols of other currencies, such as `KM` and `Ft`, are usually units of measure.
  if (/^[A-Z]*$/.test(code)) return undefined;
  return CURRENCIES.find(({ symbols }) => symbols.includes(marker))?.code;
}

/** Returns the currency of a statement such as "all prices are in AUD", unless it is `gigCurrency`. */
export function findStatedForeignCurrency(
  text: string,
  gigCurrency: CurrencyCode,
): CurrencyCode | undefined {
  const [, marker = ''] =
    /\b(?:prices?|amounts?|figures|quote[ds]?) (?:are |is )?in ([a-z]{3})\b/i.exec(text) ?? [];
  const currency = resolveCurrencyMarker(marker, gigCurrency);
  return currency === gigCurrency ? undefined : currency;
}

import { CURRENCY_TABLE } from './currencyTable';
import { parseLocale } from './locale';
import type { CurrencyCode } from './records';

interface Currency {
  code: CurrencyCode;
  name: string;
  minorUnits: number;
  /** Symbols accepted as input. Several currencies can share one, such as `$`. */
  symbols: readonly string[];
}

/** Sorted by code. */
export const CURRENCIES: readonly Currency[] = CURRENCY_TABLE.map(
  ([code, name, minorUnits, ...symbols]) => ({ code, name, minorUnits, symbols }),
);

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

/** A currency code normally starts with its region code. These are the exceptions. */
const REGIONS_BY_CURRENCY: Record<CurrencyCode, string> = {
  AUD: 'CC CX KI NF NR TV',
  CHF: 'LI',
  DKK: 'FO GL',
  EUR: 'AD AT AX BE BG BL CY DE EA EE ES FI FR GF GP GR HR IC IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM VA XK YT',
  GBP: 'GG IM JE',
  ILS: 'PS',
  MAD: 'EH',
  NOK: 'SJ',
  NZD: 'CK NU PN TK',
  USD: 'SV',
  VES: 'VE',
  XAF: 'CF CG CM GA GQ TD',
  XCD: 'AG AI DM GD KN LC MS VC',
  XCG: 'CW SX',
  XOF: 'BF BJ CI GW ML NE SN TG',
  XPF: 'NC PF WF',
};

export function isCurrencyCode(code: string): boolean {
  return CURRENCIES_BY_CODE.has(code);
}

/** Returns 2 for an unknown `code`, so amount validation can run before currency validation. */
export function getMinorUnits(code: CurrencyCode): number {
  return CURRENCIES_BY_CODE.get(code)?.minorUnits ?? 2;
}

export function getInputSymbols(code: CurrencyCode): readonly string[] {
  return CURRENCIES_BY_CODE.get(code)?.symbols ?? [];
}

/** Returns the currency of the region of `locale`, or USD if the region is missing or unknown. */
export function getDefaultCurrency(locale: string): CurrencyCode {
  const region = parseLocale(locale).region?.toUpperCase() ?? 'US';
  const currency =
    CURRENCIES.find(({ code }) => REGIONS_BY_CURRENCY[code]?.includes(region)) ??
    CURRENCIES.find(({ code }) => code.startsWith(region));
  return currency?.code ?? 'USD';
}

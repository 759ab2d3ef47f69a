import { compareAmounts, isUnsignedDecimal, normalizeAmount } from './amounts';
import { CURRENCIES, getInputSymbols, getMinorUnits } from './currencies';
import { normalizeDigits } from './integers';
import { formatAmountInput, getCurrencySymbol } from './moneyFormat';
import { getNumberSeparators, normalizeNumberText } from './numberSeparators';
import type { Amount, CurrencyCode } from './records';

export interface MoneyFormat {
  /** BCP 47 tag. */
  locale: string;
  currency: CurrencyCode;
}

type AmountResult = { ok: true; value: Amount } | { ok: false; reason: string };

const EXCLUSIVE_MAX_AMOUNT = '1000000000000';
const MAX_AMOUNT_TEXT_LENGTH = 64;

const NEGATIVE_MESSAGE = 'An amount can’t be negative.';
const NOT_A_NUMBER_MESSAGE = 'Write the amount in digits only, like 450.';
const RANGE_MESSAGE = 'Enter one amount, not a range.';
const SEPARATOR_MESSAGE = 'Check the separators, or leave them out, like 1200.';

const THOUSANDS_GROUPING = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/;
const INDIAN_GROUPING = /^[1-9]\d?([, ])(?:\d{2}\1)+\d{3}$/;
/** One separator before three or more digits, as in `1,200`, `1500,000` and `10,0000`. */
const POSSIBLE_GROUPING = /^[1-9]\d*[.,]\d{3,}$/;
/** Marks an amount as having no minor units: `450,-` in Europe and `450/-` in South Asia. */
const WHOLE_AMOUNT_SUFFIX = /[.,/][-–—]{1,2}$/;
const AMOUNT_RANGE = /\d\D*(?:[-–—~〜]|to)\D*\d/;
/** Adjacent spreadsheet cells are copied with a tab between them, which is not a group separator. */
const TAB_SEPARATED_AMOUNTS = /\d *\t\s*\d/;

/** Returns a user-facing error if the decimal string `amount` is invalid in `currency`. */
export function validateAmount(amount: string, currency: CurrencyCode): string | undefined {
  if (/^-\d/.test(amount)) return NEGATIVE_MESSAGE;
  if (!isUnsignedDecimal(amount)) return NOT_A_NUMBER_MESSAGE;
  if (compareAmounts(amount, EXCLUSIVE_MAX_AMOUNT) >= 0) {
    return 'That’s too large. Enter an amount below one trillion.';
  }
  const minorUnits = getMinorUnits(currency);
  const [, fraction = ''] = normalizeAmount(amount).split('.');
  if (fraction.length <= minorUnits) return undefined;
  return minorUnits === 0
    ? `${currency} has no decimals. Enter a whole amount.`
    : `Use at most ${minorUnits} decimals for ${currency}.`;
}

/** Parses user input in the notation of any locale. `reason` is shown to the user verbatim. */
export function parseAmount(text: string, format: MoneyFormat): AmountResult {
  const input = normalizeNumberText(text).trim();
  if (input.length > MAX_AMOUNT_TEXT_LENGTH)
    return { ok: false, reason: 'That’s too long for an amount.' };
  if (TAB_SEPARATED_AMOUNTS.test(normalizeDigits(text)))
    return { ok: false, reason: RANGE_MESSAGE };

  const numberText = removeCurrencySymbols(input, format).replace(WHOLE_AMOUNT_SUFFIX, '');
  const characterError = validateCharacters(numberText, format.currency);
  if (characterError) return { ok: false, reason: characterError };

  const result = resolveSeparators(numberText, format);
  const amountError = result.ok ? validateAmount(result.value, format.currency) : undefined;
  return amountError ? { ok: false, reason: amountError } : result;
}

/** Returns `input` in lower case, without the code and symbols of `format.currency` at its ends. */
function removeCurrencySymbols(input: string, format: MoneyFormat): string {
  const inputSymbols = [format.currency, ...getInputSymbols(format.currency)];
  const abbreviations = inputSymbols.filter((symbol) => /[a-z/]$/i.test(symbol));
  const symbols = [
    normalizeNumberText(getCurrencySymbol(format)),
    ...inputSymbols,
    // The period in `Rs.500` belongs to the symbol and is not a decimal separator.
    ...abbreviations.map((symbol) => `${symbol}.`),
  ]
    .map((symbol) => symbol.toLowerCase())
    .sort((first, second) => second.length - first.length);

  let remainder = input.toLowerCase();
  for (const symbol of symbols) {
    if (remainder.startsWith(symbol)) remainder = remainder.slice(symbol.length).trim();
    else if (remainder.endsWith(symbol)) remainder = remainder.slice(0, -symbol.length).trim();
  }
  return remainder;
}

function validateCharacters(numberText: string, currency: CurrencyCode): string | undefined {
  if (numberText === '') return 'Enter an amount.';
  if (/^[-−–]/.test(numberText)) return NEGATIVE_MESSAGE;
  if (AMOUNT_RANGE.test(numberText)) return RANGE_MESSAGE;
  const otherCharacters = numberText.replace(/[\d., ']/g, '');
  if (isOtherCurrencySymbol(otherCharacters, currency)) {
    return `That looks like another currency. Enter the amount in ${currency}.`;
  }
  return otherCharacters === '' && /\d/.test(numberText) ? undefined : NOT_A_NUMBER_MESSAGE;
}

function isOtherCurrencySymbol(lowerCaseText: string, currency: CurrencyCode): boolean {
  return CURRENCIES.filter(({ code }) => code !== currency)
    .flatMap(({ code, symbols }) => [code, ...symbols])
    .some((symbol) => symbol.toLowerCase() === lowerCaseText);
}

/** Decides whether the last separator of `numberText` is a group or a decimal separator. */
function resolveSeparators(numberText: string, { locale, currency }: MoneyFormat): AmountResult {
  const asInteger = parseGroupedInteger(numberText);
  const asDecimal = parseDecimal(numberText);
  if (asDecimal === undefined || !POSSIBLE_GROUPING.test(numberText)) {
    return createAmountResult(asInteger ?? asDecimal);
  }

  const { decimal, group } = getNumberSeparators(locale);
  const hasDecimalSeparator = numberText.includes(decimal);
  const allowsThreeDecimals = getMinorUnits(currency) === 3;
  if (!hasDecimalSeparator && (numberText.includes(group) || !allowsThreeDecimals)) {
    return createAmountResult(asInteger);
  }
  if (asInteger === undefined || (hasDecimalSeparator && allowsThreeDecimals)) {
    return createAmountResult(asDecimal);
  }
  return { ok: false, reason: describeAmbiguity(asInteger, asDecimal, { locale, currency }) };
}

function createAmountResult(value: Amount | undefined): AmountResult {
  return value === undefined ? { ok: false, reason: SEPARATOR_MESSAGE } : { ok: true, value };
}

function parseGroupedInteger(text: string): Amount | undefined {
  const isValid = /^\d+$/.test(text) || THOUSANDS_GROUPING.test(text) || INDIAN_GROUPING.test(text);
  return isValid ? normalizeAmount(text.replace(/\D/g, '')) : undefined;
}

function parseDecimal(text: string): Amount | undefined {
  const [, integerText = '', separator, fraction] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (separator === undefined || integerText.includes(separator)) return undefined;
  const integer = parseGroupedInteger(integerText || '0');
  return integer === undefined ? undefined : normalizeAmount(`${integer}.${fraction || '0'}`);
}

function describeAmbiguity(asInteger: Amount, asDecimal: Amount, format: MoneyFormat): string {
  const decimalError = validateAmount(asDecimal, format.currency);
  return decimalError
    ? `${decimalError} If you mean ${asInteger}, leave out the separator.`
    : `Do you mean ${asInteger} or ${formatAmountInput(asDecimal, format)}? Type it that way.`;
}

import { isCurrencyCode } from './currencies';
import type { FieldErrors } from './forms/formResult';
import { MAX_INPUT_LENGTH, type Bounds } from './limits';
import { formatCount } from './englishText';
import type { CurrencyCode } from './records';
import { countCharacters, quoteText } from './text';

interface ListLimits {
  /** The user-facing singular noun of one item, such as `tag`. */
  noun: string;
  itemLength: Bounds;
  itemCount: Bounds;
}

/** Returns a user-facing error. Surrounding whitespace does not count towards `bounds.min`. */
export function validateText(
  text: string,
  bounds: Bounds,
  requiredMessage = 'Fill this in.',
): string | undefined {
  // A character is one or two code units, so only text near a bound has to be counted.
  if (text.length <= bounds.max && text.trim().length >= 2 * bounds.min) return undefined;
  const excessCount = countCharacters(text) - bounds.max;
  if (excessCount > 0) {
    return `${formatCount(excessCount, 'character')} too long. The limit is ${bounds.max}.`;
  }
  const trimmedLength = countCharacters(text.trim());
  if (trimmedLength >= bounds.min) return undefined;
  return trimmedLength === 0 ? requiredMessage : `Use at least ${bounds.min} characters.`;
}

/** Returns a user-facing error when `text` is too long to be inserted into an input. */
export function validateInputLength(text: string): string | undefined {
  if (text.length <= MAX_INPUT_LENGTH) return undefined;
  return `Not pasted, because it is over ${MAX_INPUT_LENGTH} characters. Copy a shorter part.`;
}

export function validateInteger(value: number, bounds: Bounds): string | undefined {
  if (Number.isInteger(value) && value >= bounds.min && value <= bounds.max) return undefined;
  return `Enter a whole number from ${bounds.min} to ${bounds.max}.`;
}

export function validateCurrency(currency: CurrencyCode): string | undefined {
  return isCurrencyCode(currency) ? undefined : 'Choose a currency from the list.';
}

/** Returns a user-facing error that names the first invalid item, or the excess item count. */
export function validateTextList(
  items: readonly string[],
  { noun, itemLength, itemCount }: ListLimits,
): string | undefined {
  for (const item of items) {
    if (item.trim() === '') return `Remove the empty ${noun}.`;
    const itemError = validateText(item, itemLength);
    if (itemError) return `The ${noun} ${quoteText(item)} is ${itemError}`;
  }
  const excessCount = items.length - itemCount.max;
  if (excessCount <= 0) return undefined;
  return `${formatCount(excessCount, noun)} too many. The limit is ${itemCount.max}.`;
}

/** Drops the undefined entries of `errors`, so that a valid field has no key. */
export function collectErrors<Fields>(errors: FieldErrors<Fields>): FieldErrors<Fields> {
  const definedErrors: FieldErrors<Fields> = {};
  for (const field in errors) {
    if (errors[field] !== undefined) definedErrors[field] = errors[field];
  }
  return definedErrors;
}

export function getFirstError(errors: Partial<Record<string, string>>): string | undefined {
  return Object.values(errors).find((message) => message !== undefined);
}

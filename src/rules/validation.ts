import { isCurrencyCode } from './currencies';
import type { FieldErrors } from './forms/formResult';
import { MAX_INPUT_LENGTH, type Bounds } from './limits';
import { formatCount } from './plural';
import type { CurrencyCode } from './records';

interface ListLimits {
  /** The user-facing singular noun of one item, such as `tag`. */
  noun: string;
  itemLength: Bounds;
  itemCount: Bounds;
}

const SURROGATE_PAIRS = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const MAX_QUOTED_LENGTH = 60;

/** Counts Unicode code points, which is the unit of every text limit. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);
}

/** Returns a user-facing error. Surrounding whitespace does not count towards `bounds.min`. */
export function validateText(
  text: string,
  bounds: Bounds,
  requiredMessage = 'Fill this in.',
): string | undefined {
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

/** Returns the first `characterCount` code points of `text`. */
export function truncateText(text: string, characterCount: number): string {
  return Array.from(text).slice(0, characterCount).join('');
}

export function validateInteger(value: number, bounds: Bounds): string | undefined {
  if (Number.isInteger(value) && value >= bounds.min && value <= bounds.max) return undefined;
  return `Enter a whole number from ${bounds.min} to ${bounds.max}.`;
}

export function validateCurrency(currency: CurrencyCode): string | undefined {
  return isCurrencyCode(currency) ? undefined : 'Choose a currency from the list.';
}

/** Quotes `text` for an error message, abbreviated to `MAX_QUOTED_LENGTH` code points. */
export function quoteText(text: string): string {
  if (countCharacters(text) <= MAX_QUOTED_LENGTH) return `“${text}”`;
  return `“${truncateText(text, MAX_QUOTED_LENGTH)}…”`;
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
  const entries = Object.entries(errors).filter(([, message]) => message !== undefined);
  return Object.fromEntries(entries) as FieldErrors<Fields>;
}

export function getFirstError(errors: Partial<Record<string, string>>): string | undefined {
  return Object.values(errors).find((message) => message !== undefined);
}

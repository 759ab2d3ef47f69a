import type { MoneyFormat } from '../money';
import { readPitchText, type PitchTextReading } from '../pitchText';
import { formatList } from '../englishText';
import { formatOptionalAmount } from './amountInput';
import type { PastedValues, PitchFormValues } from './pitchForm';

const FILLABLE_FIELDS = [
  { name: 'applicantName', label: 'name' },
  { name: 'price', label: 'price' },
  { name: 'days', label: 'days' },
  { name: 'contactNote', label: 'contact' },
] as const;

export interface PitchPaste {
  reading: PitchTextReading;
  /** A value or a blank for each field that held no typed text. */
  patch: PastedValues;
}

/** A field is replaceable when it is blank or still holds the value from the last paste. */
function isReplaceable(name: keyof PastedValues, values: PitchFormValues): boolean {
  return values[name].trim() === '' || values[name] === values.pastedValues[name];
}

/** Replaces an untouched earlier paste with `clipboardText`, or appends it to a typed message. */
export function mergeClipboardText(clipboardText: string, values: PitchFormValues): string {
  const text = clipboardText.replaceAll('\r\n', '\n').trim();
  return isReplaceable('message', values) ? text : `${values.message}\n\n${text}`;
}

export function createPitchPaste(
  message: string,
  values: PitchFormValues,
  format: MoneyFormat,
): PitchPaste {
  const reading = readPitchText(message, format);
  const texts = { ...reading, price: formatOptionalAmount(reading.price ?? null, format) };
  const patch: PastedValues = isReplaceable('message', values) ? { message } : {};
  for (const { name } of FILLABLE_FIELDS) {
    if (isReplaceable(name, values)) patch[name] = String(texts[name] ?? '');
  }
  return { reading, patch };
}

/** Returns the filled fields as a user-facing list, such as `name and price`, or ''. */
export function formatFilledFields({ patch }: PitchPaste): string {
  return formatList(FILLABLE_FIELDS.filter(({ name }) => patch[name]).map(({ label }) => label));
}

function getInsertedText(before: string, after: string): string {
  const maxLength = Math.min(before.length, after.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && before[prefixLength] === after[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    before.at(-1 - suffixLength) === after.at(-1 - suffixLength)
  )
    suffixLength++;
  return after.slice(prefixLength, after.length - suffixLength);
}

/**
 * React Native has no paste event. A keyboard inserts at most one word per change, so an insertion
 * of several words, or of a whole number, is treated as a paste.
 */
export function isPasteEdit(before: string, after: string): boolean {
  return /\S\s+\S|\d\d/.test(getInsertedText(before, after));
}

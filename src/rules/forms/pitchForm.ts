import { getLocalDate, isCalendarDate, replaceLocalDate } from '../dates';
import { parseInteger } from '../integers';
import type { MoneyFormat } from '../money';
import { validatePitch } from '../pitches/pitchValidation';
import type { CalendarDate, PitchDirection, PitchFields, Timestamp } from '../records';
import { formatOptionalAmount, parseOptionalAmount } from './amountInput';
import { createFormResult, type FormResult } from './formResult';

export type PastedValues = Partial<
  Record<'applicantName' | 'price' | 'days' | 'message' | 'contactNote', string>
>;

export interface PitchFormValues {
  direction: PitchDirection;
  applicantName: string;
  price: string;
  days: string;
  message: string;
  contactNote: string;
  receivedDate: CalendarDate;
  privateNote: string;
  /** What the last paste filled. It is a form value so that a form draft retains it. */
  pastedValues: PastedValues;
}

interface PitchFormContext {
  /** Undefined for a new pitch. */
  pitch: PitchFields | undefined;
  format: MoneyFormat;
  now: Timestamp;
}

export function createPitchFormValues({ pitch, format, now }: PitchFormContext): PitchFormValues {
  return {
    direction: pitch?.direction ?? 'incoming',
    applicantName: pitch?.applicantName ?? '',
    price: formatOptionalAmount(pitch?.price ?? null, format),
    days: String(pitch?.days ?? ''),
    message: pitch?.message ?? '',
    contactNote: pitch?.contactNote ?? '',
    receivedDate: getLocalDate(pitch?.receivedAt ?? now),
    privateNote: pitch?.privateNote ?? '',
    pastedValues: {},
  };
}

/** Keeps the original time of day. Returns undefined when `date` is blank or in the future. */
function resolveReceivedAt(
  date: CalendarDate,
  { pitch, now }: PitchFormContext,
): Timestamp | undefined {
  const originalTimestamp = pitch?.receivedAt ?? now;
  if (date === getLocalDate(originalTimestamp)) return originalTimestamp;
  if (!isCalendarDate(date) || date > getLocalDate(now)) return undefined;
  const timestamp = replaceLocalDate(originalTimestamp, date);
  return timestamp < now ? timestamp : now;
}

export function parsePitchForm(
  values: PitchFormValues,
  context: PitchFormContext,
): FormResult<PitchFormValues, PitchFields> {
  const price = parseOptionalAmount(values.price, context.format);
  const receivedAt = resolveReceivedAt(values.receivedDate, context);
  const fields: PitchFields = {
    direction: values.direction,
    applicantName: values.applicantName.trim(),
    price: price.amount ?? '',
    days: parseInteger(values.days) ?? NaN,
    message: values.message.trim(),
    contactNote: values.contactNote.trim(),
    privateNote: values.privateNote.trim(),
    receivedAt: receivedAt ?? context.now,
  };
  return createFormResult<PitchFormValues, PitchFields>(fields, {
    ...validatePitch(fields, context.format.currency),
    price: price.amount === null ? (price.error ?? 'Enter a price.') : undefined,
    receivedDate: receivedAt === undefined ? 'Choose today or an earlier date.' : undefined,
  });
}

/** Fills a blank name with `displayName` for `mine`, and clears that name for `incoming`. */
export function changeDirection(
  { applicantName }: PitchFormValues,
  direction: PitchDirection,
  displayName: string,
): Partial<PitchFormValues> {
  if (direction === 'mine' && applicantName.trim() === '')
    return { direction, applicantName: displayName };
  if (direction === 'incoming' && applicantName === displayName)
    return { direction, applicantName: '' };
  return { direction };
}

import { isTimestamp } from '../dates';
import type { FieldErrors } from '../forms/formResult';
import { LIMITS } from '../limits';
import { validateAmount } from '../money';
import type { CurrencyCode, PitchFields } from '../records';
import { collectErrors, validateInteger, validateText } from '../validation';

/** `currency` is the currency of the gig. */
export function validatePitch(
  fields: PitchFields,
  currency: CurrencyCode,
): FieldErrors<PitchFields> {
  return collectErrors<PitchFields>({
    applicantName: validateText(
      fields.applicantName,
      LIMITS.personName,
      'Enter the applicant’s name.',
    ),
    price: validateAmount(fields.price, currency),
    days: validateInteger(fields.days, LIMITS.pitchDays),
    message: validateText(fields.message, LIMITS.pitchMessage),
    contactNote: validateText(fields.contactNote, LIMITS.contactNote),
    privateNote: validateText(fields.privateNote, LIMITS.privateNote),
    receivedAt: isTimestamp(fields.receivedAt) ? undefined : 'Choose the date of the pitch.',
  });
}

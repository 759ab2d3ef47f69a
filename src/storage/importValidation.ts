import {
  validateAgreement,
  validateMessage,
  validateMilestone,
} from '../rules/agreements/agreementValidation';
import { validateGig, validateSavedSearch } from '../rules/gigs/gigValidation';
import type { ExportedRecords } from '../rules/importRecords';
import { findIntegrityError } from '../rules/integrity';
import { validatePitch } from '../rules/pitches/pitchValidation';
import { validatePaymentLink, validateProfile } from '../rules/profile/profileValidation';
import type { CurrencyCode, Id } from '../rules/records';
import { validateCurrency } from '../rules/validation';
import { EXPORT_SCHEMA } from './exportFile';
import { describeLocation } from './importErrorLocation';
import { validateFormat } from './importNormalization';
import type { JsonObject } from './json';
import { findShapeError, type ShapeError } from './schema';

type ErrorsByField = Partial<Record<string, string>>;

const MISSING_GIG_ERRORS = { gigId: 'No gig in the file has this id.' };
const MISSING_AGREEMENT_ERRORS = { agreementId: 'No agreement in the file has this id.' };

/** Returns a user-facing error unless the normalized `content` is valid `ExportedRecords`. */
export function findImportError(content: JsonObject): string | undefined {
  const records = content as ExportedRecords;
  const error = findShapeError(EXPORT_SCHEMA, content, validateFormat) ?? findValueError(records);
  if (error) return `${describeLocation(content, error.path)}: ${error.cause}`;
  return findIntegrityError(records);
}

/** Validates each record as its form does. Parents come first, because they hold the currency. */
function findValueError(records: ExportedRecords): ShapeError | undefined {
  const gigCurrencies = indexCurrencies(records.gigs);
  const agreementCurrencies = indexCurrencies(records.agreements);
  return (
    locateFirstError(['profile'], records.profile ? validateProfile(records.profile) : {}) ??
    findRecordError('paymentLinks', records.paymentLinks, validatePaymentLink) ??
    findRecordError('gigs', records.gigs, validateGig) ??
    findRecordError('pitches', records.pitches, (pitch) => {
      const currency = gigCurrencies.get(pitch.gigId);
      return currency ? validatePitch(pitch, currency) : MISSING_GIG_ERRORS;
    }) ??
    findRecordError('agreements', records.agreements, (agreement) => {
      if (!gigCurrencies.has(agreement.gigId)) return MISSING_GIG_ERRORS;
      const currencyError = validateCurrency(agreement.currency);
      if (currencyError) return { currency: currencyError };
      return validateAgreement(agreement, agreement.currency);
    }) ??
    findRecordError('milestones', records.milestones, (milestone) => {
      const currency = agreementCurrencies.get(milestone.agreementId);
      return currency ? validateMilestone(milestone, currency) : MISSING_AGREEMENT_ERRORS;
    }) ??
    findRecordError('messages', records.messages, (message) =>
      agreementCurrencies.has(message.agreementId)
        ? validateMessage(message)
        : MISSING_AGREEMENT_ERRORS,
    ) ??
    findRecordError('savedSearches', records.savedSearches, validateSavedSearch)
  );
}

function indexCurrencies(
  records: readonly { id: Id; currency: CurrencyCode }[],
): Map<Id, CurrencyCode> {
  return new Map(records.map(({ id, currency }) => [id, currency]));
}

function findRecordError<Item>(
  name: keyof ExportedRecords,
  items: readonly Item[],
  validateItem: (item: Item) => ErrorsByField,
): ShapeError | undefined {
  for (const [index, item] of items.entries()) {
    const error = locateFirstError([name, index], validateItem(item));
    if (error) return error;
  }
  return undefined;
}

function locateFirstError(
  recordPath: ShapeError['path'],
  errors: ErrorsByField,
): ShapeError | undefined {
  const [field, cause] = Object.entries(errors)[0] ?? [];
  return field && cause ? { path: [...recordPath, field], cause } : undefined;
}

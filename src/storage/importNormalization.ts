import moment from 'moment';

import { isUnsignedDecimal, normalizeAmount } from '../rules/amounts';
import { isCalendarDate, isTimestamp } from '../rules/dates';
import { EXPORT_SCHEMA } from './exportFile';
import { isJsonObject, type JsonObject } from './json';
import type { Schema, StringFormat } from './schema';
import { RECORD_SCHEMAS } from './workspaceSchema';

type RecordSchema = Extract<Schema, { fields: unknown }>;

const TIME_WITH_OFFSET = /[T ]\d.*(?:Z|[+-]\d\d(?::?\d\d)?)$/;

/** By record schema, the values of the fields that an import file may omit or set to null. */
const DEFAULTS_BY_SCHEMA = new Map<Schema, (record: JsonObject) => JsonObject>([
  [EXPORT_SCHEMA, () => ({ savedSearches: [] })],
  [RECORD_SCHEMAS.profile, () => ({ bio: '' })],
  [
    RECORD_SCHEMAS.gigs,
    (gig) => ({
      client: '',
      location: '',
      brief: '',
      // One figure alone is a fixed budget.
      budgetMin: gig.budgetMax,
      budgetMax: gig.budgetMin,
    }),
  ],
  [
    RECORD_SCHEMAS.pitches,
    (pitch) => ({
      message: '',
      contactNote: '',
      privateNote: '',
      shortlisted: false,
      receivedAt: pitch.createdAt,
    }),
  ],
  [RECORD_SCHEMAS.agreements, () => ({ upfrontPct: 0 })],
]);

/**
 * Returns a copy of `value` with only the fields of `schema`, with defaults applied, and with
 * amounts and timestamps in canonical form. An invalid part is left for `findShapeError` to report.
 */
export function normalizeValue(schema: Schema, value: unknown): unknown {
  if (typeof schema === 'string') {
    return typeof value === 'string' ? normalizeString(schema, value) : value;
  }
  if ('nullable' in schema) return normalizeValue(schema.nullable, value);
  if ('items' in schema && Array.isArray(value)) {
    return value.map((item) => normalizeValue(schema.items, item));
  }
  return 'fields' in schema && isJsonObject(value) ? normalizeRecord(schema, value) : value;
}

function normalizeRecord(schema: RecordSchema, value: JsonObject): JsonObject {
  const defaults = DEFAULTS_BY_SCHEMA.get(schema)?.(value);
  const record: JsonObject = {};
  for (const name in schema.fields) {
    const defaultValue = defaults?.[name];
    const fieldValue = defaultValue === undefined ? value[name] : (value[name] ?? defaultValue);
    record[name] = normalizeValue(schema.fields[name] as Schema, fieldValue);
  }
  return record;
}

function normalizeString(schema: Schema, text: string): string {
  if (schema === 'amount' && isUnsignedDecimal(text)) return normalizeAmount(text);
  return schema === 'timestamp' ? normalizeTimestamp(text) : text;
}

/** A time without a UTC offset is ambiguous, so it is returned unchanged. */
function normalizeTimestamp(text: string): string {
  if (isTimestamp(text)) return text;
  const instant = moment(text, moment.ISO_8601, true);
  return instant.isValid() && TIME_WITH_OFFSET.test(text) ? instant.toISOString() : text;
}

/** Returns a user-facing error unless `text` is in the canonical form of `format`. */
export function validateFormat(format: StringFormat, text: string): string | undefined {
  switch (format) {
    case 'text':
      return undefined;
    case 'id':
      return text === '' ? 'It must not be empty.' : undefined;
    case 'amount':
      return isUnsignedDecimal(text)
        ? undefined
        : 'It must be zero or more, written like "1200.5".';
    case 'date':
      return isCalendarDate(text) ? undefined : 'It must be a real date, written like 2027-03-15.';
    case 'timestamp':
      return isTimestamp(text)
        ? undefined
        : 'It must be a real time with its time zone, written like 2027-03-15T09:30:00Z.';
  }
}

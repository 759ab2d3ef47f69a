import type { ExportedRecords } from '../rules/importRecords';
import { quoteText } from '../rules/text';
import { isJsonObject, type JsonObject } from './json';
import type { ShapeError } from './schema';

type Path = ShapeError['path'];

const RECORD_LABELS: Record<keyof ExportedRecords, string> = {
  profile: 'Profile',
  paymentLinks: 'Payment link',
  gigs: 'Gig',
  pitches: 'Pitch',
  agreements: 'Agreement',
  milestones: 'Milestone',
  messages: 'Message',
  coachDismissals: 'Dismissed tip',
  savedSearches: 'Saved search',
};

/** The fields that identify a record to the user. No record has more than one. */
const NAME_FIELDS = ['title', 'applicantName', 'counterparty', 'label', 'name', 'body'];

/** Returns text such as `Gig 2 (“Menu boards”), field currency (“usd”)`. */
export function describeLocation(content: JsonObject, path: Path): string {
  const recordLabel = describeRecord(content, path);
  const fieldNames = path.slice(1).filter((key) => typeof key === 'string');
  if (fieldNames.length === 0) return recordLabel;
  return `${recordLabel}, field ${appendText(fieldNames.join('.'), getValue(content, path))}`;
}

function describeRecord(content: JsonObject, path: Path): string {
  const [name, key] = path;
  if (key === undefined) return `Section ${name}`;
  const label = RECORD_LABELS[name as keyof ExportedRecords];
  if (typeof key === 'string') return label;
  const record = getValue(content, path.slice(0, 2));
  const recordName =
    isJsonObject(record) && NAME_FIELDS.map((field) => record[field]).find(Boolean);
  return appendText(`${label} ${key + 1}`, recordName);
}

/** Every key of `path` but the last must lead to an object or an array. */
function getValue(content: JsonObject, path: Path): unknown {
  return path.reduce<unknown>((parent, key) => (parent as JsonObject)[key], content);
}

/** Returns `label` unchanged unless `value` is a non-empty string. */
function appendText(label: string, value: unknown): string {
  return typeof value === 'string' && value !== '' ? `${label} (${quoteText(value)})` : label;
}

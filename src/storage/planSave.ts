import { haveSameItems } from '../rules/collections';
import type { Id } from '../rules/records';
import type { Workspace } from '../rules/workspace';
import { DOCUMENT_KEY_PREFIX } from './keys';
import { assertShape } from './loadError';
import { getRecords, type Snapshot, type StoredDocument } from './snapshot';
import { mapCollections, RECORD_SCHEMAS, type CollectionName } from './workspaceSchema';

/** In UTF-8. Bounds the cost of a save, and is far below the 2 MB that Android can read back. */
const MAX_DOCUMENT_BYTE_COUNT = 256_000;

export interface SavePlan {
  snapshot: Snapshot;
  /** The JSON of each new document, by key. */
  writes: ReadonlyMap<string, string>;
}

interface SerializedRecord {
  record: unknown;
  json: string;
  byteCount: number;
}

/**
 * Lays `workspace` out in documents, reusing each document of `base` whose records are unchanged
 * by identity. No document mixes `isolatedRecords` with other records. Throws when a new document
 * would fail the shape check of the next load.
 */
export function planSave(
  base: Snapshot,
  workspace: Workspace,
  createId: () => Id,
  isolatedRecords: ReadonlySet<unknown> = new Set(),
): SavePlan {
  const writes = new Map<string, string>();

  function addDocument(name: CollectionName, items: readonly SerializedRecord[]): StoredDocument {
    const key = `${DOCUMENT_KEY_PREFIX}${name}:${createId()}`;
    const records = items.map((item) => item.record);
    assertShape({ items: RECORD_SCHEMAS[name] }, records, key);
    writes.set(key, `[${items.map((item) => item.json).join(',')}]`);
    return { key, records };
  }

  const documents = mapCollections((name) => {
    const baseDocuments = base.documents[name];
    if (workspace[name] === base.workspace[name] && isolatedRecords.size === 0)
      return baseDocuments;
    return splitAtBoundaries(getRecords(workspace, name), baseDocuments, isolatedRecords).flatMap(
      (records) =>
        baseDocuments.find((document) => haveSameItems(document.records, records)) ??
        splitBySize(serializeRecords(records)).map((items) => addDocument(name, items)),
    );
  });

  return { snapshot: { revision: createId(), workspace, documents }, writes };
}

/**
 * Splits `records` where two of `documents` meet. The record on either side identifies a boundary,
 * so editing or deleting one record changes one segment. Appended records join the last segment.
 */
function splitAtBoundaries(
  records: readonly unknown[],
  documents: readonly StoredDocument[],
  isolatedRecords: ReadonlySet<unknown>,
): unknown[][] {
  const startRecords = new Set(documents.slice(1).map((document) => document.records[0]));
  const endRecords = new Set(documents.slice(0, -1).map((document) => document.records.at(-1)));
  const segments: unknown[][] = [];
  let start = 0;
  for (let end = 1; end <= records.length; end += 1) {
    if (
      end === records.length ||
      endRecords.has(records[end - 1]) ||
      startRecords.has(records[end]) ||
      isolatedRecords.has(records[end - 1]) !== isolatedRecords.has(records[end])
    ) {
      segments.push(records.slice(start, end));
      start = end;
    }
  }
  return segments;
}

function serializeRecords(records: readonly unknown[]): SerializedRecord[] {
  const encoder = new TextEncoder();
  return records.map((record) => {
    const json = JSON.stringify(record);
    return { record, json, byteCount: encoder.encode(json).length };
  });
}

/** Halves `items` until each part fits in one document. */
function splitBySize(items: readonly SerializedRecord[]): (readonly SerializedRecord[])[] {
  const punctuationByteCount = items.length + 1;
  const byteCount = items.reduce((sum, item) => sum + item.byteCount, punctuationByteCount);
  if (byteCount <= MAX_DOCUMENT_BYTE_COUNT || items.length === 1) return [items];
  const middle = Math.ceil(items.length / 2);
  return [...splitBySize(items.slice(0, middle)), ...splitBySize(items.slice(middle))];
}

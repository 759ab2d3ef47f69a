import type { Id } from '../rules/records';
import { EMPTY_WORKSPACE, type Workspace } from '../rules/workspace';
import { COLLECTION_NAMES, mapCollections, type CollectionName } from './workspaceSchema';

/** A non-empty run of consecutive records of one collection, stored as a JSON array. */
export interface StoredDocument {
  key: string;
  records: readonly unknown[];
}

/** A workspace and the documents that hold it. Both reference the same record objects. */
export interface Snapshot {
  /** A unique id, not a counter, so that two app instances never produce the same revision. */
  revision: Id;
  workspace: Workspace;
  documents: Record<CollectionName, readonly StoredDocument[]>;
}

export const EMPTY_SNAPSHOT: Snapshot = {
  revision: 'empty',
  workspace: EMPTY_WORKSPACE,
  documents: mapCollections(() => []),
};

export function listDocumentKeys(snapshot: Snapshot): string[] {
  return Object.values(snapshot.documents)
    .flat()
    .map((document) => document.key);
}

/** Returns a collection as an array. A single value, such as the profile, has 0 or 1 records. */
export function getRecords(workspace: Workspace, name: CollectionName): readonly unknown[] {
  const value = workspace[name];
  if (Array.isArray(value)) return value;
  return value === null ? [] : [value];
}

export function countRecords(workspace: Workspace): number {
  return COLLECTION_NAMES.reduce((sum, name) => sum + getRecords(workspace, name).length, 0);
}

/** The inverse of `getRecords`. The records of `documents` must match their schemas. */
export function assembleWorkspace(documents: Snapshot['documents']): Workspace {
  return mapCollections((name) => {
    const records = documents[name].flatMap((document) => document.records);
    const emptyValue = EMPTY_WORKSPACE[name];
    return Array.isArray(emptyValue) ? records : (records[0] ?? emptyValue);
  }) as Workspace;
}

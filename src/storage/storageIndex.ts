import type { Id } from '../rules/records';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { writePaddedJson } from './entries';
import { isJsonObject, parseJson } from './json';
import { INDEX_KEY } from './keys';
import { assertShape, LoadError } from './loadError';
import type { SchemaOf } from './schema';
import type { Snapshot } from './snapshot';
import { FORMAT_VERSION, mapCollections, type CollectionName } from './workspaceSchema';

interface StorageIndex {
  formatVersion: number;
  revision: Id;
  documentKeys: Record<CollectionName, readonly string[]>;
}

const INDEX_SCHEMA: SchemaOf<StorageIndex> = {
  fields: {
    formatVersion: 'integer',
    revision: 'id',
    documentKeys: { fields: mapCollections(() => ({ items: 'text' })) },
  },
};

/** Throws a `LoadError` unless `text` is an index in a format that this version can read. */
export function parseIndex(text: string): StorageIndex {
  const index = parseJson(text);
  const formatVersion = isJsonObject(index) ? index.formatVersion : undefined;
  if (typeof formatVersion === 'number' && formatVersion > FORMAT_VERSION) {
    throw new LoadError('newer_format', `formatVersion ${formatVersion} > ${FORMAT_VERSION}`);
  }
  assertShape(INDEX_SCHEMA, index, INDEX_KEY);
  return index as StorageIndex;
}

/** Returns undefined when `text` is not an index that this version can read. */
export function parseRevision(text: string): Id | undefined {
  try {
    return parseIndex(text).revision;
  } catch {
    return undefined;
  }
}

export function writeIndex(storage: KeyValueStorage, snapshot: Snapshot): Promise<void> {
  const index: StorageIndex = {
    formatVersion: FORMAT_VERSION,
    revision: snapshot.revision,
    documentKeys: mapCollections((name) => snapshot.documents[name].map(({ key }) => key)),
  };
  return writePaddedJson(storage, INDEX_KEY, index);
}

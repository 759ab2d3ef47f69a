import type { KeyValueStorage } from '../services/KeyValueStorage';
import { listKeys } from './entries';
import { parseJson } from './json';
import { DOCUMENT_KEY_PREFIX, INDEX_KEY } from './keys';
import { assertShape, LoadError } from './loadError';
import { assembleWorkspace, EMPTY_SNAPSHOT, type Snapshot, type StoredDocument } from './snapshot';
import { parseIndex } from './storageIndex';
import { COLLECTION_NAMES, RECORD_SCHEMAS, type CollectionName } from './workspaceSchema';

/** Reads the committed snapshot without writing. Rejects when any part of it is unreadable. */
export async function readSnapshot(storage: KeyValueStorage): Promise<Snapshot> {
  const indexText = await storage.getItem(INDEX_KEY);
  try {
    if (indexText !== null) return await readIndexedSnapshot(storage, indexText);
    await assertNoDocuments(storage);
    return EMPTY_SNAPSHOT;
  } catch (error) {
    if ((await storage.getItem(INDEX_KEY)) === indexText) throw error;
    // Another tab committed during the read, which deletes the documents that it replaced.
    return readSnapshot(storage);
  }
}

async function assertNoDocuments(storage: KeyValueStorage): Promise<void> {
  const keys = await listKeys(storage, DOCUMENT_KEY_PREFIX);
  if (keys.length > 0) {
    throw new LoadError('missing_key', `${INDEX_KEY} is absent but ${keys.length} documents exist`);
  }
}

async function readIndexedSnapshot(storage: KeyValueStorage, indexText: string): Promise<Snapshot> {
  const { revision, documentKeys } = parseIndex(indexText);
  const documents = { ...EMPTY_SNAPSHOT.documents };
  await Promise.all(
    COLLECTION_NAMES.map(async (name) => {
      const reads = documentKeys[name].map((key) => readDocument(storage, name, key));
      documents[name] = await Promise.all(reads);
    }),
  );
  return { revision, documents, workspace: assembleWorkspace(documents) };
}

async function readDocument(
  storage: KeyValueStorage,
  name: CollectionName,
  key: string,
): Promise<StoredDocument> {
  const text = await storage.getItem(key);
  if (text === null) throw new LoadError('missing_key', `${key} is indexed but absent`);
  const records = parseJson(text);
  assertShape({ items: RECORD_SCHEMAS[name] }, records, key);
  return { key, records: records as unknown[] };
}

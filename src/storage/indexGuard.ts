import { memoizeByIdentity } from '../rules/collections';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { DOCUMENT_KEY_PREFIX, INDEX_KEY } from './keys';
import { createSerialQueue } from './serialQueue';

// A failed read makes iOS drop the key from its manifest in memory, and a write to any other key
// can persist that manifest. These functions keep such writes out until the index is restored.

const getStorageQueue = memoizeByIdentity(createSerialQueue);

/** Runs `task`, which reads the index, with no concurrent `runGuardedWrite`. */
export function runIndexRead<Result>(
  storage: KeyValueStorage,
  task: () => Promise<Result>,
): Promise<Result> {
  const enqueueTask = getStorageQueue(storage);
  return enqueueTask(task);
}

/** Runs a `write` that is not part of a save. Rejects instead while documents have no index. */
export function runGuardedWrite(
  storage: KeyValueStorage,
  write: () => Promise<void>,
): Promise<void> {
  const enqueueTask = getStorageQueue(storage);
  return enqueueTask(async () => {
    const keys = await storage.getAllKeys();
    if (!keys.includes(INDEX_KEY) && keys.some((key) => key.startsWith(DOCUMENT_KEY_PREFIX))) {
      throw new Error(`Cannot write while ${INDEX_KEY} is absent and documents exist.`);
    }
    await write();
  });
}

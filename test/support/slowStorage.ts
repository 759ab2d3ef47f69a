import { setImmediate as yieldEventLoop } from 'node:timers/promises';

import { createMemoryStorage } from '../../dev/memoryStorage';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { createSerialQueue } from '../../src/storage/serialQueue';

/** Returns storage with a real lock, whose writes complete in a later turn of the event loop. */
export function createSlowStorage(entries = new Map<string, string>()): KeyValueStorage {
  const storage = createMemoryStorage(entries);
  return {
    ...storage,
    setItem: (key, value) => yieldEventLoop().then(() => storage.setItem(key, value)),
    runExclusive: createSerialQueue(),
  };
}

/** Makes every later write to `storage` take `delayMs`. */
export function delayWrites(storage: KeyValueStorage, delayMs = 1000) {
  const { setItem } = storage;
  storage.setItem = (key, value) =>
    new Promise((resolve) => setTimeout(() => resolve(setItem(key, value)), delayMs));
}

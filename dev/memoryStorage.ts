import type { KeyValueStorage } from '../src/services/KeyValueStorage';

/** Returns storage backed by `entries`. It has no quota and is lost when the process exits. */
export function createMemoryStorage(entries = new Map<string, string>()): KeyValueStorage {
  return {
    getAllKeys: async () => [...entries.keys()],
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => {
      entries.set(key, value);
    },
    removeItems: async (keys) => keys.forEach((key) => entries.delete(key)),
    runExclusive: (task) => task(),
  };
}

import type { KeyValueStorage } from '../services/KeyValueStorage';

/** iOS keeps values up to this length in its manifest, and longer ones in separate files. */
const IOS_INLINE_VALUE_LENGTH = 1024;

/**
 * Writes a key that is overwritten in place. The JSON is padded with spaces because a crash can
 * lose a key on iOS while its value moves between the manifest and a file.
 */
export function writePaddedJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value).padEnd(IOS_INLINE_VALUE_LENGTH + 1));
}

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

/** Returns the values of the keys that start with `prefix`, omitting each key whose read fails. */
export async function readEntries(
  storage: KeyValueStorage,
  prefix: string,
): Promise<Map<string, string>> {
  const entries = new Map<string, string>();
  for (const key of await listKeys(storage, prefix)) {
    const value = await storage.getItem(key).catch(() => null);
    if (value !== null) entries.set(key, value);
  }
  return entries;
}

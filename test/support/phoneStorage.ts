import type { KeyValueStorage } from '../../src/services/KeyValueStorage';

const IOS_INLINE_VALUE_LENGTH = 1024;
const ANDROID_MAX_READ_BYTE_COUNT = 2 * 1024 * 1024;

/**
 * - `crash`: this write and all later ones are lost, until `restart`.
 * - `error`: this write is lost and reports an error.
 * - `error_after_write`: this write is durable but reports an error.
 */
export const WRITE_FAULTS = ['crash', 'error', 'error_after_write'] as const;
type WriteFault = (typeof WRITE_FAULTS)[number];

function sumLengths(files: ReadonlyMap<string, string>) {
  return [...files].reduce((sum, [name, value]) => sum + name.length + value.length, 0);
}

/** Returns durable files. Each write or deletion is atomic and counts as one write. */
function createDisk() {
  const files = new Map<string, string>();
  const unreadableNames = new Set<string>();
  const unwritableNames = new Set<string>();
  let fault: { type: WriteFault; writeIndex: number } | undefined;
  let writeCount = 0;
  let capacity = Infinity;

  function applyWrite(mutateFiles: () => void) {
    const writeIndex = writeCount++;
    const isFaulty =
      fault?.type === 'crash' ? writeIndex >= fault.writeIndex : writeIndex === fault?.writeIndex;
    if (!isFaulty || fault?.type === 'error_after_write') mutateFiles();
    if (isFaulty) throw new Error(`Injected ${fault?.type} at write ${writeIndex}`);
  }

  return {
    files,
    getWriteCount: () => writeCount,
    writeFile(name: string, value: string) {
      if (unwritableNames.delete(name)) throw new Error(`Injected write error for ${name}`);
      if (sumLengths(new Map(files).set(name, value)) > capacity) throw new Error('ENOSPC');
      applyWrite(() => files.set(name, value));
    },
    deleteFiles: (names: readonly string[]) =>
      applyWrite(() => names.forEach((name) => files.delete(name))),
    readFile(name: string) {
      if (unreadableNames.delete(name)) throw new Error(`Injected read error for ${name}`);
      return files.get(name) ?? null;
    },
    /** `writeOffset` 0 is the next write. */
    injectWriteFault(type: WriteFault, writeOffset = 0) {
      fault = { type, writeIndex: writeCount + writeOffset };
    },
    failNextRead: (name: string) => unreadableNames.add(name),
    failNextWrite: (name: string) => unwritableNames.add(name),
    /** Limits the growth of the names and values to `length` characters, also after a restart. */
    setFreeLength(length: number) {
      capacity = sumLengths(files) + length;
    },
    clearFaults() {
      fault = undefined;
      unreadableNames.clear();
      unwritableNames.clear();
    },
  };
}

/** Models AsyncStorage on Android: each call is a transaction, and a large value is unreadable. */
export function createAndroidPhone() {
  const disk = createDisk();
  const storage: KeyValueStorage = {
    getAllKeys: async () => [...disk.files.keys()],
    getItem: async (key) => {
      const value = disk.readFile(key);
      if (value !== null && Buffer.byteLength(value) > ANDROID_MAX_READ_BYTE_COUNT) {
        throw new Error(`The value of ${key} exceeds the cursor window`);
      }
      return value;
    },
    setItem: async (key, value) => disk.writeFile(key, value),
    removeItems: async (keys) => disk.deleteFiles(keys),
    runExclusive: (task) => task(),
  };
  return { storage, disk, restartProcess: disk.clearFaults };
}

/**
 * Models AsyncStorage on iOS. A manifest holds short values, and null for each value that has its
 * own file. A failed write still updates the read cache. A failed read drops the key from the
 * manifest in memory, and the next manifest write persists that.
 */
export function createIosPhone() {
  const disk = createDisk();
  const cache = new Map<string, string>();
  let manifest = new Map<string, string | null>();

  const writeManifest = () => disk.writeFile('manifest', JSON.stringify([...manifest]));

  function deleteValueFile(key: string) {
    if (manifest.get(key) !== null) return;
    cache.delete(key);
    disk.deleteFiles([key]);
  }

  function readValueFile(key: string) {
    manifest.delete(key);
    const value = disk.readFile(key);
    if (value !== null) {
      manifest.set(key, null);
      cache.set(key, value);
    }
    return value;
  }

  const storage: KeyValueStorage = {
    getAllKeys: async () => [...manifest.keys()],
    getItem: async (key) =>
      manifest.has(key) ? (manifest.get(key) ?? cache.get(key) ?? readValueFile(key)) : null,
    setItem: async (key, value) => {
      if (value.length <= IOS_INLINE_VALUE_LENGTH) {
        deleteValueFile(key);
        manifest.set(key, value);
      } else {
        cache.set(key, value);
        disk.writeFile(key, value);
        if (manifest.get(key) === null) return;
        manifest.set(key, null);
      }
      writeManifest();
    },
    removeItems: async (keys) => {
      for (const key of keys) {
        deleteValueFile(key);
        manifest.delete(key);
      }
      writeManifest();
    },
    runExclusive: (task) => task(),
  };

  function restartProcess() {
    disk.clearFaults();
    cache.clear();
    manifest = new Map(JSON.parse(disk.readFile('manifest') ?? '[]'));
  }

  return { storage, disk, restartProcess, evictCache: () => cache.clear() };
}

export const PHONES = [
  { platform: 'iOS', createPhone: createIosPhone },
  { platform: 'Android', createPhone: createAndroidPhone },
];

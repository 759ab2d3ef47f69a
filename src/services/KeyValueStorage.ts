/** Persistent string storage. No call is atomic across keys. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  /** Runs `task` under a lock shared by all app instances, such as two browser tabs. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
}

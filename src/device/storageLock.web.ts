const LOCK_NAME = 'handsel-storage';

/** Serializes `task` across all tabs of this origin. Web Locks require HTTPS or localhost. */
export async function runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
  return navigator.locks.request(LOCK_NAME, task);
}

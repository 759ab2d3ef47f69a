/** A phone runs a single app instance, so `task` needs no cross-instance lock. */
export function runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
  return task();
}

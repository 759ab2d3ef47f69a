import { useCallback, useEffect, useState } from 'react';
import type { LoadResult } from '../storage/workspaceStore';
import { useRuntime } from './WorkspaceContext';

interface WorkspaceLoad {
  /** Undefined until the first load settles. */
  loadResult: LoadResult | undefined;
  reload: () => Promise<LoadResult>;
}

/** Loads the workspace and the form drafts on mount, then keeps the reminders in sync. */
export function useWorkspaceLoad(): WorkspaceLoad {
  const { store, formDrafts, reminderSync } = useRuntime();
  const [loadResult, setLoadResult] = useState<LoadResult>();

  const reload = useCallback(
    () =>
      Promise.all([store.load(), formDrafts.load()]).then(([result]) => {
        setLoadResult(result);
        return result;
      }),
    [store, formDrafts],
  );

  useEffect(() => {
    void reload();
  }, [reload]);

  // This also runs during onboarding, which cancels the reminders of data that was erased.
  const isLoaded = loadResult?.ok === true;
  useEffect(() => (isLoaded ? reminderSync.start() : undefined), [isLoaded, reminderSync]);

  return { loadResult, reload };
}

import { useCallback, useEffect, useState } from 'react';
import type { LoadResult } from '../storage/workspaceStore';
import { useRuntime } from './WorkspaceContext';

interface WorkspaceLoad {
  /** Undefined until the first load settles. */
  loadResult: LoadResult | undefined;
  reload: () => Promise<LoadResult>;
}

/** Loads the workspace and the form drafts on mount. */
export function useWorkspaceLoad(): WorkspaceLoad {
  const { store, formDrafts } = useRuntime();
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

  return { loadResult, reload };
}

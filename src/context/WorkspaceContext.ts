import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Workspace } from '../rules/workspace';
import type { Services } from '../services/Services';
import type { Runtime } from './runtime';

/** The value never changes. Components subscribe to state through `useWorkspace`. */
export const WorkspaceContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(WorkspaceContext);
  if (!runtime) throw new Error('useRuntime was called outside WorkspaceProvider.');
  return runtime;
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useDispatch(): Runtime['dispatch'] {
  return useRuntime().dispatch;
}

/** For the same workspace, `selector` must return the identical value, never a new object. */
export function useWorkspace<Selection>(selector: (workspace: Workspace) => Selection): Selection {
  const { store } = useRuntime();
  return useSyncExternalStore(store.subscribe, () => selector(store.getState()));
}

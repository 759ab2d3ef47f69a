import { randomUUID } from 'node:crypto';

import { createSuccess } from '../../src/rules/rule';
import type { Workspace } from '../../src/rules/workspace';
import type { KeyValueStorage } from '../../src/services/KeyValueStorage';
import { createWorkspaceStore } from '../../src/storage/workspaceStore';
import { NOW } from './builders';

/** A rule that replaces the given collections without validation. */
export function patchWorkspace(workspace: Workspace, patch: Partial<Workspace>) {
  return createSuccess({ ...workspace, ...patch });
}

export function createTestStore(storage: KeyValueStorage) {
  return createWorkspaceStore({
    storage,
    clock: { getNow: () => NOW },
    createId: randomUUID,
    locale: 'en-US',
  });
}

/** Returns a new store that has loaded `storage`. */
export async function openStore(storage: KeyValueStorage) {
  const store = createTestStore(storage);
  const result = await store.load();
  if (!result.ok) throw new Error(`load failed: ${result.message}`);
  return store;
}

/** Returns a new store that has saved `workspace` to `storage`. */
export async function seedStore(storage: KeyValueStorage, workspace: Workspace) {
  const store = await openStore(storage);
  const result = await store.dispatch(patchWorkspace, workspace);
  if (!result.ok) throw new Error(`dispatch failed: ${result.error.code}`);
  return store;
}

export async function readStoredWorkspace(storage: KeyValueStorage) {
  return (await openStore(storage)).getState();
}

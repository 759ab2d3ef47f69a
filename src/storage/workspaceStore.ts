import { createFailure, type Rule, type RuleFailure, type WorkspaceChange } from '../rules/rule';
import { EMPTY_WORKSPACE, type Workspace } from '../rules/workspace';
import type { Services } from '../services/Services';
import { listKeys, readEntries } from './entries';
import { APP_KEY_PREFIX, RESERVE_KEY } from './keys';
import { describeLoadError } from './loadError';
import { readSnapshot } from './readSnapshot';
import { createSerialQueue } from './serialQueue';
import { EMPTY_SNAPSHOT, type Snapshot } from './snapshot';
import { createSnapshotWriter, type SnapshotWriter } from './snapshotWriter';
import { COLLECTION_NAMES } from './workspaceSchema';

export type DispatchResult<Value> =
  { ok: true; value: Value; change: WorkspaceChange } | RuleFailure;

/** `message` is the user-facing cause. */
export type LoadResult = { ok: true } | { ok: false; message: string };

interface RawData {
  /** A JSON object with the raw value of every readable key of the app. */
  json: string;
  /** False when the read of at least one key failed. */
  isComplete: boolean;
}

/** Methods do not use `this`. The asynchronous ones run one at a time, in call order. */
export interface WorkspaceStore {
  /** Never writes. May be called again, to retry or after a `save_conflict`. */
  load(): Promise<LoadResult>;
  getState(): Workspace;
  subscribe(listener: () => void): () => void;
  /**
   * Applies `rule` to the latest state, and publishes the result once it is durable. Storage errors
   * resolve as `save_failed` or `save_conflict`. Never writes unless the last load succeeded.
   */
  dispatch<Input, Value>(rule: Rule<Input, Value>, input: Input): Promise<DispatchResult<Value>>;
  readRawData(): Promise<RawData>;
  /** Erases every key of the app, form drafts included, and publishes the empty workspace. */
  reset(): Promise<void>;
}

const NOT_LOADED = createFailure('save_failed', 'Not saved, because your data is not open yet.');
const SAVE_FAILED = createFailure(
  'save_failed',
  'Not saved. Check that this device has free space, then try again.',
);
const SAVE_CONFLICT = createFailure(
  'save_conflict',
  'Not saved, because your data was changed in another tab. Check it, then try again.',
);

export function createWorkspaceStore(
  services: Pick<Services, 'storage' | 'clock' | 'createId' | 'locale'>,
): WorkspaceStore {
  const { storage, clock, createId, locale } = services;
  const enqueueTask = createSerialQueue();
  const listeners = new Set<() => void>();
  let state = EMPTY_WORKSPACE;
  /** Null unless the last load or reset succeeded. */
  let writer: SnapshotWriter | null = null;

  function publishState(workspace: Workspace): void {
    state = workspace;
    listeners.forEach((listener) => listener());
  }

  function openSnapshot(snapshot: Snapshot): void {
    writer = createSnapshotWriter(storage, snapshot, createId);
    publishState(snapshot.workspace);
  }

  async function loadWorkspace(): Promise<LoadResult> {
    writer = null;
    try {
      openSnapshot(await readSnapshot(storage));
      return { ok: true };
    } catch (error) {
      return { ok: false, message: describeLoadError(error) };
    }
  }

  async function applyRule<Input, Value>(
    rule: Rule<Input, Value>,
    input: Input,
  ): Promise<DispatchResult<Value>> {
    if (!writer) return NOT_LOADED;
    const before = state;
    const result = rule(before, input, { now: clock.getNow(), locale, createId });
    if (!result.ok) return result;
    const after = result.workspace;
    if (COLLECTION_NAMES.some((name) => after[name] !== before[name])) {
      const outcome = await writer.save(after).catch(() => 'failed' as const);
      if (outcome === 'failed') return SAVE_FAILED;
      if (outcome === 'conflict') return SAVE_CONFLICT;
      publishState(after);
    }
    return { ok: true, value: result.value, change: { before, after } };
  }

  async function serializeRawData(): Promise<RawData> {
    const keys = await listKeys(storage, APP_KEY_PREFIX);
    const entries = await readEntries(storage, APP_KEY_PREFIX);
    const isComplete = entries.size === keys.length;
    entries.delete(RESERVE_KEY);
    return { json: JSON.stringify(Object.fromEntries(entries), null, 2), isComplete };
  }

  async function eraseData(): Promise<void> {
    writer = null;
    const keys = await listKeys(storage, APP_KEY_PREFIX);
    if (keys.length > 0) await storage.removeItems(keys);
    openSnapshot(EMPTY_SNAPSHOT);
  }

  return {
    load: () => enqueueTask(loadWorkspace),
    getState: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    dispatch: (rule, input) => enqueueTask(() => applyRule(rule, input)),
    readRawData: () => enqueueTask(serializeRawData),
    reset: () => enqueueTask(() => storage.runExclusive(eraseData)),
  };
}

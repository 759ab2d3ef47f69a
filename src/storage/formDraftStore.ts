import type { Id } from '../rules/records';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { readEntries, writePaddedJson } from './entries';
import { runGuardedWrite } from './indexGuard';
import { isJsonObject, parseJson } from './json';
import { FORM_DRAFT_KEY_PREFIX } from './keys';
import { createSerialQueue } from './serialQueue';

export interface FormDraftKey {
  form: string;
  gigId?: Id;
  recordId?: Id;
}

/**
 * Unsaved form input, stored outside the index and the export. Storage errors are ignored: the
 * input stays in memory, and saving the form reports its own errors.
 */
export interface FormDraftStore {
  /** Replaces the drafts in memory with the stored ones. Never rejects and never writes. */
  load(): Promise<void>;
  /** Returns undefined when there is no draft. The caller must check the shape of the value. */
  get(key: FormDraftKey): unknown;
  /** `value` must be serializable as JSON. */
  set(key: FormDraftKey, value: unknown): void;
  remove(key: FormDraftKey): void;
  /** Removes each draft whose `gigId` or `recordId` is deleted. The workspace must be loaded. */
  removeOrphans(recordExists: (id: Id) => boolean): void;
}

export function createFormDraftStore(storage: KeyValueStorage): FormDraftStore {
  const enqueueTask = createSerialQueue();
  /** Storage keys with a write in the queue that has not started. */
  const queuedKeys = new Set<string>();
  let drafts = new Map<string, unknown>();

  async function loadDrafts(): Promise<void> {
    const entries = await readEntries(storage, FORM_DRAFT_KEY_PREFIX);
    const loadedDrafts = new Map([...entries].map(([key, json]) => [key, parseJson(json)]));
    for (const key of queuedKeys) loadedDrafts.set(key, drafts.get(key));
    drafts = loadedDrafts;
  }

  function writeLatestValue(storageKey: string): Promise<void> {
    queuedKeys.delete(storageKey);
    const value = drafts.get(storageKey);
    return runGuardedWrite(storage, () =>
      value === undefined
        ? storage.removeItems([storageKey])
        : writePaddedJson(storage, storageKey, value),
    );
  }

  /** An undefined `value` removes the draft. */
  function updateDraft(storageKey: string, value: unknown): void {
    if (value === undefined && drafts.get(storageKey) === undefined) return;
    drafts.set(storageKey, value);
    if (queuedKeys.has(storageKey)) return;
    queuedKeys.add(storageKey);
    enqueueTask(() => writeLatestValue(storageKey)).catch(() => undefined);
  }

  return {
    load: () => enqueueTask(loadDrafts).catch(() => undefined),
    get: (key) => drafts.get(getStorageKey(key)),
    set: (key, value) => updateDraft(getStorageKey(key), value),
    remove: (key) => updateDraft(getStorageKey(key), undefined),
    removeOrphans: (recordExists) => {
      for (const [storageKey, value] of drafts) {
        if (value === undefined) continue;
        if (!parseIds(storageKey).every(recordExists)) updateDraft(storageKey, undefined);
      }
    },
  };
}

function getStorageKey({ form, gigId, recordId }: FormDraftKey): string {
  return FORM_DRAFT_KEY_PREFIX + JSON.stringify({ form, gigId, recordId });
}

function parseIds(storageKey: string): Id[] {
  const key = parseJson(storageKey.slice(FORM_DRAFT_KEY_PREFIX.length));
  return isJsonObject(key) ? [key.gigId, key.recordId].filter((id) => typeof id === 'string') : [];
}

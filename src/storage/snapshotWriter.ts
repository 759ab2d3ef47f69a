import type { Id } from '../rules/records';
import type { Workspace } from '../rules/workspace';
import type { KeyValueStorage } from '../services/KeyValueStorage';
import { listKeys } from './entries';
import { runIndexRead } from './indexGuard';
import { DOCUMENT_KEY_PREFIX, INDEX_KEY, RESERVE_KEY } from './keys';
import { planSave, type SavePlan } from './planSave';
import { countRecords, getRecords, listDocumentKeys, type Snapshot } from './snapshot';
import { parseRevision, writeIndex } from './storageIndex';
import { COLLECTION_NAMES } from './workspaceSchema';

/** Space held for a deletion in full storage: the largest document, and the keys of its parts. */
const RESERVE_LENGTH = 320_000;

export interface SnapshotWriter {
  /**
   * Commits `workspace` atomically. Resolves to `conflict`, without writing, when another app
   * instance has changed the stored data. Rejects when the commit is not known to be durable.
   */
  save(workspace: Workspace): Promise<'committed' | 'conflict'>;
}

export function createSnapshotWriter(
  storage: KeyValueStorage,
  loadedSnapshot: Snapshot,
  createId: () => Id,
): SnapshotWriter {
  let base = loadedSnapshot;
  /** The revision of `base`, and of each later index write that rejected but may have committed. */
  let ownRevisions = [base.revision];

  async function acquireIndex(): Promise<boolean> {
    // A failed read makes iOS drop the key. The second read detects that.
    const indexText = await storage.getItem(INDEX_KEY).catch(() => storage.getItem(INDEX_KEY));
    if (indexText === null) return restoreIndex(storage, base);
    const revision = parseRevision(indexText);
    return revision !== undefined && ownRevisions.includes(revision);
  }

  async function commitPlan({ snapshot, writes }: SavePlan): Promise<void> {
    await writeDocuments(storage, writes);
    ownRevisions.push(snapshot.revision);
    await writeIndex(storage, snapshot);
    base = snapshot;
    ownRevisions = [snapshot.revision];
    // The save is durable. The next one retries a failed cleanup.
    await removeUnlistedDocuments(storage, snapshot).catch(() => undefined);
  }

  /**
   * Needs room for only one document at a time. Commits of the unchanged workspace first move the
   * deleted records into documents of their own, which the last commit then omits.
   */
  async function commitUsingReserve(workspace: Workspace): Promise<void> {
    await storage.removeItems([RESERVE_KEY]);
    // Frees the space of any documents that an interrupted save left behind.
    await commitPlan(planSave(base, base.workspace, createId));
    for (const name of COLLECTION_NAMES) {
      const retained = new Set(getRecords(workspace, name));
      for (const { records } of base.documents[name]) {
        const deleted = new Set(records.filter((record) => !retained.has(record)));
        if (deleted.size > 0) await commitPlan(planSave(base, base.workspace, createId, deleted));
      }
    }
    await commitPlan(planSave(base, workspace, createId));
  }

  async function commitWorkspace(workspace: Workspace): Promise<'committed' | 'conflict'> {
    if (!(await runIndexRead(storage, acquireIndex))) return 'conflict';
    const plan = planSave(base, workspace, createId);
    const isDeletion = countRecords(workspace) < countRecords(base.workspace);
    if (isDeletion) {
      await commitPlan(plan).catch(() => commitUsingReserve(workspace));
    } else {
      await ensureReserve(storage);
      await commitPlan(plan);
    }
    return 'committed';
  }

  return { save: (workspace) => storage.runExclusive(() => commitWorkspace(workspace)) };
}

/**
 * Writes the index of `snapshot` when none is stored, so that documents never exist without one.
 * On the first save this is the empty index. Returns false if the stored documents differ.
 */
async function restoreIndex(storage: KeyValueStorage, snapshot: Snapshot): Promise<boolean> {
  const storedKeys = new Set(await listKeys(storage, DOCUMENT_KEY_PREFIX));
  const ownKeys = listDocumentKeys(snapshot);
  const isCurrent =
    ownKeys.length === 0 ? storedKeys.size === 0 : ownKeys.every((key) => storedKeys.has(key));
  if (isCurrent) await writeIndex(storage, snapshot);
  return isCurrent;
}

async function ensureReserve(storage: KeyValueStorage): Promise<void> {
  const keys = await storage.getAllKeys();
  if (!keys.includes(RESERVE_KEY)) await storage.setItem(RESERVE_KEY, ' '.repeat(RESERVE_LENGTH));
}

async function writeDocuments(
  storage: KeyValueStorage,
  writes: ReadonlyMap<string, string>,
): Promise<void> {
  try {
    for (const [key, json] of writes) await storage.setItem(key, json);
  } catch (error) {
    // No index lists these keys. Left in a full storage, they would block smaller saves.
    await storage.removeItems([...writes.keys()]);
    throw error;
  }
}

async function removeUnlistedDocuments(
  storage: KeyValueStorage,
  snapshot: Snapshot,
): Promise<void> {
  const listedKeys = new Set(listDocumentKeys(snapshot));
  const storedKeys = await listKeys(storage, DOCUMENT_KEY_PREFIX);
  const unlistedKeys = storedKeys.filter((key) => !listedKeys.has(key));
  if (unlistedKeys.length > 0) await storage.removeItems(unlistedKeys);
}

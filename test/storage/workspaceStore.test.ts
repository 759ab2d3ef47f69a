import { createMemoryStorage } from '../../dev/memoryStorage';
import { createFailure, createSuccess } from '../../src/rules/rule';
import { EMPTY_WORKSPACE } from '../../src/rules/workspace';
import { INDEX_KEY, RESERVE_KEY } from '../../src/storage/keys';
import {
  buildAgreedWorkspace,
  buildGig,
  buildWorkspace,
  NOW,
  PREMIUM_ENTITLEMENT,
} from '../support/builders';
import { createAndroidPhone } from '../support/phoneStorage';
import {
  createTestStore,
  openStore,
  patchWorkspace,
  readStoredWorkspace,
  seedStore,
} from '../support/stores';

const SAVE_FAILED = {
  ok: false,
  error: { code: 'save_failed', message: expect.stringContaining('Not saved') },
};

describe('load', () => {
  test('opens a fresh install as the empty workspace without writing', async () => {
    const { storage, disk } = createAndroidPhone();
    expect(await readStoredWorkspace(storage)).toEqual(EMPTY_WORKSPACE);
    expect(disk.getWriteCount()).toBe(0);
  });

  test('does not delete unlisted documents', async () => {
    const storage = createMemoryStorage();
    await seedStore(storage, buildWorkspace());
    await storage.setItem('handsel:document:gigs:unlisted', '[]');
    await openStore(storage);
    expect(await storage.getItem('handsel:document:gigs:unlisted')).toBe('[]');
  });

  test('opens records that exceed field limits or use an unknown currency', async () => {
    const storage = createMemoryStorage();
    const workspace = buildWorkspace({
      gigs: [buildGig({ title: 'x'.repeat(500), currency: 'DEM' })],
    });
    await seedStore(storage, workspace);
    expect(await readStoredWorkspace(storage)).toEqual(workspace);
  });

  test('reads a cleared single value as null', async () => {
    const storage = createMemoryStorage();
    const store = await seedStore(storage, buildWorkspace({ entitlement: PREMIUM_ENTITLEMENT }));
    await store.dispatch(patchWorkspace, { entitlement: null });
    expect((await readStoredWorkspace(storage)).entitlement).toBeNull();
  });
});

describe('dispatch', () => {
  test('returns the value of the rule and the states around it', async () => {
    const { dispatch, getState } = await seedStore(createMemoryStorage(), buildWorkspace());
    const before = getState();
    const after = { ...before, gigs: [buildGig()] };
    const result = await dispatch(
      (_workspace, input, { now, locale }) => createSuccess(after, [input, now, locale]),
      7,
    );
    expect(result).toEqual({ ok: true, value: [7, NOW, 'en-US'], change: { before, after } });
  });

  test('notifies a listener of each commit until it unsubscribes', async () => {
    const store = await openStore(createMemoryStorage());
    const gigCounts: number[] = [];
    const unsubscribe = store.subscribe(() => gigCounts.push(store.getState().gigs.length));
    await store.dispatch(patchWorkspace, { gigs: [buildGig()] });
    unsubscribe();
    await store.dispatch(patchWorkspace, { gigs: [] });
    expect(gigCounts).toEqual([1]);
  });

  test.each([
    ['fails', () => createFailure('not_found', 'Gone.')],
    ['changes nothing', (workspace) => createSuccess({ ...workspace })],
  ])('does not write when the rule %s', async (_name, rule) => {
    const { storage, disk } = createAndroidPhone();
    await (await openStore(storage)).dispatch(rule, undefined);
    expect(disk.getWriteCount()).toBe(0);
  });

  test('does not write before a load', async () => {
    const { storage, disk } = createAndroidPhone();
    expect(await createTestStore(storage).dispatch(patchWorkspace, buildWorkspace())).toEqual(
      SAVE_FAILED,
    );
    expect(disk.getWriteCount()).toBe(0);
  });

  test('continues after a rule throws', async () => {
    const store = await openStore(createMemoryStorage());
    const throwError = () => {
      throw new Error('rule defect');
    };
    await expect(store.dispatch(throwError, undefined)).rejects.toThrow('rule defect');
    expect((await store.dispatch(patchWorkspace, buildWorkspace())).ok).toBe(true);
  });

  test('does not commit a record that the next load would reject', async () => {
    const storage = createMemoryStorage();
    const store = await seedStore(storage, buildWorkspace());
    const gigs = [buildGig({ durationValue: NaN })];
    expect(await store.dispatch(patchWorkspace, { gigs })).toEqual(SAVE_FAILED);
    expect(await readStoredWorkspace(storage)).toEqual(buildWorkspace());
  });

  test('deletes the documents of a save that failed before its index write', async () => {
    const { storage, disk } = createAndroidPhone();
    const store = await seedStore(storage, buildWorkspace());
    const keysBefore = await storage.getAllKeys();
    disk.injectWriteFault('error', 2);
    expect(await store.dispatch(patchWorkspace, buildAgreedWorkspace())).toEqual(SAVE_FAILED);
    expect(await storage.getAllKeys()).toEqual(keysBefore);
  });

  test('deletes replaced documents and no other keys', async () => {
    const entries = new Map([
      ['other-app', '1'],
      ['handsel:formDraft:x', '1'],
    ]);
    const store = await seedStore(createMemoryStorage(entries), buildAgreedWorkspace());
    await store.dispatch(patchWorkspace, EMPTY_WORKSPACE);
    expect([...entries.keys()]).toEqual([
      'other-app',
      'handsel:formDraft:x',
      INDEX_KEY,
      RESERVE_KEY,
    ]);
  });

  test('pads the index past the inline limit of iOS', async () => {
    const storage = createMemoryStorage();
    await seedStore(storage, buildWorkspace());
    expect((await storage.getItem(INDEX_KEY))?.length).toBeGreaterThan(1024);
  });
});

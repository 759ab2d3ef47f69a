import { setImmediate as yieldEventLoop } from 'node:timers/promises';

import { createMemoryStorage } from '../../dev/memoryStorage';
import { createFormDraftStore } from '../../src/storage/formDraftStore';
import { createAndroidPhone } from '../support/phoneStorage';
import { createSlowStorage } from '../support/slowStorage';

const GIG_KEY = { form: 'gig' };
const PITCH_KEY = { form: 'pitch', gigId: 'gig-1' };

async function openDrafts(storage) {
  const drafts = createFormDraftStore(storage);
  await drafts.load();
  return drafts;
}

/** `load` is queued after every pending write. */
const waitForWrites = (drafts) => drafts.load();

test('a draft is readable before its write completes', () => {
  const drafts = createFormDraftStore(createMemoryStorage());
  drafts.set(PITCH_KEY, { name: 'Fe' });
  expect(drafts.get({ gigId: 'gig-1', form: 'pitch' })).toEqual({ name: 'Fe' });
});

test('a draft survives a restart', async () => {
  const storage = createMemoryStorage();
  createFormDraftStore(storage).set(PITCH_KEY, { name: 'Fe' });
  await yieldEventLoop();
  expect((await openDrafts(storage)).get(PITCH_KEY)).toEqual({ name: 'Fe' });
});

test.each([
  { form: 'pitch' },
  { form: 'pitch', recordId: 'gig-1' },
  { ...PITCH_KEY, recordId: 'pitch-1' },
  { ...PITCH_KEY, form: 'terms' },
])('the key %j has its own draft', (key) => {
  const drafts = createFormDraftStore(createMemoryStorage());
  drafts.set(PITCH_KEY, 'text');
  expect(drafts.get(key)).toBeUndefined();
});

test('updates during a write are coalesced into one more write', async () => {
  const storage = createSlowStorage();
  const setItem = jest.spyOn(storage, 'setItem');
  const drafts = createFormDraftStore(storage);
  for (const text of ['F', 'Fe', 'Fer', 'Fern']) {
    drafts.set(PITCH_KEY, text);
    await Promise.resolve();
  }
  await waitForWrites(drafts);
  expect(setItem.mock.calls.map(([, json]) => JSON.parse(json))).toEqual(['F', 'Fern']);
});

test('a removal during a write leaves no stored draft', async () => {
  const storage = createSlowStorage();
  const drafts = createFormDraftStore(storage);
  drafts.set(PITCH_KEY, 'text');
  await Promise.resolve();
  drafts.remove(PITCH_KEY);
  await waitForWrites(drafts);
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a draft set during a load is kept', async () => {
  const drafts = createFormDraftStore(createMemoryStorage());
  const loading = drafts.load();
  drafts.set(PITCH_KEY, 'text');
  await loading;
  expect(drafts.get(PITCH_KEY)).toBe('text');
});

test('removeOrphans removes only the drafts of missing gigs', async () => {
  const storage = createMemoryStorage();
  const drafts = createFormDraftStore(storage);
  const keys = [GIG_KEY, PITCH_KEY, { form: 'pitch', gigId: 'deleted' }];
  keys.forEach((key) => drafts.set(key, 'text'));
  await waitForWrites(drafts);
  drafts.removeOrphans((gigId) => gigId === 'gig-1');
  await waitForWrites(drafts);
  expect(keys.map((await openDrafts(storage)).get)).toEqual(['text', 'text', undefined]);
});

test('a failed write keeps the draft in memory', async () => {
  const { storage, disk } = createAndroidPhone();
  const drafts = createFormDraftStore(storage);
  disk.injectWriteFault('error');
  drafts.set(PITCH_KEY, 'text');
  await yieldEventLoop();
  expect(drafts.get(PITCH_KEY)).toBe('text');
});

test('load skips a corrupt draft without writing', async () => {
  const { storage, disk } = createAndroidPhone();
  disk.files.set('handsel:formDraft:{"form":"gig"}', '{"title":');
  disk.files.set('handsel:formDraft:{"form":"pitch","gigId":"gig-1"}', '"text"');
  const drafts = await openDrafts(storage);
  expect([GIG_KEY, PITCH_KEY].map(drafts.get)).toEqual([undefined, 'text']);
  expect(disk.getWriteCount()).toBe(0);
});

test('load resolves when the storage is unavailable', async () => {
  const storage = { ...createMemoryStorage(), getAllKeys: () => Promise.reject(new Error('EIO')) };
  await expect(createFormDraftStore(storage).load()).resolves.toBeUndefined();
});

import { INDEX_KEY } from '../../src/storage/keys';
import { buildAgreedWorkspace, buildGig, buildWorkspace } from '../support/builders';
import { createAndroidPhone, createIosPhone } from '../support/phoneStorage';
import { createTestStore, patchWorkspace, readStoredWorkspace, seedStore } from '../support/stores';

/** Returns a phone with saved data, and a store that has not loaded it. */
async function seedPhone(phone = createAndroidPhone()) {
  await seedStore(phone.storage, buildAgreedWorkspace());
  const gigKey = (await phone.storage.getAllKeys()).find((key) => key.includes(':gigs:'));
  return { ...phone, gigKey, store: createTestStore(phone.storage) };
}

const replaceIndex =
  (text) =>
  ({ disk }) =>
    disk.files.set(INDEX_KEY, text);
const replaceDocument =
  (text) =>
  ({ disk, gigKey }) =>
    disk.files.set(gigKey, text);
const replaceGig = (overrides) => replaceDocument(JSON.stringify([buildGig(overrides)]));

describe.each([
  ['an index read error', ({ disk }) => disk.failNextRead(INDEX_KEY), 'could not be read'],
  ['a document read error', ({ disk, gigKey }) => disk.failNextRead(gigKey), 'could not be read'],
  ['documents with no index', ({ disk }) => disk.files.delete(INDEX_KEY), 'could not be found'],
  ['a missing document', ({ disk, gigKey }) => disk.files.delete(gigKey), 'could not be found'],
  ['an empty index', replaceIndex(''), 'damaged'],
  ['an index with missing fields', replaceIndex('{"formatVersion":1}'), 'damaged'],
  ['a newer format', replaceIndex('{"formatVersion":99}'), 'newer version'],
  ['a truncated document', replaceDocument('[{"id":'), 'damaged'],
  ['a document that is not an array', replaceDocument('{}'), 'damaged'],
  ['a null record', replaceDocument('[null]'), 'damaged'],
  ['a missing field', replaceGig({ title: undefined }), 'damaged'],
  ['a field of the wrong type', replaceGig({ tags: [7] }), 'damaged'],
  ['an unknown enum value', replaceGig({ status: 'paused' }), 'damaged'],
])('with %s', (_name, injectFault, expectedCause) => {
  test('load reports the cause', async () => {
    const phone = await seedPhone();
    injectFault(phone);
    expect(await phone.store.load()).toEqual({
      ok: false,
      message: expect.stringContaining(expectedCause),
    });
  });

  test('neither load nor dispatch writes', async () => {
    const phone = await seedPhone();
    await phone.store.load();
    injectFault(phone);
    const writeCount = phone.disk.getWriteCount();
    await phone.store.load();
    await phone.store.dispatch(patchWorkspace, buildWorkspace());
    expect(phone.disk.getWriteCount()).toBe(writeCount);
  });
});

test('a retry loads the data after a transient read error', async () => {
  const { store, disk } = await seedPhone();
  disk.failNextRead(INDEX_KEY);
  await store.load();
  await store.load();
  expect(store.getState()).toEqual(buildAgreedWorkspace());
});

test('iOS: a retry after an index read error is not a fresh install', async () => {
  const { store, disk, restartProcess } = await seedPhone(createIosPhone());
  restartProcess();
  disk.failNextRead(INDEX_KEY);
  await store.load();
  expect(await store.load()).toEqual({
    ok: false,
    message: expect.stringContaining('open it again'),
  });
});

test('readRawData returns every readable key of the app verbatim', async () => {
  const { storage, disk } = createAndroidPhone();
  disk.files.set(INDEX_KEY, '{"trunc').set('handsel:document:gigs:1', '[]').set('other-app', '1');
  disk.files.set('handsel:document:gigs:2', '[]');
  disk.failNextRead('handsel:document:gigs:1');
  expect(JSON.parse((await createTestStore(storage).readRawData()).json)).toEqual({
    [INDEX_KEY]: '{"trunc',
    'handsel:document:gigs:2': '[]',
  });
});

test('reset erases only the keys of the app', async () => {
  const { store, storage, disk } = await seedPhone();
  disk.files.set('other-app', '1').set('handsel:formDraft:{}', '1');
  await store.reset();
  expect(await storage.getAllKeys()).toEqual(['other-app']);
});

test('reset makes the store writable after a failed load', async () => {
  const { store, storage, disk } = await seedPhone();
  disk.files.delete(INDEX_KEY);
  await store.load();
  await store.reset();
  await store.dispatch(patchWorkspace, buildWorkspace());
  expect(await readStoredWorkspace(storage)).toEqual(buildWorkspace());
});

import { array, assert, asyncProperty, nat, record } from 'fast-check';

import { createMemoryStorage } from '../../dev/memoryStorage';
import { createGig, deleteGig, updateGig } from '../../src/rules/gigs/gigRules';
import { listKeys } from '../../src/storage/entries';
import { buildGig, buildWorkspace } from '../support/builders';
import { PHONES } from '../support/phoneStorage';
import { openStore, patchWorkspace, readStoredWorkspace, seedStore } from '../support/stores';

const GIG_KEY_PREFIX = 'handsel:document:gigs:';
const BRIEFS = ['Logo work.', 'Café Łódź.', '咖啡店标志设计与菜单', '🎨☕🎨☕🎨'].map((text) =>
  text.repeat(50),
);

/** Each script fills consecutive gigs, so that whole documents are non-ASCII. */
function buildGigs(gigCount) {
  return Array.from({ length: gigCount }, (_, index) =>
    buildGig({ id: `gig-${index}`, brief: BRIEFS[Math.floor((index / gigCount) * BRIEFS.length)] }),
  );
}

/** Returns 64 gigs that fill four documents of 16. */
function buildLargeGigs() {
  return buildGigs(64).map((gig) => ({ ...gig, brief: '标'.repeat(5000) }));
}

function renameGig(store, index) {
  const gig = store.getState().gigs[index];
  return store.dispatch(updateGig, { gigId: gig.id, fields: { ...gig, title: 'Renamed' } });
}

describe.each(PHONES)('10,000 gigs on $platform', ({ createPhone }) => {
  const gigs = buildGigs(10_000);
  const { storage, restartProcess } = createPhone();

  beforeAll(async () => {
    await seedStore(storage, buildWorkspace({ gigs }));
    restartProcess();
  });

  test('reopen in order with their briefs', async () => {
    const summarizeGig = ({ id, brief }) => `${id} ${brief}`;
    const workspace = await readStoredWorkspace(storage);
    expect(workspace.gigs.map(summarizeGig)).toEqual(gigs.map(summarizeGig));
  });

  test('are stored in documents of at most 256,000 bytes', async () => {
    const values = await Promise.all(
      (await listKeys(storage, GIG_KEY_PREFIX)).map(storage.getItem),
    );
    expect(Math.max(...values.map((value) => Buffer.byteLength(value)))).toBeLessThanOrEqual(
      256_000,
    );
  });

  test.each([0, 6000, 9999])('editing the gig at index %i writes under 600 KB', async (index) => {
    const setItem = jest.fn(storage.setItem);
    const result = await renameGig(await openStore({ ...storage, setItem }), index);
    expect(result.ok).toBe(true);
    expect(Buffer.byteLength(setItem.mock.calls.flat().join(''))).toBeLessThan(600_000);
  });
});

test('a small collection stays in one document as it grows', async () => {
  const storage = createMemoryStorage();
  const store = await openStore(storage);
  for (const gig of buildGigs(20)) await store.dispatch(createGig, gig);
  expect(await listKeys(storage, GIG_KEY_PREFIX)).toHaveLength(1);
});

describe.each([
  ['editing', renameGig],
  ['deleting', (store, index) => store.dispatch(deleteGig, { gigId: `gig-${index}` })],
])('%s a gig', (_name, changeGig) => {
  test.each([0, 15, 16, 20, 63])('at index %i replaces one of four documents', async (index) => {
    const storage = createMemoryStorage();
    const store = await seedStore(storage, buildWorkspace({ gigs: buildLargeGigs() }));
    const keysBefore = await listKeys(storage, GIG_KEY_PREFIX);
    await changeGig(store, index);
    const keysAfter = await listKeys(storage, GIG_KEY_PREFIX);
    expect(keysAfter.map((key) => keysBefore.includes(key))).toEqual([true, true, true, false]);
  });
});

test('a save does not serialize the records of unchanged documents', async () => {
  const toJSON = jest.fn(() => buildGig({ id: 'spy' }));
  const gigs = [{ ...buildGig({ id: 'spy' }), toJSON }, ...buildLargeGigs()];
  const store = await seedStore(createMemoryStorage(), buildWorkspace({ gigs }));
  await renameGig(store, 60);
  expect(toJSON).toHaveBeenCalledTimes(1);
});

test('any sequence of splices reopens in the same order', async () => {
  const splices = array(record({ start: nat(64), deleteCount: nat(20), insertCount: nat(20) }), {
    maxLength: 4,
  });
  const listIds = (workspace) => workspace.gigs.map(({ id }) => id);
  const property = asyncProperty(splices, async (steps) => {
    const storage = createMemoryStorage();
    const store = await seedStore(storage, buildWorkspace({ gigs: buildLargeGigs() }));
    for (const [index, { start, deleteCount, insertCount }] of steps.entries()) {
      const newGigs = buildLargeGigs().map((gig) => ({ ...gig, id: `${index}-${gig.id}` }));
      const gigs = store
        .getState()
        .gigs.toSpliced(start, deleteCount, ...newGigs.slice(0, insertCount));
      await store.dispatch(patchWorkspace, { gigs });
    }
    expect(listIds(await readStoredWorkspace(storage))).toEqual(listIds(store.getState()));
  });
  await assert(property, { seed: 1, numRuns: 15 });
});

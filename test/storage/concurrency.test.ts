import { createMemoryStorage } from '../../dev/memoryStorage';
import { acceptPitch } from '../../src/rules/agreements/termsRules';
import { createGig } from '../../src/rules/gigs/gigRules';
import { publishGig } from '../../src/rules/gigs/gigStatusRules';
import { EMPTY_WORKSPACE } from '../../src/rules/workspace';
import { INDEX_KEY } from '../../src/storage/keys';
import { buildAgreement, buildGig, buildPitch, buildWorkspace } from '../support/builders';
import { createAndroidPhone } from '../support/phoneStorage';
import { createSlowStorage } from '../support/slowStorage';
import { openStore, readStoredWorkspace, seedStore } from '../support/stores';

const CONFLICT = { ok: false, error: { code: 'save_conflict' } };
const INITIAL_STATES = [
  ['a fresh install', EMPTY_WORKSPACE],
  ['existing data', buildWorkspace({ gigs: [buildGig()] })],
];

const addGig = (store, title) => store.dispatch(createGig, buildGig({ title }));

describe('two dispatches under slow storage', () => {
  test('accept a pitch once', async () => {
    const workspace = buildWorkspace({ gigs: [buildGig()], pitches: [buildPitch()] });
    const store = await seedStore(createSlowStorage(), workspace);
    const input = { pitchId: 'pitch-1', fields: buildAgreement(), milestones: [] };
    await Promise.all([store.dispatch(acceptPitch, input), store.dispatch(acceptPitch, input)]);
    expect(store.getState().agreements).toHaveLength(1);
  });

  test('cannot exceed the active gig limit', async () => {
    const gigs = ['gig-1', 'gig-2'].map((id) => buildGig({ id, status: 'draft' }));
    const store = await seedStore(createSlowStorage(), buildWorkspace({ gigs }));
    await Promise.all(gigs.map(({ id }) => store.dispatch(publishGig, { gigId: id })));
    expect(store.getState().gigs.map(({ status }) => status)).toEqual(['active', 'draft']);
  });
});

describe('a second tab', () => {
  test.each(INITIAL_STATES)(
    'conflicts with a simultaneous save on %s',
    async (_name, workspace) => {
      const storage = createSlowStorage();
      const firstTab = await seedStore(storage, workspace);
      const secondTab = await openStore(storage);
      const results = await Promise.all([addGig(firstTab, 'First'), addGig(secondTab, 'Second')]);
      expect(results).toMatchObject([{ ok: true }, CONFLICT]);
      expect(await readStoredWorkspace(storage)).toEqual(firstTab.getState());
    },
  );

  test('saves on top of the changes of the first tab after it reloads', async () => {
    const storage = createMemoryStorage();
    const secondTab = await openStore(storage);
    await addGig(await openStore(storage), 'First');
    await secondTab.load();
    await addGig(secondTab, 'Second');
    expect((await readStoredWorkspace(storage)).gigs).toMatchObject([
      { title: 'First' },
      { title: 'Second' },
    ]);
  });

  test.each(INITIAL_STATES)(
    'loads a commit that follows its index read on %s',
    async (_name, workspace) => {
      const storage = createMemoryStorage();
      const firstTab = await seedStore(storage, workspace);
      const staleIndex = await storage.getItem(INDEX_KEY);
      await addGig(firstTab, 'First');
      const getItem = jest.fn(storage.getItem).mockResolvedValueOnce(staleIndex);
      expect(await readStoredWorkspace({ ...storage, getItem })).toEqual(firstTab.getState());
    },
  );

  test('conflicts with a commit that follows its own failed index write', async () => {
    const { storage, disk } = createAndroidPhone();
    const firstTab = await seedStore(storage, buildWorkspace());
    const secondTab = await openStore(storage);
    disk.injectWriteFault('error', 1);
    await addGig(secondTab, 'Failed');
    await addGig(firstTab, 'First');
    expect(await addGig(secondTab, 'Second')).toMatchObject(CONFLICT);
  });

  test('conflicts after the first tab erases the data', async () => {
    const storage = createMemoryStorage();
    const secondTab = await seedStore(storage, buildWorkspace());
    await (await openStore(storage)).reset();
    expect(await addGig(secondTab, 'Second')).toMatchObject(CONFLICT);
  });

  test('conflicts after a newer version of the app commits', async () => {
    const storage = createMemoryStorage();
    const secondTab = await seedStore(storage, buildWorkspace());
    await storage.setItem(INDEX_KEY, '{"formatVersion":99}');
    expect(await addGig(secondTab, 'Second')).toMatchObject(CONFLICT);
  });
});

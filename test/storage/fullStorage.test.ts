import { deleteMessage } from '../../src/rules/agreements/messageRules';
import { deleteMilestone } from '../../src/rules/agreements/milestoneRules';
import { createGig, deleteGig } from '../../src/rules/gigs/gigRules';
import { deletePitch } from '../../src/rules/pitches/pitchRules';
import { deletePaymentLink } from '../../src/rules/profile/profileRules';
import { RESERVE_KEY } from '../../src/storage/keys';
import {
  buildAgreedWorkspace,
  buildGig,
  buildMessage,
  buildMilestone,
  buildPaymentLink,
  buildPitch,
} from '../support/builders';
import { createAndroidPhone, PHONES, WRITE_FAULTS } from '../support/phoneStorage';
import { applyRule } from '../support/runRule';
import { openStore, readStoredWorkspace, seedStore } from '../support/stores';

const LONG_TEXT = 'x'.repeat(50_000);
const DELETED_GIG = { gigId: 'gig-1' };

/** Five records with `LONG_TEXT` nearly fill one document. */
function buildRecords(buildRecord) {
  return Array.from({ length: 5 }, (_, index) => buildRecord(index));
}

/** Deleting `gig-1` changes three full documents, which together are far larger than the reserve. */
const WORKSPACE = buildAgreedWorkspace({
  paymentLinks: buildRecords((index) => buildPaymentLink({ id: `link-${index}` })),
  gigs: buildRecords((index) => buildGig({ id: `gig-${index}`, brief: LONG_TEXT })),
  pitches: buildRecords((index) =>
    buildPitch({ id: `pitch-${index}`, gigId: `gig-${index % 2}`, message: LONG_TEXT }),
  ),
  milestones: buildRecords((index) =>
    buildMilestone({ id: `milestone-${index}`, amount: '1', sortIndex: index }),
  ),
  messages: buildRecords((index) => buildMessage({ id: `message-${index}`, body: LONG_TEXT })),
});
const WORKSPACE_WITHOUT_GIG = applyRule(deleteGig, WORKSPACE, DELETED_GIG);

async function seedFullPhone(createPhone = createAndroidPhone) {
  const phone = createPhone();
  const store = await seedStore(phone.storage, WORKSPACE);
  phone.disk.setFreeLength(0);
  return { ...phone, store };
}

/** Returns a restarted phone for each fault at each write of a gig deletion. */
async function interruptDeletions(createPhone) {
  const { store, disk } = await seedFullPhone(createPhone);
  const seedWriteCount = disk.getWriteCount();
  await store.dispatch(deleteGig, DELETED_GIG);
  const runs = [];
  for (const fault of WRITE_FAULTS) {
    for (let offset = 0; offset < disk.getWriteCount() - seedWriteCount; offset += 1) {
      const phone = await seedFullPhone(createPhone);
      phone.disk.injectWriteFault(fault, offset);
      const result = await phone.store.dispatch(deleteGig, DELETED_GIG);
      phone.restartProcess();
      runs.push({ storage: phone.storage, result });
    }
  }
  expect(runs.length).toBeGreaterThan(0);
  return runs;
}

describe.each(PHONES)('full storage on $platform', ({ createPhone }) => {
  test.each([
    ['gig', deleteGig, DELETED_GIG],
    ['pitch', deletePitch, { pitchId: 'pitch-2' }],
    ['milestone', deleteMilestone, { milestoneId: 'milestone-2' }],
    ['message', deleteMessage, { messageId: 'message-2' }],
    ['payment link', deletePaymentLink, { linkId: 'link-2' }],
  ])('a %s can be deleted', async (_name, rule, input) => {
    const { store, storage, restartProcess } = await seedFullPhone(createPhone);
    expect((await store.dispatch(rule, input)).ok).toBe(true);
    restartProcess();
    expect(await readStoredWorkspace(storage)).toEqual(applyRule(rule, WORKSPACE, input));
  });

  test('a fault at any write of a deletion leaves the old or the new state', async () => {
    for (const { storage, result } of await interruptDeletions(createPhone)) {
      const allowedStates = result.ok
        ? [WORKSPACE_WITHOUT_GIG]
        : [WORKSPACE, WORKSPACE_WITHOUT_GIG];
      expect(allowedStates).toContainEqual(await readStoredWorkspace(storage));
    }
  });
});

test('Android: a fault at any write of a deletion does not block the next deletion', async () => {
  for (const { storage } of await interruptDeletions(createAndroidPhone)) {
    const store = await openStore(storage);
    expect((await store.dispatch(deleteGig, { gigId: 'gig-0' })).ok).toBe(true);
  }
});

test('a save that adds a record cannot use the reserve', async () => {
  const { store } = await seedFullPhone();
  await store.dispatch(deletePaymentLink, { linkId: 'link-2' });
  expect((await store.dispatch(createGig, buildGig())).ok).toBe(false);
});

test('a save that adds a record can use the space that deletions freed', async () => {
  const { store } = await seedFullPhone();
  await store.dispatch(deleteGig, DELETED_GIG);
  expect((await store.dispatch(createGig, buildGig())).ok).toBe(true);
});

test('data that was stored without a reserve gets one from its next save', async () => {
  const { storage, disk } = createAndroidPhone();
  await seedStore(storage, WORKSPACE);
  await storage.removeItems([RESERVE_KEY]);
  const store = await openStore(storage);
  await store.dispatch(createGig, buildGig());
  disk.setFreeLength(0);
  expect((await store.dispatch(deleteGig, DELETED_GIG)).ok).toBe(true);
});

test('a save does not rewrite a stored reserve', async () => {
  const { storage } = createAndroidPhone();
  await seedStore(storage, WORKSPACE);
  const setItem = jest.spyOn(storage, 'setItem');
  await (await openStore(storage)).dispatch(createGig, buildGig());
  expect(setItem.mock.calls.map(([key]) => key)).not.toContain(RESERVE_KEY);
});

test('the raw data omits the reserve', async () => {
  const { store } = await seedFullPhone();
  const { json } = await store.readRawData();
  expect(Object.keys(JSON.parse(json))).not.toContain(RESERVE_KEY);
});

import { setImmediate as yieldEventLoop } from 'node:timers/promises';

import { createFormDraftStore } from '../../src/storage/formDraftStore';
import { INDEX_KEY } from '../../src/storage/keys';
import { recordPromptDenial } from '../../src/storage/reminderPrompt';
import { buildGig, buildWorkspace } from '../support/builders';
import { createIosPhone } from '../support/phoneStorage';
import { patchWorkspace, readStoredWorkspace, seedStore } from '../support/stores';

const OLD_DRAFT_KEY = { form: 'gig' };
const NEW_DRAFT_KEY = { form: 'profile' };

/** Returns an iPhone whose next save fails to read the index, and then fails to restore it. */
async function createFaultyPhone() {
  const phone = createIosPhone();
  const store = await seedStore(phone.storage, buildWorkspace());
  const drafts = createFormDraftStore(phone.storage);
  drafts.set(OLD_DRAFT_KEY, 'text');
  await yieldEventLoop();

  phone.evictCache();
  phone.disk.failNextRead(INDEX_KEY);
  phone.disk.failNextWrite(INDEX_KEY);
  return {
    ...phone,
    drafts,
    saveGig: () => store.dispatch(patchWorkspace, { gigs: [buildGig()] }),
  };
}

async function readAfterRestart({ storage, restartProcess }) {
  await yieldEventLoop();
  restartProcess();
  return readStoredWorkspace(storage);
}

describe.each([
  ['writing a form draft', ({ drafts }) => drafts.set(NEW_DRAFT_KEY, 'text')],
  ['removing a form draft', ({ drafts }) => drafts.remove(OLD_DRAFT_KEY)],
  ['recording a prompt denial', ({ storage }) => recordPromptDenial(storage).catch(() => {})],
])('%s keeps the workspace readable', (_name, writeKey) => {
  test('after the failed save', async () => {
    const phone = await createFaultyPhone();
    await phone.saveGig();
    writeKey(phone);
    expect(await readAfterRestart(phone)).toEqual(buildWorkspace());
  });

  test('at any point during the failed save', async () => {
    for (let microtaskCount = 0; microtaskCount < 30; microtaskCount += 1) {
      const phone = await createFaultyPhone();
      void phone.saveGig();
      for (let index = 0; index < microtaskCount; index += 1) await Promise.resolve();
      writeKey(phone);
      expect(await readAfterRestart(phone)).toEqual(buildWorkspace());
    }
  });
});

test('form drafts are written again once a save has restored the index', async () => {
  const { storage, drafts, saveGig } = await createFaultyPhone();
  await saveGig();
  await saveGig();
  drafts.set(NEW_DRAFT_KEY, 'text');
  await yieldEventLoop();

  const reopenedDrafts = createFormDraftStore(storage);
  await reopenedDrafts.load();
  expect(reopenedDrafts.get(NEW_DRAFT_KEY)).toBe('text');
});

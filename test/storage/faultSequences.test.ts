import { array, assert, asyncProperty, constantFrom, integer, record } from 'fast-check';

import { INDEX_KEY } from '../../src/storage/keys';
import { buildGig, buildPitch, buildWorkspace } from '../support/builders';
import { createIosPhone, PHONES, WRITE_FAULTS } from '../support/phoneStorage';
import { openStore, patchWorkspace, readStoredWorkspace, seedStore } from '../support/stores';

const STEPS = array(
  record({
    fault: constantFrom(...WRITE_FAULTS),
    writeOffset: integer({ min: 0, max: 6 }),
    collectionNames: constantFrom(['gigs'], ['pitches'], ['gigs', 'pitches']),
    nextAction: constantFrom('dispatch', 'load', 'restart'),
  }),
  { minLength: 2, maxLength: 8 },
);

function buildPatch(collectionNames, id) {
  const records = {
    gigs: [buildGig({ id, brief: 'x'.repeat(1024) })],
    pitches: [buildPitch({ id })],
  };
  return Object.fromEntries(collectionNames.map((name) => [name, records[name]]));
}

test.each(PHONES)(
  '$platform: any sequence of faults leaves the last confirmed state or a later attempted one',
  async ({ createPhone }) => {
    const property = asyncProperty(STEPS, async (steps) => {
      const { storage, disk, restartProcess } = createPhone();
      let store = await openStore(storage);
      let allowedStates = [store.getState()];
      for (const [index, step] of steps.entries()) {
        const patch = buildPatch(step.collectionNames, `id-${index}`);
        const attempted = { ...store.getState(), ...patch };
        disk.injectWriteFault(step.fault, step.writeOffset);
        const { ok } = await store.dispatch(patchWorkspace, patch);
        allowedStates = ok ? [attempted] : [...allowedStates, attempted];
        const nextAction = step.fault === 'crash' ? 'restart' : step.nextAction;
        if (nextAction === 'restart') restartProcess();
        if (nextAction !== 'dispatch') store = await openStore(storage);
      }
      restartProcess();
      expect(allowedStates).toContainEqual(await readStoredWorkspace(storage));
    });
    await assert(property, { seed: 1, numRuns: 150 });
  },
);

test('iOS: a failed index read during a save does not lose the index', async () => {
  const { storage, disk, restartProcess, evictCache } = createIosPhone();
  const store = await seedStore(storage, buildWorkspace());
  evictCache();
  disk.failNextRead(INDEX_KEY);
  await store.dispatch(patchWorkspace, { gigs: [buildGig()] });
  await storage.setItem('key that rewrites the manifest', '1');
  restartProcess();
  expect(await readStoredWorkspace(storage)).toEqual(buildWorkspace({ gigs: [buildGig()] }));
});

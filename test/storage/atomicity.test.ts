import { updatePreferences } from '../../src/rules/profile/profileRules';
import { NOW } from '../support/builders';
import { PHONES, WRITE_FAULTS } from '../support/phoneStorage';
import { readStoredWorkspace, seedStore } from '../support/stores';
import { CHANGES } from './ruleChanges';

/** Dispatches the change on a new phone, with `fault` injected at `writeOffset`. */
async function runChange(createPhone, { rule, input, before }, fault, writeOffset) {
  const phone = createPhone();
  const store = await seedStore(phone.storage, before);
  const seedWriteCount = phone.disk.getWriteCount();
  phone.disk.injectWriteFault(fault, writeOffset);
  const ruleSpy = jest.fn(rule);
  const result = await store.dispatch(ruleSpy, input);
  const after = ruleSpy.mock.results[0].value.workspace;
  return { phone, store, result, after, writeCount: phone.disk.getWriteCount() - seedWriteCount };
}

/** Returns one run of the change for each write that it makes. */
async function runWithFaultAtEachWrite(createPhone, change, fault) {
  const { result, writeCount } = await runChange(createPhone, change, fault, Infinity);
  expect(result).toMatchObject({ ok: true });
  expect(writeCount).toBeGreaterThan(0);
  return Promise.all(
    Array.from({ length: writeCount }, (_, offset) =>
      runChange(createPhone, change, fault, offset),
    ),
  );
}

function readAfterRestart(phone) {
  phone.restartProcess();
  return readStoredWorkspace(phone.storage);
}

describe.each(PHONES)('$platform', ({ createPhone }) => {
  describe.each(CHANGES)('$name', (change) => {
    test('a fault at any write leaves the old or the new state after a restart', async () => {
      for (const fault of WRITE_FAULTS) {
        for (const run of await runWithFaultAtEachWrite(createPhone, change, fault)) {
          const allowedStates = run.result.ok ? [run.after] : [change.before, run.after];
          expect(allowedStates).toContainEqual(await readAfterRestart(run.phone));
        }
      }
    });

    test('the save after an error at any write stores exactly the reported changes', async () => {
      for (const fault of ['error', 'error_after_write']) {
        for (const run of await runWithFaultAtEachWrite(createPhone, change, fault)) {
          const expected = run.result.ok ? run.after : change.before;
          await run.store.dispatch(updatePreferences, { premiumReminderAt: NOW });
          expect(await readAfterRestart(run.phone)).toEqual({
            ...expected,
            preferences: { ...expected.preferences, premiumReminderAt: NOW },
          });
        }
      }
    });
  });
});

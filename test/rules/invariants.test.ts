import { createMemoryStorage } from '../../dev/memoryStorage';
import { createRandom } from '../../dev/random';
import { haveSameItems } from '../../src/rules/collections';
import { addHours } from '../../src/rules/dates';
import { findIntegrityError } from '../../src/rules/integrity';
import { undoChange } from '../../src/rules/undo';
import { serializeExport } from '../../src/storage/exportFile';
import { createWorkspaceStore } from '../../src/storage/workspaceStore';
import { NOW } from '../support/builders';
import { readImportText } from '../support/importText';
import { createRandomAction } from '../support/randomActions';
import { runRule } from '../support/runRule';
import { readStoredWorkspace } from '../support/stores';

const SEED_COUNT = 30;
const ACTIONS_PER_SEED = 300;
const GRACE_PERIOD_MS = 3 * 24 * 60 * 60 * 1000;

const commits = [];
const failures = [];

/** Dispatches random actions to a real store, and records each outcome. */
async function runRandomActions(seed) {
  const random = createRandom(seed);
  const storage = createMemoryStorage();
  const changes = [];
  let now = NOW;
  let idCount = 0;
  const store = createWorkspaceStore({
    storage,
    clock: { getNow: () => now },
    createId: () => `id-${++idCount}`,
    locale: 'en-US',
  });
  await store.load();

  for (let index = 0; index < ACTIONS_PER_SEED; index++) {
    now = addHours(now, random.getInteger(0, 8));
    const { rule, input } = createRandomAction(random, {
      workspace: store.getState(),
      now,
      changes,
    });
    const result = await store.dispatch(rule, input);
    if (result.ok) {
      const label = `seed ${seed}, action ${index}: ${rule.name}`;
      const reloaded = await readStoredWorkspace(storage);
      changes.push(result.change);
      commits.push({ ...result.change, rule, now, reloaded, label });
    } else {
      failures.push({ rule, code: result.error.code });
    }
  }
}

/** A failure reports the seed, index and rule of the first commit that violates `predicate`. */
function expectEveryCommit(predicate) {
  expect(commits.find((commit) => !predicate(commit))?.label).toBeUndefined();
}

function countByStatus(records, gig, status) {
  return records.filter((record) => record.gigId === gig.id && record.status === status).length;
}

function sumCents(records) {
  return records.reduce((sum, { amount }) => sum + Math.round(Number(amount) * 100), 0);
}

function listMilestones(workspace, agreement) {
  return workspace.milestones.filter(({ agreementId }) => agreementId === agreement.id);
}

function listActiveGigIds({ gigs }) {
  return gigs.filter(({ status }) => ['active', 'agreed'].includes(status)).map(({ id }) => id);
}

function hasPremium({ entitlement }, now) {
  if (!entitlement?.premiumActive) return false;
  const gracePeriodMs = entitlement.willRenew ? GRACE_PERIOD_MS : 0;
  return Date.parse(now) < Date.parse(entitlement.expiresAt) + gracePeriodMs;
}

function exceedsFreeLimit({ before, after, now }) {
  const activeIds = listActiveGigIds(after);
  const activatesGig = activeIds.some((id) => !listActiveGigIds(before).includes(id));
  return activatesGig && activeIds.length > 1 && !hasPremium(before, now);
}

beforeAll(async () => {
  for (let seed = 1; seed <= SEED_COUNT; seed++) await runRandomActions(seed);
});

test('every generated rule commits at least once', () => {
  const committedRules = new Set(commits.map(({ rule }) => rule));
  expect(failures.find(({ rule }) => !committedRules.has(rule))).toBeUndefined();
});

test('the free limit rejects exactly the rules that it applies to', () => {
  const ruleNames = failures
    .filter(({ code }) => code === 'active_gig_limit')
    .map(({ rule }) => rule.name);
  expect(new Set(ruleNames)).toEqual(
    new Set(['publishGig', 'restoreGig', 'acceptPitch', 'undoChange']),
  );
});

test('a gig has at most one accepted pitch', () => {
  expectEveryCommit(({ after }) =>
    after.gigs.every((gig) => countByStatus(after.pitches, gig, 'accepted') <= 1),
  );
});

test('a gig is agreed exactly when it has one agreement in progress', () => {
  expectEveryCommit(({ after }) =>
    after.gigs.every(
      (gig) =>
        countByStatus(after.agreements, gig, 'in_progress') === (gig.status === 'agreed' ? 1 : 0),
    ),
  );
});

test('milestones never exceed the agreed amount', () => {
  expectEveryCommit(({ after }) =>
    after.agreements.every(
      (agreement) => sumCents(listMilestones(after, agreement)) <= sumCents([agreement]),
    ),
  );
});

test('milestone terms always have a milestone', () => {
  expectEveryCommit(({ after }) =>
    after.agreements
      .filter(({ paymentTerms }) => paymentTerms === 'milestones')
      .every((agreement) => listMilestones(after, agreement).length > 0),
  );
});

test.each([
  ['pitches', 'gigId', 'gigs'],
  ['agreements', 'gigId', 'gigs'],
  ['coachDismissals', 'gigId', 'gigs'],
  ['milestones', 'agreementId', 'agreements'],
  ['messages', 'agreementId', 'agreements'],
])('%s are never orphaned', (childCollection, foreignKey, parentCollection) => {
  expectEveryCommit(({ after }) =>
    after[childCollection].every((child) =>
      after[parentCollection].some(({ id }) => id === child[foreignKey]),
    ),
  );
});

test('no commit activates a gig past the free limit', () => {
  expectEveryCommit((commit) => !exceedsFreeLimit(commit));
});

test('the export of every reachable state imports as the same records', async () => {
  for (const { after, now, label } of commits) {
    const { entitlement, preferences, ...records } = after;
    const result = await readImportText(serializeExport(after, now));
    expect({ label, result }).toEqual({ label, result: { ok: true, records } });
  }
});

test('findIntegrityError accepts every reachable state', () => {
  expectEveryCommit(({ after }) => findIntegrityError(after) === undefined);
});

test('a collection whose records are unchanged keeps its identity', () => {
  expectEveryCommit(({ before, after }) =>
    Object.keys(after)
      .filter((key) => Array.isArray(after[key]) && haveSameItems(before[key], after[key]))
      .every((key) => before[key] === after[key]),
  );
});

test('an immediate undo within the free limit restores the previous state', () => {
  expectEveryCommit(({ before, after, now }) => {
    const result = runRule(undoChange, after, { before, after }, now);
    if (!result.ok) return exceedsFreeLimit({ before: after, after: before, now });
    return Object.keys(before).every((key) => result.workspace[key] === before[key]);
  });
});

test('a reload yields the committed state', () => {
  for (const { reloaded, after, label } of commits) {
    expect({ label, workspace: reloaded }).toEqual({ label, workspace: after });
  }
});

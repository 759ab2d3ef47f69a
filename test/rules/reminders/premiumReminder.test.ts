import { planReminders } from '../../../src/rules/reminders/planReminders';
import { recordLimitReached } from '../../../src/rules/reminders/premiumReminder';
import { EMPTY_WORKSPACE, type Workspace } from '../../../src/rules/workspace';
import { buildWorkspace, NOW, PREMIUM_ENTITLEMENT } from '../../support/builders';
import { runRule } from '../../support/runRule';

const THREE_DAYS_LATER = '2027-01-11T12:00:00.000Z';

function reachLimit(workspace: Workspace, now = NOW) {
  const result = runRule(recordLimitReached, workspace, undefined, now);
  if (!result.ok) throw new Error(result.error.message);
  return result.workspace;
}

function createPlan(workspace: Workspace, now = NOW) {
  return planReminders(workspace, { now, locale: 'en-US' });
}

test('plans a reminder three days after the limit is reached', () => {
  expect(createPlan(reachLimit(buildWorkspace()))).toMatchObject([
    { triggerAt: THREE_DAYS_LATER, target: { type: 'premium' } },
  ]);
});

test.each([
  ['while a reminder is pending', '2027-01-09T12:00:00.000Z'],
  ['just under a week later', '2027-01-15T11:59:59.999Z'],
])('changes nothing when the limit is reached again %s', (_description, now) => {
  const workspace = reachLimit(buildWorkspace());

  expect(reachLimit(workspace, now)).toBe(workspace);
});

test('allows a second reminder exactly one week after the first', () => {
  const workspace = reachLimit(reachLimit(buildWorkspace()), '2027-01-15T12:00:00.000Z');

  expect(workspace.preferences.premiumReminderAt).toBe('2027-01-18T12:00:00.000Z');
});

test('records nothing while subscribed', () => {
  const workspace = buildWorkspace({ entitlement: PREMIUM_ENTITLEMENT });

  expect(reachLimit(workspace)).toBe(workspace);
});

test('records nothing while disabled', () => {
  const workspace = buildWorkspace({
    preferences: { ...EMPTY_WORKSPACE.preferences, premiumRemindersEnabled: false },
  });

  expect(reachLimit(workspace)).toBe(workspace);
});

test('drops a pending reminder after subscribing', () => {
  const workspace = reachLimit(buildWorkspace());

  expect(createPlan({ ...workspace, entitlement: PREMIUM_ENTITLEMENT })).toEqual([]);
});

test('drops a pending reminder after disabling', () => {
  const workspace = reachLimit(buildWorkspace());
  const preferences = { ...workspace.preferences, premiumRemindersEnabled: false };

  expect(createPlan({ ...workspace, preferences })).toEqual([]);
});

test('does not plan a reminder again once its time has passed', () => {
  expect(createPlan(reachLimit(buildWorkspace()), THREE_DAYS_LATER)).toEqual([]);
});

/** @jest-environment ./test/support/timeZoneEnvironment.js */
import { reconcileReminders } from '../../../src/context/reconcileReminders';
import { cancelAgreement } from '../../../src/rules/agreements/agreementStatusRules';
import { setMilestoneDone } from '../../../src/rules/agreements/milestoneRules';
import { addDays } from '../../../src/rules/dates';
import { deleteGig } from '../../../src/rules/gigs/gigRules';
import { listDueSoon } from '../../../src/rules/reminders/dueItems';
import { planReminders } from '../../../src/rules/reminders/planReminders';
import { recordLimitReached } from '../../../src/rules/reminders/premiumReminder';
import type { Workspace } from '../../../src/rules/workspace';
import { buildAgreedWorkspace, buildAgreement, buildMilestone, NOW } from '../../support/builders';
import { createFakeReminderScheduler } from '../../support/fakeReminderScheduler';
import { applyRule } from '../../support/runRule';

declare function setTimeZone(timeZone: string): void;

const workspaceWithMilestones = buildAgreedWorkspace({
  milestones: [
    buildMilestone({ id: 'first', dueDate: '2027-01-15' }),
    buildMilestone({ id: 'second', dueDate: '2027-01-21', sortIndex: 1 }),
  ],
});

function createPlan(workspace: Workspace, now = NOW) {
  return planReminders(workspace, { now, locale: 'en-US' });
}

/** Reconciles one scheduler with each workspace in order, and returns its final reminder ids. */
async function reconcileStates(...workspaces: Workspace[]) {
  const scheduler = createFakeReminderScheduler();
  for (const workspace of workspaces) await reconcileReminders(scheduler, createPlan(workspace));
  return scheduler.getScheduled().map(({ id }) => id);
}

beforeEach(() => setTimeZone('America/New_York'));

describe('planReminders', () => {
  test('plans a deadline for 09:00 local time on the day before', () => {
    expect(createPlan(buildAgreedWorkspace())).toEqual([
      {
        id: 'deadline-agreement-1',
        title: 'Deadline tomorrow',
        body: '“Logo for a corner café” with Fern Studio is due on Jan 22, 2027.',
        triggerAt: '2027-01-21T14:00:00.000Z',
        target: { type: 'agreement', agreementId: 'agreement-1' },
      },
    ]);
  });

  test('plans a milestone with its agreement as the target', () => {
    expect(createPlan(workspaceWithMilestones)[0]).toEqual({
      id: 'milestone-first',
      title: 'Milestone due tomorrow',
      body: '“First draft” for “Logo for a corner café” is due on Jan 15, 2027.',
      triggerAt: '2027-01-14T14:00:00.000Z',
      target: { type: 'agreement', agreementId: 'agreement-1' },
    });
  });

  test.each([
    ['America/New_York', '2027-03-14', '2027-03-13T14:00:00.000Z'],
    ['America/New_York', '2027-03-15', '2027-03-14T13:00:00.000Z'],
    ['Pacific/Auckland', '2027-03-15', '2027-03-13T20:00:00.000Z'],
  ])('in %s, triggers for deadline %s at %s', (timeZone, deadline, triggerAt) => {
    setTimeZone(timeZone);
    const workspace = buildAgreedWorkspace({ agreements: [buildAgreement({ deadline })] });

    expect(createPlan(workspace)).toMatchObject([{ triggerAt }]);
  });

  test('keeps a reminder only until its trigger time', () => {
    expect(createPlan(buildAgreedWorkspace(), '2027-01-21T13:59:59.999Z')).toHaveLength(1);
    expect(createPlan(buildAgreedWorkspace(), '2027-01-21T14:00:00.000Z')).toEqual([]);
  });

  test('plans nothing for a completed agreement', () => {
    const agreements = [buildAgreement({ status: 'completed' })];

    expect(createPlan(buildAgreedWorkspace({ agreements }))).toEqual([]);
  });

  test('keeps the earliest 60 reminders, including the Premium reminder', () => {
    const dueDates = Array.from({ length: 70 }, (_, index) => addDays('2027-02-01', index));
    const workspace = buildAgreedWorkspace({
      agreements: [buildAgreement({ deadline: '2027-12-31' })],
      milestones: dueDates
        .map((dueDate) => buildMilestone({ id: dueDate, amount: '0', dueDate }))
        .reverse(),
    });

    const plan = createPlan(applyRule(recordLimitReached, workspace, undefined));

    expect(plan.map(({ id }) => id)).toEqual([
      'premium',
      ...dueDates.slice(0, 59).map((dueDate) => `milestone-${dueDate}`),
    ]);
  });
});

describe('scheduled reminders after a change', () => {
  function setFirstMilestoneDone(workspace: Workspace, done: boolean) {
    return applyRule(setMilestoneDone, workspace, { milestoneId: 'first', done });
  }

  test('deleting the gig cancels its deadline and both milestones', async () => {
    const deleted = applyRule(deleteGig, workspaceWithMilestones, { gigId: 'gig-1' });

    expect(await reconcileStates(workspaceWithMilestones)).toHaveLength(3);
    expect(await reconcileStates(workspaceWithMilestones, deleted)).toEqual([]);
  });

  test('completing a milestone cancels its reminder', async () => {
    const completed = setFirstMilestoneDone(workspaceWithMilestones, true);

    expect(await reconcileStates(workspaceWithMilestones, completed)).toEqual([
      'milestone-second',
      'deadline-agreement-1',
    ]);
  });

  test('reopening a milestone restores exactly one reminder', async () => {
    const completed = setFirstMilestoneDone(workspaceWithMilestones, true);
    const reopened = setFirstMilestoneDone(completed, false);

    expect(await reconcileStates(workspaceWithMilestones, completed, reopened)).toEqual([
      'milestone-second',
      'deadline-agreement-1',
      'milestone-first',
    ]);
  });

  test('cancelling the agreement cancels every reminder', async () => {
    const cancelled = applyRule(cancelAgreement, workspaceWithMilestones, {
      agreementId: 'agreement-1',
    });

    expect(await reconcileStates(workspaceWithMilestones, cancelled)).toEqual([]);
  });
});

describe('listDueSoon', () => {
  test.each([
    ['2027-01-20T04:59:00.000Z', []],
    ['2027-01-20T05:00:00.000Z', ['milestone-second']],
    ['2027-01-21T20:00:00.000Z', ['milestone-second', 'deadline-agreement-1']],
    ['2027-01-23T04:59:00.000Z', ['deadline-agreement-1']],
    ['2027-01-23T05:00:00.000Z', []],
  ])('at %s lists the items due on that local day or the next: %j', (now, expectedIds) => {
    expect(listDueSoon(workspaceWithMilestones, now).map(({ id }) => id)).toEqual(expectedIds);
  });
});

import { act, screen } from '@testing-library/react-native';
import type { ReminderTarget } from '../../src/rules/reminders/reminder';
import { INDEX_KEY } from '../../src/storage/keys';
import {
  openAgreementDetail,
  openAgreementList,
  waitForReminderSync,
} from '../support/agreementScreens';
import { buildAgreedWorkspace, buildAgreement, buildMilestone } from '../support/builders';
import { createFakeReminderScheduler } from '../support/fakeReminderScheduler';
import {
  fillField,
  flushUpdates,
  pressButton,
  pressControl,
  returnToForeground,
} from '../support/interactions';
import { renderApp } from '../support/renderApp';

describe('scheduling', () => {
  const ALL_IDS = ['deadline-agreement-1', 'milestone-draft', 'milestone-final'];
  const workspace = buildAgreedWorkspace({
    milestones: [
      buildMilestone({ id: 'draft' }),
      buildMilestone({ id: 'final', title: 'Delivery', sortIndex: 1 }),
    ],
  });

  async function openDetail(permission: 'granted' | 'denied' = 'granted') {
    const reminders = createFakeReminderScheduler({ permission });
    await openAgreementDetail({ workspace, reminders });
    await waitForReminderSync();
    return reminders;
  }

  async function listScheduledIds(reminders: ReturnType<typeof createFakeReminderScheduler>) {
    await waitForReminderSync();
    return reminders
      .getScheduled()
      .map(({ id }) => id)
      .sort();
  }

  test('launch schedules the deadline and each milestone', async () => {
    const reminders = await openDetail();

    expect(await listScheduledIds(reminders)).toEqual(ALL_IDS);
  });

  async function openRecovery() {
    const reminders = createFakeReminderScheduler({ permission: 'granted' });
    const { services, restartApp } = await renderApp({ workspace, reminders });
    await waitForReminderSync();
    await services.storage.setItem(INDEX_KEY, '{');
    await restartApp();
    return reminders;
  }

  test('unreadable data keeps its reminders', async () => {
    const reminders = await openRecovery();

    expect(await listScheduledIds(reminders)).toEqual(ALL_IDS);
  });

  test('erasing everything cancels all reminders', async () => {
    const reminders = await openRecovery();
    await pressButton('Start over');
    await pressButton('Erase everything');

    expect(await listScheduledIds(reminders)).toEqual([]);
  });

  test('checking a milestone cancels its reminder', async () => {
    const reminders = await openDetail();
    await pressControl('checkbox', 'Done: First draft');

    expect(await listScheduledIds(reminders)).toEqual(['deadline-agreement-1', 'milestone-final']);
  });

  test('unchecking a milestone schedules exactly one reminder', async () => {
    const reminders = await openDetail();
    await pressControl('checkbox', 'Done: First draft');
    await waitForReminderSync();
    reminders.scheduleReminder.mockClear();
    await pressControl('checkbox', 'Done: First draft');

    expect(await listScheduledIds(reminders)).toEqual(ALL_IDS);
    expect(reminders.scheduleReminder).toHaveBeenCalledTimes(1);
  });

  test('cancelling the agreement cancels all its reminders', async () => {
    const reminders = await openDetail();
    await pressButton('Cancel agreement');
    await pressButton('Cancel agreement');

    expect(await listScheduledIds(reminders)).toEqual([]);
  });

  test('deleting the gig cancels all its reminders', async () => {
    const reminders = await openDetail();
    await pressButton('View gig');
    await pressButton('More actions');
    await pressButton(/^Delete/);
    await pressButton(/^Delete/);

    expect(await listScheduledIds(reminders)).toEqual([]);
  });

  test('a permission granted in the system settings applies on return', async () => {
    const reminders = await openDetail('denied');
    reminders.setPermission('granted');
    await returnToForeground();

    expect(await listScheduledIds(reminders)).toEqual(ALL_IDS);
  });

  test('a revoked permission cancels the reminders', async () => {
    const reminders = await openDetail();
    reminders.setPermission('denied');
    await returnToForeground();

    expect(await listScheduledIds(reminders)).toEqual([]);
  });

  test('a save does not wait for the scheduler', async () => {
    const reminders = await openDetail();
    reminders.listScheduled.mockReturnValue(new Promise(() => {}));
    await pressControl('checkbox', 'Done: First draft');
    await waitForReminderSync();
    await pressControl('checkbox', 'Done: Delivery');

    expect(screen.getByText('2 of 2 milestones done')).toBeVisible();
  });

  test('reaching the gig limit schedules the Premium reminder', async () => {
    const reminders = createFakeReminderScheduler({ permission: 'granted' });
    await renderApp({ workspace, reminders });
    await pressButton('New gig');
    await fillField('Title', 'Shop sign');
    await pressButton('Publish');

    expect(await listScheduledIds(reminders)).toContain('premium');
  });
});

describe('a tap on a reminder', () => {
  const AGREEMENT_TARGET = { type: 'agreement', agreementId: 'agreement-1' } as const;

  async function tapWhileRunning(target: ReminderTarget) {
    const reminders = createFakeReminderScheduler();
    await renderApp({ workspace: buildAgreedWorkspace(), reminders });
    await act(async () => reminders.simulateTap(target));
    await flushUpdates();
  }

  async function tapBeforeLaunch(target: ReminderTarget) {
    const reminders = createFakeReminderScheduler();
    reminders.simulateTap(target);
    await renderApp({ workspace: buildAgreedWorkspace(), reminders });
  }

  test('dismisses a confirmation that is open', async () => {
    const { services } = await renderApp({ workspace: buildAgreedWorkspace() });
    await pressButton(/Logo for a corner café/);
    await pressButton('More actions');
    await pressButton('Delete');
    await act(async () => services.reminders.simulateTap(AGREEMENT_TARGET));
    await flushUpdates();

    expect(screen.queryByText('Delete this gig?')).toBeNull();
  });

  describe.each([
    ['while the app runs', tapWhileRunning],
    ['from a cold start', tapBeforeLaunch],
  ])('%s', (_name, tapReminder) => {
    test('opens the agreement', async () => {
      await tapReminder(AGREEMENT_TARGET);

      expect(await screen.findByText('One logo and two menu boards.')).toBeVisible();
    });

    test('opens Premium', async () => {
      await tapReminder({ type: 'premium' });

      expect(await screen.findByRole('button', { name: 'Continue free' })).toBeVisible();
    });

    test('reports a deleted agreement', async () => {
      await tapReminder({ type: 'agreement', agreementId: 'deleted' });

      expect(await screen.findByText('This agreement is gone')).toBeVisible();
    });

    test('keeps the tabs under the target', async () => {
      await tapReminder(AGREEMENT_TARGET);
      await pressButton('Back');

      expect(screen.getByRole('button', { name: 'New gig' })).toBeVisible();
    });
  });
});

describe('the Due soon banner', () => {
  const BANNER_TEXT = 'Tomorrow: the deadline for “Logo for a corner café”';

  async function openList(reminders, milestones = []) {
    const agreements = [buildAgreement({ deadline: '2027-01-09' })];
    await openAgreementList({
      workspace: buildAgreedWorkspace({ agreements, milestones }),
      reminders,
    });
    await waitForReminderSync();
  }

  test.each(['denied', 'undetermined', 'unavailable'] as const)(
    'shows when the permission is %s',
    async (permission) => {
      await openList(createFakeReminderScheduler({ permission }));

      expect(screen.getByText(BANNER_TEXT)).toBeVisible();
    },
  );

  test('is absent when the permission is granted', async () => {
    await openList(createFakeReminderScheduler({ permission: 'granted' }));

    expect(screen.queryByText('Due soon')).toBeNull();
  });

  test.each(['getPermission', 'listScheduled', 'scheduleReminder'])(
    'shows when %s rejects',
    async (method) => {
      const reminders = {
        ...createFakeReminderScheduler({ permission: 'granted' }),
        [method]: () => Promise.reject(new Error('native module error')),
      };
      await openList(reminders, [buildMilestone()]);

      expect(screen.getByText(BANNER_TEXT)).toBeVisible();
    },
  );

  test('lists the three earliest items and counts the rest', async () => {
    const milestones = ['A', 'B', 'C'].map((title, sortIndex) =>
      buildMilestone({ id: title, title, sortIndex, dueDate: '2027-01-08' }),
    );
    await openList(createFakeReminderScheduler(), milestones);

    expect(screen.getByText(/^Today: “A”.*Today: “C” for “[^”]*” And 1 more$/)).toBeVisible();
  });
});

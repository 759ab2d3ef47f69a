import { reconcileReminders } from '../../src/context/reconcileReminders';
import { buildReminder, createFakeReminderScheduler } from '../support/fakeReminderScheduler';

const first = buildReminder({ id: 'first' });
const second = buildReminder({ id: 'second' });

test('schedules only missing reminders', async () => {
  const scheduler = createFakeReminderScheduler({ scheduled: [first] });

  expect(await reconcileReminders(scheduler, [{ ...first }, second])).toBe(true);
  expect(scheduler.scheduleReminder.mock.calls).toEqual([[second]]);
});

test('cancels only reminders that are not in the plan', async () => {
  const scheduler = createFakeReminderScheduler({ scheduled: [first, second] });

  await reconcileReminders(scheduler, [second]);

  expect(scheduler.cancelReminder.mock.calls).toEqual([['first']]);
});

test.each([{ title: 'Changed' }, { body: 'Changed' }, { triggerAt: '2027-02-01T09:00:00.000Z' }])(
  'replaces a reminder after the change %j',
  async (change) => {
    const scheduler = createFakeReminderScheduler({ scheduled: [first] });

    await reconcileReminders(scheduler, [{ ...first, ...change }]);

    expect(scheduler.getScheduled()).toEqual([{ ...first, ...change }]);
  },
);

test('continues after a schedule error', async () => {
  const scheduler = createFakeReminderScheduler();
  scheduler.scheduleReminder.mockRejectedValueOnce(new Error('Trigger is in the past'));

  expect(await reconcileReminders(scheduler, [first, second])).toBe(false);
  expect(scheduler.getScheduled()).toEqual([second]);
});

test('continues after a cancel error', async () => {
  const scheduler = createFakeReminderScheduler({ scheduled: [first] });
  scheduler.cancelReminder.mockRejectedValueOnce(new Error('Service unavailable'));

  expect(await reconcileReminders(scheduler, [second])).toBe(false);
  expect(scheduler.getScheduled()).toContain(second);
});

test('recovers on the call after a list error', async () => {
  const scheduler = createFakeReminderScheduler();
  scheduler.listScheduled.mockRejectedValueOnce(new Error('Service unavailable'));

  await reconcileReminders(scheduler, [first]);
  await reconcileReminders(scheduler, [first]);

  expect(scheduler.getScheduled()).toEqual([first]);
});

test('applies the last of two concurrent plans', async () => {
  const scheduler = createFakeReminderScheduler();

  await Promise.all([
    reconcileReminders(scheduler, [first]),
    reconcileReminders(scheduler, [second]),
  ]);

  expect(scheduler.getScheduled()).toEqual([second]);
});

import type { Reminder, ReminderTarget } from '../../src/rules/reminders/reminder';
import type { ReminderPermission, ReminderScheduler } from '../../src/services/ReminderScheduler';

interface FakeReminderSchedulerOptions {
  permission?: ReminderPermission;
  /** The permission after the system prompt. */
  promptResult?: ReminderPermission;
  scheduled?: readonly Reminder[];
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return {
    id: 'deadline-agreement-1',
    title: 'Deadline tomorrow',
    body: 'The logo is due on Jan 22, 2027.',
    triggerAt: '2027-01-21T09:00:00.000Z',
    target: { type: 'agreement', agreementId: 'agreement-1' },
    ...overrides,
  };
}

export function createFakeReminderScheduler({
  permission = 'undetermined',
  promptResult = 'granted',
  scheduled = [],
}: FakeReminderSchedulerOptions = {}) {
  const remindersById = new Map(scheduled.map((reminder) => [reminder.id, reminder]));
  const tapListeners = new Set<(target: ReminderTarget) => void>();
  const pendingTaps: ReminderTarget[] = [];
  let currentPermission = permission;

  const scheduler = {
    getPermission: async () => currentPermission,
    requestPermission: jest.fn(async () => {
      if (currentPermission === 'undetermined') currentPermission = promptResult;
      return currentPermission;
    }),
    listScheduled: jest.fn(async () => [...remindersById.values()]),
    scheduleReminder: jest.fn(async (reminder: Reminder) => {
      remindersById.set(reminder.id, reminder);
    }),
    cancelReminder: jest.fn(async (reminderId: string) => {
      remindersById.delete(reminderId);
    }),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      pendingTaps.splice(0).forEach((target) => listener(target));
      return () => {
        tapListeners.delete(listener);
      };
    },
  } satisfies ReminderScheduler;

  return {
    ...scheduler,
    getScheduled: () => [...remindersById.values()],
    setPermission(nextPermission: ReminderPermission) {
      currentPermission = nextPermission;
    },
    /** A tap before the first subscription simulates a cold start from a notification. */
    simulateTap(target: ReminderTarget) {
      if (tapListeners.size === 0) pendingTaps.push(target);
      tapListeners.forEach((listener) => listener(target));
    },
  };
}

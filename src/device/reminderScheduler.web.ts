import type { ReminderScheduler } from '../services/ReminderScheduler';

/** Browsers have no API for scheduling local notifications. */
export function createReminderScheduler(): ReminderScheduler {
  return {
    getPermission: async () => 'unavailable',
    requestPermission: async () => 'unavailable',
    listScheduled: async () => [],
    scheduleReminder: async ({ id }) => {
      throw new Error(`Cannot schedule reminder "${id}": the permission is "unavailable".`);
    },
    cancelReminder: async () => {},
    subscribeToTaps: () => () => {},
  };
}

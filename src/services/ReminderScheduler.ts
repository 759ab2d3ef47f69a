import type { Reminder, ReminderTarget } from '../rules/reminders/reminder';

/** `undetermined` means that the system prompt can still be shown. */
export type ReminderPermission = 'granted' | 'undetermined' | 'denied' | 'unavailable';

/** Driver for local notifications. */
export interface ReminderScheduler {
  getPermission(): Promise<ReminderPermission>;
  /** Shows the system prompt if the permission is `undetermined`. */
  requestPermission(): Promise<ReminderPermission>;
  listScheduled(): Promise<readonly Reminder[]>;
  /** Replaces a scheduled reminder that has the same id. */
  scheduleReminder(reminder: Reminder): Promise<void>;
  cancelReminder(reminderId: string): Promise<void>;
  /**
   * Reports each notification tap once, including one that launched the app.
   * Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (target: ReminderTarget) => void): () => void;
}

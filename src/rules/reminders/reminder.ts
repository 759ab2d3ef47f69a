import type { Id, Timestamp } from '../records';

/** The screen that a notification tap opens. */
export type ReminderTarget = { type: 'agreement'; agreementId: Id } | { type: 'premium' };

export interface Reminder {
  /** Derived from the source record, so it is stable across reconciliations. */
  id: string;
  title: string;
  body: string;
  triggerAt: Timestamp;
  target: ReminderTarget;
}

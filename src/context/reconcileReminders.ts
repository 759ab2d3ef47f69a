import { findById, memoizeByIdentity } from '../rules/collections';
import type { Reminder } from '../rules/reminders/reminder';
import type { ReminderScheduler } from '../services/ReminderScheduler';
import { createSerialQueue } from '../storage/serialQueue';

const getSchedulerQueue = memoizeByIdentity(createSerialQueue);

/** `target` is not compared, because `id` determines it. */
function isScheduled(
  { id, title, body, triggerAt }: Reminder,
  scheduled: readonly Reminder[],
): boolean {
  const existing = findById(scheduled, id);
  return existing?.triggerAt === triggerAt && existing.title === title && existing.body === body;
}

async function applyPlan(
  scheduler: ReminderScheduler,
  plan: readonly Reminder[],
): Promise<boolean> {
  const scheduled = await scheduler.listScheduled();
  const obsolete = scheduled.filter(({ id }) => !findById(plan, id));
  const changed = plan.filter((reminder) => !isScheduled(reminder, scheduled));

  // Cancelling first keeps the pending count within the iOS limit.
  const cancelResults = await Promise.allSettled(
    obsolete.map(({ id }) => scheduler.cancelReminder(id)),
  );
  const scheduleResults = await Promise.allSettled(
    changed.map((reminder) => scheduler.scheduleReminder(reminder)),
  );
  return [...cancelResults, ...scheduleResults].every(({ status }) => status === 'fulfilled');
}

/**
 * Updates `scheduler` to match `plan`. Concurrent calls run in order, so the last plan applies.
 * Never rejects: it resolves to false if an operation failed, and the next call retries it.
 */
export function reconcileReminders(
  scheduler: ReminderScheduler,
  plan: readonly Reminder[],
): Promise<boolean> {
  const enqueueTask = getSchedulerQueue(scheduler);
  return enqueueTask(() => applyPlan(scheduler, plan)).catch(() => false);
}

import { compareStrings } from '../collections';
import { formatDate, type RelativeDateFormat } from '../dateFormat';
import { addDays, getLocalDate, getLocalTimestamp } from '../dates';
import type { CalendarDate, Timestamp } from '../records';
import type { Workspace } from '../workspace';
import { type DueItem, listDueItems } from './dueItems';
import { planPremiumReminder } from './premiumReminder';
import type { Reminder } from './reminder';

/** iOS keeps at most 64 pending notifications. */
const MAX_REMINDER_COUNT = 60;
/** Local hour, on the day before the due date. */
const TRIGGER_HOUR = 9;

/** Returns the earliest due date whose trigger time is after `now`. */
function getEarliestDueDate(now: Timestamp): CalendarDate {
  const today = getLocalDate(now);
  const isBeforeTriggerHour = now < getLocalTimestamp(today, TRIGGER_HOUR);
  return addDays(today, isBeforeTriggerHour ? 1 : 2);
}

function createDueReminder(item: DueItem, locale: string): Reminder {
  const { id, agreementId, gigTitle, counterparty, milestoneTitle, dueDate } = item;
  const subject = milestoneTitle
    ? `“${milestoneTitle}” for “${gigTitle}”`
    : `“${gigTitle}” with ${counterparty}`;
  return {
    id,
    title: milestoneTitle ? 'Milestone due tomorrow' : 'Deadline tomorrow',
    body: `${subject} is due on ${formatDate(dueDate, locale)}.`,
    triggerAt: getLocalTimestamp(addDays(dueDate, -1), TRIGGER_HOUR),
    target: { type: 'agreement', agreementId },
  };
}

/** Returns the reminders that should be scheduled at `now`, earliest first. */
export function planReminders(
  workspace: Workspace,
  { now, locale }: RelativeDateFormat,
): Reminder[] {
  const earliestDueDate = getEarliestDueDate(now);
  const dueReminders = listDueItems(workspace, (dueDate) => dueDate >= earliestDueDate)
    .slice(0, MAX_REMINDER_COUNT)
    .map((item) => createDueReminder(item, locale));
  const premiumReminder = planPremiumReminder(workspace, now);
  if (!premiumReminder) return dueReminders;

  return [...dueReminders, premiumReminder]
    .sort((first, second) => compareStrings(first.triggerAt, second.triggerAt))
    .slice(0, MAX_REMINDER_COUNT);
}

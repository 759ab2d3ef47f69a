import { addHours } from '../dates';
import { isPremium } from '../plan';
import type { Timestamp } from '../records';
import { createSuccess, type Rule } from '../rule';
import type { Workspace } from '../workspace';
import type { Reminder } from './reminder';

const DELAY_HOURS = 3 * 24;
const MIN_INTERVAL_HOURS = 7 * 24;

function isReminderAllowed({ preferences, entitlement }: Workspace, now: Timestamp): boolean {
  return preferences.premiumRemindersEnabled && !isPremium(entitlement, now);
}

/** Sets `premiumReminderAt`, unless the new time is within a week of the previous one. */
export const recordLimitReached: Rule<undefined> = (workspace, _input, { now }) => {
  const { preferences } = workspace;
  const previousReminderAt = preferences.premiumReminderAt;
  const premiumReminderAt = addHours(now, DELAY_HOURS);
  const isThrottled =
    previousReminderAt !== null &&
    premiumReminderAt < addHours(previousReminderAt, MIN_INTERVAL_HOURS);

  if (isThrottled || !isReminderAllowed(workspace, now)) return createSuccess(workspace);
  return createSuccess({ ...workspace, preferences: { ...preferences, premiumReminderAt } });
};

export function planPremiumReminder(workspace: Workspace, now: Timestamp): Reminder | null {
  const triggerAt = workspace.preferences.premiumReminderAt;
  if (triggerAt === null || triggerAt <= now || !isReminderAllowed(workspace, now)) return null;
  return {
    id: 'premium',
    title: 'More than one gig on the go?',
    body: 'Premium gives you unlimited active gigs. You can turn these reminders off in Profile.',
    triggerAt,
    target: { type: 'premium' },
  };
}

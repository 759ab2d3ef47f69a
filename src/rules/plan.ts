import { addHours, isTimestamp } from './dates';
import type { Entitlement, Gig, Timestamp } from './records';
import { createFailure, createSuccess, type Rule } from './rule';
import type { Workspace } from './workspace';

const FREE_ACTIVE_GIG_LIMIT = 1;
/** Covers a renewal that the cache has not recorded because the device was offline. */
const RENEWAL_GRACE_HOURS = 3 * 24;

export const ACTIVE_GIG_LIMIT_FAILURE = createFailure(
  'active_gig_limit',
  'The free plan includes one active gig. Complete or archive your active gigs, or get Premium.',
);

/** An active entitlement with a null `expiresAt` does not expire. */
export function isPremium(entitlement: Entitlement | null, now: Timestamp): boolean {
  if (!entitlement?.premiumActive) return false;
  const { expiresAt, willRenew } = entitlement;
  if (expiresAt === null) return true;
  return now < (willRenew ? addHours(expiresAt, RENEWAL_GRACE_HOURS) : expiresAt);
}

export function countActiveGigs(gigs: readonly Gig[]): number {
  return gigs.filter((gig) => gig.status === 'active' || gig.status === 'agreed').length;
}

/** Returns whether the plan allows one more active gig. It reads only the cached entitlement. */
export function canActivateGig(workspace: Workspace, now: Timestamp): boolean {
  return (
    isPremium(workspace.entitlement, now) || countActiveGigs(workspace.gigs) < FREE_ACTIVE_GIG_LIMIT
  );
}

export const cacheEntitlement: Rule<Entitlement> = (workspace, entitlement, { now }) => {
  if (entitlement.expiresAt !== null && !isTimestamp(entitlement.expiresAt)) {
    return createFailure('invalid_input', 'The store sent an unreadable expiry date. Try again.');
  }
  return createSuccess({ ...workspace, entitlement: { ...entitlement, checkedAt: now } });
};

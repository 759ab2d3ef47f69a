import { formatDate, type RelativeDateFormat } from '../dateFormat';
import { getLocalDate } from '../dates';
import { isPremium } from '../plan';
import type { Entitlement } from '../records';

export interface PlanStatus {
  state: 'free' | 'lapsed' | 'premium';
  /** User-facing text, with the expiry date when there is one. */
  description: string;
}

function describePremium(
  { expiresAt, willRenew }: Entitlement,
  { locale, now }: RelativeDateFormat,
): string {
  if (expiresAt === null) return 'Unlimited active gigs.';
  const date = formatDate(getLocalDate(expiresAt), locale);
  if (expiresAt <= now) return `Waiting for the store to confirm the renewal due on ${date}.`;
  return `Unlimited active gigs until ${date}. ${willRenew ? 'Renews automatically.' : 'Won’t renew.'}`;
}

function describeLapse({ expiresAt }: Entitlement, { locale, now }: RelativeDateFormat): string {
  // A refunded subscription is inactive before its `expiresAt`.
  if (expiresAt === null || now < expiresAt) return 'Your Premium has ended.';
  return `Your Premium ended on ${formatDate(getLocalDate(expiresAt), locale)}.`;
}

export function getPlanStatus(
  entitlement: Entitlement | null,
  format: RelativeDateFormat,
): PlanStatus {
  if (entitlement && isPremium(entitlement, format.now)) {
    return { state: 'premium', description: describePremium(entitlement, format) };
  }
  if (entitlement?.productId) {
    return { state: 'lapsed', description: describeLapse(entitlement, format) };
  }
  return { state: 'free', description: 'One active gig, with unlimited drafts and pitches.' };
}

/** Explains why the active gig limit blocked an action. */
export function describeActiveGigLimit(status: PlanStatus, activeGigCount: number): string {
  const instruction =
    activeGigCount > 1
      ? `Your ${activeGigCount} active gigs stay as they are. To add another, subscribe, or complete or archive them first.`
      : 'To add another, subscribe, or complete or archive your active gig first.';
  return status.state === 'lapsed' ? `${status.description} ${instruction}` : instruction;
}

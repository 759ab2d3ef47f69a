import { saveSearch } from '../src/rules/gigs/savedSearchRules';
import { cacheEntitlement } from '../src/rules/plan';
import { completeOnboarding, savePaymentLink } from '../src/rules/profile/profileRules';
import type { Timestamp } from '../src/rules/records';
import type { Workspace } from '../src/rules/workspace';
import { ACTIVE_GIGS } from './sample/activeGigs';
import { addSampleGig } from './sample/addSampleGig';
import { AGREED_GIGS } from './sample/agreedGigs';
import { ARCHIVED_GIG } from './sample/archivedGig';
import { COMPLETED_HIRES } from './sample/completedHires';
import { COMPLETED_JOBS } from './sample/completedJobs';
import { DRAFT_GIGS } from './sample/draftGigs';
import { SAMPLE_PAYMENT_LINK, SAMPLE_PROFILE, SAMPLE_SEARCH } from './sample/profile';
import { createWorkspaceBuilder } from './sample/workspaceBuilder';

const SAMPLE_GIGS = [
  ARCHIVED_GIG,
  ...COMPLETED_HIRES,
  ...COMPLETED_JOBS,
  ...AGREED_GIGS,
  ...ACTIVE_GIGS,
  ...DRAFT_GIGS,
].sort((first, second) => first.day - second.day);

const PREMIUM_EXPIRY_DAY = 20;

/** Returns a fictional Premium workspace whose dates are relative to `now`. */
export function createSampleWorkspace(now: Timestamp): Workspace {
  const builder = createWorkspaceBuilder(now);
  builder.applyRule(ARCHIVED_GIG.day, completeOnboarding, SAMPLE_PROFILE);
  builder.applyRule(0, savePaymentLink, { fields: SAMPLE_PAYMENT_LINK });
  builder.applyRule(0, saveSearch, SAMPLE_SEARCH);
  builder.applyRule(0, cacheEntitlement, {
    premiumActive: true,
    productId: 'premium_monthly',
    expiresAt: builder.getTimestamp(PREMIUM_EXPIRY_DAY),
    willRenew: true,
  });
  for (const sample of SAMPLE_GIGS) addSampleGig(builder, sample);
  return builder.getWorkspace();
}

import { cancelAgreement } from '../agreements/agreementStatusRules';
import { findById } from '../collections';
import { reopenGigPitches } from '../pitches/pitchRules';
import { ACTIVE_GIG_LIMIT_FAILURE, canActivateGig } from '../plan';
import { findAgreementInProgress, getGigPitches } from '../queries';
import type { Id } from '../records';
import { createFailure, createNotFoundFailure, createSuccess, type Rule } from '../rule';
import { patchById } from '../updates';

export const publishGig: Rule<{ gigId: Id }> = (workspace, { gigId }, { now }) => {
  const gig = findById(workspace.gigs, gigId);
  if (!gig) return createNotFoundFailure('gig');
  if (gig.status !== 'draft') {
    return createFailure('invalid_state', 'Only a draft can be published.');
  }
  if (!canActivateGig(workspace, now)) return ACTIVE_GIG_LIMIT_FAILURE;
  return createSuccess({
    ...workspace,
    gigs: patchById(workspace.gigs, gigId, { status: 'active', publishedAt: now, updatedAt: now }),
  });
};

/** Also cancels the agreement in progress, if the gig has one. */
export const archiveGig: Rule<{ gigId: Id }> = (workspace, { gigId }, context) => {
  const gig = findById(workspace.gigs, gigId);
  if (!gig) return createNotFoundFailure('gig');
  if (gig.status === 'archived') {
    return createFailure('invalid_state', 'This gig is already archived.');
  }
  const agreement = findAgreementInProgress(workspace, gigId);
  const cancellation = agreement
    ? cancelAgreement(workspace, { agreementId: agreement.id }, context)
    : createSuccess(workspace);
  if (!cancellation.ok) return cancellation;
  return createSuccess({
    ...cancellation.workspace,
    gigs: patchById(workspace.gigs, gigId, { status: 'archived', updatedAt: context.now }),
  });
};

/** Makes an archived gig a draft. The plan limit applies although a draft is not active. */
export const restoreGig: Rule<{ gigId: Id }> = (workspace, { gigId }, { now }) => {
  const gig = findById(workspace.gigs, gigId);
  if (!gig) return createNotFoundFailure('gig');
  if (gig.status !== 'archived') {
    return createFailure('invalid_state', 'Only an archived gig can be restored.');
  }
  if (!canActivateGig(workspace, now)) return ACTIVE_GIG_LIMIT_FAILURE;
  const wasCompleted = getGigPitches(workspace, gigId).some(({ status }) => status === 'accepted');
  return createSuccess({
    ...workspace,
    gigs: patchById(workspace.gigs, gigId, { status: 'draft', publishedAt: null, updatedAt: now }),
    pitches: wasCompleted ? reopenGigPitches(workspace.pitches, gigId) : workspace.pitches,
  });
};

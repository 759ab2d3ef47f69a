import { reopenGigPitches } from '../pitches/pitchRules';
import { getAgreementMilestones } from '../queries';
import type { Id } from '../records';
import { createFailure, createSuccess, type Rule } from '../rule';
import { patchById } from '../updates';
import { findEditableAgreement } from './editableAgreement';

export const completeAgreement: Rule<{ agreementId: Id }> = (workspace, input, { now }) => {
  const lookup = findEditableAgreement(workspace, input.agreementId);
  if (!lookup.ok) return lookup;
  const { id, gigId } = lookup.agreement;
  if (getAgreementMilestones(workspace, id).some(({ done }) => !done)) {
    return createFailure('invalid_state', 'Mark every milestone as done first.');
  }
  return createSuccess({
    ...workspace,
    agreements: patchById(workspace.agreements, id, { status: 'completed', completedAt: now }),
    gigs: patchById(workspace.gigs, gigId, { status: 'completed', updatedAt: now }),
  });
};

/** The plan limit is not checked, because the gig counts as active before and after. */
export const cancelAgreement: Rule<{ agreementId: Id }> = (workspace, input, { now }) => {
  const lookup = findEditableAgreement(workspace, input.agreementId);
  if (!lookup.ok) return lookup;
  const { id, gigId } = lookup.agreement;
  return createSuccess({
    ...workspace,
    agreements: patchById(workspace.agreements, id, { status: 'cancelled' }),
    gigs: patchById(workspace.gigs, gigId, { status: 'active', updatedAt: now }),
    pitches: reopenGigPitches(workspace.pitches, gigId),
  });
};

import { publishGig } from '../gigs/gigStatusRules';
import { findOpenPitch } from '../pitches/pitchRules';
import type { Agreement, AgreementFields, Gig, Id, Pitch } from '../records';
import { createFailure, createSuccess, type Rule } from '../rule';
import { patchById, patchItems } from '../updates';
import { getFirstError } from '../validation';
import type { Workspace } from '../workspace';
import { validateAgreement } from './agreementValidation';
import { findEditableAgreement } from './editableAgreement';
import { replaceMilestones, type MilestoneInput } from './milestoneRules';

export interface TermsInput {
  fields: AgreementFields;
  /** Every milestone of the agreement, in order. An existing one that is omitted is deleted. */
  milestones: readonly MilestoneInput[];
}

function applyAcceptance(
  workspace: Workspace,
  gig: Gig,
  pitch: Pitch,
  agreement: Agreement,
): Workspace {
  const needsClient = pitch.direction === 'mine' && gig.client === '';
  const declinedPitches = patchItems(workspace.pitches, ({ gigId }) => gigId === gig.id, {
    status: 'declined',
  });
  return {
    ...workspace,
    gigs: patchById(workspace.gigs, gig.id, {
      status: 'agreed',
      client: needsClient ? agreement.counterparty : gig.client,
      updatedAt: agreement.confirmedAt,
    }),
    pitches: patchById(declinedPitches, pitch.id, { status: 'accepted' }),
    agreements: [...workspace.agreements, agreement],
  };
}

/** Creates the agreement and returns its id. A draft gig is published in the same change. */
export const acceptPitch: Rule<TermsInput & { pitchId: Id }, Id> = (workspace, input, context) => {
  const lookup = findOpenPitch(workspace, input.pitchId);
  if (!lookup.ok) return lookup;
  const { gig, pitch } = lookup;
  if (pitch.status === 'declined') {
    return createFailure('invalid_state', 'Reopen this pitch before you accept it.');
  }
  const inputError = getFirstError(validateAgreement(input.fields, gig.currency));
  if (inputError) return createFailure('invalid_input', inputError);
  const publication =
    gig.status === 'draft'
      ? publishGig(workspace, { gigId: gig.id }, context)
      : createSuccess(workspace);
  if (!publication.ok) return publication;

  const agreement: Agreement = {
    ...input.fields,
    id: context.createId(),
    gigId: gig.id,
    pitchId: pitch.id,
    currency: gig.currency,
    status: 'in_progress',
    confirmedAt: context.now,
    completedAt: null,
  };
  const accepted = applyAcceptance(publication.workspace, gig, pitch, agreement);
  const result = replaceMilestones(accepted, { agreement, inputs: input.milestones }, context);
  return result.ok ? createSuccess(result.workspace, agreement.id) : result;
};

/** A gig whose client is the counterparty follows a change of that name. */
export const updateTerms: Rule<TermsInput & { agreementId: Id }> = (workspace, input, context) => {
  const { agreementId, fields, milestones } = input;
  const lookup = findEditableAgreement(workspace, agreementId);
  if (!lookup.ok) return lookup;
  const { agreement } = lookup;
  const inputError = getFirstError(validateAgreement(fields, agreement.currency));
  if (inputError) return createFailure('invalid_input', inputError);
  const gigs = patchItems(
    workspace.gigs,
    ({ id, client }) => id === agreement.gigId && client === agreement.counterparty,
    { client: fields.counterparty },
  );
  return replaceMilestones(
    { ...workspace, gigs, agreements: patchById(workspace.agreements, agreementId, fields) },
    { agreement: { ...agreement, ...fields }, inputs: milestones },
    context,
  );
};

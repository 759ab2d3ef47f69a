import { findById } from '../collections';
import { validateAmount } from '../money';
import { getGigAgreements, getGigPitches } from '../queries';
import type { CurrencyCode, Gig, GigFields, Id } from '../records';
import { createFailure, createNotFoundFailure, createSuccess, type Rule } from '../rule';
import { patchById, removeById, removeItems } from '../updates';
import { getFirstError } from '../validation';
import type { Workspace } from '../workspace';
import { validateGig } from './gigValidation';

export function isCurrencyLocked(gig: Pick<Gig, 'status'>): boolean {
  return gig.status === 'agreed' || gig.status === 'completed';
}

/** Returns a user-facing error when the currency of `gig` cannot become `currency`. */
function validateCurrencyChange(
  workspace: Workspace,
  gig: Gig,
  currency: CurrencyCode,
): string | undefined {
  if (currency === gig.currency) return undefined;
  if (isCurrencyLocked(gig)) return 'The currency can’t change once the terms are agreed.';
  const pitch = getGigPitches(workspace, gig.id).find(({ price }) =>
    validateAmount(price, currency),
  );
  if (!pitch) return undefined;
  return `The price from ${pitch.applicantName} has more decimals than ${currency} allows. Edit that pitch first.`;
}

/** Creates a draft and returns its id. */
export const createGig: Rule<GigFields, Id> = (workspace, fields, { now, createId }) => {
  const inputError = getFirstError(validateGig(fields));
  if (inputError) return createFailure('invalid_input', inputError);
  const gig: Gig = {
    ...fields,
    id: createId(),
    status: 'draft',
    createdAt: now,
    updatedAt: now,
    publishedAt: null,
  };
  return createSuccess({ ...workspace, gigs: [...workspace.gigs, gig] }, gig.id);
};

export const updateGig: Rule<{ gigId: Id; fields: GigFields }> = (workspace, input, { now }) => {
  const { gigId, fields } = input;
  const gig = findById(workspace.gigs, gigId);
  if (!gig) return createNotFoundFailure('gig');
  const inputError =
    getFirstError(validateGig(fields)) ?? validateCurrencyChange(workspace, gig, fields.currency);
  if (inputError) return createFailure('invalid_input', inputError);
  const gigs = patchById(workspace.gigs, gigId, { ...fields, updatedAt: now });
  return createSuccess({ ...workspace, gigs });
};

/** Copies the fields of the gig, but none of its records, and returns the id of the new draft. */
export const duplicateGig: Rule<{ gigId: Id }, Id> = (workspace, { gigId }, context) => {
  const gig = findById(workspace.gigs, gigId);
  return gig ? createGig(workspace, gig, context) : createNotFoundFailure('gig');
};

export const deleteGig: Rule<{ gigId: Id }> = (workspace, { gigId }) => {
  if (!findById(workspace.gigs, gigId)) return createNotFoundFailure('gig');
  const agreementIds = new Set(getGigAgreements(workspace, gigId).map(({ id }) => id));
  const belongsToGig = (record: { gigId: Id }): boolean => record.gigId === gigId;
  const belongsToAgreement = (record: { agreementId: Id }): boolean =>
    agreementIds.has(record.agreementId);
  return createSuccess({
    ...workspace,
    gigs: removeById(workspace.gigs, gigId),
    pitches: removeItems(workspace.pitches, belongsToGig),
    agreements: removeItems(workspace.agreements, belongsToGig),
    coachDismissals: removeItems(workspace.coachDismissals, belongsToGig),
    milestones: removeItems(workspace.milestones, belongsToAgreement),
    messages: removeItems(workspace.messages, belongsToAgreement),
  });
};

import { findById, haveSameItems } from '../collections';
import { getAgreementMilestones } from '../queries';
import type { Agreement, Id, Milestone, MilestoneFields } from '../records';
import { createFailure, createNotFoundFailure, createSuccess, type Rule } from '../rule';
import { patchById, patchItem, patchItems, removeById } from '../updates';
import { getFirstError } from '../validation';
import type { Workspace } from '../workspace';
import {
  validateMilestone,
  validateMilestoneCount,
  validateMilestoneTotal,
} from './agreementValidation';
import { findEditableAgreement, type AgreementLookup } from './editableAgreement';

export interface MilestoneInput extends MilestoneFields {
  /** The id of an existing milestone, which keeps `done` and `doneAt`. Omit it for a new one. */
  id?: Id;
}

function validateMilestoneList(
  inputs: readonly MilestoneInput[],
  agreement: Agreement,
  locale: string,
): string | undefined {
  const { amount, currency, paymentTerms } = agreement;
  for (const input of inputs) {
    const inputError = getFirstError(validateMilestone(input, currency));
    if (inputError) return inputError;
  }
  return (
    validateMilestoneCount(inputs.length, paymentTerms) ??
    validateMilestoneTotal(inputs, amount, { locale, currency })
  );
}

/** Retained milestones keep their index in `collection`, and new ones are appended. */
function mergeMilestones(
  collection: readonly Milestone[],
  agreementId: Id,
  milestones: readonly Milestone[],
): readonly Milestone[] {
  const retained = collection.flatMap((milestone) => {
    if (milestone.agreementId !== agreementId) return milestone;
    return findById(milestones, milestone.id) ?? [];
  });
  const merged = [...new Set([...retained, ...milestones])];
  return haveSameItems(collection, merged) ? collection : merged;
}

/** Validates `inputs` and makes them the milestones of `agreement`, in that order. */
export const replaceMilestones: Rule<{
  agreement: Agreement;
  inputs: readonly MilestoneInput[];
}> = (workspace, { agreement, inputs }, { locale, createId }) => {
  const inputError = validateMilestoneList(inputs, agreement, locale);
  if (inputError) return createFailure('invalid_input', inputError);

  const agreementId = agreement.id;
  const replacements: Milestone[] = [];
  for (const [sortIndex, { id, title, amount, dueDate }] of inputs.entries()) {
    const fields = { title, amount, dueDate, sortIndex };
    if (id === undefined) {
      replacements.push({ ...fields, id: createId(), agreementId, done: false, doneAt: null });
      continue;
    }
    const existing = findById(getAgreementMilestones(workspace, agreementId), id);
    if (!existing) return createNotFoundFailure('milestone');
    if (findById(replacements, id))
      return createFailure('invalid_input', 'A milestone is listed twice.');
    replacements.push(patchItem(existing, fields));
  }
  const milestones = mergeMilestones(workspace.milestones, agreementId, replacements);
  return createSuccess({ ...workspace, milestones });
};

/** Fails when the milestone is missing or its agreement has ended. */
function findMilestoneAgreement(workspace: Workspace, milestoneId: Id): AgreementLookup {
  const milestone = findById(workspace.milestones, milestoneId);
  if (!milestone) return createNotFoundFailure('milestone');
  return findEditableAgreement(workspace, milestone.agreementId);
}

export const addMilestone: Rule<{ agreementId: Id; fields: MilestoneFields }> = (
  workspace,
  { agreementId, fields },
  context,
) => {
  const lookup = findEditableAgreement(workspace, agreementId);
  if (!lookup.ok) return lookup;
  const inputs = [...getAgreementMilestones(workspace, agreementId), fields];
  return replaceMilestones(workspace, { agreement: lookup.agreement, inputs }, context);
};

export const updateMilestone: Rule<{ milestoneId: Id; fields: MilestoneFields }> = (
  workspace,
  { milestoneId, fields },
  context,
) => {
  const lookup = findMilestoneAgreement(workspace, milestoneId);
  if (!lookup.ok) return lookup;
  const { agreement } = lookup;
  const inputs = patchById(getAgreementMilestones(workspace, agreement.id), milestoneId, fields);
  return replaceMilestones(workspace, { agreement, inputs }, context);
};

export const deleteMilestone: Rule<{ milestoneId: Id }> = (workspace, { milestoneId }, context) => {
  const lookup = findMilestoneAgreement(workspace, milestoneId);
  if (!lookup.ok) return lookup;
  const { agreement } = lookup;
  const inputs = removeById(getAgreementMilestones(workspace, agreement.id), milestoneId);
  return replaceMilestones(workspace, { agreement, inputs }, context);
};

/** `toIndex` is the index of the milestone among those of its agreement after the move. */
export const moveMilestone: Rule<{ milestoneId: Id; toIndex: number }> = (
  workspace,
  { milestoneId, toIndex },
  context,
) => {
  const lookup = findMilestoneAgreement(workspace, milestoneId);
  if (!lookup.ok) return lookup;
  const { agreement } = lookup;
  const inputs = [...getAgreementMilestones(workspace, agreement.id)];
  if (inputs[toIndex] === undefined) {
    return createFailure('invalid_input', 'The milestone can’t move any further.');
  }
  const fromIndex = inputs.findIndex(({ id }) => id === milestoneId);
  const moved = inputs.splice(fromIndex, 1);
  inputs.splice(toIndex, 0, ...moved);
  return replaceMilestones(workspace, { agreement, inputs }, context);
};

/** A milestone that is already done keeps its `doneAt`. */
export const setMilestoneDone: Rule<{ milestoneId: Id; done: boolean }> = (
  workspace,
  { milestoneId, done },
  { now },
) => {
  const lookup = findMilestoneAgreement(workspace, milestoneId);
  if (!lookup.ok) return lookup;
  const milestones = patchItems(
    workspace.milestones,
    (milestone) => milestone.id === milestoneId && milestone.done !== done,
    { done, doneAt: done ? now : null },
  );
  return createSuccess({ ...workspace, milestones });
};

import { AGREEMENT_ENDED_FAILURE } from './agreements/editableAgreement';
import { haveSameItems } from './collections';
import { findIntegrityError } from './integrity';
import { ACTIVE_GIG_LIMIT_FAILURE, canActivateGig, countActiveGigs } from './plan';
import { getAgreementMessages, getAgreementMilestones } from './queries';
import { revertCollection } from './revertCollection';
import { createFailure, createSuccess, type Rule, type WorkspaceChange } from './rule';
import type { Workspace } from './workspace';

/** Reverts one property of the workspace. Returns undefined on a conflict with a later change. */
function revertProperty(current: unknown, before: unknown, after: unknown): unknown {
  if (before === after) return current;
  if (current === after) return before;
  const isCollection = Array.isArray(current) && Array.isArray(before) && Array.isArray(after);
  return isCollection ? revertCollection(current, before, after) : undefined;
}

function revertWorkspace(
  current: Workspace,
  { before, after }: WorkspaceChange,
): Workspace | undefined {
  let reverted = current;
  for (const key of Object.keys(current) as (keyof Workspace)[]) {
    const value = revertProperty(current[key], before[key], after[key]);
    if (value === undefined) return undefined;
    reverted = { ...reverted, [key]: value };
  }
  return reverted;
}

/** Returns whether an agreement that has ended in both states has other milestones or messages. */
function changesEndedAgreement(current: Workspace, reverted: Workspace): boolean {
  const revertedAgreements = new Set(reverted.agreements);
  return current.agreements
    .filter((agreement) => agreement.status !== 'in_progress' && revertedAgreements.has(agreement))
    .some(
      ({ id }) =>
        !haveSameItems(getAgreementMilestones(current, id), getAgreementMilestones(reverted, id)) ||
        !haveSameItems(getAgreementMessages(current, id), getAgreementMessages(reverted, id)),
    );
}

/** Reverts `change` and keeps the unrelated changes that were made after it. */
export const undoChange: Rule<WorkspaceChange> = (workspace, change, { now }) => {
  const reverted = revertWorkspace(workspace, change);
  if (!reverted) {
    return createFailure('invalid_state', 'This can’t be undone, because it has changed since.');
  }
  if (changesEndedAgreement(workspace, reverted)) return AGREEMENT_ENDED_FAILURE;
  const integrityError = findIntegrityError(reverted);
  if (integrityError) {
    return createFailure(
      'invalid_state',
      `Undoing this now would cause a problem: ${integrityError}`,
    );
  }
  const activatesGig = countActiveGigs(reverted.gigs) > countActiveGigs(workspace.gigs);
  if (activatesGig && !canActivateGig(workspace, now)) return ACTIVE_GIG_LIMIT_FAILURE;
  return createSuccess(reverted);
};

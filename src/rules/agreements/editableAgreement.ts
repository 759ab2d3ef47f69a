import { findById } from '../collections';
import type { Agreement, Id } from '../records';
import { createFailure, createNotFoundFailure, type RuleFailure } from '../rule';
import type { Workspace } from '../workspace';

export type AgreementLookup = { ok: true; agreement: Agreement } | RuleFailure;

export const AGREEMENT_ENDED_FAILURE = createFailure(
  'invalid_state',
  'This agreement has ended, so it can’t be changed.',
);

/** Fails when the agreement is missing, completed or cancelled. */
export function findEditableAgreement(workspace: Workspace, agreementId: Id): AgreementLookup {
  const agreement = findById(workspace.agreements, agreementId);
  if (!agreement) return createNotFoundFailure('agreement');
  return agreement.status === 'in_progress' ? { ok: true, agreement } : AGREEMENT_ENDED_FAILURE;
}

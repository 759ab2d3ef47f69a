import { findAgreementInProgress, getGigAgreements } from '../queries';
import type { Agreement, Id } from '../records';
import type { Workspace } from '../workspace';

/**
 * Returns the agreement of the gig's accepted pitch: the one in progress, or else the last one
 * completed. A gig can also hold cancelled agreements, and completed ones from before a restore.
 */
export function findCurrentAgreement(workspace: Workspace, gigId: Id): Agreement | undefined {
  return (
    findAgreementInProgress(workspace, gigId) ??
    getGigAgreements(workspace, gigId)
      .filter(({ status }) => status === 'completed')
      .at(-1)
  );
}

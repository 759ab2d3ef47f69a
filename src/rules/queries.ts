import { groupByKey, memoizeByIdentity } from './collections';
import { formatRecordCounts } from './recordCounts';
import type { Agreement, Id, Message, Milestone, Pitch } from './records';
import type { Workspace } from './workspace';

interface GigRecords {
  pitches: readonly Pitch[];
  agreements: readonly Agreement[];
  milestones: readonly Milestone[];
  messages: readonly Message[];
}

// Each lookup returns the same array until its collection changes, so it is safe in a selector.
const NO_RECORDS: readonly never[] = [];

const groupPitchesByGig = memoizeByIdentity((pitches: readonly Pitch[]) =>
  groupByKey(pitches, (pitch) => pitch.gigId),
);

const groupAgreementsByGig = memoizeByIdentity((agreements: readonly Agreement[]) =>
  groupByKey(agreements, (agreement) => agreement.gigId),
);

const groupMilestonesByAgreement = memoizeByIdentity((milestones: readonly Milestone[]) =>
  groupByKey(
    [...milestones].sort((first, second) => first.sortIndex - second.sortIndex),
    (milestone) => milestone.agreementId,
  ),
);

const groupMessagesByAgreement = memoizeByIdentity((messages: readonly Message[]) =>
  groupByKey(messages, (message) => message.agreementId),
);

export function getGigPitches(workspace: Pick<Workspace, 'pitches'>, gigId: Id): readonly Pitch[] {
  return groupPitchesByGig(workspace.pitches).get(gigId) ?? NO_RECORDS;
}

/** Includes completed and cancelled agreements, in order of creation. */
export function getGigAgreements(
  workspace: Pick<Workspace, 'agreements'>,
  gigId: Id,
): readonly Agreement[] {
  return groupAgreementsByGig(workspace.agreements).get(gigId) ?? NO_RECORDS;
}

export function findAgreementInProgress(
  workspace: Pick<Workspace, 'agreements'>,
  gigId: Id,
): Agreement | undefined {
  return getGigAgreements(workspace, gigId).find(({ status }) => status === 'in_progress');
}

/** Sorted by `sortIndex`. */
export function getAgreementMilestones(
  workspace: Pick<Workspace, 'milestones'>,
  agreementId: Id,
): readonly Milestone[] {
  return groupMilestonesByAgreement(workspace.milestones).get(agreementId) ?? NO_RECORDS;
}

/** In order of creation. */
export function getAgreementMessages(
  workspace: Pick<Workspace, 'messages'>,
  agreementId: Id,
): readonly Message[] {
  return groupMessagesByAgreement(workspace.messages).get(agreementId) ?? NO_RECORDS;
}

/** Returns the records that are deleted with the gig. The result is a new object on every call. */
function getGigRecords(workspace: Workspace, gigId: Id): GigRecords {
  const agreements = getGigAgreements(workspace, gigId);
  return {
    pitches: getGigPitches(workspace, gigId),
    agreements,
    milestones: agreements.flatMap(({ id }) => getAgreementMilestones(workspace, id)),
    messages: agreements.flatMap(({ id }) => getAgreementMessages(workspace, id)),
  };
}

/** Returns the non-zero counts of `getGigRecords`, such as `2 pitches and 1 agreement`, or ''. */
export function formatGigRecordCounts(workspace: Workspace, gigId: Id): string {
  const { pitches, agreements, milestones, messages } = getGigRecords(workspace, gigId);
  return formatRecordCounts({
    pitches: pitches.length,
    agreements: agreements.length,
    milestones: milestones.length,
    messages: messages.length,
  });
}

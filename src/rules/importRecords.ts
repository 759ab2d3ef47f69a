import { collectIds } from './collections';
import { findIntegrityError } from './integrity';
import { appendLinks } from './profile/linkOrder';
import type { Id } from './records';
import { createFailure, createSuccess, type Rule } from './rule';
import { selectGigs } from './selectGigs';
import type { RecordCollections, Workspace } from './workspace';

/** The part of a workspace that an export file holds. */
export type ExportedRecords = Omit<Workspace, 'entitlement' | 'preferences'>;

type RecordCounts = Record<keyof RecordCollections, number>;

export interface ImportPlan {
  added: RecordCounts;
  /** Records that are on the device already, or that belong to a gig that is. */
  skipped: RecordCounts;
  replacesProfile: boolean;
  hasChanges: boolean;
}

/** Returns what `importRecords` would do, for the confirmation. */
export function planImport(workspace: Workspace, records: ExportedRecords): ImportPlan {
  const newRecords = selectNewRecords(workspace, records);
  const added = countRecords((name) => newRecords[name].length);
  const skipped = countRecords((name) => records[name].length - added[name]);
  const replacesProfile = selectProfile(workspace, records) !== workspace.profile;
  const hasChanges = replacesProfile || Object.values(added).some((count) => count > 0);
  return { added, skipped, replacesProfile, hasChanges };
}

/**
 * Adds the gigs, links and saved searches whose ids are new, each gig with all its records. It
 * ignores the active gig limit. `records` must have been validated by `readImportFile`.
 */
export const importRecords: Rule<ExportedRecords> = (workspace, records) => {
  const newRecords = selectNewRecords(workspace, records);
  const merged: Workspace = {
    ...workspace,
    profile: selectProfile(workspace, records),
    paymentLinks: appendLinks(workspace.paymentLinks, newRecords.paymentLinks),
    gigs: appendRecords(workspace.gigs, newRecords.gigs),
    pitches: appendRecords(workspace.pitches, newRecords.pitches),
    agreements: appendRecords(workspace.agreements, newRecords.agreements),
    milestones: appendRecords(workspace.milestones, newRecords.milestones),
    messages: appendRecords(workspace.messages, newRecords.messages),
    coachDismissals: appendRecords(workspace.coachDismissals, newRecords.coachDismissals),
    savedSearches: appendRecords(workspace.savedSearches, newRecords.savedSearches),
  };
  const integrityError = findIntegrityError(merged);
  if (!integrityError) return createSuccess(merged);
  return createFailure(
    'invalid_input',
    `This file doesn’t fit the data on this device. ${integrityError}`,
  );
};

function selectProfile(workspace: Workspace, records: ExportedRecords): Workspace['profile'] {
  return workspace.gigs.length === 0 && records.profile ? records.profile : workspace.profile;
}

function selectNewRecords(workspace: Workspace, records: ExportedRecords): RecordCollections {
  return {
    paymentLinks: omitExisting(records.paymentLinks, workspace.paymentLinks),
    ...selectGigs(records, omitExisting(records.gigs, workspace.gigs)),
    savedSearches: omitExisting(records.savedSearches, workspace.savedSearches),
  };
}

function omitExisting<Item extends { id: Id }>(
  items: readonly Item[],
  existingItems: readonly Item[],
): Item[] {
  const existingIds = collectIds(existingItems);
  return items.filter(({ id }) => !existingIds.has(id));
}

function appendRecords<Item>(items: readonly Item[], newItems: readonly Item[]): readonly Item[] {
  return newItems.length === 0 ? items : [...items, ...newItems];
}

function countRecords(getCount: (name: keyof RecordCollections) => number): RecordCounts {
  return {
    paymentLinks: getCount('paymentLinks'),
    gigs: getCount('gigs'),
    pitches: getCount('pitches'),
    agreements: getCount('agreements'),
    milestones: getCount('milestones'),
    messages: getCount('messages'),
    coachDismissals: getCount('coachDismissals'),
    savedSearches: getCount('savedSearches'),
  };
}

import { findById } from '../collections';
import type { Gig, Id, Pitch, PitchFields } from '../records';
import {
  createFailure,
  createNotFoundFailure,
  createSuccess,
  type Rule,
  type RuleFailure,
  type RuleResult,
} from '../rule';
import { patchById, patchItems, removeById } from '../updates';
import { getFirstError } from '../validation';
import type { Workspace } from '../workspace';
import { validatePitch } from './pitchValidation';
import { isOpenForPitches } from './replyStatus';

type PitchLookup = { ok: true; pitch: Pitch; gig: Gig } | RuleFailure;

const GIG_CLOSED_FAILURE = createFailure(
  'invalid_state',
  'This gig is no longer open for pitches.',
);

/** Fails when the pitch is missing or accepted. */
function findEditablePitch(workspace: Workspace, pitchId: Id): PitchLookup {
  const pitch = findById(workspace.pitches, pitchId);
  const gig = findById(workspace.gigs, pitch?.gigId);
  if (!pitch || !gig) return createNotFoundFailure('pitch');
  if (pitch.status === 'accepted') {
    return createFailure('invalid_state', 'This pitch has been accepted, so it can’t be changed.');
  }
  return { ok: true, pitch, gig };
}

/** Fails unless the pitch belongs to a draft or active gig. */
export function findOpenPitch(workspace: Workspace, pitchId: Id): PitchLookup {
  const lookup = findEditablePitch(workspace, pitchId);
  return lookup.ok && !isOpenForPitches(lookup.gig) ? GIG_CLOSED_FAILURE : lookup;
}

/** Sets every pitch of the gig to pending, including the accepted one. */
export function reopenGigPitches(pitches: readonly Pitch[], gigId: Id): readonly Pitch[] {
  return patchItems(pitches, (pitch) => pitch.gigId === gigId, { status: 'pending' });
}

function patchPitch(workspace: Workspace, pitchId: Id, patch: Partial<Pitch>): RuleResult {
  return createSuccess({ ...workspace, pitches: patchById(workspace.pitches, pitchId, patch) });
}

export const addPitch: Rule<{ gigId: Id; fields: PitchFields }, Id> = (
  workspace,
  { gigId, fields },
  { now, createId },
) => {
  const gig = findById(workspace.gigs, gigId);
  if (!gig) return createNotFoundFailure('gig');
  if (!isOpenForPitches(gig)) return GIG_CLOSED_FAILURE;
  const inputError = getFirstError(validatePitch(fields, gig.currency));
  if (inputError) return createFailure('invalid_input', inputError);
  const pitch: Pitch = {
    ...fields,
    id: createId(),
    gigId,
    status: 'pending',
    shortlisted: false,
    createdAt: now,
  };
  return createSuccess({ ...workspace, pitches: [...workspace.pitches, pitch] }, pitch.id);
};

export const updatePitch: Rule<{ pitchId: Id; fields: PitchFields }> = (
  workspace,
  { pitchId, fields },
) => {
  const lookup = findEditablePitch(workspace, pitchId);
  if (!lookup.ok) return lookup;
  const inputError = getFirstError(validatePitch(fields, lookup.gig.currency));
  if (inputError) return createFailure('invalid_input', inputError);
  return patchPitch(workspace, pitchId, fields);
};

export const setPitchShortlisted: Rule<{ pitchId: Id; shortlisted: boolean }> = (
  workspace,
  { pitchId, shortlisted },
) => {
  const lookup = findEditablePitch(workspace, pitchId);
  if (!lookup.ok) return lookup;
  return patchPitch(workspace, pitchId, { shortlisted });
};

export const declinePitch: Rule<{ pitchId: Id }> = (workspace, { pitchId }) => {
  const lookup = findOpenPitch(workspace, pitchId);
  if (!lookup.ok) return lookup;
  if (lookup.pitch.status === 'declined') {
    return createFailure('invalid_state', 'This pitch is already declined.');
  }
  return patchPitch(workspace, pitchId, { status: 'declined' });
};

export const reopenPitch: Rule<{ pitchId: Id }> = (workspace, { pitchId }) => {
  const lookup = findOpenPitch(workspace, pitchId);
  if (!lookup.ok) return lookup;
  if (lookup.pitch.status === 'pending') {
    return createFailure('invalid_state', 'This pitch is already open.');
  }
  return patchPitch(workspace, pitchId, { status: 'pending' });
};

export const deletePitch: Rule<{ pitchId: Id }> = (workspace, { pitchId }) => {
  const lookup = findEditablePitch(workspace, pitchId);
  if (!lookup.ok) return lookup;
  return createSuccess({ ...workspace, pitches: removeById(workspace.pitches, pitchId) });
};

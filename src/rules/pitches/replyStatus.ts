import type { Gig, Pitch, Timestamp } from '../records';

const REPLY_TIMEOUT_MS = 48 * 60 * 60 * 1000;

/** The other predicates of this module apply only to the pitches of a gig that is open. */
export function isOpenForPitches(gig: Pick<Gig, 'status'>): boolean {
  return gig.status === 'draft' || gig.status === 'active';
}

/** Returns whether `pitch`, in either direction, has been pending for more than 48 hours. */
export function isReplyOverdue(pitch: Pitch, now: Timestamp): boolean {
  return (
    pitch.status === 'pending' && Date.parse(now) - Date.parse(pitch.receivedAt) > REPLY_TIMEOUT_MS
  );
}

export function needsMyReply(pitch: Pitch, now: Timestamp): boolean {
  return pitch.direction === 'incoming' && isReplyOverdue(pitch, now);
}

export function isAwaitingTheirReply(pitch: Pitch): boolean {
  return pitch.direction === 'mine' && pitch.status === 'pending';
}

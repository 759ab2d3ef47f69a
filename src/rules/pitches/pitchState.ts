import { formatAge, type RelativeDateFormat } from '../dateFormat';
import { countDaysBetween, getLocalDate } from '../dates';
import { PITCH_STATUS_LABELS } from '../labels';
import { formatCount } from '../englishText';
import type { Gig, Pitch } from '../records';
import { isOpenForPitches, isReplyOverdue } from './replyStatus';

export interface PitchState {
  type: 'pending' | 'overdue' | 'accepted' | 'declined';
  label: string;
}

/** Returns whether `pitch` can be shortlisted, declined or accepted. */
export function canDecidePitch(pitch: Pitch, gig: Gig): boolean {
  return pitch.status === 'pending' && isOpenForPitches(gig);
}

export function canReopenPitch(pitch: Pitch, gig: Gig): boolean {
  return pitch.status === 'declined' && isOpenForPitches(gig);
}

export function canFollowUpPitch(pitch: Pitch, gig: Gig): boolean {
  return pitch.direction === 'mine' && canDecidePitch(pitch, gig);
}

/** Returns the status of a decided pitch, or the age of a pending one, labelled by direction. */
export function getPitchState(pitch: Pitch, gig: Gig, format: RelativeDateFormat): PitchState {
  const { status, direction, receivedAt } = pitch;
  if (status !== 'pending') return { type: status, label: PITCH_STATUS_LABELS[status] };

  if (isOpenForPitches(gig) && isReplyOverdue(pitch, format.now)) {
    const dayCount = countDaysBetween(getLocalDate(receivedAt), getLocalDate(format.now));
    const prefix = direction === 'mine' ? 'No reply for' : 'Waiting';
    return { type: 'overdue', label: `${prefix} ${formatCount(dayCount, 'day')}` };
  }
  const verb = direction === 'mine' ? 'You pitched' : 'Arrived';
  return { type: 'pending', label: `${verb} ${formatAge(receivedAt, format)}` };
}

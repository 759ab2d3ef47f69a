import type { ReactNode } from 'react';
import { canFollowUpPitch } from '../../rules/pitches/pitchState';
import ActionButton from '../ui/ActionButton';
import type { PitchControlProps } from './pitchActions';

/** Offers the prepared text for the direction of `pitch`, if one applies. */
export default function PitchReplyButton({ pitch, gig, actions }: PitchControlProps): ReactNode {
  if (canFollowUpPitch(pitch, gig)) {
    return (
      <ActionButton
        variant="text"
        icon="send-outline"
        label="Follow up"
        onPress={() => actions.shareFollowUp(pitch, gig)}
      />
    );
  }
  if (pitch.direction === 'incoming' && pitch.status !== 'accepted') {
    return (
      <ActionButton
        variant="text"
        icon="reply-outline"
        label="Reply with a courteous decline"
        onPress={() => actions.shareDecline(pitch, gig)}
      />
    );
  }
  return null;
}

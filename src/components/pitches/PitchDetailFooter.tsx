import type { ReactNode } from 'react';
import { canDecidePitch, canReopenPitch } from '../../rules/pitches/pitchState';
import { layout } from '../../theme/layout';
import ButtonRow from '../layout/ButtonRow';
import ActionButton from '../ui/ActionButton';
import Typography from '../ui/Typography';
import type { PitchControlProps } from './pitchActions';

export default function PitchDetailFooter({ pitch, gig, actions }: PitchControlProps): ReactNode {
  if (pitch.status === 'accepted') {
    return (
      <>
        <Typography color="muted">This pitch has been accepted, so it can’t be changed.</Typography>
        <ActionButton
          icon="handshake-outline"
          label="View agreement"
          onPress={() => actions.openAgreement(pitch)}
        />
      </>
    );
  }
  if (canDecidePitch(pitch, gig)) {
    return (
      <ButtonRow>
        <ActionButton
          variant="tonal"
          label="Decline"
          onPress={() => actions.declinePitch(pitch)}
          style={layout.grow}
        />
        <ActionButton
          label="Accept"
          onPress={() => actions.acceptPitch(pitch)}
          style={layout.grow}
        />
      </ButtonRow>
    );
  }
  if (canReopenPitch(pitch, gig)) {
    return <ActionButton label="Reopen" onPress={() => actions.reopenPitch(pitch)} />;
  }
  return (
    <Typography color="muted">
      {gig.status === 'archived'
        ? 'This gig is archived. Restore it to decide on this pitch.'
        : 'Another pitch was accepted for this gig, so this one can’t be reopened.'}
    </Typography>
  );
}

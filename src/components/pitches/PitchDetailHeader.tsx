import type { ReactNode } from 'react';
import { canDecidePitch } from '../../rules/pitches/pitchState';
import ScreenHeader from '../layout/ScreenHeader';
import IconButton from '../ui/IconButton';
import type { PitchControlProps } from './pitchActions';
import ShortlistButton from './ShortlistButton';

interface Props extends PitchControlProps {
  onBack: () => void;
  onDelete: () => void;
}

export default function PitchDetailHeader({
  pitch,
  gig,
  actions,
  onBack,
  onDelete,
}: Props): ReactNode {
  return (
    <ScreenHeader
      title={pitch.direction === 'mine' ? 'Your pitch' : 'Pitch'}
      onBack={onBack}
      actions={
        pitch.status !== 'accepted' && (
          <>
            {canDecidePitch(pitch, gig) && (
              <ShortlistButton pitch={pitch} onToggle={actions.toggleShortlist} />
            )}
            <IconButton
              icon="pencil-outline"
              label="Edit"
              onPress={() => actions.editPitch(pitch)}
            />
            <IconButton icon="trash-can-outline" label="Delete" onPress={onDelete} />
          </>
        )
      }
    />
  );
}

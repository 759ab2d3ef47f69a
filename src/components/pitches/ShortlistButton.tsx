import type { ReactNode } from 'react';
import type { Pitch } from '../../rules/records';
import IconButton from '../ui/IconButton';

interface Props {
  pitch: Pitch;
  onToggle: (pitch: Pitch) => void;
}

export default function ShortlistButton({ pitch, onToggle }: Props): ReactNode {
  return (
    <IconButton
      role="checkbox"
      aria-checked={pitch.shortlisted}
      label={`Shortlist ${pitch.applicantName}`}
      icon={pitch.shortlisted ? 'star' : 'star-outline'}
      color={pitch.shortlisted ? 'warningAccent' : 'muted'}
      onPress={() => onToggle(pitch)}
    />
  );
}

import type { ReactNode } from 'react';
import { getPitchState, type PitchState } from '../../rules/pitches/pitchState';
import type { Gig, Pitch, Timestamp } from '../../rules/records';
import type { Tone } from '../../theme/tokens';
import { useLocale } from '../LocaleContext';
import ToneBadge from '../ui/ToneBadge';

const STATE_TONES: Record<PitchState['type'], Tone> = {
  pending: 'neutral',
  overdue: 'warning',
  accepted: 'info',
  declined: 'error',
};

interface Props {
  pitch: Pitch;
  gig: Gig;
  now: Timestamp;
}

export default function PitchStateBadge({ pitch, gig, now }: Props): ReactNode {
  const locale = useLocale();
  const { type, label } = getPitchState(pitch, gig, { locale, now });
  return <ToneBadge tone={STATE_TONES[type]}>{label}</ToneBadge>;
}

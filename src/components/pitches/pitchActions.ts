import type { Gig, Pitch } from '../../rules/records';

/** The commands shared by the pitch rows and Pitch detail. */
export interface PitchActions {
  openPitch: (pitch: Pitch) => void;
  editPitch: (pitch: Pitch) => void;
  toggleShortlist: (pitch: Pitch) => void;
  acceptPitch: (pitch: Pitch) => void;
  declinePitch: (pitch: Pitch) => void;
  reopenPitch: (pitch: Pitch) => void;
  openAgreement: (pitch: Pitch) => void;
  shareDecline: (pitch: Pitch, gig: Gig) => void;
  shareFollowUp: (pitch: Pitch, gig: Gig) => void;
}

export interface PitchControlProps {
  pitch: Pitch;
  gig: Gig;
  actions: PitchActions;
}

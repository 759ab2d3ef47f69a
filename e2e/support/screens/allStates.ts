import { AGREEMENT_STATES } from './agreementStates';
import { GIG_LIST_STATES } from './gigListStates';
import { GIG_STATES } from './gigStates';
import { PITCH_STATES } from './pitchStates';
import { PROFILE_STATES } from './profileStates';
import { WELCOME_STATES } from './welcomeStates';

/** Every screen and state by name, for the screenshots and the accessibility tests. */
export const SCREEN_STATES = {
  ...WELCOME_STATES,
  ...GIG_LIST_STATES,
  ...GIG_STATES,
  ...PITCH_STATES,
  ...AGREEMENT_STATES,
  ...PROFILE_STATES,
};

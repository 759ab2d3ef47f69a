import {
  validateAgreement,
  validateMessage,
  validateMilestone,
} from '../../src/rules/agreements/agreementValidation';
import { validateGig, validateSavedSearch } from '../../src/rules/gigs/gigValidation';
import { validatePitch } from '../../src/rules/pitches/pitchValidation';
import { validatePaymentLink, validateProfile } from '../../src/rules/profile/profileValidation';
import { getAgreementMilestones, getGigPitches } from '../../src/rules/queries';
import type { Workspace } from '../../src/rules/workspace';

/** Returns the messages of every field validator over every record of `workspace`. */
export function listFieldErrors(workspace: Workspace): string[] {
  return [
    workspace.profile ? validateProfile(workspace.profile) : {},
    ...workspace.paymentLinks.map(validatePaymentLink),
    ...workspace.savedSearches.map(validateSavedSearch),
    ...workspace.messages.map(validateMessage),
    ...workspace.gigs.flatMap((gig) => [
      validateGig(gig),
      ...getGigPitches(workspace, gig.id).map((pitch) => validatePitch(pitch, gig.currency)),
    ]),
    ...workspace.agreements.flatMap((agreement) => [
      validateAgreement(agreement, agreement.currency),
      ...getAgreementMilestones(workspace, agreement.id).map((milestone) =>
        validateMilestone(milestone, agreement.currency),
      ),
    ]),
  ].flatMap((errors) => Object.values(errors));
}

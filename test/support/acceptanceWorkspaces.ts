import {
  buildAgreedWorkspace,
  buildAgreement,
  buildGig,
  buildMilestone,
  buildPitch,
  buildWorkspace,
  NOW,
} from './builders';

// Preconditions that the browser and phone versions of the acceptance checks share.

export const SHORT_BRIEF_WORKSPACE = buildWorkspace({
  gigs: [buildGig({ brief: 'We open in March and need a logo and a menu board.' })],
});

export const PARTLY_ASSIGNED_WORKSPACE = buildAgreedWorkspace({
  agreements: [buildAgreement({ amount: '1000' })],
  milestones: [buildMilestone({ amount: '600' })],
});

export const DONE_MILESTONES_WORKSPACE = buildAgreedWorkspace({
  milestones: ['First draft', 'Delivery'].map((title, sortIndex) =>
    buildMilestone({ id: `milestone-${sortIndex}`, title, sortIndex, done: true, doneAt: NOW }),
  ),
});

export const DECIDED_PITCHES_WORKSPACE = buildAgreedWorkspace({
  pitches: [
    buildPitch({ status: 'accepted' }),
    buildPitch({ id: 'pitch-2', applicantName: 'Inkwell Signs', status: 'declined' }),
  ],
});

import { findIntegrityError } from '../../src/rules/integrity';
import {
  buildAgreedWorkspace,
  buildAgreement,
  buildGig,
  buildMessage,
  buildMilestone,
  buildPitch,
  buildWorkspace,
} from '../support/builders';

const ACCEPTED_PITCH = buildPitch({ status: 'accepted' });

test('accepts an agreed gig with its records', () => {
  const workspace = buildAgreedWorkspace({
    milestones: [buildMilestone({ amount: '450' })],
    messages: [buildMessage()],
  });
  expect(findIntegrityError(workspace)).toBeUndefined();
});

test('accepts an ended agreement whose pitch was deleted', () => {
  const workspace = buildWorkspace({
    gigs: [buildGig()],
    agreements: [buildAgreement({ status: 'cancelled' })],
  });
  expect(findIntegrityError(workspace)).toBeUndefined();
});

test.each([
  ['Two messages have the same id', { messages: [buildMessage(), buildMessage()] }],
  ['A pitch has no gig', { pitches: [buildPitch({ gigId: 'missing' })] }],
  ['An agreement has no gig', { agreements: [buildAgreement({ gigId: 'missing' })] }],
  [
    'A dismissed tip has no gig',
    { coachDismissals: [{ gigId: 'missing', ruleId: 'short_brief' }] },
  ],
  ['A milestone has no agreement', { milestones: [buildMilestone({ agreementId: 'missing' })] }],
  ['A message has no agreement', { messages: [buildMessage({ agreementId: 'missing' })] }],
  ['is Agreed but has no agreement in progress', { agreements: [] }],
  ['has an agreement in progress but is not Agreed', { gigs: [buildGig()] }],
  ['more than one agreement', { agreements: [buildAgreement(), buildAgreement({ id: 'other' })] }],
  ['without its accepted pitch', { pitches: [buildPitch()] }],
  [
    'more than one accepted pitch',
    { pitches: [ACCEPTED_PITCH, { ...ACCEPTED_PITCH, id: 'other' }] },
  ],
  [
    'pending pitch beside the accepted one',
    { pitches: [ACCEPTED_PITCH, buildPitch({ id: 'other' })] },
  ],
  ['has an accepted pitch but is not Agreed', { gigs: [buildGig()], agreements: [] }],
  ['not a valid USD amount', { pitches: [{ ...ACCEPTED_PITCH, price: '1.234' }] }],
  ['has no milestone', { agreements: [buildAgreement({ paymentTerms: 'milestones' })] }],
  ['more than the agreed amount', { milestones: [buildMilestone({ amount: '450.01' })] }],
])('reports "%s"', (cause, overrides) => {
  expect(findIntegrityError(buildAgreedWorkspace(overrides))).toContain(cause);
});

import {
  formatDeclineText,
  formatFollowUpText,
  formatGigText,
  formatPaymentTerms,
  formatTermsText,
} from '../../src/rules/shareText';
import { buildAgreement, buildGig, buildMilestone, buildPitch } from '../support/builders';

test('the gig text lists its fields and brief', () => {
  const gig = buildGig({ client: 'Ada', tags: ['logo', 'print'], brief: 'Two <b>boards</b>.' });
  expect(formatGigText(gig, 'en-US').split('\n')).toEqual([
    'Logo for a corner café',
    '',
    'Client: Ada',
    'Category: Design',
    'Budget: $400 – $700',
    'Duration: 3 weeks',
    'Location: Remote',
    'Tags: logo, print',
    '',
    'Two <b>boards</b>.',
  ]);
});

test('the gig text omits empty fields', () => {
  expect(formatGigText(buildGig({ budgetMin: null, budgetMax: null }), 'en-US')).toBe(
    'Logo for a corner café\n\nCategory: Design\nDuration: 3 weeks\nLocation: Remote',
  );
});

test('the terms text lists every term in the currency of the agreement', () => {
  const records = {
    gig: buildGig({ currency: 'EUR' }),
    agreement: buildAgreement({ paymentTerms: 'milestones' }),
    milestones: [buildMilestone()],
  };
  expect(formatTermsText(records, 'en-US').split('\n')).toEqual([
    'Agreed terms: Logo for a corner café',
    'With: Fern Studio',
    '',
    'Scope:',
    'One logo and two menu boards.',
    '',
    'Amount: $450',
    'Deadline: Jan 22, 2027',
    'Payment: On milestones',
    'Payment method: Bank transfer',
    '',
    'Milestones:',
    '1. First draft: $150, due Jan 15, 2027',
  ]);
});

test('the terms text of a cancelled agreement says that it is cancelled', () => {
  const agreement = buildAgreement({ status: 'cancelled' });
  expect(formatTermsText({ gig: buildGig(), agreement, milestones: [] }, 'en-US')).toMatch(
    /^Cancelled agreement: Logo for a corner café\n/,
  );
});

test.each([
  [30, '30% upfront ($135), then $315 on completion'],
  [100, '100% upfront ($450)'],
])('upfront terms of %d percent state their amounts', (upfrontPct, expected) => {
  expect(
    formatPaymentTerms(buildAgreement({ paymentTerms: 'upfront_pct', upfrontPct }), 'en-US'),
  ).toBe(expected);
});

test('the decline is addressed to the applicant and signed by the sender', () => {
  expect(formatDeclineText(buildGig(), buildPitch(), 'Robin')).toMatch(
    /^Hello Fern Studio,.*Logo for a corner café.*Robin$/s,
  );
});

test('the follow-up is addressed to the client and repeats the offer', () => {
  const pitch = buildPitch({ direction: 'mine', applicantName: 'Robin' });
  expect(formatFollowUpText(buildGig({ client: 'Ada' }), pitch, 'en-US')).toMatch(
    /^Hello Ada,.*\(\$450, 14 days\).*Robin$/s,
  );
});

test('no pitch text contains the private note', () => {
  const pitch = buildPitch({ privateNote: 'Too expensive' });
  expect(formatDeclineText(buildGig(), pitch, 'Robin')).not.toContain(pitch.privateNote);
  expect(formatFollowUpText(buildGig(), pitch, 'en-US')).not.toContain(pitch.privateNote);
});

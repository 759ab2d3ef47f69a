import {
  formatAcceptanceSummary,
  getDeadlineWarning,
  getPaymentMethodSuggestions,
} from '../../src/rules/forms/termsGuidance';
import { buildAgreement, buildGig, buildPitch } from '../support/builders';

describe('formatAcceptanceSummary', () => {
  const pitch = buildPitch();

  test.each([
    [[], 'With Fern Studio.'],
    [['pending', 'declined'], 'With Fern Studio. 1 other pitch will be declined.'],
    [['pending', 'pending'], 'With Fern Studio. 2 other pitches will be declined.'],
  ])('counts the pending pitches among %j', (statuses, expected) => {
    const otherPitches = statuses.map((status, index) =>
      buildPitch({ id: `other-${index}`, status }),
    );
    expect(formatAcceptanceSummary(pitch, buildGig(), [pitch, ...otherPitches])).toBe(expected);
  });

  test('says that a draft becomes active', () => {
    expect(formatAcceptanceSummary(pitch, buildGig({ status: 'draft' }), [pitch])).toContain(
      'This draft will count as an active gig.',
    );
  });
});

describe('getPaymentMethodSuggestions', () => {
  test('starts with the note of the most recently confirmed agreement', () => {
    const agreements = [
      buildAgreement({ paymentMethodNote: 'Invoice, net 14' }),
      buildAgreement({ paymentMethodNote: 'Cheque', confirmedAt: '2026-05-01T12:00:00.000Z' }),
    ];
    expect(getPaymentMethodSuggestions(agreements)).toEqual([
      'Invoice, net 14',
      'Bank transfer',
      'PayPal',
      'Cash',
    ]);
  });

  test('does not repeat a common method', () => {
    const agreements = [buildAgreement({ paymentMethodNote: 'paypal' })];
    expect(getPaymentMethodSuggestions(agreements)).toEqual(['paypal', 'Bank transfer', 'Cash']);
  });
});

test.each([
  ['2027-01-07', 'This date has already passed.'],
  ['2027-01-08', undefined],
  ['', undefined],
])('on 2027-01-08 the deadline %j has the warning %j', (deadline, expected) => {
  expect(getDeadlineWarning(deadline, '2027-01-08')).toBe(expected);
});

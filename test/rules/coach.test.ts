import { dismissCoachPrompt, getCoachPrompts, getPaymentSafetyTip } from '../../src/rules/coach';
import {
  buildAgreement,
  buildGig,
  buildPaymentLink,
  buildPitch,
  buildWorkspace,
  NOW,
} from '../support/builders';
import { applyRule } from '../support/runRule';

const OVERDUE_PITCH = buildPitch({ receivedAt: '2027-01-05T12:00:00.000Z' });

/** Without overrides, the workspace has no prompts. */
function buildCoachWorkspace(gigOverrides = {}, overrides = {}) {
  return buildWorkspace({
    gigs: [buildGig({ brief: 'x'.repeat(150), ...gigOverrides })],
    paymentLinks: [buildPaymentLink()],
    ...overrides,
  });
}

function getPrompts(workspace, gigId = 'gig-1') {
  return getCoachPrompts(workspace, gigId, { now: NOW, locale: 'en-US' });
}

test('a brief of 150 characters has no prompt', () => {
  expect(getPrompts(buildCoachWorkspace())).toEqual([]);
});

test('a brief of 149 characters has a scope clarity prompt', () => {
  expect(getPrompts(buildCoachWorkspace({ brief: 'x'.repeat(149) }))).toMatchObject([
    { category: 'scope_clarity', target: { type: 'brief' } },
  ]);
});

test.each([
  ['250', '750'],
  ['0.7', '2.1'],
])('a budget of %s to %s has no prompt', (budgetMin, budgetMax) => {
  expect(getPrompts(buildCoachWorkspace({ budgetMin, budgetMax }))).toEqual([]);
});

test.each([
  ['250', '750.01'],
  [null, null],
])('a budget of %s to %s has a scope clarity prompt', (budgetMin, budgetMax) => {
  expect(getPrompts(buildCoachWorkspace({ budgetMin, budgetMax }))).toMatchObject([
    { category: 'scope_clarity', target: { type: 'budget' } },
  ]);
});

test('the response speed prompt targets the oldest incoming pitch', () => {
  const pitches = [
    buildPitch({ id: 'mine', direction: 'mine', receivedAt: '2027-01-01T12:00:00.000Z' }),
    OVERDUE_PITCH,
    buildPitch({ id: 'oldest', receivedAt: '2027-01-02T12:00:00.000Z' }),
  ];
  expect(getPrompts(buildCoachWorkspace({}, { pitches }))).toMatchObject([
    { category: 'response_speed', target: { type: 'pitch', pitchId: 'oldest' } },
  ]);
});

test('the response speed prompt suggests a follow-up on an own pitch', () => {
  const pitches = [{ ...OVERDUE_PITCH, direction: 'mine' }];
  expect(getPrompts(buildCoachWorkspace({}, { pitches }))[0].tip).toContain('follow-up');
});

test('a profile without payment links has a payment safety prompt', () => {
  expect(getPrompts(buildCoachWorkspace({}, { paymentLinks: [] }))).toMatchObject([
    { category: 'payment_safety', target: { type: 'payment_links' } },
  ]);
});

test('an agreed gig has a prompt for its terms instead of its brief', () => {
  const workspace = buildCoachWorkspace(
    { status: 'agreed', brief: '' },
    { agreements: [buildAgreement({ amount: '600' })] },
  );
  expect(getPrompts(workspace)).toMatchObject([
    { category: 'payment_safety', target: { type: 'terms', agreementId: 'agreement-1' } },
  ]);
});

test.each(['completed', 'archived'])('a gig that is %s has no prompts', (status) => {
  expect(
    getPrompts(
      buildCoachWorkspace({ status, brief: '' }, { paymentLinks: [], pitches: [OVERDUE_PITCH] }),
    ),
  ).toEqual([]);
});

describe('dismissCoachPrompt', () => {
  const input = { gigId: 'gig-1', ruleId: 'short_brief' };
  const dismissed = applyRule(
    dismissCoachPrompt,
    buildWorkspace({ gigs: [buildGig(), buildGig({ id: 'gig-2' })] }),
    input,
  );

  test('hides only the dismissed prompt', () => {
    expect(getPrompts(dismissed)).toMatchObject([{ ruleId: 'no_payment_links' }]);
  });

  test('does not affect other gigs', () => {
    expect(getPrompts(dismissed, 'gig-2')[0].ruleId).toBe('short_brief');
  });

  test('is idempotent', () => {
    expect(applyRule(dismissCoachPrompt, dismissed, input)).toBe(dismissed);
  });
});

describe('getPaymentSafetyTip', () => {
  const getTip = (overrides) =>
    getPaymentSafetyTip(buildAgreement(overrides), { profileCurrency: 'USD', locale: 'en-US' });

  test('has no tip at the threshold', () => {
    expect(getTip({ amount: '500' })).toBeUndefined();
  });

  test('names the threshold when the amount exceeds it', () => {
    expect(getTip({ amount: '500.01' })).toContain('More than $500');
  });

  test('has a tip without a threshold in another currency', () => {
    expect(getTip({ amount: '20', currency: 'EUR' })).toBe(
      'Everything is paid at the end. Milestones or an upfront share protect both sides.',
    );
  });

  test.each(['upfront_pct', 'milestones'])('has no tip for %s terms', (paymentTerms) => {
    expect(getTip({ amount: '9000', paymentTerms })).toBeUndefined();
  });
});

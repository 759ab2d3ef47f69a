import { cacheEntitlement, canActivateGig, countActiveGigs, isPremium } from '../../src/rules/plan';
import { GIG_STATUSES } from '../../src/rules/records';
import { buildGig, buildWorkspace, NOW, PREMIUM_ENTITLEMENT } from '../support/builders';
import { applyRule, getRuleError, RULE_TIME } from '../support/runRule';

test.each([
  { willRenew: false, now: '2027-02-08T11:59:59.999Z', expected: true },
  { willRenew: false, now: '2027-02-08T12:00:00.000Z', expected: false },
  { willRenew: true, now: '2027-02-11T11:59:59.999Z', expected: true },
  { willRenew: true, now: '2027-02-11T12:00:00.000Z', expected: false },
])(
  'isPremium is $expected at $now when willRenew is $willRenew',
  ({ willRenew, now, expected }) => {
    expect(isPremium({ ...PREMIUM_ENTITLEMENT, willRenew }, now)).toBe(expected);
  },
);

test('an inactive entitlement is not Premium before its expiry', () => {
  expect(isPremium({ ...PREMIUM_ENTITLEMENT, premiumActive: false }, NOW)).toBe(false);
});

test('an active entitlement without an expiry is Premium', () => {
  expect(isPremium({ ...PREMIUM_ENTITLEMENT, expiresAt: null }, NOW)).toBe(true);
});

test('only active and agreed gigs count as active', () => {
  const countedStatuses = GIG_STATUSES.filter(
    (status) => countActiveGigs([buildGig({ status })]) === 1,
  );
  expect(countedStatuses).toEqual(['active', 'agreed']);
});

test('the free plan allows no second active gig', () => {
  expect(canActivateGig(buildWorkspace({ gigs: [buildGig()] }), NOW)).toBe(false);
});

test('cacheEntitlement records the time of the check', () => {
  const { entitlement } = applyRule(cacheEntitlement, buildWorkspace(), PREMIUM_ENTITLEMENT);
  expect(entitlement).toEqual({ ...PREMIUM_ENTITLEMENT, checkedAt: RULE_TIME });
});

test('cacheEntitlement rejects a malformed expiry', () => {
  const entitlement = { ...PREMIUM_ENTITLEMENT, expiresAt: 'soon' };
  expect(getRuleError(cacheEntitlement, buildWorkspace(), entitlement).code).toBe('invalid_input');
});

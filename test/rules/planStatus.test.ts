import { getPlanStatus } from '../../src/rules/premium/planStatus';
import { NOW, PREMIUM_ENTITLEMENT } from '../support/builders';

const FORMAT = { locale: 'en-US', now: NOW };
const YESTERDAY = '2027-01-07T12:00:00.000Z';

test.each([
  [{}, 'premium', 'Unlimited active gigs until Feb 8, 2027. Renews automatically.'],
  [{ willRenew: false }, 'premium', 'Unlimited active gigs until Feb 8, 2027. Won’t renew.'],
  [{ expiresAt: null }, 'premium', 'Unlimited active gigs.'],
  [
    { expiresAt: YESTERDAY },
    'premium',
    'Waiting for the store to confirm the renewal due on Jan 7, 2027.',
  ],
  [{ expiresAt: YESTERDAY, willRenew: false }, 'lapsed', 'Your Premium ended on Jan 7, 2027.'],
  [{ premiumActive: false }, 'lapsed', 'Your Premium has ended.'],
])('a subscription with %j is %s', (overrides, state, description) => {
  expect(getPlanStatus({ ...PREMIUM_ENTITLEMENT, ...overrides }, FORMAT)).toEqual({
    state,
    description,
  });
});

test('no entitlement is the free plan', () => {
  expect(getPlanStatus(null, FORMAT).state).toBe('free');
});

test('the expiry date follows the locale', () => {
  const { description } = getPlanStatus(PREMIUM_ENTITLEMENT, { ...FORMAT, locale: 'ja-JP' });
  expect(description).toContain('2027年2月8日');
});

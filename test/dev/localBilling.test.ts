import { createLocalBilling, NO_ENTITLEMENT } from '../../dev/localBilling';
import type { Entitlement } from '../../src/rules/records';
import { PREMIUM_ENTITLEMENT } from '../support/builders';
import { createFakeClock } from '../support/fakeServices';

const PAST_TERM = { ...PREMIUM_ENTITLEMENT, expiresAt: '2026-10-20T12:00:00.000Z' };
const LAPSED = { ...PAST_TERM, willRenew: false };

function createBilling(cachedEntitlement: Entitlement | null) {
  return createLocalBilling(createFakeClock(), async () => cachedEntitlement);
}

test.each([
  ['no cached record', null, true],
  ['a cached free plan', NO_ENTITLEMENT, true],
  ['a lapsed subscription', LAPSED, false],
])('sets trial eligibility for %s', async (_description, entitlement, trialEligible) => {
  expect(await createBilling(entitlement).getOffers()).toMatchObject([
    { period: 'month', trialEligible },
    { period: 'year', trialEligible },
  ]);
});

test('starts a first purchase with a seven-day trial', async () => {
  expect(await createBilling(null).purchase('premium_annual')).toMatchObject({
    entitlement: { premiumActive: true, expiresAt: '2027-01-15T12:00:00.000Z' },
  });
});

test.each([
  ['premium_monthly', '2027-02-08T12:00:00.000Z'],
  ['premium_annual', '2028-01-08T12:00:00.000Z'],
])('expires a repeat purchase of %s at %s', async (productId, expiresAt) => {
  expect(await createBilling(LAPSED).purchase(productId)).toMatchObject({
    entitlement: { productId, expiresAt },
  });
});

test('rejects an unknown product', async () => {
  await expect(createBilling(null).purchase('weekly')).rejects.toThrow('productId "weekly"');
});

test('restores the cached purchase', async () => {
  expect(await createBilling(PREMIUM_ENTITLEMENT).restore()).toEqual(PREMIUM_ENTITLEMENT);
});

test('restores nothing from a cached free plan', async () => {
  expect(await createBilling(NO_ENTITLEMENT).restore()).toBeNull();
});

test('renews a subscription through the current period', async () => {
  expect(await createBilling(PAST_TERM).getEntitlement()).toMatchObject({
    premiumActive: true,
    expiresAt: '2027-01-20T12:00:00.000Z',
  });
});

test('deactivates an expired subscription that does not renew', async () => {
  expect(await createBilling(LAPSED).getEntitlement()).toMatchObject({ premiumActive: false });
});

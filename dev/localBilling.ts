import moment from 'moment';

import type { Offer } from '../src/rules/premium/offer';
import type { Entitlement, Timestamp } from '../src/rules/records';
import type { BillingService } from '../src/services/BillingService';
import type { Clock } from '../src/services/Services';

const TRIAL_DAY_COUNT = 7;

const PRODUCTS: readonly Omit<Offer, 'trialEligible'>[] = [
  { productId: 'premium_monthly', period: 'month', price: '$4.99' },
  { productId: 'premium_annual', period: 'year', price: '$39.99' },
];

export const NO_ENTITLEMENT: Entitlement = {
  premiumActive: false,
  productId: null,
  expiresAt: null,
  willRenew: false,
};

export function listOffers(trialEligible: boolean): Offer[] {
  return PRODUCTS.map((product) => ({ ...product, trialEligible }));
}

function getBillingPeriod(productId: string | null): Offer['period'] {
  const product = PRODUCTS.find((candidate) => candidate.productId === productId);
  if (!product) throw new Error(`Unknown productId "${productId}".`);
  return product.period;
}

/** Renews or expires `entitlement` as a store would have by `now`. */
function simulateRenewal(entitlement: Entitlement, now: Timestamp): Entitlement {
  const { productId, expiresAt, willRenew } = entitlement;
  if (expiresAt === null || now < expiresAt) return entitlement;
  if (!willRenew) return { ...entitlement, premiumActive: false };

  const period = getBillingPeriod(productId);
  const renewalCount = moment.utc(now).diff(expiresAt, period) + 1;
  return {
    ...entitlement,
    expiresAt: moment.utc(expiresAt).add(renewalCount, period).toISOString(),
  };
}

/**
 * Simulates a store in which every purchase succeeds. Its only state is the entitlement record of
 * the workspace, which the app writes after each call.
 */
export function createLocalBilling(
  clock: Clock,
  readCachedEntitlement: () => Promise<Entitlement | null>,
): BillingService {
  async function readPurchase(): Promise<Entitlement | null> {
    const entitlement = await readCachedEntitlement();
    return entitlement?.productId ? simulateRenewal(entitlement, clock.getNow()) : null;
  }

  async function isTrialEligible(): Promise<boolean> {
    return (await readPurchase()) === null;
  }

  return {
    getOffers: async () => listOffers(await isTrialEligible()),
    purchase: async (productId) => {
      const period = getBillingPeriod(productId);
      const firstTerm = (await isTrialEligible()) ? { days: TRIAL_DAY_COUNT } : { [period]: 1 };
      const expiresAt = moment.utc(clock.getNow()).add(firstTerm).toISOString();
      return {
        ok: true,
        entitlement: { premiumActive: true, productId, expiresAt, willRenew: true },
      };
    },
    restore: readPurchase,
    getEntitlement: async () => (await readPurchase()) ?? NO_ENTITLEMENT,
  };
}

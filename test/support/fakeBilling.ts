import { listOffers, NO_ENTITLEMENT } from '../../dev/localBilling';
import type { Entitlement } from '../../src/rules/records';
import type { BillingService, PurchaseResult } from '../../src/services/BillingService';
import { PREMIUM_ENTITLEMENT } from './builders';

interface FakeBillingOptions {
  /**
   * `success`, `cancelled` and `refused` are the result of `purchase`. `failure` rejects every
   * call. `expired` starts with a lapsed subscription, and `purchase` succeeds.
   */
  outcome?: 'success' | 'cancelled' | 'refused' | 'failure' | 'expired';
  /** Latency of every call. */
  delayMs?: number;
  trialEligible?: boolean;
  /** A purchase that the store account already has. */
  entitlement?: Entitlement | null;
}

const EXPIRED_ENTITLEMENT: Entitlement = {
  ...NO_ENTITLEMENT,
  productId: 'premium_monthly',
  expiresAt: '2026-12-08T12:00:00.000Z',
};

export function createFakeBilling({
  outcome = 'success',
  delayMs = 0,
  entitlement = outcome === 'expired' ? EXPIRED_ENTITLEMENT : null,
  trialEligible = entitlement === null,
}: FakeBillingOptions = {}) {
  let accountEntitlement = entitlement;

  async function simulateRequest() {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (outcome === 'failure') throw new Error('Simulated billing error: outcome is "failure".');
  }

  return {
    getOffers: jest.fn(async () => {
      await simulateRequest();
      return listOffers(trialEligible);
    }),
    purchase: jest.fn(async (productId: string): Promise<PurchaseResult> => {
      await simulateRequest();
      if (outcome === 'cancelled' || outcome === 'refused') return { ok: false, reason: outcome };
      const { expiresAt } = PREMIUM_ENTITLEMENT;
      accountEntitlement = { premiumActive: true, productId, expiresAt, willRenew: true };
      return { ok: true, entitlement: accountEntitlement };
    }),
    restore: jest.fn(async () => {
      await simulateRequest();
      return accountEntitlement;
    }),
    getEntitlement: jest.fn(async () => {
      await simulateRequest();
      return accountEntitlement ?? NO_ENTITLEMENT;
    }),
  } satisfies BillingService;
}

import type { BillingService } from '../src/services/BillingService';

function createPendingPromise(): Promise<never> {
  return new Promise(() => {});
}

/** Simulates a store that never responds, which keeps the loading states on screen. */
export const UNRESPONSIVE_BILLING: BillingService = {
  getOffers: createPendingPromise,
  purchase: createPendingPromise,
  restore: createPendingPromise,
  getEntitlement: createPendingPromise,
};

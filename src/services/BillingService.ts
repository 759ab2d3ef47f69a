import type { Offer } from '../rules/premium/offer';
import type { Entitlement } from '../rules/records';

export type PurchaseResult =
  { ok: true; entitlement: Entitlement } | { ok: false; reason: 'cancelled' | 'refused' };

/** Adapter for an app store. Every method rejects when the store is unreachable. */
export interface BillingService {
  getOffers(): Promise<readonly Offer[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** Resolves to null when the store account has no purchase. */
  restore(): Promise<Entitlement | null>;
  getEntitlement(): Promise<Entitlement>;
}

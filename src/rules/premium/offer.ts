export interface Offer {
  productId: string;
  period: 'month' | 'year';
  /** Formatted by the store, such as `$4.99`. */
  price: string;
  trialEligible: boolean;
}

export const STORE_UNAVAILABLE_MESSAGE = 'Store unavailable, try again';

export const TRIAL_LABEL = '7-day free trial';

export const OFFER_PERIOD_LABELS: Record<Offer['period'], string> = {
  month: 'Monthly',
  year: 'Annual',
};

export function formatOfferPrice({ price, period }: Offer): string {
  return `${price} a ${period}`;
}

/** Returns the price, renewal and cancellation terms that both stores require beside an offer. */
export function describeOfferTerms(offer: Offer): string {
  const chargeTime = offer.trialEligible ? `after the ${TRIAL_LABEL}` : 'when you confirm';
  const term = offer.trialEligible ? 'trial or current period' : 'current period';
  return [
    `${formatOfferPrice(offer)}, charged to your store account ${chargeTime}.`,
    `It renews automatically unless you cancel at least 24 hours before the ${term} ends.`,
    'Cancel any time with Manage subscription in Profile.',
  ].join(' ');
}

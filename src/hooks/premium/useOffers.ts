import { useEffect, useState } from 'react';
import { useShowToast } from '../../components/feedback/ToastContext';
import { useServices } from '../../context/WorkspaceContext';
import { STORE_UNAVAILABLE_MESSAGE, type Offer } from '../../rules/premium/offer';
import type { Services } from '../../services/Services';
import { requestBilling } from './requestBilling';

interface Offers {
  /** Undefined while loading, and empty when the store is unavailable. */
  offers: readonly Offer[] | undefined;
  selectedOffer: Offer | undefined;
  selectOffer: (productId: string) => void;
  reloadOffers: () => Promise<void>;
}

async function loadOffers(services: Services): Promise<readonly Offer[]> {
  const response = await requestBilling(services, (billing) => billing.getOffers());
  return response.ok ? response.value : [];
}

export function useOffers(): Offers {
  const services = useServices();
  const showToast = useShowToast();
  const [offers, setOffers] = useState<readonly Offer[]>();
  const [selectedProductId, selectOffer] = useState<string>();

  useEffect(() => {
    void loadOffers(services).then(setOffers);
  }, [services]);

  async function reloadOffers(): Promise<void> {
    setOffers(undefined);
    const loadedOffers = await loadOffers(services);
    setOffers(loadedOffers);
    // An offline retry fails within one frame, so only a toast shows that it ran.
    if (loadedOffers.length === 0) showToast({ message: STORE_UNAVAILABLE_MESSAGE, isError: true });
  }

  const selectedOffer =
    offers?.find(({ productId }) => productId === selectedProductId) ?? offers?.[0];
  return { offers, selectedOffer, selectOffer, reloadOffers };
}

import { useShowToast } from '../../components/feedback/ToastContext';
import { useRuntime } from '../../context/WorkspaceContext';
import { cacheEntitlement, isPremium } from '../../rules/plan';
import { STORE_UNAVAILABLE_MESSAGE } from '../../rules/premium/offer';
import { refreshEntitlement } from '../../rules/premium/refreshEntitlement';
import type { Entitlement } from '../../rules/records';
import { useExclusiveTask } from '../useExclusiveTask';
import { requestBilling } from './requestBilling';

/** Each function reports its result in a toast and never rejects. */
interface Subscription {
  pendingTask: 'purchase' | 'restore' | null;
  purchaseProduct: (productId: string) => Promise<void>;
  restorePurchases: () => Promise<void>;
  manageSubscription: () => Promise<void>;
}

/** Calls `onActivated` once a purchased or restored entitlement is cached. */
export function useSubscription(onActivated?: () => void): Subscription {
  const { services, store, dispatch } = useRuntime();
  const showToast = useShowToast();
  const { pendingTask, runTask } = useExclusiveTask<'purchase' | 'restore'>();

  function showError(message: string, onRetry?: () => void): void {
    showToast({ message, isError: true, action: onRetry && { label: 'Retry', onPress: onRetry } });
  }

  async function activatePremium(entitlement: Entitlement, message: string): Promise<void> {
    const result = await dispatch(cacheEntitlement, entitlement);
    if (!result.ok) {
      return showError(`${result.error.message} Your purchase is safe: use Restore Purchases.`);
    }
    showToast({ message });
    onActivated?.();
  }

  function purchaseProduct(productId: string): Promise<void> {
    return runTask('purchase', async () => {
      const response = await requestBilling(services, (billing) => billing.purchase(productId));
      if (!response.ok) {
        showError(STORE_UNAVAILABLE_MESSAGE, () => purchaseProduct(productId));
      } else if (response.value.ok) {
        await activatePremium(response.value.entitlement, 'Welcome to Premium');
      } else if (response.value.reason === 'refused') {
        showError('The store declined the purchase. Check your payment method there.');
      }
    });
  }

  function restorePurchases(): Promise<void> {
    return runTask('restore', async () => {
      const cachedAtRequest = store.getState().entitlement;
      const response = await requestBilling(services, (billing) => billing.restore());
      if (!response.ok) return showError(STORE_UNAVAILABLE_MESSAGE, restorePurchases);

      const entitlement = response.value;
      if (!entitlement) {
        showError('This store account has no purchase to restore.');
      } else if (isPremium(entitlement, services.clock.getNow())) {
        await activatePremium(entitlement, 'Premium restored');
      } else {
        await dispatch(refreshEntitlement, { entitlement, cachedAtRequest });
        showError('Your subscription has ended, so there is nothing to restore.');
      }
    });
  }

  async function manageSubscription(): Promise<void> {
    try {
      await services.openSubscriptionPage();
    } catch {
      showError(STORE_UNAVAILABLE_MESSAGE, manageSubscription);
    }
  }

  return { pendingTask, purchaseProduct, restorePurchases, manageSubscription };
}

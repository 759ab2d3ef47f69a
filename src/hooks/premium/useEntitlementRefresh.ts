import { useEffect } from 'react';
import { subscribeToForeground } from '../../context/foreground';
import { useRuntime } from '../../context/WorkspaceContext';
import { refreshEntitlement } from '../../rules/premium/refreshEntitlement';
import { requestBilling } from './requestBilling';

/** Refreshes the cached entitlement on mount and on each return to the foreground, silently. */
export function useEntitlementRefresh(): void {
  const { services, store, dispatch } = useRuntime();

  useEffect(() => {
    let latestRequestId = 0;

    async function refreshCache(): Promise<void> {
      const requestId = ++latestRequestId;
      const cachedAtRequest = store.getState().entitlement;
      const response = await requestBilling(services, (billing) => billing.getEntitlement());
      if (!response.ok || requestId !== latestRequestId) return;
      await dispatch(refreshEntitlement, { entitlement: response.value, cachedAtRequest });
    }

    void refreshCache();
    return subscribeToForeground(refreshCache);
  }, [services, store, dispatch]);
}

import { cacheEntitlement } from '../plan';
import type { CachedEntitlement, Entitlement } from '../records';
import { createSuccess, type Rule } from '../rule';

interface RefreshInput {
  entitlement: Entitlement;
  /** `workspace.entitlement` at the time that `entitlement` was requested from the store. */
  cachedAtRequest: CachedEntitlement | null;
}

function matchesCache(entitlement: Entitlement, cached: Entitlement | null): boolean {
  if (!cached) return !entitlement.premiumActive && entitlement.productId === null;
  return (
    entitlement.premiumActive === cached.premiumActive &&
    entitlement.productId === cached.productId &&
    entitlement.expiresAt === cached.expiresAt &&
    entitlement.willRenew === cached.willRenew
  );
}

/** Caches `entitlement`, unless it is unchanged or the cache was written during the request. */
export const refreshEntitlement: Rule<RefreshInput> = (
  workspace,
  { entitlement, cachedAtRequest },
  context,
) => {
  const isStale = workspace.entitlement !== cachedAtRequest;
  if (isStale || matchesCache(entitlement, workspace.entitlement)) return createSuccess(workspace);
  return cacheEntitlement(workspace, entitlement, context);
};

import { useLocale } from '../../components/LocaleContext';
import { useNow } from '../../context/useNow';
import { useWorkspace } from '../../context/WorkspaceContext';
import { getPlanStatus, type PlanStatus } from '../../rules/premium/planStatus';

export function usePlanStatus(): PlanStatus {
  const entitlement = useWorkspace((workspace) => workspace.entitlement);
  return getPlanStatus(entitlement, { locale: useLocale(), now: useNow() });
}

import { useWorkspace } from '../../context/WorkspaceContext';
import { sortLinks } from '../../rules/profile/linkOrder';
import { deletePaymentLink } from '../../rules/profile/profileRules';
import type { Id, PaymentLink } from '../../rules/records';
import { useActions } from '../useActions';

interface PaymentLinks {
  /** Sorted by `sortIndex`. */
  links: readonly PaymentLink[];
  deleteLink: (linkId: Id) => Promise<void>;
}

export function usePaymentLinks(): PaymentLinks {
  const links = useWorkspace((workspace) => workspace.paymentLinks);
  const { runAction } = useActions();

  function deleteLink(linkId: Id): Promise<void> {
    return runAction(deletePaymentLink, { linkId }, { message: 'Link deleted', canUndo: true });
  }

  return { links: sortLinks(links), deleteLink };
}

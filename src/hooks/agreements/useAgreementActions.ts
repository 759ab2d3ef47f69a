import { useDialogs, type Confirmation } from '../../components/dialogs/DialogContext';
import { useWorkspace } from '../../context/WorkspaceContext';
import { cancelAgreement, completeAgreement } from '../../rules/agreements/agreementStatusRules';
import { deleteMessage } from '../../rules/agreements/messageRules';
import { getAgreementMilestones } from '../../rules/queries';
import type { Id } from '../../rules/records';
import { useActions } from '../useActions';
import { useWorkspaceNavigation } from '../useWorkspaceNavigation';

const COMPLETION_CONFIRMATION: Confirmation = {
  title: 'Complete this agreement?',
  message: 'It has no milestones to tick off. Once completed, it can’t be edited.',
  confirmLabel: 'Mark completed',
  cancelLabel: 'Not yet',
};

const CANCELLATION_CONFIRMATION: Confirmation = {
  title: 'Cancel this agreement?',
  message:
    'The gig becomes Active again and its pitches return to pending. You can still read the agreement, but not change it.',
  confirmLabel: 'Cancel agreement',
  cancelLabel: 'Keep it',
  isDestructive: true,
};

interface AgreementActions {
  requestCompletion: () => Promise<void>;
  requestCancellation: () => Promise<void>;
  removeMessage: (messageId: Id) => Promise<void>;
  openGig: (gigId: Id) => void;
}

export function useAgreementActions(agreementId: Id): AgreementActions {
  const navigation = useWorkspaceNavigation();
  const { runAction } = useActions();
  const { requestConfirmation } = useDialogs();
  const hasMilestones = useWorkspace(
    (workspace) => getAgreementMilestones(workspace, agreementId).length > 0,
  );

  async function requestCompletion(): Promise<void> {
    const isConfirmed = hasMilestones || (await requestConfirmation(COMPLETION_CONFIRMATION));
    if (!isConfirmed) return;
    await runAction(
      completeAgreement,
      { agreementId },
      { message: 'Agreement completed', canUndo: true },
    );
  }

  async function requestCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation(CANCELLATION_CONFIRMATION);
    if (!isConfirmed) return;
    await runAction(cancelAgreement, { agreementId }, { message: 'Agreement cancelled' });
  }

  function removeMessage(messageId: Id): Promise<void> {
    return runAction(deleteMessage, { messageId }, { message: 'Message deleted', canUndo: true });
  }

  /** Returns to the gig if it is in the stack, because the two screens link to each other. */
  function openGig(gigId: Id): void {
    const isInStack = navigation
      .getState()
      .routes.some(
        ({ name, params }) =>
          name === 'GigDetail' && params && 'gigId' in params && params.gigId === gigId,
      );
    navigation.navigate('GigDetail', { gigId }, { pop: isInStack });
  }

  return { requestCompletion, requestCancellation, removeMessage, openGig };
}

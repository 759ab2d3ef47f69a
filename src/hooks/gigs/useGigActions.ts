import { useDialogs } from '../../components/dialogs/DialogContext';
import type { GigActions } from '../../components/gigs/gigActions';
import { useLocale } from '../../components/LocaleContext';
import { useRuntime } from '../../context/WorkspaceContext';
import { findById } from '../../rules/collections';
import { deleteGig, duplicateGig } from '../../rules/gigs/gigRules';
import { archiveGig, publishGig, restoreGig } from '../../rules/gigs/gigStatusRules';
import { findAgreementInProgress, formatGigRecordCounts } from '../../rules/queries';
import type { Id } from '../../rules/records';
import type { Rule } from '../../rules/rule';
import { formatGigText } from '../../rules/shareText';
import { useActions } from '../useActions';
import { useExclusiveTask } from '../useExclusiveTask';
import { useTextSharing } from '../useTextSharing';
import { useWorkspaceNavigation } from '../useWorkspaceNavigation';
import { useOpenGigAgreement } from './useOpenGigAgreement';

interface GigActionsState {
  gigActions: GigActions;
  /** True while Publish or Restore is being saved. */
  isSaving: boolean;
}

export function useGigActions(gigId: Id, onBeforeDelete: () => void): GigActionsState {
  const { store } = useRuntime();
  const navigation = useWorkspaceNavigation();
  const locale = useLocale();
  const { runAction } = useActions();
  const { requestConfirmation } = useDialogs();
  const { openShareDialog } = useTextSharing();
  const openGigAgreement = useOpenGigAgreement();
  const { pendingTask, runTask } = useExclusiveTask<'status_change'>();

  function changeStatus(rule: Rule<{ gigId: Id }>, message: string): Promise<void> {
    return runTask('status_change', () => runAction(rule, { gigId }, { message }));
  }

  function openDuplicate(duplicateId: Id): void {
    if (navigation.isFocused()) navigation.replace('GigDetail', { gigId: duplicateId });
  }

  // The stack below this screen can hold an agreement of the deleted gig.
  function closeGigScreens(): void {
    if (navigation.isFocused()) navigation.popToTop();
  }

  function shareGig(): void {
    const gig = findById(store.getState().gigs, gigId);
    if (gig) openShareDialog('Share as text', formatGigText(gig, locale));
  }

  async function requestArchive(): Promise<void> {
    const agreement = findAgreementInProgress(store.getState(), gigId);
    if (!agreement) {
      await runAction(archiveGig, { gigId }, { message: 'Gig archived', canUndo: true });
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: 'Archive this gig?',
      message: `This cancels your agreement with ${agreement.counterparty}, and can’t be undone. You can still read the agreement afterwards.`,
      confirmLabel: 'Archive',
      cancelLabel: 'Keep agreement',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction(archiveGig, { gigId }, { message: 'Gig archived and agreement cancelled' });
  }

  async function requestDeletion(): Promise<void> {
    const recordCounts = formatGigRecordCounts(store.getState(), gigId);
    const isConfirmed = await requestConfirmation({
      title: 'Delete this gig?',
      message: recordCounts
        ? `This also deletes its ${recordCounts}. It can’t be undone.`
        : 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onBeforeDelete();
    await runAction(deleteGig, { gigId }, { message: 'Gig deleted', onSuccess: closeGigScreens });
  }

  const gigActions: GigActions = {
    editGig: () => navigation.navigate('GigEditor', { gigId }),
    publishGig: () => changeStatus(publishGig, 'Gig published'),
    restoreGig: () => changeStatus(restoreGig, 'Restored as a draft'),
    duplicateGig: () =>
      runAction(duplicateGig, { gigId }, { message: 'Draft copy made', onSuccess: openDuplicate }),
    shareGig,
    archiveGig: requestArchive,
    deleteGig: requestDeletion,
    addPitch: () => navigation.navigate('PitchEditor', { gigId }),
    openAgreement: () => openGigAgreement(gigId),
    searchTag: (tag) => navigation.popTo('Tabs', { screen: 'Gigs', params: { tag } }),
  };
  return { gigActions, isSaving: pendingTask !== null };
}

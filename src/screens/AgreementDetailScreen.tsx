import { useState, type ReactNode } from 'react';
import AgreementHeading from '../components/agreements/AgreementHeading';
import CompletionButton from '../components/agreements/CompletionButton';
import DetailSection from '../components/agreements/DetailSection';
import MessageSection from '../components/agreements/MessageSection';
import MilestoneSection from '../components/agreements/MilestoneSection';
import TermsCard from '../components/agreements/TermsCard';
import MissingRecordView from '../components/layout/MissingRecordView';
import ScreenHeader from '../components/layout/ScreenHeader';
import ScreenScaffold from '../components/layout/ScreenScaffold';
import ScrollBody from '../components/layout/ScrollBody';
import { useLocale } from '../components/LocaleContext';
import ActionButton from '../components/ui/ActionButton';
import IconButton from '../components/ui/IconButton';
import { useNow } from '../context/useNow';
import { useWorkspace } from '../context/WorkspaceContext';
import { useAgreementActions } from '../hooks/agreements/useAgreementActions';
import { useMilestoneActions } from '../hooks/agreements/useMilestoneActions';
import { useTextSharing } from '../hooks/useTextSharing';
import type { WorkspaceScreenProps } from '../navigation/routes';
import { findById } from '../rules/collections';
import { getAgreementMessages, getAgreementMilestones } from '../rules/queries';
import { formatTermsText } from '../rules/shareText';
import EditTermsSheet from './EditTermsSheet';

export default function AgreementDetailScreen({
  navigation,
  route,
}: WorkspaceScreenProps<'AgreementDetail'>): ReactNode {
  const { agreementId, editsPaymentTerms = false } = route.params;
  const agreement = useWorkspace((workspace) => findById(workspace.agreements, agreementId));
  const gig = useWorkspace((workspace) => findById(workspace.gigs, agreement?.gigId));
  const milestones = useWorkspace((workspace) => getAgreementMilestones(workspace, agreementId));
  const messages = useWorkspace((workspace) => getAgreementMessages(workspace, agreementId));
  const now = useNow();
  const locale = useLocale();
  const actions = useAgreementActions(agreementId);
  const milestoneActions = useMilestoneActions(agreementId, milestones);
  const { openShareDialog } = useTextSharing();
  const [isEditingTerms, setIsEditingTerms] = useState(false);

  function closeTermsSheet(): void {
    setIsEditingTerms(false);
    navigation.setParams({ editsPaymentTerms: false });
  }

  if (!agreement || !gig) {
    return <MissingRecordView recordName="agreement" onBack={navigation.goBack} />;
  }

  const isEditable = agreement.status === 'in_progress';
  return (
    <ScreenScaffold
      header={
        <ScreenHeader
          onBack={navigation.goBack}
          actions={
            <IconButton
              icon="share-variant-outline"
              label="Share terms"
              onPress={() =>
                openShareDialog(
                  'Share terms',
                  formatTermsText({ gig, agreement, milestones }, locale),
                )
              }
            />
          }
        />
      }
      footer={
        isEditable && (
          <CompletionButton milestones={milestones} onPress={actions.requestCompletion} />
        )
      }
      overlay={
        isEditable &&
        (isEditingTerms || editsPaymentTerms) && (
          <EditTermsSheet
            key={agreementId}
            agreement={agreement}
            focusesPaymentTerms={editsPaymentTerms}
            onClose={closeTermsSheet}
          />
        )
      }
    >
      <ScrollBody>
        <AgreementHeading
          agreement={agreement}
          gigTitle={gig.title}
          now={now}
          onOpenGig={() => actions.openGig(gig.id)}
        />
        <DetailSection
          title="Terms"
          action={
            isEditable
              ? {
                  icon: 'pencil-outline',
                  label: 'Edit terms',
                  onPress: () => setIsEditingTerms(true),
                }
              : undefined
          }
        >
          <TermsCard agreement={agreement} />
        </DetailSection>
        <MilestoneSection
          milestones={milestones}
          currency={agreement.currency}
          now={now}
          isEditable={isEditable}
          actions={milestoneActions}
        />
        <MessageSection
          messages={messages}
          isEditable={isEditable}
          onAdd={() => navigation.navigate('MessageEditor', { agreementId })}
          onDelete={actions.removeMessage}
        />
        {isEditable && (
          <ActionButton
            variant="dangerText"
            label="Cancel agreement"
            onPress={actions.requestCancellation}
          />
        )}
      </ScrollBody>
    </ScreenScaffold>
  );
}

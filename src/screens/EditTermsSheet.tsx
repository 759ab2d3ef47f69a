import type { ReactNode } from 'react';
import { useLocale } from '../components/LocaleContext';
import TermsSheet from '../components/terms/TermsSheet';
import { useWorkspace } from '../context/WorkspaceContext';
import { useMilestoneSnapshot } from '../hooks/agreements/useMilestoneSnapshot';
import { useTermsForm } from '../hooks/agreements/useTermsForm';
import { useActions } from '../hooks/useActions';
import { updateTerms } from '../rules/agreements/termsRules';
import { findById } from '../rules/collections';
import { createTermsFormValues } from '../rules/forms/termsForm';
import type { Agreement } from '../rules/records';

interface Props {
  agreement: Agreement;
  /** Scrolls to the payment conditions once the sheet is open. */
  focusesPaymentTerms: boolean;
  onClose: () => void;
}

export default function EditTermsSheet({
  agreement,
  focusesPaymentTerms,
  onClose,
}: Props): ReactNode {
  const pitch = useWorkspace((workspace) => findById(workspace.pitches, agreement.pitchId));
  const { milestones, dispatch } = useMilestoneSnapshot(agreement.id);
  const { showUndoToast } = useActions();
  const format = { locale: useLocale(), currency: agreement.currency };

  const form = useTermsForm({
    initialValues: createTermsFormValues(agreement, format),
    draftKey: { form: 'editTerms', gigId: agreement.gigId, recordId: agreement.id },
    applicantName: pitch?.direction === 'incoming' ? agreement.counterparty : undefined,
    savedMilestones: milestones,
    format,
  });

  function saveTerms(): Promise<void> {
    return form.submit({
      save: (terms) => dispatch(updateTerms, { ...terms, agreementId: agreement.id }),
      onSaved: ({ change }) => {
        onClose();
        showUndoToast('Terms saved', change);
      },
    });
  }

  return (
    <TermsSheet
      title="Edit terms"
      summary={`Agree any change with ${agreement.counterparty} first.`}
      form={form}
      primaryAction={{ label: 'Save', onPress: saveTerms }}
      onOpened={focusesPaymentTerms ? () => form.focusField('paymentTerms') : undefined}
      onClose={onClose}
    />
  );
}

import { useState, type ReactNode } from 'react';
import { useLocale } from '../components/LocaleContext';
import TermsSheet from '../components/terms/TermsSheet';
import { useDispatch, useWorkspace } from '../context/WorkspaceContext';
import { useTermsForm } from '../hooks/agreements/useTermsForm';
import { useActions } from '../hooks/useActions';
import { updateTerms } from '../rules/agreements/termsRules';
import { findById } from '../rules/collections';
import { createTermsFormValues } from '../rules/forms/termsForm';
import { getAgreementMilestones } from '../rules/queries';
import type { Agreement, Id, Milestone } from '../rules/records';

interface Props {
  agreementId: Id;
  /** Scrolls to the payment conditions once the sheet is open. */
  focusesPaymentTerms?: boolean;
  onClose: () => void;
}

interface FormProps extends Omit<Props, 'agreementId'> {
  agreement: Agreement;
}

export default function EditTermsSheet({ agreementId, ...formProps }: Props): ReactNode {
  const agreement = useWorkspace((workspace) => findById(workspace.agreements, agreementId));
  if (!agreement) return null;
  return <EditTermsForm key={agreementId} agreement={agreement} {...formProps} />;
}

function EditTermsForm({ agreement, focusesPaymentTerms, onClose }: FormProps): ReactNode {
  const pitch = useWorkspace((workspace) => findById(workspace.pitches, agreement.pitchId));
  const milestones = useWorkspace((workspace) => getAgreementMilestones(workspace, agreement.id));
  // The store publishes a save before `dispatch` resolves, which would list each new row twice.
  const [milestonesBeforeSave, setMilestonesBeforeSave] = useState<readonly Milestone[]>();
  const dispatch = useDispatch();
  const { showUndoToast } = useActions();
  const format = { locale: useLocale(), currency: agreement.currency };

  const form = useTermsForm({
    initialValues: createTermsFormValues(agreement, format),
    draftKey: { form: 'editTerms', gigId: agreement.gigId, recordId: agreement.id },
    applicantName: pitch?.direction === 'incoming' ? agreement.counterparty : undefined,
    savedMilestones: milestonesBeforeSave ?? milestones,
    format,
  });

  function saveTerms(): Promise<void> {
    return form.submit({
      save: async (terms) => {
        setMilestonesBeforeSave(milestones);
        const result = await dispatch(updateTerms, { ...terms, agreementId: agreement.id });
        if (!result.ok) setMilestonesBeforeSave(undefined);
        return result;
      },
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

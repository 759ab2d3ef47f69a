import type { ReactNode } from 'react';
import AmountField from '../components/fields/AmountField';
import DateField from '../components/fields/DateField';
import TextField from '../components/fields/TextField';
import FormScaffold from '../components/forms/FormScaffold';
import MissingRecordView from '../components/layout/MissingRecordView';
import { useNow } from '../context/useNow';
import { useWorkspace } from '../context/WorkspaceContext';
import { useMilestoneEditor } from '../hooks/agreements/useMilestoneEditor';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { WorkspaceScreenProps } from '../navigation/routes';
import { findById } from '../rules/collections';
import { getLocalDate } from '../rules/dates';
import { getDueDateWarning } from '../rules/forms/milestoneForm';
import type { Agreement, Milestone } from '../rules/records';

interface FormProps {
  agreement: Agreement;
  milestone: Milestone | undefined;
  onClose: () => void;
}

export default function MilestoneEditorScreen({
  route,
}: WorkspaceScreenProps<'MilestoneEditor'>): ReactNode {
  const { agreementId, milestoneId } = route.params;
  const closeScreen = useCloseScreen();
  const agreement = useWorkspace((workspace) => findById(workspace.agreements, agreementId));
  const milestone = useWorkspace((workspace) => findById(workspace.milestones, milestoneId));

  if (!agreement) return <MissingRecordView recordName="agreement" onBack={closeScreen} />;
  if (milestoneId !== undefined && !milestone) {
    return <MissingRecordView recordName="milestone" onBack={closeScreen} />;
  }
  return <MilestoneForm agreement={agreement} milestone={milestone} onClose={closeScreen} />;
}

function MilestoneForm({ agreement, milestone, onClose }: FormProps): ReactNode {
  const { form, amountHint, overTotalError, saveMilestone } = useMilestoneEditor(
    agreement,
    milestone,
  );
  const today = getLocalDate(useNow());
  const amountBinding = form.bindField('amount');

  return (
    <FormScaffold
      title={milestone ? 'Edit milestone' : 'Add milestone'}
      onBack={onClose}
      form={form}
      primaryAction={{
        label: 'Save',
        onPress: () => form.submit({ save: saveMilestone, onSaved: onClose }),
      }}
    >
      <TextField label="Title" {...form.bindField('title', 'amount')} />
      <AmountField
        label="Amount"
        currency={agreement.currency}
        hint={amountHint}
        {...amountBinding}
        error={amountBinding.error ?? overTotalError}
      />
      <DateField
        label="Due date"
        today={today}
        warning={getDueDateWarning(form.values.dueDate, agreement.deadline)}
        {...form.bindField('dueDate')}
      />
    </FormScaffold>
  );
}

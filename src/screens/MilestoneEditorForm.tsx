import type { ReactNode } from 'react';
import AmountField from '../components/fields/AmountField';
import DateField from '../components/fields/DateField';
import TextField from '../components/fields/TextField';
import FormScaffold from '../components/forms/FormScaffold';
import { useLocale } from '../components/LocaleContext';
import { useNow } from '../context/useNow';
import { useMilestoneSnapshot } from '../hooks/agreements/useMilestoneSnapshot';
import { useForm } from '../hooks/useForm';
import { addMilestone, updateMilestone } from '../rules/agreements/milestoneRules';
import { getLocalDate } from '../rules/dates';
import {
  formatAvailableAmount,
  getOverTotalError,
  parseMilestoneEditorForm,
} from '../rules/forms/milestoneEditorForm';
import { createMilestoneFormValues, getDueDateWarning } from '../rules/forms/milestoneForm';
import type { Agreement, Milestone } from '../rules/records';

interface Props {
  agreement: Agreement;
  /** Undefined for a new milestone. */
  milestone: Milestone | undefined;
  onClose: () => void;
}

export default function MilestoneEditorForm({ agreement, milestone, onClose }: Props): ReactNode {
  const { milestones, dispatch } = useMilestoneSnapshot(agreement.id);
  const context = {
    agreedAmount: agreement.amount,
    otherMilestones: milestones.filter(({ id }) => id !== milestone?.id),
    format: { locale: useLocale(), currency: agreement.currency },
  };

  const form = useForm({
    initialValues: createMilestoneFormValues(milestone, context.format),
    parse: (values) => parseMilestoneEditorForm(values, context),
    draftKey: {
      form: 'milestone',
      gigId: agreement.gigId,
      recordId: milestone?.id ?? agreement.id,
    },
  });
  const today = getLocalDate(useNow());
  const amountBinding = form.bindField('amount');

  function submitMilestone(): Promise<void> {
    return form.submit({
      save: (fields) =>
        milestone
          ? dispatch(updateMilestone, { milestoneId: milestone.id, fields })
          : dispatch(addMilestone, { agreementId: agreement.id, fields }),
      onSaved: onClose,
    });
  }

  return (
    <FormScaffold
      title={milestone ? 'Edit milestone' : 'Add milestone'}
      onBack={onClose}
      form={form}
      primaryAction={{ label: 'Save', onPress: submitMilestone }}
    >
      <TextField label="Title" {...form.bindField('title', 'amount')} />
      <AmountField
        label="Amount"
        currency={agreement.currency}
        hint={formatAvailableAmount(context)}
        {...amountBinding}
        // An excess is shown while typing, whereas `amountBinding.error` waits for a blur.
        error={amountBinding.error ?? getOverTotalError(form.values.amount, context)}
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

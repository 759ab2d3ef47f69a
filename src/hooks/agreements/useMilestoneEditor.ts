import { useState } from 'react';
import { useLocale } from '../../components/LocaleContext';
import { useDispatch, useWorkspace } from '../../context/WorkspaceContext';
import { addMilestone, updateMilestone } from '../../rules/agreements/milestoneRules';
import {
  formatAvailableAmount,
  getOverTotalError,
  parseMilestoneEditorForm,
} from '../../rules/forms/milestoneEditorForm';
import {
  createMilestoneFormValues,
  type MilestoneFormValues,
} from '../../rules/forms/milestoneForm';
import { getAgreementMilestones } from '../../rules/queries';
import type { Agreement, Milestone, MilestoneFields } from '../../rules/records';
import type { DispatchResult } from '../../storage/workspaceStore';
import { useForm, type Form } from '../useForm';

interface MilestoneEditor {
  form: Form<MilestoneFormValues, MilestoneFields>;
  amountHint: string;
  /** Current while typing, unlike the errors of `form`, which wait for a blur or a submit. */
  overTotalError: string | undefined;
  saveMilestone: (fields: MilestoneFields) => Promise<DispatchResult<undefined>>;
}

/** Edits `milestone`, or adds one to `agreement` when `milestone` is undefined. */
export function useMilestoneEditor(
  agreement: Agreement,
  milestone: Milestone | undefined,
): MilestoneEditor {
  const dispatch = useDispatch();
  const milestones = useWorkspace((workspace) => getAgreementMilestones(workspace, agreement.id));
  // Without this snapshot, a new milestone would count twice while the screen closes.
  const [milestonesBeforeSave, setMilestonesBeforeSave] = useState<readonly Milestone[]>();
  const context = {
    agreedAmount: agreement.amount,
    otherMilestones: (milestonesBeforeSave ?? milestones).filter(({ id }) => id !== milestone?.id),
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

  async function saveMilestone(fields: MilestoneFields): Promise<DispatchResult<undefined>> {
    setMilestonesBeforeSave(milestones);
    const result = milestone
      ? await dispatch(updateMilestone, { milestoneId: milestone.id, fields })
      : await dispatch(addMilestone, { agreementId: agreement.id, fields });
    if (!result.ok) setMilestonesBeforeSave(undefined);
    return result;
  }

  return {
    form,
    amountHint: formatAvailableAmount(context),
    overTotalError: getOverTotalError(form.values.amount, context),
    saveMilestone,
  };
}

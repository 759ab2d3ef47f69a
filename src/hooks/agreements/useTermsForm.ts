import type { TermsForm } from '../../components/terms/TermsSheet';
import { useNow } from '../../context/useNow';
import { useProfile } from '../../context/useProfile';
import { useWorkspace } from '../../context/WorkspaceContext';
import type { TermsInput } from '../../rules/agreements/termsRules';
import { getLocalDate } from '../../rules/dates';
import {
  parseTermsForm,
  type TermsContext,
  type TermsFormValues,
} from '../../rules/forms/termsForm';
import { formatErrorSummary, getPaymentMethodSuggestions } from '../../rules/forms/termsGuidance';
import type { FormDraftKey } from '../../storage/formDraftStore';
import { useForm, type Form } from '../useForm';

interface TermsFormOptions extends Omit<TermsContext, 'today'> {
  initialValues: TermsFormValues;
  draftKey: FormDraftKey;
}

export function useTermsForm({
  initialValues,
  draftKey,
  ...contextFields
}: TermsFormOptions): TermsForm & Form<TermsFormValues, TermsInput> {
  const profile = useProfile();
  const agreements = useWorkspace((workspace) => workspace.agreements);
  const context = { ...contextFields, today: getLocalDate(useNow()) };
  const form = useForm({
    initialValues,
    parse: (values) => parseTermsForm(values, context),
    draftKey,
    showsAllErrors: true,
  });
  const { result, values } = form;

  /** Except for the deadline, a term that is blank from the start has a warning, not an error. */
  const bindField: typeof form.bindField = (name, nextName) => {
    const { error, ...binding } = form.bindField(name, nextName);
    const isUnfilled = values[name] === '' && initialValues[name] === '';
    return isUnfilled && name !== 'deadline'
      ? { ...binding, warning: error }
      : { ...binding, error };
  };

  return {
    ...form,
    bindField,
    context,
    profileCurrency: profile.currency,
    paymentMethodSuggestions: getPaymentMethodSuggestions(agreements),
    errorSummary: result.ok ? undefined : formatErrorSummary(result.errors, values, context),
  };
}

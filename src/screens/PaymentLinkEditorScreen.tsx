import type { ReactNode } from 'react';
import { useShowToast } from '../components/feedback/ToastContext';
import FormScaffold from '../components/forms/FormScaffold';
import MissingRecordView from '../components/layout/MissingRecordView';
import PaymentLinkFormFields from '../components/profile/PaymentLinkFormFields';
import { useDispatch, useWorkspace } from '../context/WorkspaceContext';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useForm } from '../hooks/useForm';
import { useInitialFocus } from '../hooks/useInitialFocus';
import type { WorkspaceScreenProps } from '../navigation/routes';
import { findById } from '../rules/collections';
import { createPaymentLinkFormValues, parsePaymentLinkForm } from '../rules/forms/paymentLinkForm';
import { savePaymentLink } from '../rules/profile/profileRules';

export default function PaymentLinkEditorScreen({
  route,
}: WorkspaceScreenProps<'PaymentLinkEditor'>): ReactNode {
  const linkId = route.params?.linkId;
  const link = useWorkspace((workspace) => findById(workspace.paymentLinks, linkId));
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const closeScreen = useCloseScreen();
  const form = useForm({
    initialValues: createPaymentLinkFormValues(link),
    parse: parsePaymentLinkForm,
    draftKey: { form: 'paymentLink', recordId: linkId },
  });
  const isNewLink = linkId === undefined;
  useInitialFocus(form.focusField, isNewLink ? 'label' : undefined);

  function submitLink(): Promise<void> {
    if (!form.result.ok) {
      showToast({ message: 'Link not saved. Check the marked fields.', isError: true });
    }
    return form.submit({
      save: (fields) => dispatch(savePaymentLink, { linkId, fields }),
      onSaved: () => {
        closeScreen();
        showToast({ message: 'Link saved' });
      },
    });
  }

  if (!isNewLink && !link)
    return <MissingRecordView recordName="payment link" onBack={closeScreen} />;
  return (
    <FormScaffold
      title={isNewLink ? 'New payment link' : 'Edit payment link'}
      onBack={closeScreen}
      form={form}
      primaryAction={{ label: 'Save', onPress: submitLink }}
    >
      <PaymentLinkFormFields form={form} />
    </FormScaffold>
  );
}

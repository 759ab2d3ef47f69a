import type { ReactNode } from 'react';
import SegmentedField from '../components/fields/SegmentedField';
import TextField from '../components/fields/TextField';
import FormScaffold from '../components/forms/FormScaffold';
import MissingRecordView from '../components/layout/MissingRecordView';
import { createOptions } from '../components/ui/options';
import { useDispatch, useWorkspace } from '../context/WorkspaceContext';
import { useForm } from '../hooks/useForm';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { WorkspaceScreenProps } from '../navigation/routes';
import { addMessage } from '../rules/agreements/messageRules';
import { findById } from '../rules/collections';
import { EMPTY_MESSAGE_FIELDS, parseMessageForm } from '../rules/forms/messageForm';
import { MESSAGE_DIRECTION_LABELS } from '../rules/labels';
import { MESSAGE_DIRECTIONS } from '../rules/records';

const DIRECTION_OPTIONS = createOptions(MESSAGE_DIRECTIONS, MESSAGE_DIRECTION_LABELS);

export default function MessageEditorScreen({
  route,
}: WorkspaceScreenProps<'MessageEditor'>): ReactNode {
  const { agreementId } = route.params;
  const closeScreen = useCloseScreen();
  const agreement = useWorkspace((workspace) => findById(workspace.agreements, agreementId));
  const dispatch = useDispatch();
  const form = useForm({
    initialValues: EMPTY_MESSAGE_FIELDS,
    parse: parseMessageForm,
    draftKey: agreement && { form: 'message', gigId: agreement.gigId, recordId: agreementId },
  });

  function submitMessage(): Promise<void> {
    return form.submit({
      save: (fields) => dispatch(addMessage, { agreementId, fields }),
      onSaved: closeScreen,
    });
  }

  if (!agreement) return <MissingRecordView recordName="agreement" onBack={closeScreen} />;
  return (
    <FormScaffold
      title="Add message"
      onBack={closeScreen}
      form={form}
      primaryAction={{ label: 'Save', onPress: submitMessage }}
    >
      <SegmentedField
        label="Direction"
        options={DIRECTION_OPTIONS}
        {...form.bindField('direction')}
      />
      <TextField
        label="Message"
        lineCount={6}
        hint={`A note for your own records. Nothing is sent to ${agreement.counterparty}.`}
        {...form.bindField('body')}
      />
    </FormScaffold>
  );
}

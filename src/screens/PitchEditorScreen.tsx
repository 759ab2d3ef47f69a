import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useShowToast } from '../components/feedback/ToastContext';
import FormScaffold from '../components/forms/FormScaffold';
import MissingRecordView from '../components/layout/MissingRecordView';
import { useLocale } from '../components/LocaleContext';
import PitchFormFields from '../components/pitches/PitchFormFields';
import Typography from '../components/ui/Typography';
import { useNow } from '../context/useNow';
import { useProfile } from '../context/useProfile';
import { useDispatch, useWorkspace } from '../context/WorkspaceContext';
import { usePitchPaste } from '../hooks/pitches/usePitchPaste';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useForm } from '../hooks/useForm';
import type { WorkspaceScreenProps } from '../navigation/routes';
import { findById } from '../rules/collections';
import { getLocalDate } from '../rules/dates';
import { createPitchFormValues, parsePitchForm } from '../rules/forms/pitchForm';
import { formatBudget } from '../rules/moneyFormat';
import { addPitch, updatePitch } from '../rules/pitches/pitchRules';

export default function PitchEditorScreen({
  route,
}: WorkspaceScreenProps<'PitchEditor'>): ReactNode {
  const { gigId, pitchId } = route.params;
  const closeScreen = useCloseScreen();
  const gig = useWorkspace((workspace) => findById(workspace.gigs, gigId));
  const pitch = useWorkspace((workspace) => findById(workspace.pitches, pitchId));
  const profile = useProfile();
  const locale = useLocale();
  const now = useNow();
  const dispatch = useDispatch();
  const showToast = useShowToast();

  const format = { locale, currency: gig?.currency ?? profile.currency };
  const form = useForm({
    initialValues: createPitchFormValues({ pitch, format, now }),
    parse: (values) => parsePitchForm(values, { pitch, format, now }),
    draftKey: { form: 'pitch', gigId, recordId: pitchId },
    storesDefaults: pitchId === undefined,
  });
  const { paste, pasteFromClipboard, changeMessage } = usePitchPaste(form, format);

  function submitPitch(onSaved: () => void): Promise<void> {
    return form.submit<unknown>({
      save: (fields) =>
        pitchId
          ? dispatch(updatePitch, { pitchId, fields })
          : dispatch(addPitch, { gigId, fields }),
      onSaved: () => {
        Keyboard.dismiss();
        showToast({ message: 'Pitch saved' });
        onSaved();
      },
    });
  }

  function startNextPitch(): void {
    form.reset();
    form.focusField('direction');
  }

  if (!gig) return <MissingRecordView recordName="gig" onBack={closeScreen} />;
  if (pitchId !== undefined && !pitch) {
    return <MissingRecordView recordName="pitch" onBack={closeScreen} />;
  }
  return (
    <FormScaffold
      title={pitchId ? 'Edit pitch' : 'Add pitch'}
      onBack={closeScreen}
      form={form}
      primaryAction={{ label: 'Save', onPress: () => submitPitch(closeScreen) }}
      secondaryAction={
        pitchId
          ? undefined
          : { label: 'Save and add another', onPress: () => submitPitch(startNextPitch) }
      }
    >
      <Typography color="muted">
        {gig.title} · {formatBudget(gig, locale)}
      </Typography>
      <PitchFormFields
        form={form}
        format={format}
        displayName={profile.displayName}
        today={getLocalDate(now)}
        paste={paste}
        onPaste={pasteFromClipboard}
        onMessageChange={changeMessage}
      />
    </FormScaffold>
  );
}

import type { ReactNode } from 'react';
import ChipListField from '../components/fields/ChipListField';
import CurrencyField from '../components/fields/CurrencyField';
import TextField from '../components/fields/TextField';
import FormScaffold from '../components/forms/FormScaffold';
import { useProfile } from '../context/useProfile';
import { useDispatch } from '../context/WorkspaceContext';
import { useCloseScreen } from '../hooks/useCloseScreen';
import { useForm } from '../hooks/useForm';
import { createProfileFormValues, parseProfileForm } from '../rules/forms/profileForm';
import { LIMITS } from '../rules/limits';
import { updateProfile } from '../rules/profile/profileRules';

export default function ProfileEditorScreen(): ReactNode {
  const profile = useProfile();
  const dispatch = useDispatch();
  const closeScreen = useCloseScreen();
  const form = useForm({
    initialValues: createProfileFormValues(profile),
    parse: parseProfileForm,
    draftKey: { form: 'profile' },
  });

  function submitProfile(): Promise<void> {
    return form.submit({ save: (fields) => dispatch(updateProfile, fields), onSaved: closeScreen });
  }

  return (
    <FormScaffold
      title="Edit profile"
      onBack={closeScreen}
      form={form}
      primaryAction={{ label: 'Save', onPress: submitProfile }}
    >
      <TextField
        label="Display name"
        autoCapitalize="words"
        autoComplete="name"
        {...form.bindField('displayName', 'bio')}
      />
      <TextField label="Bio" lineCount={3} {...form.bindField('bio')} />
      <ChipListField
        label="Skills"
        hint={`Up to ${LIMITS.skillCount.max}, separated by commas`}
        itemLength={LIMITS.skill}
        {...form.bindField('skills')}
      />
      <CurrencyField
        label="Default currency"
        hint="New gigs start in this currency. Existing gigs keep theirs."
        {...form.bindField('currency')}
      />
    </FormScaffold>
  );
}

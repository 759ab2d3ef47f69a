import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';
import CurrencyField from '../components/fields/CurrencyField';
import TextField from '../components/fields/TextField';
import FormScaffold from '../components/forms/FormScaffold';
import { useLocale } from '../components/LocaleContext';
import Typography from '../components/ui/Typography';
import { useDispatch } from '../context/WorkspaceContext';
import { useForm } from '../hooks/useForm';
import type { WelcomeScreenProps } from '../navigation/routes';
import { getDefaultCurrency } from '../rules/currencies';
import { createProfileFormValues, parseProfileForm } from '../rules/forms/profileForm';
import { completeOnboarding } from '../rules/profile/profileRules';

export default function ProfileSetupScreen({
  navigation,
}: WelcomeScreenProps<'ProfileSetup'>): ReactNode {
  const dispatch = useDispatch();
  const currency = getDefaultCurrency(useLocale());
  const form = useForm({
    initialValues: createProfileFormValues({ displayName: '', bio: '', skills: [], currency }),
    parse: parseProfileForm,
    draftKey: { form: 'profileSetup' },
  });

  function submitProfile(): Promise<void> {
    return form.submit({
      save: (fields) => dispatch(completeOnboarding, fields),
      onSaved: () => Keyboard.dismiss(),
    });
  }

  return (
    <FormScaffold
      title="Your profile"
      onBack={navigation.goBack}
      form={form}
      primaryAction={{ label: 'Continue', onPress: submitProfile }}
    >
      <Typography color="muted">
        Your name goes on your own pitches, and new gigs start in your currency. You can change both
        later.
      </Typography>
      <TextField
        label="Display name"
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        onSubmitEditing={submitProfile}
        {...form.bindField('displayName')}
      />
      <CurrencyField label="Default currency" {...form.bindField('currency')} />
    </FormScaffold>
  );
}

import type { ReactNode } from 'react';
import FormScaffold from '../components/forms/FormScaffold';
import GigFormFields from '../components/gigs/GigFormFields';
import MissingRecordView from '../components/layout/MissingRecordView';
import { useLocale } from '../components/LocaleContext';
import { useProfile } from '../context/useProfile';
import { useWorkspace } from '../context/WorkspaceContext';
import { useSaveGig } from '../hooks/gigs/useSaveGig';
import { useActions } from '../hooks/useActions';
import { useForm } from '../hooks/useForm';
import { useInitialFocus } from '../hooks/useInitialFocus';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { WorkspaceScreenProps } from '../navigation/routes';
import { findById } from '../rules/collections';
import { createDefaultGigFields, createGigFormValues, parseGigForm } from '../rules/forms/gigForm';
import { isCurrencyLocked } from '../rules/gigs/gigRules';
import { publishGig } from '../rules/gigs/gigStatusRules';
import { getMostUsedTags } from '../search/tags';

export default function GigEditorScreen({
  navigation,
  route,
}: WorkspaceScreenProps<'GigEditor'>): ReactNode {
  const { gigId, focusField } = route.params ?? {};
  const closeScreen = useCloseScreen();
  const gig = useWorkspace((workspace) => findById(workspace.gigs, gigId));
  const tagSuggestions = useWorkspace((workspace) => getMostUsedTags(workspace.gigs));
  const profile = useProfile();
  const locale = useLocale();
  const saveGig = useSaveGig(gig);
  const { runAction } = useActions();

  const form = useForm({
    initialValues: createGigFormValues(gig ?? createDefaultGigFields(profile.currency), locale),
    parse: (values) => parseGigForm(values, locale),
    draftKey: { form: 'gig', gigId },
    storesDefaults: gigId === undefined,
    readOnlyValues: gig && isCurrencyLocked(gig) ? { currency: gig.currency } : undefined,
  });
  useInitialFocus(form.focusField, focusField);

  // Publishing is a second save, so the gig remains a draft when the plan limit blocks it.
  function submitGig({ shouldPublish }: { shouldPublish: boolean }): Promise<void> {
    return form.submit({
      save: saveGig,
      onSaved: ({ value: savedGigId }) => {
        if (gig) closeScreen();
        else if (navigation.isFocused()) navigation.replace('GigDetail', { gigId: savedGigId });
        if (shouldPublish)
          void runAction(publishGig, { gigId: savedGigId }, { message: 'Gig published' });
      },
    });
  }

  if (gigId !== undefined && !gig)
    return <MissingRecordView recordName="gig" onBack={closeScreen} />;

  const isDraft = !gig || gig.status === 'draft';
  return (
    <FormScaffold
      title={gig ? 'Edit gig' : 'New gig'}
      onBack={closeScreen}
      form={form}
      primaryAction={{
        label: isDraft ? 'Publish' : 'Save',
        onPress: () => submitGig({ shouldPublish: isDraft }),
      }}
      secondaryAction={
        isDraft
          ? { label: 'Save as Draft', onPress: () => submitGig({ shouldPublish: false }) }
          : undefined
      }
    >
      <GigFormFields
        form={form}
        isNewGig={!gig}
        isCurrencyLocked={gig !== undefined && isCurrencyLocked(gig)}
        tagSuggestions={tagSuggestions}
      />
    </FormScaffold>
  );
}

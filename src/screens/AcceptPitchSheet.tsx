import type { ReactNode } from 'react';
import { useLocale } from '../components/LocaleContext';
import TermsSheet from '../components/terms/TermsSheet';
import { useNow } from '../context/useNow';
import { useDispatch, useWorkspace } from '../context/WorkspaceContext';
import { useTermsForm } from '../hooks/agreements/useTermsForm';
import { useActions } from '../hooks/useActions';
import { useOpenPremium } from '../hooks/useOpenPremium';
import { acceptPitch } from '../rules/agreements/termsRules';
import { createTermsFormValuesFromPitch } from '../rules/forms/termsForm';
import { formatAcceptanceSummary, getDeadlineSuggestion } from '../rules/forms/termsGuidance';
import { getGigPitches } from '../rules/queries';
import type { Gig, Pitch } from '../rules/records';

interface Props {
  pitch: Pitch;
  gig: Gig;
  onClose: () => void;
}

export default function AcceptPitchSheet({ pitch, gig, onClose }: Props): ReactNode {
  const gigPitches = useWorkspace((workspace) => getGigPitches(workspace, gig.id));
  const now = useNow();
  const dispatch = useDispatch();
  const openPremium = useOpenPremium();
  const { showUndoToast } = useActions();
  const format = { locale: useLocale(), currency: gig.currency };

  const form = useTermsForm({
    initialValues: createTermsFormValuesFromPitch(pitch, gig, format),
    draftKey: { form: 'acceptPitch', gigId: gig.id, recordId: pitch.id },
    applicantName: pitch.direction === 'incoming' ? pitch.applicantName : undefined,
    savedMilestones: [],
    format,
  });

  function confirmTerms(): Promise<void> {
    return form.submit({
      save: async (terms) => {
        const result = await dispatch(acceptPitch, { ...terms, pitchId: pitch.id });
        if (result.ok || result.error.code !== 'active_gig_limit') return result;
        openPremium();
        return undefined;
      },
      onSaved: ({ change }) => {
        onClose();
        showUndoToast('Agreement created', change, form.storeDraft);
      },
    });
  }

  return (
    <TermsSheet
      title="Agree terms"
      summary={formatAcceptanceSummary(pitch, gig, gigPitches)}
      form={form}
      deadlineSuggestion={getDeadlineSuggestion(pitch.days, now, format.locale)}
      primaryAction={{ label: 'Confirm', onPress: confirmTerms }}
      onClose={onClose}
    />
  );
}

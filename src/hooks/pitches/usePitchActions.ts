import { useMemo } from 'react';
import { useLocale } from '../../components/LocaleContext';
import type { PitchActions } from '../../components/pitches/pitchActions';
import { useProfile } from '../../context/useProfile';
import { declinePitch, reopenPitch, setPitchShortlisted } from '../../rules/pitches/pitchRules';
import type { Id } from '../../rules/records';
import { formatDeclineText, formatFollowUpText } from '../../rules/shareText';
import { useOpenGigAgreement } from '../gigs/useOpenGigAgreement';
import { useActions } from '../useActions';
import { useTextSharing } from '../useTextSharing';
import { useWorkspaceNavigation } from '../useWorkspaceNavigation';

/** The result is stable while `openAcceptSheet` is, so an unchanged row does not re-render. */
export function usePitchActions(openAcceptSheet: (pitchId: Id) => void): PitchActions {
  const navigation = useWorkspaceNavigation();
  const locale = useLocale();
  const { displayName } = useProfile();
  const { runAction } = useActions();
  const { openShareDialog } = useTextSharing();
  const openGigAgreement = useOpenGigAgreement();

  return useMemo<PitchActions>(
    () => ({
      openPitch: ({ id }) => navigation.navigate('PitchDetail', { pitchId: id }),
      editPitch: ({ id, gigId }) => navigation.navigate('PitchEditor', { gigId, pitchId: id }),
      toggleShortlist: ({ id, shortlisted }) =>
        runAction(setPitchShortlisted, { pitchId: id, shortlisted: !shortlisted }),
      acceptPitch: ({ id }) => openAcceptSheet(id),
      declinePitch: ({ id, applicantName }) =>
        runAction(
          declinePitch,
          { pitchId: id },
          { message: `Declined the pitch from ${applicantName}`, canUndo: true },
        ),
      reopenPitch: ({ id }) =>
        runAction(reopenPitch, { pitchId: id }, { message: 'Pitch reopened' }),
      openAgreement: ({ gigId }) => openGigAgreement(gigId),
      shareDecline: (pitch, gig) =>
        openShareDialog('Courteous decline', formatDeclineText(gig, pitch, displayName)),
      shareFollowUp: (pitch, gig) =>
        openShareDialog('Follow up', formatFollowUpText(gig, pitch, locale)),
    }),
    [
      navigation,
      locale,
      displayName,
      runAction,
      openGigAgreement,
      openAcceptSheet,
      openShareDialog,
    ],
  );
}

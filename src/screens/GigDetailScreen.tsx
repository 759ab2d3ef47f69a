import type { ReactNode } from 'react';
import CoachPanel from '../components/gigs/CoachPanel';
import GigDetailFooter from '../components/gigs/GigDetailFooter';
import GigDetailHeader from '../components/gigs/GigDetailHeader';
import GigSummary from '../components/gigs/GigSummary';
import MissingRecordView from '../components/layout/MissingRecordView';
import ScreenScaffold from '../components/layout/ScreenScaffold';
import PitchList from '../components/pitches/PitchList';
import { useNow } from '../context/useNow';
import { useAcceptPitchSheet } from '../hooks/agreements/useAcceptPitchSheet';
import { useCoach } from '../hooks/gigs/useCoach';
import { useGigActions } from '../hooks/gigs/useGigActions';
import { usePitchActions } from '../hooks/pitches/usePitchActions';
import { useRecordWorkspace } from '../hooks/useRecordWorkspace';
import type { WorkspaceScreenProps } from '../navigation/routes';
import { findById } from '../rules/collections';
import { getGigPitches } from '../rules/queries';
import AcceptPitchSheet from './AcceptPitchSheet';

export default function GigDetailScreen({
  navigation,
  route,
}: WorkspaceScreenProps<'GigDetail'>): ReactNode {
  const { gigId } = route.params;
  const { workspace, retainWorkspace } = useRecordWorkspace('gigs', gigId);
  const gig = findById(workspace.gigs, gigId);
  const pitches = getGigPitches(workspace, gigId);
  const now = useNow();
  const coach = useCoach(workspace, gigId, now);
  const { selectedPitch, openSheet, closeSheet } = useAcceptPitchSheet();
  const { gigActions, isSaving } = useGigActions(gigId, retainWorkspace);
  const pitchActions = usePitchActions(openSheet);

  if (!gig) return <MissingRecordView recordName="gig" onBack={navigation.goBack} />;
  return (
    <ScreenScaffold
      header={
        <GigDetailHeader status={gig.status} actions={gigActions} onBack={navigation.goBack} />
      }
      footer={<GigDetailFooter status={gig.status} actions={gigActions} isSaving={isSaving} />}
      overlay={
        selectedPitch && (
          <AcceptPitchSheet
            key={selectedPitch.id}
            pitch={selectedPitch}
            gig={gig}
            onClose={closeSheet}
          />
        )
      }
    >
      <PitchList gig={gig} pitches={pitches} now={now} actions={pitchActions}>
        <GigSummary gig={gig} now={now} onTagPress={gigActions.searchTag} />
        <CoachPanel
          prompts={coach.prompts}
          isCollapsible={pitches.length > 0}
          onOpen={coach.openTarget}
          onDismiss={coach.dismissPrompt}
        />
      </PitchList>
    </ScreenScaffold>
  );
}

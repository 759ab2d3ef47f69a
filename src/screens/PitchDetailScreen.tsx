import type { ReactNode } from 'react';
import MissingRecordView from '../components/layout/MissingRecordView';
import ScreenScaffold from '../components/layout/ScreenScaffold';
import ScrollBody from '../components/layout/ScrollBody';
import PitchDetailFooter from '../components/pitches/PitchDetailFooter';
import PitchDetailHeader from '../components/pitches/PitchDetailHeader';
import PitchReplyButton from '../components/pitches/PitchReplyButton';
import PitchSummary from '../components/pitches/PitchSummary';
import PitchTextCard from '../components/pitches/PitchTextCard';
import IconButton from '../components/ui/IconButton';
import { useNow } from '../context/useNow';
import { useAcceptPitchSheet } from '../hooks/agreements/useAcceptPitchSheet';
import { usePitchActions } from '../hooks/pitches/usePitchActions';
import { useActions } from '../hooks/useActions';
import { useRecordWorkspace } from '../hooks/useRecordWorkspace';
import { useTextSharing } from '../hooks/useTextSharing';
import { useCloseScreen } from '../hooks/useCloseScreen';
import type { WorkspaceScreenProps } from '../navigation/routes';
import { findById } from '../rules/collections';
import { deletePitch } from '../rules/pitches/pitchRules';
import AcceptPitchSheet from './AcceptPitchSheet';

export default function PitchDetailScreen({
  route,
}: WorkspaceScreenProps<'PitchDetail'>): ReactNode {
  const { pitchId } = route.params;
  const closeScreen = useCloseScreen();
  const { workspace, retainWorkspace } = useRecordWorkspace('pitches', pitchId);
  const pitch = findById(workspace.pitches, pitchId);
  const gig = findById(workspace.gigs, pitch?.gigId);
  const now = useNow();
  const { runAction } = useActions();
  const { copyText } = useTextSharing();
  const { selectedPitch, openSheet, closeSheet } = useAcceptPitchSheet();
  const actions = usePitchActions(openSheet);

  function removePitch(): void {
    retainWorkspace();
    void runAction(
      deletePitch,
      { pitchId },
      { message: 'Pitch deleted', canUndo: true, onSuccess: closeScreen },
    );
  }

  if (!pitch || !gig) return <MissingRecordView recordName="pitch" onBack={closeScreen} />;
  return (
    <ScreenScaffold
      header={
        <PitchDetailHeader
          pitch={pitch}
          gig={gig}
          actions={actions}
          onBack={closeScreen}
          onDelete={removePitch}
        />
      }
      footer={<PitchDetailFooter pitch={pitch} gig={gig} actions={actions} />}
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
      <ScrollBody>
        <PitchSummary pitch={pitch} gig={gig} now={now} />
        <PitchTextCard
          title="Contact note"
          text={pitch.contactNote}
          action={
            <IconButton
              icon="content-copy"
              color="primary"
              label="Copy contact"
              onPress={() => copyText(pitch.contactNote)}
            />
          }
        />
        <PitchTextCard title="Message" text={pitch.message} />
        <PitchTextCard title="Private note" text={pitch.privateNote} />
        <PitchReplyButton pitch={pitch} gig={gig} actions={actions} />
      </ScrollBody>
    </ScreenScaffold>
  );
}

import type { ReactNode } from 'react';
import type { GigStatus } from '../../rules/records';
import { layout } from '../../theme/layout';
import ButtonRow from '../layout/ButtonRow';
import ActionButton from '../ui/ActionButton';
import type { GigActions } from './gigActions';

interface Props {
  status: GigStatus;
  actions: GigActions;
  isSaving: boolean;
}

export default function GigDetailFooter({ status, actions, isSaving }: Props): ReactNode {
  switch (status) {
    case 'draft':
      return (
        <ButtonRow>
          <ActionButton
            variant="tonal"
            icon="plus"
            label="Add pitch"
            onPress={actions.addPitch}
            style={layout.grow}
          />
          <ActionButton
            label="Publish"
            isBusy={isSaving}
            onPress={actions.publishGig}
            style={layout.grow}
          />
        </ButtonRow>
      );
    case 'active':
      return <ActionButton icon="plus" label="Add pitch" onPress={actions.addPitch} />;
    case 'agreed':
    case 'completed':
      return (
        <ActionButton
          icon="handshake-outline"
          label="View agreement"
          onPress={actions.openAgreement}
        />
      );
    case 'archived':
      return (
        <ActionButton
          icon="archive-arrow-up-outline"
          label="Restore"
          isBusy={isSaving}
          onPress={actions.restoreGig}
        />
      );
  }
}

import { useState, type ReactNode } from 'react';
import type { GigStatus } from '../../rules/records';
import MenuDialog from '../dialogs/MenuDialog';
import ScreenHeader from '../layout/ScreenHeader';
import IconButton from '../ui/IconButton';
import type { MenuItem } from '../ui/MenuRow';
import type { GigActions } from './gigActions';

interface Props {
  status: GigStatus;
  actions: GigActions;
  onBack: () => void;
}

function createMenuItems(status: GigStatus, actions: GigActions): MenuItem[] {
  return [
    { label: 'Duplicate as draft', icon: 'content-duplicate', onPress: actions.duplicateGig },
    { label: 'Share as text', icon: 'share-variant-outline', onPress: actions.shareGig },
    status === 'archived'
      ? { label: 'Restore', icon: 'archive-arrow-up-outline', onPress: actions.restoreGig }
      : { label: 'Archive', icon: 'archive-outline', onPress: actions.archiveGig },
    { label: 'Delete', icon: 'trash-can-outline', isDestructive: true, onPress: actions.deleteGig },
  ];
}

export default function GigDetailHeader({ status, actions, onBack }: Props): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <ScreenHeader
        onBack={onBack}
        actions={
          <>
            <IconButton icon="pencil-outline" label="Edit" onPress={actions.editGig} />
            <IconButton
              icon="dots-vertical"
              label="More actions"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      {isMenuOpen && (
        <MenuDialog
          title="More actions"
          items={createMenuItems(status, actions)}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import EmptyState from '../feedback/EmptyState';
import ScreenHeader from '../layout/ScreenHeader';
import ScreenScaffold from '../layout/ScreenScaffold';
import ScrollBody from '../layout/ScrollBody';
import ActionButton from '../ui/ActionButton';

interface Props {
  description: string;
  isRestoring: boolean;
  onRestore: () => void;
  onManage: () => void;
  onBack: () => void;
}

/** Replaces the offers for a user who already has Premium. */
export default function SubscribedView({
  description,
  isRestoring,
  onRestore,
  onManage,
  onBack,
}: Props): ReactNode {
  return (
    <ScreenScaffold
      header={<ScreenHeader title="Premium" onBack={onBack} />}
      footer={<ActionButton label="Done" onPress={onBack} />}
    >
      <ScrollBody>
        <EmptyState icon="check-decagram-outline" title="You have Premium" message={description}>
          <ActionButton variant="tonal" label="Manage subscription" onPress={onManage} />
          <ActionButton
            variant="text"
            label="Restore Purchases"
            isBusy={isRestoring}
            onPress={onRestore}
          />
        </EmptyState>
      </ScrollBody>
    </ScreenScaffold>
  );
}

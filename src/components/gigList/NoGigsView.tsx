import type { ReactNode } from 'react';
import EmptyState from '../feedback/EmptyState';
import ScreenHeader from '../layout/ScreenHeader';
import ScreenScaffold from '../layout/ScreenScaffold';
import ScrollBody from '../layout/ScrollBody';
import ActionButton from '../ui/ActionButton';
import NewGigButton from './NewGigButton';

/** Replaces the gig list while the workspace has no gigs. */
export default function NoGigsView({ onCreate }: { onCreate: () => void }): ReactNode {
  return (
    <ScreenScaffold header={<ScreenHeader title="Gigs" />}>
      <ScrollBody>
        <EmptyState
          icon="briefcase-outline"
          title="No gigs yet"
          message="Add work that you want done, or work that you’re pitching for. A title is enough to start."
        >
          <ActionButton variant="tonal" icon="plus" label="Create" onPress={onCreate} />
        </EmptyState>
      </ScrollBody>
      <NewGigButton onPress={onCreate} />
    </ScreenScaffold>
  );
}

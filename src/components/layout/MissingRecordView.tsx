import type { ReactNode } from 'react';
import EmptyState from '../feedback/EmptyState';
import ActionButton from '../ui/ActionButton';
import ScreenHeader from './ScreenHeader';
import ScreenScaffold from './ScreenScaffold';
import ScrollBody from './ScrollBody';

interface Props {
  /** The user-facing record type, such as `gig`. */
  recordName: string;
  onBack: () => void;
}

/** Replaces a screen whose route parameters refer to a deleted record. */
export default function MissingRecordView({ recordName, onBack }: Props): ReactNode {
  return (
    <ScreenScaffold header={<ScreenHeader onBack={onBack} />}>
      <ScrollBody>
        <EmptyState
          tone="neutral"
          icon="file-question-outline"
          title={`This ${recordName} is gone`}
          message="It is no longer on this device."
        >
          <ActionButton label="Go back" onPress={onBack} />
        </EmptyState>
      </ScrollBody>
    </ScreenScaffold>
  );
}

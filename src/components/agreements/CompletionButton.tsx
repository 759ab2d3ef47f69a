import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../rules/englishText';
import type { Milestone } from '../../rules/records';
import ActionButton from '../ui/ActionButton';
import Typography from '../ui/Typography';

interface Props {
  milestones: readonly Milestone[];
  onPress: () => void;
}

/** Disabled, with the reason above it, until every milestone is done. */
export default function CompletionButton({ milestones, onPress }: Props): ReactNode {
  const remainingCount = milestones.filter(({ done }) => !done).length;
  return (
    <>
      {remainingCount > 0 && (
        <Typography variant="caption" color="muted" style={styles.reason}>
          {formatCount(remainingCount, 'milestone')} still to do
        </Typography>
      )}
      <ActionButton label="Mark completed" isDisabled={remainingCount > 0} onPress={onPress} />
    </>
  );
}

const styles = StyleSheet.create({
  reason: { textAlign: 'center' },
});

import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { findById } from '../../rules/collections';
import type { CurrencyCode, Id, Milestone, Timestamp } from '../../rules/records';
import { spacing } from '../../theme/tokens';
import MenuDialog from '../dialogs/MenuDialog';
import SortableList from '../sortableList/SortableList';
import type { MenuItem } from '../ui/MenuRow';
import SurfaceCard from '../ui/SurfaceCard';
import DetailSection from './DetailSection';
import MilestoneProgressBar from './MilestoneProgressBar';
import MilestoneRow from './MilestoneRow';

export interface MilestoneActions {
  openEditor: () => void;
  toggleDone: (milestone: Milestone) => void;
  moveToIndex: (milestone: Milestone, toIndex: number) => Promise<void>;
  listMenuItems: (milestone: Milestone) => MenuItem[];
}

interface Props {
  milestones: readonly Milestone[];
  currency: CurrencyCode;
  now: Timestamp;
  isEditable: boolean;
  actions: MilestoneActions;
}

export default function MilestoneSection({
  milestones,
  currency,
  now,
  isEditable,
  actions,
}: Props): ReactNode {
  const [menuMilestoneId, setMenuMilestoneId] = useState<Id>();
  const menuMilestone = findById(milestones, menuMilestoneId);

  function renderMilestone(milestone: Milestone): ReactNode {
    return (
      <MilestoneRow
        key={milestone.id}
        milestone={milestone}
        currency={currency}
        now={now}
        isEditable={isEditable}
        onToggleDone={() => actions.toggleDone(milestone)}
        onOpenMenu={() => setMenuMilestoneId(milestone.id)}
      />
    );
  }

  return (
    <DetailSection
      title="Milestones"
      action={
        isEditable
          ? { icon: 'plus', label: 'Add milestone', onPress: actions.openEditor }
          : undefined
      }
    >
      <SurfaceCard contentStyle={styles.card}>
        <View style={styles.progress}>
          <MilestoneProgressBar milestones={milestones} />
        </View>
        {isEditable && milestones.length > 1 ? (
          <SortableList
            items={milestones}
            renderItem={renderMilestone}
            onMove={actions.moveToIndex}
          />
        ) : (
          milestones.map(renderMilestone)
        )}
      </SurfaceCard>
      {menuMilestone && (
        <MenuDialog
          title={menuMilestone.title}
          items={actions.listMenuItems(menuMilestone)}
          onDismiss={() => setMenuMilestoneId(undefined)}
        />
      )}
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, gap: 0 },
  progress: { padding: spacing.md },
});

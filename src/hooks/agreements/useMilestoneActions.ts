import type { MilestoneActions } from '../../components/agreements/MilestoneSection';
import type { MenuItem } from '../../components/ui/MenuRow';
import {
  deleteMilestone,
  moveMilestone,
  setMilestoneDone,
} from '../../rules/agreements/milestoneRules';
import type { Id, Milestone } from '../../rules/records';
import { useActions } from '../useActions';
import { useWorkspaceNavigation } from '../useWorkspaceNavigation';

export function useMilestoneActions(
  agreementId: Id,
  milestones: readonly Milestone[],
): MilestoneActions {
  const navigation = useWorkspaceNavigation();
  const { runAction } = useActions();

  /** The alternative to dragging. The toast announces the result to screen readers. */
  function listMoveItems(milestoneId: Id): MenuItem[] {
    const index = milestones.findIndex(({ id }) => id === milestoneId);
    const moves = [
      { label: 'Move up', icon: 'arrow-up', toIndex: index - 1 },
      { label: 'Move down', icon: 'arrow-down', toIndex: index + 1 },
    ] as const;
    return moves
      .filter(({ toIndex }) => toIndex >= 0 && toIndex < milestones.length)
      .map(({ label, icon, toIndex }) => {
        const message = `Moved to position ${toIndex + 1} of ${milestones.length}`;
        return {
          label,
          icon,
          onPress: () => runAction(moveMilestone, { milestoneId, toIndex }, { message }),
        };
      });
  }

  function listMenuItems({ id: milestoneId }: Milestone): MenuItem[] {
    return [
      {
        label: 'Edit',
        icon: 'pencil-outline',
        onPress: () => navigation.navigate('MilestoneEditor', { agreementId, milestoneId }),
      },
      ...listMoveItems(milestoneId),
      {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: () =>
          runAction(
            deleteMilestone,
            { milestoneId },
            { message: 'Milestone deleted', canUndo: true },
          ),
      },
    ];
  }

  return {
    openEditor: () => navigation.navigate('MilestoneEditor', { agreementId }),
    toggleDone: ({ id, done }) => runAction(setMilestoneDone, { milestoneId: id, done: !done }),
    moveToIndex: ({ id }, toIndex) => runAction(moveMilestone, { milestoneId: id, toIndex }),
    listMenuItems,
  };
}

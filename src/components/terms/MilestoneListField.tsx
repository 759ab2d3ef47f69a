import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  appendMilestoneRow,
  getMilestoneRows,
  replaceMilestoneRow,
  type MilestoneChanges,
  type MilestoneContext,
  type MilestoneRow,
} from '../../rules/forms/milestoneChanges';
import { SPLIT_COUNTS, type SplitCount } from '../../rules/forms/milestoneSplit';
import { formatAssignedAmount } from '../../rules/forms/termsGuidance';
import { formatCount } from '../../rules/englishText';
import { layout } from '../../theme/layout';
import { useDialogs } from '../dialogs/DialogContext';
import FieldFrame from '../fields/FieldFrame';
import type { FieldBinding } from '../forms/formTypes';
import ChipButton from '../ui/ChipButton';
import MilestoneRowEditor from './MilestoneRowEditor';

interface Props extends FieldBinding<MilestoneChanges> {
  context: MilestoneContext;
}

export default function MilestoneListField({
  ref,
  value: changes,
  onChange,
  error,
  context,
}: Props): ReactNode {
  const { requestConfirmation } = useDialogs();
  const [expandedKey, setExpandedKey] = useState<string>();
  const rows = getMilestoneRows(changes, context);
  // A split assigns the whole amount, so saved milestones would exceed the total.
  const showsSplitChips = changes.splitCount !== null || !rows.some((row) => row.savedMilestone);

  async function toggleSplit(splitCount: SplitCount): Promise<void> {
    if (changes.additions.length > 0) {
      const isConfirmed = await requestConfirmation({
        title: `Split in ${splitCount}?`,
        message: `This replaces the ${formatCount(changes.additions.length, 'milestone')} you have here.`,
        confirmLabel: 'Replace',
      });
      if (!isConfirmed) return;
    }
    setExpandedKey(undefined);
    onChange({
      ...changes,
      splitCount: splitCount === changes.splitCount ? null : splitCount,
      additions: [],
    });
  }

  function addRow(): void {
    const nextChanges = appendMilestoneRow(changes, context);
    setExpandedKey(getMilestoneRows(nextChanges, context).at(-1)?.key);
    onChange(nextChanges);
  }

  function removeRow(row: MilestoneRow): void {
    setExpandedKey(undefined);
    onChange(replaceMilestoneRow(changes, row, null, context));
  }

  return (
    <FieldFrame ref={ref} error={error} hint={formatAssignedAmount(rows, context)}>
      <View>
        <View style={layout.wrapRow}>
          {showsSplitChips &&
            SPLIT_COUNTS.map((splitCount) => (
              <ChipButton
                key={splitCount}
                label={`Split in ${splitCount}`}
                isSelected={splitCount === changes.splitCount}
                onPress={() => toggleSplit(splitCount)}
              />
            ))}
          <ChipButton icon="plus" label="Add milestone" onPress={addRow} />
        </View>
        {rows.map((row, index) => (
          <MilestoneRowEditor
            key={row.key}
            row={row}
            name={row.values.title.trim() || `Milestone ${index + 1}`}
            context={context}
            isExpanded={row.key === expandedKey}
            onToggle={() => setExpandedKey(row.key === expandedKey ? undefined : row.key)}
            onChange={(values) => onChange(replaceMilestoneRow(changes, row, values, context))}
            onRemove={() => removeRow(row)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

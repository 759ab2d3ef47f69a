import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MilestoneContext, MilestoneRow } from '../../rules/forms/milestoneChanges';
import { getDueDateWarning, type MilestoneFormValues } from '../../rules/forms/milestoneForm';
import { validateMilestoneRow } from '../../rules/forms/termsForm';
import { getFirstError } from '../../rules/validation';
import { colors, spacing } from '../../theme/tokens';
import AmountField from '../fields/AmountField';
import { getAmountFieldWidth } from '../fields/amountFieldSize';
import DateField from '../fields/DateField';
import FieldFrame from '../fields/FieldFrame';
import FieldRow from '../fields/FieldRow';
import TextField from '../fields/TextField';
import type { FieldBinding } from '../forms/formTypes';
import ActionButton from '../ui/ActionButton';
import MilestoneSummaryButton from './MilestoneSummaryButton';

interface Props {
  row: MilestoneRow;
  /** The title, or a placeholder while the title is blank. */
  name: string;
  context: MilestoneContext;
  isExpanded: boolean;
  onToggle: () => void;
  onChange: (values: MilestoneFormValues) => void;
  onRemove: () => void;
}

export default function MilestoneRowEditor({
  row,
  name,
  context,
  isExpanded,
  onToggle,
  onChange,
  onRemove,
}: Props): ReactNode {
  const { format, deadline, today } = context;
  const errors = validateMilestoneRow(row, format);
  const warning = getDueDateWarning(row.values.dueDate, deadline);
  const summaryNotes = isExpanded ? {} : { error: getFirstError(errors), warning };
  const hasSummaryNote = Object.values(summaryNotes).some(Boolean);

  function bindField(fieldName: keyof MilestoneFormValues): FieldBinding<string> {
    return {
      value: row.values[fieldName],
      error: errors[fieldName],
      onChange: (value) => {
        // AmountField reports its text again on blur, which must not end a split.
        if (value !== row.values[fieldName]) onChange({ ...row.values, [fieldName]: value });
      },
    };
  }

  return (
    <View style={[styles.row, hasSummaryNote && styles.rowWithNote]}>
      <FieldFrame {...summaryNotes}>
        <MilestoneSummaryButton
          row={row}
          name={name}
          format={format}
          isExpanded={isExpanded}
          onPress={onToggle}
        />
      </FieldFrame>
      {isExpanded && (
        <View style={styles.fields}>
          <TextField
            label="Milestone title"
            autoFocus={row.values.title === ''}
            {...bindField('title')}
          />
          <FieldRow fieldWidth={getAmountFieldWidth([row.values.amount], format)}>
            <AmountField
              label="Amount"
              accessibilityLabel="Milestone amount"
              currency={format.currency}
              {...bindField('amount')}
            />
            <DateField label="Due date" today={today} warning={warning} {...bindField('dueDate')} />
          </FieldRow>
          <ActionButton
            isCompact
            isFlush
            variant="dangerText"
            icon="trash-can-outline"
            label="Remove"
            accessibilityLabel={`Remove ${name}`}
            onPress={onRemove}
            style={styles.removeButton}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, borderBottomColor: colors.border },
  rowWithNote: { paddingBottom: spacing.sm },
  fields: { gap: spacing.sm, paddingTop: spacing.sm },
  removeButton: { alignSelf: 'flex-end' },
});

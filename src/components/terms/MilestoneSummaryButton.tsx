import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../rules/dateFormat';
import { parseOptionalAmount } from '../../rules/forms/amountInput';
import type { MilestoneRow } from '../../rules/forms/milestoneChanges';
import type { MoneyFormat } from '../../rules/money';
import { formatMoney } from '../../rules/moneyFormat';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import GlyphIcon from '../ui/GlyphIcon';
import TouchTarget from '../ui/TouchTarget';
import Typography from '../ui/Typography';

interface Props {
  row: MilestoneRow;
  name: string;
  format: MoneyFormat;
  isExpanded: boolean;
  onPress: () => void;
}

function formatRowStatus({ values, savedMilestone }: MilestoneRow, locale: string): string {
  if (savedMilestone?.done) return 'Done';
  return values.dueDate === '' ? '' : `Due ${formatDate(values.dueDate, locale)}`;
}

export default function MilestoneSummaryButton({
  row,
  name,
  format,
  isExpanded,
  onPress,
}: Props): ReactNode {
  const { amount } = parseOptionalAmount(row.values.amount, format);
  const amountText = amount === null ? '' : formatMoney(amount, format);
  const statusText = formatRowStatus(row, format.locale);
  return (
    <TouchTarget
      aria-label={[`Edit ${name}`, amountText, statusText].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[layout.row, styles.button]}
    >
      <View style={[layout.fill, layout.spreadRow]}>
        <View style={layout.shrink}>
          <Typography>{name}</Typography>
          {statusText !== '' && (
            <Typography variant="caption" color="muted">
              {statusText}
            </Typography>
          )}
        </View>
        <Typography variant="label" style={layout.shrink}>
          {amountText}
        </Typography>
      </View>
      <GlyphIcon name={isExpanded ? 'chevron-up' : 'pencil-outline'} />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: { paddingVertical: spacing.xs },
});

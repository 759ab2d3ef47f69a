import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { splitByPercentage } from '../../rules/amounts';
import { parsePercentage } from '../../rules/forms/termsForm';
import type { MoneyFormat } from '../../rules/money';
import { formatMoney } from '../../rules/moneyFormat';
import type { Amount } from '../../rules/records';
import { spacing } from '../../theme/tokens';
import FieldRow from '../fields/FieldRow';
import TextField from '../fields/TextField';
import type { FieldBinding } from '../forms/formTypes';
import Typography from '../ui/Typography';

interface Props extends FieldBinding<string> {
  /** The agreed amount. Null while its field is blank or invalid. */
  amount: Amount | null;
  format: MoneyFormat;
}

/** The upfront percentage, beside the two sums that it gives. */
export default function UpfrontField({ amount, format, ...binding }: Props): ReactNode {
  const sums =
    amount !== null && binding.error === undefined
      ? splitByPercentage(amount, parsePercentage(binding.value), format.currency)
      : undefined;
  return (
    <FieldRow>
      <TextField label="Upfront percentage" inputMode="numeric" suffix="%" {...binding} />
      {sums && (
        <View style={styles.sums}>
          <Typography variant="label">{formatMoney(sums.upfront, format)} upfront</Typography>
          <Typography color="muted">{formatMoney(sums.remainder, format)} on completion</Typography>
        </View>
      )}
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  sums: { flexGrow: 1, justifyContent: 'center', paddingTop: spacing.xs },
});

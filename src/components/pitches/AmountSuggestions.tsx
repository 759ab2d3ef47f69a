import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { MoneyFormat } from '../../rules/money';
import { formatAmountInput, formatMoney } from '../../rules/moneyFormat';
import type { PitchTextReading } from '../../rules/pitchText';
import { layout } from '../../theme/layout';
import ChipButton from '../ui/ChipButton';
import Typography from '../ui/Typography';

interface Props {
  reading: PitchTextReading;
  format: MoneyFormat;
  priceText: string;
  onSelect: (priceText: string) => void;
}

/** Offers every amount in the message that is not already in the price field. */
export default function AmountSuggestions({
  reading: { price, otherAmounts },
  format,
  priceText,
  onSelect,
}: Props): ReactNode {
  const mentions = price === undefined ? otherAmounts : [{ amount: price }, ...otherAmounts];
  const suggestions = mentions.filter(
    ({ amount }) => formatAmountInput(amount, format) !== priceText,
  );
  if (suggestions.length === 0) return null;

  return (
    <View style={layout.wrapRow}>
      <Typography variant="caption" color="muted">
        Also in the message
      </Typography>
      {suggestions.map(({ amount, label }) => {
        const text = [formatMoney(amount, format), label].filter(Boolean).join(' ');
        return (
          <ChipButton
            key={text}
            variant="tonal"
            label={text}
            accessibilityLabel={`Use ${text} as the price`}
            onPress={() => onSelect(formatAmountInput(amount, format))}
          />
        );
      })}
    </View>
  );
}

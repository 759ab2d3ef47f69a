import type { ReactNode } from 'react';
import { View } from 'react-native';
import { layout } from '../../theme/layout';
import TextField from '../fields/TextField';
import type { FieldBinding } from '../forms/formTypes';
import ChipButton from '../ui/ChipButton';

interface Props extends FieldBinding<string> {
  suggestions: readonly string[];
}

export default function PaymentMethodField({ suggestions, ...binding }: Props): ReactNode {
  return (
    <View style={layout.tightStack}>
      <TextField label="Payment method note" {...binding} />
      <View style={layout.wrapRow}>
        {suggestions.map((suggestion) => (
          <ChipButton
            key={suggestion}
            variant="tonal"
            label={suggestion}
            onPress={() => binding.onChange(suggestion)}
          />
        ))}
      </View>
    </View>
  );
}

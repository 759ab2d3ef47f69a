import { useState, type ReactNode } from 'react';
import { parseAmount } from '../../rules/money';
import { formatAmountInput, getCurrencySymbol } from '../../rules/moneyFormat';
import type { CurrencyCode } from '../../rules/records';
import { useLocale } from '../LocaleContext';
import { getMaxAmountFontScale } from './amountFieldSize';
import TextField, { type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  currency: CurrencyCode;
}

/** Holds the text as typed. On blur, valid text is reformatted to show how it was parsed. */
export default function AmountField({ currency, onBlur, ...fieldProps }: Props): ReactNode {
  const format = { locale: useLocale(), currency };
  const [width, setWidth] = useState(Infinity);

  function handleBlur(): void {
    const result = parseAmount(fieldProps.value, format);
    if (result.ok) fieldProps.onChange(formatAmountInput(result.value, format));
    onBlur?.();
  }

  return (
    <TextField
      inputMode="decimal"
      prefix={getCurrencySymbol(format)}
      maxValueFontScale={getMaxAmountFontScale(fieldProps.value, format, width)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onBlur={handleBlur}
      {...fieldProps}
    />
  );
}

import type { ReactNode } from 'react';
import { CURRENCIES } from '../../rules/currencies';
import type { CurrencyCode } from '../../rules/records';
import SelectField, { type SelectFieldProps } from './SelectField';

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));

export default function CurrencyField(
  props: Omit<SelectFieldProps<CurrencyCode>, 'options'>,
): ReactNode {
  return <SelectField options={CURRENCY_OPTIONS} {...props} />;
}

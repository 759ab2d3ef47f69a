import { useState, type ReactNode } from 'react';
import {
  createBudgetFilterValues,
  parseBudgetFilter,
  type BudgetFilterResult,
  type BudgetFilterValues,
} from '../../rules/forms/budgetFilterForm';
import type { FieldErrors } from '../../rules/forms/formResult';
import type { BudgetFilter } from '../../rules/records';
import AmountField from '../fields/AmountField';
import { getAmountFieldWidth } from '../fields/amountFieldSize';
import CurrencyField from '../fields/CurrencyField';
import FieldRow from '../fields/FieldRow';
import { useLocale } from '../LocaleContext';

interface Props {
  initialBudget: BudgetFilter;
  errors: FieldErrors<BudgetFilterValues>;
  onChange: (result: BudgetFilterResult) => void;
  onBlur: () => void;
}

/** Owns the typed text, as the content of a ModalDialog must. */
export default function BudgetFilterFields({
  initialBudget,
  errors,
  onChange,
  onBlur,
}: Props): ReactNode {
  const locale = useLocale();
  const [values, setValues] = useState(() => createBudgetFilterValues(initialBudget, locale));
  const format = { locale, currency: values.currency };

  function updateValues(patch: Partial<BudgetFilterValues>): void {
    const nextValues = { ...values, ...patch };
    setValues(nextValues);
    onChange(parseBudgetFilter(nextValues, locale));
  }

  return (
    <>
      <FieldRow fieldWidth={getAmountFieldWidth([values.min, values.max], format)}>
        <AmountField
          label="Budget from"
          currency={values.currency}
          value={values.min}
          error={errors.min}
          onChange={(min) => updateValues({ min })}
          onBlur={onBlur}
        />
        <AmountField
          label="Budget up to"
          currency={values.currency}
          value={values.max}
          error={errors.max}
          onChange={(max) => updateValues({ max })}
          onBlur={onBlur}
        />
      </FieldRow>
      <CurrencyField
        label="Currency"
        hint="A budget range lists only the gigs in this currency."
        value={values.currency}
        error={errors.currency}
        onChange={(currency) => updateValues({ currency })}
      />
    </>
  );
}

import { useState, type ReactNode } from 'react';
import type { GigFormValues } from '../../rules/forms/gigForm';
import { DURATION_UNIT_LABELS } from '../../rules/labels';
import { LIMITS } from '../../rules/limits';
import { DURATION_UNITS } from '../../rules/records';
import AmountField from '../fields/AmountField';
import { getAmountFieldWidth } from '../fields/amountFieldSize';
import ChipListField from '../fields/ChipListField';
import CurrencyField from '../fields/CurrencyField';
import FieldRow from '../fields/FieldRow';
import SelectField from '../fields/SelectField';
import SwitchField from '../fields/SwitchField';
import TextField from '../fields/TextField';
import type { FormFields } from '../forms/formTypes';
import { useLocale } from '../LocaleContext';
import { createOptions } from '../ui/options';
import { CATEGORY_OPTIONS } from './categories';

const DURATION_UNIT_OPTIONS = createOptions(DURATION_UNITS, DURATION_UNIT_LABELS);

interface Props {
  form: FormFields<GigFormValues>;
  isNewGig: boolean;
  isCurrencyLocked: boolean;
  tagSuggestions: readonly string[];
}

export default function GigFormFields({
  form: { values, bindField },
  isNewGig,
  isCurrencyLocked,
  tagSuggestions,
}: Props): ReactNode {
  const { currency } = values;
  const format = { locale: useLocale(), currency };
  // The field must stay mounted while the user deletes its text to type another location.
  const [hasHadLocation, setHasHadLocation] = useState(false);
  if (values.location !== '' && !hasHadLocation) setHasHadLocation(true);
  const showsLocation = !values.isRemote || hasHadLocation;
  return (
    <>
      <TextField label="Title" autoFocus={isNewGig} {...bindField('title', 'client')} />
      <TextField
        label="Client (optional)"
        autoCapitalize="words"
        {...bindField('client', 'budgetMin')}
      />
      <SelectField label="Category" options={CATEGORY_OPTIONS} {...bindField('category')} />
      <FieldRow fieldWidth={getAmountFieldWidth([values.budgetMin, values.budgetMax], format)}>
        <AmountField
          label="Budget minimum"
          currency={currency}
          {...bindField('budgetMin', 'budgetMax')}
        />
        <AmountField
          label="Budget maximum"
          hint="Blank for a fixed budget"
          currency={currency}
          {...bindField('budgetMax', 'durationValue')}
        />
      </FieldRow>
      <CurrencyField
        label="Currency"
        isLocked={isCurrencyLocked}
        hint={
          isCurrencyLocked
            ? `This gig was agreed in ${currency}, so its currency is fixed.`
            : undefined
        }
        {...bindField('currency')}
      />
      <FieldRow>
        <TextField
          label="Duration"
          inputMode="numeric"
          {...bindField('durationValue', showsLocation ? 'location' : 'tags')}
        />
        <SelectField
          label="Duration unit"
          options={DURATION_UNIT_OPTIONS}
          {...bindField('durationUnit')}
        />
      </FieldRow>
      <SwitchField label="Remote" {...bindField('isRemote')} />
      {showsLocation && (
        <TextField label="Location" autoCapitalize="words" {...bindField('location', 'tags')} />
      )}
      <ChipListField
        label="Tags"
        hint={`Up to ${LIMITS.tagCount.max}, separated by commas`}
        itemLength={LIMITS.tag}
        suggestions={tagSuggestions}
        {...bindField('tags', 'brief')}
      />
      <TextField label="Brief" lineCount={5} {...bindField('brief')} />
    </>
  );
}

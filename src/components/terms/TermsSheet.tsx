import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TermsContext, TermsFormValues } from '../../rules/forms/termsForm';
import { getDeadlineWarning, type DeadlineSuggestion } from '../../rules/forms/termsGuidance';
import type { CurrencyCode } from '../../rules/records';
import { layout } from '../../theme/layout';
import LiveCaption from '../feedback/LiveCaption';
import AmountField from '../fields/AmountField';
import { getAmountFieldWidth } from '../fields/amountFieldSize';
import DateField from '../fields/DateField';
import FieldRow from '../fields/FieldRow';
import TextField from '../fields/TextField';
import FormFooter from '../forms/FormFooter';
import FormSheet from '../forms/FormSheet';
import type { FormFields, FormStatus, SubmitAction } from '../forms/formTypes';
import ChipButton from '../ui/ChipButton';
import Typography from '../ui/Typography';
import PaymentConditionFields from './PaymentConditionFields';
import PaymentMethodField from './PaymentMethodField';

export interface TermsForm extends FormFields<TermsFormValues>, FormStatus {
  context: TermsContext;
  profileCurrency: CurrencyCode;
  paymentMethodSuggestions: readonly string[];
  /** Names the terms that block saving. Undefined when every term is valid. */
  errorSummary: string | undefined;
}

interface Props {
  title: string;
  summary: string;
  form: TermsForm;
  deadlineSuggestion?: DeadlineSuggestion;
  primaryAction: SubmitAction;
  onOpened?: () => void;
  onClose: () => void;
}

export default function TermsSheet({
  summary,
  form,
  deadlineSuggestion,
  primaryAction,
  ...sheetProps
}: Props): ReactNode {
  const { values, context, errorSummary, bindField } = form;
  const footer = (
    <>
      {errorSummary !== undefined && (
        <LiveCaption text={errorSummary} style={styles.errorSummary} />
      )}
      <FormFooter
        form={form}
        primaryAction={primaryAction}
        isDisabled={errorSummary !== undefined}
      />
    </>
  );

  return (
    <FormSheet form={form} footer={footer} {...sheetProps}>
      <Typography color="muted">{summary}</Typography>
      {context.applicantName === undefined && (
        <TextField
          label="Client"
          autoCapitalize="words"
          hint="Who you are doing this work for"
          {...bindField('client', 'scope')}
        />
      )}
      <TextField label="Scope" lineCount={2} {...bindField('scope')} />
      <View style={layout.tightStack}>
        <FieldRow fieldWidth={getAmountFieldWidth([values.amount], context.format)}>
          <AmountField
            label="Agreed amount"
            currency={context.format.currency}
            {...bindField('amount')}
          />
          <DateField
            label="Deadline"
            today={context.today}
            warning={getDeadlineWarning(values.deadline, context.today)}
            {...bindField('deadline')}
          />
        </FieldRow>
        {deadlineSuggestion && (
          <View style={styles.deadlineSuggestion}>
            <ChipButton
              variant="tonal"
              label={deadlineSuggestion.label}
              onPress={() => form.setValues({ deadline: deadlineSuggestion.date })}
            />
          </View>
        )}
      </View>
      <PaymentConditionFields
        form={form}
        context={context}
        profileCurrency={form.profileCurrency}
      />
      <PaymentMethodField
        suggestions={form.paymentMethodSuggestions}
        {...bindField('paymentMethodNote')}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  errorSummary: { textAlign: 'center' },
  deadlineSuggestion: { alignItems: 'flex-end' },
});

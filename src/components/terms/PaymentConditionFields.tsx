import type { ReactNode } from 'react';
import { COACH_CATEGORY_LABELS, getPaymentSafetyTip } from '../../rules/coach';
import {
  getMilestoneContext,
  includesMilestones,
  type TermsContext,
  type TermsFormValues,
} from '../../rules/forms/termsForm';
import { PAYMENT_TERMS_LABELS } from '../../rules/labels';
import { PAYMENT_TERMS, type CurrencyCode } from '../../rules/records';
import NoticeBanner from '../feedback/NoticeBanner';
import SegmentedField from '../fields/SegmentedField';
import type { FormFields } from '../forms/formTypes';
import { createOptions } from '../ui/options';
import Typography from '../ui/Typography';
import MilestoneListField from './MilestoneListField';
import UpfrontField from './UpfrontField';

const PAYMENT_TERMS_OPTIONS = createOptions(PAYMENT_TERMS, PAYMENT_TERMS_LABELS);

interface Props {
  form: FormFields<TermsFormValues>;
  context: TermsContext;
  profileCurrency: CurrencyCode;
}

export default function PaymentConditionFields({
  form: { values, bindField },
  context,
  profileCurrency,
}: Props): ReactNode {
  const { paymentTerms } = values;
  const milestoneContext = getMilestoneContext(values, context);
  const { amount, format } = milestoneContext;
  const safetyTip =
    paymentTerms === '' || amount === null
      ? undefined
      : getPaymentSafetyTip(
          { paymentTerms, amount, currency: format.currency },
          { profileCurrency, locale: format.locale },
        );

  return (
    <>
      <Typography role="heading" aria-level={3} variant="label">
        Payment conditions
      </Typography>
      <SegmentedField
        label="Payment conditions"
        options={PAYMENT_TERMS_OPTIONS}
        {...bindField('paymentTerms')}
      />
      {paymentTerms === 'upfront_pct' && (
        <UpfrontField amount={amount} format={format} {...bindField('upfrontPct')} />
      )}
      {safetyTip !== undefined && (
        <NoticeBanner
          tone="warning"
          icon="shield-check-outline"
          title={COACH_CATEGORY_LABELS.payment_safety}
          message={safetyTip}
        />
      )}
      {includesMilestones(values, context) && (
        <MilestoneListField context={milestoneContext} {...bindField('milestones')} />
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { resolveLinkKind, type PaymentLinkFormValues } from '../../rules/forms/paymentLinkForm';
import { PAYMENT_LINK_KIND_LABELS } from '../../rules/labels';
import { PAYMENT_LINK_KINDS } from '../../rules/records';
import SegmentedField from '../fields/SegmentedField';
import TextField from '../fields/TextField';
import type { FormFields } from '../forms/formTypes';
import { createOptions } from '../ui/options';
import Typography from '../ui/Typography';

const KIND_OPTIONS = createOptions(PAYMENT_LINK_KINDS, PAYMENT_LINK_KIND_LABELS);

interface Props {
  form: FormFields<PaymentLinkFormValues>;
}

export default function PaymentLinkFormFields({ form: { values, bindField } }: Props): ReactNode {
  return (
    <>
      <TextField
        label="Label"
        hint="A name you’ll recognise, such as Invoices"
        {...bindField('label', 'url')}
      />
      <TextField
        label="URL"
        hint="Starts with https://. Handsel only copies or shares it, and never opens it."
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        {...bindField('url')}
      />
      <Typography variant="label">Kind</Typography>
      <SegmentedField
        label="Kind"
        options={KIND_OPTIONS}
        {...bindField('kind')}
        value={resolveLinkKind(values)}
      />
    </>
  );
}

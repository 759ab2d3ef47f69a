import { inferLinkKind } from '../profile/linkUrl';
import { validatePaymentLink } from '../profile/profileValidation';
import type { PaymentLinkFields, PaymentLinkKind } from '../records';
import { createFormResult, type FormResult } from './formResult';

export interface PaymentLinkFormValues {
  label: string;
  url: string;
  /** `inferred` follows the host of `url` until the user selects a kind. */
  kind: PaymentLinkKind | 'inferred';
}

export function createPaymentLinkFormValues(
  link: PaymentLinkFields | undefined,
): PaymentLinkFormValues {
  if (!link) return { label: '', url: '', kind: 'inferred' };
  const { label, url, kind } = link;
  return { label, url, kind: kind === inferLinkKind(url) ? 'inferred' : kind };
}

export function resolveLinkKind({ url, kind }: PaymentLinkFormValues): PaymentLinkKind {
  return kind === 'inferred' ? inferLinkKind(url) : kind;
}

export function parsePaymentLinkForm(
  values: PaymentLinkFormValues,
): FormResult<PaymentLinkFormValues, PaymentLinkFields> {
  const fields: PaymentLinkFields = {
    label: values.label.trim(),
    url: values.url.trim(),
    kind: resolveLinkKind(values),
  };
  return createFormResult(fields, validatePaymentLink(fields));
}

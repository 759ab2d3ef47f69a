import type { FieldErrors } from '../forms/formResult';
import { LIMITS } from '../limits';
import type { PaymentLinkFields, ProfileFields } from '../records';
import { collectErrors, validateCurrency, validateText, validateTextList } from '../validation';
import { validateLinkUrl } from './linkUrl';

export function validateProfile(fields: ProfileFields): FieldErrors<ProfileFields> {
  return collectErrors<ProfileFields>({
    displayName: validateText(fields.displayName, LIMITS.personName, 'Enter your name.'),
    bio: validateText(fields.bio, LIMITS.bio),
    skills: validateTextList(fields.skills, {
      noun: 'skill',
      itemLength: LIMITS.skill,
      itemCount: LIMITS.skillCount,
    }),
    currency: validateCurrency(fields.currency),
  });
}

export function validatePaymentLink(fields: PaymentLinkFields): FieldErrors<PaymentLinkFields> {
  return collectErrors<PaymentLinkFields>({
    label: validateText(fields.label, LIMITS.linkLabel, 'Enter a label.'),
    url: validateLinkUrl(fields.url),
  });
}

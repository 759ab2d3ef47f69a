import { validateProfile } from '../profile/profileValidation';
import type { CurrencyCode, ProfileFields } from '../records';
import { createFormResult, type FormResult } from './formResult';
import { commitListText, type ListInput } from './listInput';

interface ProfileFormValues {
  displayName: string;
  bio: string;
  skills: ListInput;
  currency: CurrencyCode;
}

export function createProfileFormValues({
  displayName,
  bio,
  skills,
  currency,
}: ProfileFields): ProfileFormValues {
  return { displayName, bio, skills: { items: skills, text: '' }, currency };
}

export function parseProfileForm(
  values: ProfileFormValues,
): FormResult<ProfileFormValues, ProfileFields> {
  const fields: ProfileFields = {
    displayName: values.displayName.trim(),
    bio: values.bio.trim(),
    skills: commitListText(values.skills).items,
    currency: values.currency,
  };
  return createFormResult(fields, validateProfile(fields));
}

import { findById } from '../collections';
import type { Id, PaymentLinkFields, Preferences, ProfileFields } from '../records';
import { createFailure, createNotFoundFailure, createSuccess, type Rule } from '../rule';
import { patchById, patchItem, removeById } from '../updates';
import { getFirstError } from '../validation';
import { appendLinks } from './linkOrder';
import { validatePaymentLink, validateProfile } from './profileValidation';

type OnboardingFields = Pick<ProfileFields, 'displayName' | 'currency'> & Partial<ProfileFields>;

export const completeOnboarding: Rule<OnboardingFields> = (workspace, input, { now, createId }) => {
  if (workspace.profile) return createFailure('invalid_state', 'Your profile is already set up.');
  const fields: ProfileFields = { bio: '', skills: [], ...input };
  const inputError = getFirstError(validateProfile(fields));
  if (inputError) return createFailure('invalid_input', inputError);
  return createSuccess({ ...workspace, profile: { ...fields, id: createId(), onboardedAt: now } });
};

export const updateProfile: Rule<ProfileFields> = (workspace, fields) => {
  if (!workspace.profile) return createFailure('invalid_state', 'Set up your profile first.');
  const inputError = getFirstError(validateProfile(fields));
  if (inputError) return createFailure('invalid_input', inputError);
  return createSuccess({ ...workspace, profile: patchItem(workspace.profile, fields) });
};

/** Updates the link with `linkId`, or appends a new link when `linkId` is omitted. */
export const savePaymentLink: Rule<{ linkId?: Id; fields: PaymentLinkFields }> = (
  workspace,
  input,
  { createId },
) => {
  const fields = { ...input.fields, url: input.fields.url.trim() };
  const inputError = getFirstError(validatePaymentLink(fields));
  if (inputError) return createFailure('invalid_input', inputError);
  const links = workspace.paymentLinks;
  if (input.linkId === undefined) {
    const paymentLinks = appendLinks(links, [{ ...fields, id: createId(), sortIndex: 0 }]);
    return createSuccess({ ...workspace, paymentLinks });
  }
  if (!findById(links, input.linkId)) return createNotFoundFailure('payment link');
  return createSuccess({ ...workspace, paymentLinks: patchById(links, input.linkId, fields) });
};

export const deletePaymentLink: Rule<{ linkId: Id }> = (workspace, { linkId }) => {
  if (!findById(workspace.paymentLinks, linkId)) return createNotFoundFailure('payment link');
  return createSuccess({ ...workspace, paymentLinks: removeById(workspace.paymentLinks, linkId) });
};

export const updatePreferences: Rule<Partial<Preferences>> = (workspace, patch) =>
  createSuccess({ ...workspace, preferences: patchItem(workspace.preferences, patch) });

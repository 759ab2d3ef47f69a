import {
  completeOnboarding,
  deletePaymentLink,
  savePaymentLink,
  updatePreferences,
  updateProfile,
} from '../../src/rules/profile/profileRules';
import { EMPTY_WORKSPACE } from '../../src/rules/workspace';
import { buildPaymentLink, buildProfile, buildWorkspace } from '../support/builders';
import { applyRule, getRuleError, RULE_TIME } from '../support/runRule';

describe('completeOnboarding', () => {
  const input = { displayName: 'Ada', currency: 'EUR' };

  test('creates the profile', () => {
    expect(applyRule(completeOnboarding, EMPTY_WORKSPACE, input).profile).toEqual({
      ...input,
      id: expect.any(String),
      bio: '',
      skills: [],
      onboardedAt: RULE_TIME,
    });
  });

  test('requires a name', () => {
    expect(
      getRuleError(completeOnboarding, EMPTY_WORKSPACE, { ...input, displayName: '' }).message,
    ).toBe('Enter your name.');
  });

  test('does not overwrite a profile', () => {
    expect(getRuleError(completeOnboarding, buildWorkspace(), input).code).toBe('invalid_state');
  });
});

test('updateProfile keeps the id and the onboarding time', () => {
  const fields = { displayName: 'Ada', bio: 'Editor', skills: ['Editing'], currency: 'GBP' };
  expect(applyRule(updateProfile, buildWorkspace(), fields).profile).toEqual(buildProfile(fields));
});

describe('payment links', () => {
  const fields = { label: 'Deposits', url: 'https://pay.example/a', kind: 'bank' };
  const workspace = buildWorkspace({ paymentLinks: [buildPaymentLink({ sortIndex: 4 })] });

  test('a new link sorts last', () => {
    expect(applyRule(savePaymentLink, workspace, { fields }).paymentLinks).toMatchObject([
      { id: 'link-1', sortIndex: 0 },
      { ...fields, sortIndex: 1 },
    ]);
  });

  test('the URL is trimmed and keeps its case', () => {
    const input = { fields: { ...fields, url: ' HTTPS://PayPal.me/x ' } };
    expect(applyRule(savePaymentLink, workspace, input).paymentLinks[1].url).toBe(
      'HTTPS://PayPal.me/x',
    );
  });

  test('an http URL is rejected', () => {
    const input = { fields: { ...fields, url: 'http://pay.example' } };
    expect(getRuleError(savePaymentLink, workspace, input).message).toContain('https://');
  });

  test('saving with an id updates that link', () => {
    expect(
      applyRule(savePaymentLink, workspace, { linkId: 'link-1', fields }).paymentLinks,
    ).toEqual([{ ...fields, id: 'link-1', sortIndex: 4 }]);
  });

  test('deletePaymentLink removes the link', () => {
    expect(applyRule(deletePaymentLink, workspace, { linkId: 'link-1' }).paymentLinks).toEqual([]);
  });
});

test('updatePreferences keeps the preferences that the patch omits', () => {
  const { preferences } = applyRule(updatePreferences, buildWorkspace(), {
    gigSortOrder: 'newest',
  });
  expect(preferences).toEqual({ ...EMPTY_WORKSPACE.preferences, gigSortOrder: 'newest' });
});

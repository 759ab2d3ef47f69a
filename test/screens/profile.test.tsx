import { screen } from '@testing-library/react-native';
import { buildProfile, buildWorkspace, PREMIUM_ENTITLEMENT } from '../support/builders';
import { createFakeBilling } from '../support/fakeBilling';
import { fillField, pressButton, pressControl, selectOption } from '../support/interactions';
import { openProfile } from '../support/openProfile';

test('shows the name, bio, skills and default currency', async () => {
  const profile = buildProfile({ bio: 'Sign painter.', skills: ['Gilding'], currency: 'EUR' });
  await openProfile({ workspace: buildWorkspace({ profile }) });

  for (const text of ['Robin Vale', 'Sign painter.', 'Gilding', 'Default currency: EUR']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('the editor', () => {
  test('stores every field', async () => {
    const { readWorkspace } = await openProfile();
    await pressButton('Edit profile');
    await fillField('Display name', ' Sam Reed ');
    await fillField('Bio', 'Sign painter.');
    await fillField('Skills', 'Gilding, Lettering');
    await selectOption('Default currency', 'EUR');
    await pressButton('Save');

    expect((await readWorkspace()).profile).toEqual(
      buildProfile({
        displayName: 'Sam Reed',
        bio: 'Sign painter.',
        skills: ['Gilding', 'Lettering'],
        currency: 'EUR',
      }),
    );
  });

  test.each([
    ['Display name', ' ', /^Enter your name/],
    ['Bio', 'x'.repeat(501), /too long/],
  ])('blocks an invalid %s', async (label, text, expected) => {
    const { readWorkspace } = await openProfile();
    await pressButton('Edit profile');
    await fillField(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect((await readWorkspace()).profile).toEqual(buildProfile());
  });

  test('restores unsaved input', async () => {
    await openProfile();
    await pressButton('Edit profile');
    await fillField('Bio', 'Sign pai');
    await pressButton('Back');
    await pressButton('Edit profile');

    expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Sign pai');
  });
});

describe('the plan', () => {
  test('Restore Purchases updates the status without leaving Profile', async () => {
    const billing = createFakeBilling();
    billing.restore.mockResolvedValue(PREMIUM_ENTITLEMENT);
    await openProfile({ billing });
    await pressButton('Restore Purchases');

    expect(screen.getByText(/until Feb 8, 2027/)).toBeOnTheScreen();
  });

  test('a slow restore shows a busy state', async () => {
    await openProfile({ billing: createFakeBilling({ delayMs: 3000 }) });
    await pressButton('Restore Purchases');

    expect(screen.getByRole('button', { name: 'Restore Purchases' })).toBeBusy();
  });

  test('an offline restore keeps the cached plan', async () => {
    await openProfile({
      workspace: buildWorkspace({ entitlement: PREMIUM_ENTITLEMENT }),
      billing: createFakeBilling({ outcome: 'expired' }),
      isOnline: async () => false,
    });
    await pressButton('Restore Purchases');

    expect(screen.getByRole('alert')).toHaveTextContent('Store unavailable, try again');
    expect(screen.getByText('Premium')).toBeOnTheScreen();
  });

  test('Manage subscription opens the store page', async () => {
    const { services } = await openProfile();
    await pressButton('Manage subscription');

    expect(services.openSubscriptionPage).toHaveBeenCalledTimes(1);
  });

  test('Manage subscription reports a page that fails to open', async () => {
    await openProfile({ openSubscriptionPage: jest.fn().mockRejectedValue(new Error('ENOENT')) });
    await pressButton('Manage subscription');

    expect(screen.getByRole('alert')).toHaveTextContent('Store unavailable, try again');
  });

  test('the Premium reminders switch is stored', async () => {
    const { readWorkspace } = await openProfile();
    await pressControl('switch', 'Premium reminders');

    expect((await readWorkspace()).preferences.premiumRemindersEnabled).toBe(false);
  });
});

test('Privacy and terms opens inside the app', async () => {
  await openProfile();
  await pressButton('Privacy and terms');

  expect(screen.getByRole('heading', { name: 'Your data stays on this device' })).toBeOnTheScreen();
});

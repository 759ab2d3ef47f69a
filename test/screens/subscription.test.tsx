import { fireEvent, screen } from '@testing-library/react-native';
import { PREMIUM_ENTITLEMENT } from '../support/builders';
import { failWrites } from '../support/failWrites';
import { createFakeBilling } from '../support/fakeBilling';
import { flushUpdates, pressButton, pressControl } from '../support/interactions';
import { openPremium } from '../support/openPremium';

const STORE_UNAVAILABLE = 'Store unavailable, try again';
const DELAY_MS = 3000;

describe('Subscribe', () => {
  test('caches the entitlement of the selected offer', async () => {
    const { readEntitlement } = await openPremium();
    await pressControl('radio', /Annual/);
    await pressButton('Subscribe');

    expect(await readEntitlement()).toMatchObject({
      premiumActive: true,
      productId: 'premium_annual',
    });
  });

  test('returns to Profile, which shows the expiry date', async () => {
    await openPremium();
    await pressButton('Subscribe');

    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
    expect(screen.getByText(/until Feb 8, 2027/)).toBeOnTheScreen();
  });

  test('a double tap starts one purchase', async () => {
    const { services } = await openPremium();
    const button = screen.getByRole('button', { name: 'Subscribe' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(services.billing.purchase).toHaveBeenCalledTimes(1);
  });

  test('a cancelled purchase changes nothing', async () => {
    const { readEntitlement } = await openPremium({
      billing: createFakeBilling({ outcome: 'cancelled' }),
    });
    await pressButton('Subscribe');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(await readEntitlement()).toBeNull();
  });

  test('a refused purchase shows an error', async () => {
    const { readEntitlement } = await openPremium({
      billing: createFakeBilling({ outcome: 'refused' }),
    });
    await pressButton('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent(/^The store declined the purchase/);
    expect(await readEntitlement()).toBeNull();
  });

  test('a rejected call reports the store as unavailable', async () => {
    const { services, readEntitlement } = await openPremium();
    services.billing.purchase.mockRejectedValue(new Error('ETIMEDOUT'));
    await pressButton('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent(STORE_UNAVAILABLE);
    expect(await readEntitlement()).toBeNull();
  });

  test('Retry repeats a purchase that was attempted offline', async () => {
    const { services, readEntitlement } = await openPremium();
    services.isOnline.mockResolvedValueOnce(false);
    await pressButton('Subscribe');
    await pressButton('Retry');

    expect(services.billing.purchase).toHaveBeenCalledTimes(1);
    expect(await readEntitlement()).toMatchObject({ premiumActive: true });
  });

  test('a purchase that cannot be saved points to Restore Purchases', async () => {
    const { services } = await openPremium();
    failWrites(services.storage);
    await pressButton('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Not saved.*use Restore Purchases/);
  });
});

describe('a slow purchase', () => {
  async function startSlowPurchase() {
    const app = await openPremium({ billing: createFakeBilling({ delayMs: DELAY_MS }) });
    await flushUpdates(DELAY_MS);
    await pressButton('Subscribe');
    return app;
  }

  test('shows a busy state', async () => {
    await startSlowPurchase();

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeBusy();
  });

  test('is cached after the user has left', async () => {
    const { readEntitlement } = await startSlowPurchase();
    await pressButton('Back');
    await flushUpdates(DELAY_MS);

    expect(await readEntitlement()).toMatchObject({ premiumActive: true });
  });

  test('does not pop a screen that was opened after leaving', async () => {
    await startSlowPurchase();
    await pressButton('Back');
    await pressButton('Edit profile');
    await flushUpdates(DELAY_MS);

    expect(screen.getByRole('heading', { name: 'Edit profile' })).toBeOnTheScreen();
  });

  test('does not pop a screen that covers Premium', async () => {
    await startSlowPurchase();
    await pressButton('Privacy and terms');
    await flushUpdates(DELAY_MS);

    expect(screen.getByRole('heading', { name: 'Privacy and terms' })).toBeOnTheScreen();
  });
});

describe('Restore Purchases', () => {
  test('activates a purchase and returns to the previous screen', async () => {
    const { services } = await openPremium();
    services.billing.restore.mockResolvedValue(PREMIUM_ENTITLEMENT);
    await pressButton('Restore Purchases');

    expect(screen.getByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
    expect(screen.getByText(/until Feb 8, 2027/)).toBeOnTheScreen();
  });

  test.each([
    ['success', /no purchase to restore/],
    ['expired', /subscription has ended/],
  ] as const)('says why nothing was restored when the outcome is %s', async (outcome, expected) => {
    await openPremium({ billing: createFakeBilling({ outcome }) });
    await pressButton('Restore Purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });
});

describe.each([
  ['offline', () => ({ isOnline: async () => false })],
  ['when every call fails', () => ({ billing: createFakeBilling({ outcome: 'failure' }) })],
  ['with no billing adapter', () => ({ billing: null })],
])('%s', (_name, createOptions) => {
  test('the offers are replaced by the error and a retry', async () => {
    await openPremium(createOptions());

    expect(screen.getByText(STORE_UNAVAILABLE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
  });

  test.each(['Try again', 'Restore Purchases'])('%s reports the error', async (label) => {
    const { readEntitlement } = await openPremium(createOptions());
    await pressButton(label);

    expect(screen.getByRole('alert')).toHaveTextContent(STORE_UNAVAILABLE);
    expect(await readEntitlement()).toBeNull();
  });
});

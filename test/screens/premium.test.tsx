import { screen } from '@testing-library/react-native';
import { buildGig, buildWorkspace, PREMIUM_ENTITLEMENT } from '../support/builders';
import { createFakeBilling } from '../support/fakeBilling';
import { fillField, pressButton, pressControl } from '../support/interactions';
import { openPremium } from '../support/openPremium';
import { openProfile } from '../support/openProfile';
import { renderApp } from '../support/renderApp';

const DELAY_MS = 3000;

async function publishPastLimit(options?: Parameters<typeof renderApp>[0]) {
  const workspace = buildWorkspace({ gigs: [buildGig()] });
  await renderApp({ workspace, billing: createFakeBilling(), ...options });
  await pressButton('New gig');
  await fillField('Title', 'Shop sign');
  await pressButton('Publish');
}

describe('offers', () => {
  test('shows both prices from the store', async () => {
    await openPremium();

    expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(/\$4\.99 a month/);
    expect(screen.getByRole('radio', { name: /Annual/ })).toHaveTextContent(/\$39\.99 a year/);
  });

  test('shows the trial badge to an eligible user', async () => {
    await openPremium();

    expect(screen.getAllByText('7-day free trial')).toHaveLength(2);
  });

  test('mentions no trial to an ineligible user', async () => {
    await openPremium({ billing: createFakeBilling({ trialEligible: false }) });

    expect(screen.getByText(/when you confirm/)).toBeOnTheScreen();
    expect(screen.queryByText(/trial/)).toBeNull();
  });

  test('states the renewal and cancellation terms of the selected offer', async () => {
    await openPremium();
    await pressControl('radio', /Annual/);

    expect(screen.getByText(/^\$39\.99 a year, .*renews automatically.*Cancel/)).toBeOnTheScreen();
  });

  test('disables Subscribe while the prices load', async () => {
    await openPremium({ billing: createFakeBilling({ delayMs: DELAY_MS }) });

    expect(screen.getByText('Loading prices…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeDisabled();
  });

  test('Try again loads the offers once the device is online', async () => {
    const isOnline = jest.fn().mockResolvedValue(false);
    await openPremium({ isOnline });
    isOnline.mockResolvedValue(true);
    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
  });

  test('shows a subscriber the plan instead of the offers', async () => {
    const workspace = buildWorkspace({ entitlement: PREMIUM_ENTITLEMENT });
    await openProfile({
      workspace,
      billing: createFakeBilling({ entitlement: PREMIUM_ENTITLEMENT }),
    });
    await pressButton('View Premium');

    expect(screen.getByText('You have Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });

  test.each([
    ['Continue free', 'Profile'],
    ['Privacy and terms', 'Privacy and terms'],
  ])('%s leads to the %s screen', async (label, heading) => {
    await openPremium();
    await pressButton(label);

    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('the active gig limit', () => {
  test('is given as the reason when it opened the screen', async () => {
    await publishPastLimit();

    expect(screen.getByText('The free plan includes one active gig')).toBeOnTheScreen();
  });

  test('is not mentioned when Profile opened the screen', async () => {
    await openPremium();

    expect(screen.queryByText('The free plan includes one active gig')).toBeNull();
  });

  test('is explained for a lapsed plan', async () => {
    await publishPastLimit({
      billing: createFakeBilling({ outcome: 'expired' }),
      workspace: buildWorkspace({ gigs: [buildGig(), buildGig({ id: 'gig-2' })] }),
    });

    expect(screen.getByText(/ended on Dec 8, 2026\. Your 2 active gigs stay/)).toBeOnTheScreen();
  });

  test('is checked against the cache while the store has not responded', async () => {
    await publishPastLimit({
      billing: { ...createFakeBilling(), getEntitlement: () => new Promise(() => {}) },
      workspace: buildWorkspace({ gigs: [buildGig()], entitlement: PREMIUM_ENTITLEMENT }),
    });

    expect(screen.getByText('Gig published')).toBeOnTheScreen();
  });

  test('subscribing returns to the draft, one tap from publishing it', async () => {
    await publishPastLimit();
    await pressButton('Subscribe');
    await pressButton('Publish');

    expect(screen.getByText('Gig published')).toBeOnTheScreen();
  });
});

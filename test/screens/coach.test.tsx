import { screen } from '@testing-library/react-native';
import { addHours } from '../../src/rules/dates';
import {
  buildAgreedWorkspace,
  buildAgreement,
  buildGig,
  buildPitch,
  buildWorkspace,
  NOW,
} from '../support/builders';
import { getFocusedFieldLabel, pressButton, returnToForeground } from '../support/interactions';
import { openGigDetail } from '../support/openGigDetail';

const BRIEF_TIP = /Say what you want delivered/;
const BUDGET_TIP = /Set a budget/;
const REPLY_TIP = /Fern Studio has waited more than 2 days/;
const PAYMENT_LINK_TIP = /Keep a payment link/;

const GIG_WITHOUT_BUDGET = buildGig({ budgetMin: null, budgetMax: null });
const OVERDUE_PITCH = buildPitch({ receivedAt: addHours(NOW, -72) });

test('a dismissed prompt stays hidden after a restart, and the others remain', async () => {
  const { restartApp } = await openGigDetail(buildWorkspace({ gigs: [GIG_WITHOUT_BUDGET] }));
  await pressButton('Dismiss brief tip');
  await restartApp();
  await pressButton(/corner café/);

  expect(screen.queryByText(BRIEF_TIP)).toBeNull();
  expect(screen.getByText(BUDGET_TIP)).toBeOnTheScreen();
});

test('prompts after the second are collapsed when the gig has pitches', async () => {
  await openGigDetail(buildWorkspace({ gigs: [GIG_WITHOUT_BUDGET], pitches: [OVERDUE_PITCH] }));
  expect(screen.getAllByRole('button', { name: /^Dismiss/ })).toHaveLength(2);

  await pressButton('2 more tips');
  expect(screen.getAllByRole('button', { name: /^Dismiss/ })).toHaveLength(4);
});

test('the reply prompt appears when the app returns after 48 hours', async () => {
  const { services } = await openGigDetail(
    buildWorkspace({ gigs: [buildGig()], pitches: [buildPitch()] }),
  );
  expect(screen.queryByText(REPLY_TIP)).toBeNull();

  services.clock.setNow(addHours(NOW, 49));
  await returnToForeground();
  expect(screen.getByText(REPLY_TIP)).toBeOnTheScreen();
});

describe('pressing a prompt', () => {
  test.each([
    ['Brief', BRIEF_TIP],
    ['Budget minimum', BUDGET_TIP],
  ])('focuses %s in the gig editor', async (label, tip) => {
    await openGigDetail(buildWorkspace({ gigs: [GIG_WITHOUT_BUDGET] }));
    await pressButton(tip);

    expect(getFocusedFieldLabel()).toBe(label);
  });

  test('opens the overdue pitch', async () => {
    await openGigDetail(buildWorkspace({ gigs: [buildGig()], pitches: [OVERDUE_PITCH] }));
    await pressButton(REPLY_TIP);

    expect(screen.getByRole('heading', { name: 'Fern Studio' })).toBeOnTheScreen();
  });

  test('opens the payment conditions of the agreement', async () => {
    await openGigDetail(buildAgreedWorkspace({ agreements: [buildAgreement({ amount: '900' })] }));
    await pressButton(/More than \$500 is paid at the end/);

    expect(await screen.findByRole('radio', { name: 'On completion' })).toBeChecked();
  });

  test('opens the payment link editor', async () => {
    await openGigDetail(buildWorkspace({ gigs: [buildGig()] }));
    await pressButton(PAYMENT_LINK_TIP);

    expect(screen.getByRole('heading', { name: /payment link/ })).toBeOnTheScreen();
  });
});

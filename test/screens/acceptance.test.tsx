import { screen } from '@testing-library/react-native';
import {
  DECIDED_PITCHES_WORKSPACE,
  DONE_MILESTONES_WORKSPACE,
  PARTLY_ASSIGNED_WORKSPACE,
  SHORT_BRIEF_WORKSPACE,
} from '../support/acceptanceWorkspaces';
import { openAgreementDetail } from '../support/agreementScreens';
import { buildGig, buildWorkspace, PREMIUM_ENTITLEMENT } from '../support/builders';
import { createFakeBilling } from '../support/fakeBilling';
import {
  fillField,
  getCard,
  openTab,
  pressButton,
  pressControl,
  selectDate,
} from '../support/interactions';
import { openGigDetail } from '../support/openGigDetail';
import { openPremium } from '../support/openPremium';
import { openProfile } from '../support/openProfile';
import { renderApp } from '../support/renderApp';
import { openAcceptSheet } from '../support/termsSheet';

const GIG_TITLE = buildGig().title;

async function publishNewGig(title: string, tags = '') {
  await pressButton('New gig');
  await fillField('Title', title);
  await fillField('Tags', tags);
  await pressButton('Publish');
}

test('1. Fresh install: finish onboarding with a name → the Gigs list shows the empty state.', async () => {
  await renderApp({ workspace: null });
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Get started');
  await fillField('Display name', 'Robin Vale');
  await pressButton('Continue');

  expect(screen.getByText('No gigs yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create' })).toBeOnTheScreen();
});

test('2. Free plan, zero gigs: create and publish a gig → it appears with the Active chip, and searching for one of its tags finds it.', async () => {
  await renderApp();
  await publishNewGig(GIG_TITLE, 'branding, signage');
  await pressButton('Back');
  expect(getCard(GIG_TITLE)).toHaveTextContent(/Active/);

  await fillField('Search gigs', 'plumbing');
  expect(screen.queryByText(GIG_TITLE)).toBeNull();
  await fillField('Search gigs', 'signage');
  expect(getCard(GIG_TITLE)).toBeOnTheScreen();
});

test('3. Free plan, one active gig: publish a second gig → the Premium screen opens, and the gig stays a Draft.', async () => {
  await renderApp({ workspace: buildWorkspace({ gigs: [buildGig()] }) });
  await publishNewGig('Menu photos');
  expect(screen.getByRole('heading', { name: 'Premium' })).toBeOnTheScreen();

  await pressButton('Continue free');
  await pressButton('Back');
  expect(getCard('Menu photos')).toHaveTextContent(/Draft/);
});

test('4. Active gig with a 50-character brief: open its detail → the scope-clarity prompt is shown; dismiss it → it stays hidden after restarting the app.', async () => {
  const prompt = /Say what you want delivered/;
  const { restartApp } = await openGigDetail(SHORT_BRIEF_WORKSPACE);
  expect(screen.getByText(prompt)).toBeOnTheScreen();

  await pressButton('Dismiss brief tip');
  await restartApp();
  await pressButton(GIG_TITLE);

  expect(screen.getByRole('button', { name: 'Dismiss payment link tip' })).toBeOnTheScreen();
  expect(screen.queryByText(prompt)).toBeNull();
});

test('5. Gig with two pitches: accept one and fill every term → an agreement is created, the gig is Agreed, and the other pitch is Declined.', async () => {
  const { readWorkspace } = await openAcceptSheet();
  await fillField('Scope', 'One logo and two menu boards.');
  await fillField('Agreed amount', '425');
  await selectDate('Deadline', '2027-02-01');
  await pressControl('radio', 'On completion');
  await fillField('Payment method note', 'Bank transfer');
  await pressButton('Confirm');

  expect((await readWorkspace()).agreements).toMatchObject([
    { counterparty: 'Fern Studio', amount: '425', deadline: '2027-02-01' },
  ]);
  expect(screen.getByText('Agreed')).toBeOnTheScreen();
  expect(getCard('Inkwell Signs')).toHaveTextContent(/Declined/);
});

test('6. Accept sheet with the deadline blank: tap Confirm → it is disabled, and the field is flagged.', async () => {
  const { readWorkspace } = await openAcceptSheet();
  await pressControl('radio', 'On completion');
  await pressButton('Bank transfer');
  await pressButton('Confirm');

  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  expect(screen.getByText('Choose a deadline.')).toBeOnTheScreen();
  expect((await readWorkspace()).agreements).toEqual([]);
});

test('7. Agreement of 1000 with milestones of 600 and 500: save → it is blocked with the over-total warning.', async () => {
  const { readWorkspace } = await openAgreementDetail({ workspace: PARTLY_ASSIGNED_WORKSPACE });
  await pressButton('Add milestone');
  await fillField('Title', 'Delivery');
  await fillField('Amount', '500');
  await selectDate('Due date', '2027-01-20');
  await pressButton('Save');

  expect(screen.getByText('The milestones are $100 over the agreed $1,000.')).toBeOnTheScreen();
  expect((await readWorkspace()).milestones).toMatchObject([{ amount: '600' }]);
});

test('8. Agreement whose milestones are all done: tap Mark completed → the agreement and the gig both show Completed.', async () => {
  await openAgreementDetail({ workspace: DONE_MILESTONES_WORKSPACE });
  await pressButton('Mark completed');
  expect(screen.getByText('Completed')).toBeOnTheScreen();

  await pressButton('Back');
  await openTab('Gigs');
  expect(getCard(GIG_TITLE)).toHaveTextContent(/Completed/);
});

test('9. Agreed gig: cancel the agreement → the gig is Active again, and its pitches are pending.', async () => {
  const { readWorkspace } = await openAgreementDetail({ workspace: DECIDED_PITCHES_WORKSPACE });
  await pressButton('Cancel agreement');
  // The confirmation dialog repeats the label.
  await pressButton('Cancel agreement');
  await pressButton('View gig');

  expect(screen.getByText('Active')).toBeOnTheScreen();
  expect((await readWorkspace()).pitches).toMatchObject([
    { status: 'pending' },
    { status: 'pending' },
  ]);
});

test('10. Profile: add a link with an http URL → it is rejected; add an https link and tap Copy → the clipboard holds the URL.', async () => {
  const { services } = await openProfile();
  await pressButton('Add link');
  await fillField('Label', 'Invoices');
  await fillField('URL', 'http://pay.example/robin');
  await pressButton('Save');
  expect(
    screen.getByRole('alert', { name: 'The link must start with https://' }),
  ).toBeOnTheScreen();

  await fillField('URL', 'https://pay.example/robin');
  await pressButton('Save');
  await pressButton('Copy Invoices');

  expect(await services.clipboard.readText()).toBe('https://pay.example/robin');
});

test('11. Airplane mode, Premium screen: tap Restore → the "Store unavailable" message shows, and the plan status is unchanged.', async () => {
  const { readWorkspace } = await openProfile({
    workspace: buildWorkspace({ entitlement: PREMIUM_ENTITLEMENT }),
    billing: createFakeBilling({ outcome: 'expired' }),
    isOnline: async () => false,
  });
  await pressButton('View Premium');
  await pressButton('Restore Purchases');

  expect(screen.getByText('Store unavailable, try again')).toBeOnTheScreen();
  expect((await readWorkspace()).entitlement).toEqual(PREMIUM_ENTITLEMENT);
});

test('12. Sandbox purchase of the monthly plan: after it completes, publish three gigs → all of them succeed, and Profile shows Premium with an expiry date.', async () => {
  await openPremium();
  await pressControl('radio', /Monthly/);
  await pressButton('Subscribe');

  await openTab('Gigs');
  for (const title of ['Menu photos', 'Shop sign', 'Loyalty cards']) {
    await publishNewGig(title);
    await pressButton('Back');
    expect(getCard(title)).toHaveTextContent(/Active/);
  }

  await openTab('Profile');
  expect(screen.getByText('Premium')).toBeOnTheScreen();
  expect(screen.getByText(/until Feb 8, 2027/)).toBeOnTheScreen();
});

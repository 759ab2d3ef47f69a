import { expect } from '@playwright/test';
import {
  DECIDED_PITCHES_WORKSPACE,
  DONE_MILESTONES_WORKSPACE,
  PARTLY_ASSIGNED_WORKSPACE,
  SHORT_BRIEF_WORKSPACE,
} from '../test/support/acceptanceWorkspaces';
import { buildGig, buildPitchedWorkspace, buildWorkspace } from '../test/support/builders';
import {
  fillField,
  getButton,
  getCard,
  getVisibleText,
  openTab,
  pressButton,
  selectRadio,
} from './support/controls';
import { launchApp, test } from './support/fixtures';
import {
  completeOnboarding,
  createGig,
  fillFields,
  openAgreementDetail,
  openGigDetail,
} from './support/flows';

const GIG_TITLE = buildGig().title;

test('1. Fresh install: finish onboarding with a name → the Gigs list shows the empty state.', async ({
  page,
}) => {
  await launchApp(page, { workspace: null });
  await completeOnboarding(page, 'Robin Vale');

  await expect(getVisibleText(page, 'No gigs yet')).toBeVisible();
  await expect(getButton(page, 'Create')).toBeVisible();
});

test('2. Free plan, zero gigs: create and publish a gig → it appears with the Active chip, and searching for one of its tags finds it.', async ({
  page,
}) => {
  await launchApp(page);
  await createGig(page, { Title: GIG_TITLE, Tags: 'branding, signage' }, 'Publish');
  await pressButton(page, 'Back');
  await expect(getCard(page, GIG_TITLE)).toContainText('Active');

  await fillField(page, 'Search gigs', 'plumbing');
  await expect(getCard(page, GIG_TITLE)).toBeHidden();
  await fillField(page, 'Search gigs', 'signage');
  await expect(getCard(page, GIG_TITLE)).toBeVisible();
});

test('3. Free plan, one active gig: publish a second gig → the Premium screen opens, and the gig stays a Draft.', async ({
  page,
}) => {
  await launchApp(page, { workspace: buildWorkspace({ gigs: [buildGig()] }) });
  await createGig(page, { Title: 'Menu photos' }, 'Publish');
  await expect(page.getByRole('heading', { name: 'Premium', exact: true })).toBeVisible();

  await pressButton(page, 'Continue free');
  await pressButton(page, 'Back');
  await expect(getCard(page, 'Menu photos')).toContainText('Draft');
});

test('4. Active gig with a 50-character brief: open its detail → the scope-clarity prompt is shown; dismiss it → it stays hidden after restarting the app.', async ({
  page,
}) => {
  const prompt = getButton(page, /Say what you want delivered/);
  await openGigDetail(page, SHORT_BRIEF_WORKSPACE);
  await expect(prompt).toBeVisible();

  await pressButton(page, 'Dismiss brief tip');
  await expect(prompt).toBeHidden();
  await page.reload();
  await getCard(page, GIG_TITLE).click();

  await expect(getButton(page, 'Dismiss payment link tip')).toBeVisible();
  await expect(prompt).toBeHidden();
});

test('5. Gig with two pitches: accept one and fill every term → an agreement is created, the gig is Agreed, and the other pitch is Declined.', async ({
  page,
}) => {
  await openGigDetail(page, buildPitchedWorkspace());
  await pressButton(page, 'Accept Fern Studio');
  await selectRadio(page, 'On completion');
  await fillFields(page, {
    Scope: 'One logo and two menu boards.',
    'Agreed amount': '425',
    Deadline: '2027-02-01',
    'Payment method note': 'Bank transfer',
  });
  await pressButton(page, 'Confirm');

  await expect(getVisibleText(page, 'Agreed')).toBeVisible();
  await expect(getCard(page, 'Inkwell Signs')).toContainText('Declined');
  await pressButton(page, 'Back');
  await openTab(page, 'Agreements');
  await expect(getCard(page, GIG_TITLE)).toHaveAccessibleName(/Due Feb 1 With Fern Studio \$425/);
});

test('6. Accept sheet with the deadline blank: tap Confirm → it is disabled, and the field is flagged.', async ({
  page,
}) => {
  await openGigDetail(page, buildPitchedWorkspace());
  await pressButton(page, 'Accept Fern Studio');
  await selectRadio(page, 'On completion');
  await pressButton(page, 'Bank transfer');
  await getButton(page, 'Confirm').click({ force: true });

  await expect(getButton(page, 'Confirm')).toBeDisabled();
  await expect(getVisibleText(page, 'Choose a deadline.')).toBeVisible();
  await expect(getVisibleText(page, 'Still needed: deadline')).toBeVisible();
});

test('7. Agreement of 1000 with milestones of 600 and 500: save → it is blocked with the over-total warning.', async ({
  page,
}) => {
  await openAgreementDetail(page, PARTLY_ASSIGNED_WORKSPACE);
  await pressButton(page, 'Add milestone');
  await fillFields(page, { Title: 'Delivery', Amount: '500', 'Due date': '2027-01-20' });
  await pressButton(page, 'Save');

  await expect(
    getVisibleText(page, 'The milestones are $100 over the agreed $1,000.'),
  ).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('checkbox', { name: /^Done: / })).toHaveCount(1);
});

test('8. Agreement whose milestones are all done: tap Mark completed → the agreement and the gig both show Completed.', async ({
  page,
}) => {
  await openAgreementDetail(page, DONE_MILESTONES_WORKSPACE);
  await pressButton(page, 'Mark completed');
  await pressButton(page, 'Back');

  await expect(getCard(page, 'With Fern Studio')).toContainText('Completed');
  await openTab(page, 'Gigs');
  await expect(getCard(page, 'You accepted Fern Studio')).toContainText('Completed');
});

test('9. Agreed gig: cancel the agreement → the gig is Active again, and its pitches are pending.', async ({
  page,
}) => {
  await openAgreementDetail(page, DECIDED_PITCHES_WORKSPACE);
  await pressButton(page, 'Cancel agreement');
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel agreement' }).click();
  await pressButton(page, 'View gig');

  await expect(getButton(page, 'Accept Fern Studio')).toBeVisible();
  await expect(getButton(page, 'Accept Inkwell Signs')).toBeVisible();
  await expect(getVisibleText(page, 'Active')).toBeVisible();
});

test('10. Profile: add a link with an http URL → it is rejected; add an https link and tap Copy → the clipboard holds the URL.', async ({
  page,
}) => {
  await launchApp(page);
  await openTab(page, 'Profile');
  await pressButton(page, 'Add link');
  await fillFields(page, { Label: 'Invoices', URL: 'http://pay.example/robin' });
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'The link must start with https://').first()).toBeVisible();

  await fillField(page, 'URL', 'https://pay.example/robin');
  await pressButton(page, 'Save');
  await pressButton(page, 'Copy Invoices');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('https://pay.example/robin');
});

test('11. Airplane mode, Premium screen: tap Restore → the "Store unavailable" message shows, and the plan status is unchanged.', async ({
  page,
}) => {
  await launchApp(page, { isOnline: false });
  await openTab(page, 'Profile');
  await pressButton(page, 'Get Premium');
  // The offers fail to load with the same message.
  const messages = getVisibleText(page, 'Store unavailable, try again');
  await expect(messages).toHaveCount(1);
  await pressButton(page, 'Restore Purchases');

  await expect(messages).toHaveCount(2);
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, 'Free plan')).toBeVisible();
});

test('12. Sandbox purchase of the monthly plan: after it completes, publish three gigs → all of them succeed, and Profile shows Premium with an expiry date.', async ({
  page,
}) => {
  await launchApp(page);
  await openTab(page, 'Profile');
  await pressButton(page, 'Get Premium');
  await selectRadio(page, /Monthly/);
  await pressButton(page, 'Subscribe');

  await openTab(page, 'Gigs');
  for (const title of ['Menu photos', 'Shop sign', 'Loyalty cards']) {
    await createGig(page, { Title: title }, 'Publish');
    await pressButton(page, 'Back');
    await expect(getCard(page, title)).toContainText('Active');
  }

  await openTab(page, 'Profile');
  await expect(getVisibleText(page, 'Premium')).toBeVisible();
  await expect(getVisibleText(page, /until Jan 15, 2027/)).toBeVisible();
});

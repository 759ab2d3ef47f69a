import { expect, type Page } from '@playwright/test';
import {
  getButton,
  getCard,
  getField,
  getVisibleText,
  openTab,
  pressButton,
  selectRadio,
} from './support/controls';
import { launchApp, test } from './support/fixtures';
import { completeOnboarding, createGig, pastePitch } from './support/flows';
import { selectOrder } from './support/gigList';
import { REGIONS, type Region } from './support/regions';

const GIG_TITLE = 'Fit out a corner café';
const APPLICANT_NAMES = 'Alder Aspen Birch Cedar Elm Fern Hazel Ivy Larch Maple Oak Willow'
  .split(' ')
  .map((word) => `${word} Studio`);

async function publishGig(page: Page, { typedPrice, expected }: Region) {
  await createGig(
    page,
    {
      Title: GIG_TITLE,
      'Budget minimum': typedPrice,
      'Budget maximum': '150000',
      Brief: 'Design and build the counter, the shelves and seating for twenty.',
    },
    'Publish',
  );

  await expect(getVisibleText(page, `${expected.price} – ${expected.budgetMax}`)).toBeVisible();
}

/** Prices descend in steps of 5000 to 100000, so the last pitch has the lowest. */
async function recordPitches(page: Page, { currency }: Region) {
  await pressButton(page, 'Add pitch');
  for (const [index, name] of APPLICANT_NAMES.entries()) {
    const remainingCount = APPLICANT_NAMES.length - 1 - index;
    const price = 100_000 + remainingCount * 5000;
    await expect(getField(page, 'Message')).toHaveValue('');
    await pastePitch(
      page,
      `From: ${name} <hello@studio.example>\nOur quote is ${price} ${currency}, done in 14 days.`,
    );
    await pressButton(page, remainingCount > 0 ? 'Save and add another' : 'Save');
  }

  await expect(page.getByRole('heading', { name: '12 pitches' })).toBeVisible();
}

async function acceptLowestPitch(page: Page, { expected }: Region) {
  await selectOrder(page, 'Lowest price');
  await expect(getCard(page, 'Willow Studio')).toContainText(expected.price);
  await pressButton(page, 'Accept Willow Studio');
  await expect(getVisibleText(page, /11 other pitches will be declined/)).toBeVisible();
  await pressButton(page, `In 14 days · ${expected.shortDeadline}`);
  await selectRadio(page, 'On milestones');
  await page.getByRole('checkbox', { name: 'Split in 3' }).click();
  await pressButton(page, 'Bank transfer');
  await pressButton(page, 'Confirm');

  await expect(getVisibleText(page, 'Agreed')).toBeVisible();
}

async function completeAgreement(page: Page) {
  await pressButton(page, 'View agreement');
  for (const title of ['First draft', 'Revisions', 'Final delivery']) {
    await expect(getButton(page, 'Mark completed')).toBeDisabled();
    await page.getByRole('checkbox', { name: `Done: ${title}` }).click();
  }
  await pressButton(page, 'Mark completed');

  await expect(getVisibleText(page, 'Completed')).toBeVisible();
}

async function expectCompletedRecords(page: Page, { expected }: Region) {
  await expect(getCard(page, GIG_TITLE)).toContainText('Completed');
  await openTab(page, 'Agreements');
  await expect(getCard(page, 'With Willow Studio')).toContainText('3 of 3 milestones done');
  await getCard(page, 'With Willow Studio').click();
  await expect(getVisibleText(page, expected.price)).toBeVisible();
  await expect(getVisibleText(page, expected.lastThird)).toBeVisible();
  await expect(getVisibleText(page, expected.deadline)).toBeVisible();
}

for (const region of REGIONS) {
  test.describe(`${region.locale} in ${region.timezoneId}`, () => {
    test.use({ locale: region.locale, timezoneId: region.timezoneId });

    test('an owner with 12 pitches hires one and completes the agreement', async ({ page }) => {
      await launchApp(page, { workspace: null });
      await completeOnboarding(page, 'Robin Vale');
      await publishGig(page, region);
      await recordPitches(page, region);
      await acceptLowestPitch(page, region);
      await completeAgreement(page);
      await page.reload();

      await expectCompletedRecords(page, region);
    });
  });
}

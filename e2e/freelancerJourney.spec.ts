import { expect, type Page } from '@playwright/test';
import {
  fillField,
  getCard,
  getVisibleText,
  openTab,
  pressButton,
  selectRadio,
} from './support/controls';
import { launchApp, test } from './support/fixtures';
import { completeOnboarding, createGig, fillFields } from './support/flows';
import { getChip } from './support/gigList';
import { REGIONS, type Region } from './support/regions';

const AGREED_GIG_TITLE = 'Booking app';
const GIG_TITLES = [
  'Shop website',
  'Stock report',
  'Member portal',
  AGREED_GIG_TITLE,
  'Route planner',
];

async function pitchOnNewDraft(page: Page, title: string, { typedPrice, expected }: Region) {
  await createGig(
    page,
    { Title: title, Brief: 'Design, build and launch the first version.' },
    'Save as Draft',
  );
  await pressButton(page, 'Add pitch');
  await selectRadio(page, 'Mine');
  await fillFields(page, { 'Proposed price': typedPrice, 'Proposed days': '14' });
  await pressButton(page, 'Save');
  await expect(getCard(page, 'Robin Vale')).toContainText(expected.price);
  await pressButton(page, 'Back');

  await expect(getCard(page, title)).toContainText(`You pitched ${expected.price} today`);
}

async function acceptOwnPitch(page: Page, { expected }: Region) {
  await getCard(page, AGREED_GIG_TITLE).click();
  await pressButton(page, 'Accept Robin Vale');
  await fillField(page, 'Client', 'Harbour Yoga');
  await pressButton(page, `In 14 days · ${expected.shortDeadline}`);
  await selectRadio(page, 'Upfront %');
  await expect(getVisibleText(page, `${expected.half} upfront`)).toHaveCSS('direction', 'ltr');
  await pressButton(page, 'Bank transfer');
  await pressButton(page, 'Confirm');

  await expect(getVisibleText(page, 'Agreed')).toBeVisible();
}

async function expectAgreementOnFreePlan(page: Page, { expected }: Region) {
  await expect(getChip(page, 'Draft')).toHaveAccessibleName('Draft 4');
  await expect(getCard(page, AGREED_GIG_TITLE)).toContainText('Your pitch was accepted');
  await openTab(page, 'Profile');
  await expect(getVisibleText(page, 'Free plan')).toBeVisible();
  await openTab(page, 'Agreements');
  await expect(getCard(page, 'With Harbour Yoga')).toContainText(expected.price);
  await expect(getCard(page, 'With Harbour Yoga')).toContainText(`Due ${expected.shortDeadline}`);
}

async function expectLeftToRightLayout(page: Page) {
  const firstTabBox = await page.getByRole('tab', { name: 'Gigs' }).boundingBox();
  const lastTabBox = await page.getByRole('tab', { name: 'Profile' }).boundingBox();
  expect(firstTabBox.x).toBeLessThan(lastTabBox.x);
}

for (const region of REGIONS) {
  test.describe(`${region.locale} in ${region.timezoneId}`, () => {
    test.use({ locale: region.locale, timezoneId: region.timezoneId });

    test('an offline freelancer on the free plan pitches on five drafts and wins one', async ({
      page,
    }) => {
      await launchApp(page, { workspace: null, isOnline: false });
      await completeOnboarding(page, 'Robin Vale');
      for (const title of GIG_TITLES) await pitchOnNewDraft(page, title, region);
      await acceptOwnPitch(page, region);
      await page.reload();

      await expectAgreementOnFreePlan(page, region);
      await expectLeftToRightLayout(page);
    });
  });
}

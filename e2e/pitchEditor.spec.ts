import { expect, type Page } from '@playwright/test';
import { buildGig, buildWorkspace } from '../test/support/builders';
import { copyText, fillField, getButton, getField, pressButton } from './support/controls';
import { test } from './support/fixtures';
import { openGigDetail } from './support/flows';

function copyPitch(page: Page, applicantName: string) {
  return copyText(page, `We can do it for $450, ready in 2 weeks.\n\nThanks,\n${applicantName}`);
}

test.beforeEach(async ({ page }) => {
  await openGigDetail(page, buildWorkspace({ gigs: [buildGig()] }));
});

test('a copied pitch is saved in 3 taps', async ({ page }) => {
  await copyPitch(page, 'Fern Studio');
  for (const name of ['Add pitch', 'Paste a pitch', 'Save']) await pressButton(page, name);

  await expect(getButton(page, 'Accept Fern Studio')).toBeVisible();
});

test('each further pitch is saved in 2 taps', async ({ page }) => {
  await copyPitch(page, 'Fern Studio');
  for (const name of ['Add pitch', 'Paste a pitch', 'Save and add another'])
    await pressButton(page, name);
  await expect(getField(page, 'Message')).toHaveValue('');
  await copyPitch(page, 'Inkwell Signs');
  for (const name of ['Paste a pitch', 'Save']) await pressButton(page, name);

  await expect(page.getByRole('heading', { name: '2 pitches' })).toBeVisible();
});

test('a keyboard paste into the message fills the price', async ({ page }) => {
  await copyPitch(page, 'Fern Studio');
  await pressButton(page, 'Add pitch');
  await getField(page, 'Message').press('ControlOrMeta+v');

  await expect(getField(page, 'Proposed price')).toHaveValue('450');
});

test('a 1 MB paste is rejected and the form stays usable', async ({ page }) => {
  await copyText(page, '$1,0\u202e((@'.repeat(125_000));
  await pressButton(page, 'Add pitch');
  await pressButton(page, 'Paste a pitch');
  await expect(page.getByRole('alert')).toHaveText(/^Not pasted/);

  await fillField(page, 'Applicant name', 'Fern');
  await expect(getField(page, 'Applicant name')).toHaveValue('Fern');
});

for (const [description, text] of Object.entries({
  words: 'Thanks. '.repeat(125_000),
  'surrogate pairs': `a${'🎨'.repeat(250_000)}`,
})) {
  test(`a field rejects a 1 MB paste of ${description} instead of truncating it`, async ({
    page,
  }) => {
    await copyText(page, text);
    await pressButton(page, 'Add pitch');
    await getField(page, 'Message').press('ControlOrMeta+v');

    await expect(page.getByRole('alert')).toHaveText(/Not pasted/);
    await expect(getField(page, 'Message')).toHaveValue('');
  });
}

test('a scrolled message is clipped below its floating label', async ({ page }) => {
  await pressButton(page, 'Add pitch');
  await fillField(page, 'Message', 'One line\n'.repeat(40));
  const label = page.getByTestId('text-input-outlined-label-active').filter({ hasText: 'Message' });

  await expect(async () => {
    const labelBox = await label.boundingBox();
    const scrollportTop = await getField(page, 'Message').evaluate(
      (input) => input.getBoundingClientRect().top + input.clientTop,
    );
    expect(scrollportTop).toBeGreaterThanOrEqual(Math.floor(labelBox.y + labelBox.height));
  }).toPass({ timeout: 5000 });
});

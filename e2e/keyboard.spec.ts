import { expect } from '@playwright/test';
import { buildPitchedWorkspace } from '../test/support/builders';
import { getButton, getDialog, pressButton } from './support/controls';
import { test } from './support/fixtures';
import { openGigDetail } from './support/flows';

/** More than any modal below has controls. */
const TAB_PRESS_COUNT = 25;

test.beforeEach(async ({ page }) => {
  await openGigDetail(page, buildPitchedWorkspace());
});

for (const { modalType, opener, title } of [
  { modalType: 'a dialog', opener: 'More actions', title: 'More actions' },
  { modalType: 'the sheet', opener: 'Accept Fern Studio', title: 'Agree terms' },
]) {
  test.describe(modalType, () => {
    test.beforeEach(async ({ page }) => {
      await getButton(page, opener).press('Enter');
      await getDialog(page, title).waitFor();
    });

    test('takes focus when it opens', async ({ page }) => {
      await expect(getDialog(page, title)).toBeFocused();
    });

    test('traps the Tab key', async ({ page }) => {
      for (let pressCount = 0; pressCount < TAB_PRESS_COUNT; pressCount++) {
        await page.keyboard.press('Tab');
        await expect(getDialog(page, title).and(page.locator(':focus-within'))).toBeVisible();
      }
    });

    test('returns focus to its opener when it closes', async ({ page }) => {
      await page.keyboard.press('Escape');

      await expect(getButton(page, opener)).toBeFocused();
    });
  });
}

test('a dialog opened from a menu returns focus to the opener of the menu', async ({ page }) => {
  await getButton(page, 'More actions').press('Enter');
  await getButton(page, 'Delete').press('Enter');
  await getButton(page, 'Cancel').press('Enter');

  await expect(getButton(page, 'More actions')).toBeFocused();
});

for (const { role, opener, name } of [
  { role: 'checkbox', opener: /^Fern Studio/, name: 'Shortlist Fern Studio' },
  { role: 'radio', opener: 'Add pitch', name: 'Mine' },
  { role: 'switch', opener: 'Edit', name: 'Remote' },
] as const) {
  test(`Space activates a ${role}`, async ({ page }) => {
    await pressButton(page, opener);
    const control = page.getByRole(role, { name });
    const wasChecked = await control.isChecked();

    await control.press('Space');

    await expect(control).toBeChecked({ checked: !wasChecked });
  });
}

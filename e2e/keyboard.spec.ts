import { expect, type Page } from '@playwright/test';
import { buildPitchedWorkspace } from '../test/support/builders';
import { getButton, pressButton } from './support/controls';
import { launchApp, test } from './support/fixtures';

/** More than any modal below has controls. */
const TAB_PRESS_COUNT = 25;

function getModal(page: Page, name: string) {
  return page.getByRole('dialog', { name });
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, { workspace: buildPitchedWorkspace() });
  await pressButton(page, /Logo for a corner café/);
});

for (const { modalType, opener, title } of [
  { modalType: 'a dialog', opener: 'More actions', title: 'More actions' },
  { modalType: 'the sheet', opener: 'Accept Fern Studio', title: 'Agree terms' },
]) {
  test.describe(modalType, () => {
    test.beforeEach(async ({ page }) => {
      await getButton(page, opener).press('Enter');
      await getModal(page, title).waitFor();
    });

    test('takes focus when it opens', async ({ page }) => {
      await expect(getModal(page, title)).toBeFocused();
    });

    test('traps the Tab key', async ({ page }) => {
      for (let pressCount = 0; pressCount < TAB_PRESS_COUNT; pressCount++) {
        await page.keyboard.press('Tab');
        await expect(getModal(page, title).and(page.locator(':focus-within'))).toBeVisible();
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

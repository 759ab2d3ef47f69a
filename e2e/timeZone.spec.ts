import { expect } from '@playwright/test';
import { buildAgreedWorkspace } from '../test/support/builders';
import { fillField, getVisibleText, pressButton } from './support/controls';
import { launchApp, test } from './support/fixtures';
import { navigateToAgreement } from './support/flows';

// Chromium allows one time zone override, and Playwright cannot change its own during a test.
test.use({ timezoneId: '' });

test('a deadline saved three times in New York is the same day in Auckland', async ({ page }) => {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
  await launchApp(page, { workspace: buildAgreedWorkspace() });
  await navigateToAgreement(page);
  for (const [label, text] of [
    ['Deadline', '2027-03-15'],
    ['Agreed amount', '475'],
    ['Payment method note', 'Cash'],
  ]) {
    await pressButton(page, 'Edit terms');
    await fillField(page, label, text);
    await pressButton(page, 'Save');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Auckland' });
  await page.reload();
  await navigateToAgreement(page);

  await expect(getVisibleText(page, 'Mar 15, 2027')).toBeVisible();
  // `confirmedAt` is a timestamp, so its local date shows that the time zone changed.
  await expect(getVisibleText(page, 'Jan 9, 2027')).toBeVisible();
});

import { expect } from '@playwright/test';
import { buildPitchedWorkspace } from '../test/support/builders';
import { getButton, pressButton } from './support/controls';
import { test } from './support/fixtures';
import { openGigDetail } from './support/flows';

test('an Undo toast does not cover the items of a menu', async ({ page }) => {
  await openGigDetail(page, buildPitchedWorkspace());
  await pressButton(page, 'Decline Fern Studio');
  await expect(getButton(page, 'Undo')).toBeVisible();
  await pressButton(page, 'More actions');
  // Without `force`, Playwright would wait for a covering toast to expire.
  await getButton(page, 'Archive').click({ force: true });

  await expect(getButton(page, 'Restore')).toBeVisible();
});

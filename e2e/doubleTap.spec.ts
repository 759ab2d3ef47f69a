import { expect, type Page } from '@playwright/test';
import { buildGig, buildPitch, buildWorkspace } from '../test/support/builders';
import { getButton, getDialog, pressButton } from './support/controls';
import { test } from './support/fixtures';
import { openGigDetail } from './support/flows';

/** The delay lets the first click replace the control before the second one arrives. */
function doubleClickButton(page: Page, name: string, position?: { x: number; y: number }) {
  return getButton(page, name).dblclick({ delay: 100, position });
}

test.beforeEach(async ({ page }) => {
  const pitches = [buildPitch(), buildPitch({ id: 'pitch-2', applicantName: 'Inkwell Signs' })];
  await openGigDetail(page, buildWorkspace({ gigs: [buildGig()], pitches }));
});

test('a double click on Delete does not answer its confirmation', async ({ page }) => {
  await pressButton(page, 'More actions');
  await doubleClickButton(page, 'Delete', { x: 280, y: 24 });

  await expect(getDialog(page, 'Delete this gig?')).toBeVisible();
});

test('a double click on Accept leaves the sheet open', async ({ page }) => {
  await doubleClickButton(page, 'Accept Fern Studio');

  await expect(getButton(page, 'Confirm')).toBeInViewport();
});

import { expect } from '@playwright/test';
import { buildGig, buildPitch, buildWorkspace } from '../test/support/builders';
import { getButton, pressButton } from './support/controls';
import { test } from './support/fixtures';
import { openGigDetail } from './support/flows';

const WORKSPACE = buildWorkspace({
  gigs: [buildGig(), buildGig({ id: 'gig-2', title: 'Shop shelving' })],
  pitches: [buildPitch(), buildPitch({ id: 'pitch-2', applicantName: 'Inkwell Signs' })],
});

test.beforeEach(async ({ page }) => {
  await openGigDetail(page, WORKSPACE);
});

test('the gig list removes a gig that was archived while the list was covered', async ({
  page,
}) => {
  await pressButton(page, 'More actions');
  await pressButton(page, 'Archive');
  await expect(getButton(page, 'Restore')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(getButton(page, /corner café|Shop shelving/)).toHaveText([/Shop shelving/]);
});

test('the pitch list removes a pitch that was deleted while the list was covered', async ({
  page,
}) => {
  await pressButton(page, /^Fern Studio/);
  await pressButton(page, 'Delete');

  await expect(getButton(page, /^(Fern Studio|Inkwell Signs)/)).toHaveText([/Inkwell Signs/]);
});

import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import {
  buildAgreedWorkspace,
  buildGig,
  buildMessage,
  buildMilestone,
  buildPaymentLink,
  buildProfile,
} from '../test/support/builders';
import { fillField, getVisibleText, openTab, pressButton } from './support/controls';
import { launchApp, test } from './support/fixtures';
import { chooseImportFile } from './support/flows';

const SPECIAL_TEXT = 'She said "hi" & it’s \\ fine 🎨\n<script>console.error("executed")</script>';

const WORKSPACE = buildAgreedWorkspace({
  profile: buildProfile({ bio: SPECIAL_TEXT }),
  paymentLinks: [buildPaymentLink()],
  gigs: [buildGig({ status: 'agreed', brief: SPECIAL_TEXT })],
  milestones: [buildMilestone()],
  messages: [buildMessage({ body: SPECIAL_TEXT })],
});

async function downloadExport(page: Page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Export data');
  return readFile(await (await download).path());
}

function parseRecords(exportFile: Buffer) {
  return { ...JSON.parse(exportFile.toString()), exportedAt: undefined };
}

/** Clears the storage and completes onboarding again. */
async function reinstallApp(page: Page) {
  await page.evaluate(() => {
    localStorage.clear();
    // `launchApp` seeds an empty localStorage on every load.
    localStorage.setItem('skipSeeding', 'true');
  });
  await page.reload();
  await pressButton(page, 'Skip');
  await fillField(page, 'Display name', 'New device');
  await pressButton(page, 'Continue');
  await openTab(page, 'Profile');
}

async function restoreFromExport(page: Page) {
  const exportFile = await downloadExport(page);
  await reinstallApp(page);
  await chooseImportFile(page, exportFile);
  await pressButton(page, 'Import');
  await expect(getVisibleText(page, 'Data imported')).toBeVisible();
  return exportFile;
}

test.beforeEach(async ({ page }) => {
  await launchApp(page, { workspace: WORKSPACE });
  await openTab(page, 'Profile');
});

test('the downloaded file holds the records unchanged', async ({ page }) => {
  const { profile, paymentLinks, gigs, pitches, agreements, milestones, messages } = WORKSPACE;
  const expected = { profile, paymentLinks, gigs, pitches, agreements, milestones, messages };

  expect(parseRecords(await downloadExport(page))).toMatchObject(expected);
});

test('importing an export twice after a reinstall restores the same data once', async ({
  page,
}) => {
  const exportFile = await restoreFromExport(page);
  await chooseImportFile(page, exportFile);
  await expect(getVisibleText(page, 'Nothing new to import')).toBeVisible();
  await page.reload();
  await openTab(page, 'Profile');

  expect(parseRecords(await downloadExport(page))).toEqual(parseRecords(exportFile));
});

test('imported markup is displayed as text', async ({ page }) => {
  await restoreFromExport(page);

  expect(await getVisibleText(page, /<script>/).innerText()).toBe(SPECIAL_TEXT);
});

test('a truncated file shows its error and changes nothing', async ({ page }) => {
  const exportFile = await downloadExport(page);
  await chooseImportFile(page, exportFile.subarray(0, 200));

  await expect(getVisibleText(page, /^This file is cut off/)).toBeInViewport();
  expect(parseRecords(await downloadExport(page))).toEqual(parseRecords(exportFile));
});

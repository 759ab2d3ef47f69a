import { expect, type Page } from '@playwright/test';
import type { Workspace } from '../../src/rules/workspace';
import { buildGig } from '../../test/support/builders';
import { copyText, fillField, getCard, getField, openTab, pressButton } from './controls';
import { launchApp } from './fixtures';

/** Launches the app and opens the first gig of `workspace`. */
export async function openGigDetail(page: Page, workspace: Workspace) {
  await launchApp(page, { workspace });
  await getCard(page, workspace.gigs[0].title).click();
}

/** Opens the agreement of the default gig of `buildGig`. */
export async function navigateToAgreement(page: Page) {
  await openTab(page, 'Agreements');
  await getCard(page, buildGig().title).click();
}

export async function openAgreementDetail(page: Page, workspace: Workspace) {
  await launchApp(page, { workspace });
  await navigateToAgreement(page);
}

export async function completeOnboarding(page: Page, displayName: string) {
  await pressButton(page, 'Next');
  await pressButton(page, 'Next');
  await pressButton(page, 'Get started');
  await fillField(page, 'Display name', displayName);
  await pressButton(page, 'Continue');
}

export async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await fillField(page, label, text);
}

/** Starts on the Gigs list. */
export async function createGig(
  page: Page,
  textByLabel: Record<string, string>,
  submitLabel: 'Publish' | 'Save as Draft',
) {
  await pressButton(page, 'New gig');
  await fillFields(page, textByLabel);
  await pressButton(page, submitLabel);
  await expect(getField(page, 'Title')).toBeHidden();
}

/** Starts in the pitch editor. */
export async function pastePitch(page: Page, message: string) {
  await copyText(page, message);
  await pressButton(page, 'Paste a pitch');
  await expect(getField(page, 'Message')).toHaveValue(message);
}

/** Starts on Profile. */
export async function chooseImportFile(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Import data');
  await (await fileChooser).setFiles({ name: 'export.json', mimeType: 'application/json', buffer });
}

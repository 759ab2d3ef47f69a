import { expect, type Page } from '@playwright/test';
import { copyText, fillField, getField, pressButton } from './controls';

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

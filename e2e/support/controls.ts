import type { Page } from '@playwright/test';

// Locators select by role, because getByText and getByLabel also match covered screens.

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function fillField(page: Page, name: string, text: string) {
  return getField(page, name).fill(text);
}

export function openTab(page: Page, name: 'Gigs' | 'Agreements' | 'Profile') {
  return page.getByRole('tab', { name }).click();
}

export function selectRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name, exact: true }).click();
}

/** Returns the button of a gig card, an agreement card or a pitch row that contains `title`. */
export function getCard(page: Page, title: string) {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export function copyText(page: Page, text: string) {
  return page.evaluate((value) => navigator.clipboard.writeText(value), text);
}

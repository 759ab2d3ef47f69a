import type { Page } from '@playwright/test';

// Locators select by role, because getByText and getByLabel also match covered screens.

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export function getDialog(page: Page, name: string) {
  return page.getByRole('dialog', { name });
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

/** Playwright has no touch drag, so this sends the touch events through the DevTools protocol. */
export async function swipeVertically(
  page: Page,
  { x, y }: { x: number; y: number },
  distance: number,
  releaseDelayMs = 0,
) {
  const stepCount = 20;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= stepCount; step++) {
    const touchPoints = [{ x, y: y + (distance * step) / stepCount }];
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  if (releaseDelayMs > 0) await page.waitForTimeout(releaseDelayMs);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

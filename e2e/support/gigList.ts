import { expect, type Page } from '@playwright/test';
import { pressButton, selectRadio } from './controls';

/** Returns the titles of the mounted cards by position, since recycling changes their DOM order. */
export function getCardTitles(page: Page) {
  return page
    .getByTestId('gig-card-title')
    .evaluateAll((titles) =>
      titles
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((title) => title.textContent),
    );
}

export function expectCardTitles(page: Page, expectedTitles: string[]) {
  return expect.poll(() => getCardTitles(page)).toEqual(expectedTitles);
}

/** `label` excludes the count. */
export function getChip(page: Page, label: string) {
  return page.getByRole('checkbox', { name: new RegExp(`^${label} \\d+$`) });
}

export async function selectOrder(page: Page, label: string) {
  await pressButton(page, /^Order: /);
  await selectRadio(page, label);
}

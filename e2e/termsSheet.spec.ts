import { expect, type Page } from '@playwright/test';
import { buildPitchedWorkspace } from '../test/support/builders';
import {
  fillField,
  getButton,
  getDialog,
  getField,
  getVisibleText,
  openTab,
  pressButton,
  swipeVertically,
} from './support/controls';
import { test } from './support/fixtures';
import { openGigDetail } from './support/flows';
import { waitForAnimations } from './support/screens/screenState';

test.use({ hasTouch: true });

const ACCEPT = ['button', 'Accept Fern Studio'];
const DEADLINE = ['button', 'In 14 days · Jan 22'];
const ON_MILESTONES = ['radio', 'On milestones'];
const SPLIT_IN_THREE = ['checkbox', 'Split in 3'];
const PAYMENT_METHOD = ['button', 'Bank transfer'];
const CONFIRM = ['button', 'Confirm'];

/** A tap on a sheet that is still moving can hit the control below the intended one. */
async function waitForOpenSheet(page: Page) {
  await expect(getButton(page, 'Confirm')).toBeInViewport({ ratio: 1 });
  await waitForAnimations(page);
}

/** Taps each `[role, name]` pair in order. */
async function tapControls(page: Page, controls: string[][]) {
  for (const control of controls) {
    const [role, name] = control;
    await page.getByRole(role, { name, exact: true }).tap();
    if (control === ACCEPT) await waitForOpenSheet(page);
  }
}

async function swipeSheetDown(page: Page) {
  const title = getDialog(page, 'Agree terms').getByRole('heading', { name: 'Agree terms' });
  await title.tap({ trial: true });
  const { x, y } = await title.boundingBox();
  // Releasing in motion starts a fling, during which Chromium suppresses the next tap.
  const releaseDelayMs = 200;
  await swipeVertically(page, { x: x + 100, y: y + 10 }, 600, releaseDelayMs);
}

test.beforeEach(async ({ page }) => {
  await openGigDetail(page, buildPitchedWorkspace());
});

for (const condition of ['Upfront %', 'On completion']) {
  test(`accepts a pitch in 5 taps and no typing: ${condition}`, async ({ page }) => {
    await tapControls(page, [ACCEPT, DEADLINE, ['radio', condition], PAYMENT_METHOD, CONFIRM]);

    await expect(getDialog(page, 'Agree terms')).toBeHidden();
    await expect(getVisibleText(page, 'Agreed')).toBeVisible();
  });
}

for (const [order, controls] of Object.entries({
  'deadline first': [DEADLINE, ON_MILESTONES, SPLIT_IN_THREE],
  'split first': [ON_MILESTONES, SPLIT_IN_THREE, DEADLINE],
})) {
  test(`accepts a pitch with three milestones in 6 taps: ${order}`, async ({ page }) => {
    await tapControls(page, [ACCEPT, ...controls, PAYMENT_METHOD, CONFIRM]);

    await pressButton(page, 'Back');
    await openTab(page, 'Agreements');
    await expect(getVisibleText(page, '0 of 3 milestones done')).toBeVisible();
  });
}

for (const [method, closeSheet] of Object.entries({
  Close: (page: Page) => pressButton(page, 'Close'),
  Escape: (page: Page) => page.keyboard.press('Escape'),
  'a swipe': swipeSheetDown,
})) {
  test(`restores the input after closing by ${method}`, async ({ page }) => {
    await tapControls(page, [ACCEPT, DEADLINE, ON_MILESTONES, SPLIT_IN_THREE]);
    await fillField(page, 'Agreed amount', '600');
    await closeSheet(page);
    await expect(getDialog(page, 'Agree terms')).toBeHidden();
    await tapControls(page, [ACCEPT]);

    await expect(getField(page, 'Agreed amount')).toHaveValue('600');
    await expect(getButton(page, 'Edit Final delivery, $200, Due Jan 22, 2027')).toBeVisible();
  });
}

test('Undo makes both pitches pending again', async ({ page }) => {
  await tapControls(page, [
    ACCEPT,
    DEADLINE,
    ON_MILESTONES,
    SPLIT_IN_THREE,
    PAYMENT_METHOD,
    CONFIRM,
  ]);
  await pressButton(page, 'Undo');

  await expect(getButton(page, /^Accept /)).toHaveCount(2);
});

test('the Undo toast does not block the button below it', async ({ page }) => {
  await tapControls(page, [ACCEPT, DEADLINE, ['radio', 'On completion'], PAYMENT_METHOD, CONFIRM]);
  await expect(getButton(page, 'Undo')).toBeVisible();
  await pressButton(page, 'View agreement');

  await expect(getButton(page, 'Undo')).toBeInViewport({ ratio: 1 });
});

test('Escape closes the sheet after the focused button is removed', async ({ page }) => {
  await tapControls(page, [ACCEPT, ON_MILESTONES]);
  await pressButton(page, 'Add milestone');
  await pressButton(page, 'Remove Milestone 1');
  await page.keyboard.press('Escape');

  await expect(getDialog(page, 'Agree terms')).toBeHidden();
});

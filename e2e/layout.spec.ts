import { expect, type Locator } from '@playwright/test';
import { createSampleWorkspace } from '../dev/sampleWorkspace';
import { NOW } from '../test/support/builders';
import { getButton, getField, getVisibleText } from './support/controls';
import { test } from './support/fixtures';
import { SCREEN_STATES } from './support/screens/allStates';
import { applyDisplay, DISPLAYS, LARGE_TEXT, PHONE, SMALL_PHONE } from './support/screens/displays';
import { createLongestWorkspace } from './support/screens/longestWorkspace';
import { openScreenState } from './support/screens/screenState';

const SAMPLE_WORKSPACE = createSampleWorkspace(NOW);
const WORKSPACE = createLongestWorkspace(SAMPLE_WORKSPACE);
const AMOUNT_FIELD_BY_STATE = {
  'gigs-filters-dialog-filled': 'Budget up to',
  'gig-editor-filled': 'Budget maximum',
  'pitch-editor-filled': 'Proposed price',
  'terms-sheet': 'Agreed amount',
  'terms-sheet-milestone-fields': 'Milestone amount',
  'milestone-editor': 'Amount',
};
const NO_RESULTS_BUTTON_BY_STATE = {
  'gigs-no-matches': 'Clear the search',
  'gigs-hidden-by-filters': '1 match in Archived',
};

async function expectAbove(upper: Locator, lower: Locator) {
  const upperBox = await upper.boundingBox();
  const lowerBox = await lower.boundingBox();
  expect(upperBox.y + upperBox.height).toBeLessThanOrEqual(lowerBox.y);
}

test('a long word in a dialog title leaves Close in the viewport', async ({ page }) => {
  await openScreenState(page, SCREEN_STATES['milestone-menu'], WORKSPACE);

  await expect(getButton(page, 'Close')).toBeInViewport({ ratio: 1 });
});

test('a long word in a toast leaves Undo in the viewport', async ({ page }) => {
  await openScreenState(page, SCREEN_STATES['pitch-detail-declined-toast'], WORKSPACE);

  await expect(getButton(page, 'Undo')).toBeInViewport({ ratio: 1 });
});

test('the text of a message starts below its Delete button', async ({ page }) => {
  await openScreenState(page, SCREEN_STATES['agreement-detail-messages'], WORKSPACE);

  await expectAbove(
    getButton(page, /^Delete message sent/),
    getVisibleText(page, /^Figures added/),
  );
});

for (const [stateName, fieldName] of Object.entries(AMOUNT_FIELD_BY_STATE)) {
  test(`${fieldName} shows the largest amount without scrolling`, async ({ page }) => {
    await openScreenState(page, SCREEN_STATES[stateName], WORKSPACE);

    for (const display of DISPLAYS) {
      await applyDisplay(page, display);
      const overflowWidth = await getField(page, fieldName).evaluate(
        (input) => input.scrollWidth - input.clientWidth,
      );
      expect(overflowWidth, display.name).toBe(0);
    }
  });
}

test('an ordinary amount shares its row with another field', async ({ page }) => {
  await openScreenState(page, SCREEN_STATES['terms-sheet'], SAMPLE_WORKSPACE);

  const { width } = await getField(page, 'Agreed amount').boundingBox();
  expect(width).toBeLessThan(PHONE.width / 2);
});

for (const [stateName, buttonName] of Object.entries(NO_RESULTS_BUTTON_BY_STATE)) {
  test(`on a small phone, ${buttonName} is above the New gig button`, async ({ page }) => {
    await openScreenState(page, SCREEN_STATES[stateName], SAMPLE_WORKSPACE);
    await applyDisplay(page, SMALL_PHONE);

    await expectAbove(getButton(page, buttonName), getButton(page, 'New gig'));
  });
}

test('with text at 200%, the action of a toast is below its message', async ({ page }) => {
  await openScreenState(page, SCREEN_STATES['profile-offline-toast'], SAMPLE_WORKSPACE);
  await applyDisplay(page, LARGE_TEXT);

  await expectAbove(page.getByRole('alert'), getButton(page, 'Retry'));
});

test('with text at 200%, a toast is above the footer button', async ({ page }) => {
  await openScreenState(page, SCREEN_STATES['terms-confirmed-toast'], SAMPLE_WORKSPACE);
  await applyDisplay(page, LARGE_TEXT);

  await expectAbove(getButton(page, 'Undo'), getButton(page, 'View agreement'));
});

test('with text at 200%, the controls of a milestone share one column', async ({ page }) => {
  await openScreenState(page, SCREEN_STATES['agreement-detail'], SAMPLE_WORKSPACE);
  await applyDisplay(page, LARGE_TEXT);

  await expectAbove(
    page.getByRole('checkbox', { name: 'Done: Proofread' }),
    getButton(page, 'Actions for Proofread'),
  );
});

test('with text at 200%, the status of a gig card is below its category', async ({ page }) => {
  await openScreenState(page, SCREEN_STATES['gigs-close-matches'], SAMPLE_WORKSPACE);
  await applyDisplay(page, LARGE_TEXT);

  await expectAbove(getVisibleText(page, /^Development · /), getVisibleText(page, 'Active'));
});

test.describe('in a form with text at 200%', () => {
  test.beforeEach(async ({ page }) => {
    await openScreenState(page, SCREEN_STATES['gig-editor-filled'], SAMPLE_WORKSPACE);
    await applyDisplay(page, LARGE_TEXT);
  });

  test('field labels are twice their regular size', async ({ page }) => {
    await expect(getVisibleText(page, 'Title')).toHaveCSS('font-size', '24px');
    await expect(getVisibleText(page, 'Category')).toHaveCSS('font-size', '24px');
  });

  test('field values are twice their regular size', async ({ page }) => {
    await expect(getField(page, 'Title')).toHaveCSS('font-size', '32px');
    await expect(getField(page, 'Budget minimum')).toHaveCSS('font-size', '32px');
    await expect(getVisibleText(page, 'Design')).toHaveCSS('font-size', '32px');
  });
});

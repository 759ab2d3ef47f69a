import { expect, type Page } from '@playwright/test';
import { buildAgreedWorkspace, buildAgreement, buildMilestone } from '../test/support/builders';
import { getButton, getVisibleText, openTab, swipeVertically } from './support/controls';
import { launchApp, test } from './support/fixtures';
import { navigateToAgreement } from './support/flows';

const LONG_TITLE = 'Two rounds of changes to the logo, the menu boards and the sign above the door';

async function openDetail(page: Page) {
  await navigateToAgreement(page);
  await getButton(page, 'Cancel agreement').scrollIntoViewIfNeeded();
}

async function launchWithMilestones(page: Page) {
  const milestones = ['Sketches', LONG_TITLE, 'Delivery'].map((title, sortIndex) =>
    buildMilestone({ id: `milestone-${sortIndex}`, title, sortIndex }),
  );
  await launchApp(page, { workspace: buildAgreedWorkspace({ milestones }) });
  await openDetail(page);
}

async function getHandleCenter(page: Page, index: number) {
  const { x, y, width, height } = await page.getByTestId(`drag-handle-${index}`).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

async function dragMilestone(page: Page, fromIndex: number, toIndex: number) {
  const start = await getHandleCenter(page, fromIndex);
  const end = await getHandleCenter(page, toIndex);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 20 });
  await page.mouse.up();
}

/** Compares the order on screen, which includes the translation of each row. */
function expectMilestoneOrder(page: Page, titles: string[]) {
  const listNames = () =>
    page
      .getByRole('checkbox')
      .evaluateAll((checkboxes) =>
        checkboxes
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
          )
          .map((checkbox) => checkbox.ariaLabel),
      );
  return expect.poll(listNames).toEqual(titles.map((title) => `Done: ${title}`));
}

test('a dragged milestone keeps its position after a restart', async ({ page }) => {
  await launchWithMilestones(page);
  await dragMilestone(page, 0, 2);
  await expectMilestoneOrder(page, [LONG_TITLE, 'Delivery', 'Sketches']);

  await page.reload();
  await openDetail(page);

  await expectMilestoneOrder(page, [LONG_TITLE, 'Delivery', 'Sketches']);
});

test('a second drag starts from the new order', async ({ page }) => {
  await launchWithMilestones(page);
  await dragMilestone(page, 1, 0);
  await expectMilestoneOrder(page, [LONG_TITLE, 'Sketches', 'Delivery']);

  await dragMilestone(page, 2, 1);

  await expectMilestoneOrder(page, [LONG_TITLE, 'Delivery', 'Sketches']);
});

test('a milestone moved by keyboard keeps the focus', async ({ page }) => {
  await launchWithMilestones(page);
  await getButton(page, 'Actions for Sketches').press('Enter');
  await getButton(page, 'Move down').press('Enter');

  await expectMilestoneOrder(page, [LONG_TITLE, 'Sketches', 'Delivery']);
  await expect(getButton(page, 'Actions for Sketches')).toBeFocused();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a swipe on the handle reorders', async ({ page }) => {
    await launchWithMilestones(page);
    await swipeVertically(page, await getHandleCenter(page, 0), 200);

    await expectMilestoneOrder(page, [LONG_TITLE, 'Delivery', 'Sketches']);
  });

  test('a swipe on the rest of the row only scrolls', async ({ page }) => {
    await launchWithMilestones(page);
    const { y } = await getHandleCenter(page, 0);
    await swipeVertically(page, { x: 150, y }, 200);

    await expect(getButton(page, 'View gig')).toBeInViewport();
    await expectMilestoneOrder(page, ['Sketches', LONG_TITLE, 'Delivery']);
  });
});

test('the list shows what is due soon, because a browser has no reminders', async ({ page }) => {
  const agreements = [buildAgreement({ deadline: '2027-01-09' })];
  await launchApp(page, { workspace: buildAgreedWorkspace({ agreements }) });
  await openTab(page, 'Agreements');

  await expect(
    getVisibleText(page, 'Tomorrow: the deadline for “Logo for a corner café”'),
  ).toBeVisible();
});

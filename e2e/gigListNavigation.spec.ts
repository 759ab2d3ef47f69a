import { expect, type Page } from '@playwright/test';
import { buildGig, buildWorkspace } from '../test/support/builders';
import { buildGigListWorkspace, TITLES } from '../test/support/gigListWorkspace';
import { fillField, getButton, getField, openTab, pressButton } from './support/controls';
import { launchApp, test } from './support/fixtures';
import { expectCardTitles, getCardTitles, getChip, selectOrder } from './support/gigList';

const SCROLL_OFFSET = 2000;
const MAX_MOUNTED_CARD_COUNT = 25;

function getScrollOffset(page: Page) {
  return page.getByTestId('gig-list').evaluate((list) => list.scrollTop);
}

function scrollList(page: Page, offset: number) {
  return expect(async () => {
    await page.getByTestId('gig-list').evaluate((list, top) => (list.scrollTop = top), offset);
    expect(await getScrollOffset(page)).toBe(offset);
  }).toPass();
}

/** Returns the card titles that are inside the viewport of the list, from top to bottom. */
function getVisibleTitles(page: Page) {
  return page.getByTestId('gig-list').evaluate((list) => {
    const { top, bottom } = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid=gig-card-title]')]
      .map((title) => ({ text: title.textContent, y: title.getBoundingClientRect().y }))
      .filter(({ y }) => y > top && y < bottom)
      .sort((first, second) => first.y - second.y)
      .map(({ text }) => text);
  });
}

async function getFirstVisibleTitle(page: Page) {
  await expect.poll(() => getVisibleTitles(page)).not.toEqual([]);
  const [text] = await getVisibleTitles(page);
  return page.getByTestId('gig-list').getByText(text, { exact: true }).first();
}

async function openFirstVisibleGig(page: Page) {
  await (await getFirstVisibleTitle(page)).click();
  await expect(getButton(page, 'Back')).toBeVisible();
}

test.describe('with 60 gigs', () => {
  test.beforeEach(async ({ page }) => {
    const gigs = Array.from({ length: 60 }, (_, index) =>
      buildGig({ id: `gig-${index}`, title: `Poster ${index}`, status: 'draft' }),
    );
    await launchApp(page, { workspace: buildWorkspace({ gigs }) });
  });

  test('returning from a gig keeps the query and the filters', async ({ page }) => {
    await fillField(page, 'Search gigs', 'poster 42');
    await getChip(page, 'Draft').click();
    await pressButton(page, /Poster 42/);
    await pressButton(page, 'Back');

    await expect(getField(page, 'Search gigs')).toHaveValue('poster 42');
    await expect(getChip(page, 'Draft')).toBeChecked();
  });

  test('returning from a gig keeps the scroll position', async ({ page }) => {
    await scrollList(page, SCROLL_OFFSET);
    const title = await (await getFirstVisibleTitle(page)).textContent();
    const card = getButton(page, new RegExp(title));
    const expectedBox = await card.boundingBox();
    await openFirstVisibleGig(page);
    await pressButton(page, 'Back');

    await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
  });

  test('a quick return from a gig that was opened while scrolling shows rows', async ({ page }) => {
    await scrollList(page, SCROLL_OFFSET);
    // These delays surround the scroll end event, which react-native-web emits after 100 ms.
    for (const delayMs of [50, 75, 100, 125]) {
      const title = await getFirstVisibleTitle(page);
      await title.evaluate(async (element: HTMLElement, returnDelayMs) => {
        element.closest('[data-testid=gig-list]').dispatchEvent(new Event('scroll'));
        element.click();
        await new Promise((resolve) => setTimeout(resolve, returnDelayMs));
        document.querySelector<HTMLElement>('[aria-label=Back]').click();
      }, delayMs);
      await page.clock.runFor(1000);

      await expect.poll(() => getVisibleTitles(page)).toHaveLength(5);
    }
  });

  test('editing a gig keeps the scroll position', async ({ page }) => {
    await scrollList(page, SCROLL_OFFSET);
    await openFirstVisibleGig(page);
    await pressButton(page, 'Edit');
    await fillField(page, 'Title', 'Banner');
    await pressButton(page, 'Save as Draft');
    await expect(getButton(page, 'Edit')).toBeVisible();
    await pressButton(page, 'Back');

    await expect(getButton(page, /Banner/)).toBeInViewport();
    expect(await getScrollOffset(page)).toBe(SCROLL_OFFSET);
  });

  test('switching tabs keeps the scroll position', async ({ page }) => {
    await scrollList(page, SCROLL_OFFSET);
    await openTab(page, 'Agreements');
    await openTab(page, 'Gigs');
    await expect.poll(() => getScrollOffset(page)).toBe(SCROLL_OFFSET);
  });

  for (const [criterion, changeCriterion] of Object.entries({
    query: (page: Page) => fillField(page, 'Search gigs', 'poster'),
    filter: (page: Page) => getChip(page, 'Draft').click(),
    order: (page: Page) => selectOrder(page, 'Newest'),
  })) {
    test(`a new ${criterion} starts at the top`, async ({ page }) => {
      await scrollList(page, SCROLL_OFFSET);
      await changeCriterion(page);
      await expect(getButton(page, /Poster 59/)).toBeInViewport({ ratio: 0.99 });
    });
  }

  test('a list that shrinks while its rows are being measured throws no error', async ({
    page,
  }) => {
    for (let index = 10; index < 40; index++) {
      await fillField(page, 'Search gigs', 'poster');
      await fillField(page, 'Search gigs', `poster ${index}`);
    }
    await expectCardTitles(page, ['Poster 39']);
  });

  test('the last card scrolls clear of the New gig button', async ({ page }) => {
    const buttonBox = await getButton(page, 'New gig').boundingBox();
    await page.getByTestId('gig-list').hover();
    await expect(async () => {
      await page.mouse.wheel(0, 20_000);
      const cardBox = await getButton(page, /Poster 0/).boundingBox({ timeout: 1000 });
      expect(cardBox.y + cardBox.height).toBeLessThan(buttonBox.y);
    }).toPass();
  });
});

test.describe('a tag on Gig detail', () => {
  test.beforeEach(({ page }) => launchApp(page, { workspace: buildGigListWorkspace() }));

  async function pressPrintTag(page: Page) {
    await pressButton(page, new RegExp(TITLES.logo));
    await pressButton(page, 'Gigs tagged print');
  }

  test('replaces the query and the filters', async ({ page }) => {
    await fillField(page, 'Search gigs', 'cafe');
    await getChip(page, 'Active').click();
    await pressPrintTag(page);
    await expectCardTitles(page, [TITLES.logo, TITLES.cards]);
  });

  test('applies again when it is pressed a second time', async ({ page }) => {
    await pressPrintTag(page);
    await pressButton(page, 'Clear search');
    await expect(getButton(page, new RegExp(TITLES.site))).toBeVisible();
    await pressPrintTag(page);
    await expectCardTitles(page, [TITLES.logo, TITLES.cards]);
  });
});

test.describe('with 10,000 gigs', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, { workspace: null, settings: { workspace: '10000', storage: 'memory' } });
    await page.getByTestId('gig-card-title').first().waitFor({ timeout: 60_000 });
  });

  test('only the visible rows are mounted', async ({ page }) => {
    await scrollList(page, 200_000);
    await getFirstVisibleTitle(page);
    expect((await getCardTitles(page)).length).toBeLessThan(MAX_MOUNTED_CARD_COUNT);
  });

  test('opening a gig and returning mounts only the visible rows', async ({ page }) => {
    await scrollList(page, SCROLL_OFFSET);
    await openFirstVisibleGig(page);
    expect((await getCardTitles(page)).length).toBeLessThan(MAX_MOUNTED_CARD_COUNT);

    await pressButton(page, 'Back');
    await getFirstVisibleTitle(page);
    expect((await getCardTitles(page)).length).toBeLessThan(MAX_MOUNTED_CARD_COUNT);
  });

  test('fast typing drops no character', async ({ page }) => {
    const query = 'logo design for the bakery -print "menu board"';
    await getField(page, 'Search gigs').pressSequentially(query);
    await expect(getButton(page, 'Order: Best match')).toBeVisible();
    await expect(getField(page, 'Search gigs')).toHaveValue(query);
  });
});

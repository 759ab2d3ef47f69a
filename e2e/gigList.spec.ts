import { expect, type Page } from '@playwright/test';
import { buildGig, buildWorkspace } from '../test/support/builders';
import { buildGigListWorkspace, SAVED_SEARCH, TITLES } from '../test/support/gigListWorkspace';
import { fillField, getButton, getField, getVisibleText, pressButton } from './support/controls';
import { launchApp, test } from './support/fixtures';
import { expectCardTitles, getChip, selectOrder } from './support/gigList';

const { logo, site, cards, shelves, cart } = TITLES;
const DEFAULT_TITLES = [site, logo, cards, shelves];

function launchGigList(page: Page) {
  return launchApp(page, { workspace: buildGigListWorkspace({ savedSearches: [SAVED_SEARCH] }) });
}

async function enableFilter(page: Page, name: string) {
  await pressButton(page, 'Filters');
  await page.getByRole('switch', { name }).click();
  await pressButton(page, /^Show \d+ gigs?$/);
}

test.describe('filters', () => {
  test.beforeEach(({ page }) => launchGigList(page));

  test('chips in one row combine as a union', async ({ page }) => {
    await getChip(page, 'Development').click();
    await getChip(page, 'Trades').click();
    await expectCardTitles(page, [site, shelves]);
  });

  test('chips in different rows combine as an intersection', async ({ page }) => {
    await getChip(page, 'Draft').click();
    await getChip(page, 'Design').click();
    await expectCardTitles(page, [cards]);
  });

  test('a tablet shows every chip without scrolling', async ({ page }) => {
    await page.setViewportSize({ width: 820, height: 1180 });
    await expect(getChip(page, 'Other')).toBeInViewport({ ratio: 0.99 });
  });

  test('counts follow the query', async ({ page }) => {
    await expect(getChip(page, 'Active')).toHaveAccessibleName('Active 2');
    await fillField(page, 'Search gigs', 'logo');
    await expect(getChip(page, 'Active')).toHaveAccessibleName('Active 1');
    await expect(getChip(page, 'Trades')).toHaveAccessibleName('Trades 0');
  });

  test('counts follow the other row but not their own', async ({ page }) => {
    await getChip(page, 'Trades').click();
    await expect(getChip(page, 'Draft')).toHaveAccessibleName('Draft 1');
    await expect(getChip(page, 'Design')).toHaveAccessibleName('Design 2');
  });

  for (const [name, expectedTitles] of Object.entries({
    'Needs my reply': [logo],
    'Awaiting their reply': [site],
    'Remote only': [site, logo, cards],
  })) {
    test(`"${name}" narrows the list`, async ({ page }) => {
      await enableFilter(page, name);
      await expectCardTitles(page, expectedTitles);
    });
  }

  test('a budget range excludes other currencies', async ({ page }) => {
    await pressButton(page, 'Filters');
    await getField(page, 'Budget from').pressSequentially('1,000');
    await pressButton(page, 'Show 1 gig');
    await expectCardTitles(page, [site]);
  });

  test('one tap removes an enabled filter', async ({ page }) => {
    await enableFilter(page, 'Needs my reply');
    await pressButton(page, 'Remove filter Needs my reply');
    await expectCardTitles(page, DEFAULT_TITLES);
  });

  test('Clear filters keeps the query', async ({ page }) => {
    await fillField(page, 'Search gigs', 'logo');
    await getChip(page, 'Draft').click();
    await enableFilter(page, 'Needs my reply');
    await pressButton(page, 'Clear filters');
    await expectCardTitles(page, [logo, cards]);
  });

  test('a chip receives the tap that closes the suggestions', async ({ page }) => {
    await getField(page, 'Search gigs').click();
    await getChip(page, 'Draft').click({ delay: 100 });
    await expectCardTitles(page, [cards, shelves]);
    await expect(getVisibleText(page, 'Top tags')).toBeHidden();
  });

  test('"1 more match in Archived" selects that chip and scrolls it into view', async ({
    page,
  }) => {
    await fillField(page, 'Search gigs', 'logo');
    await pressButton(page, '1 more match in Archived');
    await expect(getChip(page, 'Archived')).toBeChecked();
    await expect(getChip(page, 'Archived')).toBeInViewport({ ratio: 0.99 });
  });
});

test.describe('orders', () => {
  test.beforeEach(({ page }) => launchGigList(page));

  test('the list opens with active gigs first and without archived gigs', async ({ page }) => {
    await expectCardTitles(page, DEFAULT_TITLES);
  });

  for (const [label, expectedTitles] of Object.entries({
    'Recent activity': [site, cards, logo, shelves],
    Newest: [cards, shelves, site, logo],
    Budget: [site, logo, shelves, cards],
    'Longest wait': [logo, site, cards, shelves],
  })) {
    test(`"${label}" reorders the list`, async ({ page }) => {
      await selectOrder(page, label);
      await expectCardTitles(page, expectedTitles);
    });
  }

  test('the budget order has one heading for each currency', async ({ page }) => {
    await selectOrder(page, 'Budget');
    for (const name of ['Budgets in USD', 'Budgets in EUR', 'Without a budget']) {
      await expect(page.getByRole('heading', { name })).toHaveCount(1);
    }
  });

  test('best match applies only while there is a query', async ({ page }) => {
    await selectOrder(page, 'Newest');
    await fillField(page, 'Search gigs', 'logo');
    await expectCardTitles(page, [logo, cards]);
    await pressButton(page, 'Clear search');
    await expect(getButton(page, 'Order: Newest')).toBeVisible();
  });

  test('the order survives a restart', async ({ page }) => {
    await selectOrder(page, 'Newest');
    await expect(getButton(page, 'Order: Newest')).toBeVisible();
    await page.reload();
    await expectCardTitles(page, [cards, shelves, site, logo]);
  });
});

test.describe('saved searches and suggestions', () => {
  test.beforeEach(({ page }) => launchGigList(page));

  test('a saved search restores its query, filters and order after a restart', async ({ page }) => {
    await fillField(page, 'Search gigs', 'print');
    await getChip(page, 'Draft').click();
    await selectOrder(page, 'Budget');
    await pressButton(page, 'Saved searches');
    await fillField(page, 'Name this search', 'Print drafts');
    await pressButton(page, 'Save search');
    await expect(getVisibleText(page, 'Search saved')).toBeVisible();
    await page.reload();
    await pressButton(page, 'Saved searches');
    await pressButton(page, 'Open search Print drafts');

    await expect(getField(page, 'Search gigs')).toHaveValue('print');
    await expect(getChip(page, 'Draft')).toBeChecked();
    await expect(getButton(page, 'Order: Budget')).toBeVisible();
  });

  test('a deleted search is no longer offered', async ({ page }) => {
    await pressButton(page, 'Saved searches');
    await pressButton(page, 'Delete search Design logos');
    await getField(page, 'Search gigs').click();
    await expect(getVisibleText(page, 'Top tags')).toBeVisible();
    await expect(getButton(page, 'Open search Design logos')).toBeHidden();
  });

  test('the focused search box offers saved searches', async ({ page }) => {
    await getField(page, 'Search gigs').click();
    await pressButton(page, 'Open search Design logos');
    await expectCardTitles(page, [cards, logo]);
  });

  test('the focused search box offers the most used tag first', async ({ page }) => {
    await getField(page, 'Search gigs').click();
    await getButton(page, /^Search tag /)
      .first()
      .click();
    await expectCardTitles(page, [logo, cards]);
  });
});

test.describe('empty states', () => {
  test('an empty workspace offers Create', async ({ page }) => {
    await launchApp(page);
    await expect(getVisibleText(page, 'No gigs yet')).toBeVisible();
    await pressButton(page, 'Create');
    await expect(getField(page, 'Title')).toBeVisible();
  });

  test('a workspace of archived gigs offers Archived', async ({ page }) => {
    const gigs = [buildGig({ title: cart, status: 'archived' })];
    await launchApp(page, { workspace: buildWorkspace({ gigs }) });
    await pressButton(page, '1 gig in Archived');
    await expectCardTitles(page, [cart]);
  });

  test('a query that matches only an archived gig offers Archived', async ({ page }) => {
    await launchGigList(page);
    await fillField(page, 'Search gigs', 'cart');
    await expect(getVisibleText(page, 'Only in Archived')).toBeVisible();
    await pressButton(page, '1 match in Archived');
    await expectCardTitles(page, [cart]);
  });

  test('filters that hide every match can be cleared', async ({ page }) => {
    await launchGigList(page);
    await fillField(page, 'Search gigs', 'shelves');
    await getChip(page, 'Active').click();
    await expect(getVisibleText(page, 'Hidden by filters')).toBeVisible();
    await pressButton(page, '1 match without filters');
    await expectCardTitles(page, [shelves]);
  });

  test('a query without matches can be cleared', async ({ page }) => {
    await launchGigList(page);
    await fillField(page, 'Search gigs', 'zebra');
    await expect(getVisibleText(page, /^No gig matches “zebra”/)).toBeVisible();
    await pressButton(page, 'Clear the search');
    await expectCardTitles(page, DEFAULT_TITLES);
  });

  test('a typo lists close matches', async ({ page }) => {
    await launchGigList(page);
    await fillField(page, 'Search gigs', 'wrodpress');
    await expect(getVisibleText(page, 'Close matches')).toBeVisible();
    await expectCardTitles(page, [site]);
  });
});

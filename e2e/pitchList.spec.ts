import { expect, type Page } from '@playwright/test';
import { addHours } from '../src/rules/dates';
import type { Pitch } from '../src/rules/records';
import { buildGig, buildPitch, buildWorkspace, NOW } from '../test/support/builders';
import { fillField, getButton, pressButton } from './support/controls';
import { test } from './support/fixtures';
import { openGigDetail } from './support/flows';

const MAX_MOUNTED_ROW_COUNT = 25;

async function openPitchList(page: Page, pitches: Pitch[], gig = buildGig()) {
  await openGigDetail(page, buildWorkspace({ gigs: [gig], pitches }));
  await expect(page.getByRole('heading', { name: `${pitches.length} pitches` })).toBeVisible();
}

function getRows(page: Page) {
  return getButton(page, /^Studio \d+ /);
}

/** Sorts by position, because FlashList recycles rows out of document order. */
function getVisibleNames(page: Page) {
  return getRows(page).evaluateAll((rows: HTMLElement[]) =>
    rows
      .map((row) => ({ name: row.innerText.split('\n')[0], top: row.getBoundingClientRect().top }))
      .filter(({ top }) => top > 0 && top < window.innerHeight)
      .sort((first, second) => first.top - second.top)
      .map(({ name }) => name),
  );
}

async function scrollList(page: Page, distance: number) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, distance);
}

/** Returns the names of the rows that then fill the viewport. */
async function scrollPastHeader(page: Page) {
  await scrollList(page, 5000);
  await expect.poll(async () => (await getVisibleNames(page)).length).toBeGreaterThan(4);
  return getVisibleNames(page);
}

test.describe('order', () => {
  test.use({ viewport: { width: 390, height: 1200 } });

  const pitches = [
    buildPitch({
      id: 'p-1',
      applicantName: 'Studio 1',
      price: '900',
      receivedAt: addHours(NOW, -2),
    }),
    buildPitch({
      id: 'p-2',
      applicantName: 'Studio 2',
      price: '80',
      receivedAt: addHours(NOW, -1),
    }),
    buildPitch({ id: 'p-3', applicantName: 'Studio 3', price: '500' }),
  ];

  test('Lowest price sorts the rows by price', async ({ page }) => {
    await openPitchList(page, pitches);
    await pressButton(page, 'Order: Shortlist first');
    await page.getByRole('radio', { name: 'Lowest price' }).click();

    await expect.poll(() => getVisibleNames(page)).toEqual(['Studio 2', 'Studio 3', 'Studio 1']);
  });

  test('a shortlisted pitch moves to the top', async ({ page }) => {
    await openPitchList(page, pitches);
    await page.getByRole('checkbox', { name: 'Shortlist Studio 3' }).click();

    await expect.poll(() => getVisibleNames(page)).toEqual(['Studio 3', 'Studio 1', 'Studio 2']);
  });

  test('a declined pitch moves to the end', async ({ page }) => {
    await openPitchList(page, pitches);
    await pressButton(page, 'Decline Studio 1');

    await expect.poll(() => getVisibleNames(page)).toEqual(['Studio 2', 'Studio 3', 'Studio 1']);
  });
});

test.describe('500 pitches', () => {
  const pitches = Array.from({ length: 500 }, (_, index) =>
    buildPitch({ id: `p-${index}`, applicantName: `Studio ${index + 1}`, price: `${300 + index}` }),
  );

  test('opening mounts only the rows near the viewport', async ({ page }) => {
    await openPitchList(page, pitches);

    await expect(getButton(page, 'Accept Studio 1')).toBeInViewport();
    expect(await getRows(page).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  test('the price strip has a bounded element count', async ({ page }) => {
    await openPitchList(page, pitches);
    const strip = page.getByRole('img', { name: /^500 prices/ });

    await expect(strip).toBeVisible();
    expect(await strip.locator('*').count()).toBeLessThan(70);
  });

  test('scrolling to the last pitch recycles the rows', async ({ page }) => {
    await openPitchList(page, pitches);
    await expect(async () => {
      await scrollList(page, 100_000);
      expect(await getVisibleNames(page)).toContain('Studio 500');
    }).toPass();

    expect(await getRows(page).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  test('returning from a pitch keeps the scroll position and the row bound', async ({ page }) => {
    await openPitchList(page, pitches);
    const names = await scrollPastHeader(page);
    await pressButton(page, new RegExp(`^${names[2]} `));
    await expect(page.getByRole('heading', { name: names[2] })).toBeVisible();
    await pressButton(page, 'Back');

    await expect.poll(() => getVisibleNames(page)).toEqual(names);
    expect(await getRows(page).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  });

  test('accepting a distant row shows it as the first row', async ({ page }) => {
    await openPitchList(page, pitches, buildGig({ brief: 'One logo and two menu boards.' }));
    const [, , name] = await scrollPastHeader(page);
    await pressButton(page, `Accept ${name}`);
    await pressButton(page, /^In 14 days/);
    await page.getByRole('radio', { name: 'On completion' }).click();
    await fillField(page, 'Payment method note', 'Bank transfer');
    await pressButton(page, 'Confirm');

    await expect(getButton(page, `View agreement for ${name}`)).toBeInViewport();
  });

  test.describe('after a long brief is collapsed', () => {
    test.beforeEach(async ({ page }) => {
      await openPitchList(page, pitches, buildGig({ brief: 'One line.\n'.repeat(300).trim() }));
      await pressButton(page, 'Show full brief');
      // Re-renders the list, which makes it measure the expanded header.
      await pressButton(page, 'Dismiss payment link tip');
      await pressButton(page, 'Show less');
    });

    test('the excerpt is in the viewport', async ({ page }) => {
      await expect(getButton(page, 'Show full brief')).toBeInViewport();
    });

    test('scrolling mounts the rows of the viewport', async ({ page }) => {
      await scrollList(page, 2000);

      await expect.poll(async () => (await getVisibleNames(page)).length).toBeGreaterThan(4);
    });
  });
});

test('an unbroken name and the largest price fit a 320 pixel viewport', async ({ page }) => {
  const applicantName = 'W'.repeat(60);
  await page.setViewportSize({ width: 320, height: 1200 });
  await openPitchList(page, [
    buildPitch({ applicantName, price: '999999999999.99' }),
    buildPitch({ id: 'pitch-2' }),
  ]);
  const row = getButton(page, new RegExp(`^${applicantName}`));

  await expect(row.getByText(applicantName)).toBeInViewport({ ratio: 1 });
  await expect(row.getByText('$999,999,999,999.99')).toBeInViewport({ ratio: 1 });
});

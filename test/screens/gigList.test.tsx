import { fireEvent, screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';
import * as highlights from '../../src/search/highlights';
import { buildGig, buildWorkspace } from '../support/builders';
import { failWrites } from '../support/failWrites';
import { buildGigListWorkspace, SAVED_SEARCH, TITLES } from '../support/gigListWorkspace';
import {
  fillField,
  flushUpdates,
  getCard,
  pressButton,
  pressControl,
  selectOption,
} from '../support/interactions';
import { pressGigMenuItem } from '../support/openGigDetail';
import { renderApp } from '../support/renderApp';

function renderGigList() {
  return renderApp({ workspace: buildGigListWorkspace({ savedSearches: [SAVED_SEARCH] }) });
}

/** Ignores order, because FlashList recycles rows without reordering them in the tree. */
function expectListedTitles(expectedTitles: string[]) {
  expect(screen.queryAllByTestId('gig-card-title')).toHaveLength(expectedTitles.length);
  expectedTitles.forEach((title) => expect(screen.getByText(title)).toBeOnTheScreen());
}

function getHighlightedTexts() {
  return screen.getAllByTestId('search-highlight').map(({ props }) => props.children);
}

function focusSearchBox() {
  fireEvent(screen.getByLabelText('Search gigs'), 'focus');
}

/** `unscaledHeight` is multiplied by the font scale, which is 2 under Jest. */
function setAvailableHeight(unscaledHeight: number) {
  const height = unscaledHeight * PixelRatio.getFontScale();
  fireEvent(screen.getByTestId('gig-list-screen'), 'layout', {
    nativeEvent: { layout: { height } },
  });
}

describe('cards', () => {
  test.each([
    'Development · Harbour Kayaks',
    'Active',
    '$2,500',
    '3 weeks · Remote',
    'You pitched $2,400 yesterday',
  ])('show "%s"', async (text) => {
    await renderGigList();
    expect(getCard(TITLES.site)).toHaveTextContent(text, { exact: false });
  });

  test('collapse tags beyond the second into a count', async () => {
    await renderGigList();
    expect(getCard(TITLES.logo)).toHaveTextContent(/printbranding\+2/);
  });

  test('never collapse a matching tag', async () => {
    await renderGigList();
    await fillField('Search gigs', 'signage menu branding');
    expect(getHighlightedTexts()).toEqual(['branding', 'menu', 'signage']);
  });

  test('re-render only for the gig whose pitch changed', async () => {
    await renderGigList();
    await pressButton(new RegExp(TITLES.logo));
    const highlightSpy = jest.spyOn(highlights, 'getGigHighlights');
    await pressButton('Decline Inkwell');
    await flushUpdates();

    expect(highlightSpy.mock.calls.map(([gig]) => gig.title)).toEqual([TITLES.logo]);
    highlightSpy.mockRestore();
  });
});

describe('search', () => {
  test('highlights the accented characters of a match', async () => {
    await renderGigList();
    await fillField('Search gigs', 'cafe');
    expect(getHighlightedTexts()).toEqual(['Café']);
  });

  test('shows a snippet for a match in the brief', async () => {
    await renderGigList();
    await fillField('Search gigs', 'stamps');
    expect(screen.getByText('Ten stamps and the new logo.')).toBeOnTheScreen();
  });

  test('names the applicant that matches', async () => {
    await renderGigList();
    await fillField('Search gigs', 'fern');
    expect(screen.getByText('Pitch from Fern Studio')).toBeOnTheScreen();
  });

  test('rejects a query over the length limit', async () => {
    await renderGigList();
    await fillField('Search gigs', 'logo '.repeat(41));

    expect(screen.getByText('5 characters too long. The limit is 200.')).toBeOnTheScreen();
    expectListedTitles([]);
  });

  test('hides the suggestions on blur', async () => {
    await renderGigList();
    focusSearchBox();
    expect(screen.getByText('Top tags')).toBeOnTheScreen();

    fireEvent(screen.getByLabelText('Search gigs'), 'blur');
    expect(screen.queryByText('Top tags')).toBeNull();
  });
});

describe('with the keyboard open', () => {
  test('a small phone hides the chips and keeps the suggestions', async () => {
    await renderGigList();
    focusSearchBox();
    setAvailableHeight(290);

    expect(screen.queryAllByRole('checkbox')).toEqual([]);
    expect(screen.getByRole('button', { name: 'Search tag print' })).toBeOnTheScreen();
  });

  test('a large phone keeps the chips', async () => {
    await renderGigList();
    focusSearchBox();
    setAvailableHeight(460);
    expect(screen.getByRole('checkbox', { name: 'Draft 2' })).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('a second press turns a chip off', async () => {
    await renderGigList();
    await pressControl('checkbox', 'Trades 1');
    expectListedTitles([TITLES.shelves]);

    await pressControl('checkbox', 'Trades 1');
    expect(screen.getByText('4 gigs')).toBeOnTheScreen();
  });

  test('a budget range applies in the chosen currency', async () => {
    await renderGigList();
    await pressButton('Filters');
    await fillField('Budget from', '1,000');
    await selectOption('Currency', 'EUR');
    await pressButton('Show 1 gig');
    expectListedTitles([TITLES.shelves]);
  });

  test('an inverted budget range keeps the dialog open with an error', async () => {
    await renderGigList();
    await pressButton('Filters');
    await fillField('Budget from', '900');
    await fillField('Budget up to', '500');
    await pressButton('Show gigs');
    expect(screen.getByText('The maximum can’t be less than the minimum.')).toBeOnTheScreen();
  });
});

describe('saved searches', () => {
  async function saveSearchAs(name: string) {
    await pressButton('Saved searches');
    await fillField('Name this search', name);
    await pressButton('Save search');
  }

  test.each([
    [' ', 'Enter a name for this search.'],
    ['n'.repeat(41), '1 character too long. The limit is 40.'],
    ['design LOGOS ', 'You already have a search with this name. Choose another.'],
  ])('the name "%s" is rejected', async (name, expectedError) => {
    await renderGigList();
    await saveSearchAs(name);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  test('a failed save keeps the name and shows an error', async () => {
    const { services } = await renderGigList();
    failWrites(services.storage);
    await saveSearchAs('Everything');

    expect(screen.getByLabelText('Name this search')).toHaveDisplayValue('Everything');
    expect(screen.getByRole('alert')).toHaveTextContent(/save/i);
  });

  test('Undo restores a deleted search', async () => {
    const { readWorkspace } = await renderGigList();
    await pressButton('Saved searches');
    await pressButton('Delete search Design logos');
    await pressButton('Undo');
    expect((await readWorkspace()).savedSearches).toEqual([SAVED_SEARCH]);
  });
});

test('the query that found the last deleted gig does not hide the next new one', async () => {
  await renderApp({ workspace: buildWorkspace({ gigs: [buildGig()] }) });
  await fillField('Search gigs', 'logo');
  await pressButton(/corner café/);
  await pressGigMenuItem('Delete');
  await pressButton('Delete');
  await pressButton(/^Create/);
  await fillField('Title', 'Poster');
  await pressButton('Publish');
  await pressButton('Back');

  expectListedTitles(['Poster']);
});

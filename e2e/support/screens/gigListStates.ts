import { LIMITS } from '../../../src/rules/limits';
import { getEmptyWorkspaceOptions } from './launchOptions';
import { MAX_AMOUNT } from './longestWorkspace';
import type { ScreenState } from './screenState';
import { searchGigs, tapButton, tapChip, tapControl, typeText } from './steps';

const FILL_FILTERS = [
  tapButton('Filters'),
  tapControl('switch', 'Needs my reply'),
  typeText('Budget up to', MAX_AMOUNT),
];

export const GIG_LIST_STATES: Record<string, ScreenState> = {
  gigs: { steps: [], expectedText: '14 gigs' },
  'gigs-empty': {
    getLaunchOptions: getEmptyWorkspaceOptions,
    steps: [],
    expectedText: 'No gigs yet',
  },
  'gigs-suggestions': { steps: [searchGigs('')], expectedText: /^Open design work/ },
  'gigs-search': { steps: [searchGigs('cafe logo')], expectedText: 'Best match' },
  'gigs-close-matches': { steps: [searchGigs('wordpres sitte')], expectedText: 'Close matches' },
  'gigs-no-matches': { steps: [searchGigs('zeppelin')], expectedText: 'No matches' },
  'gigs-hidden-by-filters': {
    steps: [searchGigs('cafe logo'), tapChip('Agreed')],
    expectedText: 'Hidden by filters',
  },
  'gigs-only-archived': { steps: [searchGigs('pop-up cart')], expectedText: 'Only in Archived' },
  'gigs-query-too-long': {
    steps: [searchGigs('logo '.repeat(LIMITS.searchQuery.max))],
    expectedText: 'This search is too long',
  },
  'gigs-filtered': { steps: [...FILL_FILTERS, tapButton('Show ')], expectedText: 'Clear filters' },
  'gigs-by-budget': {
    steps: [tapButton('Order: '), tapControl('radio', 'Budget')],
    expectedText: /^Budgets in /,
  },
  'gigs-order-menu': { steps: [tapButton('Order: ')], expectedText: 'Order by' },
  'gigs-filters-dialog': { steps: [tapButton('Filters')], expectedText: 'Show 14 gigs' },
  'gigs-filters-dialog-filled': { steps: FILL_FILTERS, expectedText: /^Show / },
  'gigs-filters-dialog-invalid': {
    steps: [tapButton('Filters'), typeText('Budget from', 'a lot'), tapButton('Show gigs')],
    expectedText: /^Write the amount/,
  },
  'gigs-saved-searches-dialog': {
    steps: [tapButton('Saved searches')],
    expectedText: 'Save search',
  },
  'gigs-saved-searches-empty-invalid': {
    getLaunchOptions: (workspace) => ({ workspace: { ...workspace, savedSearches: [] } }),
    steps: [
      tapButton('Saved searches'),
      typeText('Name this search', 'name '.repeat(LIMITS.savedSearchName.max)),
      tapButton('Save search'),
    ],
    expectedText: /characters/,
  },
};

import { getHiddenMatchGroups } from '../../src/hooks/gigList/hiddenMatches';
import type { GigFilters } from '../../src/rules/records';
import { EMPTY_FILTERS } from '../../src/search/filters';
import { createGigSearch } from '../../src/search/gigSearch';
import { NOW } from '../support/builders';
import { buildGigListWorkspace, TITLES } from '../support/gigListWorkspace';

function searchGigs(query: string, filters: GigFilters) {
  const workspace = buildGigListWorkspace();
  return createGigSearch().searchGigs({ workspace, query, filters, order: 'best_match', now: NOW });
}

function getGroups(query: string, patch: Partial<GigFilters>) {
  const filters = { ...EMPTY_FILTERS, ...patch };
  return getHiddenMatchGroups(searchGigs(query, filters), filters);
}

test.each([
  ['', {}, ['1 more gig in Archived']],
  ['', { statuses: ['draft'] }, []],
  ['', { categories: ['media'] }, ['4 gigs without filters', '1 gig in Archived']],
  ['logo', {}, ['1 more match in Archived']],
  ['logo', { statuses: ['draft'] }, ['1 more match without filters', '1 more match in Archived']],
  ['logo', { statuses: ['archived'] }, ['2 more matches without filters']],
  ['cart', { statuses: ['archived'], categories: ['media'] }, ['1 match in all of Archived']],
  ['zebra', { remoteOnly: true }, []],
])('query "%s" with filters %j reports %j', (query, patch, expectedLabels) => {
  expect(getGroups(query, patch).map(({ label }) => label)).toEqual(expectedLabels);
});

test('the Archived group drops the other filters that exclude its match', () => {
  const [{ filters }] = getGroups('cart', { categories: ['media'] });
  expect(searchGigs('cart', filters).gigs).toMatchObject([{ title: TITLES.cart }]);
});

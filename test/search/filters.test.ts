import type { GigFilters } from '../../src/rules/records';
import { EMPTY_FILTERS } from '../../src/search/filters';
import { buildPitch } from '../support/builders';
import { buildGigs, runSearch } from './searchHelpers';

function buildFilters(overrides: Partial<GigFilters>) {
  return { ...EMPTY_FILTERS, ...overrides };
}

describe('status and category', () => {
  const gigs = buildGigs({
    activeDesign: { status: 'active', category: 'design', title: 'Logo' },
    agreedWriting: { status: 'agreed', category: 'writing', title: 'Logo', isRemote: false },
    draftDesign: { status: 'draft', category: 'design' },
    archivedMedia: { status: 'archived', category: 'media', title: 'Logo' },
  });

  function searchGigs(filters: Partial<GigFilters>, query = '') {
    return runSearch({ gigs }, { filters: buildFilters(filters), query });
  }

  test('empty filters list every status except archived', () => {
    expect(searchGigs({}).ids).toEqual(['activeDesign', 'agreedWriting', 'draftDesign']);
  });

  test('values of one facet combine with OR', () => {
    expect(searchGigs({ statuses: ['draft', 'archived'] }).ids).toEqual([
      'draftDesign',
      'archivedMedia',
    ]);
  });

  test('facets combine with AND', () => {
    expect(searchGigs({ statuses: ['active', 'agreed'], categories: ['design'] }).ids).toEqual([
      'activeDesign',
    ]);
  });

  test('status counts apply the category filter but not the status filter', () => {
    const { statusCounts } = searchGigs({ statuses: ['active'], categories: ['design'] });
    expect(statusCounts).toEqual({ draft: 1, active: 1, agreed: 0, completed: 0, archived: 0 });
  });

  test('category counts apply the status filter but not the category filter', () => {
    const { categoryCounts } = searchGigs({
      statuses: ['active', 'agreed'],
      categories: ['design'],
    });
    expect(categoryCounts).toMatchObject({ design: 1, writing: 1, media: 0 });
  });

  test('counts apply the query and the remote filter', () => {
    expect(searchGigs({ remoteOnly: true }, 'logo')).toMatchObject({
      statusCounts: { draft: 0, active: 1, agreed: 0, archived: 1 },
      categoryCounts: { design: 1, writing: 0, media: 0 },
    });
  });

  test.each([
    [{}, [1, 0, 0]],
    [{ statuses: ['archived'] }, [0, 2, 0]],
    [{ categories: ['design'] }, [0, 1, 1]],
  ])('%j attributes each unlisted match to one cause', (filters, expected) => {
    const { archivedMatchCount, filteredOutCount, filteredOutArchivedCount } = searchGigs(
      filters,
      'logo',
    );
    expect([archivedMatchCount, filteredOutCount, filteredOutArchivedCount]).toEqual(expected);
  });
});

describe('replies', () => {
  const overdueTime = '2027-01-06T11:59:00.000Z';
  const gigs = buildGigs({
    overdue: {},
    atLimit: {},
    declined: {},
    mine: {},
    archived: { status: 'archived' },
  });
  const pitches = [
    buildPitch({ gigId: 'overdue', receivedAt: overdueTime }),
    buildPitch({ gigId: 'atLimit', receivedAt: '2027-01-06T12:00:00.000Z' }),
    buildPitch({ gigId: 'declined', receivedAt: overdueTime, status: 'declined' }),
    buildPitch({ gigId: 'mine', receivedAt: overdueTime, direction: 'mine' }),
    buildPitch({ gigId: 'archived', receivedAt: overdueTime }),
    buildPitch({ gigId: 'archived', direction: 'mine' }),
  ];

  test('needsMyReply lists open gigs with an incoming pitch pending over 48 hours', () => {
    const filters = buildFilters({ needsMyReply: true, statuses: ['active', 'archived'] });
    expect(runSearch({ gigs, pitches }, { filters }).ids).toEqual(['overdue']);
  });

  test('awaitingTheirReply lists open gigs with a pending outgoing pitch', () => {
    const filters = buildFilters({ awaitingTheirReply: true, statuses: ['active', 'archived'] });
    expect(runSearch({ gigs, pitches }, { filters }).ids).toEqual(['mine']);
  });
});

describe('budget', () => {
  const gigs = buildGigs({
    low: { budgetMin: '90', budgetMax: '400' },
    high: { budgetMin: '1000', budgetMax: '1000' },
    euro: { budgetMin: '90', budgetMax: '1000', currency: 'EUR' },
    unset: { budgetMin: null, budgetMax: null },
  });

  test.each([
    ['400', '1000', ['high', 'low']],
    ['400.01', null, ['high']],
    [null, '999.99', ['low']],
    ['100', '200', ['low']],
    [null, null, ['high', 'low']],
  ])('the range %s to %s lists overlapping budgets in its currency', (min, max, expected) => {
    const filters = buildFilters({ budget: { currency: 'USD', min, max } });
    expect(runSearch({ gigs }, { filters }).ids).toEqual(expected);
  });
});

import { EMPTY_FILTERS } from '../../src/search/filters';
import { createGigSearch } from '../../src/search/gigSearch';
import * as normalization from '../../src/search/normalizeText';
import * as sortOrders from '../../src/search/sortOrders';
import { buildPitch, buildWorkspace } from '../support/builders';
import { buildGigs, buildRequest } from './searchHelpers';

const [first, second] = buildGigs({ first: { title: 'Gig one' }, second: { title: 'Gig two' } });
const workspace = buildWorkspace({
  gigs: [first, second],
  pitches: [buildPitch({ gigId: 'first' })],
});
const normalizeSpy = jest.spyOn(normalization, 'normalizeText');
const sortSpy = jest.spyOn(sortOrders, 'sortEntries');

function getNormalizedTitles() {
  return normalizeSpy.mock.calls.flat().filter((text) => text.startsWith('Gig'));
}

function createInitializedSearch() {
  const { searchGigs } = createGigSearch();
  searchGigs(buildRequest(workspace, { query: 'log' }));
  jest.clearAllMocks();
  return searchGigs;
}

beforeEach(() => jest.clearAllMocks());

test('an empty query normalizes nothing', () => {
  createGigSearch().searchGigs(buildRequest(workspace));
  expect(normalizeSpy).not.toHaveBeenCalled();
});

test('editing a gig normalizes only that gig', () => {
  const searchGigs = createInitializedSearch();
  const gigs = [first, { ...second, title: 'Gig edited' }];
  searchGigs(buildRequest({ ...workspace, gigs }, { query: 'log' }));
  expect(getNormalizedTitles()).toEqual(['Gig edited']);
});

test('adding a pitch normalizes only its gig', () => {
  const searchGigs = createInitializedSearch();
  const pitches = [...workspace.pitches, buildPitch({ id: 'new', gigId: 'second' })];
  searchGigs(buildRequest({ ...workspace, pitches }, { query: 'log' }));
  expect(getNormalizedTitles()).toEqual(['Gig two']);
});

test('changing the query, the filters or the time does not sort again', () => {
  const searchGigs = createInitializedSearch();
  const filters = { ...EMPTY_FILTERS, remoteOnly: true };
  searchGigs(buildRequest(workspace, { query: 'gig', filters, now: '2027-01-08T12:01:00.000Z' }));
  expect(sortSpy).not.toHaveBeenCalled();
});

test('needsMyReply uses the time of each request', () => {
  const { searchGigs } = createGigSearch();
  const request = buildRequest(workspace, { filters: { ...EMPTY_FILTERS, needsMyReply: true } });
  expect(searchGigs(request).gigs).toEqual([]);
  expect(searchGigs({ ...request, now: '2027-01-10T12:01:00.000Z' }).gigs).toEqual([first]);
});

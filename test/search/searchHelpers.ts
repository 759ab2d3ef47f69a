import type { Gig } from '../../src/rules/records';
import type { Workspace } from '../../src/rules/workspace';
import { EMPTY_FILTERS } from '../../src/search/filters';
import { createGigSearch, type GigSearchRequest } from '../../src/search/gigSearch';
import { buildGig, buildWorkspace, NOW } from '../support/builders';

export function buildRequest(
  workspace: Workspace,
  overrides: Partial<GigSearchRequest> = {},
): GigSearchRequest {
  return {
    workspace,
    query: '',
    filters: EMPTY_FILTERS,
    order: 'best_match',
    now: NOW,
    ...overrides,
  };
}

/** The keys of `gigsById` are the gig ids. The default title matches no query of these tests. */
export function buildGigs(gigsById: Record<string, Partial<Gig>>) {
  return Object.entries(gigsById).map(([id, fields]) => buildGig({ id, title: 'Zzz', ...fields }));
}

export function runSearch(records: Partial<Workspace>, request: Partial<GigSearchRequest> = {}) {
  const result = createGigSearch().searchGigs(buildRequest(buildWorkspace(records), request));
  return { ...result, ids: result.gigs.map((gig) => gig.id) };
}

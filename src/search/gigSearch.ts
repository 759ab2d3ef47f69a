import { haveSameItems } from '../rules/collections';
import type { Gig, GigFilters, GigSortOrder, Timestamp } from '../rules/records';
import type { Workspace } from '../rules/workspace';
import { updateEntries, type GigEntry } from './entries';
import { filterMatches, type FilterCounts } from './filters';
import { createMatcher, rankMatches, type Match, type Matcher } from './matcher';
import { parseQuery, relaxTerm, type QueryTerm } from './query';
import { sortEntries, type BaseSortOrder } from './sortOrders';

export interface GigSearchRequest {
  workspace: Workspace;
  query: string;
  filters: GigFilters;
  /** `best_match` orders equal scores, and an empty query, as `active_first`. */
  order: GigSortOrder;
  now: Timestamp;
}

export interface GigSearchResult extends FilterCounts {
  gigs: readonly Gig[];
  /** No gig in the workspace matches exactly, and `gigs` and the counts are of close matches. */
  isCloseMatch: boolean;
  /**
   * The input of `getGigHighlights`. Empty if the query is blank or only punctuation. It keeps its
   * identity while `query` and `isCloseMatch` are unchanged.
   */
  terms: readonly QueryTerm[];
}

export interface GigSearch {
  /** The result depends only on `request`. The retained state is a cache. */
  searchGigs: (request: GigSearchRequest) => GigSearchResult;
}

/** Close matches have their own matcher, so that both narrow their previous matches. */
interface Matchers {
  dependencies: readonly unknown[];
  matchExact: Matcher;
  matchClose: Matcher;
}

interface ParsedQuery {
  query: string;
  terms: readonly QueryTerm[];
  closeTerms?: readonly QueryTerm[];
}

interface QueryMatches extends Pick<GigSearchResult, 'isCloseMatch' | 'terms'> {
  matches: readonly Match[];
}

/** Create one instance for each list, and keep it for the lifetime of the list. */
export function createGigSearch(): GigSearch {
  let entries: readonly GigEntry[] = [];
  let parsedQuery: ParsedQuery = { query: '', terms: [] };
  const matchersByOrder = new Map<BaseSortOrder, Matchers>();

  function getMatchers(workspace: Workspace, order: BaseSortOrder): Matchers {
    const dependencies =
      order === 'recent_activity'
        ? [workspace]
        : [workspace.gigs, workspace.pitches, workspace.profile];
    let matchers = matchersByOrder.get(order);
    if (!matchers || !haveSameItems(matchers.dependencies, dependencies)) {
      entries = updateEntries(entries, workspace);
      const sortedEntries = sortEntries(entries, order, workspace);
      matchers = {
        dependencies,
        matchExact: createMatcher(sortedEntries),
        matchClose: createMatcher(sortedEntries),
      };
      matchersByOrder.set(order, matchers);
    }
    return matchers;
  }

  function matchQuery(query: string, { matchExact, matchClose }: Matchers): QueryMatches {
    if (query !== parsedQuery.query) parsedQuery = { query, terms: parseQuery(query) };
    const { terms } = parsedQuery;
    const exact = { matches: matchExact(terms), terms, isCloseMatch: false };
    if (exact.matches.length > 0) return exact;

    const closeTerms = (parsedQuery.closeTerms ??= terms.map(relaxTerm));
    const matches = haveSameItems(closeTerms, terms) ? [] : matchClose(closeTerms);
    return matches.length > 0 ? { matches, terms: closeTerms, isCloseMatch: true } : exact;
  }

  function searchGigs({
    workspace,
    query,
    filters,
    order,
    now,
  }: GigSearchRequest): GigSearchResult {
    const matchers = getMatchers(workspace, order === 'best_match' ? 'active_first' : order);
    const { matches, terms, isCloseMatch } = matchQuery(query, matchers);
    const { listedMatches, counts } = filterMatches(matches, filters, now);
    const orderedMatches = order === 'best_match' ? rankMatches(listedMatches) : listedMatches;
    return { gigs: orderedMatches.map((match) => match.entry.gig), isCloseMatch, terms, ...counts };
  }

  return { searchGigs };
}

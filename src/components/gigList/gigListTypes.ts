import type {
  Gig,
  GigCategory,
  GigFilters,
  GigSortOrder,
  GigStatus,
  Pitch,
  SavedSearchFields,
  Timestamp,
} from '../../rules/records';
import type { Option } from '../ui/options';

export type GigCriteria = Omit<SavedSearchFields, 'name'>;

export interface TextMatches {
  text: string;
  /** Sorted and disjoint ranges of `text`. */
  ranges: readonly { start: number; end: number }[];
}

interface CardHighlights {
  title: TextMatches;
  client: TextMatches;
  location: TextMatches;
  /** Matching tags are first. */
  tags: readonly TextMatches[];
  snippet: (TextMatches & { source: 'brief' | 'applicant' }) | null;
}

export type GetHighlights = (gig: Gig, pitches: readonly Pitch[]) => CardHighlights;

export interface HiddenMatchGroup {
  cause: 'filters' | 'archived';
  /** Such as `1 more match in Archived`. */
  label: string;
  /** The filters under which the group is listed. */
  filters: GigFilters;
}

export interface GigResults {
  /** The criteria that produced these results. They can lag behind the controls. */
  criteria: GigCriteria;
  /** When set, `gigs` is empty and the counts ignore the query. */
  queryError: string | undefined;
  gigs: readonly Gig[];
  /** The pitches of every gig in the workspace. */
  pitches: readonly Pitch[];
  statusCounts: Readonly<Record<GigStatus, number>>;
  categoryCounts: Readonly<Record<GigCategory, number>>;
  hiddenGroups: readonly HiddenMatchGroup[];
  orderOptions: readonly Option<GigSortOrder>[];
  isCloseMatch: boolean;
  now: Timestamp;
  /** Keeps its identity until the query changes. */
  getHighlights: GetHighlights;
}

import type {
  Gig,
  GigFilters,
  GigSortOrder,
  Pitch,
  SavedSearchFields,
  Timestamp,
} from '../../rules/records';
import type { GigSearchResult } from '../../search/gigSearch';
import type { GigHighlights } from '../../search/highlights';
import type { Option } from '../ui/options';

export type GigCriteria = Omit<SavedSearchFields, 'name'>;

export type GetHighlights = (gig: Gig, pitches: readonly Pitch[]) => GigHighlights;

export interface HiddenMatchGroup {
  cause: 'filters' | 'archived';
  /** Such as `1 more match in Archived`. */
  label: string;
  /** The filters under which the group is listed. */
  filters: GigFilters;
}

export interface GigResults extends GigSearchResult {
  /** The criteria that produced these results. They can lag behind the controls. */
  criteria: GigCriteria;
  /** When set, `gigs` is empty and the counts ignore the query. */
  queryError: string | undefined;
  /** The pitches of every gig in the workspace. */
  pitches: readonly Pitch[];
  hiddenGroups: readonly HiddenMatchGroup[];
  orderOptions: readonly Option<GigSortOrder>[];
  now: Timestamp;
  /** Keeps its identity until the query changes. */
  getHighlights: GetHighlights;
}

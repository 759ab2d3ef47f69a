import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { hasFilters } from '../../rules/gigs/gigFilters';
import type { GigFilters } from '../../rules/records';
import { quoteText } from '../../rules/text';
import EmptyState from '../feedback/EmptyState';
import ActionButton from '../ui/ActionButton';
import type { GigResults } from './gigListTypes';
import HiddenMatchButtons from './HiddenMatchButtons';

/** In a shorter window, the icon would push the buttons down to the New gig button. */
const MIN_REGULAR_WINDOW_HEIGHT = 780;

const FILTERED_STATE = {
  icon: 'filter-outline',
  title: 'Hidden by filters',
  message: 'Turn a filter off, or see what they hide.',
} as const;

const ARCHIVED_STATE = {
  icon: 'archive-outline',
  title: 'Only in Archived',
  message: 'Archived gigs stay out of this list until you ask for them.',
} as const;

interface Props {
  results: GigResults;
  onChangeQuery: (query: string) => void;
  onChangeFilters: (filters: GigFilters) => void;
}

/** Explains why a workspace that has gigs lists none, and offers the change that lists some. */
export default function NoResultsView({
  results,
  onChangeQuery,
  onChangeFilters,
}: Props): ReactNode {
  const { criteria, queryError, hiddenGroups } = results;
  const { height, fontScale } = useWindowDimensions();
  // An invalid query hides the chips, which leaves enough height.
  const isCompact = queryError === undefined && height < MIN_REGULAR_WINDOW_HEIGHT * fontScale;
  if (queryError === undefined && hiddenGroups.length > 0) {
    return (
      <EmptyState
        tone="neutral"
        isCompact={isCompact}
        {...(hasFilters(criteria.filters) ? FILTERED_STATE : ARCHIVED_STATE)}
      >
        <HiddenMatchButtons
          variant="tonal"
          groups={hiddenGroups}
          onChangeFilters={onChangeFilters}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      tone="neutral"
      isCompact={isCompact}
      icon="magnify"
      title={queryError === undefined ? 'No matches' : 'This search is too long'}
      message={
        queryError === undefined
          ? `No gig matches ${quoteText(criteria.query.trim())}. Check the spelling, or try fewer words.`
          : 'Keep just the words you remember best.'
      }
    >
      <ActionButton variant="tonal" label="Clear the search" onPress={() => onChangeQuery('')} />
    </EmptyState>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasFilters } from '../../rules/gigs/gigFilters';
import { formatCount } from '../../rules/englishText';
import type { GigSortOrder } from '../../rules/records';
import { layout } from '../../theme/layout';
import LiveCaption from '../feedback/LiveCaption';
import ActionButton from '../ui/ActionButton';
import SortButton from '../ui/SortButton';
import type { GigResults } from './gigListTypes';

interface Props {
  results: GigResults;
  onChangeOrder: (order: GigSortOrder) => void;
  onClearFilters: () => void;
}

export default function ResultSummaryBar({
  results,
  onChangeOrder,
  onClearFilters,
}: Props): ReactNode {
  const { gigs, criteria, orderOptions } = results;
  return (
    <View style={[layout.spreadRow, layout.pageMargin]}>
      <View style={[layout.wrapRow, layout.shrink]}>
        <LiveCaption text={formatCount(gigs.length, 'gig')} trigger={criteria} />
        {hasFilters(criteria.filters) && (
          <ActionButton
            isCompact
            isFlush
            variant="text"
            label="Clear filters"
            onPress={onClearFilters}
          />
        )}
      </View>
      <SortButton options={orderOptions} value={criteria.order} onChange={onChangeOrder} />
    </View>
  );
}

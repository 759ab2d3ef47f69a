import { memo, useCallback, type ReactNode } from 'react';
import { getAttributeFilters } from '../../rules/gigs/gigFilters';
import { GIG_STATUS_LABELS } from '../../rules/labels';
import {
  GIG_STATUSES,
  type GigCategory,
  type GigFilters,
  type GigStatus,
} from '../../rules/records';
import { CATEGORY_ICONS, CATEGORY_OPTIONS } from '../gigs/categories';
import { useLocale } from '../LocaleContext';
import ChipButton from '../ui/ChipButton';
import { createOptions } from '../ui/options';
import ChipRow from './ChipRow';
import FacetChipRow from './FacetChipRow';
import type { GigResults } from './gigListTypes';

const STATUS_OPTIONS = createOptions(GIG_STATUSES, GIG_STATUS_LABELS);

interface Props {
  filters: GigFilters;
  counts: Pick<GigResults, 'statusCounts' | 'categoryCounts'>;
  onChange: (filters: GigFilters) => void;
}

/** The status and category chips, and one removable chip for each other enabled filter. */
export default memo(function GigFilterBar({ filters, counts, onChange }: Props): ReactNode {
  const attributeFilters = getAttributeFilters(filters, useLocale());
  const setStatuses = useCallback(
    (statuses: readonly GigStatus[]) => onChange({ ...filters, statuses }),
    [filters, onChange],
  );
  const setCategories = useCallback(
    (categories: readonly GigCategory[]) => onChange({ ...filters, categories }),
    [filters, onChange],
  );

  return (
    <>
      <FacetChipRow
        label="Filter by status"
        options={STATUS_OPTIONS}
        counts={counts.statusCounts}
        selectedValues={filters.statuses}
        onChange={setStatuses}
      />
      <FacetChipRow
        label="Filter by category"
        options={CATEGORY_OPTIONS}
        counts={counts.categoryCounts}
        icons={CATEGORY_ICONS}
        selectedValues={filters.categories}
        onChange={setCategories}
      />
      {attributeFilters.length > 0 && (
        <ChipRow label="Other filters">
          {attributeFilters.map(({ label, remainingFilters }) => (
            <ChipButton
              key={label}
              variant="tonal"
              icon="close"
              label={label}
              accessibilityLabel={`Remove filter ${label}`}
              onPress={() => onChange(remainingFilters)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
});

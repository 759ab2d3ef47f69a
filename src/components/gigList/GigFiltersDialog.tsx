import { useState, type ReactNode } from 'react';
import type { BudgetFilterResult } from '../../rules/forms/budgetFilterForm';
import { FILTER_FLAG_LABELS, FILTER_FLAGS, type FilterFlag } from '../../rules/gigs/gigFilters';
import { formatCount } from '../../rules/englishText';
import type { CurrencyCode, GigFilters } from '../../rules/records';
import { layout } from '../../theme/layout';
import ModalDialog from '../dialogs/ModalDialog';
import SwitchField from '../fields/SwitchField';
import ActionButton from '../ui/ActionButton';
import BudgetFilterFields from './BudgetFilterFields';

const FLAG_HINTS: Partial<Record<FilterFlag, string>> = {
  needsMyReply: 'A pitch has waited more than 48 hours for you',
  awaitingTheirReply: 'You pitched and haven’t heard back',
};

interface Props {
  filters: GigFilters;
  defaultCurrency: CurrencyCode;
  resultCount: number;
  onChange: (filters: GigFilters) => void;
  onDismiss: () => void;
}

/** Applies each change immediately. The budget filter is off while its input is invalid. */
export default function GigFiltersDialog({
  filters,
  defaultCurrency,
  resultCount,
  onChange,
  onDismiss,
}: Props): ReactNode {
  const [budgetResult, setBudgetResult] = useState<BudgetFilterResult>({
    ok: true,
    value: filters.budget,
  });
  const [showsErrors, setShowsErrors] = useState(false);

  function applyBudget(result: BudgetFilterResult): void {
    setBudgetResult(result);
    setShowsErrors(false);
    onChange({ ...filters, budget: result.ok ? result.value : null });
  }

  return (
    <ModalDialog
      title="Filters"
      onDismiss={onDismiss}
      actions={
        <ActionButton
          label={budgetResult.ok ? `Show ${formatCount(resultCount, 'gig')}` : 'Show gigs'}
          onPress={budgetResult.ok ? onDismiss : () => setShowsErrors(true)}
          style={layout.grow}
        />
      }
    >
      {FILTER_FLAGS.map((flag) => (
        <SwitchField
          key={flag}
          label={FILTER_FLAG_LABELS[flag]}
          hint={FLAG_HINTS[flag]}
          value={filters[flag]}
          onChange={(isEnabled) => onChange({ ...filters, [flag]: isEnabled })}
        />
      ))}
      <BudgetFilterFields
        initialBudget={filters.budget ?? { currency: defaultCurrency, min: null, max: null }}
        errors={showsErrors && !budgetResult.ok ? budgetResult.errors : {}}
        onChange={applyBudget}
        onBlur={() => setShowsErrors(true)}
      />
    </ModalDialog>
  );
}

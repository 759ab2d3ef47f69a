import type { ReactNode } from 'react';
import type { GigFilters } from '../../rules/records';
import ActionButton from '../ui/ActionButton';
import type { IconName } from '../ui/GlyphIcon';
import type { HiddenMatchGroup } from './gigListTypes';

const CAUSE_ICONS: Record<HiddenMatchGroup['cause'], IconName> = {
  filters: 'filter-off-outline',
  archived: 'archive-outline',
};

interface Props {
  groups: readonly HiddenMatchGroup[];
  variant: 'text' | 'tonal';
  onChangeFilters: (filters: GigFilters) => void;
}

export default function HiddenMatchButtons({ groups, variant, onChangeFilters }: Props): ReactNode {
  return groups.map(({ cause, label, filters }) => (
    <ActionButton
      key={cause}
      isCompact
      variant={variant}
      icon={CAUSE_ICONS[cause]}
      label={label}
      onPress={() => onChangeFilters(filters)}
    />
  ));
}

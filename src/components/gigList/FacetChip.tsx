import { memo, type ReactNode } from 'react';
import ChipButton from '../ui/ChipButton';
import type { IconName } from '../ui/GlyphIcon';

interface Props<Value extends string> {
  value: Value;
  label: string;
  count: number;
  icon: IconName | undefined;
  isSelected: boolean;
  onToggle: (value: Value) => void;
}

function FacetChip<Value extends string>({
  value,
  label,
  count,
  icon,
  isSelected,
  onToggle,
}: Props<Value>): ReactNode {
  return (
    <ChipButton
      label={`${label} ${count}`}
      icon={icon}
      isSelected={isSelected}
      onPress={() => onToggle(value)}
    />
  );
}

// The assertion restores the type parameter, which `memo` erases.
export default memo(FacetChip) as typeof FacetChip;

import { useState, type ReactNode } from 'react';
import MenuDialog from '../dialogs/MenuDialog';
import DisclosureButton from './DisclosureButton';
import { getOptionLabel, type Option } from './options';

interface Props<Order extends string> {
  options: readonly Option<Order>[];
  value: Order;
  onChange: (order: Order) => void;
}

export default function SortButton<Order extends string>({
  options,
  value,
  onChange,
}: Props<Order>): ReactNode {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const label = getOptionLabel(options, value);
  return (
    <>
      <DisclosureButton
        label={label}
        accessibilityLabel={`Order: ${label}`}
        isExpanded={isMenuOpen}
        onChange={setIsMenuOpen}
      />
      {isMenuOpen && (
        <MenuDialog
          title="Order by"
          items={options.map((option) => ({
            label: option.label,
            isSelected: option.value === value,
            onPress: () => onChange(option.value),
          }))}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

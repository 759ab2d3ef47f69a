import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import MenuDialog from '../dialogs/MenuDialog';
import GlyphIcon from './GlyphIcon';
import { getOptionLabel, type Option } from './options';
import TouchTarget from './TouchTarget';
import Typography from './Typography';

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
      <TouchTarget
        aria-label={`Order: ${label}`}
        onPress={() => setIsMenuOpen(true)}
        style={styles.button}
      >
        <Typography variant="label" color="primary" style={layout.shrink}>
          {label}
        </Typography>
        <GlyphIcon name="chevron-down" size={18} color="primary" />
      </TouchTarget>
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

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
});

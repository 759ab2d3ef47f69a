import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import GlyphIcon from './GlyphIcon';
import TouchTarget from './TouchTarget';
import Typography from './Typography';

interface Props {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** Expands and collapses a section or a menu. */
export default function DisclosureButton({
  label,
  accessibilityLabel = label,
  isExpanded,
  onChange,
}: Props): ReactNode {
  return (
    <TouchTarget
      aria-label={accessibilityLabel}
      aria-expanded={isExpanded}
      onPress={() => onChange(!isExpanded)}
      style={styles.button}
    >
      <Typography variant="label" color="primary" style={layout.shrink}>
        {label}
      </Typography>
      <GlyphIcon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="primary" />
    </TouchTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
  },
});

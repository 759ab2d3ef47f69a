import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../../theme/tokens';
import GlyphIcon, { type IconName } from '../ui/GlyphIcon';
import Typography from '../ui/Typography';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** Omits the icon and the vertical padding. */
  isCompact?: boolean;
  /** The buttons that resolve the state. */
  children?: ReactNode;
}

export default function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  isCompact = false,
  children,
}: Props): ReactNode {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {!isCompact && (
        <View style={[styles.icon, { backgroundColor: colors[background] }]}>
          <GlyphIcon name={icon} size={32} color={foreground} />
        </View>
      )}
      <Typography role="heading" aria-level={2} variant="title" style={styles.text}>
        {title}
      </Typography>
      <Typography color="muted" style={styles.text}>
        {message}
      </Typography>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  compact: { paddingVertical: 0 },
  icon: { padding: spacing.lg, marginBottom: spacing.sm, borderRadius: radii.modal },
  text: { width: '100%', maxWidth: 360, textAlign: 'center' },
  actions: { maxWidth: '100%', gap: spacing.sm, marginTop: spacing.md },
});

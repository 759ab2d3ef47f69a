import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { colors, radii, spacing } from '../../theme/tokens';
import GlyphIcon from '../ui/GlyphIcon';
import Typography from '../ui/Typography';
import type { IntroCardContent } from './introCards';

const POINT_ALIGNMENTS = ['flex-start', 'center', 'flex-end'] as const;

export default function IntroCard({ title, message, points }: IntroCardContent): ReactNode {
  return (
    <>
      <View style={styles.panel}>
        <View style={styles.points}>
          {points.map(({ icon, label }, index) => (
            <View key={label} style={[styles.point, { alignSelf: POINT_ALIGNMENTS[index] }]}>
              <View style={styles.icon}>
                <GlyphIcon name={icon} size={24} color="primary" />
              </View>
              <Typography variant="heading" style={layout.shrink}>
                {label}
              </Typography>
            </View>
          ))}
        </View>
      </View>
      <Typography role="heading" variant="display">
        {title}
      </Typography>
      <Typography variant="bodyLarge" color="muted">
        {message}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.modal,
    backgroundColor: colors.primary,
  },
  points: { width: '100%', maxWidth: 360, alignSelf: 'center', gap: spacing.md },
  point: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    padding: spacing.sm,
    paddingRight: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  icon: {
    padding: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: colors.primaryContainer,
  },
});

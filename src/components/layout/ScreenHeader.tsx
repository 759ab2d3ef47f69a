import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import IconButton from '../ui/IconButton';
import Typography from '../ui/Typography';

interface Props {
  title?: string;
  /** Omitted on a tab, which has a large title and no Back button. */
  onBack?: () => void;
  actions?: ReactNode;
}

export default function ScreenHeader({ title, onBack, actions }: Props): ReactNode {
  return (
    <View style={[layout.centeredColumn, styles.header, !onBack && styles.tabHeader]}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      <View style={styles.title}>
        {title !== undefined && (
          <Typography role="heading" variant={onBack ? 'title' : 'display'}>
            {title}
          </Typography>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 56,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.xs },
  tabHeader: { minHeight: 64, paddingLeft: spacing.lg, paddingTop: spacing.sm },
});

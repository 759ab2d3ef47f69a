import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../theme/layout';
import { spacing } from '../../theme/tokens';
import GlyphIcon from '../ui/GlyphIcon';
import Typography from '../ui/Typography';
import { useAnnouncement } from './useAnnouncement';

export default function ErrorText({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <GlyphIcon name="alert-circle-outline" size={16} color="error" />
      <Typography role="alert" variant="caption" color="error" style={layout.fill}>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
});

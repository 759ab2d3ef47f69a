import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../../theme/layout';
import { spacing, textVariants, type ColorName } from '../../theme/tokens';
import GlyphIcon, { type IconName } from './GlyphIcon';
import Typography from './Typography';

interface Props {
  icon: IconName;
  text: string;
  color: ColorName;
  role?: 'alert';
}

export default function IconCaption({ icon, text, color, role }: Props): ReactNode {
  const lineHeight = textVariants.caption.lineHeight * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <GlyphIcon name={icon} size={16} color={color} />
      </View>
      <Typography role={role} variant="caption" color={color} style={layout.shrink}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  icon: { justifyContent: 'center' },
});

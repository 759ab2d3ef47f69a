import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/tokens';
import GlyphIcon, { type IconName } from './GlyphIcon';

interface Props {
  name: IconName;
  isFocused: boolean;
}

export default function TabIcon({ name, isFocused }: Props): ReactNode {
  return (
    <View style={[styles.indicator, isFocused && styles.focused]}>
      <GlyphIcon name={name} size={24} color={isFocused ? 'primary' : 'muted'} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 60,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  focused: { backgroundColor: colors.primaryContainer },
});

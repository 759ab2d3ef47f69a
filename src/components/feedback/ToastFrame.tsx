import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/tokens';

/** Positions a toast below the screen header. */
const TOP_OFFSET = 56;
/** Positions a toast above the tab bar and the footer buttons. */
const BOTTOM_OFFSET = 88;

/**
 * Positions a toast. The offsets belong here and not on the toast, because the library wraps the
 * toast in a View that would capture touches over those margins.
 */
export default function ToastFrame({ children }: { children: ReactNode }): ReactNode {
  const safeAreaInsets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  // Large text makes the footer buttons taller and stacks them.
  const bottomOffset = BOTTOM_OFFSET * Math.max(1, fontScale);
  // The library applies insets with React Native's SafeAreaView, which has no effect on Android.
  const insets = Platform.OS === 'android' ? safeAreaInsets : { top: 0, bottom: 0 };
  const frameStyle = {
    maxWidth: Math.min(width, sizes.contentMaxWidth),
    paddingTop: TOP_OFFSET + insets.top,
    paddingBottom: bottomOffset + insets.bottom,
  };
  return (
    <View
      style={[
        styles.frame,
        frameStyle,
        Platform.OS === 'web' && [styles.webFrame, { bottom: bottomOffset }],
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'box-none', paddingHorizontal: spacing.lg },
  // A browser ignores the library's inline `box-none`, so its wrappers must have no height.
  webFrame: {
    height: 0,
    paddingTop: 0,
    paddingBottom: 0,
    justifyContent: 'flex-end',
  },
});

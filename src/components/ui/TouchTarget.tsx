import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { sizes } from '../../theme/tokens';
import { detectSecondTap } from './doubleTap';

export interface TouchTargetProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** The base of every control: a role, the minimum size, a pressed state, one press per double tap. */
export default function TouchTarget({
  role = 'button',
  style,
  onPress,
  ...pressableProps
}: TouchTargetProps): ReactNode {
  // react-native-web handles Space on a button, but not on a checkbox, radio button or switch.
  const needsSpaceHandler = Platform.OS === 'web' && role !== 'button' && !pressableProps.disabled;

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      onPress={(event) => {
        if (!detectSecondTap(event)) onPress();
      }}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...(needsSpaceHandler && { onKeyDown: handleKeyDown })}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});

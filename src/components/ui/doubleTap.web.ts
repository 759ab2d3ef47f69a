import type { GestureResponderEvent } from 'react-native';

/** Returns whether a press is the second of a double tap or click, which the browser counts. */
export function detectSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  return nativeEvent instanceof MouseEvent && nativeEvent.detail === 2;
}

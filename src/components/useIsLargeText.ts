import { useWindowDimensions } from 'react-native';

/** Above this scale, Paper clips a floating label. */
const MAX_REGULAR_FONT_SCALE = 1.25;

/** Returns whether text is so large that it needs the full width of its container. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

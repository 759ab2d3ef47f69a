import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

const MAX_INTERVAL_MS = 400;
const MAX_DISTANCE = 24;

let firstTap: NativeTouchEvent | undefined;

/**
 * Records a press and returns whether it is the second tap of a double tap. The state is shared by
 * all controls, because the first tap often replaces the control at that point with another.
 * A press without coordinates, such as one from a screen reader, is never a second tap.
 */
export function detectSecondTap(event: GestureResponderEvent | undefined): boolean {
  const tap = event?.nativeEvent;
  const isSecondTap =
    tap !== undefined &&
    firstTap !== undefined &&
    tap.timestamp - firstTap.timestamp < MAX_INTERVAL_MS &&
    Math.hypot(tap.pageX - firstTap.pageX, tap.pageY - firstTap.pageY) < MAX_DISTANCE;
  firstTap = isSecondTap ? undefined : tap;
  return isSecondTap;
}

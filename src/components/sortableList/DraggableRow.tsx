import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { layout } from '../../theme/layout';
import { colors, radii, sizes } from '../../theme/tokens';
import GlyphIcon from '../ui/GlyphIcon';
import { getDropIndex, getRowTranslation, type Drag } from './dragGeometry';

const SHIFT_TIMING = { duration: 150 };

interface Props {
  index: number;
  rowHeights: readonly number[];
  /** Shared by all rows of the list. Null while no row is dragged. */
  activeDrag: SharedValue<Drag | null>;
  onHeightChange: (height: number) => void;
  onDrop: (toIndex: number) => void;
  children: ReactNode;
}

/** Only the handle starts a drag, so the rest of the row still scrolls the screen. */
export default function DraggableRow({
  index,
  rowHeights,
  activeDrag,
  onHeightChange,
  onDrop,
  children,
}: Props): ReactNode {
  const handleId = `drag-handle-${index}`;
  const panGesture = Gesture.Pan()
    .withTestId(handleId)
    // Activates before the enclosing scroll view reaches its own threshold.
    .minDistance(0)
    .onUpdate(({ translationY }) => {
      activeDrag.set({ fromIndex: index, distance: translationY });
    })
    .onEnd(({ translationY }, isCompleted) => {
      const toIndex = getDropIndex(rowHeights, { fromIndex: index, distance: translationY });
      if (isCompleted && toIndex !== index) scheduleOnRN(onDrop, toIndex);
      else activeDrag.set(null);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const drag = activeDrag.get();
    const isDragged = drag?.fromIndex === index;
    const translation = drag ? getRowTranslation(rowHeights, drag, index) : 0;
    return {
      zIndex: isDragged ? 1 : 0,
      backgroundColor: isDragged ? colors.primaryContainer : colors.surface,
      transform: [{ translateY: isDragged ? translation : withTiming(translation, SHIFT_TIMING) }],
    };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.row, animatedStyle]}
    >
      <View style={layout.fill}>{children}</View>
      <GestureDetector gesture={panGesture}>
        <View aria-hidden testID={handleId} style={styles.handle}>
          <GlyphIcon name="drag-horizontal-variant" size={24} />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', borderRadius: radii.field },
  handle: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});

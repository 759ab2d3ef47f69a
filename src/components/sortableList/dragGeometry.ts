// These functions run on the UI thread. A worklet is not hoisted, so each precedes its callers.

export interface Drag {
  fromIndex: number;
  /** Vertical distance from the start of the gesture. Positive is down. */
  distance: number;
}

function sumHeights(rowHeights: readonly number[], startIndex: number, endIndex: number): number {
  'worklet';
  return rowHeights.slice(startIndex, endIndex).reduce((sum, height) => sum + height, 0);
}

/** Returns the translation that puts the row at `fromIndex` exactly at `toIndex`. */
function getDropDistance(
  rowHeights: readonly number[],
  fromIndex: number,
  toIndex: number,
): number {
  'worklet';
  return toIndex < fromIndex
    ? -sumHeights(rowHeights, toIndex, fromIndex)
    : sumHeights(rowHeights, fromIndex + 1, toIndex + 1);
}

/** Returns the index nearest to the dragged row. */
export function getDropIndex(rowHeights: readonly number[], { fromIndex, distance }: Drag): number {
  'worklet';
  const deviations = rowHeights.map((_height, index) =>
    Math.abs(getDropDistance(rowHeights, fromIndex, index) - distance),
  );
  return deviations.indexOf(Math.min(...deviations));
}

/** The dragged row stays within the list, and each row that it has passed shifts by its height. */
export function getRowTranslation(
  rowHeights: readonly number[],
  drag: Drag,
  index: number,
): number {
  'worklet';
  const { fromIndex, distance } = drag;
  if (index === fromIndex) {
    const minDistance = getDropDistance(rowHeights, fromIndex, 0);
    const maxDistance = getDropDistance(rowHeights, fromIndex, rowHeights.length - 1);
    return Math.min(Math.max(distance, minDistance), maxDistance);
  }
  const toIndex = getDropIndex(rowHeights, drag);
  const draggedHeight = rowHeights[fromIndex] ?? 0;
  if (index > fromIndex && index <= toIndex) return -draggedHeight;
  if (index < fromIndex && index >= toIndex) return draggedHeight;
  return 0;
}

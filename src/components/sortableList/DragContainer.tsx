import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import type { Id } from '../../rules/records';
import DraggableRow from './DraggableRow';
import type { Drag } from './dragGeometry';

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  onDrop: (item: Item, toIndex: number) => void;
}

/** Holds the state of one drag. After `onDrop`, the rows stay translated until it is remounted. */
export default function DragContainer<Item extends { id: Id }>({
  items,
  renderItem,
  onDrop,
}: Props<Item>): ReactNode {
  const activeDrag = useSharedValue<Drag | null>(null);
  const [heightsById, setHeightsById] = useState<Record<Id, number>>({});
  const rowHeights = items.map(({ id }) => heightsById[id] ?? 0);

  return (
    <View>
      {items.map((item, index) => (
        <DraggableRow
          key={item.id}
          index={index}
          rowHeights={rowHeights}
          activeDrag={activeDrag}
          onHeightChange={(height) =>
            setHeightsById((heights) => ({ ...heights, [item.id]: height }))
          }
          onDrop={(toIndex) => onDrop(item, toIndex)}
        >
          {renderItem(item)}
        </DraggableRow>
      ))}
    </View>
  );
}

import { useState, type ReactNode } from 'react';
import type { Id } from '../../rules/records';
import DragContainer from './DragContainer';

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  /** Resolves once the move is saved or has failed. The list shows the new order until then. */
  onMove: (item: Item, toIndex: number) => Promise<void>;
}

/** Rows of any height, reordered by dragging a handle. */
export default function SortableList<Item extends { id: Id }>({
  items,
  renderItem,
  onMove,
}: Props<Item>): ReactNode {
  const [pendingItems, setPendingItems] = useState<readonly Item[]>();
  const [dropCount, setDropCount] = useState(0);
  const visibleItems = pendingItems ?? items;

  async function dropItem(item: Item, toIndex: number): Promise<void> {
    const reorderedItems = visibleItems.filter(({ id }) => id !== item.id);
    reorderedItems.splice(toIndex, 0, item);
    setPendingItems(reorderedItems);
    setDropCount((count) => count + 1);
    await onMove(item, toIndex);
    setPendingItems((latestItems) => (latestItems === reorderedItems ? undefined : latestItems));
  }

  // Remounting clears the translations in the same commit that reorders the rows. Resetting them
  // on the UI thread would apply in a different frame, and the rows would flicker.
  return (
    <DragContainer key={dropCount} items={visibleItems} renderItem={renderItem} onDrop={dropItem} />
  );
}

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode, type RefObject } from 'react';
import ListCell from './ListCell';
import ListVisibility from './ListVisibility';

/** FlashList's default anchoring jumps to the middle of the list when the data is filtered. */
const NO_SCROLL_ANCHORING = { disabled: true };
/** FlashList's default on phones. Its web default renders twice as many rows outside the viewport. */
const DRAW_DISTANCE = 250;

interface Props<Item> extends FlashListProps<Item> {
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** A list that mounts only its visible rows. Rows are recycled, so they must hold no state. */
export default function VirtualList<Item>({ ref, ...props }: Props<Item>): ReactNode {
  const defaultRef = useRef<FlashListRef<Item>>(null);
  const listRef = ref ?? defaultRef;
  return (
    <ListVisibility listRef={listRef}>
      <FlashList
        ref={listRef}
        CellRendererComponent={ListCell}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </ListVisibility>
  );
}

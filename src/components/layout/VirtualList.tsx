import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import ListCell from './ListCell';
import ListVisibility from './ListVisibility';

/** FlashList's default anchoring jumps to the middle of the list when the data is filtered. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface Props<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** A list that mounts only its visible rows. Rows are recycled, so they must hold no state. */
export default function VirtualList<Item>(props: Props<Item>): ReactNode {
  return (
    <ListVisibility>
      <FlashList
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        {...props}
      />
    </ListVisibility>
  );
}

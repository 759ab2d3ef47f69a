import type { FlashListRef } from '@shopify/flash-list';
import type { ReactNode, RefObject } from 'react';

export interface ListVisibilityProps {
  listRef: RefObject<Pick<FlashListRef<unknown>, 'getScrollableNode'> | null>;
  children: ReactNode;
}

/** A covered native screen keeps its layout, so its list needs no handling. */
export default function ListVisibility({ children }: ListVisibilityProps): ReactNode {
  return children;
}

import { useIsFocused } from '@react-navigation/native';
import { Activity, useLayoutEffect, useState, type ReactNode } from 'react';
import { useDelayedValue } from '../useDelayedValue';
import type { ListVisibilityProps } from './ListVisibility';

/**
 * Suspends a list while its screen is covered. A covered screen has `display: none`, so FlashList
 * would measure every row as 0 pixels tall and mount them all.
 */
export default function ListVisibility({ listRef, children }: ListVisibilityProps): ReactNode {
  const isFocused = useIsFocused();
  const hasResumed = useDelayedValue(isFocused);

  // FlashList throws if its data shrinks while its effects are unmounted, so a suspended list keeps
  // its previous props until those effects have run again.
  const [renderedChildren, setRenderedChildren] = useState(children);
  if (isFocused && hasResumed && renderedChildren !== children) setRenderedChildren(children);

  // A scroll that ends while the list is hidden reports offset 0. The browser then restores the
  // real offset without an event, and FlashList would keep the rows of offset 0.
  useLayoutEffect(() => {
    if (isFocused) listRef.current?.getScrollableNode().dispatchEvent(new Event('scroll'));
  }, [isFocused, listRef]);

  return <Activity mode={isFocused ? 'visible' : 'hidden'}>{renderedChildren}</Activity>;
}

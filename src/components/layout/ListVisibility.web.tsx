import { useIsFocused } from '@react-navigation/native';
import { Activity, useState, type ReactNode } from 'react';
import { useDelayedValue } from '../useDelayedValue';

/**
 * Suspends a list while its screen is covered. A covered screen has `display: none`, so FlashList
 * would measure every row as 0 pixels tall and mount them all.
 */
export default function ListVisibility({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const hasResumed = useDelayedValue(isFocused);

  // FlashList throws if its data shrinks while its effects are unmounted, so a suspended list keeps
  // its previous props until those effects have run again.
  const [renderedChildren, setRenderedChildren] = useState(children);
  if (isFocused && hasResumed && renderedChildren !== children) setRenderedChildren(children);

  return <Activity mode={isFocused ? 'visible' : 'hidden'}>{renderedChildren}</Activity>;
}

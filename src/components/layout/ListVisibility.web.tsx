import { useIsFocused } from '@react-navigation/native';
import { Activity, type ReactNode } from 'react';

/**
 * Suspends a list while its screen is covered. A covered screen has `display: none`, so FlashList
 * would measure every row as 0 pixels tall and mount them all.
 */
export default function ListVisibility({ children }: { children: ReactNode }): ReactNode {
  return <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>{children}</Activity>;
}

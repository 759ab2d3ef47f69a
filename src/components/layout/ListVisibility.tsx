import type { ReactNode } from 'react';

/** A covered native screen keeps its layout, so its list needs no handling. */
export default function ListVisibility({ children }: { children: ReactNode }): ReactNode {
  return children;
}

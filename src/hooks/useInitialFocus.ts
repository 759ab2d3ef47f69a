import { useEffect, useEffectEvent } from 'react';

/** Focuses the field `name` once it is laid out, such as the field that a coach prompt concerns. */
export function useInitialFocus<Name>(
  focusField: (name: Name) => void,
  name: Name | undefined,
): void {
  const focusLatestField = useEffectEvent(focusField);
  useEffect(() => {
    if (name === undefined) return;
    const frameId = requestAnimationFrame(() => focusLatestField(name));
    return () => cancelAnimationFrame(frameId);
  }, [name]);
}

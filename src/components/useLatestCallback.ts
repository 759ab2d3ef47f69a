import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a stable function that calls the `callback` of the latest render. */
export function useLatestCallback<Arguments extends unknown[]>(
  callback: ((...values: Arguments) => void) | undefined,
): (...values: Arguments) => void {
  const callbackRef = useRef(callback);

  useLayoutEffect(() => {
    callbackRef.current = callback;
  }, [callback]);

  return useCallback((...values) => callbackRef.current?.(...values), []);
}

import { useEffect, useState } from 'react';

/**
 * Returns `value` one task later, skipping the values that are replaced in the meantime.
 * `useDeferredValue` is unsafe for the data of a FlashList: its render can be interrupted, and
 * FlashList mutates its layouts while rendering, so a layout event before the commit throws.
 */
export function useDelayedValue<Value>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDelayedValue(value));
    return () => clearTimeout(timeoutId);
  }, [value]);
  return delayedValue;
}

import {useEffect, useState} from 'react';

/**
 * Returns each new `value` one task late. Unlike the render of `useDeferredValue`, the resulting render
 * cannot be interrupted, which suits FlashList: it mutates its layout state while it renders.
 */
export function useNextTaskValue<Value>(value: Value): Value {
  const [delayedValue, setDelayedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value), 0);
    return () => clearTimeout(timer);
  }, [value]);
  return delayedValue;
}

import { useState } from 'react';

/** Returns `value` or, while it is null, the last one that was not. Memoize a `value` that is an object. */
export function useLatestValue<Value>(value: Value | null): Value | null {
  const [latestValue, setLatestValue] = useState(value);
  if (value !== null && value !== latestValue) setLatestValue(value);
  return value ?? latestValue;
}

import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { PROGRESS_PAINT_DELAY_MS } from '../../context/bulk-tasks';

interface DelayedValue<Value> {
  readonly value: Value;
  /** True while `value` is an earlier one. The caller then shows progress. */
  readonly isPending: boolean;
}

/**
 * Follows `nextValue`, starting from `initialValue`. A change that is slow to render waits until progress is showing,
 * and until its screen is focused.
 */
export function useValueAfterProgress<Value>(
  nextValue: Value,
  initialValue: Value,
  isSlow: (previous: Value, next: Value) => boolean,
): DelayedValue<Value> {
  const isFocused = useIsFocused();
  const [value, setValue] = useState(initialValue);
  const isPending = value !== nextValue && isSlow(value, nextValue);
  if (value !== nextValue && !isPending) setValue(nextValue);

  useEffect(() => {
    if (!isPending || !isFocused) return undefined;
    const timer = setTimeout(() => setValue(nextValue), PROGRESS_PAINT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPending, isFocused, nextValue]);
  return { value: isPending ? value : nextValue, isPending };
}

import { useDeferredValue, type ReactNode } from 'react';

interface DeferredMountProps {
  readonly children: ReactNode;
  readonly fallback?: ReactNode;
}

/** Mounts many views in a background render, which yields to touches and frames. Until then it shows `fallback`. */
export function DeferredMount({ children, fallback }: DeferredMountProps): ReactNode {
  return useDeferredValue(true, false) ? children : fallback;
}

import { useMemo } from 'react';

import type { Structure } from '../utils/structure/types';
import { useJobResult } from './useComputeJob';

/** Returns "R" or "S" by site ID; undefined while it is being worked out, for a crystal, and when not enabled. */
export function useStereoLabels(structure: Structure, isEnabled: boolean): ReadonlyMap<number, string> | undefined {
  const input = useMemo(() => (isEnabled && !structure.lattice ? { structure } : null), [structure, isEnabled]);
  const { state } = useJobResult('findStereoLabels', input, 'persistent');
  return useMemo(
    () => (state.status === 'done' ? new Map(state.result.map(({ siteId, label }) => [siteId, label])) : undefined),
    [state],
  );
}

import { useEffect, useMemo, useRef } from 'react';

import { useJobResult } from '../../src/hooks/useComputeJob';
import type { Structure } from '../../src/utils/structure/types';
import { showErrorToast, showToast } from '../common/toast';

/** Returns "R" or "S" by site ID. Switching the labels on for a molecule that has none says so. */
export function useStereoBadges(structure: Structure, isEnabled: boolean): ReadonlyMap<number, string> | undefined {
  const input = useMemo(() => (isEnabled && !structure.lattice ? { structure } : null), [structure, isEnabled]);
  const { state } = useJobResult('findStereoLabels', input, 'persistent');

  const isAnswerAwaitedRef = useRef(false);
  useEffect(() => {
    if (!isEnabled) isAnswerAwaitedRef.current = true;
    if (state.status === 'failed') showErrorToast(state.error);
    if (state.status !== 'done') return;
    if (isAnswerAwaitedRef.current && state.result.length === 0) showToast('This molecule has no R or S centre');
    isAnswerAwaitedRef.current = false;
  }, [isEnabled, state]);

  return useMemo(
    () => (state.status === 'done' ? new Map(state.result.map(({ siteId, label }) => [siteId, label])) : undefined),
    [state],
  );
}

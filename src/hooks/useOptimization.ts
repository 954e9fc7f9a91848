import { useEffect, useEffectEvent, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { createOptimizationStore, type OptimizationState } from '../../context/optimization-store';
import { useServices } from '../../context/services';

export interface Optimization extends OptimizationState {
  readonly startRun: (releasesFramework: boolean) => void;
  readonly cancelRun: () => void;
}

/** Optimises the open project from the moment of mounting, with its framework held. Unmounting cancels the run. */
export function useOptimization(): Optimization {
  const { projectStore, compute } = useServices();
  const isMotionReduced = useReducedMotion();
  const [store] = useState(() => createOptimizationStore(projectStore, compute));
  const startRun = (releasesFramework: boolean): void =>
    store.startRun({ releasesFramework, isReplayed: !isMotionReduced });

  const startFirstRun = useEffectEvent(() => startRun(false));
  useEffect(() => {
    startFirstRun();
    return store.dispose;
  }, [store]);
  return { ...useStore(store), startRun, cancelRun: store.cancelRun };
}

import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from '../../context/services';
import type { DatasetHeader } from '../data/projects/types';
import { locateField, type OrbitalMetadata } from '../utils/orbitals/dataset';
import type { FieldStatistics } from '../utils/orbitals/lobes';
import { decodeMesh, type IsosurfaceMesh } from '../utils/orbitals/mesh';
import { useProjectActions } from './useProject';

export interface Lobes {
  readonly fieldIndex: number;
  readonly isovalue: number;
  readonly positive: IsosurfaceMesh;
  readonly negative: IsosurfaceMesh;
  readonly statistics: FieldStatistics;
}

export interface LobeState {
  /** The newest surfaces. They lag behind the request while the worker is busy. */
  readonly lobes: Lobes | null;
  readonly error: unknown;
  readonly retryLobes: () => void;
}

interface Outcome {
  readonly requestKey: string | null;
  readonly lobes: Lobes | null;
  readonly error: unknown;
}

const NO_OUTCOME: Outcome = { requestKey: null, lobes: null, error: null };

/**
 * Keeps one request in the worker at a time. When it returns, only the newest field and isovalue are requested next,
 * so a moving slider builds no queue. Remount the caller when `header` changes.
 */
export function useLobes(header: DatasetHeader<OrbitalMetadata>, fieldIndex: number, isovalue: number): LobeState {
  const { compute } = useServices();
  const { loadDatasetChunk } = useProjectActions();
  const [outcome, setOutcome] = useState(NO_OUTCOME);
  const isBusyRef = useRef(false);
  const requestKey = `${fieldIndex} ${isovalue}`;

  const requestLobes = useEffectEvent(async (): Promise<Lobes> => {
    const { layout, chunkIndices } = locateField(header.metadata, fieldIndex);
    const request = { fieldKey: `${header.id} ${fieldIndex}`, layout, isovalue };
    let { lobes } = await compute.runJob('buildLobes', { ...request, chunks: [] }, { worker: 'persistent' });
    if (!lobes) {
      // The field is new to the worker, or the system has restarted the worker since it was loaded.
      const chunks = await Promise.all(chunkIndices.map((index) => loadDatasetChunk(header, index)));
      ({ lobes } = await compute.runJob('buildLobes', { ...request, chunks }, { worker: 'persistent' }));
    }
    if (!lobes) throw new Error(`worker did not load field ${request.fieldKey} from its chunks`);
    const { positive, negative, statistics } = lobes;
    return { fieldIndex, isovalue, positive: decodeMesh(positive), negative: decodeMesh(negative), statistics };
  });

  useEffect(() => {
    if (isBusyRef.current || outcome.requestKey === requestKey) return;
    isBusyRef.current = true;
    const finishRequest = (lobes: Lobes | null, error: unknown): void => {
      isBusyRef.current = false;
      setOutcome({ requestKey, lobes, error });
    };
    requestLobes().then(
      (lobes) => finishRequest(lobes, null),
      (error) => finishRequest(null, error),
    );
  }, [requestKey, outcome]);

  return {
    lobes: outcome.lobes,
    error: outcome.requestKey === requestKey ? outcome.error : null,
    retryLobes: () => setOutcome(NO_OUTCOME),
  };
}

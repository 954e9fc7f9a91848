import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { PROGRESS_PAINT_DELAY_MS } from '../../context/bulk-tasks';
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
  /** True until the requested field has surfaces, and while large ones are decoded. */
  readonly isBusy: boolean;
  readonly error: unknown;
  readonly retryLobes: () => void;
}

interface Outcome {
  readonly requestKey: string | null;
  readonly lobes: Lobes | null;
  readonly error: unknown;
}

/** The base64 positions of 30,000 vertices. Decoding and uploading more takes over 100 ms on Hermes. */
const MAX_QUICK_POSITIONS_LENGTH = 240_000;
const NO_OUTCOME: Outcome = { requestKey: null, lobes: null, error: null };

/**
 * Keeps one request in the worker at a time. When it returns, only the newest field and isovalue are requested next,
 * so a moving slider builds no queue. Remount the caller when `header` changes.
 */
export function useLobes(header: DatasetHeader<OrbitalMetadata>, fieldIndex: number, isovalue: number): LobeState {
  const { compute } = useServices();
  const { loadDatasetChunk } = useProjectActions();
  const [outcome, setOutcome] = useState(NO_OUTCOME);
  const [isDecoding, setIsDecoding] = useState(false);
  const isRequestingRef = useRef(false);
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
    if (positive.positions.length + negative.positions.length > MAX_QUICK_POSITIONS_LENGTH) {
      setIsDecoding(true);
      await new Promise((resolve) => setTimeout(resolve, PROGRESS_PAINT_DELAY_MS));
    }
    return { fieldIndex, isovalue, positive: decodeMesh(positive), negative: decodeMesh(negative), statistics };
  });

  useEffect(() => {
    if (isRequestingRef.current || outcome.requestKey === requestKey) return;
    isRequestingRef.current = true;
    const finishRequest = (lobes: Lobes | null, error: unknown): void => {
      isRequestingRef.current = false;
      setIsDecoding(false);
      setOutcome({ requestKey, lobes, error });
    };
    requestLobes().then(
      (lobes) => finishRequest(lobes, null),
      (error) => finishRequest(null, error),
    );
  }, [requestKey, outcome]);

  const error = outcome.requestKey === requestKey ? outcome.error : null;
  return {
    lobes: outcome.lobes,
    isBusy: isDecoding || (!error && outcome.lobes?.fieldIndex !== fieldIndex),
    error,
    retryLobes: () => setOutcome(NO_OUTCOME),
  };
}

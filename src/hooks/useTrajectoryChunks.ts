import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import type { TrajectoryHeader } from '../data/analysis/saved-result';
import { getChunkIndex } from '../utils/formats/trajectory';
import { useLatestValue } from './useLatestValue';
import { useProjectActions } from './useProject';

export interface LoadedFrame {
  readonly frameIndex: number;
  /** The chunk that holds the frame. */
  readonly chunk: string;
}

export interface FrameQuery {
  /** The requested frame or, while its chunk loads, the one shown before. */
  readonly frame: LoadedFrame | null;
  readonly error: unknown;
  readonly retry: () => void;
}

/** A dataset never changes, and a chunk leaves memory as soon as nothing shows it. */
const CHUNK_QUERY_OPTIONS = { staleTime: Infinity, gcTime: 0 } as const;

/** Loads one chunk at a time, so a fast scrub reads only the chunks where it pauses. */
export function useFrameChunk(header: TrajectoryHeader, frameIndex: number): FrameQuery {
  const { loadDatasetChunk } = useProjectActions();
  const frameChunkIndex = getChunkIndex(header.metadata, frameIndex);
  const [request, setRequest] = useState({ frameIndex, chunkIndex: frameChunkIndex });
  const {
    data: chunk,
    error,
    isPending,
    refetch,
  } = useQuery({
    ...CHUNK_QUERY_OPTIONS,
    queryKey: ['trajectory-chunk', header.id, request.chunkIndex],
    queryFn: () => loadDatasetChunk(header, request.chunkIndex),
  });
  const frame = useLatestValue(
    useMemo(() => (chunk === undefined ? null : { frameIndex: request.frameIndex, chunk }), [request, chunk]),
  );
  if (!isPending && request.frameIndex !== frameIndex) setRequest({ frameIndex, chunkIndex: frameChunkIndex });
  return { frame, error, retry: () => void refetch() };
}

/** Loads every chunk, as a job over all frames needs. */
export function useAllChunks(header: TrajectoryHeader, isEnabled: boolean): UseQueryResult<string[]> {
  const { loadDatasetChunk } = useProjectActions();
  return useQuery({
    ...CHUNK_QUERY_OPTIONS,
    queryKey: ['trajectory-chunks', header.id],
    queryFn: () =>
      Promise.all(Array.from({ length: header.chunkCount }, (_, index) => loadDatasetChunk(header, index))),
    enabled: isEnabled,
  });
}

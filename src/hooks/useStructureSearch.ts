import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '../../context/services';
import type { ProjectDraft } from '../data/projects/types';
import { getProjectOrigin } from '../data/search-rows';
import type { SearchReply, SearchRow } from '../data/services/backend-contract';
import { runOnlineRequest } from '../data/services/online';
import { hasErrorCode } from '../utils/errors';
import type { ImportNotice } from '../utils/formats/types';
import { createImportDraft } from './useImport';
import { useIsOnline } from './useIsOnline';

export type SearchKind = 'molecule' | 'material';

export type SearchState =
  | { readonly name: 'idle' | 'offline' | 'searching' }
  | { readonly name: 'failed'; readonly error: unknown }
  | { readonly name: 'found'; readonly reply: SearchReply };

/** Searches whenever `kind` or a non-empty `query` changes, and when the connection returns. */
export function useStructureSearch(kind: SearchKind, query: string): { state: SearchState; retry: () => void } {
  const { structureSearch, connectivity } = useServices();
  const isOnline = useIsOnline();
  const method = kind === 'molecule' ? 'searchMolecule' : 'searchMaterial';
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['structure-search', method, query, isOnline],
    queryFn: ({ signal }) =>
      runOnlineRequest(connectivity, (requestSignal) => structureSearch[method](query, requestSignal), signal),
    enabled: query !== '',
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

  function getState(): SearchState {
    if (query === '') return { name: isOnline ? 'idle' : 'offline' };
    if (!isFetching && error) return hasErrorCode(error, 'offline') ? { name: 'offline' } : { name: 'failed', error };
    return !isFetching && data ? { name: 'found', reply: data } : { name: 'searching' };
  }
  return { state: getState(), retry: () => void refetch() };
}

export interface RowLoader {
  /** The row that is loading, or whose load failed. */
  readonly row: SearchRow | undefined;
  readonly isLoading: boolean;
  readonly error: unknown;
  /** Replaces any load in progress. */
  readonly loadRow: (row: SearchRow) => void;
}

/** Downloads a row's structure and reads it in the worker. Unmounting cancels, and `onLoad` is not called. */
export function useRowLoader(onLoad: (draft: ProjectDraft, notices: readonly ImportNotice[]) => void): RowLoader {
  const { structureSearch, connectivity, compute } = useServices();
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate, variables, isPending, isSuccess, error } = useMutation({
    async mutationFn(row: SearchRow) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const { format, text } = await runOnlineRequest(
        connectivity,
        (requestSignal) => structureSearch.load(row.id, requestSignal),
        signal,
      );
      return compute.runJob('importText', { fileName: `${row.id}.${format}`, text }, { signal });
    },
  });

  function loadRow(row: SearchRow): void {
    // After a success the screen still takes taps while it slides away.
    if (isSuccess) return;
    // react-query calls this `onSuccess` only for the latest call, and only while mounted.
    mutate(row, {
      onSuccess(project) {
        const { name, source } = getProjectOrigin(row);
        onLoad(createImportDraft({ ...project, name }, source), project.notices);
      },
    });
  }
  return { row: variables, isLoading: isPending, error, loadRow };
}

import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/services';
import type { SearchReply } from '../data/services/backend-contract';
import { runOnlineRequest } from '../data/services/online';
import { hasErrorCode } from '../utils/errors';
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

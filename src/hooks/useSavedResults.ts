import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../context/services';
import {
  deleteSavedResult,
  listSavedResults,
  readSavedResult,
  writeSavedResult,
} from '../data/analysis/result-repository';
import type { SavedResult, SavedResultSummary } from '../data/analysis/saved-result';

export interface SavedResultActions {
  /** Resolves to the ID of the new result. */
  saveResult(draft: Omit<SavedResult, 'id' | 'createdAt'>): Promise<string>;
  loadResult(resultId: string): Promise<SavedResult>;
  deleteResult(resultId: string): Promise<void>;
}

function getQueryKey(projectId: string): string[] {
  return ['analysis-results', projectId];
}

export function useSavedResultList(projectId: string): UseQueryResult<SavedResultSummary[]> {
  const { database } = useServices();
  return useQuery({
    queryKey: getQueryKey(projectId),
    queryFn: () => database.read((sql) => listSavedResults(sql, projectId)),
    gcTime: 0,
  });
}

export function useSavedResultActions(projectId: string): SavedResultActions {
  const { database, generateId } = useServices();
  const queryClient = useQueryClient();
  const refreshList = (): Promise<void> => queryClient.invalidateQueries({ queryKey: getQueryKey(projectId) });
  return {
    async saveResult(draft) {
      const id = generateId();
      await database.write((sql) => writeSavedResult(sql, projectId, { ...draft, id, createdAt: Date.now() }));
      await refreshList();
      return id;
    },
    loadResult: (resultId) => database.read((sql) => readSavedResult(sql, projectId, resultId)),
    async deleteResult(resultId) {
      await database.write((sql) => deleteSavedResult(sql, projectId, resultId));
      await refreshList();
    },
  };
}

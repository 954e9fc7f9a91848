import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useServices } from '../../context/services';
import { createImportDraft } from '../data/projects/import-draft';
import type { ProjectDraft } from '../data/projects/types';
import { getProjectOrigin } from '../data/search-rows';
import type { SearchRow } from '../data/services/backend-contract';
import { runOnlineRequest } from '../data/services/online';
import type { ImportNotice } from '../utils/formats/types';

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

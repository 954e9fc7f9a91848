import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ProjectStorage } from '../src/data/projects/project-storage';
import type { DatasetHeader, ProjectDocument } from '../src/data/projects/types';
import type { Dataset } from '../src/utils/structure/dataset';
import type { StructurePatch } from '../src/utils/structure/patch';
import { createEditActions } from './project-edit-actions';
import { createListActions } from './project-list-actions';
import { CLOSED_PROJECT_STATE, type EditActions, type ListActions, type ProjectState } from './project-state';

export interface ProjectStore extends StoreApi<ProjectState> {
  readonly actions: EditActions & ListActions;
}

/** What the two groups of actions share. */
export interface ActionContext {
  readonly store: StoreApi<ProjectState>;
  readonly storage: ProjectStorage;
  readonly generateId: () => string;
  /** Never rejects: a failure is counted in the state. Without `patch`, the whole project is written. */
  readonly saveDocument: (document: ProjectDocument, patch?: StructurePatch) => Promise<void>;
  readonly recordSaveOutcome: (hasSucceeded: boolean) => void;
  readonly stageDataset: (dataset: Dataset) => DatasetHeader;
}

export function createProjectStore(storage: ProjectStorage, generateId: () => string): ProjectStore {
  const store = createStore<ProjectState>(() => ({
    ...CLOSED_PROJECT_STATE,
    summaries: null,
    listError: null,
    isRestoring: true,
    saveFailureCount: 0,
  }));

  function recordSaveOutcome(hasSucceeded: boolean): void {
    const { saveFailureCount } = store.getState();
    if (!hasSucceeded) store.setState({ saveFailureCount: saveFailureCount + 1 });
    else if (saveFailureCount > 0 && !storage.hasUnsavedProjects()) store.setState({ saveFailureCount: 0 });
  }

  function stageDataset({ kind, metadata, chunks }: Dataset): DatasetHeader {
    const header = { id: generateId(), kind, metadata, chunkCount: chunks.length };
    storage.stageDataset(header, chunks);
    return header;
  }

  const context: ActionContext = {
    store,
    storage,
    generateId,
    recordSaveOutcome,
    stageDataset,
    saveDocument: async (document, patch) => recordSaveOutcome(await storage.saveProject(document, patch)),
  };
  return { ...store, actions: { ...createEditActions(context), ...createListActions(context) } };
}

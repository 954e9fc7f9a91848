import { useStore } from 'zustand';

import { useServices } from '../../context/services';
import { getStores, type Stores, type WorkspaceActions, type WorkspaceState } from '../../context/workspace-store';

/** For handlers that read the current state when they run. The object keeps its identity. */
export function useStores(): Stores {
  return getStores(useServices().projectStore);
}

export function useWorkspaceState<Selected>(select: (state: WorkspaceState) => Selected): Selected {
  return useStore(useStores().workspaceStore, select);
}

/** The functions keep their identity. */
export function useWorkspaceActions(): WorkspaceActions {
  return useStores().workspaceStore.actions;
}

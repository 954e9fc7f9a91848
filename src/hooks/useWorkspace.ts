import { useStore } from 'zustand';

import { useServices } from '../../context/services';
import type { WorkspaceActions, WorkspaceState } from '../../context/workspace-store';

export function useWorkspaceState<Selected>(select: (state: WorkspaceState) => Selected): Selected {
  return useStore(useServices().workspaceStore, select);
}

/** The functions keep their identity. */
export function useWorkspaceActions(): WorkspaceActions {
  return useServices().workspaceStore.actions;
}

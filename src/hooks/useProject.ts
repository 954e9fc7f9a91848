import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { ProjectState } from '../../context/project-state';
import type { ProjectStore } from '../../context/project-store';
import { useServices } from '../../context/services';
import type { ProjectDocument, ProjectSummary } from '../data/projects/types';

export function useProjectState<Selected>(select: (state: ProjectState) => Selected): Selected {
  return useStore(useServices().projectStore, select);
}

/** The functions keep their identity. */
export function useProjectActions(): ProjectStore['actions'] {
  return useServices().projectStore.actions;
}

export function useCurrentProject(): ProjectDocument | null {
  return useProjectState((state) => state.document);
}

/** Null while loading. The list is read again whenever the calling screen gains focus. */
export function useProjectList(): readonly ProjectSummary[] | null {
  const { refreshProjects } = useProjectActions();
  useFocusEffect(useCallback(() => void refreshProjects(), [refreshProjects]));
  return useProjectState((state) => state.summaries);
}

import { router } from 'expo-router';
import { useCallback } from 'react';

import type { ProjectDraft } from '../data/projects/types';
import { useProjectActions } from './useProject';

/** Shows the Workspace tab, closing any full-screen route above the tabs. */
export function navigateToWorkspace(): void {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/workspace');
}

/** Returns a function that creates a project and shows it in the Workspace. */
export function useCreateProject(): (draft: ProjectDraft) => void {
  const { createProject } = useProjectActions();
  return useCallback(
    (draft) => {
      createProject(draft);
      navigateToWorkspace();
    },
    [createProject],
  );
}

import { router } from 'expo-router';
import { useCallback, useRef } from 'react';

import type { ProjectDraft } from '../data/projects/types';
import { useProjectActions } from './useProject';

/** Shows the Workspace tab, closing any full-screen route above the tabs. */
export function navigateToWorkspace(): void {
  if (router.canDismiss()) router.dismissTo('/workspace');
  else router.navigate('/workspace');
}

/**
 * Returns a function that creates a project and shows it in the Workspace. The caller is a form that then closes, so
 * only the first call acts: a second one is the rest of a double tap.
 */
export function useCreateProject(): (draft: ProjectDraft) => void {
  const { createProject } = useProjectActions();
  const hasCreatedRef = useRef(false);
  return useCallback(
    (draft) => {
      if (hasCreatedRef.current) return;
      hasCreatedRef.current = true;
      createProject(draft);
      navigateToWorkspace();
    },
    [createProject],
  );
}

import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { listKnownMolecules } from '../data/known-molecules';
import type { Drawing } from '../utils/molecule/drawing/drawing';
import { useComputeJob } from './useComputeJob';
import { useCreateProject } from './useCreateProject';

export interface DrawingBuild {
  readonly isBuilding: boolean;
  /** Why the current drawing could not be built, or null. */
  readonly error: unknown;
  readonly startBuild: () => void;
  readonly cancelBuild: () => void;
  /** Set while a navigation away from the drawing waits for the user's answer. */
  readonly pendingExit: { readonly confirm: () => void; readonly dismiss: () => void } | null;
}

/** The two ways out of the editor: into a new 3D project, or back after a question. */
export function useDrawingBuild(drawing: Drawing): DrawingBuild {
  const navigation = useNavigation();
  const createProject = useCreateProject();
  const { state, startJob, cancelJob } = useComputeJob('embedDrawing');
  const [submittedDrawing, setSubmittedDrawing] = useState<Drawing | null>(null);
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);
  const hasCreatedRef = useRef(false);

  usePreventRemove(drawing.atoms.length > 0, ({ data }) => {
    if (hasCreatedRef.current) navigation.dispatch(data.action);
    else setExitAction(data.action);
  });

  async function buildProject(): Promise<void> {
    setSubmittedDrawing(drawing);
    const result = await startJob({ drawing, knownMolecules: listKnownMolecules() });
    if (!result || hasCreatedRef.current) return;
    hasCreatedRef.current = true;
    createProject({ ...result, source: 'drawn' });
  }

  return {
    isBuilding: state.status === 'running' || state.status === 'done',
    error: state.status === 'failed' && submittedDrawing === drawing ? state.error : null,
    startBuild: () => void buildProject(),
    cancelBuild: cancelJob,
    pendingExit: exitAction && { confirm: () => navigation.dispatch(exitAction), dismiss: () => setExitAction(null) },
  };
}

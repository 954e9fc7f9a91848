import { useLayoutEffect, useMemo, type ReactElement, type Ref } from 'react';

import { useServices } from '../../context/services';
import { handleDragStart } from '../../context/workspace-drags';
import { handleTap } from '../../context/workspace-tools';
import type { ProjectDocument } from '../../src/data/projects/types';
import { useProjectState } from '../../src/hooks/useProject';
import { useScene } from '../../src/hooks/useScene';
import { useWorkspaceActions, useWorkspaceState } from '../../src/hooks/useWorkspace';
import type { Camera, ScreenPoint } from '../../src/utils/camera/camera';
import { DomainError } from '../../src/utils/errors';
import { buildHighlight, shiftRings } from '../../src/utils/scene/highlight';
import type { Scene, SceneHighlight } from '../../src/utils/scene/types';
import { listSelectedSiteIds } from '../../src/utils/structure/selection';
import { showErrorToast } from '../common/toast';
import { useStereoBadges } from '../optimize/useStereoBadges';
import type { ViewportHandle, ViewportInsets } from '../viewport/types';
import { Viewport } from '../viewport/Viewport';

interface WorkspaceViewportProps {
  readonly document: ProjectDocument;
  readonly insets: ViewportInsets;
  readonly ref: Ref<ViewportHandle>;
}

/** Marks the selection or, during a drag that moves only rings, the dragged atoms. */
function useHighlight(scene: Scene): SceneHighlight {
  const selection = useWorkspaceState((state) => state.selection);
  const ringDrag = useWorkspaceState((state) => state.ringDrag);
  const siteIds = ringDrag?.siteIds ?? listSelectedSiteIds(selection);
  const highlight = useMemo(() => buildHighlight(scene, { ...selection, siteIds }), [scene, selection, siteIds]);
  return useMemo(() => (ringDrag ? shiftRings(highlight, ringDrag.displacement) : highlight), [highlight, ringDrag]);
}

/** The only part of the Workspace that renders for each frame of a drag or an optimization. */
export function WorkspaceViewport({ document, insets, ref }: WorkspaceViewportProps): ReactElement {
  const { structure, project } = document;
  const services = useServices();
  const { setScene } = useWorkspaceActions();
  const preview = useProjectState((state) => state.preview);
  const hasPendingTask = useWorkspaceState((state) => state.pendingTaskCount > 0);
  const showsStereoLabels = useWorkspaceState((state) => state.showsStereoLabels);
  const stereoLabels = useStereoBadges(structure, showsStereoLabels);
  const { scene, isPending } = useScene(preview ?? structure, project.display, preview !== null);
  const highlight = useHighlight(scene);
  const isBusy = isPending || hasPendingTask;
  // A preview or an outdated scene can show sites that the structure does not have.
  const isEditable = !preview && !isBusy;
  useLayoutEffect(() => {
    if (isEditable) setScene(scene);
  }, [isEditable, scene, setScene]);

  function tapViewport(point: ScreenPoint, camera: Camera): boolean {
    if (!isEditable) return false;
    try {
      const isUsed = handleTap(services, { scene, camera, point });
      if (isUsed) services.playHapticTick();
      return isUsed;
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      showErrorToast(error);
      return true;
    }
  }

  return (
    <Viewport
      ref={ref}
      scene={scene}
      isBusy={isBusy}
      highlight={highlight}
      siteBadges={stereoLabels}
      insets={insets}
      onTap={tapViewport}
      onDragStart={(point, camera) => (isEditable ? handleDragStart(services, { scene, camera, point }) : null)}
    />
  );
}

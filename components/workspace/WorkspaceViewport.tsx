import { useLayoutEffect, useMemo, type ReactElement, type Ref } from 'react';

import { useServices } from '../../context/services';
import { handleDragStart, handleTap } from '../../context/workspace-tools';
import type { ProjectDocument } from '../../src/data/projects/types';
import { useProjectState } from '../../src/hooks/useProject';
import { useScene } from '../../src/hooks/useScene';
import { useWorkspaceActions, useWorkspaceState } from '../../src/hooks/useWorkspace';
import type { Camera, ScreenPoint } from '../../src/utils/camera/camera';
import { DomainError } from '../../src/utils/errors';
import { buildHighlight } from '../../src/utils/scene/highlight';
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

/** The only part of the Workspace that renders for each frame of a drag or an optimization. */
export function WorkspaceViewport({ document, insets, ref }: WorkspaceViewportProps): ReactElement {
  const services = useServices();
  const { setScene } = useWorkspaceActions();
  const preview = useProjectState((state) => state.preview);
  const selection = useWorkspaceState((state) => state.selection);
  const showsStereoLabels = useWorkspaceState((state) => state.showsStereoLabels);
  const stereoLabels = useStereoBadges(document.structure, showsStereoLabels);
  const scene = useScene(preview ?? document.structure, document.project.display);
  const highlight = useMemo(
    () => buildHighlight(scene, { ...selection, siteIds: listSelectedSiteIds(selection) }),
    [scene, selection],
  );
  useLayoutEffect(() => {
    if (!preview) setScene(scene);
  }, [preview, scene, setScene]);

  function tapViewport(point: ScreenPoint, camera: Camera): boolean {
    // A preview can show sites that the structure does not have.
    if (preview) return false;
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
      highlight={highlight}
      siteBadges={stereoLabels}
      insets={insets}
      onTap={tapViewport}
      onDragStart={(point, camera) => (preview ? null : handleDragStart(services, { scene, camera, point }))}
    />
  );
}

import { useLayoutEffect, useMemo, type ReactElement, type Ref } from 'react';

import { useServices } from '../../context/services';
import { handleDragStart, handleTap } from '../../context/workspace-tools';
import type { ProjectDocument } from '../../src/data/projects/types';
import { useDrawnModel } from '../../src/hooks/useDrawnModel';
import { useProjectState } from '../../src/hooks/useProject';
import { useScene } from '../../src/hooks/useScene';
import { useWorkspaceActions, useWorkspaceState } from '../../src/hooks/useWorkspace';
import type { Camera, ScreenPoint } from '../../src/utils/camera/camera';
import { DomainError } from '../../src/utils/errors';
import type { SceneModel } from '../../src/utils/scene/build-scene';
import { buildHighlight } from '../../src/utils/scene/highlight';
import { listSelectedSiteIds } from '../../src/utils/structure/selection';
import { showErrorToast } from '../common/toast';
import { useStereoBadges } from '../optimize/useStereoBadges';
import type { ViewportHandle, ViewportInsets } from '../viewport/types';
import { Viewport } from '../viewport/Viewport';
import { DrawingIndicator } from './DrawingIndicator';

interface WorkspaceViewportProps {
  readonly document: ProjectDocument;
  readonly insets: ViewportInsets;
  readonly ref: Ref<ViewportHandle>;
}

interface ModelViewportProps extends WorkspaceViewportProps {
  readonly model: SceneModel;
  /** False while `model` is a preview or out of date, and so can show sites that the structure does not have. */
  readonly isEditable: boolean;
}

function ModelViewport({ document, model, isEditable, insets, ref }: ModelViewportProps): ReactElement {
  const services = useServices();
  const { setScene } = useWorkspaceActions();
  const selection = useWorkspaceState((state) => state.selection);
  const showsStereoLabels = useWorkspaceState((state) => state.showsStereoLabels);
  const stereoLabels = useStereoBadges(document.structure, showsStereoLabels);
  const scene = useScene(model.structure, model.display);
  const highlight = useMemo(
    () => buildHighlight(scene, { ...selection, siteIds: listSelectedSiteIds(selection) }),
    [scene, selection],
  );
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
      highlight={highlight}
      siteBadges={stereoLabels}
      insets={insets}
      onTap={tapViewport}
      onDragStart={(point, camera) => (isEditable ? handleDragStart(services, { scene, camera, point }) : null)}
    />
  );
}

/** The only part of the Workspace that renders for each frame of a drag or an optimization. */
export function WorkspaceViewport(props: WorkspaceViewportProps): ReactElement {
  const { structure, project } = props.document;
  const preview = useProjectState((state) => state.preview);
  const { model, isPending } = useDrawnModel(preview ?? structure, project.display, preview !== null);
  return (
    <>
      {model && <ModelViewport {...props} model={model} isEditable={!preview && !isPending} />}
      {isPending && <DrawingIndicator atomCount={structure.sites.length} insets={props.insets} />}
    </>
  );
}

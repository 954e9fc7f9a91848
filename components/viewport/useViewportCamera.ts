import { useEffectEvent, useLayoutEffect, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { useCameraController } from '../../src/hooks/useCameraController';
import type { CameraController } from '../../src/utils/camera/controller';
import { createOpeningRotation } from '../../src/utils/camera/opening-rotation';
import { createObliqueRotation } from '../../src/utils/camera/orientation';
import type { Matrix3 } from '../../src/utils/geometry/matrix';
import type { Scene } from '../../src/utils/scene/types';
import type { ViewportInsets } from './types';
import { listControlRectangles, MIN_HEIGHT_FOR_CONTROLS } from './ViewportControls';

/** A lone atom or a diatomic molecule is shown at the scale of a small molecule. */
const MINIMUM_EXTENT_ANGSTROM = 5;
/** In points. A keyboard and a panel together can cover the whole view. */
const MIN_FRAME_SIZE = 48;

export interface ViewportCameraOptions {
  /** A change returns to the opening view at once: pass the ID of what is shown. */
  readonly fitKey?: string | number;
  /** Whether the scene is outdated or other slow work is about to start. */
  readonly isBusy?: boolean;
  /** Replaces the result of `createOpeningRotation`. */
  readonly openingRotation?: Matrix3;
  /** Whether to show the fit button, the axis triad and the legend. True by default. */
  readonly showsControls?: boolean;
}

interface ViewportCamera {
  readonly controller: CameraController;
  /** False when the controls are switched off, have no room, or have no scene to describe yet. */
  readonly hasControls: boolean;
  readonly getObliqueRotation: () => Matrix3;
  readonly onLayout: (event: LayoutChangeEvent) => void;
}

/** Keeps a camera framed on `scene` in the part of the view that `insets` leave. */
export function useViewportCamera(
  scene: Scene,
  { top, right, bottom, left }: Required<ViewportInsets>,
  { fitKey, isBusy = false, openingRotation, showsControls = true }: ViewportCameraOptions,
): ViewportCamera {
  const controller = useCameraController();
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const { pointSets, padding } = scene.bounds;
  const frameWidth = size && Math.max(size.width - left - right, MIN_FRAME_SIZE);
  const frameHeight = size && Math.max(size.height - top - bottom, MIN_FRAME_SIZE);
  const hasControls = showsControls && (frameHeight ?? Infinity) >= MIN_HEIGHT_FOR_CONTROLS;

  const getOpeningRotation = (): Matrix3 =>
    openingRotation ?? createOpeningRotation(scene.latticeVectors, pointSets[0] ?? []);
  // A single sheet opens face-on.
  const getObliqueRotation = (): Matrix3 =>
    !openingRotation && scene.latticeVectors ? createObliqueRotation(scene.latticeVectors) : getOpeningRotation();
  const resetCamera = useEffectEvent(() => controller.reset(getOpeningRotation()));

  useLayoutEffect(() => {
    controller.setContent({ pointSets, padding, minimumExtent: MINIMUM_EXTENT_ANGSTROM });
  }, [controller, pointSets, padding]);

  useLayoutEffect(() => {
    if (!frameWidth || !frameHeight) return;
    const frame = { x: left, y: top, width: frameWidth, height: frameHeight };
    controller.setFrame(frame, hasControls ? listControlRectangles(frame) : []);
  }, [controller, left, top, frameWidth, frameHeight, hasControls]);

  const isAwaitingFirstScene = isBusy && scene.atoms.length === 0;
  useLayoutEffect(() => resetCamera(), [fitKey, isAwaitingFirstScene]);

  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A hidden screen can be laid out with no size.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  };

  return { controller, hasControls: hasControls && !isAwaitingFirstScene, getObliqueRotation, onLayout };
}

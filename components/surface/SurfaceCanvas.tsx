import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { G } from 'react-native-svg';

import { useCameraController } from '../../src/hooks/useCameraController';
import { useCameraGesture } from '../../src/hooks/useCameraGesture';
import { projectPoint, unprojectPoint, type ScreenPoint } from '../../src/utils/camera/camera';
import type { CameraController } from '../../src/utils/camera/controller';
import type { ToolDrag } from '../../src/utils/camera/touch-interpreter';
import { IDENTITY_MATRIX } from '../../src/utils/geometry/matrix';
import { ZERO_VECTOR } from '../../src/utils/geometry/vector';
import type { AdsorptionSite, AdsorptionSiteKind, SurfaceMap } from '../../src/utils/surface/adsorption-sites';
import { computeAtomSpacing, computeSurfaceCenter, findNearestSite } from '../../src/utils/surface/surface-tiling';
import { SITE_MARKERS } from './site-markers';
import { SurfaceDrawing } from './SurfaceDrawing';

interface SurfaceCanvasProps {
  readonly surface: SurfaceMap;
  /** The kinds of site that are shown and can be tapped. */
  readonly kinds: readonly AdsorptionSiteKind[];
  readonly onSiteTap: (site: AdsorptionSite) => void;
}

const TAP_RADIUS_POINTS = 26;
/** The opening view spans this many atoms across its shorter side on a phone, and more on a larger screen. */
const OPENING_SPACING_POINTS = 104;
const SCREEN_READER_RANGE_ANGSTROM = 30;
/** The drawing reaches this far past the view, and is made again only when the view has moved by as much. */
const REGION_STEP_ANGSTROM = 4;

/** One finger pans, since the view does not rotate. */
function createPanDrag(controller: CameraController, start: ScreenPoint): ToolDrag {
  let previousPoint = start;
  function movePoint(point: ScreenPoint): void {
    controller.pinch(previousPoint, point, 1);
    previousPoint = point;
  }
  return { onMove: movePoint, onEnd: movePoint };
}

/** Change the `key` to show another surface from its opening view. */
export function SurfaceCanvas({ surface, kinds, onSiteTap }: SurfaceCanvasProps): ReactElement {
  const controller = useCameraController();
  const camera = useSyncExternalStore(controller.subscribe, controller.getCamera);
  const [size, setSize] = useState<{ width: number; height: number } | null>(null);
  const [spacingAngstrom] = useState(() => computeAtomSpacing(surface));
  const { cell } = surface.frame;

  const gesture = useCameraGesture(controller, {
    onDragStart: (start) => createPanDrag(controller, start),
    onTap(point, tapCamera) {
      const shownSites = surface.sites.filter(({ kind }) => kinds.includes(kind));
      const site = findNearestSite(
        shownSites,
        cell,
        unprojectPoint(tapCamera, point),
        TAP_RADIUS_POINTS / tapCamera.scale,
      );
      if (site) onSiteTap(site);
      return site !== undefined;
    },
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    if (width === 0 || height === 0) return;
    setSize({ width, height });
    controller.setFrame({ x: 0, y: 0, width, height });
    if (size) return;
    const minimumExtent = (0.9 * spacingAngstrom * Math.min(width, height)) / OPENING_SPACING_POINTS;
    controller.setContent({ pointSets: [computeSurfaceCenter(surface)], padding: 0, minimumExtent });
    controller.reset(IDENTITY_MATRIX);
  }

  function tapFreeSite(kind: string): void {
    const freeSites = surface.sites.filter((site) => site.kind === kind && !site.isOccupied);
    const site = findNearestSite(freeSites, cell, computeSurfaceCenter(surface), SCREEN_READER_RANGE_ANGSTROM);
    if (site) onSiteTap(site);
  }

  function renderDrawing(width: number, height: number): ReactElement {
    const origin = projectPoint(camera, ZERO_VECTOR);
    const roundToStep = (value: number): number => Math.round(value / REGION_STEP_ANGSTROM) * REGION_STEP_ANGSTROM;
    const [centerX, centerY] = unprojectPoint(camera, { x: width / 2, y: height / 2 }).map(roundToStep);
    const [halfWidth, halfHeight] = [width, height].map(
      (length) => roundToStep(length / 2 / camera.scale) + 1.5 * REGION_STEP_ANGSTROM,
    );
    return (
      <Svg width={width} height={height} style={styles.drawing}>
        <G testID="surface-transform" transform={[camera.scale, 0, 0, camera.scale, origin.x, origin.y]}>
          <SurfaceDrawing {...{ surface, kinds, spacingAngstrom, centerX, centerY, halfWidth, halfHeight }} />
        </G>
      </Svg>
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Surface seen from above"
        accessibilityActions={kinds.map((kind) => ({ name: kind, label: `Add on ${SITE_MARKERS[kind].phrase}` }))}
        onAccessibilityAction={({ nativeEvent }) => tapFreeSite(nativeEvent.actionName)}
        onLayout={handleLayout}
        style={styles.canvas}
      >
        {size && renderDrawing(size.width, size.height)}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});

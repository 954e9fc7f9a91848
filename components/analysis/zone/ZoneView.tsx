import { useCallback, useLayoutEffect, useState, useSyncExternalStore, type ReactElement } from 'react';

import { useCameraGesture } from '../../../src/hooks/useCameraGesture';
import { findOpeningRotation, getZoneFitContent, pickZonePoint } from '../../../src/utils/analysis/figures/zone-camera';
import { buildZoneFigure } from '../../../src/utils/analysis/figures/zone-figure';
import type { BrillouinZone } from '../../../src/utils/analysis/zone/brillouin-zone';
import type { CameraController } from '../../../src/utils/camera/controller';
import type { FigureBuilder } from '../../../src/utils/figure/figure';
import { FigureView, INITIAL_FIGURE_SIZE } from '../../plot/FigureView';

interface ZoneViewProps {
  readonly zone: BrillouinZone;
  readonly controller: CameraController;
  /** An index into `zone.points`. */
  readonly selectedIndex: number | null;
  readonly onSelect: (pointIndex: number | null) => void;
}

export function ZoneView({ zone, controller, selectedIndex, onSelect }: ZoneViewProps): ReactElement {
  const [size, setSize] = useState(INITIAL_FIGURE_SIZE);
  useLayoutEffect(() => {
    controller.setFrame({ x: 0, y: 0, ...size });
    controller.setContent(getZoneFitContent(zone));
    controller.reset(findOpeningRotation(zone));
  }, [controller, zone, size]);
  const camera = useSyncExternalStore(controller.subscribe, controller.getCamera);
  const gesture = useCameraGesture(controller, {
    onTap(point) {
      const pointIndex = pickZonePoint(zone, camera, point);
      onSelect(pointIndex);
      return pointIndex !== null;
    },
  });
  const selectedLabel = selectedIndex === null ? null : zone.points[selectedIndex].label;
  const buildFigure = useCallback<FigureBuilder>(
    (figureSize, palette) => buildZoneFigure(zone, camera, selectedLabel, figureSize, palette),
    [zone, camera, selectedLabel],
  );
  return (
    <FigureView label="Brillouin zone" buildFigure={buildFigure} size={size} onSizeChange={setSize} gesture={gesture} />
  );
}

import { useState, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { pickSpot, type SpotView } from '../../../src/utils/analysis/figures/spot-figure';
import { INITIAL_SPOT_ZOOM, panSpots, zoomSpots, type SpotZoom } from '../../../src/utils/analysis/figures/spot-zoom';
import type { FigureBuilder, FigurePalette } from '../../../src/utils/figure/figure';
import { FigureView, INITIAL_FIGURE_SIZE } from '../../plot/FigureView';
import { FIGURE_PALETTES } from '../../plot/palette';
import { ResetZoomButton } from '../../plot/Plot';

interface SpotPatternProps {
  readonly view: SpotView;
  readonly buildFigure: FigureBuilder;
  readonly onZoom: (update: (zoom: SpotZoom) => SpotZoom) => void;
  /** Null for a tap beside every spot. */
  readonly onSelect: (spotIndex: number | null) => void;
}

const DRAG_THRESHOLD = 8;
/** Dark in both themes, like a detector image. */
const DETECTOR_PALETTE: FigurePalette = { ...FIGURE_PALETTES.dark, background: '#070B12' };

/** A pinch zooms. A drag pans a magnified pattern, and is otherwise left to the enclosing scroll view. */
export function SpotPattern({ view, buildFigure, onZoom, onSelect }: SpotPatternProps): ReactElement {
  const [size, setSize] = useState(INITIAL_FIGURE_SIZE);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      onZoom((zoom) => zoomSpots(zoom, scaleChange, { x: focalX, y: focalY }, size)),
    );
  const pan = Gesture.Pan()
    .enabled(view.zoom.factor > 1)
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(DRAG_THRESHOLD)
    .onChange(({ changeX, changeY }) => onZoom((zoom) => panSpots(zoom, { x: changeX, y: changeY }, size)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DRAG_THRESHOLD)
    .onStart((point) => onSelect(pickSpot(view, size, point)));
  return (
    <>
      <FigureView
        label="Electron diffraction pattern"
        buildFigure={buildFigure}
        size={size}
        onSizeChange={setSize}
        gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), tap)}
        palette={DETECTOR_PALETTE}
      />
      {view.zoom.factor !== 1 && <ResetZoomButton onPress={() => onZoom(() => INITIAL_SPOT_ZOOM)} />}
    </>
  );
}

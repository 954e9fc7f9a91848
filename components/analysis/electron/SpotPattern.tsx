import { useState, type ReactElement } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import { pickSpot, type SpotView } from '../../../src/utils/analysis/figures/spot-figure';
import type { FigureBuilder, FigurePalette } from '../../../src/utils/figure/figure';
import { clampValue } from '../../../src/utils/numbers';
import { FigureView, INITIAL_FIGURE_SIZE } from '../../plot/FigureView';
import { FIGURE_PALETTES } from '../../plot/palette';
import { ResetZoomButton } from '../../plot/Plot';

interface SpotPatternProps {
  readonly view: SpotView;
  readonly buildFigure: FigureBuilder;
  readonly zoom: number;
  readonly onZoom: (update: (zoom: number) => number) => void;
  /** Null for a tap beside every spot. */
  readonly onSelect: (spotIndex: number | null) => void;
}

const MIN_ZOOM = 0.6;
const MAX_ZOOM = 16;
/** Dark in both themes, like a detector image. */
const DETECTOR_PALETTE: FigurePalette = { ...FIGURE_PALETTES.dark, background: '#070B12' };

/** A pinch zooms about the direct beam. */
export function SpotPattern({ view, buildFigure, zoom, onZoom, onSelect }: SpotPatternProps): ReactElement {
  const [size, setSize] = useState(INITIAL_FIGURE_SIZE);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => onZoom((current) => clampValue(current * scaleChange, MIN_ZOOM, MAX_ZOOM)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onStart((point) => onSelect(pickSpot(view, size, point)));
  return (
    <>
      <FigureView
        label="Electron diffraction pattern"
        buildFigure={buildFigure}
        size={size}
        onSizeChange={setSize}
        gesture={Gesture.Race(pinch, tap)}
        palette={DETECTOR_PALETTE}
      />
      {zoom !== 1 && <ResetZoomButton onPress={() => onZoom(() => 1)} />}
    </>
  );
}

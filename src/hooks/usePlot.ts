import { useCallback, useState } from 'react';

import type { FigureBuilder } from '../utils/figure/figure';
import { buildPlotFigure } from '../utils/figure/plot-figure';
import type { PlotSpec } from '../utils/figure/plot-layout';
import { isZoomed, type Range } from '../utils/figure/range';

export interface PlotState {
  readonly spec: PlotSpec;
  readonly visibleRange: Range;
  readonly isZoomed: boolean;
  readonly updateRange: (update: (range: Range, limits: Range) => Range) => void;
  /** Draws what is visible, for the screen and for export. */
  readonly buildFigure: FigureBuilder;
}

/** Holds the zoom of a plot, which lasts until the limits of its x axis change. `spec` is memoized; `cursor` marks an x. */
export function usePlot(spec: PlotSpec, cursor?: number): PlotState {
  const limits = spec.xLimits;
  const limitsKey = limits.join();
  const [zoom, setZoom] = useState({ limitsKey, range: limits });
  const getRange = (state: typeof zoom): Range => (state.limitsKey === limitsKey ? state.range : limits);
  const visibleRange = getRange(zoom);
  return {
    spec,
    visibleRange,
    isZoomed: isZoomed(visibleRange, limits),
    updateRange: (update) => setZoom((state) => ({ limitsKey, range: update(getRange(state), limits) })),
    buildFigure: useCallback(
      (size, palette) => buildPlotFigure({ ...spec, cursor }, visibleRange, size, palette),
      [spec, cursor, visibleRange],
    ),
  };
}

/** Stands in while a result is being calculated, so that the zoom outlasts the calculation. */
export function createEmptyPlot(xLimits: Range): PlotSpec {
  return { xLabel: '', yLabel: '', xLimits, series: [] };
}

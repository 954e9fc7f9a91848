/** The geometry of an x–y plot: its margins, scales and legend. */
import { scaleLinear, type ScaleLinear } from 'd3-scale';

import type { ScreenPoint, ScreenRectangle } from '../camera/camera';
import { clampValue } from '../numbers';
import { estimateTextWidth, type FigureSize } from './figure';
import type { Range } from './range';
import { decimateSeries, type PlotSeries } from './series';

interface PlotAnnotation extends ScreenPoint {
  readonly text: string;
}

export interface PlotSpec {
  /** With its unit, such as "2θ (°)". */
  readonly xLabel: string;
  readonly yLabel: string;
  readonly secondaryLabel?: string;
  /** The whole x axis. The y axes fit what is visible. */
  readonly xLimits: Range;
  /** The default is true. */
  readonly includesZero?: boolean;
  readonly series: readonly PlotSeries[];
  /** Labels above data points, the most important first. Those that do not fit are left out. */
  readonly annotations?: readonly PlotAnnotation[];
  /** A shaded interval of x, such as a fit window. */
  readonly band?: Range;
  /** The x that the readout refers to. */
  readonly cursor?: number;
}

export type Scale = ScaleLinear<number, number>;

interface LegendEntry extends ScreenPoint {
  readonly label: string;
  readonly seriesIndex: number;
}

export interface PlotLayout {
  readonly area: ScreenRectangle;
  readonly xScale: Scale;
  readonly yScale: Scale;
  readonly secondaryScale: Scale;
  readonly yTickCount: number;
  /** By series: what to draw, in points. */
  readonly points: readonly (readonly ScreenPoint[])[];
  readonly legend: readonly LegendEntry[];
}

export const PLOT_FONT_SIZE = 11;
/** The vertical center of the y axes' titles, which stand above the plot. */
export const TITLE_Y = 13;
export const EDGE_PADDING = 12;
export const LEGEND_KEY_WIDTH = 18;
const HEADER_ROW_HEIGHT = 17;
const TICK_LABEL_WIDTH = 40;
const BOTTOM_MARGIN = 42;
const ANNOTATION_HEADROOM = 16;
const POINTS_PER_Y_TICK = 56;
const MAX_Y_TICK_COUNT = 6;
const MAX_LEGEND_LABEL_LENGTH = 28;

/** The horizontal extent of the data area, which depends on no data, so that zooming leaves it in position. */
export function getHorizontalExtent(spec: PlotSpec, width: number): Range {
  return [TICK_LABEL_WIDTH + 4, width - (spec.secondaryLabel ? TICK_LABEL_WIDTH + 4 : EDGE_PADDING + 4)];
}

function layOutLegend(series: readonly PlotSeries[], width: number): LegendEntry[] {
  const entries: LegendEntry[] = [];
  let x = EDGE_PADDING;
  let y = TITLE_Y + HEADER_ROW_HEIGHT;
  series.forEach(({ label: fullLabel }, seriesIndex) => {
    if (fullLabel === undefined) return;
    const label =
      fullLabel.length > MAX_LEGEND_LABEL_LENGTH ? `${fullLabel.slice(0, MAX_LEGEND_LABEL_LENGTH - 1)}…` : fullLabel;
    const entryWidth = LEGEND_KEY_WIDTH + estimateTextWidth(label, PLOT_FONT_SIZE) + EDGE_PADDING;
    if (x + entryWidth > width && x > EDGE_PADDING) [x, y] = [EDGE_PADDING, y + HEADER_ROW_HEIGHT];
    entries.push({ label, seriesIndex, x, y });
    x += entryWidth;
  });
  return entries.length > 1 ? entries : [];
}

function findValueRange(pointLists: readonly (readonly ScreenPoint[])[], includesZero: boolean): Range {
  let minimum = includesZero ? 0 : Infinity;
  let maximum = includesZero ? 0 : -Infinity;
  for (const points of pointLists) {
    for (const { y } of points) {
      if (y < minimum) minimum = y;
      if (y > maximum) maximum = y;
    }
  }
  if (minimum > maximum) return [0, 1];
  return [minimum, maximum > minimum ? maximum : minimum + 1];
}

export function layOutPlot(spec: PlotSpec, visibleRange: Range, { width, height }: FigureSize): PlotLayout {
  const { series, includesZero = true } = spec;
  const legend = layOutLegend(series, width);
  const [left, right] = getHorizontalExtent(spec, width);
  const top = (legend[legend.length - 1]?.y ?? TITLE_Y) + HEADER_ROW_HEIGHT;
  const bottom = height - BOTTOM_MARGIN;
  const dataPoints = series.map((item) => decimateSeries(item, visibleRange, Math.ceil(right - left)));

  const xScale = scaleLinear(visibleRange, [left, right]);
  const [yScale, secondaryScale] = [false, true].map((isSecondary) => {
    const axisPoints = dataPoints.filter((_, index) => Boolean(series[index].isSecondary) === isSecondary);
    return scaleLinear(findValueRange(axisPoints, includesZero), [
      bottom,
      top + (spec.annotations ? ANNOTATION_HEADROOM : 0),
    ]);
  });
  return {
    area: { x: left, y: top, width: right - left, height: bottom - top },
    xScale,
    yScale,
    secondaryScale,
    yTickCount: clampValue(Math.round((bottom - top) / POINTS_PER_Y_TICK), 2, MAX_Y_TICK_COUNT),
    points: dataPoints.map((points, index) => {
      const scale = series[index].isSecondary ? secondaryScale : yScale;
      return points.map(({ x, y }) => ({ x: xScale(x), y: scale(y) }));
    }),
    legend,
  };
}

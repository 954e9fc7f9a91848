/** Draws an x–y plot. */
import type { ScreenPoint, ScreenRectangle } from '../camera/camera';
import {
  tracePolyline,
  traceRectangle,
  traceSegment,
  type Figure,
  type FigurePalette,
  type FigureSize,
  type PathShape,
  type TextShape,
} from './figure';
import { layOutLabels } from './label-layout';
import { drawOverbars } from './overbars';
import {
  EDGE_PADDING,
  layOutPlot,
  LEGEND_KEY_WIDTH,
  PLOT_FONT_SIZE,
  TITLE_Y,
  type PlotLayout,
  type PlotSpec,
  type Scale,
} from './plot-layout';
import type { Range } from './range';

const POINTS_PER_X_TICK = 64;
const TICK_LENGTH = 4;
const CURSOR_HALF_WIDTH = 4;
const ANNOTATION_OFFSET = 10;
const MAX_ANNOTATION_COUNT = 40;
/** In points: a peak lower than this gets no label. */
const MIN_ANNOTATED_HEIGHT = 4;

interface Tick {
  readonly position: number;
  readonly text: string;
}

function listTicks(scale: Scale, count: number): Tick[] {
  const [start, end] = scale.domain();
  const magnitude = Math.max(Math.abs(start), Math.abs(end));
  const formatTick = scale.tickFormat(count, magnitude >= 1e5 || magnitude < 0.005 ? '~e' : '~f');
  return scale.ticks(count).map((value) => ({ position: scale(value), text: value === 0 ? '0' : formatTick(value) }));
}

function getSeriesStroke(spec: PlotSpec, seriesIndex: number, palette: FigurePalette): Omit<PathShape, 'd'> {
  const { colorIndex = seriesIndex, style } = spec.series[seriesIndex];
  return {
    stroke: palette.series[colorIndex % palette.series.length],
    strokeWidth: style === 'dashed' ? 1.8 : 1.5,
    strokeDasharray: style === 'dashed' ? '5 4' : undefined,
  };
}

/** The first series is drawn last, on top. */
function drawSeries(spec: PlotSpec, { points, yScale }: PlotLayout, palette: FigurePalette): PathShape[] {
  const baseline = yScale(0);
  return spec.series
    .map(({ style }, index) => ({
      d:
        style === 'sticks'
          ? points[index].map(({ x, y }) => traceSegment(x, baseline, x, y)).join('')
          : tracePolyline(points[index]),
      ...getSeriesStroke(spec, index, palette),
    }))
    .reverse();
}

function drawMarks(
  { band, cursor }: PlotSpec,
  { area, xScale, yScale }: PlotLayout,
  palette: FigurePalette,
): PathShape[] {
  const [bottom, top] = yScale.range();
  const shadeInterval = (start: number, end: number, fill: string, opacity: number): PathShape[] => {
    const left = Math.max(start, area.x);
    const right = Math.min(end, area.x + area.width);
    return left < right ? [{ d: traceRectangle(left, top, right, bottom), fill, opacity }] : [];
  };
  const cursorX = xScale(cursor ?? NaN);
  return [
    ...(band ? shadeInterval(xScale(band[0]), xScale(band[1]), palette.series[0], 0.12) : []),
    ...shadeInterval(cursorX - CURSOR_HALF_WIDTH, cursorX + CURSOR_HALF_WIDTH, palette.selection, 0.35),
  ];
}

function drawAnnotations({ annotations = [] }: PlotSpec, layout: PlotLayout, palette: FigurePalette): TextShape[] {
  const { area, xScale, yScale } = layout;
  const [start, end] = xScale.domain();
  const minimumHeight = yScale.invert(area.y + area.height - MIN_ANNOTATED_HEIGHT);
  const requests = annotations
    .filter(({ x, y }) => x >= start && x <= end && y >= minimumHeight)
    .slice(0, MAX_ANNOTATION_COUNT)
    .map(({ x, y, text }) => ({ text, candidates: [{ x: xScale(x), y: yScale(y) - ANNOTATION_OFFSET }] }));
  const isObstructed = (box: ScreenRectangle): boolean =>
    layout.points[0].some(({ x, y }: ScreenPoint) => x > box.x && x < box.x + box.width && y < box.y + box.height);
  const bounds = { ...area, x: area.x - EDGE_PADDING, width: area.width + 2 * EDGE_PADDING };
  return layOutLabels(requests, { color: palette.text, fontSize: PLOT_FONT_SIZE }, bounds, isObstructed);
}

export function buildPlotFigure(spec: PlotSpec, visibleRange: Range, size: FigureSize, palette: FigurePalette): Figure {
  const layout = layOutPlot(spec, visibleRange, size);
  const { area, legend, yTickCount } = layout;
  const [left, right, bottom] = [area.x, area.x + area.width, area.y + area.height];
  const xTicks = listTicks(layout.xScale, Math.max(Math.round(area.width / POINTS_PER_X_TICK), 2));
  const yTicks = listTicks(layout.yScale, yTickCount);
  const secondaryTicks = spec.secondaryLabel ? listTicks(layout.secondaryScale, yTickCount) : [];
  const createText = (text: string, x: number, y: number, anchor: TextShape['anchor']): TextShape => ({
    text,
    x,
    y,
    anchor,
    color: palette.secondaryText,
    fontSize: PLOT_FONT_SIZE,
  });

  const axisLines = [
    traceSegment(left, bottom, right, bottom),
    ...xTicks.map(({ position }) => traceSegment(position, bottom, position, bottom + TICK_LENGTH)),
    ...secondaryTicks.map(({ position }) => traceSegment(right, position, right + TICK_LENGTH, position)),
  ];
  const annotations = drawOverbars(drawAnnotations(spec, layout, palette));
  const gridLines = yTicks.map(({ position }) => traceSegment(left, position, right, position));
  return {
    ...size,
    background: palette.background,
    paths: [
      { d: gridLines.join(''), stroke: palette.grid, strokeWidth: 1 },
      { d: axisLines.join(''), stroke: palette.secondaryText, strokeWidth: 1, opacity: 0.6 },
      ...drawMarks(spec, layout, palette),
      ...drawSeries(spec, layout, palette),
      ...annotations.paths,
      ...legend.map(({ x, y, seriesIndex }) => ({
        d: traceSegment(x, y, x + LEGEND_KEY_WIDTH - 5, y),
        ...getSeriesStroke(spec, seriesIndex, palette),
        strokeWidth: 2,
      })),
    ],
    texts: [
      createText(spec.yLabel, EDGE_PADDING, TITLE_Y, 'start'),
      createText(spec.secondaryLabel ?? '', size.width - EDGE_PADDING, TITLE_Y, 'end'),
      createText(spec.xLabel, (left + right) / 2, bottom + 30, 'middle'),
      ...xTicks.map(({ text, position }) => createText(text, position, bottom + 13, 'middle')),
      ...yTicks.map(({ text, position }) => createText(text, left - 7, position, 'end')),
      ...secondaryTicks.map(({ text, position }) => createText(text, right + 7, position, 'start')),
      ...legend.map(({ label, x, y }) => createText(label, x + LEGEND_KEY_WIDTH, y, 'start')),
      ...annotations.texts,
    ].filter(({ text }) => text !== ''),
  };
}

/** Reduces a series to what its plot can show, so that drawing costs the same for 100 points as for 100,000. */
import type { ScreenPoint } from '../camera/camera';
import { findLowerBound, type Range } from './range';

export interface PlotSeries {
  /** Shown in the legend, which appears when more than one series has a label. */
  readonly label?: string;
  /** Increasing. */
  readonly x: ArrayLike<number>;
  readonly y: ArrayLike<number>;
  readonly style?: 'line' | 'dashed' | 'sticks';
  /** An index into the palette's series colors; the default is the index of the series. */
  readonly colorIndex?: number;
  /** Scales it by the axis on the right. */
  readonly isSecondary?: boolean;
}

function interpolatePoint({ x, y }: PlotSeries, index: number, value: number): ScreenPoint {
  const fraction = (value - x[index - 1]) / (x[index] - x[index - 1]);
  return { x: value, y: y[index - 1] + fraction * (y[index] - y[index - 1]) };
}

/**
 * Returns the points within `range`, in data units: the lowest and the highest of each of `columnCount` columns. A
 * line also gets the points where it leaves the range.
 */
export function decimateSeries(series: PlotSeries, [start, end]: Range, columnCount: number): ScreenPoint[] {
  const { x, y } = series;
  const isLine = series.style !== 'sticks';
  const columnWidth = (end - start) / columnCount;
  const points: ScreenPoint[] = [];
  let index = findLowerBound(x, start);
  if (isLine && index > 0 && index < x.length) points.push(interpolatePoint(series, index, start));
  while (index < x.length && x[index] <= end) {
    const columnEnd = Math.min(start + (Math.floor((x[index] - start) / columnWidth) + 1) * columnWidth, end);
    let lowest = index;
    let highest = index;
    for (index++; index < x.length && x[index] <= columnEnd; index++) {
      if (y[index] < y[lowest]) lowest = index;
      else if (y[index] > y[highest]) highest = index;
    }
    const first = isLine ? Math.min(lowest, highest) : highest;
    const last = isLine ? Math.max(lowest, highest) : highest;
    points.push({ x: x[first], y: y[first] });
    if (last !== first) points.push({ x: x[last], y: y[last] });
  }
  if (isLine && index > 0 && index < x.length) points.push(interpolatePoint(series, index, end));
  return points;
}

/** The visible part of an axis. */
import { clampValue } from '../numbers';

export type Range = readonly [number, number];

const MAX_ZOOM = 400;

/** Returns a range of `span` that starts as near to `start` as `limits` allow. */
function fitRange(start: number, span: number, [minimum, maximum]: Range): Range {
  if (span >= maximum - minimum) return [minimum, maximum];
  const fittedStart = clampValue(start, minimum, maximum - span);
  return [fittedStart, fittedStart + span];
}

/** Magnifies by `factor`, keeping in position the value at `focusFraction` of the range. */
export function zoomRange([start, end]: Range, factor: number, focusFraction: number, limits: Range): Range {
  const span = Math.max((end - start) / factor, (limits[1] - limits[0]) / MAX_ZOOM);
  return fitRange(start + focusFraction * (end - start - span), span, limits);
}

/** Moves the range by `fraction` of its span. */
export function panRange([start, end]: Range, fraction: number, limits: Range): Range {
  return fitRange(start + fraction * (end - start), end - start, limits);
}

/** Centers the range on `value` unless it shows it already. */
export function revealValue(range: Range, value: number, limits: Range): Range {
  const [start, end] = range;
  return value >= start && value <= end ? range : fitRange(value - (end - start) / 2, end - start, limits);
}

export function isZoomed([start, end]: Range, [minimum, maximum]: Range): boolean {
  return end - start < (maximum - minimum) * (1 - 1e-9);
}

/** Returns the index of the first of the increasing `values` that is at least `value`. */
export function findLowerBound(values: ArrayLike<number>, value: number): number {
  let low = 0;
  let high = values.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (values[middle] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `values` is increasing and not empty. */
export function findNearestIndex(values: ArrayLike<number>, value: number): number {
  const index = Math.min(findLowerBound(values, value), values.length - 1);
  return index > 0 && value - values[index - 1] < values[index] - value ? index - 1 : index;
}

import type { Bounds, Point } from '../../../src/utils/geometry/point';
import { clampValue } from '../../../src/utils/numbers';

/** Screen points are measured from the centre of the canvas, so that rotating the device keeps the drawing centred. */
export interface View {
  /** The point of the drawing at the centre of the canvas. */
  readonly center: Point;
  /** Screen points per drawing unit. */
  readonly scale: number;
}

export interface CanvasSize {
  readonly width: number;
  readonly height: number;
}

export const INITIAL_VIEW: View = { center: { x: 0, y: 0 }, scale: 1 };

const MIN_SCALE = 0.15;
const MAX_SCALE = 3;
/** Clears the native buttons that float over the canvas. */
const FIT_MARGIN = { x: 24, y: 56 };

export function convertToDrawingPoint({ center, scale }: View, screenPoint: Point): Point {
  return { x: center.x + screenPoint.x / scale, y: center.y + screenPoint.y / scale };
}

/** Zooms by `factor` and brings what was under the screen point `from` under `to`. */
export function transformView(view: View, from: Point, to: Point, factor: number): View {
  const anchor = convertToDrawingPoint(view, from);
  const scale = clampValue(view.scale * factor, MIN_SCALE, MAX_SCALE);
  return { center: { x: anchor.x - to.x / scale, y: anchor.y - to.y / scale }, scale };
}

export function fitView({ x, y, width, height }: Bounds, size: CanvasSize): View {
  const scale = Math.min(1, (size.width - 2 * FIT_MARGIN.x) / width, (size.height - 2 * FIT_MARGIN.y) / height);
  return { center: { x: x + width / 2, y: y + height / 2 }, scale: Math.max(scale, MIN_SCALE) };
}

/** Pans by the least distance that shows `bounds`, or fits them if they are too large for that. */
export function revealBounds(view: View, bounds: Bounds, size: CanvasSize): View {
  const halfWidth = (size.width / 2 - FIT_MARGIN.x) / view.scale;
  const halfHeight = (size.height / 2 - FIT_MARGIN.y) / view.scale;
  if (bounds.width > 2 * halfWidth || bounds.height > 2 * halfHeight) return fitView(bounds, size);
  const x = clampValue(view.center.x, bounds.x + bounds.width - halfWidth, bounds.x + halfWidth);
  const y = clampValue(view.center.y, bounds.y + bounds.height - halfHeight, bounds.y + halfHeight);
  return { ...view, center: { x, y } };
}

import { clampValue } from '../numbers';

/** Plane geometry in screen orientation: y points down, so angles (radians) increase clockwise. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Bounds extends Point {
  readonly width: number;
  readonly height: number;
}

export function measureDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function measureAngle(from: Point, to: Point): number {
  return Math.atan2(to.y - from.y, to.x - from.x);
}

export function offsetPoint({ x, y }: Point, angle: number, distance: number): Point {
  return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
}

/** `fraction` runs from 0 at `from` to 1 at `to`. */
export function interpolatePoints(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + fraction * (to.x - from.x), y: from.y + fraction * (to.y - from.y) };
}

export function computeMeanPoint(points: readonly Point[]): Point {
  return {
    x: points.reduce((sum, { x }) => sum + x, 0) / points.length,
    y: points.reduce((sum, { y }) => sum + y, 0) / points.length,
  };
}

/** Returns 1 if `point` is clockwise of the direction from `from` to `to`, −1 if counterclockwise and 0 if in line. */
export function getSideOfLine(from: Point, to: Point, point: Point): number {
  const sine = Math.sin(measureAngle(from, point) - measureAngle(from, to));
  return Math.abs(sine) < 1e-3 ? 0 : Math.sign(sine);
}

export function measureDistanceToSegment(point: Point, from: Point, to: Point): number {
  const angle = measureAngle(from, to);
  const projection = (point.x - from.x) * Math.cos(angle) + (point.y - from.y) * Math.sin(angle);
  const clampedProjection = clampValue(projection, 0, measureDistance(from, to));
  return measureDistance(point, offsetPoint(from, angle, clampedProjection));
}

export function computeBounds(points: readonly Point[], margin: number): Bounds {
  const xValues = points.length > 0 ? points.map(({ x }) => x) : [0];
  const yValues = points.length > 0 ? points.map(({ y }) => y) : [0];
  const x = Math.min(...xValues) - margin;
  const y = Math.min(...yValues) - margin;
  return { x, y, width: Math.max(...xValues) + margin - x, height: Math.max(...yValues) + margin - y };
}

/**
 * An orthographic camera. Screen coordinates are points from the top left of the view, with y down; world coordinates
 * are Cartesian, in Å for structures.
 *
 *   view = rotation · (world − target);  x = center.x + scale · view[0];  y = center.y − scale · view[1]
 */
import { multiplyMatrixVector, multiplyVectorMatrix, type Matrix3 } from '../geometry/matrix';
import { addVectors, subtractVectors, type Vector3 } from '../geometry/vector';
import { rotateView } from './orientation';

export interface ScreenPoint {
  readonly x: number;
  readonly y: number;
}

export interface ScreenRectangle extends ScreenPoint {
  readonly width: number;
  readonly height: number;
}

export interface ProjectedPoint extends ScreenPoint {
  /** World units from the target toward the viewer: the greater depth is in front. */
  readonly depth: number;
}

export interface Camera {
  /** Rows: the world directions of screen right, screen up and toward the viewer. */
  readonly rotation: Matrix3;
  /** The pivot of rotation. */
  readonly target: Vector3;
  /** Where `target` is drawn. */
  readonly center: ScreenPoint;
  /** Points per world unit. */
  readonly scale: number;
}

const ROTATION_RADIANS_PER_POINT = 0.009;

export function projectPoint(camera: Camera, position: Vector3): ProjectedPoint {
  const [right, up, depth] = multiplyMatrixVector(camera.rotation, subtractVectors(position, camera.target));
  return { x: camera.center.x + camera.scale * right, y: camera.center.y - camera.scale * up, depth };
}

/** Inverts `projectPoint`. The default `depth` is the plane through the target. */
export function unprojectPoint(camera: Camera, point: ScreenPoint, depth = 0): Vector3 {
  const view: Vector3 = [(point.x - camera.center.x) / camera.scale, (camera.center.y - point.y) / camera.scale, depth];
  return addVectors(camera.target, multiplyVectorMatrix(view, camera.rotation));
}

/** Rotates about the target so that the near side follows a finger that moved by `deltaX`, `deltaY` points. */
export function rotateCamera(camera: Camera, deltaX: number, deltaY: number): Camera {
  const angleRadians = Math.hypot(deltaX, deltaY) * ROTATION_RADIANS_PER_POINT;
  if (angleRadians === 0) return camera;
  return { ...camera, rotation: rotateView(camera.rotation, [deltaY, deltaX, 0], angleRadians) };
}

/** Moves the picture by `deltaX`, `deltaY` points. The pivot stays at `center`. */
export function panCamera(camera: Camera, deltaX: number, deltaY: number): Camera {
  return { ...camera, target: unprojectPoint(camera, { x: camera.center.x - deltaX, y: camera.center.y - deltaY }) };
}

/** Multiplies the scale by `factor`, keeping what is drawn at `focus` in position. */
export function zoomCamera(camera: Camera, factor: number, focus: ScreenPoint): Camera {
  return panCamera(
    { ...camera, scale: camera.scale * factor },
    (focus.x - camera.center.x) * (1 - factor),
    (focus.y - camera.center.y) * (1 - factor),
  );
}

/** Returns the rectangle with opposite corners `first` and `second`. */
export function createRectangle(first: ScreenPoint, second: ScreenPoint): ScreenRectangle {
  return {
    x: Math.min(first.x, second.x),
    y: Math.min(first.y, second.y),
    width: Math.abs(first.x - second.x),
    height: Math.abs(first.y - second.y),
  };
}

export function getRectangleCenter({ x, y, width, height }: ScreenRectangle): ScreenPoint {
  return { x: x + width / 2, y: y + height / 2 };
}

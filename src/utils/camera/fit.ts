import { findExtremes } from '../geometry/extremes';
import { multiplyVectorMatrix, type Matrix3 } from '../geometry/matrix';
import { computeDotProduct, mapVector, scaleVector, type Vector3 } from '../geometry/vector';
import { getRectangleCenter, type Camera, type ScreenRectangle } from './camera';

/** What a fitted camera must show. */
export interface FitContent {
  /** Flat x, y, z arrays. */
  readonly pointSets: readonly ArrayLike<number>[];
  /** World units to keep free around each point, such as the largest atom radius. */
  readonly padding: number;
  /** The least width and height to show, in world units, so that a lone atom does not fill the screen. */
  readonly minimumExtent?: number;
}

/** The fraction of the frame that fitted content spans. */
const FILL_FRACTION = 0.9;
/** Keeps the scale finite for content without size. */
const DEFAULT_MINIMUM_EXTENT = 1e-6;
/** Clearing a control is not worth more than this loss of scale. */
const MIN_CLEARANCE_RATIO = 0.8;
const MIN_ZOOM = 0.25;
const MAX_ZOOM = 4;

/** Returns the least and greatest component of the points along `direction`, or 0, 0 without points. */
function measureRange(pointSets: FitContent['pointSets'], direction: Vector3): [number, number] {
  const extremes = pointSets.map((points) => findExtremes(points, direction));
  const minimum = Math.min(...extremes.map(([least]) => least.component));
  const maximum = Math.max(...extremes.map(([, greatest]) => greatest.component));
  return minimum <= maximum ? [minimum, maximum] : [0, 0];
}

/** Returns the camera with `rotation` that centers `content` in `frame`, as large as fits. */
export function fitCamera(rotation: Matrix3, content: FitContent, frame: ScreenRectangle): Camera {
  const { pointSets, padding, minimumExtent = DEFAULT_MINIMUM_EXTENT } = content;
  const ranges = rotation.map((direction) => measureRange(pointSets, direction));
  const [width, height] = ranges.map(([low, high]) => Math.max(high - low + 2 * padding, minimumExtent));
  const viewCenter = mapVector([0, 0, 0], (_, axis) => (ranges[axis][0] + ranges[axis][1]) / 2);
  return {
    rotation,
    target: multiplyVectorMatrix(viewCenter, rotation),
    center: getRectangleCenter(frame),
    scale: FILL_FRACTION * Math.min(frame.width / width, frame.height / height),
  };
}

/** Returns the greatest scale at which no point reaches `obstacle`, a rectangle in a corner of the frame. */
function findUnobstructedScale(camera: Camera, { pointSets, padding }: FitContent, obstacle: ScreenRectangle): number {
  const obstacleCenter = getRectangleCenter(obstacle);
  const offsetX = obstacleCenter.x - camera.center.x;
  const offsetY = obstacleCenter.y - camera.center.y;
  const gapX = Math.abs(offsetX) - obstacle.width / 2;
  const gapY = Math.abs(offsetY) - obstacle.height / 2;
  const towardX = scaleVector(camera.rotation[0], Math.sign(offsetX));
  const towardY = scaleVector(camera.rotation[1], -Math.sign(offsetY));
  const originX = computeDotProduct(towardX, camera.target) - padding;
  const originY = computeDotProduct(towardY, camera.target) - padding;
  let scale = Infinity;
  for (const points of pointSets) {
    for (let index = 0, length = points.length; index < length; index += 3) {
      const x = points[index];
      const y = points[index + 1];
      const z = points[index + 2];
      const distanceX = towardX[0] * x + towardX[1] * y + towardX[2] * z - originX;
      const distanceY = towardY[0] * x + towardY[1] * y + towardY[2] * z - originY;
      if (distanceX > 0 && distanceY > 0) scale = Math.min(scale, Math.max(gapX / distanceX, gapY / distanceY));
    }
  }
  return scale;
}

/** Zooms a fitted camera out until `content` clears `obstacles`, the controls in the corners of the frame. */
export function clearObstacles(camera: Camera, content: FitContent, obstacles: readonly ScreenRectangle[]): Camera {
  const scale = Math.min(
    camera.scale,
    ...obstacles.map((obstacle) => findUnobstructedScale(camera, content, obstacle)),
  );
  return { ...camera, scale: Math.max(scale, MIN_CLEARANCE_RATIO * camera.scale) };
}

/** Returns the least and greatest scale of a pinch. Any part of large content can be brought as close as small content. */
export function getScaleLimits(fittedScale: number, content: FitContent, frame: ScreenRectangle): [number, number] {
  const detailScale = content.minimumExtent ? Math.min(frame.width, frame.height) / content.minimumExtent : 0;
  return [MIN_ZOOM * fittedScale, MAX_ZOOM * Math.max(fittedScale, detailScale)];
}

/** Projects single atoms, lines and faces. */
import { projectPoint, type Camera, type ProjectedPoint } from '../../camera/camera';
import { multiplyMatrixVector } from '../../geometry/matrix';
import {
  computeCrossProduct,
  computeDotProduct,
  normalizeVector,
  subtractVectors,
  type Vector3,
} from '../../geometry/vector';
import { BLACK, formatColor, mixColors } from '../colors';
import type { DepthShape } from './types';

/** In view coordinates: from the upper left, as in the viewport. */
const LIGHT_DIRECTION = normalizeVector([-0.5, 0.65, 0.6]);
/** Few shades, so that faces join into few paths. */
const SHADE_COUNT = 3;
const DARKEST_SHADE = 0.5;

function formatPoint({ x, y }: ProjectedPoint): string {
  return `${Math.round(x)} ${Math.round(y)}`;
}

export function projectSphere(camera: Camera, center: Vector3, radius: number, color: number): DepthShape {
  const { x, y, depth } = projectPoint(camera, center);
  const [roundedX, roundedY, roundedRadius] = [x, y, radius * camera.scale].map(Math.round);
  return {
    depth,
    shape: { kind: 'sphere', color: formatColor(color), x: roundedX, y: roundedY, radius: roundedRadius },
  };
}

/** `radius` is in thumbnail units. */
export function projectDot(camera: Camera, center: Vector3, radius: number, color: number): DepthShape {
  const point = projectPoint(camera, center);
  // A segment of no length gets no round cap on Android.
  const path = `M${formatPoint(point)}h.1`;
  return { depth: point.depth, shape: { kind: 'dots', color: formatColor(color), path, radius: Math.round(radius) } };
}

/** `width` is in thumbnail units. */
export function projectLine(camera: Camera, start: Vector3, end: Vector3, width: number, color: number): DepthShape {
  const first = projectPoint(camera, start);
  const second = projectPoint(camera, end);
  const path = `M${formatPoint(first)} ${formatPoint(second)}`;
  return {
    depth: (first.depth + second.depth) / 2,
    shape: { kind: 'lines', color: formatColor(color), path, width: Math.round(width * 2) / 2 },
  };
}

/** Returns null for a triangle that faces away. */
export function projectFace(camera: Camera, vertices: readonly Vector3[], color: number): DepthShape | null {
  const [first, second, third] = vertices;
  const product = computeCrossProduct(subtractVectors(second, first), subtractVectors(third, first));
  const normal = multiplyMatrixVector(camera.rotation, normalizeVector(product));
  if (!(normal[2] > 0)) return null;
  const darkness = 1 - Math.max(computeDotProduct(normal, LIGHT_DIRECTION), 0);
  const shade = (DARKEST_SHADE * Math.round(darkness * SHADE_COUNT)) / SHADE_COUNT;
  const points = vertices.map((vertex) => projectPoint(camera, vertex));
  return {
    depth: (points[0].depth + points[1].depth + points[2].depth) / 3,
    shape: {
      kind: 'faces',
      color: formatColor(mixColors(color, BLACK, shade)),
      path: `M${points.map(formatPoint).join(' ')}z`,
    },
  };
}

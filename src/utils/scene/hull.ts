/**
 * The convex hull of a coordination shell. With so few points, testing every triple is many times faster on Hermes than
 * a general hull library, and it handles flat shells, which those reject.
 */

/** Indices into the points. */
export interface Hull {
  /** Three for each triangle, counterclockwise when seen from outside. A flat shell has one side. */
  readonly triangles: readonly number[];
  /** Two for each edge. The diagonals of a flat face are not edges. */
  readonly edges: readonly number[];
}

/** Points within this distance of a face belong to it. */
const COPLANAR_TOLERANCE_ANGSTROM = 0.02;
/** In Å²: a triple with a shorter cross product is collinear. */
const MIN_NORMAL_LENGTH = 0.05;

/** Orders the points of a face counterclockwise about the normal. */
function sortFace(points: Float64Array, face: number[], normalX: number, normalY: number, normalZ: number): number[] {
  const [centerX, centerY, centerZ] = [0, 1, 2].map(
    (axis) => face.reduce((sum, point) => sum + points[3 * point + axis], 0) / face.length,
  );
  const ux = points[3 * face[0]] - centerX;
  const uy = points[3 * face[0] + 1] - centerY;
  const uz = points[3 * face[0] + 2] - centerZ;
  const getAngle = (point: number): number => {
    const x = points[3 * point] - centerX;
    const y = points[3 * point + 1] - centerY;
    const z = points[3 * point + 2] - centerZ;
    const sine = normalX * (uy * z - uz * y) + normalY * (uz * x - ux * z) + normalZ * (ux * y - uy * x);
    return Math.atan2(sine, ux * x + uy * y + uz * z);
  };
  return face.sort((first, second) => getAngle(first) - getAngle(second));
}

/** Returns the face through points i, j and k, counterclockwise, or null if their plane has points on both sides. */
function findFace(points: Float64Array, pointCount: number, i: number, j: number, k: number): number[] | null {
  const x = points[3 * i];
  const y = points[3 * i + 1];
  const z = points[3 * i + 2];
  const ux = points[3 * j] - x;
  const uy = points[3 * j + 1] - y;
  const uz = points[3 * j + 2] - z;
  const vx = points[3 * k] - x;
  const vy = points[3 * k + 1] - y;
  const vz = points[3 * k + 2] - z;
  const nx = uy * vz - uz * vy;
  const ny = uz * vx - ux * vz;
  const nz = ux * vy - uy * vx;
  const squaredLength = nx * nx + ny * ny + nz * nz;
  if (squaredLength < MIN_NORMAL_LENGTH * MIN_NORMAL_LENGTH) return null;
  const squaredTolerance = COPLANAR_TOLERANCE_ANGSTROM * COPLANAR_TOLERANCE_ANGSTROM * squaredLength;

  let side = 0;
  let face: number[] | null = null;
  for (let point = 0; point < pointCount; point++) {
    if (point === i || point === j || point === k) continue;
    const start = 3 * point;
    const height = nx * (points[start] - x) + ny * (points[start + 1] - y) + nz * (points[start + 2] - z);
    if (height * height <= squaredTolerance) face = (face ?? [i, j, k]).concat(point);
    else if (side * height < 0) return null;
    else side = height;
  }
  if (!face) return side > 0 ? [i, k, j] : [i, j, k];
  const scale = (side > 0 ? -1 : 1) / Math.sqrt(squaredLength);
  return sortFace(points, face, scale * nx, scale * ny, scale * nz);
}

/** `points` is a flat x, y, z array of at most 30 points. */
export function computeHull(points: Float64Array, pointCount: number): Hull {
  const triangles: number[] = [];
  const edges: number[] = [];
  let cornerCount = 0;
  let endCount = 0;
  /** By point: a bit for each higher point that it has an edge to. */
  const edgeMasks: number[] = [];
  /** For each face with more than three points: a bit for each of them. */
  const polygonMasks: number[] = [];

  const addFace = (face: readonly number[]): void => {
    const { length } = face;
    if (length > 3) polygonMasks.push(face.reduce((mask, point) => mask | (1 << point), 0));
    for (let corner = 0, start = face[length - 1]; corner < length; start = face[corner++]) {
      const end = face[corner];
      if (corner >= 2) {
        triangles[cornerCount++] = face[0];
        triangles[cornerCount++] = start;
        triangles[cornerCount++] = end;
      }
      const low = start < end ? start : end;
      const bit = 1 << (start + end - low);
      if ((edgeMasks[low] & bit) !== 0) continue;
      edgeMasks[low] |= bit;
      edges[endCount++] = start;
      edges[endCount++] = end;
    }
  };
  const isInPolygon = (mask: number): boolean => polygonMasks.some((polygonMask) => (polygonMask & mask) === mask);

  for (let i = 0; i < pointCount; i++) edgeMasks[i] = 0;
  for (let i = 0; i < pointCount; i++) {
    for (let j = i + 1; j < pointCount; j++) {
      for (let k = j + 1; k < pointCount; k++) {
        if (polygonMasks.length > 0 && isInPolygon((1 << i) | (1 << j) | (1 << k))) continue;
        const face = findFace(points, pointCount, i, j, k);
        if (face) addFace(face);
      }
    }
  }
  return { triangles, edges };
}

/** Whether `hull`, which has `pointCount` points and was computed for other ones, is also the hull of `points`. */
export function isHullOf({ triangles, edges }: Hull, points: Float64Array, pointCount: number): boolean {
  // By Euler's formula, this many edges mean that every point is a corner and every face a triangle.
  if (edges.length !== 2 * (3 * pointCount - 6) || triangles.length !== 3 * (2 * pointCount - 4)) return false;
  for (let corner = 0; corner < triangles.length; corner += 3) {
    const second = triangles[corner + 1];
    const face = findFace(points, pointCount, triangles[corner], second, triangles[corner + 2]);
    if (face?.length !== 3 || face[1] !== second) return false;
  }
  return true;
}

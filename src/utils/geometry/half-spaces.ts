/** Convex polygons and polyhedra from half-spaces n · r ≤ d, by Sutherland–Hodgman clipping. */
import {
  addVectors,
  computeCrossProduct,
  computeDistance,
  computeDotProduct,
  findPerpendicular,
  scaleVector,
  subtractVectors,
  type Vector3,
} from './vector';

export interface HalfSpace {
  /** Of unit length, pointing outward. */
  readonly normal: Vector3;
  readonly offset: number;
}

export interface PolyhedronFace {
  /** Into the list of half-spaces. */
  readonly halfSpaceIndex: number;
  /** Counterclockwise when seen from outside. */
  readonly vertices: readonly Vector3[];
}

/** Points closer than this fraction of the extent coincide. */
const RELATIVE_TOLERANCE = 1e-9;

function clipPolygon(vertices: Vector3[], { normal, offset }: HalfSpace, tolerance: number): Vector3[] {
  const heights = vertices.map((vertex) => computeDotProduct(normal, vertex) - offset);
  if (heights.every((height) => height <= tolerance)) return vertices;
  const clipped: Vector3[] = [];
  vertices.forEach((vertex, index) => {
    const nextIndex = (index + 1) % vertices.length;
    const height = heights[index];
    const nextHeight = heights[nextIndex];
    if (height <= tolerance) clipped.push(vertex);
    if (Math.min(height, nextHeight) < -tolerance && Math.max(height, nextHeight) > tolerance) {
      const edge = subtractVectors(vertices[nextIndex], vertex);
      clipped.push(addVectors(vertex, scaleVector(edge, height / (height - nextHeight))));
    }
  });
  return clipped;
}

/**
 * Returns the part of the boundary of `plane` that lies in all of `bounds`, counterclockwise about its normal, or no
 * vertices if that has no area. Where `bounds` leave it open, it ends at least `extent` from the origin.
 */
export function clipPlane(plane: HalfSpace, bounds: readonly HalfSpace[], extent: number): Vector3[] {
  const tolerance = RELATIVE_TOLERANCE * extent;
  const center = scaleVector(plane.normal, plane.offset);
  const u = scaleVector(findPerpendicular(plane.normal), Math.SQRT2 * extent);
  const v = computeCrossProduct(plane.normal, u);
  let vertices = [u, v, scaleVector(u, -1), scaleVector(v, -1)].map((corner) => addVectors(center, corner));
  for (const bound of bounds) {
    vertices = clipPolygon(vertices, bound, tolerance);
    if (vertices.length < 3) return [];
  }
  const distinctVertices = vertices.filter(
    (vertex, index) => computeDistance(vertex, vertices[(index + 1) % vertices.length]) > 10 * tolerance,
  );
  return distinctVertices.length < 3 ? [] : distinctVertices;
}

/**
 * Returns the faces of the intersection of distinct half-spaces. One that touches only an edge or a vertex has no face.
 * `extent` must exceed the distance of every vertex from the origin.
 */
export function intersectHalfSpaces(halfSpaces: readonly HalfSpace[], extent: number): PolyhedronFace[] {
  // The nearest planes cut the most, which ends the clipping of an absent face early.
  const bounds = [...halfSpaces].sort((first, second) => first.offset - second.offset);
  return halfSpaces
    .map((halfSpace, halfSpaceIndex) => ({ halfSpaceIndex, vertices: clipPlane(halfSpace, bounds, extent) }))
    .filter((face) => face.vertices.length > 0);
}

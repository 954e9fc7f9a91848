/**
 * The net of a surface's exposed atoms, seen from above. Two atoms are joined unless they subtend about a right angle
 * or more at a third (the Gabriel graph), so a square has no diagonals and a hexagon no chords. Edges give the bridge sites
 * and faces the hollow sites.
 */
import {
  addVectors,
  computeAngleDegrees,
  computeCentroid,
  computeCrossProduct,
  computeLength,
  subtractVectors,
  ZERO_VECTOR,
  type Vector3,
} from '../geometry/vector';
import type { LateralNeighbor } from './lateral-neighbors';

export interface NetCorner {
  readonly index: number;
  /** From the first corner to this one. */
  readonly vector: Vector3;
}

/** Between the 70.5° at which bcc(110) has its long bridge and the 90° of a square. */
const MAX_OPPOSITE_ANGLE_DEGREES = 80;
const MAX_FACE_CORNER_COUNT = 12;
/** Lengths in Å and areas in Å² below this are zero. */
const TOLERANCE = 1e-6;

function projectToPlane([x, y]: Vector3): Vector3 {
  return [x, y, 0];
}

/** Returns the edges of each atom in counterclockwise order. */
export function listNetEdges(neighbors: readonly (readonly LateralNeighbor[])[]): LateralNeighbor[][] {
  const getAzimuth = ({ vector }: LateralNeighbor): number => Math.atan2(vector[1], vector[0]);
  return neighbors.map((candidates) =>
    candidates
      .filter((edge) =>
        candidates.every(
          (other) =>
            other === edge ||
            computeAngleDegrees(
              projectToPlane(other.vector),
              projectToPlane(subtractVectors(other.vector, edge.vector)),
            ) < MAX_OPPOSITE_ANGLE_DEGREES,
        ),
      )
      .sort((first, second) => getAzimuth(first) - getAzimuth(second)),
  );
}

/** Each edge once, as its two corners. */
export function listEdgeCorners(edges: readonly (readonly LateralNeighbor[])[]): NetCorner[][] {
  const isForward = ([x, y]: Vector3): boolean => (Math.abs(x) > TOLERANCE ? x > 0 : y > 0);
  return edges.flatMap((atomEdges, index) =>
    atomEdges.filter(({ vector }) => isForward(vector)).map((edge) => [{ index, vector: ZERO_VECTOR }, edge]),
  );
}

/** Each closed face once, counterclockwise. The outside of a finite net runs clockwise and is left out. */
export function listFaceCorners(edges: readonly (readonly LateralNeighbor[])[]): NetCorner[][] {
  const visitedEdges = new Set<LateralNeighbor>();

  function findNextEdge({ index, vector }: LateralNeighbor): LateralNeighbor | undefined {
    const atomEdges = edges[index];
    const reverseIndex = atomEdges.findIndex((edge) => computeLength(addVectors(edge.vector, vector)) < TOLERANCE);
    return reverseIndex < 0 ? undefined : atomEdges[(reverseIndex + atomEdges.length - 1) % atomEdges.length];
  }

  function traceFace(startIndex: number, startEdge: LateralNeighbor): NetCorner[] | null {
    const corners: NetCorner[] = [];
    let corner: NetCorner = { index: startIndex, vector: ZERO_VECTOR };
    let doubleArea = 0;
    for (
      let edge: LateralNeighbor | undefined = startEdge;
      edge && !visitedEdges.has(edge);
      edge = findNextEdge(edge)
    ) {
      visitedEdges.add(edge);
      corners.push(corner);
      doubleArea += computeCrossProduct(corner.vector, edge.vector)[2];
      corner = { index: edge.index, vector: addVectors(corner.vector, edge.vector) };
    }
    const isClosed = computeLength(corner.vector) < TOLERANCE;
    return isClosed && doubleArea > TOLERANCE && corners.length <= MAX_FACE_CORNER_COUNT ? corners : null;
  }

  return edges.flatMap((atomEdges, index) =>
    atomEdges.map((edge) => traceFace(index, edge)).filter((corners) => corners !== null),
  );
}

/** From the first corner: the circumcenter of a triangle, which is as far from each atom, and otherwise the centroid. */
export function computeSiteCenter(corners: readonly NetCorner[]): Vector3 {
  const centroid = computeCentroid(corners.map(({ vector }) => vector));
  if (corners.length !== 3) return centroid;
  const [[ux, uy], [vx, vy]] = [corners[1].vector, corners[2].vector];
  const [uu, vv, determinant] = [ux * ux + uy * uy, vx * vx + vy * vy, 2 * (ux * vy - uy * vx)];
  return [(vy * uu - uy * vv) / determinant, (ux * vv - vx * uu) / determinant, centroid[2]];
}

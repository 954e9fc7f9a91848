/**
 * The first Brillouin zone, as the Wigner–Seitz cell of the reciprocal lattice of the standard primitive cell, with
 * the band path of Hinuma et al., Comput. Mater. Sci. 128, 140 (2017). Wave vectors include 2π and are in 1/Å.
 */
import {
  buildCellVectors,
  computeCellParameters,
  computeCellVolume,
  computeReciprocalVectors,
} from '../../geometry/cell';
import { intersectHalfSpaces } from '../../geometry/half-spaces';
import {
  multiplyMatrices,
  multiplyVectorMatrix,
  readMatrix,
  scaleMatrix,
  transposeMatrix,
  type Matrix3,
} from '../../geometry/matrix';
import {
  computeDistance,
  computeLength,
  normalizeVector,
  RADIANS_PER_DEGREE,
  type Vector3,
} from '../../geometry/vector';
import type { Crystal } from '../../structure/types';
import { findSymmetry } from '../../symmetry/find-symmetry';
import { findReducedBasis, NEAREST_LATTICE_POINTS } from '../../symmetry/lattice-basis';
import { getSetting } from '../../symmetry/space-groups';
import { buildStandardCell } from '../../symmetry/standard-cells';
import bandPaths from '../../tables/brillouin-zone-paths.json';
import { findExtendedBravaisType, type ExtendedBravaisType } from './bravais-type';
import { evaluateExpression } from './expression';
import { findStandardAxes } from './standard-axes';

export interface SpecialPoint {
  /** As the table spells it, such as "GAMMA" or "X_1". */
  readonly label: string;
  /** In the reciprocal basis of the primitive cell. */
  readonly fractional: Vector3;
  readonly cartesian: Vector3;
}

interface ZoneFace {
  readonly normal: Vector3;
  /** Counterclockwise when seen from outside. */
  readonly vertexIndices: readonly number[];
}

export interface BrillouinZone {
  readonly bravaisType: ExtendedBravaisType;
  readonly hallNumber: number;
  /** The cell that the fractional coordinates refer to. */
  readonly primitiveCell: Crystal;
  readonly reciprocalVectors: Matrix3;
  /** In 1/Å³. */
  readonly volume: number;
  readonly vertices: readonly Vector3[];
  readonly faces: readonly ZoneFace[];
  readonly points: readonly SpecialPoint[];
  /** The labels at the two ends of each segment. */
  readonly path: readonly (readonly string[])[];
}

/** Vertices closer than this fraction of the zone's extent coincide. */
const VERTEX_TOLERANCE = 1e-8;

/** Only the 26 nearest points of a reduced basis can contribute a face. */
function buildWignerSeitzCell(vectors: Matrix3): Pick<BrillouinZone, 'vertices' | 'faces'> {
  const reducedVectors = multiplyMatrices(findReducedBasis(vectors), vectors);
  const extent = reducedVectors.reduce((sum, vector) => sum + computeLength(vector), 0);
  const halfSpaces = NEAREST_LATTICE_POINTS.filter((point) => point.some((index) => index !== 0))
    .map((point) => multiplyVectorMatrix(point, reducedVectors))
    .map((vector) => ({ normal: normalizeVector(vector), offset: computeLength(vector) / 2 }));
  const vertices: Vector3[] = [];
  const getVertexIndex = (vertex: Vector3): number => {
    const index = vertices.findIndex((other) => computeDistance(vertex, other) < VERTEX_TOLERANCE * extent);
    return index >= 0 ? index : vertices.push(vertex) - 1;
  };
  const faces = intersectHalfSpaces(halfSpaces, extent).map((face) => ({
    normal: halfSpaces[face.halfSpaceIndex].normal,
    vertexIndices: face.vertices.map(getVertexIndex),
  }));
  return { vertices, faces };
}

function evaluatePoints(bravaisType: ExtendedBravaisType, conventionalVectors: Matrix3): [string, Vector3][] {
  const { a, b, c, beta } = computeCellParameters(conventionalVectors);
  const betaRadians = beta * RADIANS_PER_DEGREE;
  const variables: Record<string, number> = { a, b, c, cosbeta: Math.cos(betaRadians), sinbeta: Math.sin(betaRadians) };
  const { parameters, points } = bandPaths[bravaisType];
  for (const [name, expression] of parameters) variables[name] = evaluateExpression(expression, variables);
  return Object.entries(points).map(([label, expressions]) => {
    const [k1, k2, k3] = expressions.map((expression) => evaluateExpression(expression, variables));
    return [label, [k1, k2, k3]];
  });
}

/** Primitive vectors = the result · conventional vectors. */
function getPrimitiveMatrix(bravaisType: ExtendedBravaisType): Matrix3 {
  const { primitiveMatrix, primitiveDenominator } = bandPaths[bravaisType];
  return transposeMatrix(scaleMatrix(readMatrix(primitiveMatrix.flat()), 1 / primitiveDenominator));
}

export function computeBrillouinZone(crystal: Crystal): BrillouinZone {
  const dataset = findSymmetry(crystal);
  const setting = getSetting(dataset.hallNumber);
  const conventionalVectors = buildCellVectors(dataset.conventionalParameters);
  const standardAxes = findStandardAxes(conventionalVectors, setting);
  const standardVectors = multiplyMatrices(standardAxes, conventionalVectors);
  const bravaisType = findExtendedBravaisType(standardVectors, setting);
  const primitiveCell = buildStandardCell(
    crystal,
    dataset,
    multiplyMatrices(getPrimitiveMatrix(bravaisType), standardAxes),
  );
  const reciprocalVectors = scaleMatrix(computeReciprocalVectors(primitiveCell.lattice.vectors), 2 * Math.PI);
  return {
    bravaisType,
    hallNumber: dataset.hallNumber,
    primitiveCell,
    reciprocalVectors,
    volume: computeCellVolume(reciprocalVectors),
    ...buildWignerSeitzCell(reciprocalVectors),
    points: evaluatePoints(bravaisType, standardVectors).map(([label, fractional]) => ({
      label,
      fractional,
      cartesian: multiplyVectorMatrix(fractional, reciprocalVectors),
    })),
    path: bandPaths[bravaisType].path,
  };
}

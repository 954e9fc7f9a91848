/**
 * Identifies the group of a primitive cell with many sites, such as a supercell with a defect. moyo's own search is
 * quadratic there, so the operations are found here, and moyo names the group from a small cell that has the same ones.
 */
import {
  addVectors,
  mapVector,
  readVector,
  scaleVector,
  subtractVectors,
  ZERO_VECTOR,
  type Vector3,
} from '../geometry/vector';
import { listLatticeRotations } from './lattice-basis';
import { identifyGroup, type GroupIdentification } from './moyo';
import { applyOperation, type SymmetryOperation } from './operation';
import { createOperationMatcher, findOperation, listPivotSites } from './operation-matcher';
import type { TypedCell } from './site-locator';

/** Points in general position. Their orbits, as different types, have no symmetry beyond the one that made them. */
const GENERAL_POINTS: readonly Vector3[] = [
  [0.0713, 0.1931, 0.3577],
  [0.4139, 0.0467, 0.1709],
  [0.2281, 0.3923, 0.0593],
];

/** Fits the translation to all sites. Fitted operations compose exactly, whatever the noise in the positions. */
function fitTranslation({ positions }: TypedCell, operation: SymmetryOperation, images: Int32Array): SymmetryOperation {
  const residualSum = images.reduce((sum, image, site) => {
    const offset = subtractVectors(
      readVector(positions, image),
      applyOperation(operation, readVector(positions, site)),
    );
    return addVectors(
      sum,
      mapVector(offset, (value) => value - Math.round(value)),
    );
  }, ZERO_VECTOR);
  return { ...operation, translation: addVectors(operation.translation, scaleVector(residualSum, 1 / images.length)) };
}

export function identifyLargeCellGroup(cell: TypedCell, toleranceAngstrom: number): GroupIdentification | null {
  const matchOperation = createOperationMatcher(cell, toleranceAngstrom);
  const pivotSites = listPivotSites(cell);
  const matches = listLatticeRotations(cell.vectors, toleranceAngstrom).flatMap(
    (rotation) => findOperation(cell, matchOperation, rotation, pivotSites[0], pivotSites) ?? [],
  );
  const operations = matches.map(({ operation, images }) => fitTranslation(cell, operation, images));
  const identification = identifyGroup(
    {
      vectors: cell.vectors,
      positions: Float64Array.from(
        GENERAL_POINTS.flatMap((point) => operations.flatMap((operation) => applyOperation(operation, point))),
      ),
      types: Int32Array.from(GENERAL_POINTS.flatMap((_, type) => operations.map(() => type))),
    },
    toleranceAngstrom,
  );
  const representatives = Array.from(cell.types, (_, site) => Math.min(...matches.map(({ images }) => images[site])));
  return identification && { ...identification, representatives };
}

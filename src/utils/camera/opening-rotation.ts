import { computeCellHeights, computeReciprocalVectors } from '../geometry/cell';
import type { Matrix3 } from '../geometry/matrix';
import { computeDotProduct, readVector } from '../geometry/vector';
import { createMoleculeRotation } from './molecule-orientation';
import { createAxisRotation, createObliqueRotation } from './orientation';

const MAX_SHEET_THICKNESS_ANGSTROM = 1;
const MIN_SHEET_SPACING_ANGSTROM = 6;
const MIN_SHEET_ATOM_COUNT = 4;

/** Whether the atoms form one flat sheet parallel to ab, such as graphene, with vacuum between its images. */
function isSheet(vectors: Matrix3, atomCenters: ArrayLike<number>): boolean {
  const spacing = computeCellHeights(vectors)[2];
  const atomCount = atomCenters.length / 3;
  if (spacing < MIN_SHEET_SPACING_ANGSTROM || atomCount < MIN_SHEET_ATOM_COUNT) return false;
  const reciprocal = computeReciprocalVectors(vectors)[2];
  const getHeight = (atomIndex: number): number => computeDotProduct(readVector(atomCenters, atomIndex), reciprocal);
  const sheetHeight = getHeight(0);
  for (let atomIndex = 1; atomIndex < atomCount; atomIndex++) {
    const difference = getHeight(atomIndex) - sheetHeight;
    if (Math.abs(difference - Math.round(difference)) * spacing > MAX_SHEET_THICKNESS_ANGSTROM) return false;
  }
  return true;
}

/** Returns the view that a structure opens in: oblique for a crystal, and face-on for a molecule or a single sheet. */
export function createOpeningRotation(vectors: Matrix3 | null, atomCenters: ArrayLike<number>): Matrix3 {
  if (!vectors) return createMoleculeRotation(atomCenters);
  return isSheet(vectors, atomCenters) ? createAxisRotation(vectors, 2) : createObliqueRotation(vectors);
}

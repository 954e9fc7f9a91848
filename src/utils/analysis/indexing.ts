/** Finds the conventional cell that indices refer to, and the symmetry that groups reflections into families. */
import { hasErrorCode } from '../errors';
import { IDENTITY_MATRIX, invertMatrix, multiplyMatrices, transposeMatrix, type Matrix3 } from '../geometry/matrix';
import type { Crystal } from '../structure/types';
import { canFindSymmetry, findSymmetry } from '../symmetry/find-symmetry';
import { isUniformScale } from '../symmetry/index-matrix';
import { parseOperation } from '../symmetry/operation';
import { getSetting } from '../symmetry/space-groups';

export interface Indexing {
  /** Conventional hkl = `toConventional` · hkl of the given cell. */
  readonly toConventional: Matrix3;
  /** Whether the given cell is the conventional one. */
  readonly isCellConventional: boolean;
  /** The point group, acting on conventional hkl as columns. */
  readonly rotations: readonly Matrix3[];
}

function listIndexRotations(hallNumber: number): Matrix3[] {
  return getSetting(hallNumber).operations.map((operation) => transposeMatrix(parseOperation(operation).rotation));
}

/** Takes the cell as it is, with the group that the project shows. */
function getOwnIndexing({ lattice }: Crystal): Indexing {
  return {
    toConventional: IDENTITY_MATRIX,
    isCellConventional: true,
    rotations: listIndexRotations(lattice.hallNumber),
  };
}

function searchIndexing(crystal: Crystal): Indexing {
  const { hallNumber, conventionalMatrix, indexMatrix } = findSymmetry(crystal);
  const toStandard = multiplyMatrices(conventionalMatrix, invertMatrix(indexMatrix));
  return {
    toConventional: indexMatrix,
    isCellConventional: isUniformScale(indexMatrix, 1),
    rotations: listIndexRotations(hallNumber).map((rotation) =>
      multiplyMatrices(invertMatrix(toStandard), multiplyMatrices(rotation, toStandard)),
    ),
  };
}

/** A crystal with no consistent space group, such as one with overlapping sites, is indexed in its own cell. */
export function findIndexing(crystal: Crystal): Indexing {
  if (!canFindSymmetry()) return getOwnIndexing(crystal);
  try {
    return searchIndexing(crystal);
  } catch (error) {
    if (hasErrorCode(error, 'symmetry-not-found')) return getOwnIndexing(crystal);
    throw error;
  }
}

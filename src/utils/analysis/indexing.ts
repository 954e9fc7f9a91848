/** Finds the conventional cell that indices refer to, and the symmetry that groups reflections into families. */
import { hasErrorCode } from '../errors';
import { computeCellParameters } from '../geometry/cell';
import {
  computeDeterminant,
  IDENTITY_MATRIX,
  invertMatrix,
  multiplyMatrices,
  transposeMatrix,
  type Matrix3,
} from '../geometry/matrix';
import type { Crystal } from '../structure/types';
import { findSystemConstraints } from '../symmetry/crystal-system';
import { findSymmetry } from '../symmetry/find-symmetry';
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
  const { hallNumber, conventionalMatrix } = findSymmetry(crystal);
  const { crystalSystem } = getSetting(hallNumber);
  const rotations = listIndexRotations(hallNumber);
  // A cell in another setting of its group, such as Pbnm or P2₁/n, keeps the indices under which it was published.
  const isCellConventional =
    Math.abs(Math.abs(computeDeterminant(conventionalMatrix)) - 1) < 1e-6 &&
    findSystemConstraints(computeCellParameters(crystal.lattice.vectors), crystalSystem) !== undefined;
  if (!isCellConventional) return { toConventional: conventionalMatrix, isCellConventional, rotations };
  const fromStandard = invertMatrix(conventionalMatrix);
  return {
    toConventional: IDENTITY_MATRIX,
    isCellConventional,
    rotations: rotations.map((rotation) =>
      multiplyMatrices(fromStandard, multiplyMatrices(rotation, conventionalMatrix)),
    ),
  };
}

/** A crystal with no consistent space group, such as one with overlapping sites, is indexed in its own cell. */
export function findIndexing(crystal: Crystal): Indexing {
  // The search needs WebAssembly, which iOS removes in Lockdown Mode.
  if (typeof WebAssembly === 'undefined') return getOwnIndexing(crystal);
  try {
    return searchIndexing(crystal);
  } catch (error) {
    if (hasErrorCode(error, 'symmetry-not-found')) return getOwnIndexing(crystal);
    throw error;
  }
}

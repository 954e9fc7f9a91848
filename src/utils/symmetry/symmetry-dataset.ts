/** The result of the symmetry search, and the standard cells that it describes. None of this needs moyo. */
import { buildCellVectors, type CellParameters } from '../geometry/cell';
import {
  IDENTITY_MATRIX,
  invertMatrix,
  multiplyMatrices,
  multiplyVectorMatrix,
  type Matrix3,
} from '../geometry/matrix';
import type { Vector3 } from '../geometry/vector';
import { createCrystal, createLattice, getSite } from '../structure/structure';
import type { Crystal, Lattice, Site } from '../structure/types';
import { transformOperation } from './lattice-basis';
import { computeOrbit } from './orbit';
import { labelLattice } from './setting-fit';
import { getSetting, listOperations, type SpaceGroupSetting } from './space-groups';

/** One set of equivalent sites. */
export interface WyckoffSite {
  /** One of these sites in the given crystal. */
  readonly siteId: number;
  /** In the conventional cell, in the form that International Tables list first. */
  readonly position: Vector3;
  readonly letter: string;
  /** In the conventional cell. */
  readonly multiplicity: number;
  readonly siteSymmetry: string;
}

export interface SymmetryDataset {
  readonly spaceGroupNumber: number;
  /** The standard setting: unique axis b, hexagonal axes and origin choice 2. */
  readonly hallNumber: number;
  /** Conventional vectors = `conventionalMatrix` · given vectors, so conventional hkl = `conventionalMatrix` · hkl. */
  readonly conventionalMatrix: Matrix3;
  /** hkl on screen = `indexMatrix` · hkl of the given cell. See `findIndexMatrix`. */
  readonly indexMatrix: Matrix3;
  /** Primitive vectors = `primitiveMatrix` · given vectors. */
  readonly primitiveMatrix: Matrix3;
  /** The origin of both cells, in fractional coordinates of the given cell. */
  readonly origin: Vector3;
  /** Exactly as the group requires. */
  readonly conventionalParameters: CellParameters;
  readonly conventionalSiteCount: number;
  readonly primitiveSiteCount: number;
  readonly wyckoffSites: readonly WyckoffSite[];
}

export type StandardCellKind = 'primitive' | 'conventional';

/** By centering letter of a standard setting: primitive vectors = matrix · conventional vectors. */
const CENTERING_MATRICES: Readonly<Record<string, Matrix3>> = {
  P: IDENTITY_MATRIX,
  A: [
    [1, 0, 0],
    [0, 0.5, 0.5],
    [0, -0.5, 0.5],
  ],
  C: [
    [0.5, -0.5, 0],
    [0.5, 0.5, 0],
    [0, 0, 1],
  ],
  I: [
    [-0.5, 0.5, 0.5],
    [0.5, -0.5, 0.5],
    [0.5, 0.5, -0.5],
  ],
  F: [
    [0, 0.5, 0.5],
    [0.5, 0, 0.5],
    [0.5, 0.5, 0],
  ],
  R: [
    [2 / 3, 1 / 3, 1 / 3],
    [-1 / 3, 1 / 3, 1 / 3],
    [-1 / 3, -2 / 3, 1 / 3],
  ],
};

export function getCenteringMatrix({ hmShort }: SpaceGroupSetting): Matrix3 {
  return CENTERING_MATRICES[hmShort[0]];
}

/** Fills the cell `matrix` · the conventional cell. It has no stored bonds or planes, and no partly fixed sites. */
export function buildStandardCell(crystal: Crystal, dataset: SymmetryDataset, matrix: Matrix3): Crystal {
  const setting = getSetting(dataset.hallNumber);
  const conventionalSupercellMatrix = multiplyMatrices(dataset.conventionalMatrix, crystal.lattice.supercellMatrix);
  const lattice: Lattice = {
    ...createLattice(multiplyMatrices(matrix, buildCellVectors(dataset.conventionalParameters))),
    system: setting.crystalSystem,
    hallNumber: setting.hallNumber,
    supercellMatrix: multiplyMatrices(matrix, conventionalSupercellMatrix),
  };
  const operations = listOperations(setting).map((operation) => transformOperation(operation, matrix));
  const fromConventional = invertMatrix(matrix);
  const sites: Site[] = [];
  for (const { siteId, position } of dataset.wyckoffSites) {
    const site = getSite(crystal, siteId);
    for (const image of computeOrbit(multiplyVectorMatrix(position, fromConventional), operations, lattice)) {
      sites.push({ ...site, id: sites.length, position: image, fixedAxes: undefined });
    }
  }
  return createCrystal(lattice, sites);
}

/** Returns the symmetrized conventional cell, right-handed with a along x. */
export function buildConventionalCell(crystal: Crystal, dataset: SymmetryDataset): Crystal {
  return buildStandardCell(crystal, dataset, IDENTITY_MATRIX);
}

/** Returns the symmetrized standard primitive cell, in the orientation of the conventional one. */
export function buildPrimitiveCell(crystal: Crystal, dataset: SymmetryDataset): Crystal {
  if (dataset.primitiveSiteCount === dataset.conventionalSiteCount) return buildConventionalCell(crystal, dataset);
  const matrix = getCenteringMatrix(getSetting(dataset.hallNumber));
  const cell = buildStandardCell(crystal, dataset, matrix);
  return { ...cell, lattice: labelLattice(cell, dataset.spaceGroupNumber) };
}

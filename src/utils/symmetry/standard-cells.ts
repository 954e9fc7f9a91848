/** Builds the conventional and primitive cells that a symmetry dataset describes. None of this needs moyo. */
import { buildCellVectors } from '../geometry/cell';
import {
  IDENTITY_MATRIX,
  invertMatrix,
  multiplyMatrices,
  multiplyVectorMatrix,
  type Matrix3,
} from '../geometry/matrix';
import { createCrystal, createLattice, getSite } from '../structure/structure';
import type { Crystal, Lattice, Site } from '../structure/types';
import { transformOperation } from './lattice-basis';
import { computeOrbit } from './orbit';
import { labelLattice } from './setting-fit';
import { getSetting, listOperations } from './space-groups';
import type { SymmetryDataset } from './symmetry-dataset';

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
  const matrix = CENTERING_MATRICES[getSetting(dataset.hallNumber).hmShort[0]];
  const cell = buildStandardCell(crystal, dataset, matrix);
  return { ...cell, lattice: labelLattice(cell, dataset.spaceGroupNumber) };
}

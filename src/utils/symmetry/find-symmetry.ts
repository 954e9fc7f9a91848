/** The symmetry search: reduce to a primitive cell, identify the group, and assign Wyckoff positions. */
import { DomainError, hasErrorCode } from '../errors';
import { buildCellVectors, computeWrappedDistance, FULL_PERIODICITY, type PeriodicCell } from '../geometry/cell';
import { computeDeterminant, IDENTITY_MATRIX, multiplyMatrices } from '../geometry/matrix';
import type { Vector3 } from '../geometry/vector';
import type { Crystal } from '../structure/types';
import { identifyGroup } from './identify-group';
import { findIndexMatrix } from './index-matrix';
import { listWyckoffPositions, type WyckoffPosition } from './moyo';
import { applyOperation } from './operation';
import { DEFAULT_TOLERANCE_ANGSTROM } from './operation-matcher';
import { computeOrbit } from './orbit';
import { reduceToPrimitive } from './primitive-reduction';
import { labelLattice } from './setting-fit';
import { getSetting, listOperations, P1_GROUP_NUMBER } from './space-groups';
import { createSiteSymmetrizer, symmetrizeCell } from './symmetrize';
import type { SymmetryDataset, WyckoffSite } from './symmetry-dataset';
import { changeBasis, createTypedCell, type TypedCell } from './typed-cell';

/** Near the tolerance, the operations that fit may not form a group. The search then repeats with a smaller one. */
const TOLERANCE_FACTORS = [1, 0.8, 0.6, 0.4, 0.2, 0.05, 0.01];
/** In tolerances: how far from a site's image the equivalent site may lie. */
const IMAGE_RADIUS_FACTOR = 4;
const SPECIAL_POSITION_TOLERANCE_ANGSTROM = 1e-3;

function assignWyckoffPosition(
  orbit: readonly Vector3[],
  wyckoffPositions: readonly WyckoffPosition[],
  cell: PeriodicCell,
): Omit<WyckoffSite, 'siteId'> | undefined {
  for (const { projection, letter, multiplicity, siteSymmetry } of wyckoffPositions) {
    if (multiplicity !== orbit.length) continue;
    const position = orbit.find(
      (point) =>
        computeWrappedDistance(applyOperation(projection, point), point, cell) < SPECIAL_POSITION_TOLERANCE_ANGSTROM,
    );
    if (position) return { position, letter, multiplicity, siteSymmetry };
  }
  return undefined;
}

/** Returns null unless the group's orbits account for exactly the sites of the crystal. */
function searchAtTolerance(crystal: Crystal, givenCell: TypedCell, toleranceAngstrom: number): SymmetryDataset | null {
  const reduced = reduceToPrimitive(givenCell, toleranceAngstrom);
  if (!reduced) return null;
  const reducedSiteCount = reduced.cell.types.length;
  const group = identifyGroup(reduced, toleranceAngstrom);
  if (!group) return null;

  const setting = getSetting(group.hallNumber);
  const operations = listOperations(setting);
  const wyckoffPositions = listWyckoffPositions(group.hallNumber);
  const parameters = symmetrizeCell(multiplyMatrices(group.conventionalMatrix, reduced.cell.vectors), setting);
  const conventionalCell = { vectors: buildCellVectors(parameters), periodicity: FULL_PERIODICITY };
  const symmetrizeSite = createSiteSymmetrizer(
    changeBasis(reduced.cell, IDENTITY_MATRIX, group.origin),
    group.conventionalMatrix,
    operations,
    IMAGE_RADIUS_FACTOR * toleranceAngstrom,
  );
  const wyckoffSites = [...new Set(group.representatives)].flatMap((site) => {
    const orbit = computeOrbit(symmetrizeSite(site), operations, conventionalCell);
    const wyckoffPosition = assignWyckoffPosition(orbit, wyckoffPositions, conventionalCell);
    return wyckoffPosition ? { ...wyckoffPosition, siteId: crystal.sites[reduced.sourceIndices[site]].id } : [];
  });
  const siteCount = wyckoffSites.reduce((sum, { multiplicity }) => sum + multiplicity, 0);
  if (siteCount !== Math.round(reducedSiteCount * computeDeterminant(group.conventionalMatrix))) return null;

  const conventionalMatrix = multiplyMatrices(group.conventionalMatrix, reduced.matrix);
  return {
    spaceGroupNumber: setting.number,
    hallNumber: setting.hallNumber,
    conventionalMatrix,
    indexMatrix: findIndexMatrix(crystal.lattice.vectors, conventionalMatrix, setting.crystalSystem),
    conventionalParameters: parameters,
    conventionalSiteCount: siteCount,
    primitiveSiteCount: siteCount / setting.centering.length,
    wyckoffSites,
  };
}

/** The search needs WebAssembly, which iOS removes in Lockdown Mode. */
export function canFindSymmetry(): boolean {
  return typeof WebAssembly !== 'undefined';
}

/** Finds the space group from the sites alone. Every axis counts as periodic. */
export function findSymmetry(crystal: Crystal, toleranceAngstrom = DEFAULT_TOLERANCE_ANGSTROM): SymmetryDataset {
  if (crystal.sites.length === 0) throw new DomainError('symmetry-needs-sites', 'crystal has no sites');
  const givenCell = createTypedCell(crystal.lattice.vectors, crystal.sites);
  for (const factor of TOLERANCE_FACTORS) {
    const dataset = searchAtTolerance(crystal, givenCell, factor * toleranceAngstrom);
    if (dataset) return dataset;
  }
  throw new DomainError(
    'symmetry-not-found',
    `no consistent space group at toleranceAngstrom ${toleranceAngstrom} or below; sites may overlap`,
  );
}

/** Sets the space group and crystal system of a crystal from its sites. No site moves, and the cell stays. */
export function labelSymmetry(crystal: Crystal): Crystal {
  let spaceGroupNumber = P1_GROUP_NUMBER;
  try {
    if (crystal.sites.length > 0) spaceGroupNumber = findSymmetry(crystal).spaceGroupNumber;
  } catch (error) {
    if (!hasErrorCode(error, 'symmetry-not-found')) throw error;
  }
  return { ...crystal, lattice: labelLattice(crystal, spaceGroupNumber) };
}

/** The symmetry search: reduce to a primitive cell, identify the group with moyo, and assign Wyckoff positions. */
import { DomainError, hasErrorCode } from '../errors';
import { buildCellVectors, computeCellParameters, computeWrappedDistance, FULL_PERIODICITY, type PeriodicCell } from '../geometry/cell';
import {
  computeDeterminant,
  IDENTITY_MATRIX,
  invertMatrix,
  mapRows,
  multiplyMatrices,
  multiplyVectorMatrix,
} from '../geometry/matrix';
import { mapVector, scaleVector, ZERO_VECTOR, type Vector3 } from '../geometry/vector';
import { computeGreatestCommonDivisor } from '../geometry/integers';
import type { Crystal } from '../structure/types';
import { getSettingConstraints, satisfiesConstraints } from './crystal-system';
import { identifyLargeCellGroup } from './large-cell-search';
import { transformOperation } from './lattice-basis';
import { identifyGroup, listWyckoffPositions, type GroupIdentification, type WyckoffPosition } from './moyo';
import { applyOperation } from './operation';
import { createOperationMatcher, DEFAULT_TOLERANCE_ANGSTROM } from './operation-matcher';
import { computeOrbit } from './orbit';
import { changeBasis, reduceToPrimitive, type ReducedCell } from './primitive-reduction';
import { labelLattice, listGenerators } from './setting-fit';
import { createTypedCell, type TypedCell } from './site-locator';
import { getSetting, listOperations, P1_HALL_NUMBER } from './space-groups';
import { createSiteSymmetrizer, symmetrizeCell } from './symmetrize';
import type { SymmetryDataset, WyckoffSite } from './symmetry-dataset';

/** Larger primitive cells go through large-cell-search.ts. */
const MAX_MOYO_SITE_COUNT = 200;
/** Near the tolerance, the operations that fit may not form a group. The search then repeats with a smaller one. */
const TOLERANCE_FACTORS = [1, 0.8, 0.6, 0.4, 0.2, 0.05, 0.01];
/** In tolerances: how far from a site's image the equivalent site may lie. */
const IMAGE_RADIUS_FACTOR = 4;
const SPECIAL_POSITION_TOLERANCE_ANGSTROM = 1e-3;

/** Prefers the given axes and origin where they are standard already, so that indices and Wyckoff letters stay. */
function preferGivenAxes(
  group: GroupIdentification,
  { cell, matrix }: ReducedCell,
  toleranceAngstrom: number,
): GroupIdentification {
  // The shortest lattice vector along each given axis.
  const conventionalMatrix = mapRows(invertMatrix(matrix), (row) => {
    const indices = mapVector(row, Math.round);
    return scaleVector(indices, 1 / indices.reduce(computeGreatestCommonDivisor));
  });
  const setting = getSetting(group.hallNumber);
  const parameters = computeCellParameters(multiplyMatrices(conventionalMatrix, cell.vectors));
  if (Math.abs(computeDeterminant(conventionalMatrix) - computeDeterminant(group.conventionalMatrix)) > 0.5) return group;
  if (!satisfiesConstraints(parameters, getSettingConstraints(setting))) return group;
  const matchOperation = createOperationMatcher(cell, toleranceAngstrom);
  const toReducedCell = invertMatrix(conventionalMatrix);
  if (!listGenerators(setting).every((generator) => matchOperation(transformOperation(generator, toReducedCell)))) {
    return group;
  }
  const centeringMatrix = multiplyMatrices(group.primitiveMatrix, invertMatrix(group.conventionalMatrix));
  const primitiveMatrix = multiplyMatrices(centeringMatrix, conventionalMatrix);
  return { ...group, conventionalMatrix, primitiveMatrix, origin: ZERO_VECTOR };
}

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
  const identify = reducedSiteCount > MAX_MOYO_SITE_COUNT ? identifyLargeCellGroup : identifyGroup;
  const identification = identify(reduced.cell, toleranceAngstrom);
  if (!identification) return null;

  const group = preferGivenAxes(identification, reduced, toleranceAngstrom);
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

  return {
    spaceGroupNumber: setting.number,
    hallNumber: setting.hallNumber,
    conventionalMatrix: multiplyMatrices(group.conventionalMatrix, reduced.matrix),
    primitiveMatrix: multiplyMatrices(group.primitiveMatrix, reduced.matrix),
    origin: multiplyVectorMatrix(group.origin, reduced.matrix),
    conventionalParameters: parameters,
    conventionalSiteCount: siteCount,
    primitiveSiteCount: siteCount / setting.centering.length,
    wyckoffSites,
  };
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
  let spaceGroupNumber = getSetting(P1_HALL_NUMBER).number;
  try {
    if (crystal.sites.length > 0) ({ spaceGroupNumber } = findSymmetry(crystal));
  } catch (error) {
    if (!hasErrorCode(error, 'symmetry-not-found')) throw error;
  }
  return { ...crystal, lattice: labelLattice(crystal, spaceGroupNumber) };
}

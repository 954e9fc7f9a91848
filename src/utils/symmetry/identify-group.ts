/** Names the space group of a primitive cell, and finds its standard basis and origin. */
import { computeCellParameters, wrapDifference } from '../geometry/cell';
import { reduceIndices } from '../geometry/coprime-indices';
import { computeDeterminant, invertMatrix, mapRows, multiplyMatrices } from '../geometry/matrix';
import { addVectors, readVector, scaleVector, subtractVectors, ZERO_VECTOR, type Vector3 } from '../geometry/vector';
import { fitsSettingAxes } from './crystal-system';
import { listLatticeRotations, transformOperation } from './lattice-basis';
import { reduceMonoclinicCell } from './monoclinic-cell';
import { analyzeCell, type GroupIdentification } from './moyo';
import { applyOperation, type SymmetryOperation } from './operation';
import { createOperationMatcher, findOperation, listPivotSites, type OperationMatch } from './operation-matcher';
import type { ReducedCell } from './primitive-reduction';
import { listGenerators } from './setting-fit';
import { getSetting, getStandardSetting, SPACE_GROUP_SETTINGS, type SpaceGroupSetting } from './space-groups';
import type { TypedCell } from './typed-cell';

/** moyo's own search is quadratic in a larger cell that is nearly periodic, such as a supercell with a defect. */
const MAX_MOYO_SITE_COUNT = 200;

/** Points in general position. Their orbits, as different types, have no symmetry beyond the one that made them. */
const GENERAL_POINTS: readonly Vector3[] = [
  [0.0713, 0.1931, 0.3577],
  [0.4139, 0.0467, 0.1709],
  [0.2281, 0.3923, 0.0593],
];

/** Fits the translation to all sites. Fitted operations compose exactly, whatever the noise in the positions. */
function fitTranslation({ positions }: TypedCell, operation: SymmetryOperation, images: Int32Array): SymmetryOperation {
  const residualSum = images.reduce((sum, image, site) => {
    const mappedPosition = applyOperation(operation, readVector(positions, site));
    return addVectors(sum, wrapDifference(subtractVectors(readVector(positions, image), mappedPosition)));
  }, ZERO_VECTOR);
  return { ...operation, translation: addVectors(operation.translation, scaleVector(residualSum, 1 / images.length)) };
}

function listMatches(cell: TypedCell, toleranceAngstrom: number): OperationMatch[] {
  const matchOperation = createOperationMatcher(cell, toleranceAngstrom);
  const pivotSites = listPivotSites(cell);
  return listLatticeRotations(cell.vectors, toleranceAngstrom).flatMap(
    (rotation) => findOperation(cell, matchOperation, rotation, pivotSites[0], pivotSites) ?? [],
  );
}

/** Returns a cell of few sites that has exactly the operations of `matches`. */
function buildSurrogateCell(cell: TypedCell, matches: readonly OperationMatch[]): TypedCell {
  const operations = matches.map(({ operation, images }) => fitTranslation(cell, operation, images));
  return {
    vectors: cell.vectors,
    positions: Float64Array.from(
      GENERAL_POINTS.flatMap((point) => operations.flatMap((operation) => applyOperation(operation, point))),
    ),
    types: Int32Array.from(GENERAL_POINTS.flatMap((_, type) => operations.map(() => type))),
  };
}

/** Returns the one of `settings` that holds with the given axes and origin, so that indices and Wyckoff letters stay. */
function fitGivenAxes(
  { cell, matrix }: ReducedCell,
  settings: readonly SpaceGroupSetting[],
  toleranceAngstrom: number,
): Omit<GroupIdentification, 'representatives'> | undefined {
  // The shortest lattice vector along each given axis.
  const conventionalMatrix = mapRows(invertMatrix(matrix), reduceIndices);
  const parameters = computeCellParameters(multiplyMatrices(conventionalMatrix, cell.vectors));
  const matchOperation = createOperationMatcher(cell, toleranceAngstrom);
  const toReducedCell = invertMatrix(conventionalMatrix);
  const setting = settings.find(
    (candidate) =>
      candidate.centering.length === Math.round(computeDeterminant(conventionalMatrix)) &&
      fitsSettingAxes(parameters, candidate) &&
      listGenerators(candidate).every((generator) => matchOperation(transformOperation(generator, toReducedCell))),
  );
  return setting && { hallNumber: setting.hallNumber, conventionalMatrix, origin: ZERO_VECTOR };
}

/** Returns null if no consistent group is found near `toleranceAngstrom`. */
export function identifyGroup(reduced: ReducedCell, toleranceAngstrom: number): GroupIdentification | null {
  const { cell } = reduced;
  const isLarge = cell.types.length > MAX_MOYO_SITE_COUNT;
  // moyo fits each translation to all sites, and so accepts what needs up to twice the tolerance here.
  const matches = listMatches(cell, isLarge ? toleranceAngstrom : 2 * toleranceAngstrom);
  const representatives = Array.from(cell.types, (_, site) => Math.min(...matches.map(({ images }) => images[site])));

  // A setting that holds and has as many operations as the cell is its whole group.
  const settings = SPACE_GROUP_SETTINGS.filter(
    (setting) => setting.operations.length === matches.length && setting === getStandardSetting(setting.number),
  );
  const givenGroup = fitGivenAxes(reduced, settings, toleranceAngstrom);
  if (givenGroup) return { ...givenGroup, representatives };

  const analyzedGroup = analyzeCell(isLarge ? buildSurrogateCell(cell, matches) : cell, toleranceAngstrom);
  if (!analyzedGroup) return null;
  const group = reduceMonoclinicCell(cell.vectors, analyzedGroup);
  if (isLarge) return { ...group, representatives };
  return { ...group, ...fitGivenAxes(reduced, [getSetting(group.hallNumber)], toleranceAngstrom) };
}

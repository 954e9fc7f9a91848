/** Removes the deviations, up to the tolerance, of a cell and its sites from their group. */
import { computeCellParameters, wrapDifference, type CellParameters } from '../geometry/cell';
import { invertMatrix, multiplyMatrixVector, multiplyVectorMatrix, type Matrix3 } from '../geometry/matrix';
import { addVectors, readVector, scaleVector, subtractVectors, ZERO_VECTOR, type Vector3 } from '../geometry/vector';
import { applyConstraints, CELL_PARAMETER_NAMES, getSettingConstraints } from './crystal-system';
import { applyOperation, type SymmetryOperation } from './operation';
import { createSiteLocator } from './site-locator';
import type { SpaceGroupSetting } from './space-groups';
import type { TypedCell } from './typed-cell';

/** Gives parameters that the setting makes equal their mean, and fixed angles their value. */
export function symmetrizeCell(vectors: Matrix3, setting: SpaceGroupSetting): CellParameters {
  const cell = computeCellParameters(vectors);
  const constraints = getSettingConstraints(setting);
  const meanCell = { ...cell };
  for (const name of CELL_PARAMETER_NAMES) {
    const equalNames = CELL_PARAMETER_NAMES.filter((other) => other === name || constraints[other] === name);
    meanCell[name] = equalNames.reduce((sum, other) => sum + cell[other], 0) / equalNames.length;
  }
  return applyConstraints(meanCell, constraints);
}

/**
 * Returns a function that gives a site's position in the conventional cell as the mean of g⁻¹ · (the site at g · x)
 * over all operations g. That mean lies exactly on its special position.
 */
export function createSiteSymmetrizer(
  cell: TypedCell,
  conventionalMatrix: Matrix3,
  operations: readonly SymmetryOperation[],
  radiusAngstrom: number,
): (site: number) => Vector3 {
  const locateSite = createSiteLocator(cell);
  const toConventional = invertMatrix(conventionalMatrix);
  const inverseRotations = operations.map(({ rotation }) => invertMatrix(rotation));
  return (site) => {
    const position = multiplyVectorMatrix(readVector(cell.positions, site), toConventional);
    const offsetSum = operations.reduce((sum, operation, operationIndex) => {
      const image = multiplyVectorMatrix(applyOperation(operation, position), conventionalMatrix);
      const imageSite = locateSite(image[0], image[1], image[2], cell.types[site], radiusAngstrom);
      if (imageSite < 0) return sum;
      const difference = subtractVectors(readVector(cell.positions, imageSite), image);
      const offset = multiplyVectorMatrix(wrapDifference(difference), toConventional);
      return addVectors(sum, multiplyMatrixVector(inverseRotations[operationIndex], offset));
    }, ZERO_VECTOR);
    return addVectors(position, scaleVector(offsetSum, 1 / operations.length));
  };
}

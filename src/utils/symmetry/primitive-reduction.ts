/**
 * Reduces a cell to a primitive one. Each step finds one pure translation and divides the cell by it, so a supercell
 * of n sites takes O(n) time, where testing all of its translations takes O(n²).
 */
import { IDENTITY_MATRIX, multiplyMatrices, type Matrix3 } from '../geometry/matrix';
import { mapVector } from '../geometry/vector';
import { extendBasis, findReducedBasis } from './lattice-basis';
import { createOperationMatcher, findOperation, listPivotSites } from './operation-matcher';
import { createSiteLocator } from './site-locator';
import { changeBasis, type TypedCell } from './typed-cell';

export interface ReducedCell {
  /** Primitive, right-handed and Minkowski-reduced, with the origin and orientation of the given cell. */
  readonly cell: TypedCell;
  /** `cell.vectors` = `matrix` · the given vectors. */
  readonly matrix: Matrix3;
  /** For each site of `cell`, the index of one of the given sites that it stands for. */
  readonly sourceIndices: readonly number[];
}

/** Returns the cycles of the permutation `images`, or null if they differ in length, as no translation's do. */
function listCycles(images: Int32Array): number[][] | null {
  const isVisited = new Uint8Array(images.length);
  const cycles: number[][] = [];
  for (let first = 0; first < images.length; first++) {
    if (isVisited[first]) continue;
    const cycle: number[] = [];
    for (let site = first; !isVisited[site]; site = images[site]) {
      isVisited[site] = 1;
      cycle.push(site);
    }
    cycles.push(cycle);
    if (cycle.length === 1 || cycle.length !== cycles[0].length) return null;
  }
  return cycles;
}

/** Replaces each group of coincident sites by their mean. */
function mergeSites({ vectors, positions, types }: TypedCell, groups: readonly number[][]): TypedCell {
  const meanPositions = new Float64Array(3 * groups.length);
  groups.forEach((group, groupIndex) => {
    for (let axis = 0; axis < 3; axis++) {
      const first = positions[3 * group[0] + axis];
      let offsetSum = 0;
      for (const site of group) {
        const offset = positions[3 * site + axis] - first;
        offsetSum += offset - Math.round(offset);
      }
      meanPositions[3 * groupIndex + axis] = first + offsetSum / group.length;
    }
  });
  return { vectors, positions: meanPositions, types: Int32Array.from(groups, ([site]) => types[site]) };
}

/** A slow modulation passes every single step, but leaves sites far from the mean that replaced them. */
function representsAllSites({ cell, matrix }: ReducedCell, givenCell: TypedCell, toleranceAngstrom: number): boolean {
  const locateSite = createSiteLocator(cell);
  const { positions, types } = changeBasis(givenCell, matrix);
  return types.every(
    (type, site) =>
      locateSite(positions[3 * site], positions[3 * site + 1], positions[3 * site + 2], type, toleranceAngstrom) >= 0,
  );
}

/** Returns null if the translations found at `toleranceAngstrom` do not form a lattice. */
export function reduceToPrimitive(givenCell: TypedCell, toleranceAngstrom: number): ReducedCell | null {
  let matrix = findReducedBasis(givenCell.vectors);
  let cell = changeBasis(givenCell, matrix);
  let sourceIndices = Array.from(givenCell.types.keys());
  for (;;) {
    const [pivotSite, ...targetSites] = listPivotSites(cell);
    const matchOperation = createOperationMatcher(cell, toleranceAngstrom);
    const match = findOperation(cell, matchOperation, IDENTITY_MATRIX, pivotSite, targetSites);
    if (!match) break;
    const cycles = listCycles(match.images);
    if (!cycles) return null;

    const order = cycles[0].length;
    const numerators = mapVector(match.operation.translation, (value) => Math.round(value * order));
    const extendedBasis = extendBasis(numerators, order);
    const step = multiplyMatrices(findReducedBasis(multiplyMatrices(extendedBasis, cell.vectors)), extendedBasis);
    const previousIndices = sourceIndices;
    matrix = multiplyMatrices(step, matrix);
    cell = mergeSites(changeBasis(cell, step), cycles);
    sourceIndices = cycles.map(([site]) => previousIndices[site]);
  }
  const reducedCell = { cell, matrix, sourceIndices };
  return representsAllSites(reducedCell, givenCell, toleranceAngstrom) ? reducedCell : null;
}

/** The cell-list pair search. It is exact for skewed cells and for cutoffs larger than the cell. */
import type { PeriodicCell } from './cell';
import { IDENTITY_MATRIX } from './matrix';
import { buildNeighborGrid, type NeighborGrid, type Wrapping } from './neighbor-grid';

/** Receives one pair: point `second`, translated by (offsetA, offsetB, offsetC) lattice vectors, is near point `first`. */
export type PairVisitor = (
  first: number,
  second: number,
  squaredDistance: number,
  offsetA: number,
  offsetB: number,
  offsetC: number,
) => void;

const OPEN_SPACE: PeriodicCell = { vectors: IDENTITY_MATRIX, periodicity: [false, false, false] };

/** Visits the pairs between every column of bins along c and the column at (stepA, stepB) from it. */
function visitColumnPairs(
  grid: NeighborGrid,
  cell: PeriodicCell,
  [stepA, stepB]: readonly number[],
  squaredCutoff: number,
  visitPair: PairVisitor,
): void {
  const { binStarts, entryBins, pointIndices } = grid;
  const [xs, ys, zs] = grid.coordinates;
  const [countA, countB, countC] = grid.binCounts;
  const [isPeriodicA, isPeriodicB, isPeriodicC] = cell.periodicity;
  const [[ax, ay, az], [bx, by, bz], [cx, cy, cz]] = cell.vectors;
  const rangeC = grid.binRanges[2];
  const isSameColumn = stepA === 0 && stepB === 0;
  const lastImageC = isPeriodicC ? Math.ceil(rangeC / countC) : 0;
  const firstImageC = isSameColumn ? 0 : 0 - lastImageC;

  for (let binA = 0; binA < countA; binA++) {
    const imageA = Math.floor((binA + stepA) / countA);
    if (imageA !== 0 && !isPeriodicA) continue;
    for (let binB = 0; binB < countB; binB++) {
      const imageB = Math.floor((binB + stepB) / countB);
      if (imageB !== 0 && !isPeriodicB) continue;
      const column = (binA * countB + binB) * countC;
      const otherColumn = ((binA + stepA - imageA * countA) * countB + binB + stepB - imageB * countB) * countC;

      for (let imageC = firstImageC; imageC <= lastImageC; imageC++) {
        // Bin n reaches from bin n + lowStep up to, but not including, bin n + highStep of the other column's image.
        const lowStep = -rangeC - imageC * countC;
        const highStep = rangeC + 1 - imageC * countC;
        const end = binStarts[column + (lowStep > 0 ? countC - lowStep : countC)];
        const startsAfterEntry = isSameColumn && imageC === 0;
        const shiftX = imageA * ax + imageB * bx + imageC * cx;
        const shiftY = imageA * ay + imageB * by + imageC * cy;
        const shiftZ = imageA * az + imageB * bz + imageC * cz;

        for (let entry = binStarts[column + (highStep > 0 ? 0 : 1 - highStep)]; entry < end; entry++) {
          const lowBin = entryBins[entry] + lowStep;
          const highBin = entryBins[entry] + highStep;
          const otherStart = startsAfterEntry ? entry + 1 : binStarts[otherColumn + (lowBin > 0 ? lowBin : 0)];
          const otherEnd = binStarts[otherColumn + (highBin < countC ? highBin : countC)];
          const x = xs[entry] - shiftX;
          const y = ys[entry] - shiftY;
          const z = zs[entry] - shiftZ;
          for (let other = otherStart; other < otherEnd; other++) {
            const dx = xs[other] - x;
            const dy = ys[other] - y;
            const dz = zs[other] - z;
            const squaredDistance = dx * dx + dy * dy + dz * dz;
            if (squaredDistance >= squaredCutoff) continue;
            visitPair(pointIndices[entry], pointIndices[other], squaredDistance, imageA, imageB, imageC);
          }
        }
      }
    }
  }
}

/** Returns a visitor that converts offsets between wrapped points to offsets between the points as given. */
function unwrapOffsets({ flags, offsets }: Wrapping, visitPair: PairVisitor): PairVisitor {
  return (first, second, squaredDistance, offsetA, offsetB, offsetC) => {
    if (flags[first] === 1 || flags[second] === 1) {
      offsetA += offsets[3 * first] - offsets[3 * second];
      offsetB += offsets[3 * first + 1] - offsets[3 * second + 1];
      offsetC += offsets[3 * first + 2] - offsets[3 * second + 2];
    }
    visitPair(first, second, squaredDistance, offsetA, offsetB, offsetC);
  };
}

/**
 * Calls `visitPair` once for each unordered pair closer than `cutoffAngstrom`, a point's own images included.
 * `positions` is a flat Cartesian x, y, z array, which need not lie inside the cell; `cell` is null for a molecule.
 */
export function findNeighbors(
  positions: Float64Array,
  cell: PeriodicCell | null,
  cutoffAngstrom: number,
  visitPair: PairVisitor,
): void {
  if (positions.length === 0 || cutoffAngstrom <= 0) return;
  const searchCell = cell ?? OPEN_SPACE;
  const grid = buildNeighborGrid(positions, searchCell, cutoffAngstrom);
  const [rangeA, rangeB] = grid.binRanges;
  const visitWrappedPair = grid.wrapping ? unwrapOffsets(grid.wrapping, visitPair) : visitPair;
  // Steps that are lexicographically at least zero reach each unordered pair of columns once.
  for (let stepA = 0; stepA <= rangeA; stepA++) {
    for (let stepB = stepA === 0 ? 0 : -rangeB; stepB <= rangeB; stepB++) {
      visitColumnPairs(grid, searchCell, [stepA, stepB], cutoffAngstrom ** 2, visitWrappedPair);
    }
  }
}

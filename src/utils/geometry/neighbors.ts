/** The cell-list pair search. It is exact for skewed cells and for cutoffs larger than the cell. */
import type { PeriodicCell } from './cell';
import { IDENTITY_MATRIX } from './matrix';
import { buildNeighborGrid, type NeighborGrid } from './neighbor-grid';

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

/** Visits the pairs between every bin and the bin at (stepA, stepB, stepC) from it. */
function visitBinPairs(
  grid: NeighborGrid,
  cell: PeriodicCell,
  [stepA, stepB, stepC]: readonly number[],
  squaredCutoff: number,
  visitPair: PairVisitor,
): void {
  const { binStarts, coordinates, pointIndices, wrapOffsets } = grid;
  const [countA, countB, countC] = grid.binCounts;
  const [isPeriodicA, isPeriodicB, isPeriodicC] = cell.periodicity;
  const [[ax, ay, az], [bx, by, bz], [cx, cy, cz]] = cell.vectors;
  const isSameBin = stepA === 0 && stepB === 0 && stepC === 0;
  const floor = Math.floor;

  for (let binA = 0; binA < countA; binA++) {
    const imageA = floor((binA + stepA) / countA);
    if (imageA !== 0 && !isPeriodicA) continue;
    for (let binB = 0; binB < countB; binB++) {
      const imageB = floor((binB + stepB) / countB);
      if (imageB !== 0 && !isPeriodicB) continue;
      const rowStart = (binA * countB + binB) * countC;
      const otherRowStart = ((binA + stepA - imageA * countA) * countB + binB + stepB - imageB * countB) * countC;
      for (let binC = 0; binC < countC; binC++) {
        const imageC = floor((binC + stepC) / countC);
        if (imageC !== 0 && !isPeriodicC) continue;
        const otherBin = otherRowStart + binC + stepC - imageC * countC;
        const otherStart = binStarts[otherBin];
        const otherEnd = binStarts[otherBin + 1];
        const end = binStarts[rowStart + binC + 1];
        const shiftX = imageA * ax + imageB * bx + imageC * cx;
        const shiftY = imageA * ay + imageB * by + imageC * cy;
        const shiftZ = imageA * az + imageB * bz + imageC * cz;

        for (let entry = binStarts[rowStart + binC]; entry < end; entry++) {
          const x = coordinates[3 * entry] - shiftX;
          const y = coordinates[3 * entry + 1] - shiftY;
          const z = coordinates[3 * entry + 2] - shiftZ;
          for (let other = isSameBin ? entry + 1 : otherStart; other < otherEnd; other++) {
            const dx = coordinates[3 * other] - x;
            const dy = coordinates[3 * other + 1] - y;
            const dz = coordinates[3 * other + 2] - z;
            const squaredDistance = dx * dx + dy * dy + dz * dz;
            if (squaredDistance >= squaredCutoff) continue;
            const first = pointIndices[entry];
            const second = pointIndices[other];
            visitPair(
              first,
              second,
              squaredDistance,
              imageA + wrapOffsets[3 * first] - wrapOffsets[3 * second],
              imageB + wrapOffsets[3 * first + 1] - wrapOffsets[3 * second + 1],
              imageC + wrapOffsets[3 * first + 2] - wrapOffsets[3 * second + 2],
            );
          }
        }
      }
    }
  }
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
  const [rangeA, rangeB, rangeC] = grid.binRanges;
  // Steps that are lexicographically at least zero reach each unordered pair of bins once.
  for (let stepA = 0; stepA <= rangeA; stepA++) {
    for (let stepB = stepA === 0 ? 0 : -rangeB; stepB <= rangeB; stepB++) {
      for (let stepC = stepA === 0 && stepB === 0 ? 0 : -rangeC; stepC <= rangeC; stepC++) {
        visitBinPairs(grid, searchCell, [stepA, stepB, stepC], cutoffAngstrom ** 2, visitPair);
      }
    }
  }
}

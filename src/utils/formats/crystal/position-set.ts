/**
 * A set of fractional positions in which those closer than the merge distance are equal. Unlike a pair search, it
 * compares a new position only with the distinct ones so far, so 192 copies on one special position cost 192 lookups.
 */
import { computeCellHeights, computeWrappedDistance, FULL_PERIODICITY, type PeriodicCell } from '../../geometry/cell';
import type { Matrix3 } from '../../geometry/matrix';
import type { Vector3 } from '../../geometry/vector';
import { MERGE_DISTANCE_ANGSTROM } from '../../symmetry/orbit';

const BIN_WIDTH_ANGSTROM = 1.2;
const MAX_BINS_PER_AXIS = 64;

export class PositionSet {
  private readonly cell: PeriodicCell;
  private readonly binCounts: Int32Array;
  /** The merge distance along each axis, in bins. */
  private readonly margins: Float64Array;
  private readonly positions: Vector3[] = [];
  /** Each bin is a linked list, from its last position to its first. */
  private readonly lastIndexByBin: Int32Array;
  private readonly previousIndices: number[] = [];

  constructor(vectors: Matrix3) {
    const heights = computeCellHeights(vectors);
    this.cell = { vectors, periodicity: FULL_PERIODICITY };
    this.binCounts = Int32Array.from(heights, (height) =>
      Math.min(Math.ceil(height / BIN_WIDTH_ANGSTROM), MAX_BINS_PER_AXIS),
    );
    this.lastIndexByBin = new Int32Array(this.binCounts.reduce((product, count) => product * count)).fill(-1);
    this.margins = Float64Array.from(
      heights,
      (height, axis) => (this.binCounts[axis] * MERGE_DISTANCE_ANGSTROM) / height,
    );
  }

  /** Returns the index of an equal position. If there is none, adds `position`, which is in [0, 1), at the end. */
  findOrAdd(position: Vector3): number {
    const { binCounts, margins } = this;
    const u = position[0] * binCounts[0];
    const v = position[1] * binCounts[1];
    const w = position[2] * binCounts[2];
    for (let binA = Math.floor(u - margins[0]); binA <= u + margins[0]; binA++) {
      for (let binB = Math.floor(v - margins[1]); binB <= v + margins[1]; binB++) {
        for (let binC = Math.floor(w - margins[2]); binC <= w + margins[2]; binC++) {
          const index = this.searchBin(this.getBinKey(binA, binB, binC), position);
          if (index >= 0) return index;
        }
      }
    }
    const key = this.getBinKey(Math.floor(u), Math.floor(v), Math.floor(w));
    this.previousIndices.push(this.lastIndexByBin[key]);
    this.lastIndexByBin[key] = this.positions.length;
    return this.positions.push(position) - 1;
  }

  private getBinKey(binA: number, binB: number, binC: number): number {
    const { binCounts } = this;
    const row = ((binA + binCounts[0]) % binCounts[0]) * binCounts[1] + ((binB + binCounts[1]) % binCounts[1]);
    return row * binCounts[2] + ((binC + binCounts[2]) % binCounts[2]);
  }

  private searchBin(key: number, position: Vector3): number {
    let index = this.lastIndexByBin[key];
    while (
      index >= 0 &&
      computeWrappedDistance(position, this.positions[index], this.cell) >= MERGE_DISTANCE_ANGSTROM
    ) {
      index = this.previousIndices[index];
    }
    return index;
  }
}

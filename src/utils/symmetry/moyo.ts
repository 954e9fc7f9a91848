/** The calls into moyo (WebAssembly). Only jobs may import this module. */
import { analyze_cell, initSync, wyckoff_positions, type MoyoCell, type MoyoDataset } from '@spglib/moyo-wasm';
import moyoBytes from '@spglib/moyo-wasm/moyo_wasm_bg.wasm';

import { readMatrix, type Matrix3 } from '../geometry/matrix';
import { readVector, type Vector3 } from '../geometry/vector';
import { parseOperation, type SymmetryOperation } from './operation';
import type { TypedCell } from './typed-cell';

export interface GroupIdentification {
  /** The standard setting. */
  readonly hallNumber: number;
  /** The change of basis from the analyzed cell. */
  readonly conventionalMatrix: Matrix3;
  /** The standard origin, in fractional coordinates of the analyzed cell. */
  readonly origin: Vector3;
  /** For each site, the index of the first site that is equivalent to it. */
  readonly representatives: readonly number[];
}

export interface WyckoffPosition {
  readonly letter: string;
  readonly multiplicity: number;
  readonly siteSymmetry: string;
  /** The representative triplet, such as x, 2x, 1/4, as a map that leaves the points of that form unchanged. */
  readonly projection: SymmetryOperation;
}

/** Returns null if moyo finds no consistent group near `toleranceAngstrom`. */
export function analyzeCell(cell: TypedCell, toleranceAngstrom: number): GroupIdentification | null {
  initSync({ module: moyoBytes });
  const numbers: MoyoCell['numbers'] = Array.from(cell.types);
  const positions = numbers.map((_, site) => readVector(cell.positions, site));
  const cellJson = JSON.stringify({ lattice: { basis: cell.vectors.flat() }, positions, numbers });
  let dataset: MoyoDataset;
  try {
    dataset = analyze_cell(cellJson, toleranceAngstrom, 'Standard');
  } catch {
    return null;
  }
  return {
    hallNumber: dataset.hall_number,
    // moyo stores matrices by column and lattice vectors as columns, so each run of three values is a row here.
    conventionalMatrix: readMatrix(dataset.std_linear),
    origin: dataset.std_origin_shift,
    representatives: dataset.orbits,
  };
}

/** Returns the general position first. */
export function listWyckoffPositions(hallNumber: number): WyckoffPosition[] {
  initSync({ module: moyoBytes });
  return wyckoff_positions(hallNumber).map(({ letter, multiplicity, site_symmetry, coordinates }) => ({
    letter,
    multiplicity,
    siteSymmetry: site_symmetry,
    projection: parseOperation(coordinates),
  }));
}

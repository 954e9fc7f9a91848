import type { Vector3 } from '../geometry/vector';
import { isUniformScale } from '../symmetry/index-matrix';
import type { SymmetryDataset } from '../symmetry/symmetry-dataset';

export interface SlabParameters {
  readonly indices: Vector3;
  /** Whether `indices` refer to the project's cell instead of the conventional one. */
  readonly usesGivenCell: boolean;
  readonly layerCount: number;
  readonly fixedLayerCount: number;
  /** Null, or an ID that this surface does not have, gives the default. */
  readonly terminationId: string | null;
  /** Between the top atoms and the bottom atoms of the next periodic image. */
  readonly vacuumAngstrom: number;
  /** In primitive surface cells. */
  readonly repeatA: number;
  readonly repeatB: number;
}

export const SLAB_LIMITS = {
  index: { minimum: -12, maximum: 12 },
  layerCount: { minimum: 1, maximum: 50 },
  fixedLayerCount: { minimum: 0, maximum: 50 },
  // A narrower gap would bond the slab to its image.
  vacuumAngstrom: { minimum: 6, maximum: 100 },
  repeat: { minimum: 1, maximum: 30 },
} as const;

export const DEFAULT_SLAB_PARAMETERS: SlabParameters = {
  indices: [1, 1, 1],
  usesGivenCell: false,
  layerCount: 4,
  fixedLayerCount: 0,
  terminationId: null,
  vacuumAngstrom: 15,
  repeatA: 3,
  repeatB: 3,
};

/** Whether indices mean the same in the given cell and the conventional one, as they also do in an n×n×n supercell. */
export function hasConventionalAxes({ indexMatrix }: SymmetryDataset): boolean {
  return isUniformScale(indexMatrix, indexMatrix[0][0]);
}

/** The result of the symmetry search. */
import type { CellParameters } from '../geometry/cell';
import type { Matrix3 } from '../geometry/matrix';
import type { Vector3 } from '../geometry/vector';

/** One set of equivalent sites. */
export interface WyckoffSite {
  /** One of these sites in the given crystal. */
  readonly siteId: number;
  /** In the conventional cell, in the form that International Tables list first. */
  readonly position: Vector3;
  readonly letter: string;
  /** In the conventional cell. */
  readonly multiplicity: number;
  readonly siteSymmetry: string;
}

export interface SymmetryDataset {
  readonly spaceGroupNumber: number;
  /** The standard setting: unique axis b, hexagonal axes and origin choice 2. */
  readonly hallNumber: number;
  /** Conventional vectors = `conventionalMatrix` · given vectors, so conventional hkl = `conventionalMatrix` · hkl. */
  readonly conventionalMatrix: Matrix3;
  /** hkl on screen = `indexMatrix` · hkl of the given cell. See `findIndexMatrix`. */
  readonly indexMatrix: Matrix3;
  /** Exactly as the group requires. */
  readonly conventionalParameters: CellParameters;
  readonly conventionalSiteCount: number;
  readonly primitiveSiteCount: number;
  readonly wyckoffSites: readonly WyckoffSite[];
}

export type StandardCellKind = 'primitive' | 'conventional';

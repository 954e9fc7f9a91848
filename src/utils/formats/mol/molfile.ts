/** The connection table of an MDL molfile, as the V2000 and V3000 parsers return it and the writer takes it. */
import type { Vector3 } from '../../geometry/vector';
import type { FileLocation } from '../text/file-error';

export interface MolfileAtom {
  readonly element: string;
  readonly position: Vector3;
  charge: number;
  /** 0 none, 1 singlet, 2 doublet, 3 triplet. */
  radical: number;
  /** The stated number of bonds, hydrogens included. Without it, a reader adds hydrogens up to the usual valence. */
  readonly valence?: number;
  /** A label that V2000 shows in place of the element, such as "Ph". */
  alias?: FileLocation & { readonly text: string };
}

export interface MolfileBond {
  /** Atom indices from 0. A wedge starts at `first`. */
  readonly first: number;
  readonly second: number;
  /** 1–3 are orders, 4 is aromatic, 5–8 are queries, 9 is a coordinate bond and 10 a hydrogen bond. */
  readonly type: number;
  /** The V2000 code: 0 none, 1 wedge, 3 crossed double bond, 4 wavy, 6 hash. */
  readonly stereo: number;
}

export interface ConnectionTable {
  readonly atoms: readonly MolfileAtom[];
  readonly bonds: readonly MolfileBond[];
}

export interface Molfile extends ConnectionTable {
  readonly title: string;
  /** True for a drawing: its coordinates are a 2D layout, or all zero. */
  readonly isFlat: boolean;
}

export const AROMATIC_BOND_TYPE = 4;
/** In the valence field of V2000, where 0 means that none is stated. */
export const ZERO_VALENCE_CODE = 15;
export const COORDINATE_BOND_TYPE = 9;
export const HYDROGEN_BOND_TYPE = 10;
/** The counts of a V2000 file have three digits. */
export const MAX_V2000_COUNT = 999;

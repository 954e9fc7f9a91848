import type { PeriodicCell } from '../geometry/cell';
import type { Matrix3 } from '../geometry/matrix';
import type { Vector3 } from '../geometry/vector';
import type { CrystalSystem } from '../symmetry/crystal-system';

/** The most sites that a supercell or slab may have. */
export const MAX_BUILT_SITE_COUNT = 5_000;
export const MAX_IMPORTED_SITE_COUNT = 50_000;

export interface Species {
  readonly element: string;
  readonly occupancy: number;
}

/** For a, b and c in a crystal, and for x, y and z in a molecule. */
export type AxisFlags = readonly [boolean, boolean, boolean];

export interface Site {
  readonly id: number;
  /** Never empty, in order of decreasing occupancy. */
  readonly species: readonly Species[];
  /** Fractional in a crystal, Cartesian Å in a molecule. */
  readonly position: Vector3;
  readonly charge: number;
  readonly label: string | null;
  readonly isFixed: boolean;
  /** The coordinates that are fixed, where one or two of the three are. */
  readonly fixedAxes?: AxisFlags;
}

/** One drawn copy of a site: its position plus `imageOffset` lattice vectors. */
export interface AtomReference {
  readonly siteId: number;
  readonly imageOffset: Vector3;
}

export type BondOrder = 1 | 2 | 3;

/** A molecule stores all of its bonds. A crystal derives them from distances and stores only the user's changes. */
export interface Bond {
  readonly id: number;
  readonly siteA: number;
  readonly siteB: number;
  /** The lattice translation applied to `siteB`. */
  readonly imageOffset: Vector3;
  readonly order: BondOrder;
  /** In a crystal, suppresses the derived bond between these atoms. */
  readonly isRemoved: boolean;
}

/** The plane through three atoms. Its normal and offset are derived, so that it follows the atoms and the lattice. */
export interface Plane {
  readonly id: number;
  readonly atoms: readonly [AtomReference, AtomReference, AtomReference];
}

export interface Lattice extends PeriodicCell {
  /** Decides which cell parameters are locked. It can be higher than the system of the space group. */
  readonly system: CrystalSystem;
  /** The space group and its setting, 1–530; 1 is P1. */
  readonly hallNumber: number;
  /** `vectors` = `supercellMatrix` · the vectors of the cell as first created or imported. */
  readonly supercellMatrix: Matrix3;
}

/**
 * An immutable crystal or molecule. Each collection is sorted by `id`, an integer that is unique within it, so the ID
 * is also the site order and pure functions can assign it.
 */
export interface Structure {
  /** Null for a molecule. */
  readonly lattice: Lattice | null;
  /** Every site of the cell, not the asymmetric unit. */
  readonly sites: readonly Site[];
  readonly bonds: readonly Bond[];
  readonly planes: readonly Plane[];
}

export interface Crystal extends Structure {
  readonly lattice: Lattice;
}

/** A bond and all its periodic copies: `siteB`, translated by `imageOffset`, is bonded to `siteA`. */
export interface BondReference {
  readonly siteA: number;
  readonly siteB: number;
  readonly imageOffset: Vector3;
}

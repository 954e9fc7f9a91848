import type { Vector3 } from '../../geometry/vector';
import type { GraphAtom, GraphBond } from '../topology/graph';

/** Distance geometry gives each atom a fourth coordinate; see restraint-energy.ts. */
export const DIMENSION = 4;

export type AtomQuadruple = readonly [number, number, number, number];

/** Four atoms a, b, c, d, ordered so that (b − a) · ((c − a) × (d − a)) is positive. */
export interface ChiralConstraint {
  readonly atoms: AtomQuadruple;
  /** The least value of that product in an undistorted structure, in Å³. */
  readonly minVolume: number;
  /** The atom that all four are bonded to, if there is one. */
  readonly center?: number;
}

/** The chain substituent–C=C–substituent. */
export interface DoubleBondConstraint {
  readonly atoms: AtomQuadruple;
  readonly isCis: boolean;
}

export interface CoordinationConstraint {
  /** The center, then its ligands. */
  readonly atoms: readonly number[];
  /** By ligand: its ideal unit vector from the center. */
  readonly directions: readonly Vector3[];
}

/** A molecule with all of its hydrogens and its stated stereochemistry, without coordinates. */
export interface MoleculeSpecification {
  readonly atoms: readonly GraphAtom[];
  readonly bonds: readonly GraphBond[];
  readonly chiralConstraints: readonly ChiralConstraint[];
  readonly doubleBondConstraints: readonly DoubleBondConstraint[];
  readonly coordinationConstraints: readonly CoordinationConstraint[];
}

export interface DistanceRestraint {
  readonly first: number;
  readonly second: number;
  /** In Å. */
  readonly distance: number;
  readonly weight: number;
}

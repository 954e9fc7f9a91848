/** The mutable graph of `BondGraph`. Only the modules of this directory write to it. */
import type { ChemicalElement } from '../../tables/elements';
import type { BondOrder, Site } from '../types';

/** The user's switch for each element pair, by pair key ("O-Ti"). A pair without one has its default. */
export type PairSwitches = Readonly<Record<string, boolean>>;

export interface ElementPair {
  /** The two symbols in alphabetical order, joined by a hyphen. */
  readonly key: string;
  /** The less electronegative element first. */
  readonly elements: readonly [string, string];
  /** The distances below which the atoms are always bonded, and can be bonded, in Å. */
  readonly bondCutoff: number;
  readonly contactCutoff: number;
  /** Derived and stored bonds, whether or not the pair is on. */
  bondCount: number;
  derivedCount: number;
  /** The derived bonds that a shared non-metal bridges. */
  bridgedCount: number;
  isEnabled: boolean;
  /** The user's own choice, if any. A stored bond outlasts a default of off, but not this. */
  userSwitch: boolean | undefined;
}

/** What the distance rule makes of a contact. A bridged bond counts toward switching its pair off. */
type Derivation = 'none' | 'direct' | 'bridged';

/**
 * Two atoms that are close enough to bond, or that a stored bond joins. This and `Link` keep to five properties, which
 * Hermes stores in one allocation.
 */
export interface Contact {
  readonly distance: number;
  readonly pair: ElementPair;
  derivation: Derivation;
  /** The order of the stored bond, 0 for a removed bond, or null if none is stored. */
  storedOrder: BondOrder | 0 | null;
  /** The effective bond order: 0 if there is no bond or its pair is off. */
  order: BondOrder | 0;
}

/** A contact as seen from one of its two atoms. The links of a node form a list, which Hermes extends faster than an array. */
export interface Link {
  readonly neighbor: BondNode;
  /** The packed lattice translation of `neighbor`. */
  readonly offset: number;
  /** True for exactly one of the two links of a contact. */
  readonly isForward: boolean;
  readonly contact: Contact;
  next: Link | null;
}

export interface BondNode {
  readonly site: Site;
  /** The main element of the site. */
  readonly element: ChemicalElement;
  readonly isMetal: boolean;
  /** N, a chalcogen or a halogen. */
  readonly isLigand: boolean;
  /** Cartesian Å. */
  readonly x: number;
  readonly y: number;
  readonly z: number;
  /** Into the sites of the current structure. */
  index: number;
  firstLink: Link | null;
  /** The links to non-metals, which alone can bridge a bond. */
  nonMetalLinkCount: number;
  /** True until the contacts of this node have been found. */
  isUnlinked: boolean;
  /** For a metal, the distances within which it completes its shell with ligands or else with hydrogen. */
  ligandCutoff: number;
  hydrogenCutoff: number;
  /** Whether a contact with one of them is long enough for these cutoffs to matter. */
  hasLongShellContact: boolean;
  /** For an atom with no other bond, the distance within which it bonds to any element. */
  fallbackCutoff: number;
}

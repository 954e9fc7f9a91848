/** What the scene needs to know about one site and its bonds. It is kept until an edit changes them. */
import { packOffset } from '../../structure/bonding/packed-offset';
import type { BondNode, Link } from '../../structure/bonding/types';
import type { Lattice } from '../../structure/types';

export interface SiteLayout {
  readonly node: BondNode;
  readonly bondCount: number;
  /** The bonds on forward links, which this site draws. */
  readonly forwardBondCount: number;
  readonly anionCount: number;
  /** Bonds between two non-metals. */
  readonly covalentBondCount: number;
  /** Packed offsets: the site itself and, with images on, its copies on the cell boundary. */
  readonly cellOffsets: readonly number[];
  /** Whether the site has a boundary copy or a bond across the cell boundary. */
  readonly touchesBoundary: boolean;
  /** Filled on first use by `listLigandLinks`. */
  ligandLinks: readonly Link[] | null;
}

/** A site this close to 0 or 1 along an axis has an image at the opposite face. */
export const BOUNDARY_TOLERANCE = 0.01;

/** Shared by all sites without an image, so that most layouts compare by reference. */
export const ORIGINAL_ONLY: readonly number[] = [0];

const UNIT_OFFSETS = [packOffset(1, 0, 0), packOffset(0, 1, 0), packOffset(0, 0, 1)];

function addShiftedOffsets(offsets: readonly number[], step: number): number[] {
  return offsets.concat(offsets.map((offset) => offset + step));
}

function listCellOffsets({ site: { position } }: BondNode, { periodicity }: Lattice): readonly number[] {
  let offsets = ORIGINAL_ONLY;
  for (let axis = 0; axis < 3; axis++) {
    const value = position[axis];
    if (value > BOUNDARY_TOLERANCE && value < 1 - BOUNDARY_TOLERANCE) continue;
    if (value < -BOUNDARY_TOLERANCE || value > 1 + BOUNDARY_TOLERANCE || !periodicity[axis]) continue;
    offsets = addShiftedOffsets(offsets, value < 0.5 ? UNIT_OFFSETS[axis] : -UNIT_OFFSETS[axis]);
  }
  return offsets;
}

/** A more electronegative non-metal. Carbon counts only around a metal, and hydrogen only in a hydride. */
export function isAnionOf(center: BondNode, neighbor: BondNode): boolean {
  if (neighbor.isMetal) return false;
  const { number, electronegativity } = neighbor.element;
  if (number === 1) return center.hydrogenCutoff > 0;
  return center.isMetal || (number !== 6 && (electronegativity ?? 0) > (center.element.electronegativity ?? 0));
}

/** `imageLattice` is null for a molecule and while images are off. */
export function createSiteLayout(node: BondNode, imageLattice: Lattice | null): SiteLayout {
  const cellOffsets = imageLattice ? listCellOffsets(node, imageLattice) : ORIGINAL_ONLY;
  const layout = {
    bondCount: 0,
    forwardBondCount: 0,
    anionCount: 0,
    covalentBondCount: 0,
    ligandLinks: null,
    touchesBoundary: cellOffsets.length > 1,
    node,
    cellOffsets,
  };
  const { isMetal } = node;
  const hasNonMetalLinks = node.nonMetalLinkCount > 0;
  for (let link = node.firstLink; link; link = link.next) {
    if (link.contact.order === 0) continue;
    layout.bondCount++;
    if (link.isForward) layout.forwardBondCount++;
    if (link.offset !== 0) layout.touchesBoundary = true;
    if (!hasNonMetalLinks || link.neighbor.isMetal) continue;
    if (!isMetal) layout.covalentBondCount++;
    if ((isMetal && link.neighbor.isLigand) || isAnionOf(node, link.neighbor)) layout.anionCount++;
  }
  return layout;
}

/**
 * The distance rule. With s the sum of covalent radii, atoms closer than 1.15 s are bonded. Shells are then completed
 * up to 1.35 s: a metal bonds to N, chalcogens and halogens (to H if it has none) within 1.2 × the nearest of them,
 * and an atom that still has no bond does the same with any element.
 */
import type { ChemicalElement } from '../../tables/elements';
import type { BondNode, Contact, Link } from './types';

export const BOND_FACTOR = 1.15;
export const CONTACT_FACTOR = 1.35;
const SHELL_FACTOR = 1.2;

export function isLigandElement({ symbol, group, isMetal }: ChemicalElement): boolean {
  return symbol === 'N' || (!isMetal && (group === 16 || group === 17));
}

/** Whether `node` is always bonded to some site outside `excludedIds`, so that it has no fallback cutoff. */
export function hasShortContact(node: BondNode, excludedIds?: ReadonlySet<number>): boolean {
  for (let link = node.firstLink; link; link = link.next) {
    const { distance, pair } = link.contact;
    if (distance < pair.bondCutoff && !excludedIds?.has(link.neighbor.site.id)) return true;
  }
  return false;
}

/** Returns the cutoff of a metal's shell of ligands or of hydrogen, or 0 without one, and notes any long contact. */
function measureShell(metal: BondNode, isHydrogenShell: boolean): number {
  let nearest = Infinity;
  for (let link = metal.firstLink, count = metal.nonMetalLinkCount; link && count > 0; link = link.next) {
    if (link.neighbor.isMetal) continue;
    count--;
    if (isHydrogenShell ? link.neighbor.element.number !== 1 : !link.neighbor.isLigand) continue;
    const { distance } = link.contact;
    if (distance >= link.contact.pair.bondCutoff) {
      if (distance >= link.contact.pair.contactCutoff) continue;
      metal.hasLongShellContact = true;
    }
    if (distance < nearest) nearest = distance;
  }
  return nearest < Infinity ? SHELL_FACTOR * nearest : 0;
}

/** Depends on the contacts of `node` alone. */
export function updateMetalCutoffs(node: BondNode): void {
  if (!node.isMetal) return;
  node.hasLongShellContact = false;
  node.ligandCutoff = measureShell(node, false);
  node.hydrogenCutoff = node.ligandCutoff > 0 ? 0 : measureShell(node, true);
}

function isInMetalShell(metal: BondNode, ligand: BondNode, distance: number): boolean {
  if (ligand.isLigand) return distance <= metal.ligandCutoff;
  return distance <= metal.hydrogenCutoff && ligand.element.number === 1;
}

/** Depends on the metal cutoffs of `node` and of its neighbors. */
export function updateFallbackCutoff(node: BondNode): void {
  node.fallbackCutoff = 0;
  if (node.ligandCutoff > 0 || node.hydrogenCutoff > 0) return;
  let nearest = Infinity;
  for (let link = node.firstLink; link; link = link.next) {
    const { distance, pair } = link.contact;
    if (distance >= pair.contactCutoff) continue;
    if (distance < pair.bondCutoff || (!node.isMetal && isInMetalShell(link.neighbor, node, distance))) return;
    if (distance < nearest) nearest = distance;
  }
  if (nearest < Infinity) node.fallbackCutoff = SHELL_FACTOR * nearest;
}

/** Depends on all cutoffs of both nodes. */
export function isDistanceBond(first: BondNode, second: BondNode, { distance, pair }: Contact): boolean {
  if (distance < pair.bondCutoff) return true;
  if (distance >= pair.contactCutoff) return false;
  return (
    distance <= first.fallbackCutoff ||
    distance <= second.fallbackCutoff ||
    isInMetalShell(first, second, distance) ||
    isInMetalShell(second, first, distance)
  );
}

/**
 * Whether a bond to a metal is only the span of a bridge, as Sr–Ti is of Sr–O–Ti: both atoms have shorter bonds to one
 * non-metal of a third element, which is the most electronegative of the three unless both atoms are metals.
 */
export function isBondBridged(first: BondNode, second: BondNode, offset: number, distance: number): boolean {
  const areBothMetals = first.isMetal && second.isMetal;
  if (!first.isMetal && !second.isMetal) return false;
  const minimumElectronegativity = areBothMetals
    ? -1
    : Math.max(first.element.electronegativity ?? 0, second.element.electronegativity ?? 0);
  for (let link = first.firstLink; link; link = link.next) {
    if (link.neighbor.isMetal) continue;
    // This also rules out the elements of the bond itself.
    if (!areBothMetals && (link.neighbor.element.electronegativity ?? 0) <= minimumElectronegativity) continue;
    const bridge = findLink(link.neighbor, second, offset - link.offset);
    if (bridge && isShorterBond(bridge, distance) && isShorterBond(link, distance)) return true;
  }
  return false;
}

function isShorterBond({ contact }: Link, distance: number): boolean {
  return contact.distance < distance && contact.derivation !== 'none';
}

export function findLink(node: BondNode, neighbor: BondNode, offset: number): Link | null {
  for (let link = node.firstLink; link; link = link.next) {
    if (link.neighbor === neighbor && link.offset === offset) return link;
  }
  return null;
}

/** Creates and removes the nodes and links of the bond graph. */
import { IDENTITY_MATRIX } from '../../geometry/matrix';
import { getElement } from '../../tables/elements';
import { convertToCartesian, findIndexById } from '../structure';
import type { Bond, Site, Structure } from '../types';
import { packVector } from './packed-offset';
import { countContact, type PairTable } from './pair-table';
import { findLink, isLigandElement } from './rules';
import type { BondNode, Contact, Link } from './types';

export function createNode({ lattice }: Structure, site: Site, index: number): BondNode {
  const element = getElement(site.species[0].element);
  const vectors = lattice ? lattice.vectors : IDENTITY_MATRIX;
  const a = vectors[0];
  const b = vectors[1];
  const c = vectors[2];
  const u = site.position[0];
  const v = site.position[1];
  const w = site.position[2];
  // With the constants first, Hermes creates the object in one step.
  return {
    firstLink: null,
    nonMetalLinkCount: 0,
    isUnlinked: true,
    ligandCutoff: 0,
    hydrogenCutoff: 0,
    hasLongShellContact: false,
    fallbackCutoff: 0,
    site,
    element,
    isMetal: element.isMetal,
    isLigand: isLigandElement(element),
    x: u * a[0] + v * b[0] + w * c[0],
    y: u * a[1] + v * b[1] + w * c[1],
    z: u * a[2] + v * b[2] + w * c[2],
    index,
  };
}

export function linkNodes(
  pairTable: PairTable,
  first: BondNode,
  second: BondNode,
  offset: number,
  distance: number,
): Contact {
  const pair = pairTable.getPair(first.element, second.element);
  const contact: Contact = { distance, pair, derivation: 'none', storedOrder: null, order: 0 };
  // The direction does not depend on the order of the search, so an updated graph equals a rebuilt one.
  const isForward = first === second ? offset > 0 : first.index < second.index;
  first.firstLink = { neighbor: second, offset, isForward, contact, next: first.firstLink };
  second.firstLink = { neighbor: first, offset: 0 - offset, isForward: !isForward, contact, next: second.firstLink };
  if (!second.isMetal) first.nonMetalLinkCount++;
  if (!first.isMetal) second.nonMetalLinkCount++;
  return contact;
}

export function listLinks(node: BondNode): Link[] {
  const links: Link[] = [];
  for (let link = node.firstLink; link; link = link.next) links.push(link);
  return links;
}

function removeLink(node: BondNode, contact: Contact): void {
  let previous: Link | null = null;
  for (let link = node.firstLink; link; previous = link, link = link.next) {
    if (link.contact !== contact) continue;
    if (previous) previous.next = link.next;
    else node.firstLink = link.next;
    if (!link.neighbor.isMetal) node.nonMetalLinkCount--;
    return;
  }
}

/** Removes every contact of `node` from the graph. */
export function unlinkNode(node: BondNode): void {
  while (node.firstLink) {
    const { neighbor, contact } = node.firstLink;
    removeLink(node, contact);
    removeLink(neighbor, contact);
    countContact(contact, -1);
  }
}

function measureBond(structure: Structure, first: BondNode, second: BondNode, { imageOffset }: Bond): number {
  const shift = convertToCartesian(structure, imageOffset);
  return Math.hypot(second.x + shift[0] - first.x, second.y + shift[1] - first.y, second.z + shift[2] - first.z);
}

/** Records each stored bond that involves an unlinked node, on the contact of its atoms or on a new one. */
export function linkStoredBonds(structure: Structure, nodes: readonly BondNode[], pairTable: PairTable): void {
  const { sites, bonds } = structure;
  for (let index = 0; index < bonds.length; index++) {
    const bond = bonds[index];
    const first = nodes[findIndexById(sites, bond.siteA)];
    const second = nodes[findIndexById(sites, bond.siteB)];
    if (!first.isUnlinked && !second.isUnlinked) continue;
    const offset = packVector(bond.imageOffset);
    let contact = findLink(first, second, offset)?.contact;
    if (!contact) {
      contact = linkNodes(pairTable, first, second, offset, measureBond(structure, first, second, bond));
    }
    countContact(contact, -1);
    contact.storedOrder = bond.isRemoved ? 0 : bond.order;
    countContact(contact, 1);
  }
}

/** Returns `nodes` and their neighbors, each once. */
export function addNeighbors(nodes: Iterable<BondNode>): BondNode[] {
  const result = new Set(nodes);
  for (const node of [...result]) {
    for (let link = node.firstLink; link; link = link.next) result.add(link.neighbor);
  }
  return [...result];
}

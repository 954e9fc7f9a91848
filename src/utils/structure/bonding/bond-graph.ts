import { areVectorsEqual, AXES } from '../../geometry/vector';
import { findIndexById } from '../structure';
import type { Lattice, Structure } from '../types';
import { findContacts, selectNearbyNodes } from './contact-search';
import { addNeighbors, createNode, linkNodes, linkStoredBonds, unlinkNode } from './links';
import { getEffectiveOrder, PairTable } from './pair-table';
import { isBondBridged, isDistanceBond, updateFallbackCutoff, updateMetalCutoffs } from './rules';
import { findChangedSiteIds } from './structure-diff';
import type { BondNode, ElementPair, Link, PairSwitches } from './types';

/** Above this, scanning the structure around each changed site costs more than a rebuild. */
const MAX_CHANGED_SITE_COUNT = 64;

/** Calls `visitLink` once for each contact of `nodes` if they are the whole graph, and at least once otherwise. */
function forEachContact(
  nodes: readonly BondNode[],
  isWholeGraph: boolean,
  visitLink: (node: BondNode, link: Link) => void,
): void {
  for (let nodeIndex = 0; nodeIndex < nodes.length; nodeIndex++) {
    const node = nodes[nodeIndex];
    const { links } = node;
    for (let index = 0, count = links.length; index < count; index++) {
      const link = links[index];
      if (link.isForward || !isWholeGraph) visitLink(node, link);
    }
  }
}

function classifyContact(node: BondNode, { neighbor, contact }: Link): void {
  const isDerived = isDistanceBond(node, neighbor, contact.distance);
  if (isDerived === contact.isDerived) return;
  const { pair } = contact;
  const change = isDerived ? 1 : -1;
  contact.isDerived = isDerived;
  pair.derivedCount += change;
  if (contact.storedOrder === null) pair.bondCount += change;
}

function classifyBridge(node: BondNode, { neighbor, offset, contact }: Link): void {
  const isBridged =
    contact.isDerived &&
    (node.links.length <= neighbor.links.length
      ? isBondBridged(node, neighbor, offset, contact.distance)
      : isBondBridged(neighbor, node, -offset, contact.distance));
  if (isBridged === contact.isBridged) return;
  contact.isBridged = isBridged;
  contact.pair.bridgedCount += isBridged ? 1 : -1;
}

function areCellsEqual(first: Lattice | null, second: Lattice | null): boolean {
  if (!first || !second) return first === second;
  return AXES.every(
    (axis) =>
      areVectorsEqual(first.vectors[axis], second.vectors[axis]) &&
      first.periodicity[axis] === second.periodicity[axis],
  );
}

/**
 * The effective bonds of a structure, which a small edit updates locally. A crystal derives its bonds by the distance
 * rule and applies the stored ones over them; a molecule has only its stored bonds.
 */
export class BondGraph {
  /** Parallel to the sites. */
  nodes: readonly BondNode[] = [];
  private pairTable = new PairTable();
  private hasOverlappingAtoms = false;

  constructor(
    private structure: Structure,
    switches: PairSwitches = {},
    private readonly derivesMoleculeBonds = false,
  ) {
    this.rebuild(switches);
  }

  /** The element pairs that have a bond, on or off. */
  listPairs(): ElementPair[] {
    return this.pairTable.pairs.filter((pair) => pair.bondCount > 0);
  }

  /**
   * Follows an edit. Returns the nodes that are new or whose neighbors or bonds changed, or null after a rebuild. The
   * other nodes keep their identity.
   */
  update(structure: Structure, switches: PairSwitches): Set<BondNode> | null {
    const previous = this.structure;
    this.structure = structure;
    if (!this.hasOverlappingAtoms && areCellsEqual(previous.lattice, structure.lattice)) {
      const changedIds = findChangedSiteIds(previous, structure);
      if (changedIds.size <= MAX_CHANGED_SITE_COUNT) {
        const changedNodes = this.replaceNodes(previous, changedIds, switches);
        if (changedNodes) return changedNodes;
      }
    }
    this.rebuild(switches);
    return null;
  }

  private get derivesBonds(): boolean {
    return this.structure.lattice !== null || this.derivesMoleculeBonds;
  }

  private resetNodes(): void {
    this.pairTable = new PairTable();
    this.nodes = this.structure.sites.map((site, index) => createNode(this.structure, site, index));
  }

  private linkContacts(nodes: readonly BondNode[]): boolean {
    const { pairTable } = this;
    return findContacts(nodes, this.structure.lattice, (first, second, offset, distance) => {
      linkNodes(pairTable, first, second, offset, distance);
    });
  }

  private rebuild(switches: PairSwitches): void {
    this.resetNodes();
    this.hasOverlappingAtoms = this.derivesBonds && !this.linkContacts(this.nodes);
    if (this.hasOverlappingAtoms) this.resetNodes();
    const { nodes } = this;
    linkStoredBonds(this.structure, nodes, this.pairTable);
    for (const node of nodes) node.isUnlinked = false;
    if (this.derivesBonds) {
      nodes.forEach(updateMetalCutoffs);
      nodes.forEach(updateFallbackCutoff);
      forEachContact(nodes, true, classifyContact);
      if (this.hasBridgeElements()) forEachContact(nodes, true, classifyBridge);
    }
    this.pairTable.applySwitches(switches);
    forEachContact(nodes, true, (_, { contact }) => {
      contact.order = getEffectiveOrder(contact);
    });
  }

  private hasBridgeElements(): boolean {
    return this.nodes.some((node) => node.element.isMetal) && this.nodes.some((node) => !node.element.isMetal);
  }

  /** Returns null if the edit made atoms overlap, which needs a rebuild. */
  private replaceNodes(previous: Structure, changedIds: Set<number>, switches: PairSwitches): Set<BondNode> | null {
    const { structure } = this;
    const nodes = this.nodes.slice();
    const sortedIds = [...changedIds].sort((first, second) => first - second);
    const oldNodes = sortedIds.flatMap((id) => nodes[findIndexById(previous.sites, id)] ?? []);
    const formerNeighbors = addNeighbors(oldNodes).filter((node) => !changedIds.has(node.site.id));
    for (const node of oldNodes.reverse()) {
      unlinkNode(node);
      nodes.splice(node.index, 1);
    }
    const newNodes = sortedIds
      .map((id) => findIndexById(structure.sites, id))
      .filter((index) => index >= 0)
      .map((index) => createNode(structure, structure.sites[index], index));
    for (const node of newNodes) nodes.splice(node.index, 0, node);
    for (let index = 0; index < nodes.length; index++) nodes[index].index = index;
    this.nodes = nodes;

    if (structure.lattice && !this.linkContacts(selectNearbyNodes(nodes, newNodes, structure.lattice))) return null;
    linkStoredBonds(structure, nodes, this.pairTable);
    for (const node of newNodes) node.isUnlinked = false;
    return this.reclassifyAround(new Set([...formerNeighbors, ...addNeighbors(newNodes)]), switches);
  }

  /** Applies the rules as far from `changedNodes` as their contacts have an effect, and adds the nodes affected. */
  private reclassifyAround(changedNodes: Set<BondNode>, switches: PairSwitches): Set<BondNode> {
    const affectedNodes = addNeighbors(changedNodes);
    if (this.derivesBonds) {
      const bridgeNodes = new Set(changedNodes);
      changedNodes.forEach(updateMetalCutoffs);
      affectedNodes.forEach(updateFallbackCutoff);
      forEachContact(affectedNodes, false, (node, link) => {
        const wasDerived = link.contact.isDerived;
        classifyContact(node, link);
        if (link.contact.isDerived !== wasDerived) bridgeNodes.add(node).add(link.neighbor);
      });
      forEachContact([...bridgeNodes], false, classifyBridge);
    }
    const isSwitched = this.pairTable.applySwitches(switches).length > 0;
    forEachContact(isSwitched ? this.nodes : affectedNodes, isSwitched, (node, { neighbor, contact }) => {
      const order = getEffectiveOrder(contact);
      if (order !== contact.order) changedNodes.add(node).add(neighbor);
      contact.order = order;
    });
    return changedNodes;
  }
}

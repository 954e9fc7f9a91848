import { areVectorsEqual, AXES } from '../../geometry/vector';
import { findIndexById } from '../structure';
import type { Lattice, Structure } from '../types';
import { assignOrders, classifyBridges, classifyDistances } from './classification';
import { linkContacts, selectNearbyNodes } from './contact-search';
import { addNeighbors, createNode, linkStoredBonds, unlinkNode } from './links';
import { isUniformPair, PairTable } from './pair-table';
import { hasShortContact, updateFallbackCutoff, updateMetalCutoffs } from './rules';
import { findChangedSiteIds } from './structure-diff';
import type { BondNode, ElementPair, PairSwitches } from './types';

/** Above this, scanning the structure around each changed site costs more than a rebuild. */
export const MAX_CHANGED_SITE_COUNT = 64;

function areCellsEqual(first: Lattice | null, second: Lattice | null): boolean {
  if (!first || !second) return first === second;
  return AXES.every(
    (axis) =>
      areVectorsEqual(first.vectors[axis], second.vectors[axis]) &&
      first.periodicity[axis] === second.periodicity[axis],
  );
}

/** Returns the IDs of the sites that an edit changed, or null if the bonds have to be searched for anew. */
export function findLocalChange(previous: Structure, next: Structure): Set<number> | null {
  if (!areCellsEqual(previous.lattice, next.lattice)) return null;
  if (Math.abs(next.sites.length - previous.sites.length) > MAX_CHANGED_SITE_COUNT) return null;
  const changedIds = findChangedSiteIds(previous, next);
  return changedIds.size <= MAX_CHANGED_SITE_COUNT ? changedIds : null;
}

/** Returns `nodes` without `oldNodes` and with `newNodes`, both in index order, and renumbers the nodes that shift. */
function spliceNodes(nodes: readonly BondNode[], oldNodes: BondNode[], newNodes: BondNode[]): BondNode[] {
  const result = nodes.concat();
  if (oldNodes.length === newNodes.length && oldNodes.every((node, rank) => node.index === newNodes[rank].index)) {
    for (const node of newNodes) result[node.index] = node;
    return result;
  }
  oldNodes.forEach((node, removedCount) => result.splice(node.index - removedCount, 1));
  for (const node of newNodes) result.splice(node.index, 0, node);
  const firstIndex = Math.min(...[...oldNodes, ...newNodes].map((node) => node.index));
  for (let index = firstIndex; index < result.length; index++) result[index].index = index;
  return result;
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
    const changedIds = this.hasOverlappingAtoms ? null : findLocalChange(previous, structure);
    const changedNodes =
      changedIds && this.replaceNodes(previous, this.findIdsToRelink(previous, changedIds), switches);
    if (changedNodes) return changedNodes;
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

  private rebuild(switches: PairSwitches): void {
    this.resetNodes();
    this.hasOverlappingAtoms = this.derivesBonds && !linkContacts(this.nodes, this.structure.lattice, this.pairTable);
    if (this.hasOverlappingAtoms) this.resetNodes();
    const { nodes } = this;
    linkStoredBonds(this.structure, nodes, this.pairTable);
    for (const node of nodes) node.isUnlinked = false;
    const scope = { nodes, changedNodes: null };
    if (this.derivesBonds) {
      for (const node of nodes) updateMetalCutoffs(node);
      for (const node of nodes) updateFallbackCutoff(node);
      classifyDistances(scope);
      if (this.pairTable.hasBridgeablePairs()) classifyBridges(scope);
    }
    this.pairTable.applySwitches(switches);
    if (this.structure.bonds.length > 0 || !this.pairTable.pairs.every(isUniformPair)) assignOrders(scope);
  }

  /** Adds the metals that may lose their last short contact: the search may have omitted their long ones. */
  private findIdsToRelink(previous: Structure, changedIds: Set<number>): Set<number> {
    if (!previous.lattice) return changedIds;
    const exposedMetals = addNeighbors(this.findNodes(previous, [...changedIds])).filter(
      (node) => node.isMetal && hasShortContact(node) && !hasShortContact(node, changedIds),
    );
    return new Set([...changedIds, ...exposedMetals.map((node) => node.site.id)]);
  }

  private findNodes(previous: Structure, siteIds: readonly number[]): BondNode[] {
    return siteIds.flatMap((id) => this.nodes[findIndexById(previous.sites, id)] ?? []);
  }

  /** Returns null if the edit made atoms overlap, which needs a rebuild. */
  private replaceNodes(previous: Structure, changedIds: Set<number>, switches: PairSwitches): Set<BondNode> | null {
    const { structure } = this;
    const sortedIds = [...changedIds].sort((first, second) => first - second);
    const oldNodes = this.findNodes(previous, sortedIds);
    const formerNeighbors = addNeighbors(oldNodes).filter((node) => !changedIds.has(node.site.id));
    oldNodes.forEach(unlinkNode);
    const newNodes = sortedIds
      .map((id) => findIndexById(structure.sites, id))
      .filter((index) => index >= 0)
      .map((index) => createNode(structure, structure.sites[index], index));
    const nodes = spliceNodes(this.nodes, oldNodes, newNodes);
    this.nodes = nodes;

    const { lattice } = structure;
    if (lattice && !linkContacts(selectNearbyNodes(nodes, newNodes, lattice), lattice, this.pairTable)) return null;
    linkStoredBonds(structure, nodes, this.pairTable);
    for (const node of newNodes) node.isUnlinked = false;
    return this.reclassifyAround(new Set([...formerNeighbors, ...addNeighbors(newNodes)]), switches);
  }

  /** Applies the rules as far from `changedNodes` as their contacts have an effect, and adds the nodes affected. */
  private reclassifyAround(changedNodes: Set<BondNode>, switches: PairSwitches): Set<BondNode> {
    const affectedNodes = addNeighbors(changedNodes);
    if (this.derivesBonds) {
      changedNodes.forEach(updateMetalCutoffs);
      affectedNodes.forEach(updateFallbackCutoff);
      classifyDistances({ nodes: affectedNodes, changedNodes });
      classifyBridges({ nodes: [...changedNodes], changedNodes });
    }
    const isSwitched = this.pairTable.applySwitches(switches);
    assignOrders({ nodes: isSwitched ? this.nodes : affectedNodes, changedNodes });
    return changedNodes;
  }
}

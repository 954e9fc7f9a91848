/** Applies the rules to the contacts of some nodes, in the order in which they depend on each other. */
import { getEffectiveOrder } from './pair-table';
import { isBondBridged, isDistanceBond } from './rules';
import type { BondNode, Link } from './types';

/**
 * The nodes whose contacts to classify. In a whole graph the forward links reach every contact. In a part of one, all
 * links are followed, and both ends of each contact that changes are added to `changedNodes`.
 */
export interface Scope {
  readonly nodes: readonly BondNode[];
  readonly changedNodes: Set<BondNode> | null;
}

function classifyDistance(node: BondNode, { neighbor, contact }: Link, changedNodes: Set<BondNode> | null): void {
  const isDerived = isDistanceBond(node, neighbor, contact);
  if (isDerived === (contact.derivation !== 'none')) return;
  const { pair } = contact;
  const change = isDerived ? 1 : -1;
  pair.derivedCount += change;
  if (contact.storedOrder === null) pair.bondCount += change;
  if (contact.derivation === 'bridged') pair.bridgedCount--;
  contact.derivation = isDerived ? 'direct' : 'none';
  contact.order = getEffectiveOrder(contact);
  changedNodes?.add(node).add(neighbor);
}

/** Decides which contacts are bonds. It needs the cutoffs of the nodes. */
export function classifyDistances({ nodes, changedNodes }: Scope): void {
  for (const node of nodes) {
    // In a new graph the search has settled the short contacts, and a long one is a bond only by a cutoff of its atoms.
    if (!changedNodes && node.fallbackCutoff === 0 && !node.hasLongShellContact) continue;
    for (let link = node.firstLink; link; link = link.next) {
      if (changedNodes || link.contact.derivation === 'none') classifyDistance(node, link, changedNodes);
    }
  }
}

function classifyBridge(node: BondNode, { neighbor, contact, offset }: Link, isNewGraph: boolean): void {
  if (contact.derivation === 'none') return;
  const isBridged =
    node.nonMetalLinkCount <= neighbor.nonMetalLinkCount
      ? isBondBridged(node, neighbor, offset, contact.distance)
      : isBondBridged(neighbor, node, -offset, contact.distance);
  if (isBridged === (contact.derivation === 'bridged')) return;
  contact.derivation = isBridged ? 'bridged' : 'direct';
  contact.pair.bridgedCount += isBridged ? 1 : -1;
  if (isNewGraph) contact.order = 0;
}

/** Decides which bonds are bridged. It needs the bonds of the nodes and of their neighbors. */
export function classifyBridges({ nodes, changedNodes }: Scope): void {
  const isNewGraph = !changedNodes;
  for (const node of nodes) {
    // In a new graph, only a bond from a metal with a non-metal neighbor has anything to change.
    if (isNewGraph && (!node.isMetal || node.nonMetalLinkCount === 0)) continue;
    for (let link = node.firstLink; link; link = link.next) {
      if (isNewGraph && (link.neighbor.nonMetalLinkCount === 0 || (!link.isForward && link.neighbor.isMetal))) continue;
      classifyBridge(node, link, isNewGraph);
    }
  }
}

/** Sets the effective orders. In a new graph each direct bond has order 1 and each bridged one 0 already. */
export function assignOrders({ nodes, changedNodes }: Scope): void {
  for (const node of nodes) {
    for (let link = node.firstLink; link; link = link.next) {
      if (!link.isForward && !changedNodes) continue;
      const { contact } = link;
      const order = getEffectiveOrder(contact);
      if (changedNodes && order !== contact.order) changedNodes.add(node).add(link.neighbor);
      contact.order = order;
    }
  }
}

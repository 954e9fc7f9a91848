/** Bonds as plain lists, for callers that need them once. */
import { ZERO_VECTOR, type Vector3 } from '../../geometry/vector';
import type { BondOrder, Structure } from '../types';
import { BondGraph } from './bond-graph';
import { unpackOffset } from './packed-offset';
import type { PairSwitches } from './types';

export interface EffectiveBond {
  /** Indices into the sites, with `indexA` ≤ `indexB`. */
  readonly indexA: number;
  readonly indexB: number;
  /** The lattice translation applied to site B. */
  readonly imageOffset: Vector3;
  readonly order: BondOrder;
}

function collectBonds({ nodes }: BondGraph): EffectiveBond[] {
  const bonds: EffectiveBond[] = [];
  for (const { index, firstLink } of nodes) {
    for (let link = firstLink; link; link = link.next) {
      const { neighbor, offset, isForward, contact } = link;
      if (!isForward || contact.order === 0) continue;
      const imageOffset = offset === 0 ? ZERO_VECTOR : unpackOffset(offset);
      bonds.push({ indexA: index, indexB: neighbor.index, imageOffset, order: contact.order });
    }
  }
  return bonds.sort((first, second) => first.indexA - second.indexA || first.indexB - second.indexB);
}

/**
 * Returns the bonds that are drawn: those stored in a molecule, and in a crystal the derived and manual bonds without
 * the removed ones. Element pairs that are off, by `switches` or by default, are left out.
 */
export function listEffectiveBonds(structure: Structure, switches: PairSwitches = {}): EffectiveBond[] {
  return collectBonds(new BondGraph(structure, switches));
}

/** Returns the bonds that a structure with these atoms has by default: the distance rule without bridged pairs. */
export function findDefaultBonds(structure: Structure): EffectiveBond[] {
  return collectBonds(new BondGraph({ ...structure, bonds: [] }, {}, true));
}

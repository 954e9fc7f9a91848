/** Reads which atom or bond an instance of a scene shows. */
import { unpackOffset } from '../structure/bonding/packed-offset';
import type { AtomReference, BondReference } from '../structure/types';
import { ATOM_REFERENCE_LAYOUT, BOND_REFERENCE_LAYOUT, type Scene } from './types';

export function getBondSegments({ bonds, bondLines }: Scene): Float32Array {
  return bondLines.length > 0 ? bondLines : bonds;
}

export function readAtomReference({ atomReferences }: Scene, atomIndex: number): AtomReference {
  const { stride, siteId, offset } = ATOM_REFERENCE_LAYOUT;
  const start = stride * atomIndex;
  return { siteId: atomReferences[start + siteId], imageOffset: unpackOffset(atomReferences[start + offset]) };
}

export function readBondReference({ bondReferences }: Scene, bondIndex: number): BondReference {
  const { stride, siteA, offsetA, siteB, offsetB } = BOND_REFERENCE_LAYOUT;
  const start = stride * bondIndex;
  return {
    siteA: bondReferences[start + siteA],
    siteB: bondReferences[start + siteB],
    imageOffset: unpackOffset(bondReferences[start + offsetB] - bondReferences[start + offsetA]),
  };
}

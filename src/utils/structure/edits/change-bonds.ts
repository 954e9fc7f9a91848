import { computeDistance, subtractVectors, ZERO_VECTOR } from '../../geometry/vector';
import { getElement } from '../../tables/elements';
import { getBondKey } from '../bonding/bond-key';
import { CONTACT_FACTOR } from '../bonding/rules';
import type { StructurePatch } from '../patch';
import { getAtomPosition, getMainElement, getNextId, getSite } from '../structure';
import type { AtomReference, Bond, BondOrder, BondReference, Structure } from '../types';

export function createBondReference(first: AtomReference, second: AtomReference): BondReference {
  return {
    siteA: first.siteId,
    siteB: second.siteId,
    imageOffset: subtractVectors(second.imageOffset, first.imageOffset),
  };
}

export function listBondAtoms({ siteA, siteB, imageOffset }: BondReference): [AtomReference, AtomReference] {
  return [
    { siteId: siteA, imageOffset: ZERO_VECTOR },
    { siteId: siteB, imageOffset },
  ];
}

/** Returns the stored bond, if there is one, for each of `references`. */
export function findStoredBonds(structure: Structure, references: readonly BondReference[]): (Bond | undefined)[] {
  const siteIds = new Set(references.flatMap(({ siteA, siteB }) => [siteA, siteB]));
  const candidates = structure.bonds.filter(({ siteA, siteB }) => siteIds.has(siteA) && siteIds.has(siteB));
  const bondByKey = new Map(candidates.map((bond) => [getBondKey(bond), bond]));
  return references.map((reference) => bondByKey.get(getBondKey(reference)));
}

function storeBonds(
  structure: Structure,
  references: readonly BondReference[],
  state: Pick<Bond, 'order' | 'isRemoved'>,
): Bond[] {
  let nextId = getNextId(structure.bonds);
  return findStoredBonds(structure, references).flatMap((bond, index) => {
    if (bond?.order === state.order && bond.isRemoved === state.isRemoved) return [];
    const { siteA, siteB, imageOffset } = references[index];
    return { ...(bond ?? { id: nextId++, siteA, siteB, imageOffset }), ...state };
  });
}

/** Creates the bonds, or changes the order of those that exist. */
export function setBondOrder(
  structure: Structure,
  references: readonly BondReference[],
  order: BondOrder,
): StructurePatch {
  return { bonds: { upserts: storeBonds(structure, references, { order, isRemoved: false }) } };
}

function canBeDerived(structure: Structure, reference: BondReference): boolean {
  if (!structure.lattice) return false;
  const atoms = listBondAtoms(reference);
  const [first, second] = atoms.map((atom) => getAtomPosition(structure, atom));
  const [radiusA, radiusB] = atoms.map(
    ({ siteId }) => getElement(getMainElement(getSite(structure, siteId))).covalentRadius,
  );
  return computeDistance(first, second) <= CONTACT_FACTOR * (radiusA + radiusB);
}

/** A bond that a crystal would derive again is stored as removed. Any other is deleted. */
export function deleteBonds(structure: Structure, references: readonly BondReference[]): StructurePatch {
  const derivable = references.filter((reference) => canBeDerived(structure, reference));
  const others = references.filter((reference) => !canBeDerived(structure, reference));
  return {
    bonds: {
      upserts: storeBonds(structure, derivable, { order: 1, isRemoved: true }),
      removedIds: findStoredBonds(structure, others).flatMap((bond) => bond?.id ?? []),
    },
  };
}

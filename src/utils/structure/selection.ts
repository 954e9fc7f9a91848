/** What is selected. Highlights and counts use the site; measuring, bonding and planes use the image that was tapped. */
import { areVectorsEqual, ZERO_VECTOR } from '../geometry/vector';
import { createStructureGraph, findComponents } from '../molecule/topology/graph';
import { getBondKey } from './bonding/bond-key';
import { listEffectiveBonds } from './bonding/bonds';
import type { PairSwitches } from './bonding/types';
import { findIndexById } from './structure';
import type { AtomReference, BondReference, Structure } from './types';

export type SelectionMode = 'atom' | 'bond' | 'plane';

export interface Selection {
  /** In the order of selection, which angles and dihedrals follow. */
  readonly atoms: readonly AtomReference[];
  readonly bonds: readonly BondReference[];
  readonly planeIds: readonly number[];
}

export const EMPTY_SELECTION: Selection = { atoms: [], bonds: [], planeIds: [] };

/** Several views ask at every render, and a selection can hold 50,000 atoms. */
const siteIdsByAtoms = new WeakMap<Selection['atoms'], readonly number[]>();

export function listSelectedSiteIds({ atoms }: Selection): readonly number[] {
  const siteIds = siteIdsByAtoms.get(atoms) ?? [...new Set(atoms.map(({ siteId }) => siteId))];
  siteIdsByAtoms.set(atoms, siteIds);
  return siteIds;
}

export function countSelection(selection: Selection): number {
  return listSelectedSiteIds(selection).length + selection.bonds.length + selection.planeIds.length;
}

export function selectSites(siteIds: readonly number[]): Selection {
  return { ...EMPTY_SELECTION, atoms: siteIds.map((siteId) => ({ siteId, imageOffset: ZERO_VECTOR })) };
}

function areAtomsEqual(first: AtomReference, second: AtomReference): boolean {
  return first.siteId === second.siteId && areVectorsEqual(first.imageOffset, second.imageOffset);
}

function toggleItem<Item>(items: readonly Item[], item: Item, isSame: (other: Item) => boolean): Item[] {
  return items.some(isSame) ? items.filter((other) => !isSame(other)) : [...items, item];
}

/** An image and its source share one selection: any image of a selected site deselects it. */
export function toggleSite(selection: Selection, atom: AtomReference): Selection {
  return { ...selection, atoms: toggleItem(selection.atoms, atom, ({ siteId }) => siteId === atom.siteId) };
}

/** Treats the images of a site as separate atoms, since a bond or a plane can join several of them. */
export function toggleImage(selection: Selection, atom: AtomReference): Selection {
  return { ...selection, atoms: toggleItem(selection.atoms, atom, (other) => areAtomsEqual(other, atom)) };
}

export function toggleBond(selection: Selection, bond: BondReference): Selection {
  const key = getBondKey(bond);
  // Comparing the sites first avoids building a key for each selected bond.
  const isSame = (other: BondReference): boolean =>
    (other.siteA === bond.siteA || other.siteB === bond.siteA) && getBondKey(other) === key;
  return { ...selection, bonds: toggleItem(selection.bonds, bond, isSame) };
}

/** One plane is selected at a time. */
export function togglePlane(selection: Selection, planeId: number): Selection {
  return selection.planeIds.includes(planeId) ? EMPTY_SELECTION : { ...EMPTY_SELECTION, planeIds: [planeId] };
}

export function addAtomsToSelection(selection: Selection, atoms: readonly AtomReference[]): Selection {
  const siteIds = new Set(listSelectedSiteIds(selection));
  return { ...selection, atoms: [...selection.atoms, ...atoms.filter(({ siteId }) => !siteIds.has(siteId))] };
}

export function addBondsToSelection(selection: Selection, bonds: readonly BondReference[]): Selection {
  const bondByKey = new Map([...selection.bonds, ...bonds].map((bond) => [getBondKey(bond), bond]));
  return { ...selection, bonds: [...bondByKey.values()] };
}

/** Includes the sites that `element` shares with others. */
export function selectElement({ sites }: Structure, element: string): Selection {
  return selectSites(
    sites.filter(({ species }) => species.some((entry) => entry.element === element)).map(({ id }) => id),
  );
}

/** Inverting the empty selection selects all. */
export function invertSiteSelection({ sites }: Structure, selection: Selection): Selection {
  const siteIds = new Set(listSelectedSiteIds(selection));
  return selectSites(sites.filter(({ id }) => !siteIds.has(id)).map(({ id }) => id));
}

export function invertBondSelection(structure: Structure, selection: Selection, switches?: PairSwitches): Selection {
  const { sites } = structure;
  const keys = new Set(selection.bonds.map(getBondKey));
  const bonds = listEffectiveBonds(structure, switches)
    .map(({ indexA, indexB, imageOffset }) => ({ siteA: sites[indexA].id, siteB: sites[indexB].id, imageOffset }))
    .filter((bond) => keys.size === 0 || !keys.has(getBondKey(bond)));
  return { ...EMPTY_SELECTION, bonds };
}

/** Adds every site that drawn bonds connect to a selected one. */
export function selectFragments(structure: Structure, selection: Selection, switches?: PairSwitches): Selection {
  const { sites } = structure;
  const roots = selection.atoms.map(({ siteId }) => findIndexById(sites, siteId));
  const indices = findComponents(createStructureGraph(structure, switches), roots).flatMap(({ atoms }) => atoms);
  return addAtomsToSelection(selection, selectSites(indices.map((index) => sites[index].id)).atoms);
}

/** Drops what `structure` no longer has, as after an undo. Returns `selection` itself if that is nothing. */
export function pruneSelection(structure: Structure, selection: Selection): Selection {
  const hasSite = (siteId: number): boolean => findIndexById(structure.sites, siteId) >= 0;
  const atoms = selection.atoms.filter(({ siteId }) => hasSite(siteId));
  const bonds = selection.bonds.filter(({ siteA, siteB }) => hasSite(siteA) && hasSite(siteB));
  const planeIds = selection.planeIds.filter((id) => findIndexById(structure.planes, id) >= 0);
  const isUnchanged =
    atoms.length === selection.atoms.length &&
    bonds.length === selection.bonds.length &&
    planeIds.length === selection.planeIds.length;
  return isUnchanged ? selection : { atoms, bonds, planeIds };
}

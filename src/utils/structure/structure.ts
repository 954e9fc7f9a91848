/** Constructors and accessors for `Structure`. */
import { FULL_PERIODICITY } from '../geometry/cell';
import { IDENTITY_MATRIX, invertMatrix, multiplyVectorMatrix, type Matrix3 } from '../geometry/matrix';
import { addVectors, ZERO_VECTOR, type Vector3 } from '../geometry/vector';
import type { AtomReference, Bond, BondOrder, Crystal, Lattice, Site, Species, Structure } from './types';

export interface Identified {
  readonly id: number;
}

const pureSpeciesByElement = new Map<string, readonly Species[]>();

/** Returns the species list of a fully occupied site. Sites of one element share it. */
export function getPureSpecies(element: string): readonly Species[] {
  let species = pureSpeciesByElement.get(element);
  if (!species) {
    species = [{ element, occupancy: 1 }];
    pureSpeciesByElement.set(element, species);
  }
  return species;
}

export function createSite(id: number, element: string, position: Vector3): Site {
  return { id, species: getPureSpecies(element), position, charge: 0, label: null, isFixed: false };
}

export function createBond(id: number, siteA: number, siteB: number, order: BondOrder = 1): Bond {
  return { id, siteA, siteB, imageOffset: ZERO_VECTOR, order, isRemoved: false };
}

/** Returns a fully periodic lattice in P1. */
export function createLattice(vectors: Matrix3): Lattice {
  return {
    vectors,
    periodicity: FULL_PERIODICITY,
    system: 'triclinic',
    hallNumber: 1,
    supercellMatrix: IDENTITY_MATRIX,
  };
}

export function createCrystal(lattice: Lattice, sites: readonly Site[]): Crystal {
  return { lattice, sites, bonds: [], planes: [] };
}

export function createMolecule(sites: readonly Site[], bonds: readonly Bond[]): Structure {
  return { lattice: null, sites, bonds, planes: [] };
}

export function isCrystal(structure: Structure): structure is Crystal {
  return structure.lattice !== null;
}

/** Returns the element with the highest occupancy. */
export function getMainElement(site: Site): string {
  return site.species[0].element;
}

export function getNextId(items: readonly Identified[]): number {
  return items.length === 0 ? 0 : items[items.length - 1].id + 1;
}

/** Returns the index of the first item whose ID is at least `id`. */
function findInsertionIndex(items: readonly Identified[], id: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (items[middle].id < id) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns −1 if no item has `id`. */
export function findIndexById(items: readonly Identified[], id: number): number {
  if (items[id]?.id === id) return id;
  const index = findInsertionIndex(items, id);
  return items[index]?.id === id ? index : -1;
}

export function getSite(structure: Structure, siteId: number): Site {
  const site = structure.sites[findIndexById(structure.sites, siteId)];
  if (!site) throw new Error(`structure has no site with id ${siteId}`);
  return site;
}

/** Converts a position in the structure's own coordinates to Cartesian Å. */
export function convertToCartesian({ lattice }: Structure, position: Vector3): Vector3 {
  return lattice ? multiplyVectorMatrix(position, lattice.vectors) : position;
}

/** Converts Cartesian Å to the structure's own coordinates. */
export function convertFromCartesian({ lattice }: Structure, position: Vector3): Vector3 {
  return lattice ? multiplyVectorMatrix(position, invertMatrix(lattice.vectors)) : position;
}

/** Returns the Cartesian position of one image of a site. */
export function getAtomPosition(structure: Structure, { siteId, imageOffset }: AtomReference): Vector3 {
  return convertToCartesian(structure, addVectors(getSite(structure, siteId).position, imageOffset));
}

/** Returns the Cartesian positions of all sites as a flat x, y, z array. */
export function computeCartesianPositions({ lattice, sites }: Structure): Float64Array {
  const [[ax, ay, az], [bx, by, bz], [cx, cy, cz]] = lattice?.vectors ?? IDENTITY_MATRIX;
  const positions = new Float64Array(3 * sites.length);
  for (let index = 0; index < sites.length; index++) {
    const { position } = sites[index];
    const u = position[0];
    const v = position[1];
    const w = position[2];
    positions[3 * index] = u * ax + v * bx + w * cx;
    positions[3 * index + 1] = u * ay + v * by + w * cy;
    positions[3 * index + 2] = u * az + v * bz + w * cz;
  }
  return positions;
}

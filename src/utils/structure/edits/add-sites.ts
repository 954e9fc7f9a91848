import { DomainError } from '../../errors';
import { wrapPosition } from '../../geometry/cell';
import {
  addVectors,
  computeLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../geometry/vector';
import { computeOrbit } from '../../symmetry/orbit';
import { getSetting, listOperations } from '../../symmetry/space-groups';
import { snapToSpecialPosition } from '../../symmetry/special-position';
import { getElement } from '../../tables/elements';
import type { StructurePatch } from '../patch';
import {
  convertFromCartesian,
  convertToCartesian,
  createBond,
  createSite,
  getMainElement,
  getNextId,
  getSite,
} from '../structure';
import { MAX_IMPORTED_SITE_COUNT, type AtomReference, type Site, type Structure } from '../types';
import { updateSymmetry } from './broken-symmetry';
import { listNearbyAtoms } from './nearby-atoms';
import { findOpenDirection } from './open-direction';

/** Below the shortest bond, 0.74 Å in H₂. */
const MINIMUM_SEPARATION_ANGSTROM = 0.4;
/** How far beyond the new atom other atoms still count as obstacles. */
const OBSTACLE_RANGE_ANGSTROM = 2.5;
const TETRAHEDRAL_GROUPS = [14, 15, 16];
const CELL_CENTER: Vector3 = [0.5, 0.5, 0.5];

export function assertSiteCapacity(structure: Structure, addedSiteCount: number): void {
  if (structure.sites.length + addedSiteCount > MAX_IMPORTED_SITE_COUNT) {
    throw new DomainError('project-full', `structure would exceed ${MAX_IMPORTED_SITE_COUNT} sites`, {
      maxSiteCount: MAX_IMPORTED_SITE_COUNT,
    });
  }
}

/** `position` is in the structure's own coordinates. */
export function assertPositionFree(structure: Structure, position: Vector3): void {
  const [obstacle] = listNearbyAtoms(structure, position, MINIMUM_SEPARATION_ANGSTROM);
  if (obstacle) {
    throw new DomainError('position-occupied', `site ${obstacle.site.id} is ${obstacle.distance} Å from the position`, {
      element: getMainElement(obstacle.site),
    });
  }
}

/** `positions` are in the structure's own coordinates and equivalent by symmetry, so one check covers them all. */
export function addSites(structure: Structure, element: string, positions: readonly Vector3[]): StructurePatch {
  assertSiteCapacity(structure, positions.length);
  assertPositionFree(structure, positions[0]);
  const firstId = getNextId(structure.sites);
  const upserts = positions.map((position, index) => createSite(firstId + index, element, position));
  return updateSymmetry(structure, { sites: { upserts } });
}

/** Returns the positions that "Add site" fills for typed coordinates: their orbit if `appliesGroup`, else only them. */
export function listSitePositions({ lattice }: Structure, position: Vector3, appliesGroup: boolean): Vector3[] {
  if (!lattice) return [position];
  if (!appliesGroup) return [wrapPosition(position, lattice.periodicity)];
  const operations = listOperations(getSetting(lattice.hallNumber));
  return computeOrbit(snapToSpecialPosition(position, operations, lattice), operations, lattice);
}

/** Adds exactly one atom. In a crystal it is not wrapped into the cell, so that it appears where it was put. */
export function addAtom(structure: Structure, element: string, cartesianPosition: Vector3): StructurePatch {
  return addSites(structure, element, [convertFromCartesian(structure, cartesianPosition)]);
}

/** The bonds of a molecule's C, N, O or their congeners while all are single and a tetrahedral position is free. */
function listTetrahedralBonds(structure: Structure, anchor: Site): Vector3[] {
  if (structure.lattice || !TETRAHEDRAL_GROUPS.includes(getElement(getMainElement(anchor)).group ?? 0)) return [];
  const bonds = structure.bonds.filter(({ siteA, siteB }) => siteA === anchor.id || siteB === anchor.id);
  if (bonds.length > 3 || bonds.some(({ order }) => order > 1)) return [];
  return bonds
    .map(({ siteA, siteB }) => getSite(structure, siteA === anchor.id ? siteB : siteA))
    .map(({ position }) => subtractVectors(position, anchor.position))
    .filter((vector) => computeLength(vector) > 0)
    .map(normalizeVector);
}

/** Adds an atom at the sum of the covalent radii from `anchor`, in the most open direction. */
export function attachAtom(structure: Structure, element: string, anchor: AtomReference): StructurePatch {
  const anchorSite = getSite(structure, anchor.siteId);
  const center = addVectors(anchorSite.position, anchor.imageOffset);
  const bondLength = getElement(element).covalentRadius + getElement(getMainElement(anchorSite)).covalentRadius;
  const inward = convertToCartesian(structure, subtractVectors(CELL_CENTER, center));
  const direction = findOpenDirection(bondLength, {
    obstacles: listNearbyAtoms(structure, center, bondLength + OBSTACLE_RANGE_ANGSTROM)
      .filter(({ distance }) => distance > MINIMUM_SEPARATION_ANGSTROM)
      .map(({ vector }) => vector),
    tetrahedralBonds: listTetrahedralBonds(structure, anchorSite),
    preferredDirection: structure.lattice && computeLength(inward) > 0 ? normalizeVector(inward) : [1, 0, 0],
  });
  const position = addVectors(convertToCartesian(structure, center), scaleVector(direction, bondLength));
  const patch = addAtom(structure, element, position);
  if (structure.lattice) return patch;
  const bond = createBond(getNextId(structure.bonds), anchorSite.id, getNextId(structure.sites));
  return { ...patch, bonds: { upserts: [bond] } };
}

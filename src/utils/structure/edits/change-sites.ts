import { addVectors, areVectorsEqual, subtractVectors, ZERO_VECTOR, type Vector3 } from '../../geometry/vector';
import { sumOccupancies } from '../composition';
import type { StructurePatch } from '../patch';
import { convertFromCartesian, getMainElement, getPureSpecies, getSite } from '../structure';
import type { AtomReference, Plane, Site, Species, Structure } from '../types';
import { updateSymmetry } from './broken-symmetry';
import { OCCUPANCY_RESOLUTION } from './species';

export type SiteChanges = Partial<Omit<Site, 'id'>>;

/** Removes the sites, with the stored bonds and the planes that depend on them. */
export function deleteSites(structure: Structure, siteIds: readonly number[]): StructurePatch {
  const deletedIds = new Set(siteIds);
  const bonds = structure.bonds.filter(({ siteA, siteB }) => deletedIds.has(siteA) || deletedIds.has(siteB));
  const planes = structure.planes.filter(({ atoms }) => atoms.some(({ siteId }) => deletedIds.has(siteId)));
  return updateSymmetry(structure, {
    sites: { removedIds: [...deletedIds] },
    bonds: bonds.length > 0 ? { removedIds: bonds.map(({ id }) => id) } : undefined,
    planes: planes.length > 0 ? { removedIds: planes.map(({ id }) => id) } : undefined,
  });
}

export function updateSites(structure: Structure, siteIds: readonly number[], changes: SiteChanges): StructurePatch {
  const upserts = siteIds.map((siteId) => ({ ...getSite(structure, siteId), ...changes }));
  return updateSymmetry(structure, { sites: { upserts } });
}

/** Keeps the total occupancy of the site. */
function replaceSpecies(species: readonly Species[], element: string): readonly Species[] {
  const occupancy = sumOccupancies(species);
  return occupancy > 1 - OCCUPANCY_RESOLUTION ? getPureSpecies(element) : [{ element, occupancy }];
}

/** The label and charge described the old element, so they are cleared. */
export function replaceElement(structure: Structure, siteIds: readonly number[], element: string): StructurePatch {
  const upserts = siteIds
    .map((siteId) => getSite(structure, siteId))
    .filter((site) => site.species.length > 1 || getMainElement(site) !== element)
    .map((site) => ({ ...site, species: replaceSpecies(site.species, element), label: null, charge: 0 }));
  return updateSymmetry(structure, { sites: { upserts } });
}

/** Rewrites the offsets in bonds and planes after each of `atoms` has become its site's stored position. */
function rebaseOffsets(structure: Structure, atoms: readonly AtomReference[]): StructurePatch {
  const images = atoms.filter(({ imageOffset }) => !areVectorsEqual(imageOffset, ZERO_VECTOR));
  if (images.length === 0) return {};
  const shiftBySiteId = new Map(images.map(({ siteId, imageOffset }) => [siteId, imageOffset]));
  const getShift = (siteId: number): Vector3 => shiftBySiteId.get(siteId) ?? ZERO_VECTOR;
  const bonds = structure.bonds
    .filter(({ siteA, siteB }) => shiftBySiteId.has(siteA) || shiftBySiteId.has(siteB))
    .map((bond) => ({
      ...bond,
      imageOffset: addVectors(bond.imageOffset, subtractVectors(getShift(bond.siteA), getShift(bond.siteB))),
    }));
  const planes = structure.planes
    .filter((plane) => plane.atoms.some(({ siteId }) => shiftBySiteId.has(siteId)))
    .map((plane): Plane => {
      const [first, second, third] = plane.atoms.map(({ siteId, imageOffset }) => ({
        siteId,
        imageOffset: subtractVectors(imageOffset, getShift(siteId)),
      }));
      return { ...plane, atoms: [first, second, third] };
    });
  return {
    bonds: bonds.length > 0 ? { upserts: bonds } : undefined,
    planes: planes.length > 0 ? { upserts: planes } : undefined,
  };
}

/**
 * Moves `atoms`, one for each site, by a Cartesian displacement. The moved image becomes the site's stored position,
 * since an image that leaves the cell boundary is no longer drawn.
 */
export function moveAtoms(
  structure: Structure,
  atoms: readonly AtomReference[],
  displacement: Vector3,
): StructurePatch {
  const shift = convertFromCartesian(structure, displacement);
  const upserts = atoms.map(({ siteId, imageOffset }) => {
    const site = getSite(structure, siteId);
    return { ...site, position: addVectors(addVectors(site.position, imageOffset), shift) };
  });
  return updateSymmetry(structure, { ...rebaseOffsets(structure, atoms), sites: { upserts } });
}

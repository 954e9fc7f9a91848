/** After an edit that breaks the space group, the lattice is labeled P1. Its crystal system stays. */
import { areVectorsEqual } from '../../geometry/vector';
import { DEFAULT_TOLERANCE_ANGSTROM } from '../../symmetry/operation-matcher';
import { fitsSetting } from '../../symmetry/setting-fit';
import { getSetting, P1_HALL_NUMBER } from '../../symmetry/space-groups';
import { createTypedCell } from '../../symmetry/typed-cell';
import type { StructurePatch } from '../patch';
import { findIndexById, getSite } from '../structure';
import type { Lattice, Site, Structure } from '../types';

function isUnionOfOrbits(sites: readonly Site[], { vectors, hallNumber }: Lattice): boolean {
  return (
    sites.length === 0 ||
    fitsSetting(createTypedCell(vectors, sites), getSetting(hallNumber), DEFAULT_TOLERANCE_ANGSTROM)
  );
}

/**
 * Adds the P1 label to a patch of sites that breaks the group. The group survives when the removed sites and the added
 * sites are whole orbits, so the cost depends on the size of the patch and not of the crystal.
 */
export function updateSymmetry(structure: Structure, patch: StructurePatch): StructurePatch {
  const { lattice, sites } = structure;
  if (!lattice || lattice.hallNumber === P1_HALL_NUMBER) return patch;
  const oldSites = (patch.sites?.removedIds ?? []).map((id) => getSite(structure, id));
  const newSites: Site[] = [];
  for (const site of patch.sites?.upserts ?? []) {
    const oldSite: Site | undefined = sites[findIndexById(sites, site.id)];
    if (oldSite?.species === site.species && areVectorsEqual(oldSite.position, site.position)) continue;
    if (oldSite) oldSites.push(oldSite);
    newSites.push(site);
  }
  if (isUnionOfOrbits(oldSites, lattice) && isUnionOfOrbits(newSites, lattice)) return patch;
  return { ...patch, lattice: { ...lattice, hallNumber: P1_HALL_NUMBER } };
}

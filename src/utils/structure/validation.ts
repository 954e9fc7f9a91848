import { computeCellVolume } from '../geometry/cell';
import { getSetting } from '../symmetry/space-groups';
import { getElement } from '../tables/elements';
import { getSite } from './structure';
import type { Structure } from './types';

/** Throws if stored data would break the code that draws or edits the structure. */
export function assertValidStructure(structure: Structure, isLatticeExpected: boolean): void {
  const { lattice, sites, bonds, planes } = structure;
  if ((lattice !== null) !== isLatticeExpected) throw new Error(`lattice presence does not match ${isLatticeExpected}`);
  if (lattice) {
    getSetting(lattice.hallNumber);
    if (!(computeCellVolume(lattice.vectors) > 0)) throw new Error('lattice vectors have no positive volume');
  }
  for (const { id, species, position } of sites) {
    if (!Number.isFinite(position[0] + position[1] + position[2]))
      throw new Error(`site ${id} has a non-finite position`);
    if (species.length === 0) throw new Error(`site ${id} has no species`);
    for (const { element } of species) getElement(element);
  }
  for (const { siteA, siteB } of bonds) {
    getSite(structure, siteA);
    getSite(structure, siteB);
  }
  for (const { siteId } of planes.flatMap((plane) => plane.atoms)) getSite(structure, siteId);
}

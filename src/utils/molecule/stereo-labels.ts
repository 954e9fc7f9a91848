/** Cahn–Ingold–Prelog labels of a molecule's stereocentres, read from its 3D coordinates. */
import { Molecule } from 'openchemlib';

import { findIndexById, getMainElement } from '../structure/structure';
import type { Structure } from '../structure/types';
import { getElement } from '../tables/elements';

export interface StereoLabel {
  readonly siteId: number;
  readonly label: 'R' | 'S';
}

export function findStereoLabels({ sites, bonds }: Structure): StereoLabel[] {
  const molecule = new Molecule(sites.length, bonds.length);
  sites.forEach((site, index) => {
    const atom = molecule.addAtom(getElement(getMainElement(site)).number);
    molecule.setAtomCharge(atom, site.charge);
    molecule.setAtomX(atom, site.position[0]);
    molecule.setAtomY(atom, site.position[1]);
    molecule.setAtomZ(atom, site.position[2]);
    // OpenChemLib reorders hydrogens, and the map number follows the atom.
    molecule.setAtomMapNo(atom, index + 1);
  });
  for (const { siteA, siteB, order } of bonds) {
    molecule.setBondOrder(molecule.addBond(findIndexById(sites, siteA), findIndexById(sites, siteB)), order);
  }
  molecule.ensureHelperArrays(Molecule.cHelperCIP);

  const labels: StereoLabel[] = [];
  for (let atom = 0; atom < molecule.getAtoms(); atom++) {
    const parity = molecule.getAtomCIPParity(atom);
    const siteId = sites[molecule.getAtomMapNo(atom) - 1].id;
    if (parity === Molecule.cAtomCIPParityRorM) labels.push({ siteId, label: 'R' });
    if (parity === Molecule.cAtomCIPParitySorP) labels.push({ siteId, label: 'S' });
  }
  return labels;
}

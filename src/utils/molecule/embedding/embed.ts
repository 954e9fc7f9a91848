/** From a SMILES or a 2D molfile to a relaxed 3D structure with all of its hydrogens. */
import { Molecule } from 'openchemlib';

import { DomainError } from '../../errors';
import { createForceField } from '../../force-field/force-field';
import { minimizeObjective } from '../../force-field/minimizer';
import { UFF_MINIMIZER_OPTIONS } from '../../force-field/optimize';
import { computeCentroid, readVector, subtractVectors, type Vector3 } from '../../geometry/vector';
import { createBond, createMolecule, createSite } from '../../structure/structure';
import type { BondOrder, Structure } from '../../structure/types';
import { parseSmilesWithAtoms } from '../smiles/parse-smiles';
import { createSpecificationSystem, findConformer } from './conformer';
import { listCoordinationConstraints } from './coordination';
import { dockFragment, splitFragments, type PositionedAtom } from './fragments';
import { readSpecification } from './specification';
import type { MoleculeSpecification } from './types';

const NITROGEN_NUMBER = 7;

function computePositions(specification: MoleculeSpecification): Vector3[] {
  const fragments = splitFragments(specification);
  const positions = new Float64Array(3 * specification.atoms.length);
  const placedAtoms: PositionedAtom[] = [];
  for (const { atomIndices, specification: part } of fragments) {
    const conformer = findConformer(part);
    const atoms = dockFragment(
      placedAtoms,
      part.atoms.map(({ charge }, atom) => ({ position: readVector(conformer, atom), charge })),
    );
    atoms.forEach(({ position }, atom) => positions.set(position, 3 * atomIndices[atom]));
    placedAtoms.push(...atoms);
  }
  if (fragments.length > 1) {
    minimizeObjective(
      createForceField(createSpecificationSystem(specification), positions),
      positions,
      UFF_MINIMIZER_OPTIONS,
    );
  }
  return specification.atoms.map((_, atom) => readVector(positions, atom));
}

function embedSpecification(specification: MoleculeSpecification): Structure {
  const positions = computePositions(specification);
  const center = computeCentroid(positions);
  return createMolecule(
    specification.atoms.map(({ element, charge }, atom) => ({
      ...createSite(atom, element, subtractVectors(positions[atom], center)),
      charge,
    })),
    specification.bonds.map(({ indexA, indexB, order }, bond) => createBond(bond, indexA, indexB, order as BondOrder)),
  );
}

/** The atoms are in the order of the text, followed by the implicit hydrogens. */
export function embedSmiles(smiles: string): Structure {
  const { molecule, atoms } = parseSmilesWithAtoms(smiles);
  return embedSpecification(readSpecification(molecule, listCoordinationConstraints(atoms)));
}

/** Takes the configuration of stereocenters from the wedges, and that of double bonds from the drawing. */
export function embedMolfile(molfile: string): Structure {
  const molecule = Molecule.fromMolfile(molfile);
  if (molecule.getAllAtoms() === 0) throw new DomainError('embedding-failed', 'molfile has no readable atoms');
  // OpenChemLib sees the configuration of an imine, C=N–H, only if its hydrogen is an isotope.
  molecule.ensureHelperArrays(Molecule.cHelperNeighbours);
  for (let atom = molecule.getAtoms(); atom < molecule.getAllAtoms(); atom++) {
    if (molecule.getAtomicNo(molecule.getConnAtom(atom, 0)) === NITROGEN_NUMBER) molecule.setAtomMass(atom, 1);
  }
  molecule.ensureHelperArrays(Molecule.cHelperParities);
  return embedSpecification(readSpecification(molecule, []));
}

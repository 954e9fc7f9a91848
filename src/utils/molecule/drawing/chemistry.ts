/** The bridge between a drawing and OpenChemLib's molecule model, which supplies hydrogens, valences and stereochemistry. */
import { Molecule } from 'openchemlib';

import type { BondOrder } from '../../structure/types';
import { ELEMENTS, getElement } from '../../tables/elements';
import type { Formula } from '../generator/formula-text';
import { BOND_LENGTH, type BondStereo, type Drawing, type DrawnAtom, type DrawnBond } from './drawing';

export interface MoleculeSummary extends Formula {
  readonly valenceErrorCount: number;
  /** The stereocenters whose wedges are missing or contradict each other. */
  readonly undefinedCenterCount: number;
}

const STEREO_BOND_TYPES = { wedge: Molecule.cBondTypeUp, hash: Molecule.cBondTypeDown };
const PLAIN_BOND_TYPES = { 1: Molecule.cBondTypeSingle, 2: Molecule.cBondTypeDouble, 3: Molecule.cBondTypeTriple };

function listAtomIndices(molecule: Molecule): number[] {
  return Array.from({ length: molecule.getAllAtoms() }, (_, index) => index);
}

/** OpenChemLib reorders drawn hydrogens, so each atom's map number is its index in the drawing plus one. */
export function convertToMolecule({ atoms, bonds }: Drawing): Molecule {
  const molecule = new Molecule(atoms.length, bonds.length);
  for (const { element, charge, x, y } of atoms) {
    const atomIndex = molecule.addAtom(getElement(element).number);
    molecule.setAtomCharge(atomIndex, charge);
    molecule.setAtomX(atomIndex, x);
    molecule.setAtomY(atomIndex, y);
    molecule.setAtomMapNo(atomIndex, atomIndex + 1, false);
  }
  for (const { from, to, order, stereo } of bonds) {
    molecule.setBondType(
      molecule.addBond(from, to),
      stereo === 'none' ? PLAIN_BOND_TYPES[order] : STEREO_BOND_TYPES[stereo],
    );
  }
  molecule.ensureHelperArrays(Molecule.cHelperRings);
  return molecule;
}

function getSymbol(molecule: Molecule, atomIndex: number): string {
  return ELEMENTS[molecule.getAtomicNo(atomIndex) - 1].symbol;
}

function getBondStereo(bondType: number): BondStereo {
  if (bondType === STEREO_BOND_TYPES.wedge) return 'wedge';
  return bondType === STEREO_BOND_TYPES.hash ? 'hash' : 'none';
}

/** Atoms and bonds have the indices that they have in `molecule`. */
export function convertToDrawing(molecule: Molecule): Drawing {
  const atoms = listAtomIndices(molecule).map((index): DrawnAtom => ({
    element: getSymbol(molecule, index),
    charge: molecule.getAtomCharge(index),
    x: molecule.getAtomX(index),
    y: molecule.getAtomY(index),
  }));
  const bonds = Array.from({ length: molecule.getAllBonds() }, (_, index): DrawnBond => ({
    from: molecule.getBondAtom(0, index),
    to: molecule.getBondAtom(1, index),
    order: Math.max(1, molecule.getBondOrder(index)) as BondOrder,
    stereo: getBondStereo(molecule.getBondType(index)),
  }));
  return { atoms, bonds };
}

/** Gives `molecule` standard 2D coordinates, and wedges for its stereocenters. */
export function layOutMolecule(molecule: Molecule): void {
  molecule.inventCoordinates({ keepHydrogens: true });
  molecule.scaleCoords(BOND_LENGTH / (molecule.getAllBonds() > 0 ? molecule.getAverageBondLength(false) : 1));
  molecule.ensureHelperArrays(Molecule.cHelperRings);
}

/** Equal for identical molecules, configurations included. */
export function computeIdentityKey(molecule: Molecule): string {
  molecule.ensureHelperArrays(Molecule.cHelperParities);
  // An ID code takes the configurations from wedges and coordinates, which a molecule read from SMILES lacks.
  const copy = molecule.getCompactCopy();
  copy.inventCoordinates();
  return copy.getIDCode();
}

export function hasValenceError(molecule: Molecule, atomIndex: number): boolean {
  return molecule.getFreeValence(atomIndex) < 0 && !molecule.isMetalAtom(atomIndex);
}

export function computeFormula(molecule: Molecule): Formula {
  const composition: Record<string, number> = {};
  let charge = 0;
  for (const atomIndex of listAtomIndices(molecule)) {
    const symbol = getSymbol(molecule, atomIndex);
    const hydrogenCount = molecule.getImplicitHydrogens(atomIndex);
    composition[symbol] = (composition[symbol] ?? 0) + 1;
    if (hydrogenCount > 0) composition.H = (composition.H ?? 0) + hydrogenCount;
    charge += molecule.getAtomCharge(atomIndex);
  }
  return { composition, charge };
}

export function summarizeDrawing(drawing: Drawing): MoleculeSummary {
  const molecule = convertToMolecule(drawing);
  molecule.ensureHelperArrays(Molecule.cHelperParities);
  const atomIndices = listAtomIndices(molecule);
  return {
    ...computeFormula(molecule),
    valenceErrorCount: atomIndices.filter((index) => hasValenceError(molecule, index)).length,
    undefinedCenterCount: atomIndices.filter((index) => molecule.getAtomParity(index) === Molecule.cAtomParityUnknown)
      .length,
  };
}

/** The bridge between a drawing and OpenChemLib's molecule model, which supplies hydrogens, valences and stereochemistry. */
import { Molecule } from 'openchemlib';

import type { Composition } from '../../structure/composition';
import type { BondOrder } from '../../structure/types';
import { ELEMENTS, getElement } from '../../tables/elements';
import { BOND_LENGTH, type BondStereo, type Drawing, type DrawnAtom, type DrawnBond } from './drawing';

export interface MoleculeSummary {
  readonly composition: Composition;
  readonly charge: number;
  readonly valenceErrorCount: number;
}

const STEREO_BOND_TYPES = { wedge: Molecule.cBondTypeUp, hash: Molecule.cBondTypeDown };
const PLAIN_BOND_TYPES = { 1: Molecule.cBondTypeSingle, 2: Molecule.cBondTypeDouble, 3: Molecule.cBondTypeTriple };

export function listAtomIndices(molecule: Molecule): number[] {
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

/** Gives `molecule` standard 2D coordinates, and wedges for its stereocentres. */
export function layOutMolecule(molecule: Molecule): void {
  molecule.inventCoordinates({ keepHydrogens: true });
  molecule.scaleCoords(BOND_LENGTH / (molecule.getAllBonds() > 0 ? molecule.getAverageBondLength(false) : 1));
  molecule.ensureHelperArrays(Molecule.cHelperRings);
}

/** Equal for identical molecules, configurations included. Lays `molecule` out: its ID code takes them from the wedges. */
export function computeIdentityKey(molecule: Molecule): string {
  molecule.inventCoordinates();
  return molecule.getIDCode();
}

export function hasValenceError(molecule: Molecule, atomIndex: number): boolean {
  return molecule.getFreeValence(atomIndex) < 0 && !molecule.isMetalAtom(atomIndex);
}

export function countElements(molecule: Molecule): Composition {
  const composition: Record<string, number> = {};
  for (const atomIndex of listAtomIndices(molecule)) {
    const symbol = getSymbol(molecule, atomIndex);
    const hydrogenCount = molecule.getImplicitHydrogens(atomIndex);
    composition[symbol] = (composition[symbol] ?? 0) + 1;
    if (hydrogenCount > 0) composition.H = (composition.H ?? 0) + hydrogenCount;
  }
  return composition;
}

export function sumCharges(molecule: Molecule): number {
  return listAtomIndices(molecule).reduce((sum, atomIndex) => sum + molecule.getAtomCharge(atomIndex), 0);
}

export function summarizeDrawing(drawing: Drawing): MoleculeSummary {
  const molecule = convertToMolecule(drawing);
  return {
    composition: countElements(molecule),
    charge: sumCharges(molecule),
    valenceErrorCount: listAtomIndices(molecule).filter((index) => hasValenceError(molecule, index)).length,
  };
}

import { Molecule, SmilesParser } from 'openchemlib';

import { DomainError, getErrorMessage } from '../../errors';
import { createSmilesError } from '../syntax-error';
import { COORDINATION_CLASS_PATTERN } from './coordination-classes';
import { kekulizeAromaticAtoms } from './kekulize';
import { scanSmiles, type SmilesAtom } from './smiles-syntax';

const MAX_SMILES_LENGTH = 2_000;

/** Replaces, one for one, the characters that word processors and phone keyboards put in place of "-" and "#". */
function normalizePunctuation(text: string): string {
  return text.replace(/[‐‑‒–—−]/g, '-').replace(/≡/g, '#');
}

/** Overrides OpenChemLib, which reads "[Al]" as AlH₃ and "O=[N]=O" as HNO₂. */
function setImplicitHydrogenCount(molecule: Molecule, atomIndex: number, hydrogenCount: number): void {
  if (molecule.getImplicitHydrogens(atomIndex) === hydrogenCount) return;
  const occupiedValence = molecule.getOccupiedValence(atomIndex);
  const correction = molecule.getElectronValenceCorrection(atomIndex, occupiedValence);
  molecule.setAtomAbnormalValence(atomIndex, occupiedValence + hydrogenCount - correction);
}

function buildMolecule(smiles: string, atoms: readonly SmilesAtom[]): Molecule {
  try {
    // OpenChemLib moves a plain [H] to the end by swapping it with the last heavy atom. An isotope keeps its index.
    const text = smiles.replaceAll('[H]', '[1H]').replace(new RegExp(COORDINATION_CLASS_PATTERN, 'g'), '');
    return new SmilesParser({ noCactvs: true }).parseMolecule(text, { noCoordinates: true });
  } catch (error) {
    const aromaticAtom = atoms.find((atom) => atom.isAromatic);
    if (aromaticAtom && getErrorMessage(error).includes('aromatic')) {
      throw createSmilesError('invalid-aromatic-atom', aromaticAtom.index, aromaticAtom.token);
    }
    throw new DomainError('smiles-unsupported', `OpenChemLib rejected the SMILES: ${getErrorMessage(error)}`);
  }
}

function hasExcessValence(molecule: Molecule, atomIndex: number, { element, hydrogenCount }: SmilesAtom): boolean {
  if (element === 'H' || molecule.isMetalAtom(atomIndex)) return false;
  const valence = molecule.getOccupiedValence(atomIndex);
  // OpenChemLib would read the typing errors "CClC" and "C[CH2](C)C" as hypervalent hydrides.
  if (molecule.isHalogene(atomIndex) && hydrogenCount === null && valence > 1 && valence % 2 === 0) return true;
  if (element === 'C' && hydrogenCount && molecule.getAtomCharge(atomIndex) === 0) return valence + hydrogenCount > 4;
  return molecule.getFreeValence(atomIndex) < 0;
}

function validateAtom(molecule: Molecule, atomIndex: number, atom: SmilesAtom): void {
  if (atom.isAromatic && !molecule.isRingAtom(atomIndex)) {
    throw createSmilesError('invalid-aromatic-atom', atom.index, atom.token);
  }
  if (hasExcessValence(molecule, atomIndex, atom)) throw createSmilesError('excess-valence', atom.index, atom.token);
}

/**
 * Reads the first word of `text`; as in a .smi file, the rest is a title. The molecule has stereo parities, Kekulé bond
 * orders and no coordinates. Its atoms are in the order of the text, followed by the hydrogens of metal hydrides; a
 * written [H] is an atom of mass 1, and other hydrogens are implicit.
 */
export function parseSmilesWithAtoms(text: string): { molecule: Molecule; atoms: SmilesAtom[] } {
  const [, indentation, smiles] = /^(\s*)(\S*)/.exec(normalizePunctuation(text)) ?? [];
  if (!smiles) throw new DomainError('smiles-empty', 'SMILES text is empty');
  if (smiles.length > MAX_SMILES_LENGTH) {
    const message = `SMILES length ${smiles.length} exceeds ${MAX_SMILES_LENGTH}`;
    throw new DomainError('smiles-too-long', message, { limit: MAX_SMILES_LENGTH });
  }
  const atoms = scanSmiles(indentation + smiles, indentation.length);
  const molecule = buildMolecule(smiles, atoms);
  molecule.ensureHelperArrays(Molecule.cHelperRings);
  const hasUnpairedAtom = atoms.some(
    ({ isAromatic, hydrogenCount }, index) =>
      isAromatic && hydrogenCount === null && molecule.getAtomRadical(index) !== 0,
  );
  if (hasUnpairedAtom) kekulizeAromaticAtoms(molecule, atoms);
  atoms.forEach((atom, atomIndex) => {
    validateAtom(molecule, atomIndex, atom);
    if (atom.hydrogenCount === 0) setImplicitHydrogenCount(molecule, atomIndex, 0);
  });
  // A change of valence marks the parities as stale, and there are no coordinates to derive them from again.
  molecule.setParitiesValid(0);
  return { molecule, atoms };
}

/** The molecule lacks the coordination classes, such as "@SP1", which OpenChemLib cannot hold. */
export function parseSmiles(text: string): Molecule {
  return parseSmilesWithAtoms(text).molecule;
}

import type { Structure } from '../../structure/types';
import { embedMolfile } from '../embedding/embed';
import { formatMolecularFormula } from '../generator/formula-text';
import { findKnownName } from '../generator/known-molecules';
import type { KnownMolecule } from '../generator/types';
import { computeFormula, convertToMolecule } from './chemistry';
import type { Drawing } from './drawing';

interface EmbedDrawingInput {
  readonly drawing: Drawing;
  readonly knownMolecules: readonly KnownMolecule[];
}

/** Returns the relaxed 3D structure, named after the known molecule that it is, or else after its formula. */
export function embedDrawing({ drawing, knownMolecules }: EmbedDrawingInput): { name: string; structure: Structure } {
  const molecule = convertToMolecule(drawing);
  // A molfile, because OpenChemLib's SMILES writer loses the geometry of some trisubstituted double bonds.
  const structure = embedMolfile(molecule.toMolfile());
  return {
    name: findKnownName(molecule, knownMolecules) ?? formatMolecularFormula(computeFormula(molecule)),
    structure,
  };
}

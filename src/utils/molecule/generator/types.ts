import type { Depiction } from '../depiction/depiction';
import type { Formula } from './formula-text';

/** A molecule that the generator offers by name when the text matches it. */
export interface KnownMolecule {
  readonly name: string;
  /** ASCII, in Hill order, without the charge. */
  readonly formula: string;
  readonly smiles: string;
}

export interface GeneratorInput {
  readonly text: string;
  readonly knownMolecules: readonly KnownMolecule[];
}

export interface Candidate {
  readonly smiles: string;
  readonly depiction: Depiction;
  /** The name of the known molecule, or the title after a SMILES string. */
  readonly name: string | null;
  /** Such as "Square planar · AX₄E₂". */
  readonly shape: string | null;
}

/** One way to read the text, with the molecules that it stands for. */
export interface Interpretation {
  readonly notation: 'smiles' | 'formula' | 'name';
  readonly formula: Formula;
  readonly candidates: readonly Candidate[];
  /** How many constitutional isomers the candidates cover; null where none were searched for. */
  readonly isomerCount: number | null;
  /** True if the formula can have isomers that are not listed. */
  readonly isTruncated: boolean;
}

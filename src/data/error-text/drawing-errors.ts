import type { ErrorDetails } from '../../utils/errors';
import type { ErrorTexts } from './types';

function quoteToken({ token, index }: ErrorDetails): string {
  return `“${token}” at character ${Number(index) + 1}`;
}

export const DRAWING_ERROR_TEXTS: ErrorTexts = {
  'smiles-empty': () => 'Type a SMILES string.',
  'smiles-too-long': ({ limit }) => `A SMILES string can have up to ${limit} characters.`,
  'smiles-unsupported': () => 'This SMILES string uses a feature that Cellwright cannot read.',
  'smiles-unexpected-character': (details) => `${quoteToken(details)} does not belong there.`,
  'smiles-unknown-element': (details) => `${quoteToken(details)} is not a chemical element.`,
  'smiles-missing-brackets': (details) => `${quoteToken(details)} needs square brackets in SMILES: [${details.token}].`,
  'smiles-unclosed-bracket': (details) => `${quoteToken(details)} has no closing “]”.`,
  'smiles-unclosed-branch': (details) => `${quoteToken(details)} has no closing “)”.`,
  'smiles-unopened-branch': (details) => `${quoteToken(details)} has no opening “(”.`,
  'smiles-unclosed-ring': (details) => `Ring ${quoteToken(details)} is never closed.`,
  'smiles-invalid-ring-bond': (details) =>
    `Ring ${quoteToken(details)} must join two atoms that are not yet bonded, with one bond order.`,
  'smiles-missing-atom': (details) => `${quoteToken(details)} must be followed by an atom.`,
  'smiles-invalid-aromatic-atom': (details) =>
    `${quoteToken(details)} is not in a valid aromatic ring. Use capitals outside rings, and [nH] for a ring NH.`,
  'smiles-excess-valence': (details) => `${quoteToken(details)} has too many bonds. Remove one or add a charge.`,
  'smiles-coordination-stereo': (details) =>
    `${quoteToken(details)} does not fit this atom. @SP1–3 need four ligands, @TB1–20 five and @OH1–30 six, with a hydrogen written as [H].`,
  'smiles-space': ({ index }) => `Remove the space at character ${Number(index) + 1}.`,
  'formula-unexpected-character': (details) => `${quoteToken(details)} does not belong in a formula.`,
  'formula-unknown-element': (details) => `${quoteToken(details)} is not a chemical element.`,
  'formula-unmatched-bracket': (details) => `${quoteToken(details)} has no matching bracket.`,
  'formula-impossible': ({ formula }) =>
    `No molecule with ordinary valences has the formula ${formula}. Check the counts, or type its SMILES string.`,
  'formula-metal': ({ formula }) =>
    `The formula ${formula} does not say how the metal is bonded. Draw it, or type SMILES such as Cl[Fe](Cl)Cl.`,
  'name-unknown': ({ name }) => `“${name}” is not in the library. Type its formula or SMILES string, or search online.`,
  'formula-too-large': ({ formula, limit }) =>
    `${formula} has too many isomers to list: the limit is ${limit} atoms besides hydrogen. Type its SMILES string instead.`,
};

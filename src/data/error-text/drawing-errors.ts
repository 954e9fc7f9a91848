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
};

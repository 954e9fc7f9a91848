/** Errors in typed SMILES and formulas. `details.index` (from 0) and `details.token` locate the fault in the text. */
import { DomainError } from '../errors';

type SmilesFault =
  | 'unexpected-character'
  | 'unknown-element'
  | 'missing-brackets'
  | 'unclosed-bracket'
  | 'unclosed-branch'
  | 'unopened-branch'
  | 'unclosed-ring'
  | 'invalid-ring-bond'
  | 'missing-atom'
  | 'invalid-aromatic-atom'
  | 'coordination-stereo'
  | 'excess-valence';
type FormulaFault = 'unexpected-character' | 'unknown-element' | 'unmatched-bracket';

function createSyntaxError(notation: string, fault: string, index: number, token: string): DomainError {
  const message = `${notation} character ${index + 1}: ${fault.replaceAll('-', ' ')} at "${token}"`;
  return new DomainError(`${notation.toLowerCase()}-${fault}`, message, { index, token });
}

export function createSmilesError(fault: SmilesFault, index: number, token: string): DomainError {
  return createSyntaxError('SMILES', fault, index, token);
}

export function createFormulaError(fault: FormulaFault, index: number, token: string): DomainError {
  return createSyntaxError('formula', fault, index, token);
}

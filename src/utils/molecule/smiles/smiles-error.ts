import { DomainError } from '../../errors';

export type SmilesFault =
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

/** `details.index` (from 0) and `details.token` locate the fault in the input text. */
export function createSmilesError(fault: SmilesFault, index: number, token: string): DomainError {
  const message = `SMILES character ${index + 1}: ${fault.replaceAll('-', ' ')} at "${token}"`;
  return new DomainError(`smiles-${fault}`, message, { index, token });
}

import { DomainError } from '../../errors';

/** With hydrogens. Embedding time and memory grow with the square of the atom count. */
const MAX_EMBEDDED_ATOM_COUNT = 500;

export function assertEmbeddableSize(atomCount: number): void {
  if (atomCount <= MAX_EMBEDDED_ATOM_COUNT) return;
  const message = `atom count ${atomCount} exceeds the embedding limit of ${MAX_EMBEDDED_ATOM_COUNT}`;
  throw new DomainError('molecule-too-large', message, { atomCount, limit: MAX_EMBEDDED_ATOM_COUNT });
}

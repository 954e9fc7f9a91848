/** The names of a zone, its points and its path, as the user reads them. */
import { convertToSubscripts } from '../../structure/composition';
import type { BrillouinZone } from './brillouin-zone';

const GREEK_LETTERS: Readonly<Record<string, string>> = { GAMMA: 'Γ', DELTA: 'Δ', LAMBDA: 'Λ', SIGMA: 'Σ' };

const BRAVAIS_LATTICE_NAMES: Readonly<Record<string, string>> = {
  aP: 'Triclinic',
  mP: 'Primitive monoclinic',
  mC: 'Base-centred monoclinic',
  oP: 'Primitive orthorhombic',
  oA: 'Base-centred orthorhombic',
  oC: 'Base-centred orthorhombic',
  oI: 'Body-centred orthorhombic',
  oF: 'Face-centred orthorhombic',
  tP: 'Primitive tetragonal',
  tI: 'Body-centred tetragonal',
  hP: 'Hexagonal',
  hR: 'Rhombohedral',
  cP: 'Simple cubic',
  cI: 'Body-centred cubic',
  cF: 'Face-centred cubic',
};

/** Turns "SIGMA_0" into "Σ₀". */
export function formatPointLabel(label: string): string {
  const [name, subscript = ''] = label.split('_');
  return (GREEK_LETTERS[name] ?? name) + convertToSubscripts(subscript);
}

/** Returns "Γ–X–U | K–Γ", where the bar marks a jump. */
export function formatPath(path: BrillouinZone['path']): string {
  return path
    .map(([start, end], index) => {
      const continuesPath = index > 0 && path[index - 1][1] === start;
      const prefix = continuesPath ? '' : `${index > 0 ? ' | ' : ''}${formatPointLabel(start)}`;
      return `${prefix}–${formatPointLabel(end)}`;
    })
    .join('');
}

export function getLatticeName({ bravaisType }: BrillouinZone): string {
  return `${BRAVAIS_LATTICE_NAMES[bravaisType.slice(0, 2)]} (${bravaisType})`;
}

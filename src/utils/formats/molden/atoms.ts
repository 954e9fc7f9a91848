import { scaleVector, type Vector3 } from '../../geometry/vector';
import { ANGSTROMS_PER_BOHR } from '../../orbitals/units';
import { ELEMENTS } from '../../tables/elements';
import { parseElementSymbol } from '../text/element-symbol';
import { assertSiteCount, createFileError } from '../text/file-error';
import type { LineReader } from '../text/line-reader';
import { advanceInSection } from './sections';

/** "X", "X1", "X-H", "Bq", "Gh(O)", "GHOST-O", "XX" or "Q". */
const GHOST_NAME_PATTERN = /^(x|xx|q|bq|gh|ghost)(?![a-z])/i;

export interface MoldenAtom {
  /** The number by which [GTO] refers to the atom. */
  readonly number: number;
  /** Null for a dummy atom. */
  readonly element: string | null;
  /** Zero for a ghost atom, and below the atomic number with an effective core potential. */
  readonly nuclearCharge: number;
  readonly positionAngstrom: Vector3;
}

function getAngstromsPerUnit(reader: LineReader, unit: string): number {
  if (/ang|å/.test(unit)) return 1;
  if (/a\.?u|bohr/.test(unit)) return ANGSTROMS_PER_BOHR;
  throw createFileError(reader, 'molden-unknown-unit', `[Atoms] must state AU or Angs, found "${unit.trim()}"`);
}

/** The name decides, since the third column holds only the valence charge with a core potential. */
function parseAtomElement(reader: LineReader, name: string, nuclearCharge: number): string | null {
  if (nuclearCharge === 0 && GHOST_NAME_PATTERN.test(name)) return null;
  // A free label such as "HA" or "Oeq" only starts with its element.
  const symbol = ELEMENTS[nuclearCharge - 1]?.symbol;
  const isFreeLabel = symbol && !parseElementSymbol(name) && name.toLowerCase().startsWith(symbol.toLowerCase());
  return isFreeLabel ? symbol : reader.parseElement(name);
}

export function readAtoms(reader: LineReader, unit: string): MoldenAtom[] {
  const angstromsPerUnit = getAngstromsPerUnit(reader, unit);
  const atoms: MoldenAtom[] = [];
  while (advanceInSection(reader)) {
    const name = reader.readToken();
    const number = reader.readInteger('an atom number');
    const nuclearCharge = reader.readNumber('an atomic number');
    const element = parseAtomElement(reader, name, nuclearCharge);
    const positionAngstrom = scaleVector(reader.readVector('a coordinate'), angstromsPerUnit);
    atoms.push({ number, element, nuclearCharge, positionAngstrom });
    assertSiteCount(atoms.length);
  }
  return atoms;
}

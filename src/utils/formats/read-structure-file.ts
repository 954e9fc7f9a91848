/** The entry point of every import: bytes in, a structure out, or a `DomainError` that names the cause. */
import { DomainError } from '../errors';
import { formatStructureFormula } from '../structure/composition';
import { computeCartesianPositions, getMainElement } from '../structure/structure';
import type { Structure } from '../structure/types';
import { readCif } from './cif/read-cif';
import { MAX_LENGTH_ANGSTROM } from './crystal/file-cell';
import { readCube } from './cube/read-cube';
import { detectFormat } from './detect-format';
import { assertFileSize, assertPlainText } from './file-limits';
import { readMol } from './mol/read-mol';
import { readMolden } from './molden/read-molden';
import { addMoleculeBonds } from './molecule-bonds';
import { readPdb } from './pdb/read-pdb';
import { readPoscar } from './poscar/read-poscar';
import { convertToSingleLine } from './text/fields';
import type { FileContent, FileFormat, ImportNotice, ReadOptions } from './types';
import { readXyz } from './xyz/read-xyz';

export interface StructureFile extends FileContent {
  /** One line, never empty. */
  readonly name: string;
  readonly notices: readonly ImportNotice[];
}

const READERS: Record<FileFormat, (text: string, options: ReadOptions) => FileContent> = {
  cif: readCif,
  xyz: readXyz,
  mol: readMol,
  pdb: readPdb,
  poscar: readPoscar,
  cube: readCube,
  molden: readMolden,
};

function assertCoordinatesUsable(structure: Structure): void {
  const positions = computeCartesianPositions(structure);
  for (let index = 0; index < positions.length; index++) {
    if (Math.abs(positions[index]) <= MAX_LENGTH_ANGSTROM) continue;
    const message = `coordinate ${positions[index]} exceeds ${MAX_LENGTH_ANGSTROM} Å`;
    throw new DomainError('file-coordinate-out-of-range', message);
  }
}

/** XYZ has no unit, and some programs write it in bohr, which stretches every bond of an organic molecule. */
function hasOnlyUnbondedAtoms({ lattice, sites, bonds }: Structure): boolean {
  return (
    !lattice && bonds.length === 0 && sites.length > 2 && sites.some((site) => /^[HCNO]$/.test(getMainElement(site)))
  );
}

/** The user's own file name comes first, unless it is generic (POSCAR, a database number) or fits several parts. */
function chooseName(fileName: string, { structure, title = '', parts }: FileContent, partIndex = 0): string {
  const stem = convertToSingleLine(fileName.replace(/\.[a-z]\w{0,6}$/i, ''));
  const cleanTitle = convertToSingleLine(title);
  const hasDescriptiveTitle = /[a-z]/i.test(cleanTitle);
  let name = stem || cleanTitle;
  if (name === '' || /^(poscar|contcar|xdatcar)$/i.test(stem)) name = formatStructureFormula(structure);
  else if (/^\d+$/.test(stem) && hasDescriptiveTitle) name = `${cleanTitle} (${stem})`;
  if (!parts || parts.titles.length < 2) return name;
  return parts.kind === 'record' && hasDescriptiveTitle ? cleanTitle : `${name} (${partIndex + 1})`;
}

export function readStructureText(text: string, fileName: string, options: ReadOptions = {}): StructureFile {
  if (!/\S/.test(text)) throw new DomainError('file-empty', 'file is empty');
  const format = detectFormat(text, fileName);
  if (!format) throw new DomainError('file-unknown-format', `format of "${fileName}" is not recognized`);
  const content = READERS[format](text, options);
  assertCoordinatesUsable(content.structure);
  const needsBonds = !content.structure.lattice && !content.hasBonds;
  const structure = needsBonds ? addMoleculeBonds(content.structure) : content.structure;
  const unitNotices = format === 'xyz' && hasOnlyUnbondedAtoms(structure) ? [{ code: 'no-bonds' }] : [];
  return {
    ...content,
    structure,
    name: chooseName(fileName, content, options.partIndex),
    notices: [...(content.notices ?? []), ...unitNotices],
    parts: content.parts && content.parts.titles.length > 1 ? content.parts : undefined,
  };
}

export function readStructureFile(bytes: Uint8Array, fileName: string, options: ReadOptions = {}): StructureFile {
  assertFileSize(bytes.length);
  assertPlainText(bytes);
  return readStructureText(new TextDecoder().decode(bytes), fileName, options);
}

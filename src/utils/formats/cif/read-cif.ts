import { DomainError } from '../../errors';
import { buildCellVectors, type CellParameters } from '../../geometry/cell';
import { invertMatrix, multiplyVectorMatrix } from '../../geometry/matrix';
import { createMolecule, createSite } from '../../structure/structure';
import { buildCrystal } from '../crystal/build-crystal';
import { isPlaceholderCell } from '../pdb/macromolecule';
import { createNoAtomsError } from '../text/file-error';
import type { FileContent, ReadOptions } from '../types';
import { BlockReader } from './block-reader';
import { CifDocument } from './document';
import { findCoordinateColumns, readAtomTable, type CoordinateColumns } from './read-atoms';
import { findComponentColumns, readComponent, readMmcif } from './read-mmcif';
import { readSymmetry } from './read-symmetry';

const FRACTIONAL_PREFIX = '_atom_site_fract_';
const CARTESIAN_PREFIX = '_atom_site_cartn_';
const NAME_TAGS = [
  '_chemical_name_mineral',
  '_chemical_name_common',
  '_pd_phase_name',
  '_chem_comp_name',
  '_entry_id',
  '_chemical_name_systematic',
  '_chemical_formula_sum',
];

function hasAtoms(reader: BlockReader): boolean {
  return Boolean(
    findCoordinateColumns(reader, FRACTIONAL_PREFIX) ??
    findCoordinateColumns(reader, CARTESIAN_PREFIX) ??
    findComponentColumns(reader),
  );
}

/** Returns null if a length is missing. A missing angle is 90°, the dictionary's default. */
function readCell(reader: BlockReader): CellParameters | null {
  const readValue = (name: string): number =>
    reader.getNumber(reader.findColumn(`_cell_${name}`), 0, 'a cell parameter');
  const [a, b, c] = ['a', 'b', 'c'].map((name) => readValue(`length_${name}`));
  const [alpha, beta, gamma] = ['alpha', 'beta', 'gamma']
    .map((name) => readValue(`angle_${name}`))
    .map((angle) => (Number.isNaN(angle) ? 90 : angle));
  return Number.isNaN(a + b + c) ? null : { a, b, c, alpha, beta, gamma };
}

function readSmallStructure(
  reader: BlockReader,
  columns: CoordinateColumns,
  cell: CellParameters | null,
  isCartesian: boolean,
): FileContent {
  const table = readAtomTable(reader, columns);
  if (table.atoms.length === 0) throw createNoAtomsError('CIF');
  if (!cell) {
    if (!isCartesian) throw new DomainError('file-missing-cell', 'CIF has fractional coordinates but no cell lengths');
    const sites = table.atoms.map(({ element, position, label }, id) => ({
      ...createSite(id, element, position),
      label,
    }));
    return { structure: createMolecule(sites, []), notices: table.notices };
  }
  const inverse = invertMatrix(buildCellVectors(cell));
  const atoms = isCartesian
    ? table.atoms.map((atom) => ({ ...atom, position: multiplyVectorMatrix(atom.position, inverse) }))
    : table.atoms;
  const { structure, notices } = buildCrystal({
    cell,
    atoms,
    symmetry: readSymmetry(reader),
    contents: table.contents,
  });
  return { structure, notices: [...table.notices, ...notices] };
}

function readBlock(reader: BlockReader, options: ReadOptions): FileContent {
  const cell = readCell(reader);
  const fractionalColumns = findCoordinateColumns(reader, FRACTIONAL_PREFIX);
  if (fractionalColumns) return readSmallStructure(reader, fractionalColumns, cell, false);
  const realCell = cell && !isPlaceholderCell(cell) ? cell : null;
  const cartesianColumns = findCoordinateColumns(reader, CARTESIAN_PREFIX);
  if (cartesianColumns) {
    return reader.findColumn('_atom_site_label_atom_id', '_atom_site_auth_atom_id')
      ? readMmcif(reader, cartesianColumns, realCell, options)
      : readSmallStructure(reader, cartesianColumns, realCell, true);
  }
  const componentColumns = findComponentColumns(reader);
  if (!componentColumns) throw createNoAtomsError('CIF');
  return readComponent(reader, componentColumns);
}

function describeBlock(reader: BlockReader): string {
  return [reader.block.name, reader.findText(...NAME_TAGS)].filter(Boolean).join(' · ');
}

export function readCif(text: string, options: ReadOptions = {}): FileContent {
  const document = new CifDocument(text);
  const readers = document.blocks.map((block) => new BlockReader(document, block)).filter(hasAtoms);
  if (readers.length === 0) throw createNoAtomsError('CIF');
  // `partIndex` selects the block where there are several, and otherwise the model.
  const hasSeveralBlocks = readers.length > 1;
  const reader = readers[hasSeveralBlocks ? (options.partIndex ?? 0) : 0];
  const content = readBlock(reader, hasSeveralBlocks ? { ...options, partIndex: 0 } : options);
  return {
    ...content,
    title: reader.findText(...NAME_TAGS) ?? reader.block.name,
    parts: hasSeveralBlocks ? { kind: 'block', titles: readers.map(describeBlock) } : content.parts,
  };
}

/** Macromolecular CIF, and the chemical component files in which the PDB distributes ligands. */
import type { CellParameters } from '../../geometry/cell';
import { IDENTITY_MATRIX, mapRows } from '../../geometry/matrix';
import { mapVector, ZERO_VECTOR } from '../../geometry/vector';
import { MAX_IMPORTED_SITE_COUNT } from '../../structure/types';
import type { SymmetryOperation } from '../../symmetry/operation';
import { buildMacromolecule, ConformerFilter, type CartesianAtom } from '../pdb/macromolecule';
import { parseElementSymbol } from '../text/element-symbol';
import { assertSiteCount, createElementError, createNoAtomsError } from '../text/file-error';
import type { FileContent, ReadOptions } from '../types';
import type { BlockReader } from './block-reader';
import type { CifColumn } from './document';
import { findCoordinateColumns, readPosition, type CoordinateColumns } from './read-atoms';
import { readSymmetry } from './read-symmetry';

function readElement(reader: BlockReader, column: CifColumn, row: number): string {
  const symbol = reader.getText(column, row);
  const element = parseElementSymbol(symbol);
  if (!element) throw createElementError(reader.locateValue(column, row), symbol);
  return element;
}

function readScale(reader: BlockReader): SymmetryOperation | null {
  const readValue = (name: string): number => Number(reader.findText(`_atom_sites_fract_transf_${name}`));
  const rotation = mapRows(IDENTITY_MATRIX, (row, rowIndex) =>
    mapVector(row, (_, column) => readValue(`matrix[${rowIndex + 1}][${column + 1}]`)),
  );
  const translation = mapVector(ZERO_VECTOR, (_, axis) => readValue(`vector[${axis + 1}]`) || 0);
  return rotation.flat().every(Number.isFinite) ? { rotation, translation } : null;
}

export function readMmcif(
  reader: BlockReader,
  columns: CoordinateColumns,
  cell: CellParameters | null,
  { partIndex = 0, isAsymmetricUnitOnly }: ReadOptions,
): FileContent {
  const findColumn = (...names: string[]): CifColumn | undefined =>
    reader.findColumn(...names.map((name) => `_atom_site_${name}`));
  const nameColumn = findColumn('label_atom_id', 'auth_atom_id', 'label');
  const elementColumn = findColumn('type_symbol') ?? nameColumn ?? columns[0];
  const modelColumn = findColumn('pdbx_pdb_model_num');
  const locationColumn = findColumn('label_alt_id');
  const residueNameColumn = findColumn('label_comp_id', 'auth_comp_id');
  const chargeColumn = findColumn('pdbx_formal_charge');
  const residueColumns = ['label_asym_id', 'label_seq_id', 'auth_seq_id', 'pdbx_pdb_ins_code'].map((name) =>
    findColumn(name),
  );

  const atoms: CartesianAtom[] = [];
  const models: string[] = [];
  const conformers = new ConformerFilter();
  let excessAtomCount = 0;
  for (let row = 0, rowCount = reader.countRows(columns[0]); row < rowCount; row++) {
    const model = reader.getText(modelColumn, row);
    if (model !== models[models.length - 1]) models.push(model);
    if (models.length !== partIndex + 1) continue;
    // Past the limit, atoms are only counted for the message.
    if (atoms.length > MAX_IMPORTED_SITE_COUNT) excessAtomCount++;
    const position = excessAtomCount === 0 && readPosition(reader, columns, row);
    if (!position) continue;
    const label = reader.getText(nameColumn, row);
    const location = reader.getText(locationColumn, row);
    const residueKey = location && residueColumns.map((column) => reader.getText(column, row)).join();
    if (!conformers.isKept(location, residueKey, reader.getText(residueNameColumn, row), label)) continue;
    const charge = Number.parseInt(reader.getText(chargeColumn, row), 10) || 0;
    atoms.push({ element: readElement(reader, elementColumn, row), label, position, charge });
  }
  if (atoms.length === 0) throw createNoAtomsError('CIF');
  assertSiteCount(atoms.length + excessAtomCount);

  const frame =
    cell && !isAsymmetricUnitOnly ? { cell, symmetry: readSymmetry(reader), scale: readScale(reader) } : null;
  const { structure, notices = [] } = buildMacromolecule(atoms, frame);
  return {
    structure,
    notices: [...notices, ...conformers.listNotices()],
    parts: { kind: 'model', titles: models.map(() => '') },
  };
}

/** Prefers the ideal coordinates, which include every hydrogen, to those of a deposited model. */
export function findComponentColumns(reader: BlockReader): CoordinateColumns | undefined {
  return [
    findCoordinateColumns(reader, '_chem_comp_atom_pdbx_model_cartn_', '_ideal'),
    findCoordinateColumns(reader, '_chem_comp_atom_model_cartn_'),
    findCoordinateColumns(reader, '_chem_comp_atom_'),
  ].find((columns): columns is CoordinateColumns => columns !== null && reader.getText(columns[0]) !== '');
}

export function readComponent(reader: BlockReader, columns: CoordinateColumns): FileContent {
  const [elementColumn = columns[0], nameColumn, chargeColumn] = ['type_symbol', 'atom_id', 'charge'].map((name) =>
    reader.findColumn(`_chem_comp_atom_${name}`),
  );
  const rowCount = reader.countRows(columns[0]);
  assertSiteCount(rowCount);
  const atoms: CartesianAtom[] = [];
  for (let row = 0; row < rowCount; row++) {
    const position = readPosition(reader, columns, row);
    if (!position) continue;
    const charge = Number.parseInt(reader.getText(chargeColumn, row), 10) || 0;
    atoms.push({
      element: readElement(reader, elementColumn, row),
      label: reader.getText(nameColumn, row),
      position,
      charge,
    });
  }
  if (atoms.length === 0) throw createNoAtomsError('CIF');
  return buildMacromolecule(atoms, null);
}

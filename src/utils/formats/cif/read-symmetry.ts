import { computeDeterminant } from '../../geometry/matrix';
import { tryParseOperation, type SymmetryOperation } from '../../symmetry/operation';
import { composeOperations, IDENTITY_OPERATION } from '../crystal/operation-set';
import type { DeclaredSymmetry } from '../crystal/resolve-operations';
import { createValueError } from '../text/file-error';
import type { BlockReader } from './block-reader';
import type { CifColumn } from './document';

const OPERATION_TAGS = [
  '_space_group_symop_operation_xyz',
  '_symmetry_equiv_pos_as_xyz',
  '_space_group_symop_magn_operation_xyz',
];
const MAX_OPERATION_COUNT = 2000;
const DETERMINANT_TOLERANCE = 1e-6;

/** Returns null if `text` is not a symmetry operation. A magnetic one has a fourth component, which is dropped. */
function parseListedOperation(text: string): SymmetryOperation | null {
  const operation = tryParseOperation(text.replace(/[−–]/g, '-').split(',', 3).join());
  if (!operation) return null;
  const isUnimodular = Math.abs(Math.abs(computeDeterminant(operation.rotation)) - 1) < DETERMINANT_TOLERANCE;
  return isUnimodular && operation.translation.every(Number.isFinite) ? operation : null;
}

function listOperationTexts(reader: BlockReader, column: CifColumn): string[] {
  const rowCount = Math.ceil(column.loop.tokenCount / column.stride);
  const texts = Array.from({ length: rowCount }, (_, row) => reader.getText(column, row));
  if (texts.every((text) => text === '')) return [];
  if (texts.every((text) => /,.+,./.test(text))) return texts;
  // Without quotes, "1 x, y, z" is four values, so each line is taken as one operation after its ID.
  const hasIdColumn = column.firstToken > column.loop.firstToken;
  return reader.listLoopLines(column).map((line) => (hasIdColumn ? line.replace(/^\S+\s+/, '') : line));
}

function readOperations(reader: BlockReader, column: CifColumn | undefined): SymmetryOperation[] {
  if (!column) return [];
  if (column.loop.tokenCount > MAX_OPERATION_COUNT * column.stride) {
    throw createValueError(reader.locateValue(column, 0), 'a space group', `${column.loop.tokenCount} operations`);
  }
  return listOperationTexts(reader, column).map((text, row) => {
    const operation = parseListedOperation(text);
    if (operation) return operation;
    throw createValueError(reader.locateValue(column, row), 'a symmetry operation', text);
  });
}

export function readSymmetry(reader: BlockReader): DeclaredSymmetry {
  const operations = readOperations(reader, reader.findColumn(...OPERATION_TAGS));
  const centerings = readOperations(reader, reader.findColumn('_space_group_symop_magn_centering_xyz'));
  const symbol = reader.findText(
    '_space_group_name_h-m_alt',
    '_symmetry_space_group_name_h-m',
    '_space_group_name_h-m_full',
    '_space_group_name_h-m_ref',
    '_space_group_name_h-m',
  );
  const hallSymbol = reader.findText('_space_group_name_hall', '_symmetry_space_group_name_hall');
  const isKnown = (text: string | undefined): boolean => !/^(unknown|none)$/i.test(text ?? '');
  return {
    operations: [IDENTITY_OPERATION, ...centerings].flatMap((centering) =>
      operations.map((operation) => composeOperations(centering, operation)),
    ),
    hallSymbol: isKnown(hallSymbol) ? hallSymbol : undefined,
    hermannMauguinSymbol: isKnown(symbol) ? symbol : undefined,
    spaceGroupNumber: Number(reader.findText('_space_group_it_number', '_symmetry_int_tables_number')),
    originChoice: reader.findText('_space_group_it_coordinate_system_code')?.charAt(0),
  };
}

/** Finds the symmetry operations of a file from the most explicit statement that it makes about them. */
import { DomainError } from '../../errors';
import { buildCellVectors, type CellParameters } from '../../geometry/cell';
import { multiplyMatrices, transposeMatrix, type Matrix3 } from '../../geometry/matrix';
import { AXES, computeLength } from '../../geometry/vector';
import { fitsSettingAxes } from '../../symmetry/crystal-system';
import { parseOperation, type SymmetryOperation } from '../../symmetry/operation';
import { listOperations, listSettings, type SpaceGroupSetting } from '../../symmetry/space-groups';
import { shortenValue } from '../text/file-error';
import type { ImportNotice } from '../types';
import type { FileAtom } from './expand-atoms';
import { CENTERING_OPERATIONS, parseHallSymbol } from './hall-symbol';
import { filterByOrigin, findSettingsBySymbol } from './hermann-mauguin';
import { generateGroup, IDENTITY_OPERATION, normalizeOperations } from './operation-set';
import { chooseOrigin, type CellContents } from './origin-choice';

/** In order of precedence. */
export interface DeclaredSymmetry {
  readonly operations?: readonly SymmetryOperation[];
  readonly hallSymbol?: string;
  readonly hermannMauguinSymbol?: string;
  readonly spaceGroupNumber?: number;
  readonly originChoice?: string;
}

export interface AsymmetricUnit {
  readonly cell: CellParameters;
  readonly atoms: readonly FileAtom[];
  readonly symmetry: DeclaredSymmetry;
  readonly contents?: CellContents;
}

const MAX_RELATIVE_METRIC_CHANGE = 0.01;

/** A symmetry operation keeps every length and angle of its cell. */
export function doOperationsFitCell(operations: readonly SymmetryOperation[], vectors: Matrix3): boolean {
  const computeMetric = (rows: Matrix3): Matrix3 => multiplyMatrices(rows, transposeMatrix(rows));
  const metric = computeMetric(vectors);
  const lengths = vectors.map(computeLength);
  return operations.every(({ rotation }) => {
    const rotatedMetric = computeMetric(multiplyMatrices(transposeMatrix(rotation), vectors));
    return AXES.every((row) =>
      AXES.every(
        (column) =>
          Math.abs(rotatedMetric[row][column] - metric[row][column]) <=
          MAX_RELATIVE_METRIC_CHANGE * lengths[row] * lengths[column],
      ),
    );
  });
}

/** Centered cells that the tables do not list, such as "C -1" and "I 1 21 1": the primitive group plus the centering. */
function generateCenteredGroup(symbol: string, cell: CellParameters): SymmetryOperation[] | null {
  const centering = CENTERING_OPERATIONS[symbol.charAt(0).toLowerCase()];
  const setting = findSettingsBySymbol(`P${symbol.slice(1)}`).find((candidate) => fitsSettingAxes(cell, candidate));
  if (!centering || !setting || !['triclinic', 'monoclinic'].includes(setting.crystalSystem)) return null;
  return generateGroup([...listOperations(setting), ...centering.map(parseOperation)]);
}

function chooseSetting(
  candidates: readonly SpaceGroupSetting[],
  { cell, atoms, symmetry, contents = {} }: AsymmetricUnit,
  notices: ImportNotice[],
): SpaceGroupSetting {
  const vectors = buildCellVectors(cell);
  const settings = filterByOrigin(candidates, symmetry.originChoice ?? '');
  const setting =
    settings.find((candidate) => fitsSettingAxes(cell, candidate)) ??
    settings.find((candidate) => doOperationsFitCell(listOperations(candidate), vectors)) ??
    settings[0];
  const secondOrigin = settings.find(({ hmSetting }) => hmSetting === setting.hmSetting.replace(':1', ':2'));
  if (!secondOrigin || secondOrigin === setting) return setting;
  const choice = chooseOrigin([setting, secondOrigin], atoms, vectors, contents);
  if (!choice.isCertain) {
    notices.push({
      code: 'ambiguous-origin',
      details: { symbol: setting.hmShort, choice: choice.setting === setting ? 1 : 2 },
    });
  }
  return choice.setting;
}

/** Adds a notice to `notices` for each assumption that it makes. */
export function resolveOperations(unit: AsymmetricUnit, notices: ImportNotice[]): readonly SymmetryOperation[] {
  const { operations = [], hallSymbol, hermannMauguinSymbol: symbol, spaceGroupNumber = NaN } = unit.symmetry;
  if (operations.length > 0) return normalizeOperations(operations);
  const hallOperations = hallSymbol ? parseHallSymbol(hallSymbol) : null;
  if (hallOperations) return hallOperations;

  const namedSettings = symbol ? findSettingsBySymbol(symbol) : [];
  if (namedSettings.length > 0) return listOperations(chooseSetting(namedSettings, unit, notices));
  const centeredOperations = symbol ? generateCenteredGroup(symbol, unit.cell) : null;
  if (centeredOperations) return centeredOperations;

  const numberedSettings = listSettings(Number(symbol) || spaceGroupNumber);
  if (numberedSettings.length > 0) {
    const setting = chooseSetting(numberedSettings, unit, notices);
    if (numberedSettings.length > 2) notices.push({ code: 'setting-assumed', details: { symbol: setting.hmSetting } });
    return listOperations(setting);
  }
  const unknownSymbol = symbol ?? hallSymbol;
  if (unknownSymbol) {
    const details = { symbol: shortenValue(unknownSymbol) };
    throw new DomainError('file-unknown-space-group', `unknown space group "${details.symbol}"`, details);
  }
  notices.push({ code: 'no-symmetry' });
  return [IDENTITY_OPERATION];
}

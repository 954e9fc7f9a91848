/** Builds the whole cell of a CIF or PDB file from its asymmetric unit and whatever it says about symmetry. */
import { DomainError } from '../../errors';
import { buildCellVectors, type CellParameters } from '../../geometry/cell';
import { multiplyMatrices, transposeMatrix, type Matrix3 } from '../../geometry/matrix';
import { AXES, computeLength } from '../../geometry/vector';
import { computeComposition, convertToSubscripts, formatFormula, type Composition } from '../../structure/composition';
import { createCrystal, createLattice } from '../../structure/structure';
import type { Crystal, Lattice } from '../../structure/types';
import { getSettingConstraints, satisfiesConstraints } from '../../symmetry/crystal-system';
import { parseOperation, type SymmetryOperation } from '../../symmetry/operation';
import { listOperations, listSettings, type SpaceGroupSetting } from '../../symmetry/space-groups';
import type { ImportNotice } from '../types';
import { expandAtoms, type FileAtom } from './expand-atoms';
import { assertCellUsable } from './file-cell';
import { CENTERING_OPERATIONS, parseHallSymbol } from './hall-symbol';
import { filterByOrigin, findSettingsBySymbol } from './hermann-mauguin';
import { findSettingByOperations, generateGroup, IDENTITY_OPERATION, normalizeOperations } from './operation-set';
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
/** Formulas are rounded and can count solvent that has no atoms. A wrong origin changes a count by half or more. */
const MAX_FORMULA_RATIO = 1.4;
const MIN_COMPARED_COUNT = 0.25;

/** A symmetry operation keeps every length and angle of its cell. */
function doOperationsFitCell(operations: readonly SymmetryOperation[], vectors: Matrix3): boolean {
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

/** Hydrogen and trace elements are not compared, and the reader has its own notice for an element without atoms. */
function fitsFormula(composition: Composition, formula: Composition): boolean {
  const ratios = Object.keys(composition)
    .filter((element) => element !== 'H' && formula[element] >= MIN_COMPARED_COUNT)
    .map((element) => composition[element] / formula[element]);
  return Math.max(...ratios) <= MAX_FORMULA_RATIO * Math.min(...ratios);
}

function fitsCell(setting: SpaceGroupSetting, cell: CellParameters): boolean {
  return satisfiesConstraints(cell, getSettingConstraints(setting));
}

/** Centered cells that the tables do not list, such as "C -1" and "I 1 21 1": the primitive group plus the centering. */
function generateCenteredGroup(symbol: string, cell: CellParameters): SymmetryOperation[] | null {
  const centering = CENTERING_OPERATIONS[symbol.charAt(0).toLowerCase()];
  const setting = findSettingsBySymbol(`P${symbol.slice(1)}`).find((candidate) => fitsCell(candidate, cell));
  if (!centering || !setting || setting.number > 15) return null;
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
    settings.find((candidate) => fitsCell(candidate, cell)) ??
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

function resolveOperations(unit: AsymmetricUnit, notices: ImportNotice[]): readonly SymmetryOperation[] {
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
    const details = { symbol: unknownSymbol.slice(0, 40) };
    throw new DomainError('file-unknown-space-group', `unknown space group "${details.symbol}"`, details);
  }
  notices.push({ code: 'no-symmetry' });
  return [IDENTITY_OPERATION];
}

export function buildCrystal(unit: AsymmetricUnit): { structure: Crystal; notices: ImportNotice[] } {
  const { cell, atoms, symmetry } = unit;
  const vectors = buildCellVectors(cell);
  assertCellUsable(vectors, 1);
  const notices: ImportNotice[] = [];
  const operations = resolveOperations(unit, notices);
  const { sites, overfilledCount } = expandAtoms(atoms, operations, vectors);
  assertCellUsable(vectors, sites.length);

  const namedSettings = findSettingsBySymbol(symmetry.hermannMauguinSymbol ?? '');
  const setting = findSettingByOperations(operations, namedSettings);
  const operationCounts = namedSettings.map((named) => named.operations.length);
  if (operations.length < Math.min(...operationCounts) && operationCounts.length > 0) {
    notices.push({ code: 'incomplete-operations', details: { symbol: namedSettings[0].hmShort } });
  }
  if (!doOperationsFitCell(operations, vectors)) notices.push({ code: 'symmetry-misfit' });
  if (overfilledCount > 0) notices.push({ code: 'occupancies-scaled', details: { count: overfilledCount } });
  const formula = unit.contents?.formula;
  if (formula && !fitsFormula(computeComposition(sites), formula)) {
    notices.push({ code: 'formula-mismatch', details: { formula: convertToSubscripts(formatFormula(formula)) } });
  }

  // Operations in a setting that the tables lack leave the label at P1, for the symmetry search to improve.
  const lattice: Lattice =
    setting && fitsCell(setting, cell)
      ? { ...createLattice(vectors), system: setting.crystalSystem, hallNumber: setting.hallNumber }
      : createLattice(vectors);
  return { structure: createCrystal(lattice, sites), notices };
}

/** Builds the whole cell of a CIF or PDB file from its asymmetric unit and whatever it says about symmetry. */
import { buildCellVectors } from '../../geometry/cell';
import { computeComposition, convertToSubscripts, formatFormula, type Composition } from '../../structure/composition';
import { createCrystal, createLattice } from '../../structure/structure';
import type { Crystal, Lattice } from '../../structure/types';
import { fitsSettingAxes } from '../../symmetry/crystal-system';
import type { ImportNotice } from '../types';
import { expandAtoms } from './expand-atoms';
import { assertCellUsable } from './file-cell';
import { findSettingsBySymbol } from './hermann-mauguin';
import { findSettingByOperations } from './operation-set';
import { doOperationsFitCell, resolveOperations, type AsymmetricUnit } from './resolve-operations';

/** Formulas are rounded and can count solvent that has no atoms. A wrong origin changes a count by half or more. */
const MAX_FORMULA_RATIO = 1.4;
const MIN_COMPARED_COUNT = 0.25;

/** Hydrogen and trace elements are not compared, and the reader has its own notice for an element without atoms. */
function fitsFormula(composition: Composition, formula: Composition): boolean {
  const ratios = Object.keys(composition)
    .filter((element) => element !== 'H' && formula[element] >= MIN_COMPARED_COUNT)
    .map((element) => composition[element] / formula[element]);
  return Math.max(...ratios) <= MAX_FORMULA_RATIO * Math.min(...ratios);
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
  if (namedSettings.length > 0 && namedSettings.every((named) => operations.length < named.operations.length)) {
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
    setting && fitsSettingAxes(cell, setting)
      ? { ...createLattice(vectors), system: setting.crystalSystem, hallNumber: setting.hallNumber }
      : createLattice(vectors);
  return { structure: createCrystal(lattice, sites), notices };
}

import { computeFormula } from '../drawing/chemistry';
import { parseSmiles } from '../smiles/parse-smiles';
import { parseFormula } from './parse-formula';
import { findVseprSpecies } from './vsepr';

const readFormula = (text) => parseFormula(text).at(-1);

const TEXTBOOK_SHAPES = [
  ['Linear · AX₂', ['BeCl2', 'CO2', 'HCN', 'N2O', 'NO2+', 'N3-', 'SCN-', 'HgCl2']],
  ['Bent · AX₂E', ['SO2', 'O3', 'NO2-', 'NO2', 'SnCl2', 'NOCl']],
  ['Bent · AX₂E₂', ['H2O', 'OF2', 'Cl2O', 'HOCl', 'ClO2-', 'NH2-']],
  ['Linear · AX₂E₃', ['XeF2', 'I3-', 'ICl2-']],
  ['Trigonal planar · AX₃', ['BF3', 'SO3', 'NO3-', 'CO3^2-', 'CH2O', 'CH3+', 'HNO3', 'H3BO3']],
  ['Trigonal pyramidal · AX₃E', ['NH3', 'NI3', 'H3O+', 'SOCl2', 'SO3^2-', 'XeO3']],
  ['T-shaped · AX₃E₂', ['ClF3', 'XeOF2']],
  ['Tetrahedral · AX₄', ['CH4', 'CH2Cl2', 'NH4+', 'BF4-', 'POCl3', 'SO4^2-', 'H2SO4', 'TiCl4', 'MnO4-']],
  ['Seesaw · AX₄E', ['SF4', 'XeO2F2']],
  ['Square planar · AX₄E₂', ['XeF4', 'ICl4-']],
  ['Trigonal bipyramidal · AX₅', ['PCl5', 'SOF4']],
  ['Square pyramidal · AX₅E', ['BrF5', 'XeOF4']],
  ['Octahedral · AX₆', ['SF6', 'PF6-', 'SiF6^2-', 'WF6']],
  ['Pentagonal bipyramidal · AX₇', ['IF7']],
].flatMap(([shape, formulas]) => formulas.map((formula) => [formula, shape]));

test.each(TEXTBOOK_SHAPES)('%s is %s', (formula, expectedShape) => {
  expect(findVseprSpecies(readFormula(formula)).shape).toBe(expectedShape);
});

test.each([...TEXTBOOK_SHAPES.map(([formula]) => formula), 'CO', 'NO', 'OH-', 'H2', 'O2-', 'NaCl', 'Na+', 'Ar'])(
  'the SMILES string of %s has its atoms and charge',
  (text) => {
    const formula = readFormula(text);
    const molecule = parseSmiles(findVseprSpecies(formula).smiles);
    expect(computeFormula(molecule)).toEqual({ composition: formula.composition, charge: formula.charge });
  },
);

test.each([
  ['CO', '[C-]#[O+]'],
  ['Cl2O', 'ClOCl'],
  ['N2O', 'N#[N+][O-]'],
  ['NO3-', '[O-][N+](=O)[O-]'],
  ['H2SO4', 'OS(=O)(=O)O'],
])('%s has the Lewis structure %s', (formula, expectedSmiles) => {
  const { smiles } = findVseprSpecies(readFormula(formula));
  expect(parseSmiles(smiles).getIDCode()).toBe(parseSmiles(expectedSmiles).getIDCode());
});

test.each(['NF5', 'OF4', 'CH5', 'SF5', 'H2O2', 'NH3O', 'C2H6', 'FeCl3', 'I^3-'])(
  '%s is no VSEPR species',
  (formula) => {
    expect(findVseprSpecies(readFormula(formula))).toBeNull();
  },
);

import { matchError } from '../../../../tests/support/error-matcher';
import { formatHillFormula } from '../../structure/composition';
import { computeFormula } from '../drawing/chemistry';
import { parseSmiles } from '../smiles/parse-smiles';
import { MAX_ISOMER_COUNT } from './candidates';
import { formatMolecularFormula } from './formula-text';
import { generateMolecules } from './generate';

const knownMolecules = [
  { name: 'Diethyl ether', formula: 'C4H10O', smiles: 'CCOCC' },
  { name: 'Ethanol', formula: 'C2H6O', smiles: 'CCO' },
  { name: 'Methanol', formula: 'CH4O', smiles: 'CO' },
  { name: 'DABCO', formula: 'C6H12N2', smiles: 'C1CN2CCN1CC2' },
  { name: 'Nitrite', formula: 'NO2', smiles: '[O-]N=O' },
  { name: 'Xenon tetrafluoride', formula: 'F4Xe', smiles: 'F[Xe](F)(F)F' },
  { name: 'L-Alanine', formula: 'C3H7NO2', smiles: 'C[C@H](N)C(=O)O' },
];

const generateCandidates = (text) => generateMolecules({ text, knownMolecules });
const getKey = (smiles) => parseSmiles(smiles).getIDCode();
const listReadings = (text) =>
  generateCandidates(text).map(({ notation, formula }) => `${notation} ${formatMolecularFormula(formula)}`);

test.each([
  ['CO', ['smiles CH₄O', 'formula CO']],
  ['CCO', ['smiles C₂H₆O']],
  ['c1ccccc1', ['smiles C₆H₆']],
  ['CCl4', ['formula CCl₄']],
  ['CH3CH2OH', ['formula C₂H₆O']],
  ['CF3CF3', ['formula C₂F₆']],
  ['co2', ['formula CO₂']],
  ['sicl4', ['formula SiCl₄']],
  ['nacl', ['formula NaCl']],
  ['SO42-', ['formula SO₄²⁻']],
  ['NO2', ['formula NO₂⁻', 'formula NO₂']],
  ['DABCO', ['name C₆H₁₂N₂']],
  ['ethanol', ['name C₂H₆O', 'name CH₄O']],
])('reads %j as %j', (text, expectedReadings) => {
  expect(listReadings(text)).toEqual(expectedReadings);
});

test('lists a known molecule first and does not repeat it among the isomers', () => {
  const [{ candidates, isomerCount, isTruncated }] = generateCandidates('C₄H₁₀O');
  expect(candidates.map(({ name }) => name)).toEqual(['Diethyl ether', null, null, null, null, null, null]);
  expect({ isomerCount, isTruncated }).toEqual({ isomerCount: 7, isTruncated: false });
});

test('gives a known molecule its VSEPR shape', () => {
  expect(generateCandidates('XeF4')[0].candidates).toMatchObject([
    { name: 'Xenon tetrafluoride', shape: 'Square planar · AX₄E₂' },
  ]);
});

test.each([
  ['C6H14', 'CCCCCC'],
  ['C6H12', 'C1CCCCC1'],
  ['C6H6', 'c1ccccc1'],
  ['C2H4O2', 'CC(=O)O'],
  ['C2H3O2-', 'CC(=O)[O-]'],
  ['C5H5N', 'c1ccncc1'],
  ['C7H6O2', 'OC(=O)c1ccccc1'],
])('the first isomer of %s is %s', (formula, expectedSmiles) => {
  expect(getKey(generateCandidates(formula)[0].candidates[0].smiles)).toBe(getKey(expectedSmiles));
});

test('cuts a long list, which holds distinct molecules of the formula', () => {
  const [{ candidates, isTruncated }] = generateCandidates('C8H10');
  expect(isTruncated).toBe(true);
  expect(new Set(candidates.map(({ smiles }) => getKey(smiles))).size).toBe(MAX_ISOMER_COUNT);
  const formulas = candidates.map(({ smiles }) => formatHillFormula(computeFormula(parseSmiles(smiles)).composition));
  expect(new Set(formulas)).toEqual(new Set(['C8H10']));
});

test.each([
  ['OCC', 'Ethanol'],
  ['OCC my solvent', 'my solvent'],
  ['N[C@@H](C)C(=O)O', 'L-Alanine'],
  ['N[C@H](C)C(=O)O', null],
])('names the SMILES text %j as %j', (text, expectedName) => {
  expect(generateCandidates(text)[0].candidates[0].name).toBe(expectedName);
});

test.each([
  ['C1CC', 'smiles-unclosed-ring'],
  ['CC(=O', 'smiles-unclosed-branch'],
  ['CC(C)(C)(C)C', 'smiles-excess-valence'],
  ['c1cccc1', 'smiles-invalid-aromatic-atom'],
  ['CC O', 'smiles-space'],
  ['C6H12Xx', 'formula-unknown-element'],
  ['C6H12(O', 'formula-unmatched-bracket'],
  ['C02', 'formula-unexpected-character'],
  ['C2H7', 'formula-impossible'],
  ['FeCl3', 'formula-metal'],
  ['C9999H9999', 'formula-too-large'],
  ['paclitaxel', 'name-unknown'],
  ['C'.repeat(200), 'molecule-too-large'],
])('rejects %j with %s', (text, expectedCode) => {
  expect(() => generateCandidates(text)).toThrow(matchError(expectedCode));
});

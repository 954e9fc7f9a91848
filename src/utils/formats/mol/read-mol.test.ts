import { Molecule } from 'openchemlib';

import { matchError } from '../../../../tests/support/error-matcher';
import { FORMATE_MOL, readText, WEDGE_DRAWING_MOL } from '../../../../tests/support/file-samples';
import { embedSmiles } from '../../molecule/embedding/embed';
import { computeComposition, formatHillFormula } from '../../structure/composition';
import { importText } from '../import-project';
import { formatMolfile, writeMol } from './write-mol';

const FORMATE_V3000 = `formate
  Sample            3D

  0  0  0     0  0            999 V3000
M  V30 BEGIN CTAB
M  V30 COUNTS 4 3 0 0 0
M  V30 BEGIN ATOM
M  V30 10 C 0 0 0 0
M  V30 20 O 1.13 -0.54 0 0
M  V30 30 O -1.13 -0.54 0 0 CH-
M  V30 G=-1
M  V30 40 H 0 1.13 0 0
M  V30 END ATOM
M  V30 BEGIN BOND
M  V30 1 2 10 20
M  V30 2 1 10 30
M  V30 3 1 10 40
M  V30 END BOND
M  V30 END CTAB
M  END
`;

function createRingMolfile(elements, bondType) {
  return formatMolfile({
    title: 'ring',
    isFlat: false,
    atoms: elements.map((element, index) => ({ element, position: [index, 0, 1], charge: 0, radical: 0 })),
    bonds: elements.map((_, index) => ({
      first: index,
      second: (index + 1) % elements.length,
      type: bondType,
      stereo: 0,
    })),
  });
}

test('bond orders and charges come from the file', () => {
  const { bonds, sites } = readText(FORMATE_MOL).structure;
  expect([bonds.map(({ order }) => order), sites.map(({ charge }) => charge)]).toEqual([
    [2, 1, 1],
    [0, 0, -1, 0],
  ]);
});

test.each([
  ['V3000 with a continuation line', FORMATE_V3000],
  ['a charge in the atom block', FORMATE_MOL.replace(/M {2}CHG.*\n/, '').replace(/(-1\.13.* O {3}0) {2}0/, '$1  5')],
  ['a header that lost its title', FORMATE_MOL.replace('formate\n', '')],
])('%s gives the same molecule', (_, text) => {
  expect(readText(text).structure).toEqual(readText(FORMATE_MOL).structure);
});

test('atom numbers that run together are read apart', () => {
  const { bonds } = readText(createRingMolfile(Array(120).fill('C'), 1)).structure;
  expect(bonds[110]).toMatchObject({ siteA: 110, siteB: 111 });
});

test('the aromatic bonds of pyrrole become two double bonds away from the nitrogen', () => {
  const { bonds } = readText(createRingMolfile(['N', 'C', 'C', 'C', 'C'], 4)).structure;
  expect(bonds.map(({ order }) => order)).toEqual([1, 2, 1, 2, 1]);
});

test('the records of an SD file are its parts', () => {
  const text = `${FORMATE_MOL}> <ID>\n1\n\n$$$$\n${WEDGE_DRAWING_MOL}$$$$\n\n`;
  expect(readText(text, 'set.sdf', { partIndex: 1 })).toMatchObject({
    name: 'bromochlorofluoromethane',
    parts: { titles: ['formate', 'bromochlorofluoromethane'] },
  });
});

test('an empty record does not shift the parts after it', () => {
  const text = `${FORMATE_MOL}$$$$\n$$$$\n${WEDGE_DRAWING_MOL}$$$$\n${FORMATE_MOL}$$$$\n`;
  expect(readText(text, 'set.sdf', { partIndex: 2 }).name).toBe('formate');
});

test('a planar molecule that is declared 3D is not a drawing', () => {
  expect([FORMATE_MOL, WEDGE_DRAWING_MOL].map((text) => readText(text).flatMolfile !== undefined)).toEqual([
    false,
    true,
  ]);
});

test('a file that ends before its charges is refused', () => {
  expect(() => readText(FORMATE_MOL.split('M  CHG')[0])).toThrow(matchError('file-truncated'));
});

test('a bond to a missing atom is refused with its line', () => {
  expect(() => readText(FORMATE_MOL.replace('  1  4  1', '  1  9  1'))).toThrow(
    matchError('file-invalid-value', { line: 11 }),
  );
});

describe('the hydrogens of a drawing', () => {
  const createDrawing = (element, valenceCode, properties = '') => `\n  Sample            2D\n
  2  1  0  0  0  0  0  0  0  0999 V2000
    0.0000    0.0000    0.0000 Cl  0  0  0  0  0  0
    1.5000    0.0000    0.0000 ${element.padEnd(3)} 0  0  0  0  0  ${valenceCode}
  1  2  1  0\n${properties}M  END\n`;
  const importFormula = (text) =>
    formatHillFormula(computeComposition(importText({ fileName: '', text }).structure.sites));

  test.each([
    ['C', 0, 'CH3Cl'],
    ['C', 2, 'CHCl'],
    ['Sn', 4, 'ClH3Sn'],
    ['P', 5, 'ClH4P'],
  ])('follow the valence field: %s with %i gives %s', (element, valenceCode, expectedFormula) => {
    expect(importFormula(createDrawing(element, valenceCode))).toBe(expectedFormula);
  });

  test.each(['CH3', 'H3C', 'C1', 'a'])('ignore the label %s', (label) => {
    expect(importFormula(createDrawing('C', 0, `A    2\n${label}\n`))).toBe('CH3Cl');
  });

  test.each(['Ph', 'CF3', 'tBu'])('are not added to the abbreviation %s', (label) => {
    expect(() => readText(createDrawing('C', 0, `A    2\n${label}\n`))).toThrow(matchError('mol-abbreviation'));
  });
});

test('an exported radical gains no hydrogen in OpenChemLib', () => {
  const molecule = Molecule.fromMolfile(writeMol(embedSmiles('C[CH2]'), 'ethyl'));
  expect(molecule.getMolecularFormula().formula).toBe('C2H5');
});

test('a V3000 valence above 14 is refused', () => {
  const text = FORMATE_V3000.replace('10 C 0 0 0 0', '10 C 0 0 0 0 VAL=5000');
  expect(() => readText(text)).toThrow(matchError('file-invalid-value', { value: '5000' }));
});

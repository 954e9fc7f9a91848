import { Molecule } from 'openchemlib';

import { parseSmiles } from './parse-smiles';

function listElements(molecule) {
  return Array.from({ length: molecule.getAllAtoms() }, (_, index) => molecule.getAtomLabel(index));
}

function captureError(text) {
  try {
    parseSmiles(text);
  } catch (error) {
    return { code: error.code, ...error.details };
  }
}

test.each([
  ['CC(=O)Oc1ccccc1C(=O)O', 'C9H8O4'],
  ['Cn1cnc2c1c(=O)n(C)c(=O)n2C', 'C8H10N4O2'],
  ['C%10CCCCCCCCCCC%10', 'C12H24'],
  ['CN(=O)=O', 'CH3NO2'],
  ['F[Xe](F)(F)F', 'F4Xe'],
  ['[Fe+2].[cH-]1cccc1.[cH-]1cccc1', 'C10H10Fe'],
  ['c1cc2cc3ccc(cc4ccc(cc5ccc(cc1n2)[nH]5)n4)[nH]3', 'C20H14N4'],
  ['c1ccc2c(c1)c1nc2nc2[nH]c(nc3nc(nc4[nH]c(n1)c1ccccc41)c1ccccc31)c1ccccc21', 'C32H18N8'],
  ['[CH3]', 'CH3'],
  ['[Al]', 'Al'],
  ['O=[N]=O', 'NO2'],
  ['C/1=C/CCCCCC\\1', 'C8H14'],
  ['\uFEFF CCO\tethanol\r\n', 'C2H6O'],
  ['CC(=O)[O−]', 'C2H3O2'],
  ['CC≡N', 'C2H3N'],
])('reads %j as %s', (text, expectedFormula) => {
  expect(parseSmiles(text).getMolecularFormula().formula).toBe(expectedFormula);
});

test('keeps the atom order when a hydrogen is written first', () => {
  expect(listElements(parseSmiles('[H][C@](F)(Cl)Br'))).toEqual(['H', 'C', 'F', 'Cl', 'Br']);
});

test.each([
  ['C[C@H](N)C(=O)O', Molecule.cAtomCIPParitySorP],
  ['C[C@@H](N)C(=O)O', Molecule.cAtomCIPParityRorM],
  ['C[C@@H](N)C(=O)O.[Al]', Molecule.cAtomCIPParityRorM],
  ['C[C@]([H])(N)C(=O)O', Molecule.cAtomCIPParitySorP],
])('keeps the configuration of alanine in %s', (text, expectedParity) => {
  const molecule = parseSmiles(text);
  molecule.inventCoordinates();
  molecule.ensureHelperArrays(Molecule.cHelperCIP);
  expect(molecule.getAtomCIPParity(1)).toBe(expectedParity);
});

test.each([
  ['CC?C', 'unexpected-character', 2, '?'],
  ['  CC?C', 'unexpected-character', 4, '?'],
  ['=C', 'unexpected-character', 0, '='],
  ['C==C', 'unexpected-character', 2, '='],
  ['C()C', 'unexpected-character', 2, ')'],
  ['C[NH4+x]', 'unexpected-character', 6, 'x'],
  ['C[]', 'unexpected-character', 2, ']'],
  ['C*', 'unexpected-character', 1, '*'],
  ['C😀', 'unexpected-character', 1, '😀'],
  ['C[13Xx]', 'unknown-element', 4, 'Xx'],
  ['CSi(C)C', 'missing-brackets', 1, 'Si'],
  ['CMgBr', 'missing-brackets', 1, 'Mg'],
  ['C[NH3+', 'unclosed-bracket', 1, '['],
  ['CC(CO', 'unclosed-branch', 2, '('],
  ['CC)O', 'unopened-branch', 2, ')'],
  ['CC1CC', 'unclosed-ring', 2, '1'],
  ['C11', 'invalid-ring-bond', 2, '1'],
  ['C1C1', 'invalid-ring-bond', 3, '1'],
  ['C=1CCC#1', 'invalid-ring-bond', 7, '1'],
  ['CC=', 'missing-atom', 2, '='],
  ['Cco', 'invalid-aromatic-atom', 1, 'c'],
  ['CC(C)(C)(C)C', 'excess-valence', 1, 'C'],
  ['CClC', 'excess-valence', 1, 'Cl'],
  ['C[CH2](C)C', 'excess-valence', 1, '[CH2]'],
  ['Cl[Pt@SP1](Cl)N', 'coordination-stereo', 5, '@SP1'],
  ['Cl[Pt@SP4](Cl)(N)N', 'coordination-stereo', 5, '@SP4'],
  ['CO(C)C', 'excess-valence', 1, 'O'],
  ['CN(C)(C)C', 'excess-valence', 1, 'N'],
])('rejects %j with %s at index %i', (text, fault, index, token) => {
  expect(captureError(text)).toEqual({ code: `smiles-${fault}`, index, token });
});

test('rejects a pyrrole that lacks its [nH]', () => {
  expect(captureError('c1ccnc1').code).toBe('smiles-invalid-aromatic-atom');
});

test('rejects empty text', () => {
  expect(captureError(' \n').code).toBe('smiles-empty');
});

test('rejects text past the length limit', () => {
  expect(captureError('C'.repeat(2001)).code).toBe('smiles-too-long');
});

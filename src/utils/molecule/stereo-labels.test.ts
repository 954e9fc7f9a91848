import { joinStereoLabels } from '../../../tests/support/stereo-labels';
import { embedSmiles } from './embedding/embed';

// The expected labels are RDKit's (rdCIPLabeler), in the order of the SMILES.
test.each([
  ['atomic number', 'F[C@H](Cl)Br', 'R'],
  ['the second sphere', 'N[C@@H](CS)C(=O)O', 'R'],
  ['duplicate atoms of a double bond', 'O[C@H](C=C)C(C)C', 'S'],
  ['the second branch when the first ties', 'O[C@H]([C@H](CF)CCBr)[C@H](CF)CCCl', 'SRR'],
  ['ring closures', 'O[C@H](C1CC1)C(CC)CC', 'S'],
  ['averaged duplicates in a pyridine', 'O[C@H](c1ccccn1)C(=NC)C', 'R'],
  ['a lone pair', 'C[P@](CC)c1ccccc1', 'R'],
  ['paths through a cage', 'CC1(C)[C@@H]2CC[C@@]1(C)C(=O)C2', 'RR'],
])('ranks substituents by %s', (_, smiles, expectedLabels) => {
  expect(joinStereoLabels(embedSmiles(smiles))).toBe(expectedLabels);
});

test.each([
  ['two like substituents', 'CC(C)O'],
  ['a symmetric ring', 'CC1CCCCC1'],
  ['a symmetric cage', 'C12C3C4C1C5C2C3C45'],
  ['an amine', 'CN(CC)CCC'],
  ['a phosphate diester', 'COP(=O)(O)OCC'],
])('an atom with %s has no label', (_, smiles) => {
  expect(joinStereoLabels(embedSmiles(smiles))).toBe('');
});

test.each([
  ['xylitol', 'OC[C@H](O)[C@@H](O)[C@H](O)CO', 'SrR'],
  ['ribitol', 'OC[C@H](O)[C@H](O)[C@H](O)CO', 'SsR'],
  ['arabitol', 'OC[C@@H](O)[C@H](O)[C@H](O)CO', 'RR'],
  ['cis-1,4-dimethylcyclohexane', 'C[C@H]1CC[C@@H](C)CC1', 'ss'],
  ['trans-1,4-dimethylcyclohexane', 'C[C@H]1CC[C@H](C)CC1', 'rr'],
  ['myo-inositol', 'O[C@H]1[C@H](O)[C@@H](O)[C@H](O)[C@H](O)[C@@H]1O', 'SrRSsR'],
  ['tropine', 'CN1[C@@H]2CC[C@H]1C[C@@H](O)C2', 'RSr'],
])('ranks the branches of %s by their own centers', (_, smiles, expectedLabels) => {
  expect(joinStereoLabels(embedSmiles(smiles))).toBe(expectedLabels);
});

test('the mirror image has the opposite labels', () => {
  const threonine = embedSmiles('C[C@@H](O)[C@H](N)C(=O)O');
  const sites = threonine.sites.map(({ position: [x, y, z], ...site }) => ({ ...site, position: [-x, y, z] }));
  expect([joinStereoLabels(threonine), joinStereoLabels({ ...threonine, sites })]).toEqual(['RS', 'SR']);
});

test('a structure without its hydrogens keeps its labels', () => {
  const { sites, bonds, ...alanine } = embedSmiles('N[C@@H](C)C(=O)O');
  expect(joinStereoLabels({ ...alanine, sites: sites.slice(0, 6), bonds: bonds.slice(0, 5) })).toBe('S');
});

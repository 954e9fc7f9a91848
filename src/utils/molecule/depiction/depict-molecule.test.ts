import { computeMeanPoint, measureDistance, measureDistanceToSegment } from '../../geometry/point';
import { convertToMolecule, layOutMolecule } from '../drawing/chemistry';
import { BOND_LENGTH, EMPTY_DRAWING } from '../drawing/drawing';
import { parseSmiles } from '../smiles/parse-smiles';
import { depictMolecule } from './depict-molecule';

function depictSmiles(smiles) {
  const molecule = parseSmiles(smiles);
  layOutMolecule(molecule);
  return depictMolecule(molecule);
}

function listLines({ strokePath }) {
  return strokePath
    .split('M')
    .slice(1)
    .map((line) =>
      line.split('L').map((point) => {
        const [x, y] = point.split(' ').map(Number);
        return { x, y };
      }),
    );
}

const readLabels = ({ textRuns }) =>
  [...textRuns]
    .sort((first, second) => first.x - second.x)
    .map(({ text }) => text)
    .join('');

test.each([
  ['O', 'H2O'],
  ['N', 'NH3'],
  ['[NH4+]', 'NH4+'],
  ['[O-2]', 'O2−'],
  ['[13CH4]', '13CH4'],
  ['[CH3]', 'CH3•'],
  ['CC', 'H3CCH3'],
  ['C=C=C', 'C'],
  ['CCC', ''],
  ['OCCO', 'HOOH'],
])('labels %s with %j from left to right', (smiles, expectedText) => {
  expect(readLabels(depictSmiles(smiles))).toBe(expectedText);
});

test('draws the second lines of benzene inside the ring', () => {
  const lines = listLines(depictSmiles('c1ccccc1'));
  const center = computeMeanPoint(lines.flat());
  const radii = lines.flat().map((point) => Math.round(measureDistance(point, center)));
  expect(radii.filter((radius) => radius === BOND_LENGTH)).toHaveLength(12);
  expect(radii.filter((radius) => radius < BOND_LENGTH)).toHaveLength(6);
});

test.each(['Cn1cnc2c1c(=O)n(C)c(=O)n2C', 'CC(=O)Nc1ccc(O)cc1', 'ClC(Cl)(Cl)C#N', 'C[N+](=O)[O-]'])(
  'keeps the bonds of %s clear of its labels',
  (smiles) => {
    const depiction = depictSmiles(smiles);
    const clearances = depiction.textRuns.flatMap(({ x, y, fontSize }) =>
      listLines(depiction).map((line) => measureDistanceToSegment({ x, y: y - 0.36 * fontSize }, ...line) / fontSize),
    );
    expect(Math.min(...clearances)).toBeGreaterThan(0.45);
  },
);

test('draws enantiomers with a wedge and with hashes', () => {
  const wedgeCounts = ['C[C@H](N)C(=O)O', 'C[C@@H](N)C(=O)O'].map(
    (smiles) => depictSmiles(smiles).fillPath.split('Z').length - 1,
  );
  expect(wedgeCounts.sort()).toEqual([0, 1]);
});

test('gives an empty drawing finite bounds', () => {
  expect(Object.values(depictMolecule(convertToMolecule(EMPTY_DRAWING)).bounds).every(Number.isFinite)).toBe(true);
});

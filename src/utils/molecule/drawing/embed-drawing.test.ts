import { computeDihedralDegrees } from '../../geometry/vector';
import { findStereoLabels } from '../stereo-labels';
import { embedDrawing } from './embed-drawing';

function createDrawing(atoms, bonds) {
  return {
    atoms: atoms.map(([element, x, y]) => ({ element, charge: 0, x, y })),
    bonds: bonds.map(([from, to, order = 1, stereo = 'none']) => ({ from, to, order, stereo })),
  };
}

const embedTestDrawing = (drawing) =>
  embedDrawing({ drawing, knownMolecules: [{ name: 'Ethane', formula: 'C2H6', smiles: 'CC' }] });

test.each([
  ['C', 'Ethane'],
  ['O', 'CH₄O'],
])('names a carbon bonded to %s "%s"', (element, expectedName) => {
  expect(
    embedTestDrawing(
      createDrawing(
        [
          ['C', 0, 0],
          [element, 56, 0],
        ],
        [[0, 1]],
      ),
    ).name,
  ).toBe(expectedName);
});

test.each([
  ['wedge', 'S'],
  ['hash', 'R'],
])('a %s to fluorine gives (%s)-bromochlorofluoromethane', (stereo, expectedLabel) => {
  const atoms = [
    ['C', 0, 0],
    ['Br', -48, 28],
    ['Cl', 48, 28],
    ['F', 0, -56],
  ];
  const { structure } = embedTestDrawing(
    createDrawing(atoms, [
      [0, 1],
      [0, 2],
      [0, 3, 1, stereo],
    ]),
  );
  expect(findStereoLabels(structure)).toEqual([{ siteId: 0, label: expectedLabel }]);
});

test.each([
  [48, 0],
  [-48, 180],
])('a trisubstituted double bond with fluorine at y = %i has the dihedral angle %i°', (y, expectedDegrees) => {
  const atoms = [
    ['Cl', -28, 48],
    ['C', 0, 0],
    ['C', 56, 0],
    ['F', 84, y],
    ['C', -28, -48],
  ];
  const { sites } = embedTestDrawing(
    createDrawing(atoms, [
      [0, 1],
      [1, 2, 2],
      [2, 3],
      [1, 4],
    ]),
  ).structure;
  const dihedralDegrees = computeDihedralDegrees(...sites.slice(0, 4).map(({ position }) => position));
  expect(Math.abs(dihedralDegrees)).toBeCloseTo(expectedDegrees, -1);
});

import { IDENTITY_MATRIX, multiplyMatrixVector } from '../geometry/matrix';
import { computeAngleDegrees } from '../geometry/vector';
import { createMoleculeRotation } from './molecule-orientation';
import { createAxisRotation, createObliqueRotation, interpolateRotations, rotateView } from './orientation';

const TRICLINIC_VECTORS = [
  [5, 0, 0],
  [-1.5, 6, 0],
  [1, 2, 7],
];

function expectMatrixCloseTo(actual, expected) {
  expect(actual.flat()).toEqual(expected.flat().map((value) => expect.closeTo(value, 6)));
}

test.each([0, 1, 2])('the view along axis %i points that lattice vector at the viewer', (axis) => {
  const view = multiplyMatrixVector(createAxisRotation(TRICLINIC_VECTORS, axis), TRICLINIC_VECTORS[axis]);
  expect(computeAngleDegrees(view, [0, 0, 1])).toBeCloseTo(0);
});

test('the view along c has a to the right', () => {
  expectMatrixCloseTo(createAxisRotation(IDENTITY_MATRIX, 2), IDENTITY_MATRIX);
});

test.each([
  [
    'right-handed',
    [
      [0, 2, 2],
      [2, 0, 2],
      [2, 2, 0],
    ],
  ],
  [
    'left-handed',
    [
      [3, 0, 0],
      [0, 3, 0],
      [0, 0, -9],
    ],
  ],
])('the oblique view of a %s cell has c upward', (_, vectors) => {
  expect(multiplyMatrixVector(createObliqueRotation(vectors), vectors[2])[1]).toBeGreaterThan(0);
});

test.each([0.3, -2, 3.1])('half of a turn by %f radians is a turn by half the angle', (angle) => {
  const start = createObliqueRotation();
  const halfway = interpolateRotations(start, rotateView(start, [1, -2, 3], angle), 0.5);
  expectMatrixCloseTo(halfway, rotateView(start, [1, -2, 3], angle / 2));
});

test('a turn by 180° reaches its end', () => {
  const end = rotateView(IDENTITY_MATRIX, [0, 1, 0], Math.PI);
  expectMatrixCloseTo(interpolateRotations(IDENTITY_MATRIX, end, 1), end);
});

test('a flat molecule opens nearly face-on, with its long axis across the screen', () => {
  const rotation = createMoleculeRotation([0, 1, 4, 0, -1, 4, 0, 1, -4, 0, -1, -4]);
  expect(Math.abs(rotation[2][0])).toBeGreaterThan(0.85);
  expect(Math.abs(rotation[0][2])).toBeGreaterThan(0.9);
});

test.each([
  ['no atom', []],
  ['one atom', [1, 2, 3]],
  ['a linear molecule', [0, 0, -1.2, 0, 0, 0, 0, 0, 1.2]],
])('%s has a finite opening view', (_, positions) => {
  expect(createMoleculeRotation(positions).flat().every(Number.isFinite)).toBe(true);
});

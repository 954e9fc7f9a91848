import { decodeField, readOrbitalFixture } from '../../../tests/support/orbital-fixtures';
import { readCube } from '../formats/cube/read-cube';
import { readMolden } from '../formats/molden/read-molden';
import { computeDeterminant } from '../geometry/matrix';
import { evaluateAtPoint, evaluateOnGrid } from './evaluate';
import { findBoundaryMagnitude, findValueRange } from './grid';
import { ORBITAL_ISOVALUES } from './isovalue';
import { computeOrbitalGrid } from './orbital-grid';
import { collectPrimitives } from './primitives';
import { createSlaterShell } from './slater';
import { ANGSTROMS_PER_BOHR } from './units';

const water = readMolden(readOrbitalFixture('water.molden')).dataset;
const hydrogen = readMolden(readOrbitalFixture('hydrogen-cartesian.molden')).dataset;

test("reproduces PySCF's cube of the same orbital", () => {
  const { dimensions, origin, axes, values } = decodeField(readCube(readOrbitalFixture('water-homo.cube')).dataset, 0);
  const { shells, coefficients } = decodeField(water, 4);
  const spacing = [axes[0][0], axes[1][1], axes[2][2]];
  const evaluated = evaluateOnGrid(collectPrimitives(shells, coefficients), { dimensions, origin, spacing });
  expect(Math.max(...evaluated.map((value, index) => Math.abs(value - values[index])))).toBeLessThan(1e-5);
});

test.each([0, 1, 2])('holds the whole norm of orbital %i', (orbitalIndex) => {
  const { shells, coefficients } = decodeField(hydrogen, orbitalIndex);
  const { values, axes } = computeOrbitalGrid(shells, coefficients);
  const voxelVolume = computeDeterminant(axes) / ANGSTROMS_PER_BOHR ** 3;
  expect(values.reduce((sum, value) => sum + value * value, 0) * voxelVolume).toBeCloseTo(1, 3);
});

test.each([
  ['core', decodeField(water, 0)],
  ['antibonding', decodeField(water, 6)],
  ['diffuse', { shells: [createSlaterShell([5, 0, 0], 5, 1, 0.4)], coefficients: [1, 0, 0] }],
])('encloses a %s orbital at the smallest isovalue', (_, { shells, coefficients }) => {
  expect(findBoundaryMagnitude(computeOrbitalGrid(shells, coefficients))).toBeLessThan(ORBITAL_ISOVALUES.min);
});

test('gives a grid of zeros for an orbital without coefficients', () => {
  const { shells } = decodeField(water, 0);
  expect(findValueRange(computeOrbitalGrid(shells, new Float32Array(7)).values)).toEqual({ min: 0, max: 0 });
});

test.each(['1s', '2s', '2p', '3s', '3p', '4s', '4p', '5s', '5p'])('follows the Slater function %s', (name) => {
  const [n, l, radiusBohr] = [Number(name[0]), 'sp'.indexOf(name[1]), Number(name[0])];
  const factorial = Array.from({ length: 2 * n }, (_, index) => index + 1).reduce((product, value) => product * value);
  const norm = Math.sqrt((2 ** (2 * n + 1) * (2 * l + 1)) / (4 * Math.PI * factorial));
  const primitives = collectPrimitives([createSlaterShell([0, 0, 0], n, l, 1)], [1, 0, 0]);
  const value = evaluateAtPoint(primitives, [radiusBohr * ANGSTROMS_PER_BOHR, 0, 0]);
  expect(value / (norm * radiusBohr ** (n - 1) * Math.exp(-radiusBohr))).toBeCloseTo(1, 2);
});

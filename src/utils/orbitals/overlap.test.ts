import { applyPrimitiveNorms, countShellFunctions, normalizeContraction } from './basis';
import { computeOrbitalOverlaps } from './overlap';
import { createSlaterShell } from './slater';

function createUnitVectors(count) {
  return Array.from({ length: count }, (_, row) => Array.from({ length: count }, (_, column) => +(row === column)));
}

test.each([0, 1, 2, 3, 4, 5])('finds the spherical functions of l = %i orthonormal', (angularMomentum) => {
  const shell = normalizeContraction(
    applyPrimitiveNorms({
      center: [1, 2, 3],
      angularMomentum,
      isSpherical: true,
      exponents: [2, 0.3],
      coefficients: [1, 2],
    }),
  );
  const identity = createUnitVectors(countShellFunctions(shell));
  expect(computeOrbitalOverlaps([shell], identity).flat()).toEqual(
    identity.flat().map((value) => expect.closeTo(value, 10)),
  );
});

// The closed forms of Mulliken, Rieke, Orloff and Orloff (1949), with p = ζR.
test.each([
  ['1s', 1, 0, 0, (p) => 1 + p + p ** 2 / 3],
  ['2s', 2, 0, 0, (p) => 1 + p + (4 * p ** 2) / 9 + p ** 3 / 9 + p ** 4 / 45],
  ['2pπ', 2, 1, 0, (p) => 1 + p + (2 * p ** 2) / 5 + p ** 3 / 15],
  ['2pσ', 2, 1, 2, (p) => 1 + p + p ** 2 / 5 - (2 * p ** 3) / 15 - p ** 4 / 15],
])('gives the exact overlap of two Slater %s functions', (_, n, l, componentIndex, computePolynomial) => {
  const [zeta, distance] = [1.625, 2.6];
  const shells = [0, distance].map((z) => createSlaterShell([0, 0, z], n, l, zeta));
  const overlaps = computeOrbitalOverlaps(shells, createUnitVectors(2 * (2 * l + 1)));
  const p = zeta * distance;
  expect(overlaps[componentIndex][2 * l + 1 + componentIndex]).toBeCloseTo(computePolynomial(p) * Math.exp(-p), 3);
});

import { matchError } from '../../../tests/support/error-matcher';
import { createMoleculeFromRows } from '../../../tests/support/orbital-fixtures';
import { calculateHuckelOrbitals } from './huckel';
import { computeOrbitalOverlaps } from './overlap';

const WATER = createMoleculeFromRows([
  ['O', 0, 0, 0.1173],
  ['H', 0, 0.7572, -0.4692],
  ['H', 0, -0.7572, -0.4692],
]);
const HALOMETHANE = createMoleculeFromRows([
  ['C', 0, 0, 0],
  ['F', 0.78, 0.78, 0.78],
  ['Cl', -1.02, -1.02, 1.02],
  ['Br', -1.12, 1.12, -1.12],
  ['I', 1.24, -1.24, -1.24],
]);

function setFirstCharge(molecule, charge) {
  return { ...molecule, sites: [{ ...molecule.sites[0], charge }, ...molecule.sites.slice(1)] };
}

function listOccupations(molecule) {
  return calculateHuckelOrbitals(molecule).orbitals.map(({ occupation }) => occupation);
}

function expectError(molecule, code, details = {}) {
  expect(() => calculateHuckelOrbitals(molecule)).toThrow(matchError(code, details));
}

test.each([
  ['water', WATER, [-34.018, -17.114, -15.336, -14.8]],
  [
    'bromochlorofluoroiodomethane',
    HALOMETHANE,
    [
      -41.402, -27.93, -23.447, -20.309, -18.648, -18.267, -18.059, -16.6, -14.914, -14.482, -14.038, -13.189, -12.908,
      -12.428, -12.249, -12.154,
    ],
  ],
])("matches RDKit's occupied energies of %s", (_, molecule, expectedEnergies) => {
  const occupied = calculateHuckelOrbitals(molecule).orbitals.filter(({ occupation }) => occupation > 0);
  expect(occupied.map(({ energyEv }) => energyEv)).toEqual(expectedEnergies.map((value) => expect.closeTo(value, 2)));
});

test('gives orthonormal orbitals', () => {
  const { shells, orbitals } = calculateHuckelOrbitals(HALOMETHANE);
  const vectors = orbitals.map(({ coefficients }) => coefficients);
  const errors = computeOrbitalOverlaps(shells, vectors).flatMap((row, i) =>
    row.map((overlap, j) => Math.abs(overlap - Number(i === j))),
  );
  expect(Math.max(...errors)).toBeLessThan(1e-6);
});

test.each([
  [0, [2, 2, 2, 2, 0, 0]],
  [1, [2, 2, 2, 1, 0, 0]],
  [-2, [2, 2, 2, 2, 2, 0]],
])('fills the orbitals of water with charge %i', (charge, expectedOccupations) => {
  expect(listOccupations(setFirstCharge(WATER, charge))).toEqual(expectedOccupations);
});

test('puts one electron in each π* orbital of O₂', () => {
  const oxygen = createMoleculeFromRows([0, 1.21].map((z) => ['O', 0, 0, z]));
  expect(listOccupations(oxygen)).toEqual([2, 2, 2, 2, 2, 1, 1, 0]);
});

test('names every element without parameters', () => {
  const molecule = createMoleculeFromRows(['Fe', 'C', 'Na', 'Fe'].map((element, index) => [element, 2 * index, 0, 0]));
  expectError(molecule, 'huckel-unsupported-element', { elements: 'iron (Fe), sodium (Na)' });
});

test('refuses 151 atoms', () => {
  const molecule = createMoleculeFromRows(Array.from({ length: 151 }, (_, index) => ['H', index, 0, 0]));
  expectError(molecule, 'huckel-too-many-atoms', { atomCount: 151, limit: 150 });
});

test('refuses atoms in one position', () => {
  expectError(createMoleculeFromRows([0, 0].map((z) => ['C', 0, 0, z])), 'huckel-overlapping-atoms');
});

test('refuses a charge that leaves no electrons', () => expectError(setFirstCharge(WATER, 8), 'huckel-invalid-charge'));

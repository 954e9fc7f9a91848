import { matchError } from '../../../tests/support/error-matcher';
import { ignoreProgress } from '../../../dev/job/progress';
import { ALUMINUM, createCell, expandCrystal, QUARTZ } from '../../../tests/support/crystals';
import { computeAngleDegrees } from '../geometry/vector';
import { buildSupercell } from '../structure/edits/supercell';
import { findSymmetry } from '../symmetry/find-symmetry';
import { getStandardSetting } from '../symmetry/space-groups';
import { buildPrimitiveCell } from '../symmetry/standard-cells';
import { computeElectronPattern } from './electron-diffraction';
import { computeElectronWavelength } from './electron-optics';

const computeSpots = (crystal, zoneAxis, changes = {}) =>
  computeElectronPattern(crystal, { zoneAxis, indexBasis: 'conventional', gMax: 1.25, ...changes }, ignoreProgress)
    .spots;
const findSpot = (spots, hkl) => spots.find(({ indices }) => indices.conventional.join() === hkl.join());
const summarizeSpots = (spots) =>
  spots.map(({ indices, intensity, x, y }) => [
    indices.conventional,
    intensity.toFixed(5),
    Math.hypot(x, y).toFixed(6),
  ]);

test.each([
  [100, 0.03701],
  [200, 0.02508],
  [300, 0.01969],
])('the relativistic wavelength at %i kV is %f Å', (voltage, expected) => {
  expect(computeElectronWavelength(voltage)).toBeCloseTo(expected, 5);
});

test('220 of aluminum has the intensity that cctbx gives', () => {
  expect(findSpot(computeSpots(ALUMINUM, [0, 0, 1]), [2, 2, 0]).intensity).toBeCloseTo(39.83, 1);
});

test('111 and 200 of a cubic [011] pattern lie 54.74° apart', () => {
  const [first, second] = [
    [1, 1, -1],
    [2, 0, 0],
  ].map((hkl) => findSpot(computeSpots(ALUMINUM, [0, 1, 1]), hkl));
  expect(computeAngleDegrees([first.x, first.y, 0], [second.x, second.y, 0])).toBeCloseTo(54.7356, 3);
});

test('with [001] toward the viewer, 200 points right and 020 up', () => {
  const spots = computeSpots(ALUMINUM, [0, 0, 1]);
  expect([findSpot(spots, [2, 0, 0]).x, findSpot(spots, [0, 2, 0]).y]).toEqual(
    Array(2).fill(expect.closeTo(2 / 4.05, 8)),
  );
});

test('every spot obeys the zone law', () => {
  const sums = computeSpots(QUARTZ, [1, -2, 3]).map(
    ({
      indices: {
        cell: [h, k, l],
      },
    }) => Math.abs(h - 2 * k + 3 * l),
  );
  expect(new Set(sums)).toEqual(new Set([0]));
});

test.each([
  ['primitive cell', buildPrimitiveCell(ALUMINUM, findSymmetry(ALUMINUM))],
  ['3×1×2 supercell', buildSupercell(ALUMINUM, [3, 1, 2])],
])('a conventional zone axis gives the same pattern in the %s', (_, crystal) => {
  expect(summarizeSpots(computeSpots(crystal, [1, 1, 2]))).toEqual(summarizeSpots(computeSpots(ALUMINUM, [1, 1, 2])));
});

test('[110] of a 2×1×1 supercell is the conventional [210]', () => {
  const spots = computeSpots(buildSupercell(ALUMINUM, [2, 1, 1]), [1, 1, 0], { indexBasis: 'cell' });
  expect(summarizeSpots(spots)).toEqual(summarizeSpots(computeSpots(ALUMINUM, [2, 1, 0])));
});

test('[000] is refused', () => {
  expect(() => computeSpots(ALUMINUM, [0, 0, 0])).toThrow(matchError('invalid-zone-axis'));
});

test('too many spots are refused at the camera length', () => {
  const crystal = expandCrystal(getStandardSetting(221), createCell(100), [['Au', [0, 0, 0]]]);
  expect(() => computeSpots(crystal, [0, 0, 1], { gMax: 4 })).toThrow(
    expect.objectContaining({ details: { field: 'cameraLengthMm' } }),
  );
});

import { matchError } from '../../../tests/support/error-matcher';
import { ignoreProgress } from '../../../dev/job/progress';
import { ALUMINUM, createCell, expandCrystal, PEROVSKITE, QUARTZ, SILICON } from '../../../tests/support/crystals';
import { computeReciprocalVectors } from '../geometry/cell';
import { multiplyVectorMatrix } from '../geometry/matrix';
import { computeDotProduct, computeLength } from '../geometry/vector';
import { createRandomGenerator } from '../random';
import { buildSupercell } from '../structure/edits/supercell';
import { findSymmetry } from '../symmetry/find-symmetry';
import { getStandardSetting, listSettings } from '../symmetry/space-groups';
import { buildPrimitiveCell } from '../symmetry/standard-cells';
import { DEFAULT_POWDER_PARAMETERS } from './powder-parameters';
import { computePowderPattern } from './powder-pattern';
import { buildReflectionList, listReflectionRows } from './reflections';
import { computeSquaredStructureFactors } from './structure-factors';

const computePattern = (crystal, changes = {}) =>
  computePowderPattern(crystal, { ...DEFAULT_POWDER_PARAMETERS, ...changes }, ignoreProgress);
const roundIntensities = ({ peaks }) => peaks.map(({ intensity }) => Number(intensity.toFixed(1)));
const listIndices = ({ peaks }, basis = 'conventional') =>
  peaks.map(({ families }) => families[0].indices[basis].join(' '));
const summarizePeaks = (pattern) =>
  pattern.peaks.map((peak) => [peak.twoThetaDegrees.toFixed(5), peak.intensity.toFixed(4), peak.multiplicity]);

function createRandomCrystal(cell, siteCount) {
  const getRandom = createRandomGenerator(1);
  const atoms = Array.from({ length: siteCount }, () => ['Si', [getRandom(), getRandom(), getRandom()]]);
  return expandCrystal(getStandardSetting(1), cell, atoms);
}

test('aluminum has the intensities that cctbx gives', () => {
  expect(roundIntensities(computePattern(ALUMINUM))).toEqual([100, 48.4, 30.7, 35.5, 10.3]);
});

test('the peaks of aluminum have the indices and multiplicities of a face-centered lattice', () => {
  const pattern = computePattern(ALUMINUM);
  expect(listIndices(pattern)).toEqual(['1 1 1', '2 0 0', '2 2 0', '3 1 1', '2 2 2']);
  expect(pattern.peaks.map(({ multiplicity }) => multiplicity)).toEqual([8, 6, 12, 24, 8]);
});

test('the diamond glide extinguishes 200 and 222 of silicon', () => {
  expect(listIndices(computePattern(SILICON))).toEqual(['1 1 1', '2 2 0', '3 1 1', '4 0 0', '3 3 1', '4 2 2']);
});

test('511 and 333 are two families of one peak', () => {
  const peak = computePattern(SILICON, { twoThetaMinDegrees: 90, twoThetaMaxDegrees: 100 }).peaks[0];
  expect(peak.families.map(({ indices, multiplicity }) => [indices.cell.join(''), multiplicity])).toEqual([
    ['511', 24],
    ['333', 8],
  ]);
});

test('the neutron pattern of SrTiO3 has the intensities that pymatgen gives', () => {
  const pattern = computePattern(PEROVSKITE, { radiation: 'neutron', twoThetaMaxDegrees: 60 });
  expect(roundIntensities(pattern)).toEqual([6, 1.4, 100, 32.6, 5.3, 1]);
});

test('deuterium turns the strongest neutron peak of NaH from 111 to 200', () => {
  const hydride = expandCrystal(getStandardSetting(225), createCell(4.89), [
    ['Na', [0, 0, 0]],
    ['H', [0.5, 0.5, 0.5]],
  ]);
  const findStrongest = (isDeuterated) => {
    const pattern = computePattern(hydride, { radiation: 'neutron', isDeuterated, twoThetaMaxDegrees: 45 });
    return listIndices(pattern)[roundIntensities(pattern).indexOf(100)];
  };
  expect([findStrongest(false), findStrongest(true)]).toEqual(['1 1 1', '2 0 0']);
});

test.each([
  ['quartz', QUARTZ],
  ['silicon', SILICON],
])('a supercell of %s gives the same peaks and indices', (_, crystal) => {
  const [pattern, supercellPattern] = [crystal, buildSupercell(crystal, [3, 2, 2])].map((cell) => computePattern(cell));
  expect(summarizePeaks(supercellPattern)).toEqual(summarizePeaks(pattern));
  expect(listIndices(supercellPattern)).toEqual(listIndices(pattern));
});

test('200 of aluminum is 110 in the primitive cell and 400 in a 2×2×2 supercell', () => {
  const cells = [buildPrimitiveCell(ALUMINUM, findSymmetry(ALUMINUM)), buildSupercell(ALUMINUM, [2, 2, 2])];
  const indices = cells.map((cell) => computePattern(cell).peaks[1].families[0].indices);
  expect(indices.map(({ conventional }) => conventional)).toEqual([
    [2, 0, 0],
    [2, 0, 0],
  ]);
  expect(indices.map(({ cell }) => [...cell].sort())).toEqual([
    [0, 1, 1],
    [0, 0, 4],
  ]);
});

test('a cell in the Pbnm setting keeps its own indices', () => {
  const setting = listSettings(62).find(({ hmSetting }) => hmSetting === 'P b n m');
  const olivine = expandCrystal(setting, createCell(4.75, 10.2, 5.98), [
    ['Mg', [0.99, 0.277, 0.25]],
    ['O', [0.277, 0.163, 0.033]],
  ]);
  expect(listIndices(computePattern(olivine))[0]).toBe('0 2 0');
});

test('B damps a peak by exp(−B / 2d²)', () => {
  const [plain, damped] = [0, 1.5].map((bFactor) => computePattern(ALUMINUM, { bFactor }).peaks);
  const expectedRatio = Math.exp(((-1.5 / 2) * (11 - 3)) / 4.05 ** 2);
  expect(damped[3].intensity / plain[3].intensity).toBeCloseTo(expectedRatio, 8);
});

test('Kα2 puts a line of about half the intensity at its own Bragg angle', () => {
  const [line] = computePattern(ALUMINUM, { hasAlpha2: true }).alpha2Lines;
  expect(line.twoThetaDegrees).toBeCloseTo((360 / Math.PI) * Math.asin((1.54443 * Math.sqrt(3)) / 8.1), 6);
  expect(line.intensity).toBeCloseTo(50, 0);
});

test.each(['gaussian', 'pseudoVoigt', 'lorentzian'])(
  'a %s peak has the requested width at half height',
  (peakShape) => {
    const { profile } = computePattern(ALUMINUM, { peakShape, fwhmDegrees: 0.4 });
    expect(Math.abs(profile.values.filter((value) => value > 50).length * profile.stepDegrees - 0.4)).toBeLessThan(
      0.041,
    );
  },
);

test('the phase tables agree with the direct sum in a triclinic cell of several blocks', () => {
  const { lattice, sites } = createRandomCrystal(createCell(9, 11, 14, 72, 115, 98), 300);
  const reflections = buildReflectionList(lattice.vectors, listReflectionRows(lattice.vectors, 0.4));
  const squaredFactors = computeSquaredStructureFactors(
    sites,
    reflections,
    () => ({ a: [], b: [], c: 1 }),
    ignoreProgress,
  );
  expect(squaredFactors.length).toBeGreaterThan(100);
  squaredFactors.forEach((value, index) => {
    const phases = sites.map(
      ({ position }) => 2 * Math.PI * computeDotProduct(reflections.indices.subarray(3 * index), position),
    );
    const [real, imaginary] = [Math.cos, Math.sin].map((part) => phases.reduce((sum, phase) => sum + part(phase), 0));
    expect(value).toBeCloseTo(real ** 2 + imaginary ** 2, 6);
  });
});

test('the rows hold half of the reflections inside the sphere', () => {
  const { vectors } = createRandomCrystal(createCell(5, 7, 9, 60, 125, 100), 1).lattice;
  const range = Array.from({ length: 21 }, (_, index) => index - 10);
  const lengths = range.flatMap((h) =>
    range.flatMap((k) =>
      range.map((l) => computeLength(multiplyVectorMatrix([h, k, l], computeReciprocalVectors(vectors)))),
    ),
  );
  const { squaredLengths } = buildReflectionList(vectors, listReflectionRows(vectors, 0.9));
  expect(2 * squaredLengths.length).toBe(lengths.filter((g) => g > 0 && g <= 0.9).length);
});

test('a range below the first reflection has no peaks and a flat profile', () => {
  const { peaks, profile } = computePattern(ALUMINUM, { twoThetaMaxDegrees: 20 });
  expect([peaks.length, Math.max(...profile.values)]).toEqual([0, 0]);
});

test.each([
  ['powder-range-empty', ALUMINUM, { twoThetaMinDegrees: 90 }],
  ['powder-beyond-form-factors', ALUMINUM, { wavelengthAngstrom: 0.2 }],
  ['powder-too-many-reflections', createRandomCrystal(createCell(100), 3), {}],
])('%s is refused at the end of the range', (code, crystal, changes) => {
  expect(() => computePattern(crystal, changes)).toThrow(matchError(code, { field: 'twoThetaMaxDegrees' }));
});

test('an element without a form factor is named', () => {
  const crystal = expandCrystal(getStandardSetting(221), createCell(3.35), [['Po', [0, 0, 0]]]);
  expect(() => computePattern(crystal, { radiation: 'neutron' })).toThrow('no neutron form factor for element Po');
});

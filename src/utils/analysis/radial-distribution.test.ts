import { ignoreProgress } from '../../../dev/job/progress';
import { createRandomWalk } from '../../../tests/support/analysis-fixtures';
import { ALUMINUM, PEROVSKITE, QUARTZ, WATER } from '../../../tests/support/crystals';
import { buildSupercell } from '../structure/edits/supercell';
import { accumulatePairHistogram, computePairHistogram } from './pair-histogram';
import { computeRdfCurve, DEFAULT_RDF_PARAMETERS, formatKindPair, listKindPairs } from './radial-distribution';
import { listTrajectorySites } from './trajectory-frames';

function computeCurve(structure, pairLabel = null, parameters = DEFAULT_RDF_PARAMETERS) {
  const histogram = computePairHistogram(structure, parameters, ignoreProgress);
  return computeRdfCurve(
    histogram,
    listKindPairs(histogram).find((pair) => formatKindPair(histogram, pair) === pairLabel) ?? null,
  );
}

const getCoordination = ({ coordination }, radius) => coordination[Math.round(radius / 0.05) - 1];

test('the four-site cell of aluminum has the shells of the face-centered lattice', () => {
  const curve = computeCurve(ALUMINUM);
  expect([3, 4.5, 5.2, 6, 10].map((radius) => getCoordination(curve, radius))).toEqual([12, 18, 42, 54, 248]);
});

test('Ti has 6 O around it in SrTiO3, and O has 2 Ti', () => {
  expect(['Ti–O', 'O–Ti'].map((label) => getCoordination(computeCurve(PEROVSKITE, label), 2.5))).toEqual([6, 2]);
});

test.each([
  ['aluminum', ALUMINUM],
  ['quartz', QUARTZ],
])('a supercell of %s gives the same curve', (_, crystal) => {
  const { g } = computeCurve(crystal);
  expect(computeCurve(buildSupercell(crystal, [3, 1, 2])).g).toEqual(g.map((value) => expect.closeTo(value, 8)));
});

test('g(r) of random positions tends to 1, in total and for each pair', () => {
  const frames = createRandomWalk({ atomCount: 1000, frameCount: 3, stepAngstrom: 1, boxAngstrom: 20 });
  const sites = listTrajectorySites({
    elements: Array.from({ length: 1000 }, (_, atom) => (atom < 300 ? 'Ar' : 'Kr')),
  });
  const histogram = accumulatePairHistogram(
    sites,
    frames,
    3,
    { rMaxAngstrom: 15, binWidthAngstrom: 1 },
    ignoreProgress,
  );
  for (const pair of [null, ...listKindPairs(histogram)]) {
    expect(computeRdfCurve(histogram, pair).g.slice(6)).toEqual(Array(9).fill(expect.closeTo(1, 1)));
  }
});

test('no pair crosses an axis that is not periodic', () => {
  const layer = { ...ALUMINUM, lattice: { ...ALUMINUM.lattice, periodicity: [true, true, false] } };
  expect(getCoordination(computeCurve(layer), 3)).toBe(8);
});

test('a planar molecule takes the volume of the box around its van der Waals spheres', () => {
  const { volumeAngstrom3 } = computePairHistogram(WATER, DEFAULT_RDF_PARAMETERS, ignoreProgress);
  expect(volumeAngstrom3).toBeCloseTo(2 * (0.757 + 1.2) * (1.5 + 0.586 + 1.2) * 3, 6);
});

test('a mixed site is a kind of its own', () => {
  const species = [
    { element: 'Ti', occupancy: 0.6 },
    { element: 'Zr', occupancy: 0.4 },
  ];
  const sites = PEROVSKITE.sites.map((site) => (site.id === 1 ? { ...site, species } : site));
  expect(getCoordination(computeCurve({ ...PEROVSKITE, sites }, 'Zr/Ti–O'), 2.5)).toBe(6);
});

test('too many pairs are refused at r max before any is counted', () => {
  const frames = createRandomWalk({ atomCount: 500, frameCount: 1, stepAngstrom: 0, boxAngstrom: 20 });
  const sites = listTrajectorySites({ elements: Array(500).fill('Ar') });
  expect(() =>
    accumulatePairHistogram(sites, frames, 2000, { rMaxAngstrom: 50, binWidthAngstrom: 0.1 }, ignoreProgress),
  ).toThrow(
    expect.objectContaining({
      code: 'rdf-too-many-pairs',
      details: expect.objectContaining({ field: 'rMaxAngstrom' }),
    }),
  );
});

test('a bin width of zero is refused', () => {
  expect(() => computeCurve(ALUMINUM, null, { rMaxAngstrom: 10, binWidthAngstrom: 0 })).toThrow(
    'binWidthAngstrom 0 is outside',
  );
});

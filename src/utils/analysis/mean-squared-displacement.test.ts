import { ignoreProgress } from '../../../dev/job/progress';
import { createCubicCell, createRandomWalk } from '../../../tests/support/analysis-fixtures';
import { analyzeMsd, DEFAULT_MSD_DISPLAY } from './figures/msd-plot';
import { computeMsd } from './mean-squared-displacement';

const computeCurves = (elements, frames, changes = {}) =>
  computeMsd(
    elements,
    frames,
    frames.length,
    { maxOriginCount: 1, maxPointCount: Infinity, ...changes },
    ignoreProgress,
  );
const createFrame = (positions, cell) => ({ positions: Float64Array.from(positions), cell });
const matchCloseValues = (values) => values.map((value) => expect.closeTo(value, 8));

test('an atom that crosses the boundary is unwrapped', () => {
  const frames = [8, 1, 4, 7, 0].map((x) => createFrame([x, 0, 0], createCubicCell(10)));
  expect(computeCurves(['Ar'], frames).total).toEqual(matchCloseValues([0, 9, 36, 81, 144]));
});

test('unwrapping follows a cell that changes', () => {
  const frames = [10, 11, 12].map((length, index) =>
    createFrame([(8 + 3 * index) % length, 0, 0], createCubicCell(length)),
  );
  expect(computeCurves(['Ar'], frames).total).toEqual(matchCloseValues([0, 9, 36]));
});

test('an axis that is not periodic is not unwrapped', () => {
  const cell = { ...createCubicCell(10), periodicity: [true, true, false] };
  expect(computeCurves(['Ar'], [createFrame([0, 0, 1], cell), createFrame([0, 0, 9], cell)]).total).toEqual([0, 64]);
});

test('each element has its own curve', () => {
  const frames = [createFrame([0, 0, 0, 5, 0, 0], null), createFrame([2, 0, 0, 5, 0, 0], null)];
  expect(computeCurves(['Li', 'O'], frames)).toMatchObject({
    total: [0, 2],
    elements: [
      { element: 'Li', values: [0, 4] },
      { element: 'O', values: [0, 0] },
    ],
  });
});

test('time origins are averaged', () => {
  const frames = [0, 1, 4].map((x) => createFrame([x, 0, 0], null));
  expect(computeCurves(['Ar'], frames, { maxOriginCount: 100 }).total).toEqual([0, (1 + 9) / 2, 16]);
});

test('a long trajectory is sampled after unwrapping every frame', () => {
  const frames = Array.from({ length: 9 }, (_, index) => createFrame([(4 * index) % 10, 0, 0], createCubicCell(10)));
  expect(computeCurves(['Ar'], frames, { maxPointCount: 3 })).toMatchObject({
    frameStride: 3,
    total: matchCloseValues([0, 144, 576]),
  });
});

test.each([Infinity, 50])(
  'a seeded random walk returns its diffusion coefficient from at most %d points',
  (maxPointCount) => {
    const frames = createRandomWalk({ atomCount: 4000, frameCount: 100, stepAngstrom: 0.4, boxAngstrom: 8 });
    const curves = computeCurves(Array(4000).fill('Ar'), frames, { maxOriginCount: 100, maxPointCount });
    const { fit } = analyzeMsd(curves, { ...DEFAULT_MSD_DISPLAY, timeStepFemtoseconds: 50 }).curves[0];
    const expectedCm2PerSecond = 0.4e-8 ** 2 / (2 * 50e-15);
    expect(fit.coefficientCm2PerSecond / expectedCm2PerSecond).toBeCloseTo(1, 1);
  },
);

test('the fit window of two frames holds both', () => {
  const curves = computeCurves(['Ar'], [createFrame([0, 0, 0], null), createFrame([1, 0, 0], null)]);
  expect(analyzeMsd(curves, DEFAULT_MSD_DISPLAY).window).toEqual({ startIndex: 0, endIndex: 1 });
});

test.each([
  ['a slab', [true, true, false], 2],
  ['a wire', [false, true, false], 1],
])('the diffusion coefficient of %s counts only its periodic directions', (_, periodicity, dimensionCount) => {
  const frames = createRandomWalk({ atomCount: 4000, frameCount: 40, stepAngstrom: 0.4, boxAngstrom: 8 }).map(
    ({ positions, cell }) => ({ positions, cell: { ...cell, periodicity } }),
  );
  const curves = computeCurves(Array(4000).fill('Ar'), frames, { maxOriginCount: 100, isAlongPeriodicAxes: true });
  const analysis = analyzeMsd(curves, { ...DEFAULT_MSD_DISPLAY, timeStepFemtoseconds: 50 });
  const ratio = analysis.curves[0].fit.coefficientCm2PerSecond / (0.4e-8 ** 2 / (2 * 50e-15));
  expect([analysis.dimensionCount, ratio]).toEqual([dimensionCount, expect.closeTo(1, 1)]);
});

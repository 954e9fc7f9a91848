import { decimateSeries } from './series';

test('decimation keeps a spike of one point among 100,000', () => {
  const x = Array.from({ length: 100_000 }, (_, index) => index);
  const points = decimateSeries({ x, y: x.map((value) => (value === 54_321 ? 7 : 0)) }, [0, 99_999], 300);
  expect(points.length).toBeLessThan(620);
  expect(points).toContainEqual({ x: 54_321, y: 7 });
});

test('a line is cut where it leaves the range', () => {
  expect(decimateSeries({ x: [0, 5, 10], y: [0, 100, 0] }, [1, 2], 300)).toEqual([
    { x: 1, y: 20 },
    { x: 2, y: 40 },
  ]);
});

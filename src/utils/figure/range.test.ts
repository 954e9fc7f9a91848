import { panRange, revealValue, zoomRange } from './range';

test('zooming keeps the value under the fingers in position', () => {
  expect(zoomRange([0, 100], 4, 0.2, [0, 100])).toEqual([15, 40]);
});

test('zooming out stops at the limits', () => {
  expect(zoomRange([10, 40], 0.1, 0.5, [0, 100])).toEqual([0, 100]);
});

test('panning stops at the limits', () => {
  expect(panRange([10, 40], -1, [0, 100])).toEqual([0, 30]);
});

test('a value outside the range is brought to its center', () => {
  expect(revealValue([10, 20], 60, [0, 100])).toEqual([55, 65]);
});

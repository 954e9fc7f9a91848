import { createRandomGenerator } from '../random';
import { fitCamera } from './fit';
import { reduceFitPoints } from './fit-points';
import { createObliqueRotation } from './orientation';

const FRAME = { x: 0, y: 0, width: 390, height: 600 };
const getRandom = createRandomGenerator(1);
const BLOCK = Array.from({ length: 3 * 30_000 }, () => 100 * getRandom());

const fitScale = (points) => fitCamera(createObliqueRotation(), { pointSets: [points], padding: 1 }, FRAME).scale;

test.each([
  ['a block', BLOCK],
  ['a block with one distant atom', [...BLOCK, 400, 50, 50]],
])('the reduced points of %s give nearly the same fit', (_, points) => {
  expect(fitScale(reduceFitPoints(points)) / fitScale(points)).toBeLessThan(1.03);
});

test('a long list becomes short', () => {
  expect(reduceFitPoints(BLOCK).length).toBeLessThan(BLOCK.length / 20);
});

import { computeDeterminant } from '../geometry/matrix';
import { createRectangle, panCamera, projectPoint, rotateCamera, unprojectPoint, zoomCamera } from './camera';
import { createObliqueRotation } from './orientation';

const camera = { rotation: createObliqueRotation(), target: [1, 2, 3], center: { x: 200, y: 300 }, scale: 40 };
const position = [2.5, -1, 4];

test('screen right is +x, screen up is −y, and the nearer point has the greater depth', () => {
  const rotation = [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ];
  expect(projectPoint({ ...camera, rotation }, [2, 4, 6])).toEqual({ x: 240, y: 220, depth: 3 });
});

test('unprojectPoint inverts projectPoint', () => {
  const point = projectPoint(camera, position);
  expect(unprojectPoint(camera, point, point.depth)).toEqual(position.map((value) => expect.closeTo(value, 9)));
});

test('the near side follows the finger in a rotation', () => {
  const nearPosition = unprojectPoint(camera, camera.center, 2);
  const point = projectPoint(rotateCamera(camera, 10, 20), nearPosition);
  expect(point.x).toBeGreaterThan(camera.center.x);
  expect(point.y - camera.center.y).toBeCloseTo(2 * (point.x - camera.center.x));
});

test('a long rotation stays a proper rotation', () => {
  let rotated = camera;
  for (let step = 0; step < 10_000; step++) rotated = rotateCamera(rotated, 7, Math.sin(step) * 9);
  expect(computeDeterminant(rotated.rotation)).toBeCloseTo(1, 12);
});

test('a pan moves the picture by the distance that the fingers moved', () => {
  const before = projectPoint(camera, position);
  const after = projectPoint(panCamera(camera, 30, -12), position);
  expect([after.x - before.x, after.y - before.y]).toEqual([expect.closeTo(30), expect.closeTo(-12)]);
});

test('a zoom keeps the point under the fingers in position', () => {
  const focus = projectPoint(camera, position);
  const after = projectPoint(zoomCamera(camera, 2.5, focus), position);
  expect([after.x, after.y]).toEqual([expect.closeTo(focus.x), expect.closeTo(focus.y)]);
});

test('a rectangle can be dragged from any corner', () => {
  expect(createRectangle({ x: 50, y: 10 }, { x: 20, y: 70 })).toEqual({ x: 20, y: 10, width: 30, height: 60 });
});

import fc from 'fast-check';

import { computeHull, isHullOf } from './hull';

function countParts(points) {
  const { triangles, edges } = computeHull(Float64Array.from(points.flat()), points.length);
  return [triangles.length / 3, edges.length / 2];
}

const SQUARE = [
  [2, 0, 0],
  [-2, 0, 0],
  [0, 2, 0],
  [0, -2, 0],
];

test.each([
  ['a square', SQUARE, [2, 4]],
  ['a square pyramid', [...SQUARE, [0, 0, 2]], [6, 8]],
  ['an octahedron', [...SQUARE, [0, 0, 2], [0, 0, -2]], [8, 12]],
  [
    'a line',
    [
      [0, 0, 0],
      [1, 0, 0],
      [2, 0, 0],
    ],
    [0, 0],
  ],
])('the triangles and edges of %s', (_, points, expected) => {
  expect(countParts(points)).toEqual(expected);
});

test('a distorted octahedron keeps 8 faces and 12 edges', () => {
  const shifts = fc.array(fc.double({ min: -0.25, max: 0.25, noNaN: true }), { minLength: 18, maxLength: 18 });
  const property = fc.property(shifts, (values) => {
    const points = [...SQUARE, [0, 0, 2], [0, 0, -2]].map((point, index) =>
      point.map((value, axis) => value + values[3 * index + axis]),
    );
    expect(countParts(points)).toEqual([8, 12]);
  });
  fc.assert(property, { seed: 1 });
});

test.each([
  ['holds after a small shift', [0.1, 0, 2.1], true],
  ['fails once a corner lies inside', [0, 0, -1], false],
  ['fails once faces merge', [0, 0, 0], false],
])('the hull of an octahedron %s', (_, apex, expected) => {
  const createPoints = (corner) => Float64Array.from([...SQUARE, corner, [0, 0, -2]].flat());
  expect(isHullOf(computeHull(createPoints([0, 0, 2]), 6), createPoints(apex), 6)).toBe(expected);
});

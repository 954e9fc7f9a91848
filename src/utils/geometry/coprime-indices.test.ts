import { reduceIndices } from './coprime-indices';

test.each([
  { indices: [2, -4, 0], expected: [1, -2, 0] },
  { indices: [0, 0, -3], expected: [0, 0, -1] },
  { indices: [1 / 3, 1 / 2, -1], expected: [2, 3, -6] },
])('$indices reduces to $expected', ({ indices, expected }) => {
  expect(reduceIndices(indices)).toEqual(expected);
});

import { convertIsovalueToPosition, convertPositionToIsovalue, formatIsovalue, ORBITAL_ISOVALUES } from './isovalue';

test('puts the geometric mean of the range in the middle of the slider', () => {
  const isovalues = [0, 0.5, 1].map((position) => convertPositionToIsovalue(ORBITAL_ISOVALUES, position));
  expect(isovalues).toEqual([0.001, 0.02, 0.4]);
});

test.each([0.0015, 0.05, 0.33])('finds the slider position of %p', (isovalue) => {
  const position = convertIsovalueToPosition(ORBITAL_ISOVALUES, isovalue);
  expect(convertPositionToIsovalue(ORBITAL_ISOVALUES, position)).toBe(isovalue);
});

test.each([
  [0.02, '0.020'],
  [0.0375, '0.0375'],
  [120, '120'],
  [3e-7, '3.0e-7'],
])('writes %p as %s', (isovalue, text) => expect(formatIsovalue(isovalue)).toBe(text));

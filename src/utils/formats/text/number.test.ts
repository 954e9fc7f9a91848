import { parseNumber } from './number';

test.each([
  ['-0.125', -0.125],
  ['+.5', 0.5],
  ['5.', 5],
  ['1.5E+2', 150],
  ['1.5d-2', 0.015],
  ['2.5*^-6', 2.5e-6],
  ['−1.5', -1.5],
  ['1,25', 1.25],
  ['-0.000', 0],
])('parses the number %s', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test('parses a three-digit Fortran exponent, which has no letter', () => {
  expect(parseNumber('0.5-100') / 5e-101).toBeCloseTo(1, 12);
});

test.each(['', '-', '.', 'NaN', 'Infinity', '1e999', '0x10', '1.2.3', '1e', '*****'])('"%s" is no number', (text) => {
  expect(parseNumber(text)).toBeNaN();
});

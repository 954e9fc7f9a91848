import { matchError } from '../../../../tests/support/error-matcher';
import { parseElementSymbol } from './element-symbol';
import { LineReader } from './line-reader';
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

test.each(['FE', 'fe', 'Fe3+', 'Fe1', '26', 'Fe_pv', '57Fe'])('%s is iron', (text) => {
  expect(parseElementSymbol(text)).toBe('Fe');
});

test.each(['Xx', 'Fex', '0', '119', '*'])('%s is no element', (text) => {
  expect(parseElementSymbol(text)).toBeNull();
});

test('mixed line endings give the same lines', () => {
  const reader = new LineReader('a\r\nb\rc\n\nd\r\r\ne', 'Test');
  const lines = [];
  while (reader.advanceLine()) lines.push(reader.getLine());
  expect(lines).toEqual(['a', 'b', 'c', '', 'd', 'e']);
});

test('numbers that run together at a minus sign are read apart', () => {
  const reader = new LineReader('-100.125-200.250-1.0E-01', 'Test');
  reader.advanceLine();
  expect(reader.readVector('a vector')).toEqual([-100.125, -200.25, -0.1]);
});

test('an invalid number names its line and text', () => {
  const reader = new LineReader('\n1.0x', 'Test');
  reader.advanceToContentLine();
  expect(() => reader.readNumber('a length')).toThrow(matchError('file-invalid-value', { line: 2, value: '1.0x' }));
});

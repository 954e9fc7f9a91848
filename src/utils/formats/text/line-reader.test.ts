import { matchError } from '../../../../tests/support/error-matcher';
import { LineReader } from './line-reader';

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

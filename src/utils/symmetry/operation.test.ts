import { parseOperation } from './operation';

test('parses leading, trailing and decimal translations in either case', () => {
  expect(parseOperation('1/2-Y, +x-y, z+0.25')).toEqual({
    rotation: [
      [0, -1, 0],
      [1, -1, 0],
      [0, 0, 1],
    ],
    translation: [0.5, 0, 0.25],
  });
});

test.each(['x,y', 'x,y,w', 'x,,z'])('rejects the operation "%s"', (text) => {
  expect(() => parseOperation(text)).toThrow('invalid symmetry operation');
});

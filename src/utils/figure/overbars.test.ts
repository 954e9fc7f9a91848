import { OVERBAR } from './figure';
import { drawOverbars } from './overbars';

test('a negative index is drawn as its digit under a line', () => {
  const { paths, texts } = drawOverbars([{ text: `11${OVERBAR}0`, x: 50, y: 20, fontSize: 10 }]);
  expect(texts.map(({ text, x }) => [text, Math.round(x)])).toEqual([
    ['1', 44],
    ['1', 50],
    ['0', 56],
  ]);
  expect(paths[0].d).toBe('M48 14.4L52 14.4');
});

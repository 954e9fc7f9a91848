import { OVERBAR } from './figure';
import { drawOverbars } from './overbars';
import { buildPlotFigure } from './plot-figure';
import { panRange, revealValue, zoomRange } from './range';
import { decimateSeries } from './series';
import { writeSvg } from './svg-writer';

const SIZE = { width: 360, height: 240 };
const PALETTE = { background: 'white', text: 'black', secondaryText: 'gray', grid: 'silver', series: ['teal', 'red'] };
const LINE = { x: [0, 5, 10], y: [0, 100, 0] };
const buildFigure = (changes, range = [0, 10]) =>
  buildPlotFigure(
    { xLabel: 'r (Å)', yLabel: 'g(r)', xLimits: [0, 10], series: [LINE], ...changes },
    range,
    SIZE,
    PALETTE,
  );
const listTexts = (figure) => figure.texts.map(({ text }) => text);

test('zooming keeps the value under the fingers in position', () => {
  expect(zoomRange([0, 100], 4, 0.2, [0, 100])).toEqual([15, 40]);
});

test('zooming out and panning stop at the limits', () => {
  expect([zoomRange([10, 40], 0.1, 0.5, [0, 100]), panRange([10, 40], -1, [0, 100])]).toEqual([
    [0, 100],
    [0, 30],
  ]);
});

test('a value outside the range is brought to its center', () => {
  expect(revealValue([10, 20], 60, [0, 100])).toEqual([55, 65]);
});

test('decimation keeps a spike of one point among 100,000', () => {
  const x = Array.from({ length: 100_000 }, (_, index) => index);
  const points = decimateSeries({ x, y: x.map((value) => (value === 54_321 ? 7 : 0)) }, [0, 99_999], 300);
  expect(points.length).toBeLessThan(620);
  expect(points).toContainEqual({ x: 54_321, y: 7 });
});

test('a line is cut where it leaves the range', () => {
  expect(decimateSeries(LINE, [1, 2], 300)).toEqual([
    { x: 1, y: 20 },
    { x: 2, y: 40 },
  ]);
});

test('both axes have their label and ticks', () => {
  expect(listTexts(buildFigure({}))).toEqual(expect.arrayContaining(['r (Å)', 'g(r)', '10', '100']));
});

test('of two labels that would collide, the more important stays', () => {
  const annotations = [
    { x: 5, y: 100, text: '111' },
    { x: 5.1, y: 99, text: '200' },
  ];
  expect(listTexts(buildFigure({ annotations })).filter((text) => /^(111|200)$/.test(text))).toEqual(['111']);
});

test('a negative index is drawn as its digit under a line', () => {
  const { paths, texts } = drawOverbars([{ text: `11${OVERBAR}0`, x: 50, y: 20, fontSize: 10 }]);
  expect(texts.map(({ text, x }) => [text, Math.round(x)])).toEqual([
    ['1', 44],
    ['1', 50],
    ['0', 56],
  ]);
  expect(paths[0].d).toBe('M48 14.4L52 14.4');
});

test('a flat or empty series draws finite coordinates', () => {
  expect(
    writeSvg(
      buildFigure({
        series: [
          { x: [0, 10], y: [0, 0] },
          { x: [], y: [] },
        ],
      }),
    ),
  ).not.toMatch(/NaN|Infinity/);
});

test('a file name in the legend stays text in the SVG', () => {
  const svg = writeSvg(
    buildFigure({
      series: [
        { ...LINE, label: 'Calculated' },
        { ...LINE, label: '<script>&"' },
      ],
    }),
  );
  expect(svg).toContain('>&#60;script&#62;&#38;&#34;</text>');
});

import { buildPlotFigure } from './plot-figure';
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

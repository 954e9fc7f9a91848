import { BOND_STROKE_WIDTH, type Depiction } from '../../../src/utils/molecule/depiction/depiction';
import { findLabelColor } from '../../../src/utils/molecule/depiction/label-colors';
import { BOND_LENGTH } from '../../../src/utils/molecule/drawing/drawing';
import type { CanvasTheme } from '../../../src/utils/molecule/drawing/editor-protocol';
import type { CanvasFrame } from './canvas-controller';

type Attributes = Readonly<Record<string, string | number>>;

const GRID_SPACING = BOND_LENGTH / 2;
/** The grid's spacing on screen is doubled until it is at least this. */
const MIN_GRID_SPACING = 18;
const ATOM_MARK_RADIUS = 0.34 * BOND_LENGTH;
const ROUND_LINE = { 'stroke-linecap': 'round', 'stroke-linejoin': 'round' };

function setAttributes(element: Element, attributes: Attributes): void {
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, String(value));
}

function createElement(tagName: string, attributes: Attributes, ...children: (Node | string)[]): SVGElement {
  const element = document.createElementNS('http://www.w3.org/2000/svg', tagName);
  setAttributes(element, attributes);
  element.append(...children);
  return element;
}

function createMoleculeElements(depiction: Depiction, { ink, error, isDark }: CanvasTheme): SVGElement[] {
  const line = { ...ROUND_LINE, stroke: ink, 'stroke-width': BOND_STROKE_WIDTH };
  const warning = { r: ATOM_MARK_RADIUS, fill: error, 'fill-opacity': 0.14, stroke: error, 'stroke-dasharray': '4 3' };
  return [
    ...depiction.valenceErrors.map(({ x, y }) => createElement('circle', { ...warning, cx: x, cy: y })),
    createElement('path', { ...line, d: depiction.strokePath, fill: 'none' }),
    createElement('path', { ...line, d: depiction.fillPath, fill: ink }),
    ...depiction.textRuns.map(({ text, x, y, fontSize, element }) =>
      createElement('text', { x, y, 'font-size': fontSize, fill: findLabelColor(element, isDark) ?? ink }, text),
    ),
  ];
}

/** Fills `container` with the canvas and returns the function that draws a frame on it. */
export function mountSvgCanvas(container: HTMLElement, fontFamily: string): (frame: CanvasFrame) => void {
  const gridDot = createElement('circle', { r: 1.1 });
  const gridPattern = createElement('pattern', { id: 'grid', patternUnits: 'userSpaceOnUse' }, gridDot);
  const grid = createElement('rect', { width: '100%', height: '100%', fill: 'url(#grid)' });
  const highlightPath = createElement('path', { ...ROUND_LINE, 'stroke-opacity': 0.35, fill: 'none' });
  const molecule = createElement('g', {
    id: 'molecule',
    'font-family': fontFamily,
    'text-anchor': 'middle',
    'text-rendering': 'geometricPrecision',
  });
  const content = createElement('g', {}, highlightPath, molecule);
  const rootAttributes = { width: '100%', height: '100%', role: 'img', 'aria-label': 'Drawing canvas' };
  container.append(createElement('svg', rootAttributes, gridPattern, grid, content));

  let previousFrame: CanvasFrame | undefined;
  return (frame) => {
    const { view, theme, depiction, highlight } = frame;
    const originX = container.clientWidth / 2 - view.center.x * view.scale;
    const originY = container.clientHeight / 2 - view.center.y * view.scale;
    setAttributes(content, { transform: `translate(${originX} ${originY}) scale(${view.scale})` });

    let spacing = GRID_SPACING * view.scale;
    while (spacing < MIN_GRID_SPACING) spacing *= 2;
    setAttributes(gridPattern, { x: originX - spacing / 2, y: originY - spacing / 2, width: spacing, height: spacing });
    setAttributes(gridDot, { cx: spacing / 2, cy: spacing / 2, fill: theme.grid });

    setAttributes(highlightPath, {
      d: highlight.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}h0`).join(''),
      stroke: theme.selection,
      'stroke-width': highlight.length === 1 ? 2 * ATOM_MARK_RADIUS : ATOM_MARK_RADIUS,
    });

    if (depiction !== previousFrame?.depiction || theme !== previousFrame.theme) {
      container.style.background = theme.background;
      molecule.replaceChildren(...createMoleculeElements(depiction, theme));
    }
    previousFrame = frame;
  };
}

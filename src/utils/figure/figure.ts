/** A picture as plain data, so that the screen and the exported file are drawn alike. Lengths are in points. */
import type { ScreenPoint } from '../camera/camera';

export interface FigureSize {
  readonly width: number;
  readonly height: number;
}

/** The property names are those of react-native-svg, and of SVG in camel case. */
export interface PathShape {
  readonly d: string;
  readonly fill?: string;
  readonly stroke?: string;
  readonly strokeWidth?: number;
  readonly strokeDasharray?: string;
  readonly opacity?: number;
}

export interface TextShape extends ScreenPoint {
  /** `y` is its vertical center. */
  readonly text: string;
  readonly color: string;
  readonly fontSize: number;
  readonly anchor: 'start' | 'middle' | 'end';
  readonly isEmphasized?: boolean;
}

export interface Figure extends FigureSize {
  readonly background: string;
  /** From back to front. */
  readonly paths: readonly PathShape[];
  /** In front of the paths. */
  readonly texts: readonly TextShape[];
}

export interface FigurePalette {
  readonly background: string;
  readonly text: string;
  readonly secondaryText: string;
  readonly grid: string;
  readonly selection: string;
  /** The first is the primary color. */
  readonly series: readonly string[];
}

/** Lays a picture out at any size, in any colors. */
export type FigureBuilder = (size: FigureSize, palette: FigurePalette) => Figure;

/** The distance from the vertical center of digits and capitals to their baseline, in font sizes. */
const BASELINE_OFFSET = 0.36;
const MEAN_CHARACTER_WIDTH = 0.62;

/** The combining overline. See overbars.ts. */
export const OVERBAR = '\u0305';

export function getBaseline({ y, fontSize }: TextShape): number {
  return y + BASELINE_OFFSET * fontSize;
}

/** Returns the attributes of a path. SVG's own `opacity` would render it through an offscreen layer. */
export function getPathAttributes({
  opacity,
  ...path
}: PathShape): PathShape & { fillOpacity?: number; strokeOpacity?: number } {
  return { fill: 'none', ...path, fillOpacity: opacity, strokeOpacity: opacity };
}

export function estimateTextWidth(text: string, fontSize: number): number {
  const countCharacter = (character: string): number => text.split(character).length - 1;
  return MEAN_CHARACTER_WIDTH * fontSize * (text.length - countCharacter(OVERBAR) - countCharacter(' ') / 2);
}

function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

export function tracePolyline(points: readonly ScreenPoint[]): string {
  return points.map(({ x, y }, index) => `${index ? 'L' : 'M'}${roundCoordinate(x)} ${roundCoordinate(y)}`).join('');
}

export function traceSegment(x1: number, y1: number, x2: number, y2: number): string {
  return `M${roundCoordinate(x1)} ${roundCoordinate(y1)}L${roundCoordinate(x2)} ${roundCoordinate(y2)}`;
}

export function traceRectangle(left: number, top: number, right: number, bottom: number): string {
  return `${traceSegment(left, top, right, top)}V${roundCoordinate(bottom)}H${roundCoordinate(left)}Z`;
}

export function traceCircle({ x, y }: ScreenPoint, radius: number): string {
  const r = roundCoordinate(radius);
  return `M${roundCoordinate(x - r)} ${roundCoordinate(y)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
}

/** Greedy label placement: each label takes the first of its candidate positions that is free. */
import type { ScreenPoint, ScreenRectangle } from '../camera/camera';
import { estimateTextWidth, type TextShape } from './figure';

export interface LabelRequest {
  readonly text: string;
  /** Centers, in order of preference. */
  readonly candidates: readonly ScreenPoint[];
}

export type LabelStyle = Pick<TextShape, 'color' | 'fontSize' | 'isEmphasized'>;

const LABEL_GAP = 4;

export function getLabelBox(text: string, { x, y }: ScreenPoint, fontSize: number): ScreenRectangle {
  const width = estimateTextWidth(text, fontSize) + LABEL_GAP;
  return { x: x - width / 2, y: y - fontSize / 2, width, height: fontSize };
}

export function getMarkerBox({ x, y }: ScreenPoint, radius: number): ScreenRectangle {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

export function areBoxesOverlapping(first: ScreenRectangle, second: ScreenRectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function containsBox(outer: ScreenRectangle, inner: ScreenRectangle): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** Earlier requests have priority. A label with no free position inside `bounds` is left out. */
export function layOutLabels(
  requests: readonly LabelRequest[],
  style: LabelStyle,
  bounds: ScreenRectangle,
  isObstructed: (box: ScreenRectangle) => boolean,
): TextShape[] {
  const boxes: ScreenRectangle[] = [];
  return requests.flatMap(({ text, candidates }) => {
    const center = candidates.find((candidate) => {
      const box = getLabelBox(text, candidate, style.fontSize);
      return containsBox(bounds, box) && !boxes.some((other) => areBoxesOverlapping(box, other)) && !isObstructed(box);
    });
    if (!center) return [];
    boxes.push(getLabelBox(text, center, style.fontSize));
    return { x: center.x, y: center.y, text, anchor: 'middle', ...style };
  });
}

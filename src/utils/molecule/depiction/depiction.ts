import type { Bounds, Point } from '../../geometry/point';

export const BOND_STROKE_WIDTH = 2;
export const LABEL_FONT_SIZE = 21;

/** `x` is the center of the text and `y` is its baseline. */
export interface TextRun extends Point {
  readonly text: string;
  readonly fontSize: number;
  /** Selects the color. */
  readonly element: string;
}

/** A structure diagram as SVG primitives, in drawing units. The editor's page and the native previews both draw it. */
export interface Depiction {
  readonly bounds: Bounds;
  /** Path data of the bond lines and hashes, to be stroked with round caps. */
  readonly strokePath: string;
  /** Path data of the wedges, to be filled and stroked. */
  readonly fillPath: string;
  readonly textRuns: readonly TextRun[];
  /** The atoms that have too many bonds. */
  readonly valenceErrors: readonly Point[];
}

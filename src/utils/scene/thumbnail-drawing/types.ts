/** Coordinates run from 0 to this in x and y. */
export const THUMBNAIL_EXTENT = 400;

/** Colors are "#RRGGBB" and `path` is SVG path data. */
export type ThumbnailShape =
  | { readonly kind: 'sphere'; readonly color: string; readonly x: number; readonly y: number; readonly radius: number }
  /** Many small atoms of one color, as a path of points. */
  | { readonly kind: 'dots'; readonly color: string; readonly path: string; readonly radius: number }
  | { readonly kind: 'lines'; readonly color: string; readonly path: string; readonly width: number }
  | { readonly kind: 'faces'; readonly color: string; readonly path: string };

/** A 2D projection of a structure, as JSON. */
export interface Thumbnail {
  /** Back to front. */
  readonly shapes: readonly ThumbnailShape[];
}

export interface DepthShape {
  readonly shape: ThumbnailShape;
  /** The greater depth is in front. */
  readonly depth: number;
}

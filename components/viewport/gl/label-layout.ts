/** The font atlas: a grid of square cells, each with one glyph centered. Lengths are in texels. */
export const LABEL_FONT_GRID = { cellSize: 44, fontSize: 32, distanceRange: 4, columnCount: 16, rowCount: 7 };

/** One instance a glyph. `offsetEm` is the distance of its center from the center of its label. */
export const GLYPH_LAYOUT = { stride: 8, anchor: 0, radius: 3, offsetEm: 4, glyphIndex: 5, kind: 6 };

/** A badge is one character on a filled disk. A guide label never fades with the zoom. */
export const LABEL_KIND = { atom: 0, badge: 1, guide: 2 };

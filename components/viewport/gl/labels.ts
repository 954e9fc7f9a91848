import { inflateSync } from 'fflate';
import { DataTexture, LinearFilter, RedFormat } from 'three';
import labelFont from '../../../assets/label-font.json';
import { decodeBase64 } from '../../../src/utils/encoding/base64';
import { readVector } from '../../../src/utils/geometry/vector';
import { ATOM_LAYOUT, ATOM_REFERENCE_LAYOUT, type Scene, type SceneLabel } from '../../../src/utils/scene/types';
import { GLYPH_LAYOUT, LABEL_FONT_GRID } from './label-layout';

export interface Glyph {
  readonly glyphIndex: number;
  readonly offsetEm: number;
}

/** The combining macron and overline, which mark a negative Miller index. */
const COMBINING_OVERBARS = '\u0304\u0305';
const OVERBAR_INDEX = labelFont.characters.indexOf('‾');
const MISSING_GLYPH_INDEX = labelFont.characters.indexOf('?');

/** Returns the glyphs of `text`, centered on offset 0. */
function layOutText(text: string): Glyph[] {
  const glyphs: Glyph[] = [];
  let widthEm = 0;
  for (const character of text) {
    if (COMBINING_OVERBARS.includes(character)) {
      glyphs.push({ glyphIndex: OVERBAR_INDEX, offsetEm: glyphs.at(-1)?.offsetEm ?? 0 });
      continue;
    }
    const foundIndex = labelFont.characters.indexOf(character);
    const glyphIndex = foundIndex < 0 ? MISSING_GLYPH_INDEX : foundIndex;
    glyphs.push({ glyphIndex, offsetEm: widthEm + labelFont.advancesEm[glyphIndex] / 2 });
    widthEm += labelFont.advancesEm[glyphIndex];
  }
  return glyphs.map(({ glyphIndex, offsetEm }) => ({ glyphIndex, offsetEm: offsetEm - widthEm / 2 }));
}

/** Returns GLYPH_LAYOUT instances. `kind` is a LABEL_KIND, and `glyphsByText` caches layouts between calls. */
export function buildGlyphInstances(
  labels: readonly SceneLabel[],
  kind: number,
  glyphsByText = new Map<string, Glyph[]>(),
): Float32Array {
  let glyphCount = 0;
  const glyphLists = labels.map(({ text }) => {
    let glyphs = glyphsByText.get(text);
    if (!glyphs) glyphsByText.set(text, (glyphs = layOutText(text)));
    glyphCount += glyphs.length;
    return glyphs;
  });

  const { stride, anchor, radius, offsetEm, glyphIndex, kind: kindOffset } = GLYPH_LAYOUT;
  const instances = new Float32Array(glyphCount * stride);
  for (let labelIndex = 0, start = 0; labelIndex < labels.length; labelIndex++) {
    const label = labels[labelIndex];
    const glyphs = glyphLists[labelIndex];
    for (let index = 0; index < glyphs.length; index++, start += stride) {
      instances[start + anchor] = label.position[0];
      instances[start + anchor + 1] = label.position[1];
      instances[start + anchor + 2] = label.position[2];
      instances[start + radius] = label.radius;
      instances[start + offsetEm] = glyphs[index].offsetEm;
      instances[start + glyphIndex] = glyphs[index].glyphIndex;
      instances[start + kindOffset] = kind;
    }
  }
  return instances;
}

/** Returns a label for each drawn atom whose site has a text in `textsBySiteId`. */
export function listSiteLabels(scene: Scene, textsBySiteId: ReadonlyMap<number, string>): SceneLabel[] {
  const labels: SceneLabel[] = [];
  for (let index = 0; index < scene.atoms.length / ATOM_LAYOUT.stride; index++) {
    const siteId = scene.atomReferences[index * ATOM_REFERENCE_LAYOUT.stride + ATOM_REFERENCE_LAYOUT.siteId];
    const text = textsBySiteId.get(siteId);
    if (text === undefined) continue;
    const atom = scene.atoms.subarray(index * ATOM_LAYOUT.stride);
    labels.push({ text, position: readVector(atom.subarray(ATOM_LAYOUT.center), 0), radius: atom[ATOM_LAYOUT.radius] });
  }
  return labels;
}

export function createFontAtlas(): DataTexture {
  const { cellSize, columnCount, rowCount } = LABEL_FONT_GRID;
  const distances = inflateSync(new Uint8Array(decodeBase64(labelFont.deflatedAtlas)));
  const texture = new DataTexture(distances, columnCount * cellSize, rowCount * cellSize, RedFormat);
  texture.minFilter = LinearFilter;
  texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}

// Writes assets/label-font.json, the signed-distance-field atlas of Inter with which the viewport draws labels.
// Usage: npm run build:label-font
import { readFileSync, writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';
import { deflateSync } from 'fflate';

import { LABEL_FONT_GRID } from '../components/viewport/gl/label-layout';
import { encodeBase64 } from '../src/utils/encoding/base64';
import { findChromium } from './find-chromium';

const FONT_PATH = 'node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';
const OUTPUT_PATH = 'assets/label-font.json';
const PRINTABLE_ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, index) => 32 + index));
const CHARACTERS = `${PRINTABLE_ASCII}‾−Å°′″αβγ`;
const SUPERSAMPLING = 6;
/** Half the height of Inter's capitals, in em: the baseline is this far below the center of a cell. */
const BASELINE_OFFSET_EM = 0.364;

const { cellSize, fontSize, distanceRange, columnCount, rowCount } = LABEL_FONT_GRID;
const bitmapSize = cellSize * SUPERSAMPLING;

interface GlyphBitmap {
  readonly advanceEm: number;
  /** One character a pixel, row by row: "1" inside the glyph. */
  readonly mask: string;
}

async function rasterizeGlyphs(): Promise<GlyphBitmap[]> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  const fontUrl = `data:font/ttf;base64,${readFileSync(FONT_PATH, 'base64')}`;
  const glyphs = await page.evaluate(
    async ({ url, characters, size, emPixels, baselineOffsetEm }) => {
      document.fonts.add(await new FontFace('LabelFont', `url(${url})`).load());
      return [...characters].map((character) => {
        const context = new OffscreenCanvas(size, size).getContext('2d')!;
        context.font = `${emPixels}px LabelFont`;
        context.textAlign = 'center';
        context.fillText(character, size / 2, size / 2 + baselineOffsetEm * emPixels);
        const alphas = context.getImageData(0, 0, size, size).data.filter((_, index) => index % 4 === 3);
        const mask = alphas.map((alpha) => alpha >> 7).join('');
        return { advanceEm: context.measureText(character).width / emPixels, mask };
      });
    },
    {
      url: fontUrl,
      characters: CHARACTERS,
      size: bitmapSize,
      emPixels: fontSize * SUPERSAMPLING,
      baselineOffsetEm: BASELINE_OFFSET_EM,
    },
  );
  await browser.close();
  return glyphs;
}

/** Returns the distance in texels from the center of a texel to the glyph's outline, positive inside. */
function measureSignedDistance(mask: string, column: number, row: number): number {
  const range = distanceRange * SUPERSAMPLING;
  const centerX = Math.floor((column + 0.5) * SUPERSAMPLING);
  const centerY = Math.floor((row + 0.5) * SUPERSAMPLING);
  const centerValue = mask[centerY * bitmapSize + centerX];
  let nearestSquared = (range + 0.5) ** 2;
  for (let y = Math.max(centerY - range, 0); y <= Math.min(centerY + range, bitmapSize - 1); y++) {
    for (let x = Math.max(centerX - range, 0); x <= Math.min(centerX + range, bitmapSize - 1); x++) {
      if (mask[y * bitmapSize + x] === centerValue) continue;
      nearestSquared = Math.min(nearestSquared, (x - centerX) ** 2 + (y - centerY) ** 2);
    }
  }
  return ((centerValue === '1' ? 1 : -1) * (Math.sqrt(nearestSquared) - 0.5)) / SUPERSAMPLING;
}

async function buildLabelFont(): Promise<void> {
  const glyphs = await rasterizeGlyphs();
  const atlasWidth = columnCount * cellSize;
  const atlas = new Uint8Array(atlasWidth * rowCount * cellSize);
  glyphs.forEach(({ mask }, glyphIndex) => {
    const cellOffset = (Math.floor(glyphIndex / columnCount) * atlasWidth + (glyphIndex % columnCount)) * cellSize;
    for (let row = 0; row < cellSize; row++) {
      for (let column = 0; column < cellSize; column++) {
        const distance = measureSignedDistance(mask, column, row);
        atlas[cellOffset + row * atlasWidth + column] = Math.round(127.5 * (1 + distance / distanceRange));
      }
    }
  });
  const font = {
    characters: CHARACTERS,
    advancesEm: glyphs.map(({ advanceEm }) => Number(advanceEm.toFixed(3))),
    deflatedAtlas: encodeBase64(deflateSync(atlas, { level: 9 })),
  };
  writeFileSync(OUTPUT_PATH, JSON.stringify(font));
}

void buildLabelFont();

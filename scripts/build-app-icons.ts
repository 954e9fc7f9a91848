// Draws the app icon, Android's adaptive icon and the splash image into assets/.
import { chromium } from '@playwright/test';

import { findChromium } from './find-chromium';

const SIZE = 1024;
const CELL_RADIUS = 300;

/** A cubic cell seen along its body diagonal, with one atom selected, in a box that is centered on the origin. */
function drawMark(edgeColor: string): string {
  const corners = [0, 1, 2, 3, 4, 5].map((index) => {
    const angle = (index * Math.PI) / 3;
    return [CELL_RADIUS * Math.sin(angle), -CELL_RADIUS * Math.cos(angle)];
  });
  const spokes = [1, 3, 5].map((index) => `M0 0L${corners[index]}`).join('');
  const atoms = corners.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="66" fill="url(#teal)"/>`).join('');
  return `
    <path d="M0 0L${corners[5]}L${corners[0]}L${corners[1]}Z" fill="#55DBD2" opacity="0.3"/>
    <path d="M0 0L${corners[3]}L${corners[4]}L${corners[5]}Z" fill="#55DBD2" opacity="0.16"/>
    <path d="M0 0L${corners[1]}L${corners[2]}L${corners[3]}Z" fill="#55DBD2" opacity="0.06"/>
    <path d="M${corners.join('L')}Z${spokes}" fill="none" stroke="${edgeColor}" stroke-width="22" stroke-linejoin="round"/>
    ${atoms}<circle r="104" fill="url(#amber)"/>`;
}

function drawSphereGradient(id: string, [highlight, body, rim]: readonly string[]): string {
  return `<radialGradient id="${id}" cx="0.36" cy="0.3" r="0.78">
    <stop stop-color="${highlight}"/><stop offset="0.45" stop-color="${body}"/><stop offset="1" stop-color="${rim}"/>
  </radialGradient>`;
}

function drawImage(content: string): string {
  return `<body style="margin:0"><svg width="${SIZE}" height="${SIZE}" viewBox="-512 -512 1024 1024" style="display:block">
    ${drawSphereGradient('teal', ['#D6FFFB', '#55DBD2', '#0A7A80'])}
    ${drawSphereGradient('amber', ['#FFEFC7', '#FFB020', '#B56A00'])}
    <radialGradient id="glow" r="0.75"><stop stop-color="#1B3347"/><stop offset="1" stop-color="#0D121C"/></radialGradient>
    ${content}</svg></body>`;
}

const IMAGES = {
  icon: `<rect x="-512" y="-512" width="1024" height="1024" fill="url(#glow)"/>${drawMark('#BFEFEB')}`,
  // Android masks everything outside the central 61% of the image.
  'adaptive-icon': `<g transform="scale(0.72)">${drawMark('#BFEFEB')}</g>`,
  splash: `<g transform="scale(0.9)">${drawMark('#2FAAA6')}</g>`,
};

async function writeImages(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, content] of Object.entries(IMAGES)) {
    await page.setContent(drawImage(content));
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void writeImages();

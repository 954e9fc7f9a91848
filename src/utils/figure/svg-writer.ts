import { getBaseline, getPathAttributes, type Figure, type PathShape, type TextShape } from './figure';

const FONT_FAMILY = 'Inter, Helvetica, Arial, sans-serif';

/** Also drops the control characters that XML forbids. */
function escapeXml(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ').replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatAttributes(attributes: Readonly<Record<string, string | number | undefined>>): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${escapeXml(String(value))}"`)
    .join(' ');
}

function writePath(path: PathShape): string {
  return `<path ${formatAttributes({ ...getPathAttributes(path) })}/>`;
}

function writeText(shape: TextShape): string {
  const attributes = {
    x: shape.x.toFixed(2),
    y: getBaseline(shape).toFixed(2),
    fill: shape.color,
    fontSize: shape.fontSize,
    fontWeight: shape.isEmphasized ? 600 : undefined,
    textAnchor: shape.anchor,
  };
  return `<text ${formatAttributes(attributes)}>${escapeXml(shape.text)}</text>`;
}

export function writeSvg({ width, height, background, paths, texts }: Figure): string {
  const style = formatAttributes({ fontFamily: FONT_FAMILY, strokeLinecap: 'round', strokeLinejoin: 'round' });
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}" ${style}>`,
    `<rect ${formatAttributes({ width, height, fill: background })}/>`,
    ...paths.filter(({ d }) => d !== '').map(writePath),
    ...texts.map(writeText),
    '</svg>\n',
  ].join('\n');
}

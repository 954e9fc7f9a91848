import { roundToDecimals } from '../numbers';

const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const BASELINE_CHARACTERS = '0123456789+−';
const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻';

function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text) ? Number(text) : NaN;
}

/** Parses what a user types: a decimal point or comma, a typographic minus, or a fraction such as 1/3. */
export function parseTypedNumber(text: string): number | null {
  const [numerator, denominator = '1', extraPart] = text
    .replace(/,/g, '.')
    .replace(/[−–]/g, '-')
    .split('/')
    .map((part) => part.trim());
  const value = parseDecimal(numerator) / parseDecimal(denominator);
  return extraPart === undefined && Number.isFinite(value) ? value : null;
}

/** Rounds to at most `decimalCount` decimals, without trailing zeros. */
export function formatNumber(value: number, decimalCount: number): string {
  return String(roundToDecimals(value, decimalCount));
}

/** Returns text such as "1 site" or "5,000 sites". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

/** Right-aligns `value` in at least `width` columns, and never writes "-0.000". */
export function formatFixed(value: number, decimalCount: number, width = 0): string {
  const isZero = Math.abs(value) < 0.5 * 10 ** -decimalCount;
  return (isZero ? 0 : value).toFixed(decimalCount).padStart(width);
}

/** For the screen: `decimalCount` decimals and a typographic minus. */
export function formatDecimal(value: number, decimalCount: number): string {
  return formatFixed(value, decimalCount).replace('-', '−');
}

/** Returns text such as "5,000". Takes a string too, as the details of an error may be. */
export function formatInteger(value: number | string): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Raises the digits and signs of `text`. */
export function convertToSuperscripts(text: string): string {
  return text.replace(/[\d+−]/g, (character) => SUPERSCRIPTS[BASELINE_CHARACTERS.indexOf(character)]);
}

/** Columns, flags and lines, as the file writers print them. */
import { formatFixed } from '../../text/number-text';

/** Writes each value after a space, in aligned columns. */
export function formatColumns(values: readonly number[], decimalCount: number): string {
  return values.map((value) => ` ${formatFixed(value, decimalCount, decimalCount + 5)}`).join('');
}

/** Replaces line breaks and control characters, so that a user's text stays on its line. */
export function convertToSingleLine(text: string): string {
  return text.replace(/[\s\x00-\x1f\x7f-\x9f]+/g, ' ').trim();
}

export function joinLines(lines: readonly string[]): string {
  return `${lines.join('\n')}\n`;
}

export function formatFlag(value: boolean): string {
  return value ? 'T' : 'F';
}

/** Writes, each after a space, T for a coordinate that may move and F for a fixed one. */
export function formatMobility(fixedFlags: readonly boolean[]): string {
  return fixedFlags.map((isFixed) => ` ${formatFlag(!isFixed)}`).join('');
}

/** The columns, flags and lines that several formats share. */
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

/** Reads "T", "True", ".TRUE." or "1". */
export function isTrueFlag(token: string): boolean {
  return /^(\.?t|1)/i.test(token);
}

/** Splits a token in which right-aligned fields of `width` columns have run together: "99100" is "99" and "100". */
export function splitAdjacentFields(token: string, width: number): string[] {
  const fields: string[] = [];
  for (let end = token.length % width || width; end <= token.length; end += width) {
    fields.push(token.slice(Math.max(0, end - width), end));
  }
  return fields;
}

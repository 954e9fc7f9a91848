import type { Vector3 } from '../../geometry/vector';
import { parseElementSymbol } from './element-symbol';
import {
  createElementError,
  createFileError,
  createTruncationError,
  createValueError,
  type FileLocation,
} from './file-error';
import { parseNumber, scanNumber, type TextCursor } from './number';

const SPACE = 0x20;
const NO_BREAK_SPACE = 0xa0;

export function isWhitespace(code: number): boolean {
  return code <= SPACE || code === NO_BREAK_SPACE;
}

/**
 * Reads a text line by line and token by token, without splitting it. Lines end with LF, CRLF or CR. It starts before
 * the first line. Each `expected` parameter is a noun phrase for the error, such as "an atom count".
 */
export class LineReader implements FileLocation, TextCursor {
  lineNumber = 0;
  position = 0;
  lineStart = 0;
  lineEnd = 0;
  private nextLineStart = 0;
  private nextLineFeed = -1;
  private nextCarriageReturn = -1;
  private lastElement = 'H';
  private readonly elementsByToken = new Map<string, string>();

  constructor(
    readonly text: string,
    readonly formatName: string,
  ) {}

  /** Moves to the next line. Returns false at the end of the text. */
  advanceLine(): boolean {
    const start = this.nextLineStart;
    if (start >= this.text.length) return false;
    if (this.nextLineFeed < start) this.nextLineFeed = this.findCharacter('\n', start);
    if (this.nextCarriageReturn < start) this.nextCarriageReturn = this.findCharacter('\r', start);
    this.lineStart = this.position = start;
    this.lineEnd = Math.min(this.nextLineFeed, this.nextCarriageReturn);
    // Converting CRLF a second time leaves two carriage returns before each line feed.
    const gap = this.nextLineFeed - this.lineEnd;
    const endsWithLineFeed = gap <= 1 || (gap === 2 && this.text[this.lineEnd + 1] === '\r');
    this.nextLineStart = (endsWithLineFeed ? this.nextLineFeed : this.lineEnd) + 1;
    this.lineNumber++;
    return true;
  }

  /** Moves to the next line that is not blank. Returns false if there is none. */
  advanceToContentLine(): boolean {
    while (this.advanceLine()) if (this.hasToken()) return true;
    return false;
  }

  /** Makes the next call of `advanceLine` return to the start of the current line. */
  repeatLine(): void {
    this.nextLineStart = this.lineStart;
    this.lineNumber--;
  }

  requireLine(expected: string): void {
    if (!this.advanceLine()) throw createTruncationError(this, expected);
  }

  requireContentLine(expected: string): void {
    if (!this.advanceToContentLine()) throw createTruncationError(this, expected);
  }

  /** Returns the whole current line, without its terminator. */
  getLine(): string {
    return this.text.slice(this.lineStart, this.lineEnd);
  }

  /** Returns the trimmed text of the current line between two zero-based columns, `endColumn` excluded. */
  getColumns(startColumn: number, endColumn: number): string {
    return this.text.slice(this.lineStart + startColumn, Math.min(this.lineStart + endColumn, this.lineEnd)).trim();
  }

  /** Skips whitespace, and returns whether the current line has another token. */
  hasToken(): boolean {
    const { text, lineEnd } = this;
    let position = this.position;
    while (position < lineEnd && isWhitespace(text.charCodeAt(position))) position++;
    this.position = position;
    return position < lineEnd;
  }

  /** Moves past the next token of the line, and returns its start index. */
  skipToken(): number {
    this.hasToken();
    const { text, lineEnd, position: start } = this;
    let position = start;
    while (position < lineEnd && !isWhitespace(text.charCodeAt(position))) position++;
    this.position = position;
    return start;
  }

  /** Returns the next token of the line, or "" if there is none. */
  readToken(): string {
    return this.text.slice(this.skipToken(), this.position);
  }

  /** Returns the remaining tokens of the line. */
  readTokens(): string[] {
    const tokens: string[] = [];
    while (this.hasToken()) tokens.push(this.readToken());
    return tokens;
  }

  /** Reads the next number of the line. A minus sign ends it too, since fixed-width columns can run together. */
  readNumber(expected: string): number {
    if (!this.hasToken()) throw createValueError(this, expected, '');
    const start = this.position;
    const value = scanNumber(this);
    const isComplete =
      this.position === this.lineEnd ||
      isWhitespace(this.text.charCodeAt(this.position)) ||
      this.text[this.position] === '-';
    if (isComplete && !Number.isNaN(value)) return value;
    this.position = start;
    throw createValueError(this, expected, this.readToken());
  }

  readInteger(expected: string): number {
    const value = this.readNumber(expected);
    if (!Number.isSafeInteger(value)) throw createValueError(this, expected, String(value));
    return value;
  }

  readVector(expected: string): Vector3 {
    return [this.readNumber(expected), this.readNumber(expected), this.readNumber(expected)];
  }

  /** Reads the next number, moving on to later lines if the current one has no more tokens. */
  readNumberAcrossLines(expected: string): number {
    if (!this.hasToken()) this.requireContentLine(expected);
    return this.readNumber(expected);
  }

  /** Parses a part of the current line, such as the result of `getColumns`. */
  parseNumber(text: string, expected: string): number {
    const value = parseNumber(text);
    if (Number.isNaN(value)) throw createValueError(this, expected, text);
    return value;
  }

  /** Reads the next token as an element symbol or an atomic number. */
  readElement(): string {
    const start = this.skipToken();
    // Atoms of one element tend to follow each other, and comparing in place is faster than a lookup.
    const isRepeated =
      this.position - start === this.lastElement.length && this.text.startsWith(this.lastElement, start);
    if (!isRepeated) this.lastElement = this.parseElement(this.text.slice(start, this.position));
    return this.lastElement;
  }

  parseElement(token: string): string {
    const knownElement = this.elementsByToken.get(token);
    if (knownElement) return knownElement;
    const element = parseElementSymbol(token);
    if (!element) throw token ? createElementError(this, token) : createValueError(this, 'an element symbol', '');
    this.elementsByToken.set(token, element);
    return element;
  }

  /**
   * Checks a declared count before anything is allocated for it. `itemName` is plural, and each item takes at least
   * `minimumItemLength` characters of the remaining text.
   */
  assertCountFits(count: number, minimumItemLength: number, itemName: string): void {
    if (count >= 0 && count * minimumItemLength <= this.text.length - this.position) return;
    const message = `declared count of ${count} ${itemName} does not fit the remaining text; the file may be truncated`;
    throw createFileError(this, 'file-count-too-large', message, { count, itemName });
  }

  private findCharacter(character: string, start: number): number {
    const index = this.text.indexOf(character, start);
    return index < 0 ? this.text.length : index;
  }
}

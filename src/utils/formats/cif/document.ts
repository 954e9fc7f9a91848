/** The syntax of CIF: data blocks of tagged values and loops. Values stay in the text until they are asked for. */
import { createTruncationError, type FileLocation } from '../text/file-error';
import { isWhitespace, LineReader } from '../text/line-reader';

/** The values of one tag: tokens `firstToken`, `firstToken + stride`, and so on. */
export interface CifColumn {
  readonly firstToken: number;
  readonly stride: number;
  /** The number of tokens in the whole loop, which a truncated file leaves short of a whole row. */
  readonly loop: { tokenCount: number; readonly firstToken: number };
}

export interface CifBlock {
  readonly name: string;
  /** By tag in lower case, with mmCIF's "." as "_". */
  readonly columns: Map<string, CifColumn>;
}

const HASH = 35;
const SINGLE_QUOTE = 39;
const DOUBLE_QUOTE = 34;
const SEMICOLON = 59;
const UNDERSCORE = 95;
const KEYWORD_LENGTH = 5;
const TYPICAL_TOKEN_LENGTH = 8;

export class CifDocument {
  readonly blocks: CifBlock[] = [];
  /** The start and end index of each value. */
  private offsets: Int32Array;
  private tokenCount = 0;
  private loopTags: string[] = [];
  private loop: CifColumn['loop'] | null = null;
  private isInLoopHeader = false;
  private pendingTag: string | null = null;
  /** The line of the last tag's value, which further words on that line extend. */
  private valueLineNumber = 0;

  constructor(readonly text: string) {
    this.offsets = new Int32Array(2 * Math.ceil((text.length + 1) / TYPICAL_TOKEN_LENGTH));
    const reader = new LineReader(text, 'CIF');
    while (reader.advanceLine()) {
      if (text.charCodeAt(reader.lineStart) === SEMICOLON) this.readTextField(reader);
      while (reader.hasToken() && text.charCodeAt(reader.position) !== HASH) this.readToken(reader);
    }
  }

  getTokenStart(token: number): number {
    return this.offsets[2 * token];
  }

  getTokenEnd(token: number): number {
    return this.offsets[2 * token + 1];
  }

  getTokenText(token: number): string {
    return this.text.slice(this.getTokenStart(token), this.getTokenEnd(token));
  }

  /** Counts lines from the start of the text, so it is for errors only. */
  locateToken(token: number): FileLocation {
    const reader = new LineReader(this.text, 'CIF');
    while (reader.advanceLine()) if (reader.lineEnd >= this.getTokenStart(token)) break;
    return reader;
  }

  private readTextField(reader: LineReader): void {
    const start = reader.lineStart + 1;
    const location = { formatName: 'CIF', lineNumber: reader.lineNumber };
    do {
      if (!reader.advanceLine()) throw createTruncationError(location, 'the ";" that closes this text field');
    } while (this.text.charCodeAt(reader.lineStart) !== SEMICOLON);
    this.addValue(start, reader.lineStart, 0);
    reader.position++;
  }

  /** A quote closes a string only before whitespace. An unclosed string ends with its line. */
  private readQuotedValue(reader: LineReader, quote: number): void {
    const { text, lineEnd } = reader;
    const start = reader.position + 1;
    let end = start;
    while (
      end < lineEnd &&
      !(text.charCodeAt(end) === quote && (end + 1 === lineEnd || isWhitespace(text.charCodeAt(end + 1))))
    ) {
      end++;
    }
    this.addValue(start, end, 0);
    reader.position = Math.min(end + 1, lineEnd);
  }

  private readToken(reader: LineReader): void {
    const { text } = this;
    const firstCode = text.charCodeAt(reader.position);
    if (firstCode === SINGLE_QUOTE || firstCode === DOUBLE_QUOTE) return this.readQuotedValue(reader, firstCode);
    const start = reader.skipToken();
    const end = reader.position;
    if (firstCode === UNDERSCORE) return this.addTag(text.slice(start, end).toLowerCase().replace('.', '_'));

    const canBeKeyword = end - start >= KEYWORD_LENGTH && text.charCodeAt(start + KEYWORD_LENGTH - 1) === UNDERSCORE;
    const keyword = canBeKeyword ? text.slice(start, start + KEYWORD_LENGTH).toLowerCase() : '';
    if (keyword !== 'data_' && keyword !== 'loop_' && keyword !== 'save_') {
      return this.addValue(start, end, reader.lineNumber);
    }
    if (keyword === 'data_') this.blocks.push({ name: text.slice(start + KEYWORD_LENGTH, end), columns: new Map() });
    this.isInLoopHeader = keyword === 'loop_';
    this.loopTags = [];
    this.loop = this.pendingTag = null;
  }

  private addTag(tag: string): void {
    this.loop = null;
    this.valueLineNumber = 0;
    if (this.isInLoopHeader) this.loopTags.push(tag);
    else this.pendingTag = tag;
  }

  private addColumns(tags: readonly string[]): CifColumn['loop'] {
    if (this.blocks.length === 0) this.blocks.push({ name: '', columns: new Map() });
    const { columns } = this.blocks[this.blocks.length - 1];
    const loop = { tokenCount: 0, firstToken: this.tokenCount };
    tags.forEach((tag, index) => columns.set(tag, { firstToken: loop.firstToken + index, stride: tags.length, loop }));
    return loop;
  }

  /** `lineNumber` is 0 for a quoted value, which nothing extends. */
  private addValue(start: number, end: number, lineNumber: number): void {
    if (this.isInLoopHeader) {
      this.loop = this.addColumns(this.loopTags);
      this.isInLoopHeader = false;
    }
    if (this.loop) {
      this.loop.tokenCount++;
    } else if (this.pendingTag !== null) {
      this.addColumns([this.pendingTag]).tokenCount++;
      this.pendingTag = null;
      this.valueLineNumber = lineNumber;
    } else {
      // Hand-written files leave the quotes off values such as P 21/c.
      if (lineNumber > 0 && lineNumber === this.valueLineNumber) this.offsets[2 * this.tokenCount - 1] = end;
      return;
    }
    if (2 * this.tokenCount === this.offsets.length) {
      const offsets = new Int32Array(2 * this.offsets.length);
      offsets.set(this.offsets);
      this.offsets = offsets;
    }
    this.offsets[2 * this.tokenCount] = start;
    this.offsets[2 * this.tokenCount++ + 1] = end;
  }
}

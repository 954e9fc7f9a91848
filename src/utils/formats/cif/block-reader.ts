import { createFileError, createValueError, type FileLocation } from '../text/file-error';
import { scanNumber } from '../text/number';
import type { CifBlock, CifColumn, CifDocument } from './document';

/** Typed access to the values of one data block. "?" and "." count as missing. */
export class BlockReader {
  private readonly cursor: { readonly text: string; position: number };

  constructor(
    readonly document: CifDocument,
    readonly block: CifBlock,
  ) {
    this.cursor = { text: document.text, position: 0 };
  }

  /** Returns the column of the first of `tags` that the block has. */
  findColumn(...tags: string[]): CifColumn | undefined {
    return tags.map((tag) => this.block.columns.get(tag)).find(Boolean);
  }

  /** Throws if the loop ends inside a row: a missing value would shift every later one into another column. */
  countRows({ stride, loop }: CifColumn): number {
    if (loop.tokenCount % stride === 0) return loop.tokenCount / stride;
    throw createFileError(
      this.document.locateToken(this.findIrregularToken(loop.firstToken, loop.tokenCount, stride)),
      'file-incomplete-row',
      `loop has ${loop.tokenCount} values for ${stride} columns; the file may be truncated`,
      { columnCount: stride },
    );
  }

  locateValue({ firstToken, stride, loop }: CifColumn, row: number): FileLocation {
    return this.document.locateToken(Math.min(firstToken + row * stride, loop.firstToken + loop.tokenCount - 1));
  }

  /** Returns "" for a missing value. */
  getText(column: CifColumn | undefined, row = 0): string {
    if (!column || !this.hasRow(column, row)) return '';
    const text = this.document.getTokenText(column.firstToken + row * column.stride);
    return text === '?' || text === '.' ? '' : text.trim();
  }

  /** Whether the value is ".", which CIF defines as not applicable or the default. "?" means unknown. */
  isDefault({ firstToken, stride }: CifColumn, row: number): boolean {
    return this.document.getTokenText(firstToken + row * stride) === '.';
  }

  /** Returns the first of the tags' values that is not missing. */
  findText(...tags: string[]): string | undefined {
    return tags.map((tag) => this.getText(this.block.columns.get(tag))).find(Boolean);
  }

  /** Reads "1.234(5)" and "1/3" too. Returns NaN for a missing value and throws for any other text. */
  getNumber(column: CifColumn | undefined, row: number, expected: string): number {
    if (!column || !this.hasRow(column, row)) return NaN;
    const { cursor, document } = this;
    const token = column.firstToken + row * column.stride;
    cursor.position = document.getTokenStart(token);
    const value = scanNumber(cursor);
    if (cursor.position === document.getTokenEnd(token) && !Number.isNaN(value)) return value;

    const text = this.getText(column, row);
    if (text === '') return NaN;
    const valueCursor = { text, position: 0 };
    const leadingValue = scanNumber(valueCursor);
    const suffixMatch = /^(?:\s*\([\d.]*\)?|\/([1-9]\d{0,5}))?$/.exec(text.slice(valueCursor.position));
    if (suffixMatch && !Number.isNaN(leadingValue)) return leadingValue / Number(suffixMatch[1] ?? 1);
    throw createValueError(this.locateValue(column, row), expected, text);
  }

  /** Returns the text of each line of a loop, for loops whose values have spaces but no quotes. */
  listLoopLines({ loop }: CifColumn): string[] {
    const { document } = this;
    const lastToken = loop.firstToken + loop.tokenCount - 1;
    return document.text
      .slice(document.getTokenStart(loop.firstToken), document.getTokenEnd(lastToken))
      .split(/[\r\n]+/)
      .map((line) => line.replace(/#.*|['"]/g, '').trim())
      .filter(Boolean);
  }

  private hasRow({ firstToken, stride, loop }: CifColumn, row: number): boolean {
    return firstToken + row * stride < loop.firstToken + loop.tokenCount;
  }

  /** Returns the first token of the first row that does not end its line, or else the last token. */
  private findIrregularToken(firstToken: number, tokenCount: number, stride: number): number {
    const { document } = this;
    const endToken = firstToken + tokenCount;
    for (let token = firstToken + stride; token < endToken; token += stride) {
      const gap = document.text.slice(document.getTokenEnd(token - 1), document.getTokenStart(token));
      if (!/[\r\n]/.test(gap)) return token - stride;
    }
    return endToken - 1;
  }
}

import type { LineReader } from '../text/line-reader';

export interface SectionHeader {
  /** Lower case, without the brackets: "atoms", "5d". */
  readonly name: string;
  /** The rest of the line in lower case, such as the unit of [Atoms]. */
  readonly argument: string;
}

function parseSectionHeader(reader: LineReader): SectionHeader | null {
  const match = /^\s*\[([^\]]*)\](.*)$/.exec(reader.getLine().toLowerCase());
  return match && { name: match[1].trim(), argument: match[2] };
}

/**
 * Moves to the next line of a section. Returns false at the next header, at the "=== END" line that Q-Chem
 * prints, or at the end of the text.
 */
export function advanceInSection(reader: LineReader): boolean {
  if (!reader.advanceToContentLine()) return false;
  const character = reader.text[reader.position];
  return character !== '[' && character !== '=';
}

/** Moves to the next header, which may be the current line, and past it. Returns null at the end of the text. */
export function readNextHeader(reader: LineReader): SectionHeader | null {
  do {
    const header = reader.hasToken() && reader.text[reader.position] === '[' ? parseSectionHeader(reader) : null;
    if (header) {
      reader.readTokens();
      return header;
    }
  } while (reader.advanceToContentLine());
  return null;
}

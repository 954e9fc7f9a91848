export interface TextSpan {
  readonly text: string;
  readonly isBold: boolean;
}

/**
 * Reads the Markdown that the assistant is told to use: bold and lists. Other asterisks stay as they are, as in the
 * reciprocal axis a* or a π* orbital.
 */
export function parseAnswerText(answer: string): TextSpan[] {
  return answer
    .replace(/^([ \t]*)[-*] +/gm, '$1•  ')
    .split(/\*\*(\S(?:.*?\S)??)\*\*(?!\*)/)
    .map((text, index) => ({ text, isBold: index % 2 === 1 }))
    .filter(({ text }) => text !== '');
}

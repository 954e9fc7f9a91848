/** Draws the bars over negative Miller indices as lines, since fonts misplace a combining overline on a digit. */
import { estimateTextWidth, OVERBAR, traceSegment, type Figure, type TextShape } from './figure';

/** In font sizes. */
const BAR_HEIGHT = 0.56;
const BAR_HALF_WIDTH = 0.2;

/** Takes centered labels in which `OVERBAR` follows each character that has a bar. */
export function drawOverbars(labels: readonly TextShape[]): Pick<Figure, 'paths' | 'texts'> {
  const bars: string[] = [];
  const texts = labels.flatMap((label) => {
    if (!label.text.includes(OVERBAR)) return label;
    const { y, fontSize } = label;
    const characters = label.text.match(new RegExp(`.${OVERBAR}?`, 'g')) ?? [];
    const pitch = estimateTextWidth(label.text, fontSize) / characters.length;
    return characters.map(([character, mark], index) => {
      const x = label.x + pitch * (index - (characters.length - 1) / 2);
      const barY = y - BAR_HEIGHT * fontSize;
      if (mark) bars.push(traceSegment(x - BAR_HALF_WIDTH * fontSize, barY, x + BAR_HALF_WIDTH * fontSize, barY));
      return { ...label, text: character, x };
    });
  });
  return { texts, paths: [{ d: bars.join(''), stroke: labels[0]?.color, strokeWidth: 0.9 }] };
}

import { parseAnswerText } from './answer-text';

const formatSpans = (answer) =>
  parseAnswerText(answer)
    .map(({ text, isBold }) => (isBold ? `<${text}>` : text))
    .join('');

test.each([
  ['Sr is **out of phase** with **O**.', 'Sr is <out of phase> with <O>.'],
  ['**a** and **b**', '<a> and <b>'],
  ['Two:\n- one\n* **two**', 'Two:\n•  one\n•  <two>'],
  ['a* and b* meet π*', 'a* and b* meet π*'],
  ['the **π*** orbital', 'the <π*> orbital'],
  ['6-31G** and 6-311G** differ', '6-31G** and 6-311G** differ'],
  ['-3 m is cut **short…', '-3 m is cut **short…'],
])('%j reads as %j', (answer, expected) => {
  expect(formatSpans(answer)).toBe(expected);
});

import { formatCount, parseTypedNumber } from './number-text';

test.each([
  ['4.05', 4.05],
  ['4,05', 4.05],
  [' −.5 ', -0.5],
  ['1/4', 0.25],
  ['4.', 4],
  ['1e-3', 0.001],
])('reads "%s" as %f', (text, value) => {
  expect(parseTypedNumber(text)).toBe(value);
});

test.each(['', '-', '1.2.3', '0x10', '1/0', '1/2/3', 'Infinity'])('refuses "%s"', (text) => {
  expect(parseTypedNumber(text)).toBeNull();
});

test('counts have a plural and thousands separators', () => {
  expect([formatCount(1, 'site'), formatCount(50000, 'site')]).toEqual(['1 site', '50,000 sites']);
});

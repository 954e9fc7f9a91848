import { describeSetting, formatSpaceGroupSymbol, searchSpaceGroups } from './space-group-text';
import { getStandardSetting, listSettings, SPACE_GROUP_COUNT } from './space-groups';

test.each([
  [1, 'P1'],
  [14, 'P2₁/c'],
  [64, 'Cmce'],
  [90, 'P42₁2'],
  [152, 'P3₁21'],
  [194, 'P6₃/mmc'],
  [227, 'Fd-3m'],
])('group %i is written %s', (number, symbol) => {
  expect(formatSpaceGroupSymbol(getStandardSetting(number))).toBe(symbol);
});

test.each([
  ['62', 'P n m a'],
  ['pbnm', 'P b n m'],
  ['P2₁/n', 'P 1 21/n 1'],
  ['Fm3m', 'F m -3 m'],
  ['P1', 'P 1'],
  ['P-1', 'P -1'],
  ['P-4', 'P -4'],
])('searching for %s finds %s first', (query, hmSetting) => {
  expect(searchSpaceGroups(query, 'cubic')[0].hmSetting).toBe(hmSetting);
});

test('the settings of each group have distinct descriptions', () => {
  const numbers = Array.from({ length: SPACE_GROUP_COUNT }, (_, index) => index + 1);
  const ambiguousNumbers = numbers.filter(
    (number) => new Set(listSettings(number).map(describeSetting)).size < listSettings(number).length,
  );
  expect(ambiguousNumbers).toEqual([]);
});

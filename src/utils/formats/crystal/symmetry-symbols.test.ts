import { SPACE_GROUP_SETTINGS } from '../../symmetry/space-groups';
import { parseHallSymbol } from './hall-symbol';
import { findSettingsBySymbol } from './hermann-mauguin';
import { findSettingByOperations } from './operation-set';

test('every tabulated Hall symbol generates the operations of its setting', () => {
  const mismatches = SPACE_GROUP_SETTINGS.filter(
    (setting) => findSettingByOperations(parseHallSymbol(setting.hall), [setting]) !== setting,
  );
  expect(mismatches).toEqual([]);
});

test('a change of basis turns P21/c into P21/n', () => {
  expect(findSettingByOperations(parseHallSymbol('-P 2ybc (x-z,y,z)')).hmSetting).toBe('P 1 21/n 1');
});

test('every tabulated Hermann–Mauguin symbol finds its setting', () => {
  expect(SPACE_GROUP_SETTINGS.filter((setting) => !findSettingsBySymbol(setting.hmSetting).includes(setting))).toEqual(
    [],
  );
});

test.each([
  ['P2(1)/c', 'P 1 21/c 1'],
  ['P2_1/n', 'P 1 21/n 1'],
  ['C 2/M', 'C 1 2/m 1'],
  ['Pbnm', 'P b n m'],
  ['P 21/n 21/m 21/a', 'P n m a'],
  ['Cmce', 'C m c a'],
  ['C 2/m 2/c 21/a', 'C m c a'],
  ['Fm3m', 'F m -3 m'],
  ['F d -3 m S', 'F d -3 m:1'],
  ['F d -3 m Z', 'F d -3 m:2'],
  ['I 41/a m d :2', 'I 41/a m d:2'],
  ['P 4/n m m (origin choice 2)', 'P 4/n m m:2'],
  ['H 3 2', 'R 3 2:H'],
  ['R -3 m HR', 'R -3 m:H'],
  ['R 3 c {hexagonal axes}', 'R 3 c:H'],
  ['P 4/n m m {origin 2}', 'P 4/n m m:2'],
  ['P 1-', 'P -1'],
])('%s means %s', (symbol, expected) => {
  expect(findSettingsBySymbol(symbol)[0].hmSetting).toBe(expected);
});

import { parseElementSymbol } from './element-symbol';

test.each(['FE', 'fe', 'Fe3+', 'Fe1', '26', 'Fe_pv', '57Fe'])('%s is iron', (text) => {
  expect(parseElementSymbol(text)).toBe('Fe');
});

test.each(['Xx', 'Fex', '0', '119', '*'])('%s is no element', (text) => {
  expect(parseElementSymbol(text)).toBeNull();
});

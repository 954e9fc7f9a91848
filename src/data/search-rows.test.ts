import { formatRowTexts, getProjectOrigin } from './search-rows';

const MATERIAL_ROW = { id: 'mp-2657', title: 'TiO2', preview: 'TiO2 · P42/mnm', source: 'materials-project' };

test('a formula that is the title gets subscripts, and is not repeated in the preview', () => {
  expect(formatRowTexts(MATERIAL_ROW)).toEqual({
    title: 'TiO₂',
    preview: 'P4₂/mnm',
    credit: 'Materials Project · mp-2657 · CC\u00A0BY\u00A04.0',
  });
});

test('a spaced space-group symbol is shortened, and the other details stay as they are', () => {
  const row = { id: 'cod-1', title: 'Baddeleyite', preview: 'O2Zr · P 1 21/c 1 · a = 5.15 Å · 1959', source: 'cod' };
  expect(formatRowTexts(row).preview).toBe('O₂Zr · P2₁/c · a = 5.15 Å · 1959');
});

test('a charge and the digits of a name stay as they are', () => {
  const row = { id: '1117', title: 'Ion B12', preview: 'O4S-2 · 96.07', source: 'pubchem' };
  expect(formatRowTexts(row)).toMatchObject({ title: 'Ion B12', preview: 'O₄S-2 · 96.07 g/mol' });
});

test('a material’s project is named with its ID', () => {
  expect(getProjectOrigin(MATERIAL_ROW)).toEqual({ name: 'TiO₂ (mp-2657)', source: 'materials' });
});

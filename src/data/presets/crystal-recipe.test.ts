import { computeComposition, computeDensity, formatFormula } from '../../utils/structure/composition';
import { getStandardSetting } from '../../utils/symmetry/space-groups';
import {
  buildRecipeCrystal,
  changeRecipeElement,
  changeRecipeSetting,
  changeRecipeSystem,
  createRecipe,
  suggestRecipeName,
} from './crystal-recipe';
import { getPreset } from './presets';

const fcc = createRecipe(getPreset('FCC'));

// Handbook densities in g/cm³.
test.each([
  ['Simple cubic', 'Po', 9.16],
  ['BCC', 'Fe2', 7.87],
  ['FCC', 'Al4', 2.7],
  ['HCP', 'Mg2', 1.74],
  ['Diamond', 'Si8', 2.33],
  ['Zinc blende', 'Ga4As4', 5.32],
  ['Wurtzite', 'Ga2N2', 6.1],
  ['Rock salt', 'Na4Cl4', 2.16],
  ['CsCl', 'CsCl', 3.99],
  ['Fluorite', 'Ca4F8', 3.18],
  ['Rutile', 'Ti2O4', 4.25],
  ['Perovskite', 'SrTiO3', 5.12],
  ['Graphite', 'C4', 2.26],
  ['h-BN', 'B2N2', 2.28],
  ['MoS₂', 'Mo2S4', 5.0],
])('the %s preset holds %s at %f g/cm³', (label, formula, density) => {
  const crystal = buildRecipeCrystal(createRecipe(getPreset(label)));
  expect(formatFormula(computeComposition(crystal.sites))).toBe(formula);
  expect(computeDensity(crystal)).toBeCloseTo(density, 1);
});

test('a known element brings its lattice constant and name', () => {
  const recipe = changeRecipeElement(fcc, 0, 'Pt');
  expect([recipe.cell.c, suggestRecipeName(recipe)]).toEqual([3.924, 'Platinum']);
});

test('lowering the crystal system keeps every site', () => {
  const diamond = changeRecipeSystem(createRecipe(getPreset('Diamond')), 'tetragonal');
  expect([diamond.setting.crystalSystem, buildRecipeCrystal(diamond).sites.length]).toEqual(['tetragonal', 8]);
});

test('a hexagonal group sets γ to 120°', () => {
  expect(changeRecipeSetting(fcc, getStandardSetting(194)).cell.gamma).toBe(120);
});

test('a body-centered group completes the simple cubic cell', () => {
  const recipe = changeRecipeSetting(createRecipe(getPreset('Simple cubic')), getStandardSetting(229));
  expect(buildRecipeCrystal(recipe).sites).toHaveLength(2);
});

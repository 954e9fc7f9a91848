import { buildCellVectors } from '../geometry/cell';
import {
  computeComposition,
  computeDensity,
  convertToSubscripts,
  formatFormula,
  formatHillFormula,
  reduceComposition,
} from './composition';
import { createCrystal, createLattice, createSite } from './structure';

test.each([
  [{ O: 3, Ti: 1, Sr: 1 }, 'SrTiO3'],
  [{ O: 4, P: 1, Fe: 1, Li: 1 }, 'LiFePO4'],
  [{ O: 2, N: 4, H: 10, C: 8 }, 'C8H10N4O2'],
  [{ H: 3, N: 1 }, 'NH3'],
  [{ O: 4, P: 1, H: 3 }, 'H3PO4'],
  [{ S: 1, O: 1, C: 1 }, 'COS'],
  [{ C: 1, Si: 1 }, 'SiC'],
  [{ O: 3, Pb: 1, Zr: 0.52, Ti: 0.48 }, 'Zr0.52Ti0.48PbO3'],
])('formats %j as %s', (composition, expected) => {
  expect(formatFormula(composition)).toBe(expected);
});

test('Hill order is alphabetical without carbon', () => {
  expect(formatHillFormula({ Na: 1, Cl: 1 })).toBe('ClNa');
});

test('reduces a cell content to one formula unit', () => {
  expect(reduceComposition({ Mg: 8, Al: 16, O: 32 })).toEqual({ Mg: 1, Al: 2, O: 4 });
});

test('writes counts as subscripts', () => {
  expect(convertToSubscripts('C8H10N4O2')).toBe('C₈H₁₀N₄O₂');
});

test('weights the composition by occupancy', () => {
  const species = [
    { element: 'Fe', occupancy: 0.75 },
    { element: 'Ni', occupancy: 0.25 },
  ];
  expect(computeComposition([{ ...createSite(0, 'Fe', [0, 0, 0]), species }])).toEqual({ Fe: 0.75, Ni: 0.25 });
});

test('BCC iron has a density of 7.87 g/cm³', () => {
  const vectors = buildCellVectors({ a: 2.8665, b: 2.8665, c: 2.8665, alpha: 90, beta: 90, gamma: 90 });
  const sites = [createSite(0, 'Fe', [0, 0, 0]), createSite(1, 'Fe', [0.5, 0.5, 0.5])];
  expect(computeDensity(createCrystal(createLattice(vectors), sites))).toBeCloseTo(7.874, 2);
});

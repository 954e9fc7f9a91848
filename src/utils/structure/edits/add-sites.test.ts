import { matchError } from '../../../../tests/support/error-matcher';
import { ALUMINUM, createCell, expandCrystal, WATER } from '../../../../tests/support/crystals';
import { ZERO_VECTOR } from '../../geometry/vector';
import { getStandardSetting } from '../../symmetry/space-groups';
import { measureAtoms } from '../measurements';
import { applyPatch } from '../patch';
import { selectSites } from '../selection';
import { createMolecule, createSite } from '../structure';
import { addAtom, addSites, attachAtom, listSitePositions } from './add-sites';

const FIRST_ATOM = { siteId: 0, imageOffset: ZERO_VECTOR };

function measureSites(structure, siteIds) {
  return measureAtoms(structure, selectSites(siteIds).atoms).value;
}

describe('addAtom', () => {
  test('adds one site to a crystal, which becomes P1 and stays cubic', () => {
    const { structure } = applyPatch(ALUMINUM, addAtom(ALUMINUM, 'H', [1, 1, 1]));
    expect(structure.sites).toHaveLength(5);
    expect(structure.lattice).toMatchObject({ hallNumber: 1, system: 'cubic' });
  });

  test('refuses a position on a periodic image of another atom', () => {
    expect(() => addAtom(ALUMINUM, 'H', [4.05, -4.05, 8.2])).toThrow(matchError('position-occupied'));
  });
});

describe('addSites', () => {
  test('keeps the group when it adds a whole orbit', () => {
    const patch = addSites(ALUMINUM, 'H', listSitePositions(ALUMINUM, [0.25, 0.25, 0.25], true));
    const { structure } = applyPatch(ALUMINUM, patch);
    expect(structure.sites).toHaveLength(12);
    expect(structure.lattice).toBe(ALUMINUM.lattice);
  });

  test('reads 0.333, 0.667 as the special position 1/3, 2/3', () => {
    const crystal = expandCrystal(getStandardSetting(194), createCell(12, 12, 5, 90, 90, 120), []);
    const positions = listSitePositions(crystal, [0.333, 0.667, 0.25], true);
    expect(positions).toHaveLength(2);
    expect(positions[0][0]).toBeCloseTo(1 / 3, 9);
  });
});

describe('attachAtom', () => {
  test('uses the sum of the covalent radii and stores the bond of a molecule', () => {
    const { structure } = applyPatch(WATER, attachAtom(WATER, 'H', FIRST_ATOM));
    expect(measureSites(structure, [0, 3])).toBeCloseTo(0.66 + 0.31);
    expect(structure.bonds.at(-1)).toMatchObject({ siteA: 0, siteB: 3, order: 1 });
  });

  test('builds tetrahedral methane from four taps', () => {
    let methane = createMolecule([createSite(0, 'C', ZERO_VECTOR)], []);
    for (let count = 0; count < 4; count++)
      methane = applyPatch(methane, attachAtom(methane, 'H', FIRST_ATOM)).structure;
    const angles = [1, 2, 3].map((siteId) => measureSites(methane, [siteId, 0, 4]));
    for (const angle of angles) expect(Math.abs(angle - 109.47)).toBeLessThan(2);
  });

  test('points away from a surface', () => {
    const layer = expandCrystal(getStandardSetting(123), createCell(2.8, 2.8, 20), [['Pt', [0, 0, 0.5]]]);
    const slab = { ...layer, sites: [...layer.sites, createSite(1, 'Pt', [0.5, 0.5, 0.4])] };
    const [oxygen] = attachAtom(slab, 'O', FIRST_ATOM).sites.upserts;
    expect(oxygen.position).toEqual([0, 0, 0.5 + (1.36 + 0.66) / 20].map((value) => expect.closeTo(value, 2)));
  });
});

import { matchError } from '../../../../tests/support/error-matcher';
import { ALUMINUM, createCell, expandCrystal, ROCK_SALT } from '../../../../tests/support/crystals';
import { computeCellParameters } from '../../geometry/cell';
import { getStandardSetting, listSettings } from '../../symmetry/space-groups';
import { applyPatch } from '../patch';
import { createCrystal, createLattice } from '../structure';
import { changeCell, changeSpaceGroup, changeSystem } from './change-lattice';
import { buildSupercell } from './supercell';

function countSites(crystal, setting) {
  return applyPatch(crystal, changeSpaceGroup(crystal, setting.hallNumber)).structure.sites.length;
}

describe('changeCell', () => {
  test('keeps the group and the sites when the cell is scaled', () => {
    const patch = changeCell(ALUMINUM, createCell(5));
    expect(patch.lattice.hallNumber).toBe(ALUMINUM.lattice.hallNumber);
    expect(patch.sites).toBeUndefined();
  });

  test('keeps the directions of left-handed axes', () => {
    const vectors = [
      [0, 2, 0],
      [3, 0, 0],
      [0, 0, 4],
    ];
    const { lattice } = changeCell(createCrystal(createLattice(vectors), []), createCell(4, 6, 8));
    expect(lattice.vectors.flat()).toEqual(vectors.flat().map((value) => expect.closeTo(2 * value)));
  });

  test('keeps a non-periodic axis', () => {
    const slab = { ...ALUMINUM, lattice: { ...ALUMINUM.lattice, periodicity: [true, true, false] } };
    expect(changeCell(slab, createCell(5)).lattice.periodicity).toEqual([true, true, false]);
  });

  test('refuses a cell far too small for its sites, as the first digit of "40" is', () => {
    expect(() => changeCell(buildSupercell(ALUMINUM, [5, 5, 5]), createCell(4))).toThrow('too small');
  });

  test('refuses a degenerate cell', () => {
    expect(() => changeCell(ALUMINUM, createCell(4, 4, 4, 120, 120, 120))).toThrow('degenerate');
  });
});

describe('changeSystem', () => {
  test('fits the cell to the system and gives up a group of another system', () => {
    const { lattice } = changeSystem(ALUMINUM, 'hexagonal');
    expect(computeCellParameters(lattice.vectors).gamma).toBeCloseTo(120);
    expect(lattice).toMatchObject({ system: 'hexagonal', hallNumber: 1 });
  });
});

describe('changeSpaceGroup', () => {
  const simpleCubic = expandCrystal(getStandardSetting(221), createCell(5.43), [['Si', [0, 0, 0]]]);

  test('gives the origin of Fd-3m 8 or 16 sites, by origin choice', () => {
    expect(listSettings(227).map((setting) => countSites(simpleCubic, setting))).toEqual([8, 16]);
  });

  test('keeps every site in a subgroup', () => {
    expect(countSites(ROCK_SALT, getStandardSetting(2))).toBe(8);
  });

  test('refuses a group that puts two elements on one site', () => {
    expect(() => countSites(ROCK_SALT, getStandardSetting(229))).toThrow(matchError('space-group-conflict'));
  });
});

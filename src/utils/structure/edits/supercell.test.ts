import { ALUMINUM, createCell, PEROVSKITE, SILICON } from '../../../../tests/support/crystals';
import { computeCellParameters } from '../../geometry/cell';
import { measureAtoms } from '../measurements';
import { applyPatch } from '../patch';
import { computePlaneEquation } from '../plane';
import { createBond } from '../structure';
import { addAtom } from './add-sites';
import { listBondAtoms } from './change-bonds';
import { changeCell } from './change-lattice';
import { buildSupercell, regenerateBasis } from './supercell';

describe('buildSupercell', () => {
  test('keeps the group of a 2×2×2 perovskite supercell', () => {
    expect(buildSupercell(PEROVSKITE, [2, 2, 2]).lattice.hallNumber).toBe(PEROVSKITE.lattice.hallNumber);
  });

  test('is no longer cubic at 2×1×1', () => {
    expect(buildSupercell(ALUMINUM, [2, 1, 1]).lattice).toMatchObject({ hallNumber: 1, system: 'orthorhombic' });
  });

  test('gives P1 where the glide translations of the group do not hold in the larger cell', () => {
    expect(buildSupercell(SILICON, [2, 2, 2]).lattice).toMatchObject({ hallNumber: 1, system: 'cubic' });
  });

  test('repeats a bond across the cell boundary with its length', () => {
    const crystal = { ...PEROVSKITE, bonds: [{ ...createBond(0, 0, 1), imageOffset: [-1, 0, -1] }] };
    const supercell = buildSupercell(crystal, [2, 1, 3]);
    const lengths = supercell.bonds.map((bond) => measureAtoms(supercell, listBondAtoms(bond)).value);
    expect(lengths).toEqual(Array(6).fill(expect.closeTo((3.905 * Math.sqrt(3)) / 2)));
  });

  test('keeps a plane where it was', () => {
    const atoms = [
      [1, 0, 0],
      [0, 1, 0],
      [0, 0, 1],
    ].map((imageOffset) => ({ siteId: 0, imageOffset }));
    const supercell = buildSupercell({ ...ALUMINUM, planes: [{ id: 0, atoms }] }, [2, 2, 1]);
    expect(computePlaneEquation(supercell, supercell.planes[0]).offset).toBeCloseTo(4.05 / Math.sqrt(3));
  });

  test('accepts exactly 5,000 sites', () => {
    expect(buildSupercell(PEROVSKITE, [10, 10, 10]).sites).toHaveLength(5000);
  });

  test('refuses more than 5,000 sites', () => {
    expect(() => buildSupercell(SILICON, [10, 10, 7])).toThrow('5600 sites');
  });
});

describe('regenerateBasis', () => {
  test('drops edits and keeps the current lattice constants', () => {
    const edited = applyPatch(ALUMINUM, addAtom(ALUMINUM, 'H', [1, 1, 1])).structure;
    const supercell = buildSupercell(edited, [2, 2, 2]);
    const strained = applyPatch(supercell, changeCell(supercell, createCell(9))).structure;
    const { lattice, sites } = regenerateBasis(strained, ALUMINUM);
    expect(sites).toBe(ALUMINUM.sites);
    expect(computeCellParameters(lattice.vectors).a).toBeCloseTo(4.5);
  });
});

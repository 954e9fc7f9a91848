import { ALUMINUM, PEROVSKITE, WATER } from '../../../../tests/support/crystals';
import { ZERO_VECTOR } from '../../geometry/vector';
import { measureAtoms } from '../measurements';
import { applyPatch } from '../patch';
import { createBond } from '../structure';
import { listBondAtoms } from './change-bonds';
import { deleteSites, moveAtoms, replaceElement, updateSites } from './change-sites';

describe('deleteSites', () => {
  test('removes the bonds of the deleted site', () => {
    expect(applyPatch(WATER, deleteSites(WATER, [1])).structure.bonds).toEqual([WATER.bonds[1]]);
  });

  test('keeps the group when a whole orbit goes', () => {
    expect(deleteSites(PEROVSKITE, [0]).lattice).toBeUndefined();
  });

  test('gives P1 when part of an orbit goes', () => {
    expect(deleteSites(PEROVSKITE, [2]).lattice.hallNumber).toBe(1);
  });
});

describe('replaceElement', () => {
  test('gives P1 when one site of an orbit is doped', () => {
    expect(replaceElement(ALUMINUM, [1], 'Cu').lattice.hallNumber).toBe(1);
  });

  test('keeps a partial occupancy', () => {
    const { structure } = applyPatch(
      ALUMINUM,
      updateSites(ALUMINUM, [0], { species: [{ element: 'Al', occupancy: 0.5 }] }),
    );
    expect(replaceElement(structure, [0], 'Cu').sites.upserts[0].species).toEqual([{ element: 'Cu', occupancy: 0.5 }]);
  });
});

describe('updateSites', () => {
  test('keeps the group when only the label or the fixed flag changes', () => {
    expect(updateSites(ALUMINUM, [1], { label: 'top', isFixed: true }).lattice).toBeUndefined();
  });
});

describe('moveAtoms', () => {
  const image = { siteId: 0, imageOffset: [1, 0, 0] };

  test('stores the position of the image that was dragged', () => {
    const [site] = moveAtoms(ALUMINUM, [image], [-0.405, 0, 0]).sites.upserts;
    expect(site.position).toEqual([0.9, 0, 0].map((value) => expect.closeTo(value)));
  });

  test('keeps a stored bond on the same two atoms when an image is dragged', () => {
    const crystal = { ...ALUMINUM, bonds: [createBond(0, 0, 2)] };
    const { structure } = applyPatch(crystal, moveAtoms(crystal, [image], ZERO_VECTOR));
    expect(measureAtoms(structure, listBondAtoms(structure.bonds[0])).value).toBeCloseTo(4.05 / Math.SQRT2);
  });
});

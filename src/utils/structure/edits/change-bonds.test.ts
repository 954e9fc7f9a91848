import { PEROVSKITE, WATER } from '../../../../tests/support/crystals';
import { ZERO_VECTOR } from '../../geometry/vector';
import { listEffectiveBonds } from '../bonding/bonds';
import { applyPatch } from '../patch';
import { deleteBonds, setBondOrder } from './change-bonds';

const TITANIUM_OXYGEN = { siteA: 1, siteB: 2, imageOffset: [1, 0, 0] };
const DISTANT_OXYGENS = { siteA: 2, siteB: 3, imageOffset: [1, 0, 0] };

function countBonds(structure, patch) {
  return listEffectiveBonds(applyPatch(structure, patch).structure).length;
}

describe('setBondOrder', () => {
  test('changes a stored bond that is named in the other direction', () => {
    const { structure } = applyPatch(WATER, setBondOrder(WATER, [{ siteA: 1, siteB: 0, imageOffset: ZERO_VECTOR }], 2));
    expect(structure.bonds.map(({ order }) => order)).toEqual([2, 1]);
  });

  test('adds a bond across the cell boundary', () => {
    expect(countBonds(PEROVSKITE, setBondOrder(PEROVSKITE, [DISTANT_OXYGENS], 1))).toBe(countBonds(PEROVSKITE, {}) + 1);
  });
});

describe('deleteBonds', () => {
  test('suppresses a derived bond of a crystal', () => {
    expect(countBonds(PEROVSKITE, deleteBonds(PEROVSKITE, [TITANIUM_OXYGEN]))).toBe(countBonds(PEROVSKITE, {}) - 1);
  });

  test('leaves no record of a manual bond that is too long to be derived', () => {
    const { structure } = applyPatch(PEROVSKITE, setBondOrder(PEROVSKITE, [DISTANT_OXYGENS], 1));
    expect(applyPatch(structure, deleteBonds(structure, [DISTANT_OXYGENS])).structure.bonds).toEqual([]);
  });
});

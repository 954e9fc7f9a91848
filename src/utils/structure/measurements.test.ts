import { PEROVSKITE, WATER } from '../../../tests/support/crystals';
import { findNearestAtom, measureAtoms } from './measurements';
import { selectSites } from './selection';

const createImages = (...offsets) => offsets.map((imageOffset) => ({ siteId: 0, imageOffset }));

describe('measureAtoms', () => {
  test('measures the distance to the image that was tapped', () => {
    expect(measureAtoms(PEROVSKITE, createImages([0, 0, 0], [1, 1, 0])).value).toBeCloseTo(3.905 * Math.SQRT2);
  });

  test('measures the angle at the second atom', () => {
    expect(measureAtoms(WATER, selectSites([1, 0, 2]).atoms)).toEqual({
      kind: 'angle',
      value: expect.closeTo(104.5, 1),
    });
  });

  test('gives a clockwise dihedral angle a positive sign', () => {
    expect(measureAtoms(PEROVSKITE, createImages([1, 0, 0], [0, 0, 0], [0, 0, 1], [0, 1, 1])).value).toBeCloseTo(90);
  });
});

describe('findNearestAtom', () => {
  test('skips the excluded sites', () => {
    const [atom] = selectSites([1]).atoms;
    expect(findNearestAtom(PEROVSKITE, atom, new Set([1])).distance).toBeCloseTo(3.905 / 2);
  });
});

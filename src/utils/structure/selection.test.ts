import { PEROVSKITE, WATER } from '../../../tests/support/crystals';
import { ZERO_VECTOR } from '../geometry/vector';
import {
  countSelection,
  EMPTY_SELECTION,
  invertBondSelection,
  invertSiteSelection,
  listSelectedSiteIds,
  pruneSelection,
  selectElement,
  selectFragments,
  selectSites,
  toggleBond,
  toggleImage,
  toggleSite,
} from './selection';
import { createSite } from './structure';

const IMAGE = { siteId: 0, imageOffset: [1, 0, 0] };

describe('selection', () => {
  test('deselects a site through any of its images', () => {
    expect(toggleSite(selectSites([0]), IMAGE)).toEqual(EMPTY_SELECTION);
  });

  test('counts two images of a site once', () => {
    expect(countSelection(toggleImage(selectSites([0]), IMAGE))).toBe(1);
  });

  test('deselects a bond that is named in the other direction', () => {
    const selection = toggleBond(EMPTY_SELECTION, { siteA: 0, siteB: 1, imageOffset: [0, 1, 0] });
    expect(toggleBond(selection, { siteA: 1, siteB: 0, imageOffset: [0, -1, 0] }).bonds).toEqual([]);
  });

  test('selects by element', () => {
    expect(listSelectedSiteIds(selectElement(PEROVSKITE, 'O'))).toEqual([2, 3, 4]);
  });

  test('inverts sites', () => {
    expect(listSelectedSiteIds(invertSiteSelection(PEROVSKITE, selectSites([1, 3])))).toEqual([0, 2, 4]);
  });

  test('inverts bonds', () => {
    const selection = toggleBond(EMPTY_SELECTION, { siteA: 1, siteB: 0, imageOffset: ZERO_VECTOR });
    expect(invertBondSelection(WATER, selection).bonds).toEqual([{ siteA: 0, siteB: 2, imageOffset: ZERO_VECTOR }]);
  });

  test('grows to the connected fragment only', () => {
    const structure = { ...WATER, sites: [...WATER.sites, createSite(3, 'Ar', [5, 0, 0])] };
    expect(listSelectedSiteIds(selectFragments(structure, selectSites([1])))).toEqual([1, 0, 2]);
  });

  test('drops sites that the structure no longer has', () => {
    expect(listSelectedSiteIds(pruneSelection(WATER, selectSites([2, 7])))).toEqual([2]);
  });
});

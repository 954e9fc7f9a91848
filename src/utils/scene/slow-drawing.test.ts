import { ALUMINUM } from '../../../tests/support/crystals';
import { computeCellParameters } from '../geometry/cell';
import { changeCell } from '../structure/edits/change-lattice';
import { deleteSites } from '../structure/edits/change-sites';
import { buildSupercell } from '../structure/edits/supercell';
import { applyPatch } from '../structure/patch';
import { DEFAULT_DISPLAY_SETTINGS as display } from './display-settings';
import { isSlowToDraw, isSlowToUpdate } from './slow-drawing';

const structure = buildSupercell(ALUMINUM, [10, 10, 10]);
const model = { structure, display, colorScheme: 'light' };
const emptyModel = { ...model, structure: { ...structure, sites: [] } };
const editModel = (patch) => ({ ...model, structure: applyPatch(structure, patch).structure });
const longerCell = { ...computeCellParameters(structure.lattice.vectors), c: 42 };

test.each([
  ['opening 4 sites', emptyModel, { ...model, structure: ALUMINUM }, false],
  ['opening 4,000 sites', emptyModel, model, true],
  ['deleting one of them', model, editModel(deleteSites(structure, [7])), false],
  ['changing their cell', model, editModel(changeCell(structure, longerCell)), true],
  ['changing their display mode', model, { ...model, display: { ...display, mode: 'wireframe' } }, true],
  ['labeling them', model, { ...model, display: { ...display, labels: 'site' } }, true],
  ['changing their theme', model, { ...model, colorScheme: 'dark' }, true],
])('isSlowToDraw judges %s', (_, previous, next, expected) => {
  expect(isSlowToDraw(previous, next)).toBe(expected);
});

test.each([
  [1, 5_000, false],
  [1, 50_000, true],
  [1_000, 1_000, false],
  [1_000, 5_000, true],
])('isSlowToUpdate judges moving %i of %i sites', (changedSiteCount, siteCount, expected) => {
  expect(isSlowToUpdate(siteCount, changedSiteCount)).toBe(expected);
});

import { ALUMINUM } from '../../../tests/support/crystals';
import { computeCellParameters } from '../geometry/cell';
import { changeCell } from '../structure/edits/change-lattice';
import { deleteSites } from '../structure/edits/change-sites';
import { buildSupercell } from '../structure/edits/supercell';
import { applyPatch } from '../structure/patch';
import { isSlowToDraw } from './build-scene';
import { DEFAULT_DISPLAY_SETTINGS as display } from './display-settings';

const structure = buildSupercell(ALUMINUM, [10, 10, 10]);
const model = { structure, display };
const editModel = (patch) => ({ structure: applyPatch(structure, patch).structure, display });
const longerCell = { ...computeCellParameters(structure.lattice.vectors), c: 42 };

test.each([
  ['opening 4 sites', null, { structure: ALUMINUM, display }, false],
  ['opening 4,000 sites', null, model, true],
  ['deleting one of them', model, editModel(deleteSites(structure, [7])), false],
  ['changing their cell', model, editModel(changeCell(structure, longerCell)), true],
  ['changing their display mode', model, { structure, display: { ...display, mode: 'wireframe' } }, true],
])('isSlowToDraw judges %s', (_, previous, next, expected) => {
  expect(isSlowToDraw(previous, next)).toBe(expected);
});

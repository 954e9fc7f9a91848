import { createCell, expandCrystal, ALUMINUM, PEROVSKITE, QUARTZ, SILICON } from '../../../../tests/support/crystals';
import { IDENTITY_MATRIX, invertMatrix, multiplyVectorMatrix } from '../../geometry/matrix';
import { buildSupercell } from '../../structure/edits/supercell';
import { getStandardSetting } from '../../symmetry/space-groups';
import { displaySettingsSchema } from '../display-settings';
import { buildFormRegion, createCuttingForm, findSitesOutsideForms } from './crystal-forms';
import { resizeForms } from './form-edits';

const PREDICTED = { forms: null, formSymmetry: null };
const IRON = expandCrystal(getStandardSetting(229), createCell(2.866), [['Fe', [0, 0, 0]]]);
const TRICLINIC = expandCrystal(getStandardSetting(1), createCell(5, 7, 11, 81, 102, 115), [['C', [0, 0, 0]]]);

function createSettings(...forms) {
  return { ...PREDICTED, forms: forms.map(([indices, distanceAngstrom]) => ({ indices, distanceAngstrom })) };
}

test.each([
  ['a primitive cubic lattice is a cube', PEROVSKITE, ['100'], 6],
  ['BCC is a rhombic dodecahedron', IRON, ['110'], 12],
  ['FCC is a truncated octahedron', ALUMINUM, ['111', '100'], 14],
  ['diamond is an octahedron, since its glide planes remove 200', SILICON, ['111'], 8],
])('the BFDH habit of %s', (_, { lattice }, names, faceCount) => {
  const { forms, faces } = buildFormRegion(lattice, PREDICTED);
  expect(forms.map((form) => form.indices.join(''))).toEqual(names);
  expect(faces).toHaveLength(faceCount);
});

test('the habit of quartz is a prism with two rhombohedra, and its screw axis removes the base', () => {
  const { faces, forms } = buildFormRegion(QUARTZ.lattice, PREDICTED);
  expect(faces).toHaveLength(18);
  expect(forms.map((form) => form.indices)).not.toContainEqual([0, 0, 1]);
});

test.each([ALUMINUM, QUARTZ, TRICLINIC])('the predicted habit just fits in the cell (%#)', ({ lattice }) => {
  const vertices = buildFormRegion(lattice, PREDICTED).faces.flatMap((face) => face.vertices);
  const fractions = vertices.flatMap((vertex) => multiplyVectorMatrix(vertex, invertMatrix(lattice.vectors)));
  expect(Math.max(...fractions.map((fraction) => Math.abs(fraction - 0.5)))).toBeCloseTo(0.5, 2);
});

test('the predicted forms of a triclinic crystal are valid settings', () => {
  const { forms } = buildFormRegion(TRICLINIC.lattice, PREDICTED);
  expect(displaySettingsSchema.safeParse({ forms }).success).toBe(true);
});

test('a supercell in P1 keeps the forms of the stored symmetry', () => {
  const { lattice } = buildSupercell(ALUMINUM, [3, 2, 1]);
  const formSymmetry = { hallNumber: ALUMINUM.lattice.hallNumber, matrix: IDENTITY_MATRIX };
  expect(buildFormRegion(lattice, { forms: null, formSymmetry }).faces).toHaveLength(14);
});

test('a prism alone leaves the region open', () => {
  expect(buildFormRegion(QUARTZ.lattice, createSettings([[1, 0, 0], 2])).isClosed).toBe(false);
});

test('a prism with a pinacoid closes the region', () => {
  expect(buildFormRegion(QUARTZ.lattice, createSettings([[1, 0, 0], 2], [[0, 0, 1], 2])).isClosed).toBe(true);
});

test('carving FCC leaves the 55 atoms of the two-shell cuboctahedron', () => {
  const supercell = buildSupercell(ALUMINUM, [4, 4, 4]);
  const settings = {
    ...createSettings([[1, 0, 0], 4.05], [[1, 1, 1], (2 * 4.05) / Math.sqrt(3)]),
    formSymmetry: { hallNumber: ALUMINUM.lattice.hallNumber, matrix: IDENTITY_MATRIX },
  };
  expect(supercell.sites.length - findSitesOutsideForms(supercell, settings).length).toBe(55);
});

test('a new form cuts the region', () => {
  const { forms } = buildFormRegion(PEROVSKITE.lattice, PREDICTED);
  const form = createCuttingForm(PEROVSKITE.lattice, PREDICTED, [1, 1, 1]);
  expect(buildFormRegion(PEROVSKITE.lattice, { ...PREDICTED, forms: [...forms, form] }).faces).toHaveLength(6 + 8);
});

test('a form that is equivalent to a present one is not created', () => {
  expect(createCuttingForm(PEROVSKITE.lattice, PREDICTED, [0, 0, -2])).toBeNull();
});

test('resizing keeps the ratios of the distances', () => {
  const { forms } = createSettings([[1, 0, 0], 3], [[1, 1, 1], 2]);
  expect(resizeForms(forms, 5).map((form) => form.distanceAngstrom)).toEqual([7.5, 5]);
});

import { ALUMINUM } from '../../../tests/support/crystals';
import { createCif, WATER_XYZ, WEDGE_DRAWING_MOL } from '../../../tests/support/file-samples';
import { encodeBase64 } from '../encoding/base64';
import { computeDeterminant } from '../geometry/matrix';
import { subtractVectors } from '../geometry/vector';
import { computeComposition } from '../structure/composition';
import { getSetting } from '../symmetry/space-groups';
import { importFile, importText } from './import-project';
import { writeStructureFile } from './write-structure-file';

/** The signed volume of the bonds to Br, Cl and F, which is negative for R. */
function computeChiralVolume({ sites }) {
  const findPosition = (symbol) => sites.find(({ species }) => species[0].element === symbol).position;
  return computeDeterminant(
    ['Br', 'Cl', 'F'].map((symbol) => subtractVectors(findPosition(symbol), findPosition('C'))),
  );
}

test('a crystal in P1 gets its space group without any atom moving', () => {
  const { structure } = importText({ fileName: '', text: writeStructureFile(ALUMINUM, 'cif', 'Al') });
  expect(getSetting(structure.lattice.hallNumber).number).toBe(225);
  expect(structure.sites.map(({ position }) => position)).toEqual(ALUMINUM.sites.map(({ position }) => position));
});

test('a drawing is embedded with its hydrogens, and the user is told', () => {
  const { structure, notices } = importText({ fileName: '', text: WEDGE_DRAWING_MOL });
  expect([structure.sites.length, notices]).toEqual([5, [{ code: 'drawing-embedded', details: { count: 1 } }]]);
});

test.each([
  ['wedge', '  1  2  1  1', -1],
  ['hash', '  1  2  1  6', 1],
])('the configuration of a %s survives import, export and import', (_, bondLine, expectedSign) => {
  const { structure } = importText({ fileName: '', text: WEDGE_DRAWING_MOL.replace('  1  2  1  1', bondLine) });
  const reimported = importText({ fileName: '', text: writeStructureFile(structure, 'mol', 'sample') });
  expect(Math.sign(computeChiralVolume(reimported.structure))).toBe(expectedSign);
});

test('a character that is split between two chunks is decoded whole', () => {
  const bytes = new TextEncoder().encode(WATER_XYZ);
  const splitIndex = bytes.indexOf(0x85);
  const chunks = [bytes.subarray(0, splitIndex), bytes.subarray(splitIndex)].map(encodeBase64);
  expect(importFile({ fileName: '', chunks }, () => undefined).name).toBe('water, r = 0.958 Å');
});

describe('a disordered atom', () => {
  function importComposition(cell, symbol, row) {
    const header = `_symmetry_space_group_name_H-M '${symbol}'`;
    const text = createCif({ cell, header, columns: 'label fract_x fract_y fract_z occupancy', rows: [row] });
    return computeComposition(importText({ fileName: '', text }).structure.sites);
  }

  test.each([
    ['six copies that merge', 'Pb1 0.01 0 0 0.1667'],
    ['eight copies that merge in steps', 'Pb1 0.011 0.011 0.011 0.125'],
    ['24 copies that stay apart', 'Pb1 0.04 0.04 0.02 0.04167'],
  ])('on %s adds up to one atom', (_, row) => {
    expect(importComposition('4 4 4 90 90 90', 'P m -3 m', row).Pb).toBeCloseTo(1, 3);
  });

  test('at rounded thirds keeps its occupancy', () => {
    expect(importComposition('5 5 5 90 90 120', 'P 3', 'Na1 0.33 0.67 0 0.3').Na).toBeCloseTo(0.3);
  });
});

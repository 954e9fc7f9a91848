import { ALUMINUM } from '../../../tests/support/crystals';
import { WATER_XYZ, WEDGE_DRAWING_MOL } from '../../../tests/support/file-samples';
import { encodeBase64 } from '../encoding/base64';
import { computeDeterminant } from '../geometry/matrix';
import { subtractVectors } from '../geometry/vector';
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

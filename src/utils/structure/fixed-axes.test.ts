import { listNoticeCodes, readText } from '../../../tests/support/file-samples';
import { listExportLosses, writeStructureFile } from '../formats/write-structure-file';
import { buildSupercell } from './edits/supercell';
import { getFixedAxes } from './fixed-axes';

/** Hexagonal, with a along x and c along z. */
const VECTORS = ['3 0 0', '-1.5 2.598 0', '0 0 20'];

function readSlab(flags) {
  const positions = `0 0 0 F F F\n0.3 0.6 0.1 ${flags}\n0 0 0.2 T T T`;
  return readText(`slab\n1\n${VECTORS.join('\n')}\nPt\n3\nSelective dynamics\nDirect\n${positions}\n`).structure;
}

const createExtendedXyz = (column, flags) =>
  `1\nLattice="${VECTORS.join(' ')}" Properties=species:S:1:pos:R:3:${column}:L:3\nPt 0 0 0 ${flags}\n`;
const listFixedAxes = ({ sites }) => sites.map(getFixedAxes);

test.each([
  ['poscar', 'F T T'],
  ['poscar', 'T T F'],
  ['extxyz', 'T T F'],
  ['extxyz', 'F F T'],
  ['extxyz', 'T F T'],
])('a %s file keeps the flags %s', (format, flags) => {
  const slab = readSlab(flags);
  expect(listFixedAxes(readText(writeStructureFile(slab, format, 'slab')).structure)).toEqual(listFixedAxes(slab));
});

test('extXYZ reports that it cannot free an atom along an oblique axis', () => {
  expect(listExportLosses(readSlab('F T F'), 'extxyz')).toEqual(['oblique-constraints']);
});

test('a move_mask that no cell axes express gets a notice', () => {
  expect(listNoticeCodes(createExtendedXyz('move_mask', 'F T F'))).toEqual(['oblique-constraints']);
});

test('a selective_dynamics column refers to the cell axes', () => {
  const { structure } = readText(createExtendedXyz('selective_dynamics', 'F T F'));
  expect(listFixedAxes(structure)).toEqual([[true, false, true]]);
});

test('a supercell repeats the flags', () => {
  const slab = readSlab('F F T');
  expect(listFixedAxes(buildSupercell(slab, [2, 1, 1]))).toEqual([...listFixedAxes(slab), ...listFixedAxes(slab)]);
});

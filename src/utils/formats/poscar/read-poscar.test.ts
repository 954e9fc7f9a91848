import { matchError } from '../../../../tests/support/error-matcher';
import { readComposition, readText, SILICON_CARBIDE_POSCAR } from '../../../../tests/support/file-samples';
import { decodeFrame } from '../trajectory';

const UNIT_VECTORS = '1 0 0\n0 1 0\n0 0 1';

function createPoscar({
  title = 'sample',
  scale = '4',
  species = 'Cs Cl\n1 1',
  positions = 'Direct\n0 0 0\n0.5 0.5 0.5',
}) {
  return `${title}\n${scale}\n${UNIT_VECTORS}\n${species}\n${positions}\n`;
}

test.each([
  ['a factor', '4', [4, 4, 4]],
  ['a volume', '-64', [4, 4, 4]],
  ['three factors', '3 4 5', [3, 4, 5]],
])('%s scales the cell and Cartesian positions', (_, scale, expectedLengths) => {
  const { lattice, sites } = readText(createPoscar({ scale, positions: 'Cartesian\n0 0 0\n0.5 0.5 0.5' })).structure;
  expect([...lattice.vectors.map((vector, axis) => vector[axis]), ...sites[1].position]).toEqual(
    [...expectedLengths, 0.5, 0.5, 0.5].map((value) => expect.closeTo(value, 12)),
  );
});

test.each([
  ['VASP 6 potential names', { species: 'Cs_sv/3e1f2a Cl/9b7c\n1 1' }],
  ['comments', { scale: '4 ! a in Å', species: 'Cs Cl # species\n1 1 atoms' }],
  ['a blank title', { title: '' }],
  ['symbols in a VASP 4 title', { title: 'Cs Cl relaxed', species: '1 1' }],
  ['a formula as a VASP 4 title', { title: 'CsCl', species: '1 1' }],
  ['symbols after the positions', { species: '1 1', positions: 'Direct\n0 0 0 Cs\n0.5 0.5 0.5 Cl' }],
  [
    'symbols after the positions before a title',
    { title: 'In B2 phase', species: '1 1', positions: 'Direct\n0 0 0 Cs\n0.5 0.5 0.5 Cl' },
  ],
  ['unused flags in VASP 4', { title: 'Cs Cl', species: '1 1', positions: 'Direct\n0 0 0 F F F\n0.5 0.5 0.5 T T T' }],
  ['the velocities of a CONTCAR', { positions: 'Direct\n0 0 0\n0.5 0.5 0.5\n\n0 0 0\n0 0 0' }],
])('reads %s', (_, parts) => {
  expect(readComposition(createPoscar(parts))).toEqual({ Cs: 1, Cl: 1 });
});

test('a VASP 4 file that names no elements is refused', () => {
  expect(() => readText(createPoscar({ species: '1 1' }))).toThrow(matchError('file-missing-elements'));
});

test('selective dynamics fixes atoms', () => {
  expect(readText(SILICON_CARBIDE_POSCAR).structure.sites.map(({ isFixed }) => isFixed)).toEqual([true, false]);
});

test('an atom can be fixed along some axes', () => {
  const { sites } = readText(SILICON_CARBIDE_POSCAR.replace('T T T', 'F F T')).structure;
  expect(sites[1]).toMatchObject({ isFixed: false, fixedAxes: [true, true, false] });
});

describe('XDATCAR', () => {
  const createFrame = (index, x) => `Direct configuration=     ${index}\n0 0 0\n${x} 0.5 0.5`;

  function readSecondFrame(text) {
    const { metadata, chunks } = readText(text).dataset;
    const { cell, positions } = decodeFrame(metadata, chunks[0], 1);
    return [metadata.frameCount, cell.vectors[0][0], positions[3]];
  }

  test('frames share a fixed cell', () => {
    const positions = `${createFrame(1, 0.5)}\n${createFrame(2, 0.25)}`;
    expect(readSecondFrame(createPoscar({ positions }))).toEqual([2, 4, 1]);
  });

  test('blank lines can separate the frames', () => {
    expect(readSecondFrame(createPoscar({ positions: '\n0 0 0\n0.5 0.5 0.5\n\n0 0 0\n0.25 0.5 0.5' }))).toEqual([
      2, 4, 1,
    ]);
  });

  test.each(['sample', ''])('a repeated header with the title "%s" changes the cell', (title) => {
    const text =
      createPoscar({ title, positions: createFrame(1, 0.5) }) +
      createPoscar({ title, scale: '6', positions: createFrame(2, 0.25) });
    expect(readSecondFrame(text)).toEqual([2, 6, 1.5]);
  });
});

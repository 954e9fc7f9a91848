import { matchError } from '../../../../tests/support/error-matcher';
import { listNoticeCodes, readText, SLAB_EXTXYZ, WATER_XYZ } from '../../../../tests/support/file-samples';
import { decodeFrame, getChunkIndex } from '../trajectory';

function readFrame({ metadata, chunks }, frameIndex) {
  return decodeFrame(metadata, chunks[getChunkIndex(metadata, frameIndex)], frameIndex);
}

test('a plain file is a molecule with bonds', () => {
  expect(readText(WATER_XYZ).structure).toMatchObject({ lattice: null, bonds: [{ order: 1 }, { order: 1 }] });
});

test('coordinates without a header read the same', () => {
  expect(readText(WATER_XYZ.split('\n').slice(2).join('\n')).structure).toEqual(readText(WATER_XYZ).structure);
});

test.each([
  ['with', '3\nwater\n'],
  ['without', ''],
])('a nuclear-charge column is skipped %s a header', (_, header) => {
  const { sites } = readText(`${header}O 8.0 0 0 0\nH 1.0 0.757 0.586 0\nH 1.0 -0.757 0.586 0`).structure;
  expect(sites[1].position).toEqual([0.757, 0.586, 0]);
});

test('an x coordinate that equals the atomic number is no nuclear charge', () => {
  const { sites } = readText('2\n\nH 1.0 0 0 0.1\nH 1.74 0 0 -0.1').structure;
  expect(sites[0].position).toEqual([1, 0, 0]);
});

describe('occupancies', () => {
  const TABLE = String.raw`occupancy="_JSON {\"0\": {\"Sr\": 0.4, \"Ba\": 0.6}, \"2\": {\"O\": 0.9}}"`;
  const readSpecies = (column, pairs, ...lines) =>
    readText(
      [lines.length, `Lattice="4 0 0 0 4 0 0 0 4" Properties=species:S:1:pos:R:3:${column} ${pairs}`, ...lines].join(
        '\n',
      ),
    ).structure.sites.map(({ species }) => species.map(({ element, occupancy }) => `${element} ${occupancy}`).join());

  test('come from the table that ASE keeps from a CIF', () => {
    expect(readSpecies('spacegroup_kinds:I:1', TABLE, 'Ba 0 0 0 0', 'O 2 2 0 2')).toEqual(['Ba 0.6,Sr 0.4', 'O 0.9']);
  });

  test('in that table do not apply to an atom that was replaced', () => {
    expect(readSpecies('spacegroup_kinds:I:1', TABLE, 'La 0 0 0 0')).toEqual(['La 1']);
  });

  test('come from a column, where 0 stands for a full site', () => {
    expect(readSpecies('occupancy:R:1', '', 'Li 0 0 0 0.5', 'O 2 2 0 0.0')).toEqual(['Li 0.5', 'O 1']);
  });

  test('in a damaged table are refused with the line', () => {
    expect(() => readSpecies('spacegroup_kinds:I:1', 'occupancy="_JSON {"', 'O 0 0 0 0')).toThrow(/line 2/);
  });
});

test('a comment that mentions a lattice gives no cell', () => {
  expect(readText(WATER_XYZ.replace('water', 'lattice = 4.05 properties=none')).structure.lattice).toBeNull();
});

test('pbc sets the periodicity of each axis', () => {
  expect(readText(SLAB_EXTXYZ).structure.lattice.periodicity).toEqual([true, true, false]);
});

test.each(['"4 0 0 0 5 0 0 0 6"', '[[4, 0, 0], [0, 5, 0], [0, 0, 6]]', '4 0 0 0 5 0 0 0 6'])(
  'reads Lattice=%s',
  (value) => {
    const { structure } = readText(`1\nenergy=-1 Lattice=${value} step=3\nAl 1 2.5 4.5\n`);
    expect(structure.sites[0].position).toEqual([0.25, 0.5, 0.75].map((number) => expect.closeTo(number, 12)));
  },
);

test('Properties gives the columns in any order', () => {
  const { structure } = readText('1\nProperties=forces:R:3:move_mask:L:1:pos:R:3:Z:I:1\n9 9 9 F 1 2 3 26\n');
  expect(structure.sites).toMatchObject([{ species: [{ element: 'Fe' }], position: [1, 2, 3], isFixed: true }]);
});

test('a zero vector becomes a non-periodic axis of the extent plus 15 Å', () => {
  const { lattice } = readText('2\nLattice="3 0 0 0 3 0 0 0 0"\nPt 0 0 0\nO 0 0 2\n').structure;
  expect([lattice.vectors[2], lattice.periodicity]).toEqual([
    [0, 0, 17],
    [true, true, false],
  ]);
});

test('each frame of a trajectory of several chunks decodes with its own cell', () => {
  const createFrame = (index) =>
    `1000\nLattice="${100 + index} 0 0 0 50 0 0 0 50"\n` +
    Array.from({ length: 1000 }, (_, atom) => `Ar ${atom} ${index} -1\n`).join('');
  const { dataset } = readText(Array.from({ length: 130 }, (_, index) => createFrame(index)).join(''));
  const frames = [0, 61, 62, 129].map((index) => readFrame(dataset, index));
  expect(dataset.chunks).toHaveLength(3);
  expect(frames.map(({ cell, positions }) => [cell.vectors[0][0], ...positions.slice(-3)])).toEqual(
    [0, 61, 62, 129].map((index) => [100 + index, 999, index, -1]),
  );
});

test('a degenerate cell in a later frame is refused', () => {
  const text = '1\nLattice="4 0 0 0 4 0 0 0 4"\nAr 0 0 0\n1\nLattice="4 0 0 0 4 0 4 4 0"\nAr 0 0 0\n';
  expect(() => readText(text)).toThrow(matchError('file-degenerate-cell'));
});

test('frames with different atoms are parts to choose from, not a trajectory', () => {
  const file = readText(`${WATER_XYZ}1\nneon\nNe 0 0 0\n`, '', { partIndex: 1 });
  expect([file.dataset, file.parts.titles[1], file.structure.sites.length]).toEqual([undefined, 'neon', 1]);
});

test('text after the last frame gets a notice', () => {
  expect(listNoticeCodes(`${WATER_XYZ}1595.1 3657.0 3755.9\nInChI=1S/H2O/h1H2\n`)).toEqual(['trailing-text']);
});

test('coordinates in bohr get a notice', () => {
  expect(listNoticeCodes('3\n\nO 0 0 0.221\nH 0 1.431 -0.886\nH 0 -1.431 -0.886\n')).toEqual(['no-bonds']);
});

test('the atom types of a LAMMPS dump get a notice', () => {
  expect(listNoticeCodes('1\nAtoms. Timestep: 0\n1 0.0 0.0 0.0\n')).toEqual(['lammps-atom-types']);
});

test.each([
  ['more atoms than declared', `${WATER_XYZ}H 3.0 3.0 3.0\n`],
  ['a last frame that is cut short', WATER_XYZ + WATER_XYZ.split('\n').slice(0, 4).join('\n')],
])('%s is refused', (_, text) => {
  expect(() => readText(text)).toThrow(matchError('file-atom-count-mismatch'));
});

test('the Jmol command of a Chargemol file gives the cell', () => {
  const comment = 'jmolscript: load "" {1 1 1} spacegroup "x,y,z" unitcell [{ 4 0 0 }, { 0 5 0 }, { 0 0 6 }]';
  expect(readText(`1\n${comment}\nNa 2 0 3 0.84\n`).structure.sites[0].position).toEqual([0.5, 0, 0.5]);
});

test('the numbered types of an OVITO export get a notice', () => {
  expect(listNoticeCodes('1\nProperties=id:I:1:species:S:1:pos:R:3\n7 2 0.0 1e-05 0.0\n')).toEqual([
    'lammps-atom-types',
  ]);
});

test('VEC lines after the atoms of each frame give the periodic vectors', () => {
  const frame = '1\n\nPt 1 1 0\nVEC1 4 0 0\nVEC2 0 5 0\n';
  const { structure, dataset } = readText(frame + frame);
  expect(structure.lattice).toMatchObject({
    vectors: [
      [4, 0, 0],
      [0, 5, 0],
      [0, 0, 15],
    ],
    periodicity: [true, true, false],
  });
  expect(dataset.metadata.frameCount).toBe(2);
});

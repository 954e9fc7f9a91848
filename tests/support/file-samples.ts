// Small files in each format, written for these tests. Cells and positions are textbook values.
import { readStructureFile } from '../../src/utils/formats/read-structure-file';
import { computeComposition } from '../../src/utils/structure/composition';

export function readText(text, fileName = '', options = {}) {
  return readStructureFile(new TextEncoder().encode(text), fileName, options);
}

export function readComposition(text, options = {}) {
  return computeComposition(readText(text, '', options).structure.sites);
}

export function listNoticeCodes(text) {
  return readText(text).notices.map(({ code }) => code);
}

const CELL_TAGS = ['length_a', 'length_b', 'length_c', 'angle_alpha', 'angle_beta', 'angle_gamma'];

/** `cell` is "a b c alpha beta gamma", and `columns` names the values of each of `rows`. */
export function createCif({ name = 'sample', cell, header = '', columns = 'label fract_x fract_y fract_z', rows }) {
  return [
    `data_${name}`,
    ...cell.split(' ').map((value, index) => `_cell_${CELL_TAGS[index]} ${value}`),
    header,
    'loop_',
    ...columns.split(' ').map((column) => `_atom_site_${column}`),
    ...rows,
    '',
  ].join('\n');
}

export const ROCK_SALT_CIF = createCif({
  name: 'halite',
  cell: '5.6402(3) 5.6402(3) 5.6402(3) 90 90 90',
  header: "_chemical_formula_sum 'Cl Na'\n_symmetry_space_group_name_H-M 'F m -3 m' # a = 5.64 Å",
  rows: ['Na1 0.000 0.000 0.000', 'Cl1 0.500 0.500 0.500'],
});

export const CESIUM_CHLORIDE_CIF = createCif({
  name: 'caesium_chloride',
  cell: '4.123 4.123 4.123 90 90 90',
  header: "_symmetry_space_group_name_H-M 'P m -3 m'",
  rows: ['Cs1 0 0 0', 'Cl1 0.5 0.5 0.5'],
});

export const BRASS_CIF = createCif({
  name: 'brass',
  cell: '3.69 3.69 3.69 90 90 90',
  header: "_symmetry_space_group_name_H-M 'F m -3 m'",
  columns: 'label fract_x fract_y fract_z occupancy',
  rows: ['Zn1 0 0 0 0.3', 'Cu1 0 0 0 0.7'],
});

export const WATER_XYZ = `3
water, r = 0.958 Å
O  0.000  0.000  0.117
H  0.000  0.757 -0.469
H  0.000 -0.757 -0.469
`;

export const SLAB_EXTXYZ = `2
Lattice="2.460 0.000 0.000 -1.230 2.130 0.000 0.000 0.000 20.000" Properties=species:S:1:pos:R:3 pbc="T T F"
B  0.000  0.000  10.000
N  0.000  1.420  10.000
`;

export const FORMATE_MOL = `formate
  Sample            3D

  4  3  0  0  0  0  0  0  0  0999 V2000
    0.0000    0.0000    0.0000 C   0  0  0  0  0  0  0  0  0  0  0  0
    1.1300   -0.5400    0.0000 O   0  0  0  0  0  0  0  0  0  0  0  0
   -1.1300   -0.5400    0.0000 O   0  0  0  0  0  0  0  0  0  0  0  0
    0.0000    1.1300    0.0000 H   0  0  0  0  0  0  0  0  0  0  0  0
  1  2  2  0
  1  3  1  0
  1  4  1  0
M  CHG  1   3  -1
M  END
`;

/** (R)-bromochlorofluoromethane: Br, Cl and F run clockwise, with the wedge forward and the hydrogen behind. */
export const WEDGE_DRAWING_MOL = `bromochlorofluoromethane
  Sample            2D

  4  3  0  0  1  0  0  0  0  0999 V2000
    0.0000    0.0000    0.0000 C   0  0
    0.0000    0.8250    0.0000 Br  0  0
    0.7145   -0.4125    0.0000 Cl  0  0
   -0.7145   -0.4125    0.0000 F   0  0
  1  2  1  1
  1  3  1  0
  1  4  1  0
M  END
`;

export const GLYCINE_PDB = `TITLE     Glycine backbone
CRYST1   15.100   11.970    5.460  90.00 111.70  90.00 P 1 21 1      2
ATOM      1  N   GLY A   1       1.200   1.080   3.770  1.00  0.00           N
ATOM      2  CA  GLY A   1       0.760   1.740   2.520  1.00  0.00           C
ATOM      3  C   GLY A   1       1.580   1.290   1.310  1.00  0.00           C
ATOM      4  O   GLY A   1       2.740   0.910   1.460  1.00  0.00           O
END
`;

export const SILICON_CARBIDE_POSCAR = `3C-SiC
4.360
0.000 0.500 0.500
0.500 0.000 0.500
0.500 0.500 0.000
Si C
1 1
Selective dynamics
Direct
0.000 0.000 0.000 F F F
0.250 0.250 0.250 T T T
`;

export const SAMPLE_FILES = {
  cif: ROCK_SALT_CIF,
  xyz: WATER_XYZ,
  extxyz: SLAB_EXTXYZ,
  mol: FORMATE_MOL,
  pdb: GLYCINE_PDB,
  poscar: SILICON_CARBIDE_POSCAR,
};

import { matchError } from '../../../../tests/support/error-matcher';
import {
  BRASS_CIF,
  CESIUM_CHLORIDE_CIF,
  createCif,
  listNoticeCodes,
  readComposition,
  readText,
  ROCK_SALT_CIF,
} from '../../../../tests/support/file-samples';
import { getSetting } from '../../symmetry/space-groups';

const MONOCLINIC_CELL = '7 8 9 90 100 90';
const GENERAL_ROW = 'C1 0.11 0.23 0.37';

function createGeneralCif(header, cell = MONOCLINIC_CELL) {
  return createCif({ cell, header, rows: [GENERAL_ROW] });
}

function readSetting(text) {
  return getSetting(readText(text).structure.lattice.hallNumber).hmSetting;
}

function readElements(labels, header = '') {
  const rows = labels.map((label, index) => `${label} ${index / 10} 0 0`);
  return readText(createCif({ cell: '30 9 9 90 90 90', header, rows })).structure.sites.map(
    ({ species }) => species[0].element,
  );
}

describe('symmetry', () => {
  test('rock salt has four formula units', () => {
    expect(readComposition(ROCK_SALT_CIF)).toEqual({ Na: 4, Cl: 4 });
  });

  test.each([
    ['quoted', "'x, y, z'\n'1/2-x, 1/2+y, 1/2-z'\n'-x, -y, -z'\n'1/2+x, 1/2-y, 1/2+z'"],
    ['unquoted with spaces', 'x, y, z\n1/2-x, 1/2+y, 1/2-z\n-x, -y, -z\n1/2+x, 1/2-y, 1/2+z'],
    ['decimal, with the identity last', '-X+.5,+Y+.5,-Z+.5\n-X,-Y,-Z\n+X-.5,-Y-.5,+Z-.5\n+X,+Y,+Z'],
  ])('operations that are %s give their setting', (_, operations) => {
    expect(readSetting(createGeneralCif(`loop_\n_symmetry_equiv_pos_as_xyz\n${operations}`))).toBe('P 1 21/n 1');
  });

  test('the operations of a magnetic CIF are combined with its centering', () => {
    const header = `loop_\n_space_group_symop_magn_operation.xyz\nx,y,z,+1\n-x,-y,-z,-1
loop_\n_space_group_symop_magn_centering.xyz\nx,y,z,+1\nx,y,z+1/2,-1`;
    expect(readComposition(createGeneralCif(header))).toEqual({ C: 4 });
  });

  test('operations take precedence over the symbol, with a notice if they are fewer', () => {
    const text = createGeneralCif("_space_group_name_H-M_alt 'P 21/c'\nloop_\n_space_group_symop_operation_xyz\nx,y,z");
    expect([readComposition(text), listNoticeCodes(text)]).toEqual([{ C: 1 }, ['incomplete-operations']]);
  });

  test('the Hall symbol takes precedence over the Hermann–Mauguin symbol', () => {
    const header = "_space_group_name_H-M_alt 'P 21/c'\n_space_group_name_Hall '-P 2yn'";
    expect(readSetting(createGeneralCif(header))).toBe('P 1 21/n 1');
  });

  test('an unreadable change of basis in the Hall symbol leaves the choice to the Hermann–Mauguin symbol', () => {
    const header = "_space_group_name_H-M_alt 'P 21/n'\n_space_group_name_Hall '-P 2ybc (a-c,b,c)'";
    expect(readSetting(createGeneralCif(header))).toBe('P 1 21/n 1');
  });

  test.each([
    ['P 21/a', MONOCLINIC_CELL, 'P 1 21/a 1'],
    ['P 21/a', '7 8 9 90 90 100', 'P 1 1 21/a'],
    ['R -3 c', '7 7 17 90 90 120', 'R -3 c:H'],
    ['R -3 c', '7 7 7 55 55 55', 'R -3 c:R'],
  ])('the unquoted symbol %s in the cell %s is %s', (symbol, cell, expected) => {
    expect(readSetting(createGeneralCif(`_symmetry_space_group_name_H-M ${symbol}`, cell))).toBe(expected);
  });

  test('a centered triclinic cell has four general positions', () => {
    expect(readComposition(createGeneralCif("_symmetry_space_group_name_H-M 'C -1'"))).toEqual({ C: 4 });
  });

  test('a number alone gives the standard setting and a notice', () => {
    const text = createGeneralCif('_space_group_IT_number 14');
    expect([readSetting(text), listNoticeCodes(text)]).toEqual(['P 1 21/c 1', ['setting-assumed']]);
  });

  test('an unknown symbol is refused, not read as P1', () => {
    expect(() => readText(createGeneralCif("_symmetry_space_group_name_H-M 'P 7'"))).toThrow(
      matchError('file-unknown-space-group'),
    );
  });
});

describe('origin choice', () => {
  const header = "_symmetry_space_group_name_H-M 'F d -3 m'";

  test.each([
    [1, ['Mg 0 0 0', 'Al 0.625 0.625 0.625', 'O 0.3873 0.3873 0.3873']],
    [2, ['Mg 0.125 0.125 0.125', 'Al 0.5 0.5 0.5', 'O 0.2623 0.2623 0.2623']],
  ])('the formula of spinel selects origin %i', (choice, rows) => {
    const text = createCif({
      cell: '8.08 8.08 8.08 90 90 90',
      header: `${header}\n_chemical_formula_sum 'Al2 Mg O4'`,
      rows,
    });
    expect([readSetting(text), listNoticeCodes(text)]).toEqual([`F d -3 m:${choice}`, []]);
  });

  test('a multiplicity selects the origin', () => {
    const columns = 'label symmetry_multiplicity fract_x fract_y fract_z';
    const text = createCif({ cell: '9 9 9 90 90 90', header, columns, rows: ['Si 8 0 0 0'] });
    expect([readComposition(text), listNoticeCodes(text)]).toEqual([{ Si: 8 }, []]);
  });

  test.each(['0 0 0', '0.125 0.125 0.125'])('silicon at %s is diamond by its distances, with a notice', (position) => {
    const text = createCif({ cell: '5.431 5.431 5.431 90 90 90', header, rows: [`Si ${position}`] });
    expect([readComposition(text), listNoticeCodes(text)]).toEqual([{ Si: 8 }, ['ambiguous-origin']]);
  });
});

describe('atoms', () => {
  test('species on one position share a site, the main one first', () => {
    expect(readText(BRASS_CIF).structure.sites.map(({ species }) => species)).toEqual(
      Array(4).fill([
        { element: 'Cu', occupancy: 0.7 },
        { element: 'Zn', occupancy: 0.3 },
      ]),
    );
  });

  test('two charge states of one element add up', () => {
    expect(readComposition(BRASS_CIF.replace('Zn1', 'Cu2'))).toEqual({ Cu: 4 });
  });

  test('symmetry-equivalent atoms that are listed again count once', () => {
    expect(readComposition(`${BRASS_CIF}Zn2 0.5 0.5 0 0.3\nCu2 0.5 0.5 0 0.7\n`)).toEqual(readComposition(BRASS_CIF));
  });

  test('a rounded special position keeps its multiplicity', () => {
    const header = "_symmetry_space_group_name_H-M 'P 63/m m c'";
    const text = createCif({ cell: '3.21 3.21 5.21 90 90 120', header, rows: ['Mg 0.333 0.667 1/4'] });
    expect(readComposition(text)).toEqual({ Mg: 2 });
  });

  test('labels give the elements', () => {
    const labels = ['Ca1', 'CA2', 'AlT', 'Wat3', 'O-H1', 'Ow2', 'D1', 'H12A'];
    expect(readElements(labels)).toEqual(['Ca', 'C', 'Al', 'O', 'O', 'O', 'H', 'H']);
  });

  test('the formula decides between a one-letter and a two-letter label', () => {
    expect(readElements(['HO1', 'CO1'], "_chemical_formula_sum 'CO H'")).toEqual(['H', 'Co']);
  });

  test('atoms without coordinates are left out, with a notice', () => {
    expect(listNoticeCodes(`${ROCK_SALT_CIF}H1 ? ? ?\n`)).toEqual(['atoms-skipped']);
  });

  test('a file that is cut off between rows gets a notice', () => {
    expect(listNoticeCodes(ROCK_SALT_CIF.replace(/Cl1.*/, ''))).toEqual(['elements-missing']);
  });
});

describe('syntax', () => {
  test('tags inside a text field or a string are text', () => {
    const extra = "_title\n;\n_cell_length_a 99\nloop_\n;\n_author 'O'Neil, _cell_length_a #1'\n";
    expect(readText(ROCK_SALT_CIF + extra).structure).toEqual(readText(ROCK_SALT_CIF).structure);
  });

  test('blocks with atoms are the parts of a file', () => {
    const text = `data_global\n_journal_year 1990\n${ROCK_SALT_CIF}${CESIUM_CHLORIDE_CIF}`;
    expect([readText(text).parts.titles.length, readComposition(text, { partIndex: 1 })]).toEqual([
      2,
      { Cs: 1, Cl: 1 },
    ]);
  });

  test('a short row is refused with its line', () => {
    expect(() => readText(ROCK_SALT_CIF.replace('Na1 0.000', 'Na1'))).toThrow(
      matchError('file-incomplete-row', { line: 15 }),
    );
  });
});

describe('macromolecular CIF', () => {
  const columns = [
    'type_symbol',
    'label_atom_id',
    'label_alt_id',
    'label_comp_id',
    'auth_seq_id',
    'Cartn_x',
    'Cartn_y',
    'Cartn_z',
    'pdbx_PDB_model_num',
  ];
  const text = `data_1ABC\n_cell.length_a 10\n_cell.length_b 20\n_cell.length_c 30
_symmetry.space_group_name_H-M 'P 21 21 21'\nloop_\n${columns.map((name) => `_atom_site.${name}`).join('\n')}
C CA . SER 1 1 2 3 1\nO OG A SER 1 2 2 3 1\nO OG B SER 1 1 3 3 1\nN N . SER 1 4 4 4 2\n`;

  test('the first model and conformation are expanded', () => {
    expect(readComposition(text)).toEqual({ C: 4, O: 4 });
  });

  test('another model can be chosen', () => {
    expect(readComposition(text, { partIndex: 1 })).toEqual({ N: 4 });
  });

  test('a ligand definition is a molecule', () => {
    const names = ['atom_id', 'type_symbol', 'model_Cartn_x', 'model_Cartn_y', 'model_Cartn_z'];
    const ligand = `data_OXY\nloop_\n${names.map((name) => `_chem_comp_atom.${name}`).join('\n')}\nO1 O 0 0 0\nO2 O 1.21 0 0\n`;
    expect(readText(ligand).structure).toMatchObject({ lattice: null, bonds: [{ order: 2 }] });
  });
});

describe('a dot as a coordinate', () => {
  const createPerovskite = (rows) => `data_a\n_cell_length_a 4\n_cell_length_b 4\n_cell_length_c 4
_symmetry_space_group_name_H-M 'P m -3 m'\nloop_\n_atom_site_label\n_atom_site_Wyckoff_symbol
_atom_site_fract_x\n_atom_site_fract_y\n_atom_site_fract_z\nSr1 b .5 .5 .5\n${rows}\n`;

  test('is zero, as ICSD writes it', () => {
    expect(readComposition(createPerovskite('Ti1 a . . .\nO1 d .5 . .'))).toEqual({ Sr: 1, Ti: 1, O: 3 });
  });

  test('leaves out an atom that has no coordinate and no Wyckoff letter', () => {
    expect(readComposition(createPerovskite('H1 . . . .\nH2 a ? ? ?'))).toEqual({ Sr: 1 });
  });
});

test.each([
  ['Cs Cl', []],
  ['Cs Cl3', ['formula-mismatch']],
])('one caesium and one chlorine with the formula %s get the notices %j', (formula, expectedCodes) => {
  const header = `_chemical_formula_sum '${formula}'\n_space_group_IT_number 221`;
  const rows = ['Cs1 0 0 0', 'Cl1 0.5 0.5 0.5'];
  expect(listNoticeCodes(createCif({ cell: '4 4 4 90 90 90', header, rows }))).toEqual(expectedCodes);
});

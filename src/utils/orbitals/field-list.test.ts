import { createMoleculeFromRows } from '../../../tests/support/orbital-fixtures';
import { listFields, matchesStructure } from './field-list';

/** Each level is [energyEv, occupation, spin]. */
function listLevels(levels) {
  return listFields({
    source: 'molden',
    levels: levels.map(([energyEv, occupation, spin = 'alpha']) => ({ energyEv, occupation, spin, symmetry: '' })),
  });
}

function getInitialFieldIndex({ rows, initialRowIndex }) {
  return rows[initialRowIndex].fieldIndex;
}

describe('the orbital list', () => {
  const levelsBySymmetry = [
    [-30, 2],
    [5, 0],
    [-10, 2],
    [2, 0],
  ];

  test('orders by energy a file that is grouped by symmetry', () => {
    expect(listLevels(levelsBySymmetry).rows.map(({ number, name, fieldIndex }) => [number, name, fieldIndex])).toEqual(
      [
        [4, 'LUMO+1', 1],
        [3, 'LUMO', 3],
        [2, 'HOMO', 2],
        [1, 'HOMO−1', 0],
      ],
    );
  });

  test('opens on the HOMO', () => expect(getInitialFieldIndex(listLevels(levelsBySymmetry))).toBe(2));

  test('numbers and names each spin by itself', () => {
    const { rows } = listLevels([
      [-12, 1],
      [-9, 1],
      [-11, 1, 'beta'],
      [1, 0, 'beta'],
    ]);
    expect(rows.map(({ number, name, level }) => `${number} ${name} ${level.spin}`)).toEqual([
      '2 LUMO beta',
      '2 HOMO alpha',
      '1 HOMO beta',
      '1 HOMO−1 alpha',
    ]);
  });

  test('opens natural orbitals on the last one that is strongly occupied', () => {
    expect(getInitialFieldIndex(listLevels([0.02, 1.99, 1.96, 0.03].map((occupation) => [0, occupation])))).toBe(2);
  });

  test.each([
    [['1a', '2a'], false],
    [['1.1', '2.1'], false],
    [['1.1', '1.2'], true],
    [['A1', 'B2'], true],
  ])('shows the symmetry labels %j only if they differ in symmetry', (labels, hasSymmetry) => {
    const levels = labels.map((symmetry) => ({ energyEv: 0, occupation: 2, spin: 'alpha', symmetry }));
    expect(listFields({ source: 'molden', levels })).toMatchObject({ hasSymmetry });
  });

  test('names no HOMO in a file without occupations', () => {
    expect(listLevels([[-1, 0]]).rows[0].name).toBe('Orbital');
  });
});

describe('comparing the data with the project', () => {
  const molecule = createMoleculeFromRows([['O', 0, 0, 0]]);
  const anion = { ...molecule, sites: [{ ...molecule.sites[0], charge: -1 }] };

  test.each([
    ['a moved atom', [['O', 0, 0, 0.01]]],
    ['another element', [['S', 0, 0, 0]]],
    ['a deleted atom', []],
  ])('notices %s', (_, atoms) => {
    expect(matchesStructure({ source: 'molden', molecule }, createMoleculeFromRows(atoms))).toBe(false);
  });

  test('notices a new charge only for calculated orbitals', () => {
    expect(['huckel', 'molden'].map((source) => matchesStructure({ source, molecule }, anion))).toEqual([false, true]);
  });
});

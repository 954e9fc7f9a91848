import { readFileSync } from 'node:fs';

import Papa from 'papaparse';

import {
  displaceRandomly,
  listAnglesAt,
  listBondedSites,
  relaxStructure,
} from '../../tests/support/force-field-fixtures';
import { joinStereoLabels } from '../../tests/support/stereo-labels';
import { readMolecule } from '../utils/formats/mol/read-mol';
import { LIBRARY_CATEGORIES } from '../utils/molecule/library';
import { computeComposition, formatHillFormula } from '../utils/structure/composition';
import { loadMoleculeLibrary } from './molecule-library';

const LIBRARY = loadMoleculeLibrary();
const openMolecule = (name) => readMolecule(LIBRARY.find((molecule) => molecule.name === name).molfile);

/** Each shape's angles in degrees, as [angle, count], and the molecules that have it. */
const VSEPR_SHAPES = [
  {
    angles: [[180, 1]],
    names: ['Beryllium chloride', 'Carbon dioxide', 'Hydrogen cyanide', 'Xenon difluoride', 'Triiodide ion'],
  },
  { angles: [[120, 3]], names: ['Boron trifluoride', 'Sulfur trioxide', 'Nitrate ion', 'Carbonate ion'] },
  { angles: [[119, 1]], names: ['Sulfur dioxide', 'Ozone'] },
  { angles: [[109.5, 6]], names: ['Methane', 'Ammonium ion', 'Silane', 'Sulfate ion'] },
  { angles: [[107, 3]], names: ['Ammonia', 'Nitrogen trifluoride'] },
  { angles: [[104.5, 1]], names: ['Water', 'Oxygen difluoride'] },
  {
    angles: [
      [90, 6],
      [120, 3],
      [180, 1],
    ],
    names: ['Phosphorus pentachloride', 'Phosphorus pentafluoride'],
  },
  {
    angles: [
      [90, 4],
      [120, 1],
      [180, 1],
    ],
    names: ['Sulfur tetrafluoride'],
  },
  {
    angles: [
      [90, 2],
      [180, 1],
    ],
    names: ['Chlorine trifluoride'],
  },
  {
    angles: [
      [90, 12],
      [180, 3],
    ],
    names: ['Sulfur hexafluoride'],
  },
  {
    angles: [
      [90, 8],
      [180, 2],
    ],
    names: ['Bromine pentafluoride', 'Xenon oxytetrafluoride'],
  },
  {
    angles: [
      [90, 4],
      [180, 2],
    ],
    names: ['Xenon tetrafluoride'],
  },
  {
    angles: [
      [72, 5],
      [90, 10],
      [144, 5],
      [180, 1],
    ],
    names: ['Iodine heptafluoride'],
  },
];

test('has at least 150 molecules, each with a name of its own', () => {
  expect(LIBRARY.length).toBeGreaterThanOrEqual(150);
  expect(new Set(LIBRARY.map(({ name }) => name)).size).toBe(LIBRARY.length);
});

test('has molecules in every category', () => {
  expect(new Set(LIBRARY.map(({ category }) => category))).toEqual(new Set(LIBRARY_CATEGORIES));
});

test('was built from the current source list', () => {
  const { data } = Papa.parse(readFileSync('scripts/molecule-library.csv', 'utf8'), {
    header: true,
    skipEmptyLines: true,
  });
  expect(LIBRARY).toMatchObject(data);
});

test('every structure has its stated formula', () => {
  const formulas = LIBRARY.map(({ molfile }) => formatHillFormula(computeComposition(readMolecule(molfile).sites)));
  expect(formulas).toEqual(LIBRARY.map(({ formula }) => formula));
});

test('every structure is at a minimum of the force field', () => {
  const unrelaxed = LIBRARY.filter(({ molfile }) => {
    const { energies, frame } = relaxStructure(readMolecule(molfile));
    return energies[0] - frame.energy > 0.05;
  });
  expect(unrelaxed.map(({ name }) => name)).toEqual([]);
});

test.each(LIBRARY.filter(({ category }) => category === 'VSEPR shapes').map(({ name }) => name))(
  '%s keeps its VSEPR shape within 5° when it is displaced and optimised',
  (name) => {
    const { structure } = relaxStructure(displaceRandomly(openMolecule(name), 0.1));
    const center = structure.sites.findIndex((_, index) => listBondedSites(structure, index).length > 1);
    const expectedAngles = VSEPR_SHAPES.find(({ names }) => names.includes(name)).angles.flatMap(([degrees, count]) =>
      Array(count).fill(degrees),
    );
    const errors = listAnglesAt(structure, center).map((degrees, index) => Math.abs(degrees - expectedAngles[index]));
    expect(errors).toHaveLength(expectedAngles.length);
    expect(Math.max(...errors)).toBeLessThan(5);
  },
);

test('the L-amino acids are S, apart from cysteine and the second centre of threonine', () => {
  const names = LIBRARY.filter(({ category, name }) => category === 'Amino acids' && name !== 'Glycine').map(
    ({ name }) => name,
  );
  const exceptions = names
    .map((name) => [name, joinStereoLabels(openMolecule(name))])
    .filter(([, labels]) => labels.includes('R') || labels === '');
  expect(exceptions).toEqual([
    ['L-Threonine', 'RS'],
    ['L-Cysteine', 'R'],
  ]);
});

// From the systematic names, in the order of the SMILES.
test.each([
  ['D-Glyceraldehyde', 'R'],
  ['α-D-Glucose', 'RSSRS'],
  ['β-D-Glucose', 'RSSRR'],
  ['(S)-Ibuprofen', 'S'],
  ['(R)-Limonene', 'R'],
  ['(−)-Menthol', 'RSR'],
  ['Nicotine', 'S'],
  ['Penicillin G', 'SRR'],
])('%s is %s', (name, expectedLabels) => {
  expect(joinStereoLabels(openMolecule(name))).toBe(expectedLabels);
});

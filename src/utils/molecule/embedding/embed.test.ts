import { joinStereoLabels } from '../../../../tests/support/stereo-labels';
import { Molecule } from 'openchemlib';

import {
  computeEnergy,
  getPosition,
  listAnglesAt,
  listBondedSites,
  measureAngle,
  measureDihedral,
  measureDistance,
} from '../../../../tests/support/force-field-fixtures';
import { computeDeterminant } from '../../geometry/matrix';
import {
  computeCentroid,
  computeDistance,
  computeLength,
  RADIANS_PER_DEGREE,
  subtractVectors,
} from '../../geometry/vector';
import { embedMolfile, embedSmiles } from './embed';

const FULLERENE =
  'C12=C3C4=C5C6=C1C7=C8C9=C1C%10=C%11C(=C29)C3=C2C3=C4C4=C5C5=C9C6=C7C6=C7C8=C1C1=C8C%10=C%10C%11=C2C2=C3C3=C4C4=C5C5=C%11C%12=C(C6=C95)C7=C1C1=C%12C5=C%11C4=C3C3=C5C(=C81)C%10=C23';
const CHOLESTEROL = 'C[C@H](CCCC(C)C)[C@H]1CC[C@@H]2[C@@]1(CC[C@H]3[C@H]2CC=C4[C@@]3(CC[C@@H](C4)O)C)C';

const listRingDihedrals = (structure, ring) =>
  ring.map((_, start) =>
    measureDihedral(
      structure,
      [0, 1, 2, 3].map((offset) => ring[(start + offset) % ring.length]),
    ),
  );
const isChair = (structure, ring) =>
  listRingDihedrals(structure, ring).every((degrees, index, all) => degrees * all[(index + 1) % 6] < -(35 ** 2));

/** `atoms` holds [symbol, x, y], and `bonds` holds [first, second, order, stereo] with indices from 1. */
function writeDrawing(atoms, bonds) {
  const padColumns = (values, width) => values.map((value) => String(value).padStart(width)).join('');
  return [
    '\n  Test              2D\n',
    `${padColumns([atoms.length, bonds.length, 0, 0, 0, 0, 0, 0, 0, 0, 999], 3)} V2000`,
    ...atoms.map(
      ([symbol, x, y]) =>
        `${padColumns(
          [x, y, 0].map((value) => value.toFixed(4)),
          10,
        )} ${symbol.padEnd(3)} 0  0`,
    ),
    ...bonds.map((bond) => padColumns(bond, 3)),
    'M  END\n',
  ].join('\n');
}

test('keeps the order of the written atoms and appends the hydrogens', () => {
  expect(
    embedSmiles('OC[NH3+]')
      .sites.map((site) => site.species[0].element)
      .join(''),
  ).toBe('OCNHHHHHH');
});

test('keeps formal charges', () => {
  expect(
    embedSmiles('[NH3+]CC(=O)[O-]')
      .sites.slice(0, 5)
      .map((site) => site.charge),
  ).toEqual([1, 0, 0, 0, -1]);
});

test('gives the same structure every time', () => {
  expect(embedSmiles('CCCCO')).toEqual(embedSmiles('CCCCO'));
});

describe('stereochemistry', () => {
  // The descriptors are those of the compounds' systematic names, in the order of the SMILES.
  test.each([
    ['L-alanine', 'N[C@@H](C)C(=O)O', 'S'],
    ['D-alanine', 'N[C@H](C)C(=O)O', 'R'],
    ['L-alanine with a written hydrogen', 'N[C@@]([H])(C)C(=O)O', 'S'],
    ['(S)-methyl phenyl sulfoxide', 'C[S@](=O)c1ccccc1', 'S'],
    ['cholesterol', CHOLESTEROL, 'RRSRSSRS'],
    ['morphine', 'CN1CC[C@]23[C@@H]4[C@H]1CC5=C2C(=C(C=C5)O)O[C@H]3[C@H](C=C4)O', 'SRRRS'],
  ])('keeps the centers of %s', (_, smiles, expectedLabels) => {
    expect(joinStereoLabels(embedSmiles(smiles))).toBe(expectedLabels);
  });

  test.each([
    ['E', 'C/C=C/C', 180],
    ['Z', 'C/C=C\\C', 0],
    ['Z with a written hydrogen', '[H]/N=C\\C', 0],
    ['E in cyclooctene, which twists it', 'C1/C=C/CCCCC1', 136],
  ])('keeps a double bond that is %s', (_, smiles, expectedDegrees) => {
    expect(Math.abs(Math.abs(measureDihedral(embedSmiles(smiles), [0, 1, 2, 3])) - expectedDegrees)).toBeLessThan(10);
  });

  // OpenSMILES: seen from the first substituent, the other three run counterclockwise for @.
  test.each([
    ['NC(Br)=[C@]=C(O)C', -1],
    ['NC(Br)=[C@@]=C(O)C', 1],
  ])('keeps the axis of the allene %s', (smiles, expectedSign) => {
    const structure = embedSmiles(smiles);
    const edges = [2, 5, 6].map((index) => subtractVectors(getPosition(structure, index), getPosition(structure, 0)));
    expect(Math.sign(computeDeterminant(edges))).toBe(expectedSign);
  });

  test.each([
    ['wedge', 1, 'R'],
    ['hash', 6, 'S'],
  ])('reads a %s in a drawing of butan-2-ol', (_, stereo, expectedLabel) => {
    const atoms = [
      ['C', 0, 0],
      ['O', 0, 1.5],
      ['C', 1.3, -0.75],
      ['C', 2.6, 0],
      ['C', -1.3, -0.75],
    ];
    const bonds = [
      [1, 2, 1, stereo],
      [1, 3, 1, 0],
      [3, 4, 1, 0],
      [1, 5, 1, 0],
    ];
    expect(joinStereoLabels(embedMolfile(writeDrawing(atoms, bonds)))).toBe(expectedLabel);
  });

  test.each([
    ['an alkene', 'C', 'C'],
    ['an imine', 'N', 'H'],
  ])('reads %s that is drawn cis', (_, third, fourth) => {
    const atoms = [
      ['C', -0.75, 1.3],
      ['C', 0, 0],
      [third, 1.5, 0],
      [fourth, 2.25, 1.3],
    ];
    const structure = embedMolfile(
      writeDrawing(atoms, [
        [1, 2, 1, 0],
        [2, 3, 2, 0],
        [3, 4, 1, 0],
      ]),
    );
    expect(Math.abs(measureDihedral(structure, [0, 1, 2, 3]))).toBeLessThan(10);
  });

  test('refuses a configuration that no structure can have', () => {
    expect(() => embedSmiles('[C@H]1([C@@]2(CC[C@H](C2(C)C)C1)C)OC')).toThrow('no conformer');
  });

  test.each([
    ['tropine', 'CN1[C@H]2CC[C@H]1C[C@@H](O)C2'],
    ['8-oxabicyclo[3.2.1]octan-3-one', 'O=C1C[C@H]2CC[C@H](C1)O2'],
  ])('refuses %s with one bridgehead turned inwards', (_, smiles) => {
    expect(() => embedSmiles(smiles)).toThrow('no conformer');
  });
});

describe('conformations', () => {
  test.each([
    ['cyclohexane', 'C1CCCCC1', [0, 1, 2, 3, 4, 5]],
    ['cyclohexanone', 'C1CCCCC1=O', [0, 1, 2, 3, 4, 5]],
    ['β-D-glucose', 'OC[C@H]1O[C@@H](O)[C@H](O)[C@@H](O)[C@@H]1O', [2, 3, 4, 6, 8, 10]],
    ['ring A of cholesterol', CHOLESTEROL, [19, 20, 21, 22, 23, 24]],
    ['ring C of cholesterol', CHOLESTEROL, [11, 12, 13, 14, 15, 16]],
  ])('%s is a chair', (_, smiles, ring) => {
    expect(isChair(embedSmiles(smiles), ring)).toBe(true);
  });

  test('a tert-butyl group is equatorial', () => {
    expect(Math.abs(measureDihedral(embedSmiles('CC(C)(C)C1CCCCC1'), [1, 4, 5, 6]))).toBeGreaterThan(160);
  });

  test.each([
    ['allene', 'C=C=C', [3, 0, 2, 5], 1],
    ['butatriene', 'C=C=C=C', [4, 0, 3, 6], 0],
  ])('the ends of %s are twisted as its π bonds require', (_, smiles, atoms, expectedSine) => {
    const radians = measureDihedral(embedSmiles(smiles), atoms) * RADIANS_PER_DEGREE;
    expect(Math.abs(Math.sin(radians))).toBeCloseTo(expectedSine, 2);
  });

  test('a secondary amide is trans', () => {
    expect(Math.abs(measureDihedral(embedSmiles('CC(=O)NC'), [0, 1, 3, 4]))).toBeGreaterThan(170);
  });

  test('the four nitrogen atoms of porphine point inward', () => {
    const { sites } = embedSmiles('C1=CC2=CC3=CC=C(N3)C=C4C=CC(=N4)C=C5C=CC(=CC1=N2)N5');
    const radii = sites.filter((site) => site.species[0].element === 'N').map((site) => computeLength(site.position));
    expect(Math.max(...radii)).toBeLessThan(2.2);
  });

  test('S8 is a crown', () => {
    const dihedrals = listRingDihedrals(embedSmiles('S1SSSSSSS1'), [0, 1, 2, 3, 4, 5, 6, 7]);
    expect(dihedrals.every((degrees, index) => degrees * dihedrals[(index + 1) % 8] < -(80 ** 2))).toBe(true);
  });

  test('C60 is a sphere of radius 3.5 Å', () => {
    const positions = embedSmiles(FULLERENE).sites.map((site) => site.position);
    const radii = positions.map((position) => computeDistance(position, computeCentroid(positions)));
    expect([Math.min(...radii).toFixed(1), Math.max(...radii).toFixed(1)]).toEqual(['3.5', '3.5']);
  });

  test('a 30-membered ring has less than 1.5 kcal/mol of strain for each carbon', () => {
    expect(computeEnergy(embedSmiles(`C1${'C'.repeat(28)}C1`))).toBeLessThan(45);
  });
});

describe('salts and metals', () => {
  test('a counter-ion sits beside the charged group', () => {
    const structure = embedSmiles('CCCCCC(=O)[O-].[Na+]');
    expect(measureDistance(structure, 7, 8)).toBeGreaterThan(2.5);
    expect(measureDistance(structure, 7, 8)).toBeLessThan(4);
  });

  test.each([
    ['a salt', '[Fe+2].[cH-]1cccc1.[cH-]1cccc1'],
    ['ten bonds', '[Fe]12345678([CH]9[CH]1[CH]2[CH]3[CH]94)[CH]1[CH]5[CH]6[CH]7[CH]18'],
  ])('ferrocene written as %s is a sandwich with Fe–C near 2.06 Å', (_, smiles) => {
    const structure = embedSmiles(smiles);
    const carbons = listBondedSites(structure, 0);
    expect(carbons.map((carbon) => measureDistance(structure, 0, carbon).toFixed(1))).toEqual(Array(10).fill('2.1'));
    const [upper, lower] = [1, 6].map((start) =>
      computeCentroid([0, 1, 2, 3, 4].map((offset) => getPosition(structure, start + offset))),
    );
    expect(computeDistance(upper, lower)).toBeCloseTo(3.3, 0);
  });

  test('a platinum(II) complex is square planar', () => {
    const angles = listAnglesAt(embedSmiles('[Pt](Cl)(Cl)([NH3])[NH3]'), 0);
    expect(angles.map((degrees) => 10 * Math.round(degrees / 10))).toEqual([90, 90, 90, 90, 180, 180]);
  });

  test('the two ends of a chelate are cis', () => {
    expect(measureAngle(embedSmiles('[Co]1(Cl)(Cl)(Cl)(Cl)[NH2]CC[NH2]1'), 5, 0, 8)).toBeLessThan(100);
  });

  test('zinc lies in the plane of a porphyrin', () => {
    const structure = embedSmiles('[Zn]123N4C5=CC=C4C=C4C=CC(=[N+]14)C=C1C=CC(N21)=CC1=[N+]3C(=C5)C=C1');
    expect(listAnglesAt(structure, 0)[4]).toBeGreaterThan(175);
  });

  test('the fluorine atoms of a phosphorane take the axial positions', () => {
    expect(measureAngle(embedSmiles('P(C)(F)(C)(F)C'), 2, 0, 4)).toBeGreaterThan(175);
  });
});

test('refuses a molecule of more than 500 atoms', () => {
  expect(() => embedSmiles('C'.repeat(167))).toThrow('atom count 503 exceeds');
});

test('refuses a molfile without atoms', () => {
  expect(() => embedMolfile(new Molecule(0, 0).toMolfile())).toThrow('no readable atoms');
});

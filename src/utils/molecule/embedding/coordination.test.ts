import { getPosition, measureAngle } from '../../../../tests/support/force-field-fixtures';
import { computeDeterminant } from '../../geometry/matrix';
import { subtractVectors } from '../../geometry/vector';
import { embedSmiles } from './embed';

const listTransPairs = (structure, center, ligands) =>
  ligands.flatMap((first) =>
    ligands
      .filter((second) => second > first && measureAngle(structure, first, center, second) > 160)
      .map((second) => `${first}-${second}`),
  );

// RDKit assigns each of these classes to the structure that it gives.
test.each([
  ['cisplatin', '[NH3][Pt@SP1]([NH3])(Cl)Cl', [0, 2, 3, 4], ['0-3', '2-4']],
  ['transplatin', '[NH3][Pt@SP2]([NH3])(Cl)Cl', [0, 2, 3, 4], ['0-2', '3-4']],
  ['transplatin with dative bonds', 'N->[Pt@SP2](<-N)(Cl)Cl', [0, 2, 3, 4], ['0-2', '3-4']],
  ['a bipyramid', 'F[As@TB17](Cl)(Br)(I)O', [0, 2, 3, 4, 5], ['4-5']],
  ['an octahedron', 'F[Co@OH8](Cl)(Br)(I)(O)S', [0, 2, 3, 4, 5, 6], ['0-6', '2-3', '4-5']],
  ['ligands that close rings', 'Cl[Co@OH1]12(Cl)(NCCN1)NCCN2', [0, 2, 3, 6, 7, 10], ['0-7', '2-6', '3-10']],
])('%s has the stated ligands trans', (_, smiles, ligands, expectedPairs) => {
  expect(listTransPairs(embedSmiles(smiles), 1, ligands)).toEqual(expectedPairs);
});

test.each([
  ['OH1', 1],
  ['OH2', -1],
])('class %s sets the handedness', (name, expectedSign) => {
  const structure = embedSmiles(`F[Co@${name}](Cl)(Br)(I)(O)S`);
  const bonds = [0, 2, 3].map((atom) => subtractVectors(getPosition(structure, atom), getPosition(structure, 1)));
  expect(Math.sign(computeDeterminant(bonds))).toBe(expectedSign);
});

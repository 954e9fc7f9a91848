import { searchIsomers } from './isomers';
import { parseFormula } from './parse-formula';

const searchFormula = (text) => searchIsomers(parseFormula(text)[0]);

// Counts of constitutional isomers, from an exhaustive enumeration with RDKit's canonical SMILES.
test.each([
  ['CH4', 1],
  ['C4H10', 2],
  ['C6H14', 5],
  ['C7H16', 9],
  ['C8H18', 18],
  ['C9H20', 35],
  ['C10H22', 75],
  ['C5H11Cl', 8],
  ['C6H13Br', 17],
  ['C3H6Cl2', 4],
  ['C4H10O', 7],
  ['C5H12O', 14],
  ['C3H6O', 9],
  ['C4H8O', 26],
  ['C4H11N', 8],
  ['C5H10', 10],
  ['C6H12', 25],
  ['C4H4', 11],
  ['C6H10', 77],
  ['C6H6', 217],
])('finds all of the isomers of %s: %i', (formula, expectedCount) => {
  const { graphs, isComplete } = searchFormula(formula);
  expect({ count: graphs.length, isComplete }).toEqual({ count: expectedCount, isComplete: true });
});

test.each(['C2H7', 'C2H8', 'C2', 'C3H6N', 'F3', 'C2H6Fe'])('finds no isomer of %s', (formula) => {
  expect(searchFormula(formula)).toEqual({ graphs: [], isComplete: true });
});

test('reports a search that it cut', () => {
  expect(searchFormula('C9H8O4').isComplete).toBe(false);
});

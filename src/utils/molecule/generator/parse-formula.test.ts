import { matchError } from '../../../../tests/support/error-matcher';
import { formatMolecularFormula } from './formula-text';
import { parseFormula } from './parse-formula';

test.each([
  ['C4H10O', ['C₄H₁₀O']],
  [' C₄H₁₀O\n', ['C₄H₁₀O']],
  ['Ｃ６Ｈ６', ['C₆H₆']],
  ['C6 H12 O6', ['C₆H₁₂O₆']],
  ['CH3(CH2)4CH3', ['C₆H₁₄']],
  ['[(CH3)3C]2O', ['C₈H₁₈O']],
  ['NH4+', ['NH₄⁺']],
  ['NO3−', ['NO₃⁻']],
  ['SO₄²⁻', ['SO₄²⁻']],
  ['SO4^2-', ['SO₄²⁻']],
  ['SO4 2-', ['SO₄²⁻']],
  ['SO4-2', ['SO₄²⁻']],
  ['SO4--', ['SO₄²⁻']],
  ['SO4(2-)', ['SO₄²⁻']],
  ['[SO4]2-', ['SO₄²⁻']],
  ['C6H13+', ['C₆H₁₃⁺']],
  ['O2-', ['O²⁻', 'O₂⁻']],
  ['Co', ['Co']],
  ['co2', ['CO₂', 'Co₂']],
  ['NACL', ['NaCl']],
])('reads %j as %j', (text, expectedFormulas) => {
  expect(parseFormula(text).map(formatMolecularFormula)).toEqual(expectedFormulas);
});

test.each([
  ['C6Xx2', 'unknown-element', 2, 'Xx'],
  ['C₆H₁₂?', 'unexpected-character', 5, '?'],
  ['2H2O', 'unexpected-character', 0, '2'],
  ['C02', 'unexpected-character', 1, '0'],
  ['()', 'unexpected-character', 0, '('],
  ['CH3(CH2', 'unmatched-bracket', 3, '('],
  ['CH3)2', 'unmatched-bracket', 3, ')'],
])('rejects %j with %s at index %i', (text, fault, index, token) => {
  expect(() => parseFormula(text)).toThrow(matchError(`formula-${fault}`, { index, token }));
});

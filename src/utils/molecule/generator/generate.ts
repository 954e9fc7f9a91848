import { captureDomainError, DomainError } from '../../errors';
import { getElement } from '../../tables/elements';
import { computeFormula } from '../drawing/chemistry';
import { assertEmbeddableSize } from '../embedding/size-limit';
import { COORDINATION_CLASS_PATTERN } from '../smiles/coordination-classes';
import { parseSmiles } from '../smiles/parse-smiles';
import { hasTooManyAtomsToSearch, interpretFormula, interpretSmiles } from './candidates';
import { countAtoms, formatMolecularFormula } from './formula-text';
import { MAX_ISOMER_HEAVY_ATOM_COUNT } from './isomers';
import { listKnownIons } from './known-molecules';
import { parseFormula, type FormulaReading } from './parse-formula';
import type { GeneratorInput, Interpretation, KnownMolecule } from './types';

const MAX_FORMULA_LENGTH = 200;
const MAX_NAME_MATCH_COUNT = 4;

/** A word after the SMILES string is its title, unless it continues the string: "CC O" is more likely a typing error. */
function readSmiles(text: string, knownMolecules: readonly KnownMolecule[]): Interpretation {
  const molecule = parseSmiles(text);
  const [smiles, ...words] = text.trim().split(/\s+/);
  if (words.length > 0 && !(captureDomainError(() => parseSmiles(smiles + words[0])) instanceof DomainError)) {
    const index = text.indexOf(smiles) + smiles.length;
    throw new DomainError('smiles-space', `SMILES character ${index + 1}: space inside the string`, {
      index,
      token: ' ',
    });
  }
  assertEmbeddableSize(countAtoms(computeFormula(molecule).composition));
  // ChemAxon's extensions, "|...|", are no title.
  const title = words.filter((word) => !word.startsWith('|')).join(' ');
  // The comparison with known molecules ignores coordination classes, and would call transplatin cisplatin.
  return interpretSmiles(
    smiles,
    molecule,
    title || null,
    COORDINATION_CLASS_PATTERN.test(smiles) ? [] : knownMolecules,
  );
}

/** "CCO" and "C1CC" add up as formulas too, but only condensed formulas, such as CH₃CH₃ and CF₃CF₃, repeat an element. */
function isMeantAsFormula(text: string, reading: FormulaReading, isValidSmiles: boolean): boolean {
  if (!reading.hasRepeatedElement) return true;
  return !isValidSmiles && ('H' in reading.composition || (/[2-9₂-₉]/.test(text) && !text.includes('1')));
}

function createNoMoleculeError(reading: FormulaReading): DomainError {
  const formula = formatMolecularFormula(reading);
  if (hasTooManyAtomsToSearch(reading)) {
    const limit = MAX_ISOMER_HEAVY_ATOM_COUNT;
    return new DomainError('formula-too-large', `formula ${formula} has over ${limit} heavy atoms`, { formula, limit });
  }
  if (Object.keys(reading.composition).some((symbol) => getElement(symbol).isMetal)) {
    return new DomainError('formula-metal', `formula ${formula} leaves the bonding of a metal open`, { formula });
  }
  return new DomainError('formula-impossible', `formula ${formula} has no structure with standard valences`, {
    formula,
  });
}

/** Of two syntax errors, the one from the notation that read further. */
function selectSyntaxError(smilesError: DomainError, formulaError: DomainError): DomainError {
  const hasSmilesStopped = ['smiles-unexpected-character', 'smiles-missing-brackets'].includes(smilesError.code);
  const hasFormulaFinished = formulaError.code === 'formula-unmatched-bracket';
  const hasFormulaReadFurther = hasFormulaFinished || formulaError.details.index > smilesError.details.index;
  const hasZeroForOxygen = smilesError.code === 'smiles-unclosed-ring' && formulaError.details.token === '0';
  return (hasSmilesStopped && hasFormulaReadFurther) || hasZeroForOxygen ? formulaError : smilesError;
}

function readNotations({ text, knownMolecules }: GeneratorInput): Interpretation[] {
  const smiles = captureDomainError(() => readSmiles(text, knownMolecules));
  const isValidSmiles = !(smiles instanceof DomainError);
  const formulas = text.length > MAX_FORMULA_LENGTH ? [] : captureDomainError(() => parseFormula(text));
  if (formulas instanceof DomainError) {
    if (isValidSmiles) return [smiles];
    throw selectSyntaxError(smiles, formulas);
  }

  const readings = formulas.filter((reading) => isMeantAsFormula(text, reading, isValidSmiles));
  const interpretations = readings
    .flatMap((reading) => [...listKnownIons(reading, knownMolecules), reading])
    .map((reading) => interpretFormula(reading, knownMolecules))
    .filter(({ candidates }) => candidates.length > 0);
  if (isValidSmiles) return [smiles, ...interpretations];
  if (interpretations.length > 0) return interpretations;
  throw readings.length > 0 ? createNoMoleculeError(readings[0]) : smiles;
}

/** Three lower-case letters in a row, not all of them aromatic atoms, make a word. */
function isName(text: string): boolean {
  return (text.match(/[a-z]{3,}/g) ?? []).some((word) => /[^bcnops]/.test(word)) && !/[[=#@]|\d$/.test(text);
}

function interpretName({ text, knownMolecules }: GeneratorInput): Interpretation[] {
  const name = text.trim();
  const matches = knownMolecules.filter((molecule) => molecule.name.toLowerCase().includes(name.toLowerCase()));
  if (matches.length === 0) throw new DomainError('name-unknown', `no known molecule is named "${name}"`, { name });
  return matches
    .sort((first, second) => first.name.length - second.name.length)
    .slice(0, MAX_NAME_MATCH_COUNT)
    .map((match) => ({
      ...interpretSmiles(match.smiles, parseSmiles(match.smiles), match.name, []),
      notation: 'name',
    }));
}

/**
 * Reads `text` as SMILES and as a formula, or else as the name of a known molecule. Returns every reading that gives a
 * molecule, or throws the likeliest fault.
 */
export function generateMolecules(input: GeneratorInput): Interpretation[] {
  const interpretations = captureDomainError(() => readNotations(input));
  if (!(interpretations instanceof DomainError)) return interpretations;
  const foldedText = input.text.trim().toLowerCase();
  const isKnownName = input.knownMolecules.some(({ name }) => name.toLowerCase() === foldedText);
  if (isKnownName || isName(input.text)) return interpretName(input);
  throw interpretations;
}

import { findElement } from '../../tables/elements';
import { createFormulaError } from '../syntax-error';
import type { Formula } from './formula-text';

export interface FormulaReading extends Formula {
  /** True for condensed formulas such as CH₃CH₂OH. */
  readonly hasRepeatedElement: boolean;
}

type Token =
  | { readonly kind: 'element'; readonly symbol: string }
  | { readonly kind: 'count'; readonly count: number }
  | { readonly kind: 'open' | 'close' };

interface ChargeSplit {
  readonly body: string;
  readonly charge: number;
  /** Set where the split holds only for one atom: "Fe3+" is Fe³⁺, but "NO3-" is not NO³⁻. */
  readonly isMonatomic?: boolean;
}

/** Bounds the readings of text without capitals, whose number doubles with each pair such as "co". */
const MAX_READING_COUNT = 64;
/** In turn: " 2-", "^2-" or "2-" after a bracket; "-2", "--" or "-"; "(2-)" or "(-2)". */
const CHARGE_SUFFIX_PATTERN = /(?:(?:[\s^]+|(?<=\]))\d[+-]|[\s^]*(?:[+-]\d|\++|-+)|\s*\((?:\d?[+-]|[+-]\d)\))$/;
/** A last digit that can be the charge: after a single element, as in "O2", or after another count, as in "SO42". */
const AMBIGUOUS_DIGIT_PATTERN = /^\s*[a-z]{1,2}[2-4]$|[^\dH][2-9][2-4]$/i;

/** Turns subscripts, full-width forms and dashes into ASCII, one for one, so that indices stay valid. */
function normalizeCharacters(text: string): string {
  return text.replace(/[₀-₉！-～]/g, (character) => character.normalize('NFKC')).replace(/[‐-—−]/g, '-');
}

function parseCharge(text: string): number {
  const signCount = text.match(/[+-]/g)?.length ?? 0;
  return (text.includes('-') ? -1 : 1) * Number(/\d/.exec(text)?.[0] ?? signCount);
}

/** In "O2-" and "SO42-" the last digit can be a count or the charge, so both splits are returned. */
function splitCharge(text: string): ChargeSplit[] {
  const superscript = /[¹²³⁴-⁹]?[⁺⁻]$/.exec(text);
  if (superscript) {
    const charge = parseCharge(superscript[0].normalize('NFKC').replace('−', '-'));
    return [{ body: text.slice(0, superscript.index), charge }];
  }
  const suffix = CHARGE_SUFFIX_PATTERN.exec(text);
  if (!suffix) return [{ body: text, charge: 0 }];

  const split = { body: text.slice(0, suffix.index), charge: parseCharge(suffix[0]) };
  const isAmbiguous = suffix[0].length === 1 && AMBIGUOUS_DIGIT_PATTERN.test(split.body);
  if (!isAmbiguous) return [split];
  const body = split.body.slice(0, -1);
  return [{ body, charge: split.charge * Number(split.body.at(-1)), isMonatomic: !/\d/.test(body) }, split];
}

/** The tokens that can start at `index`, each with its length. */
function listNextTokens(text: string, index: number, ignoresCase: boolean): [Token, number][] {
  const count = /^[1-9]\d{0,3}/.exec(text.slice(index))?.[0];
  const followsElementOrGroup = /[a-z)\]]/i.test(text[index - 1] ?? '');
  if (count) return followsElementOrGroup ? [[{ kind: 'count', count: Number(count) }, count.length]] : [];
  if ('(['.includes(text[index])) return [[{ kind: 'open' }, 1]];
  if (')]'.includes(text[index])) return [[{ kind: 'close' }, 1]];
  return [...new Set([text[index], text.slice(index, index + 2)])].flatMap((letters): [Token, number][] => {
    const symbol = ignoresCase ? letters[0].toUpperCase() + letters.slice(1).toLowerCase() : letters;
    const isPrefixOfSymbol = !ignoresCase && /[a-z]/.test(text[index + letters.length] ?? '');
    return findElement(symbol) && !isPrefixOfSymbol ? [[{ kind: 'element', symbol }, letters.length]] : [];
  });
}

/** Returns the ways to split `text` into tokens, and how far the most successful attempt read. */
function tokenizeFormula(text: string, ignoresCase: boolean): { sequences: Token[][]; reachedIndex: number } {
  const prefixes: Token[][][] = Array.from({ length: text.length + 1 }, (_, index) => (index === 0 ? [[]] : []));
  let reachedIndex = 0;
  for (let index = 0; index < text.length; index++) {
    if (prefixes[index].length === 0) continue;
    reachedIndex = index;
    if (/\s/.test(text[index])) prefixes[index + 1].push(...prefixes[index]);
    for (const [token, length] of listNextTokens(text, index, ignoresCase)) {
      // One-letter symbols come first, so that they survive the bound.
      prefixes[index + length].unshift(
        ...prefixes[index].slice(0, MAX_READING_COUNT).map((tokens) => [...tokens, token]),
      );
    }
  }
  return { sequences: prefixes[text.length], reachedIndex };
}

function validateParentheses(text: string): void {
  const openIndices: number[] = [];
  for (const { 0: token, index } of text.matchAll(/[()[\]]/g)) {
    if ('(['.includes(token)) openIndices.push(index);
    else if (openIndices.pop() === undefined) throw createFormulaError('unmatched-bracket', index, token);
  }
  if (openIndices.length > 0) throw createFormulaError('unmatched-bracket', openIndices[0], text[openIndices[0]]);
}

/** Reads from the right, where each count comes before the element or group that it multiplies. */
function sumTokens(tokens: readonly Token[], charge: number): FormulaReading {
  const composition: Record<string, number> = {};
  const groupFactors = [1];
  let pendingCount = 1;
  let hasRepeatedElement = false;
  for (const token of [...tokens].reverse()) {
    const factor = pendingCount * groupFactors[groupFactors.length - 1];
    pendingCount = token.kind === 'count' ? token.count : 1;
    if (token.kind === 'close') groupFactors.push(factor);
    if (token.kind === 'open') groupFactors.pop();
    if (token.kind === 'element') {
      hasRepeatedElement ||= token.symbol in composition;
      composition[token.symbol] = (composition[token.symbol] ?? 0) + factor;
    }
  }
  return { composition, charge, hasRepeatedElement };
}

function readBody({ body, charge, isMonatomic }: ChargeSplit): FormulaReading[] {
  const exact = tokenizeFormula(body, false);
  const { sequences, reachedIndex } = exact.sequences.length > 0 ? exact : tokenizeFormula(body, true);
  if (sequences.length === 0) {
    const hasStoppedAtCapital = /[A-Z]/.test(body.charAt(exact.reachedIndex));
    const index = hasStoppedAtCapital ? exact.reachedIndex : reachedIndex;
    const symbol = /^[A-Za-z][a-z]?/.exec(body.slice(index))?.[0];
    if (symbol) throw createFormulaError('unknown-element', index, symbol);
    throw createFormulaError('unexpected-character', index, [...body.slice(index, index + 2)][0]);
  }
  validateParentheses(body);
  return sequences.filter((tokens) => !isMonatomic || tokens.length === 1).map((tokens) => sumTokens(tokens, charge));
}

/**
 * Returns every reading of a formula such as "C₄H₁₀O", "(CH3)2CO", "SO4^2-" or "h2so4". Letter case is ignored only if
 * the text is no formula as written, so "Co" is cobalt, while "co" is both CO and Co.
 */
export function parseFormula(text: string): FormulaReading[] {
  const readings = splitCharge(normalizeCharacters(text).trimEnd()).flatMap(readBody);
  if (readings.some(({ composition }) => Object.keys(composition).length === 0)) {
    throw createFormulaError('unexpected-character', Math.max(0, text.search(/\S/)), text.trim().slice(0, 1));
  }
  return readings;
}

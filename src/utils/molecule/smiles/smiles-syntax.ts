/**
 * The OpenSMILES grammar. OpenChemLib's parser reads "C(", "=C" and "C==C" without an error, and reports few positions,
 * so the text is checked here first.
 */
import { findElement } from '../../tables/elements';
import { createSmilesError } from '../syntax-error';

export interface SmilesAtom {
  /** Of the atom's first character in the text. */
  readonly index: number;
  readonly token: string;
  readonly element: string;
  readonly isAromatic: boolean;
  /** Null outside brackets, where the valence implies it. */
  readonly hydrogenCount: number | null;
}

type TokenKind = 'atom' | 'bond' | 'dot' | 'ring' | 'open' | 'close';

interface Token {
  readonly kind: TokenKind;
  readonly text: string;
  readonly index: number;
}

const TOKEN_PATTERNS: readonly (readonly [TokenKind, RegExp])[] = [
  ['atom', /\[[^[\]]*\]|Cl|Br|[BCNOPSFIbcnops]/y],
  ['bond', /[-=#:/\\]/y],
  ['ring', /\d|%\d\d|%\(\d{1,3}\)/y],
  ['open', /\(/y],
  ['close', /\)/y],
  ['dot', /\./y],
];

/** Matches the longest valid prefix of a bracket atom: isotope, symbol, chirality, hydrogens, charge and class. */
const BRACKET_ATOM_PREFIX =
  /^\[(\d{0,3})(?:([A-Z][a-z]?|se|as|[bcnops])(?:@(?:@|(?:TH|AL|SP|TB|OH)\d{1,2})?)?(H\d?)?(?:\+{2,3}|-{2,3}|[+-]\d?)?(?::\d+)?)?/;

/** The token kinds that may come next. */
const SUCCESSORS: Readonly<Record<TokenKind | 'start', readonly TokenKind[]>> = {
  start: ['atom'],
  atom: ['atom', 'bond', 'dot', 'ring', 'open', 'close'],
  ring: ['atom', 'bond', 'dot', 'ring', 'open', 'close'],
  close: ['atom', 'bond', 'dot', 'ring', 'open', 'close'],
  open: ['atom', 'bond', 'dot'],
  bond: ['atom', 'ring'],
  dot: ['atom'],
};

function createUnreadableTokenError(text: string, index: number): Error {
  if (text[index] === '[') return createSmilesError('unclosed-bracket', index, '[');
  // In "Na" and "Si", the first letter alone is an atom, so the fault appears at the second.
  for (const [start, length] of [
    [index, 2],
    [index - 1, 2],
    [index, 1],
  ]) {
    const symbol = text.slice(start, start + length);
    if (findElement(symbol)) return createSmilesError('missing-brackets', start, symbol);
  }
  return createSmilesError('unexpected-character', index, [...text.slice(index, index + 2)][0]);
}

function readToken(text: string, index: number): Token {
  for (const [kind, pattern] of TOKEN_PATTERNS) {
    pattern.lastIndex = index;
    const match = pattern.exec(text);
    if (match) return { kind, text: match[0], index };
  }
  throw createUnreadableTokenError(text, index);
}

function createAtom({ text, index }: Token, symbol: string, hydrogenCount: number | null): SmilesAtom {
  const element = symbol[0].toUpperCase() + symbol.slice(1);
  return { index, token: text, element, isAromatic: element !== symbol, hydrogenCount };
}

function readAtom(token: Token): SmilesAtom {
  const { text, index } = token;
  const match = BRACKET_ATOM_PREFIX.exec(text);
  if (!match) return createAtom(token, text, null);

  const [prefix, isotope, symbol, hydrogens] = match;
  if (!symbol || prefix.length < text.length - 1) {
    throw createSmilesError('unexpected-character', index + prefix.length, text[prefix.length]);
  }
  // OpenChemLib drops these descriptors without an error, which would turn a trans complex into either isomer.
  const descriptor = /@(SP|TB|OH)\d+/.exec(text);
  if (descriptor) throw createSmilesError('coordination-stereo', index + descriptor.index, descriptor[0]);
  const atom = createAtom(token, symbol, hydrogens ? Number(hydrogens[1] ?? 1) : 0);
  if (!findElement(atom.element)) throw createSmilesError('unknown-element', index + 1 + isotope.length, symbol);
  return atom;
}

interface OpenRing {
  readonly token: Token;
  readonly atomIndex: number;
  readonly bondSymbol: string;
}

function haveConflictingOrders(firstBondSymbol: string, secondBondSymbol: string): boolean {
  const [first, second] = [firstBondSymbol, secondBondSymbol].map((symbol) => symbol.replace(/[/\\]/, '-'));
  return first !== '' && second !== '' && first !== second;
}

/** Returns the atoms of `text` from `startIndex` on, in order, or throws at the first syntax fault. */
export function scanSmiles(text: string, startIndex: number): SmilesAtom[] {
  const atoms: SmilesAtom[] = [];
  const openBranches: { token: Token; atomIndex: number }[] = [];
  const openRings = new Map<number, OpenRing>();
  const bondKeys = new Set<string>();
  let currentAtomIndex = -1;
  let previous: Token | undefined;

  const addRingBond = (token: Token): void => {
    const ringNumber = Number(token.text.replace(/\D/g, ''));
    const bondSymbol = previous?.kind === 'bond' ? previous.text : '';
    const ring = openRings.get(ringNumber);
    if (!ring) {
      openRings.set(ringNumber, { token, atomIndex: currentAtomIndex, bondSymbol });
      return;
    }
    const key = `${Math.min(ring.atomIndex, currentAtomIndex)}-${Math.max(ring.atomIndex, currentAtomIndex)}`;
    if (
      ring.atomIndex === currentAtomIndex ||
      bondKeys.has(key) ||
      haveConflictingOrders(ring.bondSymbol, bondSymbol)
    ) {
      throw createSmilesError('invalid-ring-bond', token.index, token.text);
    }
    bondKeys.add(key);
    openRings.delete(ringNumber);
  };

  for (let index = startIndex; index < text.length; index += previous.text.length) {
    const token = readToken(text, index);
    if (!SUCCESSORS[previous?.kind ?? 'start'].includes(token.kind)) {
      throw createSmilesError('unexpected-character', index, token.text);
    }
    if (token.kind === 'atom') {
      if (previous?.kind !== 'dot') bondKeys.add(`${currentAtomIndex}-${atoms.length}`);
      currentAtomIndex = atoms.push(readAtom(token)) - 1;
    } else if (token.kind === 'ring') {
      addRingBond(token);
    } else if (token.kind === 'open') {
      openBranches.push({ token, atomIndex: currentAtomIndex });
    } else if (token.kind === 'close') {
      const branch = openBranches.pop();
      if (!branch) throw createSmilesError('unopened-branch', index, token.text);
      currentAtomIndex = branch.atomIndex;
    }
    previous = token;
  }

  if (previous?.kind === 'bond' || previous?.kind === 'dot') {
    throw createSmilesError('missing-atom', previous.index, previous.text);
  }
  const [openBranch] = openBranches;
  if (openBranch) throw createSmilesError('unclosed-branch', openBranch.token.index, openBranch.token.text);
  const [openRing] = openRings.values();
  if (openRing) throw createSmilesError('unclosed-ring', openRing.token.index, openRing.token.text);
  return atoms;
}

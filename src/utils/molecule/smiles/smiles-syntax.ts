/**
 * The OpenSMILES grammar. OpenChemLib's parser reads "C(", "=C" and "C==C" without an error, and reports few positions,
 * so the text is checked here first.
 */
import type { Vector3 } from '../../geometry/vector';
import { findElement } from '../../tables/elements';
import { createSmilesError } from '../syntax-error';
import { COORDINATION_CLASS_PATTERN, listLigandDirections } from './coordination-classes';

export interface SmilesAtom {
  /** Of the atom's first character in the text. */
  readonly index: number;
  readonly token: string;
  readonly element: string;
  readonly isAromatic: boolean;
  /** Null outside brackets, where the valence implies it. */
  readonly hydrogenCount: number | null;
  /** Atom indices, in the order in which the text gives the bonds. */
  readonly neighbors: number[];
  /** By neighbor, where a class such as "@SP1" states them. */
  readonly ligandDirections: readonly Vector3[] | null;
}

type TokenKind = 'atom' | 'bond' | 'dot' | 'ring' | 'open' | 'close';

interface Token {
  readonly kind: TokenKind;
  readonly text: string;
  readonly index: number;
}

const TOKEN_PATTERNS: readonly (readonly [TokenKind, RegExp])[] = [
  ['atom', /\[[^[\]]*\]|Cl|Br|[BCNOPSFIbcnops]/y],
  ['bond', /->|<-|[-=#:/\\]/y],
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
  const ligandDirections = listLigandDirections(text);
  return {
    index,
    token: text,
    element,
    isAromatic: element !== symbol,
    hydrogenCount,
    neighbors: [],
    ligandDirections,
  };
}

function readAtom(token: Token): SmilesAtom {
  const { text, index } = token;
  const match = BRACKET_ATOM_PREFIX.exec(text);
  if (!match) return createAtom(token, text, null);

  const [prefix, isotope, symbol, hydrogens] = match;
  if (!symbol || prefix.length < text.length - 1) {
    throw createSmilesError('unexpected-character', index + prefix.length, text[prefix.length]);
  }
  const atom = createAtom(token, symbol, hydrogens ? Number(hydrogens[1] ?? 1) : 0);
  if (!findElement(atom.element)) throw createSmilesError('unknown-element', index + 1 + isotope.length, symbol);
  return atom;
}

function validateCoordination({ index, token, hydrogenCount, neighbors, ligandDirections }: SmilesAtom): void {
  const match = COORDINATION_CLASS_PATTERN.exec(token);
  if (match && (hydrogenCount !== 0 || ligandDirections?.length !== neighbors.length)) {
    throw createSmilesError('coordination-stereo', index + match.index, match[0]);
  }
}

interface OpenRing {
  readonly token: Token;
  readonly atomIndex: number;
  readonly bondSymbol: string;
  /** The entry of the atom's `neighbors` that the closing atom fills. */
  readonly neighborIndex: number;
}

function haveConflictingOrders(firstBondSymbol: string, secondBondSymbol: string): boolean {
  const [first, second] = [firstBondSymbol, secondBondSymbol].map((symbol) => symbol.replace(/[/\\]|->|<-/, '-'));
  return first !== '' && second !== '' && first !== second;
}

/** Returns the atoms of `text` from `startIndex` on, in order, or throws at the first syntax fault. */
export function scanSmiles(text: string, startIndex: number): SmilesAtom[] {
  const atoms: SmilesAtom[] = [];
  const openBranches: { token: Token; atomIndex: number }[] = [];
  const openRings = new Map<number, OpenRing>();
  let currentAtomIndex = -1;
  let previous: Token | undefined;

  const addRingBond = (token: Token): void => {
    const ringNumber = Number(token.text.replace(/\D/g, ''));
    const bondSymbol = previous?.kind === 'bond' ? previous.text : '';
    const ring = openRings.get(ringNumber);
    if (!ring) {
      const neighborIndex = atoms[currentAtomIndex].neighbors.push(-1) - 1;
      openRings.set(ringNumber, { token, atomIndex: currentAtomIndex, bondSymbol, neighborIndex });
      return;
    }
    const { neighbors } = atoms[currentAtomIndex];
    if (
      ring.atomIndex === currentAtomIndex ||
      neighbors.includes(ring.atomIndex) ||
      haveConflictingOrders(ring.bondSymbol, bondSymbol)
    ) {
      throw createSmilesError('invalid-ring-bond', token.index, token.text);
    }
    neighbors.push(ring.atomIndex);
    atoms[ring.atomIndex].neighbors[ring.neighborIndex] = currentAtomIndex;
    openRings.delete(ringNumber);
  };

  for (let index = startIndex; index < text.length; index += previous.text.length) {
    const token = readToken(text, index);
    if (!SUCCESSORS[previous?.kind ?? 'start'].includes(token.kind)) {
      throw createSmilesError('unexpected-character', index, token.text);
    }
    if (token.kind === 'atom') {
      const atom = readAtom(token);
      if (previous && previous.kind !== 'dot') {
        atom.neighbors.push(currentAtomIndex);
        atoms[currentAtomIndex].neighbors.push(atoms.length);
      }
      currentAtomIndex = atoms.push(atom) - 1;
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
  atoms.forEach(validateCoordination);
  return atoms;
}

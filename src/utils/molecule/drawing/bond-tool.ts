import { measureAngle, offsetPoint } from '../../geometry/point';
import type { BondOrder } from '../../structure/types';
import {
  BOND_LENGTH,
  ensureAtom,
  findNearestAtomIndex,
  listNeighbors,
  setBond,
  SINGLE_BOND,
  updateAtom,
  type BondStyle,
  type Drawing,
  type DrawnBond,
} from './drawing';
import { findNextBondAngle, snapAngle, straightenLinearAtom } from './placement';
import { findStartTarget, getEndPoint, isTap, type Stroke } from './stroke';

const NEXT_ORDER: Readonly<Record<BondOrder, BondOrder>> = { 1: 2, 2: 3, 3: 1 };

function isPlainSingle({ order, stereo }: BondStyle): boolean {
  return order === 1 && stereo === 'none';
}

function restyleBond(drawing: Drawing, bond: DrawnBond, style: BondStyle): DrawnBond {
  const { from, to } = bond;
  if (style.stereo !== 'none') {
    // A second tap reverses a wedge. The first puts its narrow end on the likelier stereocenter.
    const isReversed =
      bond.stereo === 'none'
        ? listNeighbors(drawing, to).length > listNeighbors(drawing, from).length
        : bond.stereo === style.stereo;
    return isReversed ? { ...style, from: to, to: from } : { ...style, from, to };
  }
  if (isPlainSingle(style) && bond.stereo === 'none') return { ...bond, order: NEXT_ORDER[bond.order] };
  return { ...(bond.order === style.order ? SINGLE_BOND : style), from, to };
}

function changeBond(drawing: Drawing, bondIndex: number, style: BondStyle): Drawing {
  const bond = restyleBond(drawing, drawing.bonds[bondIndex], style);
  return [bond.from, bond.to].reduce(straightenLinearAtom, setBond(drawing, bond));
}

function extendBond(drawing: Drawing, from: number, stroke: Stroke, style: BondStyle, element: string): Drawing {
  const origin = drawing.atoms[from];
  const endPoint = getEndPoint(stroke);
  const touchedIndex = isTap(stroke) ? -1 : findNearestAtomIndex(drawing, endPoint, stroke.hitRadius);
  if (touchedIndex >= 0 && touchedIndex !== from) return setBond(drawing, { ...style, from, to: touchedIndex });

  const angle = isTap(stroke)
    ? findNextBondAngle(drawing, from, style.order)
    : snapAngle(measureAngle(origin, endPoint));
  const [extended, to] = ensureAtom(drawing, offsetPoint(origin, angle, BOND_LENGTH), element);
  return setBond(extended, { ...style, from, to });
}

/**
 * A drag draws a bond that ends in `element` or at an existing atom. A tap changes a bond or extends an atom; with
 * plain single bonds, it writes `element` instead if the atom is another element or there is no atom.
 */
export function applyBondTool(drawing: Drawing, stroke: Stroke, style: BondStyle, element: string): Drawing {
  const target = findStartTarget(drawing, stroke);
  if (target?.kind === 'bond') return changeBond(drawing, target.index, style);

  const isWritingElement = isTap(stroke) && isPlainSingle(style);
  if (target) {
    if (isWritingElement && drawing.atoms[target.index].element !== element) {
      return updateAtom(drawing, target.index, { element, charge: 0 });
    }
    return extendBond(drawing, target.index, stroke, style, element);
  }
  if (isWritingElement && element !== 'C') return ensureAtom(drawing, stroke.points[0], element)[0];
  return extendBond(...ensureAtom(drawing, stroke.points[0], 'C'), stroke, style, element);
}

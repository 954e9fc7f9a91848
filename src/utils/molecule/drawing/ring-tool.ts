import { computeMeanPoint, measureAngle, measureDistance, offsetPoint, type Point } from '../../geometry/point';
import { findMinimumBy } from '../../numbers';
import { getStandardValence } from '../topology/valence';
import {
  BOND_LENGTH,
  ensureAtom,
  findBondIndex,
  listAtomBonds,
  setBond,
  SINGLE_BOND,
  sumBondOrders,
  type Drawing,
} from './drawing';
import { findNextBondAngle, findOutwardAngle, measureCrowding, snapAngle } from './placement';
import { findStartTarget, getEndPoint, isTap, type Stroke } from './stroke';

export interface RingTemplate {
  readonly size: number;
  readonly isAromatic: boolean;
}

function computeCircumradius(size: number): number {
  return BOND_LENGTH / (2 * Math.sin(Math.PI / size));
}

function countFreeValences(drawing: Drawing, atomIndex: number): number {
  const { element, charge } = drawing.atoms[atomIndex];
  return (getStandardValence(element, charge) ?? Infinity) - sumBondOrders(drawing, atomIndex);
}

function canTakeDoubleBond(drawing: Drawing, atomIndex: number): boolean {
  return (
    countFreeValences(drawing, atomIndex) > 0 && listAtomBonds(drawing, atomIndex).every(({ order }) => order === 1)
  );
}

/** Of the Kekulé structures that start at each bond of the ring, returns the one with the most double bonds. */
function addDoubleBonds(drawing: Drawing, ring: readonly number[]): Drawing {
  const countDoubleBonds = ({ bonds }: Drawing): number => bonds.filter(({ order }) => order === 2).length;
  const alternatives = ring.map((_, firstIndex) =>
    ring.reduce((current, __, step) => {
      const from = ring[(firstIndex + step) % ring.length];
      const to = ring[(firstIndex + step + 1) % ring.length];
      const isAllowed = canTakeDoubleBond(current, from) && canTakeDoubleBond(current, to);
      return isAllowed ? setBond(current, { from, to, order: 2, stereo: 'none' }) : current;
    }, drawing),
  );
  return findMinimumBy(alternatives, (alternative) => -countDoubleBonds(alternative));
}

/** Adds the regular polygon about `center` that has a corner at `vertex`, sharing the atoms and bonds that it meets. */
function addPolygon(drawing: Drawing, center: Point, vertex: Point, { size, isAromatic }: RingTemplate): Drawing {
  let result = drawing;
  const ring: number[] = [];
  for (let step = 0; step < size; step++) {
    const angle = measureAngle(center, vertex) + (2 * Math.PI * step) / size;
    [result, ring[step]] = ensureAtom(result, offsetPoint(center, angle, measureDistance(center, vertex)), 'C');
  }
  ring.forEach((from, index) => {
    const to = ring[(index + 1) % size];
    if (findBondIndex(result, from, to) < 0) result = setBond(result, { ...SINGLE_BOND, from, to });
  });
  return isAromatic ? addDoubleBonds(result, ring) : result;
}

function addFreeRing(drawing: Drawing, center: Point, template: RingTemplate): Drawing {
  // Squares and octagons stand on an edge; the others have a corner at the top.
  const angle = -Math.PI / 2 + (template.size % 4 === 0 ? Math.PI / template.size : 0);
  return addPolygon(drawing, center, offsetPoint(center, angle, computeCircumradius(template.size)), template);
}

function fuseRing(drawing: Drawing, bondIndex: number, template: RingTemplate): Drawing {
  const [from, to] = [drawing.bonds[bondIndex].from, drawing.bonds[bondIndex].to].map((index) => drawing.atoms[index]);
  const apothem = measureDistance(from, to) / (2 * Math.tan(Math.PI / template.size));
  const centers = [1, -1].map((side) =>
    offsetPoint(computeMeanPoint([from, to]), measureAngle(from, to) + (side * Math.PI) / 2, apothem),
  );
  const center = findMinimumBy(centers, (candidate) => measureCrowding(drawing, candidate));
  return addPolygon(drawing, center, from, template);
}

/** The atom becomes a member of the ring if it has the valence for that; otherwise a single bond joins the two. */
function attachRing(drawing: Drawing, atomIndex: number, stroke: Stroke, template: RingTemplate): Drawing {
  const atom = drawing.atoms[atomIndex];
  const radius = computeCircumradius(template.size);
  const draggedAngle = isTap(stroke) ? null : snapAngle(measureAngle(atom, getEndPoint(stroke)));
  if (countFreeValences(drawing, atomIndex) >= (template.isAromatic ? 3 : 2)) {
    const center = offsetPoint(atom, draggedAngle ?? findOutwardAngle(drawing, atomIndex), radius);
    return addPolygon(drawing, center, atom, template);
  }
  const angle = draggedAngle ?? findNextBondAngle(drawing, atomIndex, 1);
  const vertex = offsetPoint(atom, angle, BOND_LENGTH);
  const [extended, to] = ensureAtom(drawing, vertex, 'C');
  const linked = setBond(extended, { ...SINGLE_BOND, from: atomIndex, to });
  return addPolygon(linked, offsetPoint(vertex, angle, radius), vertex, template);
}

export function applyRingTool(drawing: Drawing, stroke: Stroke, template: RingTemplate): Drawing {
  const target = findStartTarget(drawing, stroke);
  if (!target) return addFreeRing(drawing, getEndPoint(stroke), template);
  if (target.kind === 'bond') return fuseRing(drawing, target.index, template);
  return attachRing(drawing, target.index, stroke, template);
}

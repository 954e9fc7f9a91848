/** Bond lines in the proportions of the ACS style: double bonds 18% of a bond apart, inner lines shortened to the bisectors. */
import { getSideOfLine, measureAngle, measureDistance, offsetPoint, type Point } from '../../geometry/point';
import { clampValue, sumValues } from '../../numbers';
import { BOND_LENGTH, type BondStyle } from '../drawing/drawing';

export interface BondEnd extends Point {
  /** The length that the atom's label covers; 0 if it has none. */
  readonly clearance: number;
  /** The atom's other neighbors. */
  readonly neighbors: readonly Point[];
}

export interface BondGeometry extends BondStyle {
  readonly from: BondEnd;
  readonly to: BondEnd;
  readonly ringCenter: Point | null;
}

export type Polyline = readonly Point[];

const LINE_SPACING = 0.18 * BOND_LENGTH;
const TRIPLE_LINE_SPACING = 0.8 * LINE_SPACING;
const WEDGE_HALF_WIDTH = 0.085 * BOND_LENGTH;
const HASH_SPACING = 0.11 * BOND_LENGTH;

/** The point `along` the bond from its start and `across` it, clockwise. */
function locatePoint({ from, to }: BondGeometry, along: number, across: number): Point {
  const angle = measureAngle(from, to);
  return offsetPoint(offsetPoint(from, angle, along), angle + Math.PI / 2, across);
}

/** The smallest angle between the bond and another bond of `end` on `side` of it, or null if there is none. */
function findAdjacentAngle(bond: BondGeometry, end: BondEnd, side: number): number | null {
  const bondAngle = measureAngle(end, end === bond.from ? bond.to : bond.from);
  const cosines = end.neighbors
    .filter((neighbor) => getSideOfLine(bond.from, bond.to, neighbor) === side)
    .map((neighbor) => Math.cos(measureAngle(end, neighbor) - bondAngle));
  return cosines.length > 0 ? Math.acos(Math.max(...cosines)) : null;
}

/** A line parallel to the bond. It stops where it reaches `angleFraction` of the angle to an adjacent bond. */
function createParallelLine(bond: BondGeometry, across: number, angleFraction: number): Polyline {
  const length = measureDistance(bond.from, bond.to);
  const [startInset, endInset] = [bond.from, bond.to].map((end) => {
    if (end.clearance > 0 || across === 0) return end.clearance;
    const angle = findAdjacentAngle(bond, end, Math.sign(across));
    const inset = angle === null ? 0 : Math.abs(across) / Math.tan(angle * angleFraction);
    return clampValue(inset, -LINE_SPACING / 2, length / 3);
  });
  return [locatePoint(bond, startInset, across), locatePoint(bond, length - endInset, across)];
}

/** The side of a double bond's second line: inside the ring or the bend, or 0 for two centered lines. */
function selectSecondLineSide({ from, to, ringCenter }: BondGeometry): number {
  if (ringCenter) return getSideOfLine(from, to, ringCenter);
  const isSymmetric = (end: BondEnd): boolean => end.neighbors.length !== 1 || end.clearance > 0;
  if (isSymmetric(from) && isSymmetric(to)) return 0;
  const sides = [...from.neighbors, ...to.neighbors].map((neighbor) => getSideOfLine(from, to, neighbor));
  return Math.sign(sumValues(sides)) || sides[0];
}

function createHashes(bond: BondGeometry): Polyline[] {
  const length = measureDistance(bond.from, bond.to) - bond.from.clearance - bond.to.clearance;
  const hashCount = Math.max(3, Math.round(length / HASH_SPACING));
  return Array.from({ length: hashCount }, (_, index) => {
    const fraction = (index + 1) / hashCount;
    const along = bond.from.clearance + fraction * length;
    return [-1, 1].map((side) => locatePoint(bond, along, side * fraction * WEDGE_HALF_WIDTH));
  });
}

export function createWedge(bond: BondGeometry): Polyline {
  const end = measureDistance(bond.from, bond.to) - bond.to.clearance;
  const corners = [-1, 1].map((side) => locatePoint(bond, end, side * WEDGE_HALF_WIDTH));
  return [locatePoint(bond, bond.from.clearance, 0), ...corners];
}

/** For every bond but a wedge. */
export function createBondLines(bond: BondGeometry): Polyline[] {
  if (bond.stereo === 'hash') return createHashes(bond);
  const axis = createParallelLine(bond, 0, 1);
  if (bond.order === 1) return [axis];
  if (bond.order === 3)
    return [axis, ...[-1, 1].map((side) => createParallelLine(bond, side * TRIPLE_LINE_SPACING, 0.5))];
  const side = selectSecondLineSide(bond);
  if (side !== 0) return [axis, createParallelLine(bond, side * LINE_SPACING, 0.5)];
  return [-1, 1].map((lineSide) => createParallelLine(bond, (lineSide * LINE_SPACING) / 2, 1));
}

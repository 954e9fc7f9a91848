import { measureAngle, measureDistance, offsetPoint, type Point } from '../../geometry/point';
import { applyBondTool } from './bond-tool';
import {
  BOND_LENGTH,
  collectFragment,
  findNearestAtomIndex,
  listNeighbors,
  removeAtoms,
  updateAtom,
  type BondStyle,
  type Drawing,
} from './drawing';
import { applyRingTool, type RingTemplate } from './ring-tool';
import { findStartTarget, findTarget, getEndPoint, type Stroke, type Target } from './stroke';

export type Tool =
  | { readonly kind: 'bond'; readonly style: BondStyle }
  | { readonly kind: 'ring'; readonly template: RingTemplate }
  | { readonly kind: 'charge'; readonly step: 1 | -1 }
  | { readonly kind: 'move' }
  | { readonly kind: 'erase' };

const MAX_CHARGE = 4;
const ERASER_STEP = BOND_LENGTH / 8;

function changeCharge(drawing: Drawing, { points, hitRadius }: Stroke, step: number): Drawing {
  const atomIndex = findNearestAtomIndex(drawing, points[0], hitRadius);
  if (atomIndex < 0) return drawing;
  const charge = drawing.atoms[atomIndex].charge + step;
  return Math.abs(charge) > MAX_CHARGE ? drawing : updateAtom(drawing, atomIndex, { charge });
}

/** An atom moves alone; a bond takes its whole fragment along. */
function moveTarget(drawing: Drawing, stroke: Stroke): Drawing {
  const target = findStartTarget(drawing, stroke);
  if (!target) return drawing;
  const movedIndices =
    target.kind === 'atom' ? new Set([target.index]) : collectFragment(drawing, drawing.bonds[target.index].from);
  const [start, end] = [stroke.points[0], getEndPoint(stroke)];
  const atoms = drawing.atoms.map((atom, index) =>
    movedIndices.has(index) ? { ...atom, x: atom.x + (end.x - start.x), y: atom.y + (end.y - start.y) } : atom,
  );
  return { ...drawing, atoms };
}

/** Fills the gaps between the samples of a fast stroke. */
function resamplePath(points: readonly Point[]): Point[] {
  return points.flatMap((point, index) => {
    const next = points[index + 1] ?? point;
    const length = Math.max(1, Math.ceil(measureDistance(point, next) / ERASER_STEP));
    return Array.from({ length }, (_, step) => offsetPoint(point, measureAngle(point, next), step * ERASER_STEP));
  });
}

function eraseTargets(drawing: Drawing, { points, hitRadius }: Stroke): Drawing {
  const targets = resamplePath(points).map((point) => findTarget(drawing, point, hitRadius));
  const listIndices = (kind: Target['kind']): number[] =>
    targets.flatMap((target) => (target?.kind === kind ? [target.index] : []));
  const bondIndices = listIndices('bond');
  const unbonded = { ...drawing, bonds: drawing.bonds.filter((_, index) => !bondIndices.includes(index)) };
  // A carbon is drawn as the end of its bonds, so it goes with the last of them.
  const isolatedCarbonIndices = bondIndices
    .flatMap((index) => [drawing.bonds[index].from, drawing.bonds[index].to])
    .filter((index) => drawing.atoms[index].element === 'C' && listNeighbors(unbonded, index).length === 0);
  return removeAtoms(unbonded, [...listIndices('atom'), ...isolatedCarbonIndices]);
}

/** Returns the drawing after `stroke`, which also serves as its preview while the finger is down. */
export function applyStroke(drawing: Drawing, stroke: Stroke, tool: Tool, element: string): Drawing {
  switch (tool.kind) {
    case 'bond':
      return applyBondTool(drawing, stroke, tool.style, element);
    case 'ring':
      return applyRingTool(drawing, stroke, tool.template);
    case 'charge':
      return changeCharge(drawing, stroke, tool.step);
    case 'move':
      return moveTarget(drawing, stroke);
    case 'erase':
      return eraseTargets(drawing, stroke);
  }
}

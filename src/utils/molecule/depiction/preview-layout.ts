import type { Molecule } from 'openchemlib';

import { computeBounds, measureAngle, measureDistance, offsetPoint, type Point } from '../../geometry/point';
import { findMinimumBy } from '../../numbers';
import { convertToDrawing, layOutMolecule } from '../drawing/chemistry';
import { BOND_LENGTH, listNeighbors, type Drawing } from '../drawing/drawing';

const ORIGIN: Point = { x: 0, y: 0 };
/** Turning by 60° keeps the vertical bonds of rings vertical. */
const ALTERNATIVE_ROTATIONS = [Math.PI / 3, -Math.PI / 3];
/** Height over width. */
const MIN_PORTRAIT_RATIO = 1.3;

/** Two atoms side by side, or the ligands of an achiral AXₙ species at equal angles. Null for any other molecule. */
function spreadLigands(drawing: Drawing): Point[] | null {
  const { atoms, bonds } = drawing;
  if (atoms.length === 2 && bonds.length === 1) return [ORIGIN, { x: BOND_LENGTH, y: 0 }];
  const centerIndex = atoms.findIndex((_, index) => listNeighbors(drawing, index).length === atoms.length - 1);
  if (centerIndex < 0 || bonds.length < 4 || bonds.length >= atoms.length) return null;
  if (bonds.some(({ stereo }) => stereo !== 'none')) return null;
  const ligands = listNeighbors(drawing, centerIndex);
  return atoms.map((_, index) => {
    const angle = (2 * Math.PI * ligands.indexOf(index)) / ligands.length - Math.PI / 2;
    return index === centerIndex ? ORIGIN : offsetPoint(ORIGIN, angle, BOND_LENGTH);
  });
}

function rotateToLandscape(points: readonly Point[]): readonly Point[] {
  const measureHeight = (candidate: readonly Point[]): number => computeBounds(candidate, 0).height;
  if (measureHeight(points) < MIN_PORTRAIT_RATIO * computeBounds(points, 0).width) return points;
  const rotatedLayouts = ALTERNATIVE_ROTATIONS.map((rotation) =>
    points.map((point) => offsetPoint(ORIGIN, measureAngle(ORIGIN, point) + rotation, measureDistance(ORIGIN, point))),
  );
  return findMinimumBy([points, ...rotatedLayouts], measureHeight);
}

/** Gives `molecule` the 2D coordinates that suit a wide card. */
export function layOutPreview(molecule: Molecule): void {
  layOutMolecule(molecule);
  const drawing = convertToDrawing(molecule);
  (spreadLigands(drawing) ?? rotateToLandscape(drawing.atoms)).forEach(({ x, y }, index) => {
    molecule.setAtomX(index, x);
    molecule.setAtomY(index, y);
  });
}

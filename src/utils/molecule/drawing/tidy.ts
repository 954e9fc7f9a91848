import { Molecule } from 'openchemlib';

import { computeMeanPoint, measureAngle, measureDistance, offsetPoint, type Point } from '../../geometry/point';
import { findMinimumBy } from '../../numbers';
import { convertToDrawing, convertToMolecule, layOutMolecule } from './chemistry';
import type { BondStereo, Drawing } from './drawing';
import { snapAngle } from './placement';

const MIRRORED_STEREO: Readonly<Record<BondStereo, BondStereo>> = { none: 'none', wedge: 'hash', hash: 'wedge' };

/** Views the molecule from behind, which keeps its configuration. */
function flipDrawing({ atoms, bonds }: Drawing): Drawing {
  return {
    atoms: atoms.map((atom) => ({ ...atom, x: -atom.x })),
    bonds: bonds.map((bond) => ({ ...bond, stereo: MIRRORED_STEREO[bond.stereo] })),
  };
}

/** The least-squares superposition of atom i on `targets[i]`, with the rotation rounded to 30°. */
function superposeDrawing(drawing: Drawing, targets: readonly Point[]): Drawing {
  const [center, targetCenter] = [computeMeanPoint(drawing.atoms), computeMeanPoint(targets)];
  let rotationSum: Point = { x: 0, y: 0 };
  drawing.atoms.forEach((atom, index) => {
    const angle = measureAngle(targetCenter, targets[index]) - measureAngle(center, atom);
    const weight = measureDistance(targetCenter, targets[index]) * measureDistance(center, atom);
    rotationSum = offsetPoint(rotationSum, angle, weight);
  });
  const rotation = snapAngle(Math.atan2(rotationSum.y, rotationSum.x));
  const atoms = drawing.atoms.map((atom) => ({
    ...atom,
    ...offsetPoint(targetCenter, measureAngle(center, atom) + rotation, measureDistance(center, atom)),
  }));
  return { ...drawing, atoms };
}

/** Redraws with standard lengths and angles, as near to the user's orientation as those allow. */
export function tidyDrawing(drawing: Drawing): Drawing {
  if (drawing.bonds.length === 0) return drawing;
  const molecule = convertToMolecule(drawing);
  molecule.ensureHelperArrays(Molecule.cHelperParities);
  layOutMolecule(molecule);

  const layout = convertToDrawing(molecule);
  const targets = layout.atoms.map((_, index) => drawing.atoms[molecule.getAtomMapNo(index) - 1]);
  const measureDeviation = ({ atoms }: Drawing): number =>
    atoms.reduce((sum, atom, index) => sum + measureDistance(atom, targets[index]) ** 2, 0);
  const alternatives = [layout, flipDrawing(layout)].map((view) => superposeDrawing(view, targets));
  return findMinimumBy(alternatives, measureDeviation);
}

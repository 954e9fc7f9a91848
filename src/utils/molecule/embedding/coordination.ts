/** The stated arrangement of ligands at a square-planar, trigonal-bipyramidal or octahedral center. */
import { computeDeterminant } from '../../geometry/matrix';
import { computeAngleDegrees, readVector, subtractVectors } from '../../geometry/vector';
import type { SmilesAtom } from '../smiles/smiles-syntax';
import type { ChiralConstraint, CoordinationConstraint } from './types';

/** In Å³, of three bonds at right angles; hydrides have the shortest. */
const MIN_CORNER_VOLUME = 3;
const MIN_CORNER_DETERMINANT = 0.5;
/** Under half the difference between cis and trans, and above the distortion by a four-membered chelate. */
const MAX_ANGLE_ERROR_DEGREES = 40;

export function listCoordinationConstraints(atoms: readonly SmilesAtom[]): CoordinationConstraint[] {
  return atoms.flatMap(({ neighbors, ligandDirections }, center) =>
    ligandDirections ? [{ atoms: [center, ...neighbors], directions: ligandDirections }] : [],
  );
}

/** Angles cannot tell Δ from Λ, so each corner of the polyhedron also has a signed volume. */
export function listCornerConstraints({ atoms, directions }: CoordinationConstraint): ChiralConstraint[] {
  const [center, ...ligands] = atoms;
  const indices = ligands.map((_, index) => index);
  const triples = indices.flatMap((i) =>
    indices.slice(i + 1).flatMap((j) => indices.slice(i + 1).map((k) => [i, j, k])),
  );
  return triples
    .filter(([i, j, k]) => computeDeterminant([directions[i], directions[j], directions[k]]) > MIN_CORNER_DETERMINANT)
    .map(([i, j, k]) => ({ atoms: [center, ligands[i], ligands[j], ligands[k]], minVolume: MIN_CORNER_VOLUME }));
}

export function hasStatedAngles({ atoms, directions }: CoordinationConstraint, positions: Float64Array): boolean {
  const [center, ...ligands] = atoms.map((atom) => readVector(positions, atom));
  const bonds = ligands.map((ligand) => subtractVectors(ligand, center));
  return bonds.every((first, i) =>
    bonds.every(
      (second, j) =>
        Math.abs(computeAngleDegrees(first, second) - computeAngleDegrees(directions[i], directions[j])) <
        MAX_ANGLE_ERROR_DEGREES,
    ),
  );
}

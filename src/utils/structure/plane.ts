import type { HalfSpace } from '../geometry/half-spaces';
import {
  computeCrossProduct,
  computeDotProduct,
  computeLength,
  normalizeVector,
  subtractVectors,
} from '../geometry/vector';
import { getAtomPosition } from './structure';
import type { Plane, Structure } from './types';

/** In Å²: three atoms with a shorter cross product are collinear. */
const MINIMUM_NORMAL_LENGTH = 1e-6;

/**
 * Returns n and d of the plane n · r = d through atoms A, B and C, with n along (B − A) × (C − A), or null if they are
 * collinear. The positive side is where n · r > d.
 */
export function computePlaneEquation(structure: Structure, { atoms }: Pick<Plane, 'atoms'>): HalfSpace | null {
  const [first, second, third] = atoms.map((atom) => getAtomPosition(structure, atom));
  const product = computeCrossProduct(subtractVectors(second, first), subtractVectors(third, first));
  if (computeLength(product) < MINIMUM_NORMAL_LENGTH) return null;
  const normal = normalizeVector(product);
  return { normal, offset: computeDotProduct(normal, first) };
}

/** The chiral term of distance geometry: w (V − V_min)² for each signed volume V, in Å³, that is below its minimum. */
import { DIMENSION, type AtomQuadruple, type ChiralConstraint } from './types';

const CHIRAL_WEIGHT = 0.1;

/** Returns (b − a) · ((c − a) × (d − a)) in the first three of each atom's `stride` coordinates. */
export function computeChiralVolume(coordinates: Float64Array, stride: number, atoms: AtomQuadruple): number {
  const a = stride * atoms[0];
  const b = stride * atoms[1];
  const c = stride * atoms[2];
  const d = stride * atoms[3];
  const cx = coordinates[c] - coordinates[a];
  const cy = coordinates[c + 1] - coordinates[a + 1];
  const cz = coordinates[c + 2] - coordinates[a + 2];
  const dx = coordinates[d] - coordinates[a];
  const dy = coordinates[d + 1] - coordinates[a + 1];
  const dz = coordinates[d + 2] - coordinates[a + 2];
  return (
    (coordinates[b] - coordinates[a]) * (cy * dz - cz * dy) +
    (coordinates[b + 1] - coordinates[a + 1]) * (cz * dx - cx * dz) +
    (coordinates[b + 2] - coordinates[a + 2]) * (cx * dy - cy * dx)
  );
}

/** Adds `scale` times the derivative of the volume by atom `moved`, given the atoms that follow it in cyclic order. */
function addVolumeGradient(
  coordinates: Float64Array,
  gradient: Float64Array,
  origin: number,
  moved: number,
  next: number,
  last: number,
  scale: number,
): void {
  for (let x = 0, y = 1, z = 2; x < 3; y = z, z = x, x++) {
    const minor =
      (coordinates[next + y] - coordinates[origin + y]) * (coordinates[last + z] - coordinates[origin + z]) -
      (coordinates[next + z] - coordinates[origin + z]) * (coordinates[last + y] - coordinates[origin + y]);
    gradient[moved + x] += scale * minor;
    gradient[origin + x] -= scale * minor;
  }
}

export function accumulateChiralError(
  constraints: readonly ChiralConstraint[],
  coordinates: Float64Array,
  gradient: Float64Array,
): number {
  let error = 0;
  for (let index = 0; index < constraints.length; index++) {
    const { atoms, minVolume } = constraints[index];
    const deviation = computeChiralVolume(coordinates, DIMENSION, atoms) - minVolume;
    if (deviation >= 0) continue;
    error += CHIRAL_WEIGHT * deviation * deviation;
    const a = DIMENSION * atoms[0];
    const b = DIMENSION * atoms[1];
    const c = DIMENSION * atoms[2];
    const d = DIMENSION * atoms[3];
    const scale = 2 * CHIRAL_WEIGHT * deviation;
    addVolumeGradient(coordinates, gradient, a, b, c, d, scale);
    addVolumeGradient(coordinates, gradient, a, c, d, b, scale);
    addVolumeGradient(coordinates, gradient, a, d, b, c, scale);
  }
  return error;
}

/**
 * The error function of distance geometry, in four dimensions: Σ w (d − d₀)² over the restraints, (d − d_min)² over
 * atoms that are too close, (V − V_min)² over chiral volumes that are too small, and a penalty on the fourth coordinate.
 * The extra dimension lets atoms pass one another, so that centers invert and rings unknot without a barrier.
 * Havel, Encyclopedia of Computational Chemistry (1998); Blaney and Dixon, Rev. Comput. Chem. 5, 299 (1994).
 */
import { isNeighborListStale } from '../../force-field/neighbor-skin';
import type { EnergyAccumulator } from '../../force-field/types';
import { DIMENSION, type DistanceRestraint } from './types';

const CONTACT_WEIGHT = 0.2;
/** The list of nearby contacts reaches this far beyond their minimum distances. */
const SKIN_ANGSTROM = 2;

function computeSquaredDistance(coordinates: Float64Array, first: number, second: number): number {
  const dx = coordinates[first] - coordinates[second];
  const dy = coordinates[first + 1] - coordinates[second + 1];
  const dz = coordinates[first + 2] - coordinates[second + 2];
  const dw = coordinates[first + 3] - coordinates[second + 3];
  return dx * dx + dy * dy + dz * dz + dw * dw;
}

/** Adds `scale` times the difference of two points to the gradient of the first, and its opposite to the second. */
function addPairGradient(
  coordinates: Float64Array,
  gradient: Float64Array,
  first: number,
  second: number,
  scale: number,
): void {
  for (let axis = 0; axis < DIMENSION; axis++) {
    const component = scale * (coordinates[first + axis] - coordinates[second + axis]);
    gradient[first + axis] += component;
    gradient[second + axis] -= component;
  }
}

export function accumulateRestraintError(
  restraints: readonly DistanceRestraint[],
  coordinates: Float64Array,
  gradient: Float64Array,
): number {
  let error = 0;
  for (let index = 0; index < restraints.length; index++) {
    const { first, second, distance: targetDistance, weight } = restraints[index];
    const distance = Math.sqrt(computeSquaredDistance(coordinates, DIMENSION * first, DIMENSION * second));
    const deviation = distance - targetDistance;
    error += weight * deviation * deviation;
    addPairGradient(coordinates, gradient, DIMENSION * first, DIMENSION * second, (2 * weight * deviation) / distance);
  }
  return error;
}

/** `minDistances` is a flat square matrix, of which the lower triangle is read; 0 lets two atoms come together. */
export function createContactTerm(minDistances: Float64Array, atomCount: number): EnergyAccumulator {
  const listCoordinates = new Float64Array(DIMENSION * atomCount).fill(Infinity);
  const nearbyPairs = new Int32Array(atomCount * atomCount);
  let pairEnd = 0;

  function listNearbyPairs(coordinates: Float64Array): void {
    listCoordinates.set(coordinates);
    let end = 0;
    for (let first = 0; first < atomCount; first++) {
      for (let second = 0; second < first; second++) {
        const minDistance = minDistances[first * atomCount + second];
        const range = minDistance + SKIN_ANGSTROM;
        if (
          minDistance > 0 &&
          computeSquaredDistance(coordinates, DIMENSION * first, DIMENSION * second) < range * range
        ) {
          nearbyPairs[end++] = first;
          nearbyPairs[end++] = second;
        }
      }
    }
    pairEnd = end;
  }

  return (coordinates, gradient) => {
    if (isNeighborListStale(coordinates, listCoordinates, DIMENSION, SKIN_ANGSTROM)) listNearbyPairs(coordinates);
    let error = 0;
    for (let index = 0; index < pairEnd; index += 2) {
      const first = nearbyPairs[index];
      const second = nearbyPairs[index + 1];
      const minDistance = minDistances[first * atomCount + second];
      const squaredDistance = computeSquaredDistance(coordinates, DIMENSION * first, DIMENSION * second);
      if (squaredDistance >= minDistance * minDistance) continue;
      const distance = Math.sqrt(squaredDistance);
      const deviation = distance - minDistance;
      error += CONTACT_WEIGHT * deviation * deviation;
      addPairGradient(
        coordinates,
        gradient,
        DIMENSION * first,
        DIMENSION * second,
        (2 * CONTACT_WEIGHT * deviation) / distance,
      );
    }
    return error;
  };
}

export function accumulateFourthDimensionError(
  weight: number,
  coordinates: Float64Array,
  gradient: Float64Array,
): number {
  let error = 0;
  for (let index = DIMENSION - 1; index < coordinates.length; index += DIMENSION) {
    error += weight * coordinates[index] * coordinates[index];
    gradient[index] += 2 * weight * coordinates[index];
  }
  return error;
}

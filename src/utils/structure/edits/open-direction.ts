/** Chooses where around an atom to attach another: the direction that minimizes Σ 1/r⁶ to the atoms nearby. */
import {
  addVectors,
  computeCrossProduct,
  computeDotProduct,
  findPerpendicular,
  normalizeVector,
  scaleVector,
  type Vector3,
} from '../../geometry/vector';
import { findMinimumBy } from '../../numbers';

export interface Surroundings {
  /** From the anchor to each other atom, in Å. */
  readonly obstacles: readonly Vector3[];
  /** Unit vectors along the bonds that the new one should meet at the tetrahedral angle. */
  readonly tetrahedralBonds: readonly Vector3[];
  /** A unit vector that decides between equally open directions. */
  readonly preferredDirection: Vector3;
}

const SAMPLE_COUNT = 80;
const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));
const TETRAHEDRAL_COSINE = -1 / 3;
const TETRAHEDRAL_WEIGHT = 100;
/** The fraction of the cost that the preferred direction can change. */
const PREFERENCE_WEIGHT = 0.02;
const FIRST_STEP_RADIANS = 0.2;
const LAST_STEP_RADIANS = 0.002;
const STEP_FACTOR = 0.7;

/** A Fibonacci lattice on the unit sphere. */
const SAMPLE_DIRECTIONS = Array.from({ length: SAMPLE_COUNT }, (_, index): Vector3 => {
  const z = 1 - (2 * index + 1) / SAMPLE_COUNT;
  const radius = Math.sqrt(1 - z * z);
  return [radius * Math.cos(index * GOLDEN_ANGLE_RADIANS), radius * Math.sin(index * GOLDEN_ANGLE_RADIANS), z];
});

function computeCost(direction: Vector3, bondLength: number, { obstacles, tetrahedralBonds }: Surroundings): number {
  let cost = 0;
  for (let index = 0; index < obstacles.length; index++) {
    const x = obstacles[index][0] / bondLength - direction[0];
    const y = obstacles[index][1] / bondLength - direction[1];
    const z = obstacles[index][2] / bondLength - direction[2];
    const squaredDistance = x * x + y * y + z * z;
    cost += 1 / (squaredDistance * squaredDistance * squaredDistance);
  }
  for (const bond of tetrahedralBonds) {
    cost += TETRAHEDRAL_WEIGHT * (computeDotProduct(bond, direction) - TETRAHEDRAL_COSINE) ** 2;
  }
  return cost;
}

/** Pattern search on the sphere, down to the nearest minimum. */
function refineDirection(start: Vector3, getCost: (direction: Vector3) => number): Vector3 {
  let direction = start;
  for (let step = FIRST_STEP_RADIANS; step > LAST_STEP_RADIANS; step *= STEP_FACTOR) {
    const first = findPerpendicular(direction);
    const second = computeCrossProduct(direction, first);
    const steps = [first, second].flatMap((axis) => [scaleVector(axis, step), scaleVector(axis, -step)]);
    const center = direction;
    direction = findMinimumBy([center, ...steps.map((offset) => normalizeVector(addVectors(center, offset)))], getCost);
  }
  return direction;
}

export function findOpenDirection(bondLength: number, surroundings: Surroundings): Vector3 {
  const { obstacles, preferredDirection } = surroundings;
  if (obstacles.length === 0) return preferredDirection;
  const getCost = (direction: Vector3): number => computeCost(direction, bondLength, surroundings);
  const getBiasedCost = (direction: Vector3): number =>
    getCost(direction) * (1 - PREFERENCE_WEIGHT * computeDotProduct(direction, preferredDirection));
  return refineDirection(findMinimumBy(SAMPLE_DIRECTIONS, getBiasedCost), getCost);
}

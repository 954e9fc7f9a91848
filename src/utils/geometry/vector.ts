export type Vector3 = readonly [number, number, number];

export const ZERO_VECTOR: Vector3 = [0, 0, 0];
export const AXES = [0, 1, 2] as const;
export const RADIANS_PER_DEGREE = Math.PI / 180;

export function mapVector(vector: Vector3, transform: (value: number, axis: number) => number): Vector3 {
  return [transform(vector[0], 0), transform(vector[1], 1), transform(vector[2], 2)];
}

export function addVectors(u: Vector3, v: Vector3): Vector3 {
  return [u[0] + v[0], u[1] + v[1], u[2] + v[2]];
}

export function subtractVectors(u: Vector3, v: Vector3): Vector3 {
  return [u[0] - v[0], u[1] - v[1], u[2] - v[2]];
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** `fraction` runs from 0 at `start` to 1 at `end`. */
export function interpolateVectors(start: Vector3, end: Vector3, fraction: number): Vector3 {
  return addVectors(start, scaleVector(subtractVectors(end, start), fraction));
}

export function areVectorsEqual(u: Vector3, v: Vector3): boolean {
  return u[0] === v[0] && u[1] === v[1] && u[2] === v[2];
}

export function computeDotProduct(u: Vector3, v: Vector3): number {
  return u[0] * v[0] + u[1] * v[1] + u[2] * v[2];
}

export function computeCrossProduct(u: Vector3, v: Vector3): Vector3 {
  return [u[1] * v[2] - u[2] * v[1], u[2] * v[0] - u[0] * v[2], u[0] * v[1] - u[1] * v[0]];
}

export function computeLength(vector: Vector3): number {
  return Math.sqrt(computeDotProduct(vector, vector));
}

export function computeDistance(u: Vector3, v: Vector3): number {
  return computeLength(subtractVectors(u, v));
}

export function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / computeLength(vector));
}

export function computeCentroid(points: readonly Vector3[]): Vector3 {
  return scaleVector(points.reduce(addVectors, ZERO_VECTOR), 1 / points.length);
}

/** Returns the part of `vector` that is perpendicular to `unitAxis`. */
export function removeComponent(vector: Vector3, unitAxis: Vector3): Vector3 {
  return subtractVectors(vector, scaleVector(unitAxis, computeDotProduct(vector, unitAxis)));
}

/** Returns a unit vector perpendicular to `vector`. */
export function findPerpendicular(vector: Vector3): Vector3 {
  return normalizeVector(
    Math.abs(vector[0]) > Math.abs(vector[2]) ? [-vector[1], vector[0], 0] : [0, -vector[2], vector[1]],
  );
}

export function computeAngleDegrees(u: Vector3, v: Vector3): number {
  return Math.atan2(computeLength(computeCrossProduct(u, v)), computeDotProduct(u, v)) / RADIANS_PER_DEGREE;
}

/** Returns the signed dihedral angle about the second–third axis, in the IUPAC convention. */
export function computeDihedralDegrees(first: Vector3, second: Vector3, third: Vector3, fourth: Vector3): number {
  const u = subtractVectors(second, first);
  const v = subtractVectors(third, second);
  const normal = computeCrossProduct(v, subtractVectors(fourth, third));
  const sine = computeLength(v) * computeDotProduct(u, normal);
  return Math.atan2(sine, computeDotProduct(computeCrossProduct(u, v), normal)) / RADIANS_PER_DEGREE;
}

/** Reads vector number `index` of a flat x, y, z array. */
export function readVector(values: ArrayLike<number>, index: number): Vector3 {
  return [values[3 * index], values[3 * index + 1], values[3 * index + 2]];
}

/** Enumerates reciprocal-lattice points g = h a* + k b* + l c*, in 1/Å without the factor 2π. */
import { computeCellVolume, computeReciprocalVectors } from '../geometry/cell';
import { multiplyVectorMatrix, type Matrix3 } from '../geometry/matrix';
import { computeDotProduct, computeLength, type Vector3 } from '../geometry/vector';

/** The reflections (h, k, l) with lMin ≤ l ≤ lMax. */
export interface ReflectionRow {
  readonly h: number;
  readonly k: number;
  readonly lMin: number;
  readonly lMax: number;
}

export interface ReflectionList {
  readonly rows: readonly ReflectionRow[];
  /** A flat h, k, l array, in the order of `rows`. */
  readonly indices: Int32Array;
  /** g² of each reflection, in 1/Å². */
  readonly squaredLengths: Float64Array;
}

/** Keeps a reflection that lies on the limiting sphere to within rounding error. */
const LIMIT_TOLERANCE = 1e-9;

/** Returns about how many Friedel pairs have g ≤ `gMax`. */
export function estimateFriedelPairCount(vectors: Matrix3, gMax: number): number {
  return (2 / 3) * Math.PI * gMax ** 3 * computeCellVolume(vectors);
}

/** Returns one reflection of each Friedel pair with 0 < g ≤ `gMax`. */
export function listReflectionRows(vectors: Matrix3, gMax: number): ReflectionRow[] {
  const reciprocalVectors = computeReciprocalVectors(vectors);
  const cStar = reciprocalVectors[2];
  const squaredCStar = computeDotProduct(cStar, cStar);
  const radius = gMax * (1 + LIMIT_TOLERANCE);
  const [hMax, kMax] = vectors.map((vector) => Math.floor(radius * computeLength(vector)));
  // `| 0` keeps the indices small integers, never −0, so that the engine compiles the sums for one shape of row.
  const rows: ReflectionRow[] = [];
  for (let h = 0; h <= hMax; h++) {
    for (let k = h === 0 ? 0 : -kMax; k <= kMax; k++) {
      // The roots of |origin + l c*|² = radius².
      const origin = multiplyVectorMatrix([h, k, 0], reciprocalVectors);
      const center = -computeDotProduct(origin, cStar) / squaredCStar;
      const halfWidth = Math.sqrt(
        center * center + (radius * radius - computeDotProduct(origin, origin)) / squaredCStar,
      );
      const lMin = h === 0 && k === 0 ? 1 : Math.ceil(center - halfWidth);
      const lMax = Math.floor(center + halfWidth);
      if (lMin <= lMax) rows.push({ h: h | 0, k: k | 0, lMin: lMin | 0, lMax: lMax | 0 });
    }
  }
  return rows;
}

/** Keeps the reflections with hu + kv + lw = 0. `zoneAxis` holds integers. */
export function restrictRowsToZone(rows: readonly ReflectionRow[], [u, v, w]: Vector3): ReflectionRow[] {
  return rows.flatMap((row) => {
    const partialSum = row.h * u + row.k * v;
    if (w === 0) return partialSum === 0 ? [row] : [];
    const l = -partialSum / w;
    return Number.isInteger(l) && l >= row.lMin && l <= row.lMax ? [{ ...row, lMin: l | 0, lMax: l | 0 }] : [];
  });
}

function countReflections(rows: readonly ReflectionRow[]): number {
  return rows.reduce((count, { lMin, lMax }) => count + lMax - lMin + 1, 0);
}

export function buildReflectionList(vectors: Matrix3, rows: readonly ReflectionRow[]): ReflectionList {
  const reciprocalVectors = computeReciprocalVectors(vectors);
  const [cx, cy, cz] = reciprocalVectors[2];
  const squaredLengths = new Float64Array(countReflections(rows));
  const indices = new Int32Array(3 * squaredLengths.length);
  let index = 0;
  for (const { h, k, lMin, lMax } of rows) {
    const [x, y, z] = multiplyVectorMatrix([h, k, 0], reciprocalVectors);
    for (let l = lMin; l <= lMax; l++, index++) {
      indices[3 * index] = h;
      indices[3 * index + 1] = k;
      indices[3 * index + 2] = l;
      const gx = x + l * cx;
      const gy = y + l * cy;
      const gz = z + l * cz;
      squaredLengths[index] = gx * gx + gy * gy + gz * gz;
    }
  }
  return { rows, indices, squaredLengths };
}

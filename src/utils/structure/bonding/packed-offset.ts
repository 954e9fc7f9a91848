/** A lattice translation as one number. The packing is linear: packed offsets add and negate as the vectors do. */
import type { Vector3 } from '../../geometry/vector';

/** Components up to half of this are exact. */
const RADIX = 2 ** 16;

export function packOffset(a: number, b: number, c: number): number {
  return (c * RADIX + b) * RADIX + a;
}

export function packVector(offset: Vector3): number {
  return packOffset(offset[0], offset[1], offset[2]);
}

export function unpackOffset(packed: number): Vector3 {
  const c = Math.round(packed / RADIX / RADIX);
  const b = Math.round(packed / RADIX - c * RADIX);
  // Adding 0 turns −0 into 0.
  return [packed - packOffset(0, b, c) + 0, b + 0, c + 0];
}

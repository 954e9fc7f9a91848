/** Atoms that are fixed along only some axes, as selective dynamics and `move_mask` allow. */
import { invertMatrix, multiplyVectorMatrix, type Matrix3 } from '../geometry/matrix';
import { AXES, computeLength, normalizeVector } from '../geometry/vector';
import type { AxisFlags, Site } from './types';

const NO_AXES: AxisFlags = [false, false, false];
const ALL_AXES: AxisFlags = [true, true, true];
/** Of a unit vector: a smaller component is the rounding of a file's cell. */
const MIN_COMPONENT = 1e-4;

export function getFixedAxes({ isFixed, fixedAxes }: Site): AxisFlags {
  return isFixed ? ALL_AXES : (fixedAxes ?? NO_AXES);
}

export function applyFixedAxes(site: Site, fixedAxes: AxisFlags): Site {
  if (!fixedAxes.includes(true)) return site;
  return fixedAxes.includes(false) ? { ...site, fixedAxes } : { ...site, isFixed: true };
}

/**
 * Returns the flags along `toVectors` that leave the same line or plane free as `fixedAxes` does along `fromVectors`,
 * or null if there are none.
 */
export function convertFixedAxes(fixedAxes: AxisFlags, fromVectors: Matrix3, toVectors: Matrix3): AxisFlags | null {
  const inverse = invertMatrix(toVectors);
  const freeDirections = AXES.filter((axis) => !fixedAxes[axis]).map((axis) =>
    multiplyVectorMatrix(normalizeVector(fromVectors[axis]), inverse),
  );
  const [a, b, c] = AXES.map((axis) =>
    freeDirections.every((direction) => Math.abs(direction[axis]) * computeLength(toVectors[axis]) < MIN_COMPONENT),
  );
  return [a, b, c].filter((isFixed) => !isFixed).length === freeDirections.length ? [a, b, c] : null;
}

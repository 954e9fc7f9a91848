import { roundToDecimals, type Limits } from '../numbers';
import type { CellParameterName } from '../symmetry/crystal-system';

const LENGTH_LIMITS_ANGSTROM: Limits = { minimum: 0.5, maximum: 100 };
const ANGLE_LIMITS_DEGREES: Limits = { minimum: 20, maximum: 160 };
const FIELD_DECIMAL_COUNT = 5;

/**
 * The range of a typed cell parameter. A supercell, slab or import can already lie outside the usual range, and stays
 * editable: such a length may grow to twice `initialValue`, and any other value may move back toward the range.
 */
export function getCellLimits(name: CellParameterName, initialValue: number): Limits {
  const isLength = ['a', 'b', 'c'].includes(name);
  const { minimum, maximum } = isLength ? LENGTH_LIMITS_ANGSTROM : ANGLE_LIMITS_DEGREES;
  const roundedValue = roundToDecimals(initialValue, FIELD_DECIMAL_COUNT);
  const extendedMaximum = isLength ? Math.ceil(2 * roundedValue) : roundedValue;
  return { minimum: Math.min(minimum, roundedValue), maximum: roundedValue > maximum ? extendedMaximum : maximum };
}

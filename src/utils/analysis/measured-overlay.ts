/** Puts a measured pattern on the scale of the calculated one. */
import type { Range } from '../figure/range';
import type { MeasuredPattern } from './measured-pattern';

export interface MeasuredOverlay {
  readonly fileName: string;
  readonly pattern: MeasuredPattern;
  /** At 1, the strongest measured point in range has intensity 100. */
  readonly measuredScale: number;
  /** Added to each measured angle. */
  readonly zeroShiftDegrees: number;
}

/** Returns the shifted points that lie within `range`, scaled. */
export function alignMeasuredPattern(overlay: MeasuredOverlay, [start, end]: Range): MeasuredPattern {
  const angles = overlay.pattern.twoThetaDegrees.map((angle) => angle + overlay.zeroShiftDegrees);
  const isInRange = (_: number, index: number): boolean => angles[index] >= start && angles[index] <= end;
  const intensities = overlay.pattern.intensities.filter(isInRange);
  const maximum = intensities.reduce((greatest, value) => Math.max(greatest, Math.abs(value)), 0) || 1;
  return {
    twoThetaDegrees: angles.filter(isInRange),
    intensities: intensities.map((intensity) => (100 * overlay.measuredScale * intensity) / maximum),
  };
}

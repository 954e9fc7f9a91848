/**
 * Finds a step length α that meets the strong Wolfe conditions, E(α) ≤ E(0) + c₁ α E′(0) and |E′(α)| ≤ c₂ |E′(0)|.
 * Nocedal and Wright, Numerical Optimization, 2nd edition (2006), chapter 3.
 */
import { clampValue } from '../numbers';

export interface LinePoint {
  readonly stepLength: number;
  readonly energy: number;
  readonly slope: number;
}

/** c₁ and c₂. */
const SUFFICIENT_DECREASE = 1e-4;
const SLOPE_REDUCTION = 0.3;
const MAX_TRIAL_COUNT = 20;
const MAX_EXTRAPOLATION_FACTOR = 5;

/** Returns the minimum of the cubic through two points, kept away from both. */
function interpolateStepLength(low: LinePoint, high: LinePoint): number {
  const width = high.stepLength - low.stepLength;
  const d1 = low.slope + high.slope - (3 * (high.energy - low.energy)) / width;
  const d2 = Math.sign(width) * Math.sqrt(d1 * d1 - low.slope * high.slope);
  const fraction = 1 - (high.slope + d2 - d1) / (high.slope - low.slope + 2 * d2);
  return low.stepLength + width * (Number.isFinite(fraction) ? clampValue(fraction, 0.05, 0.95) : 0.5);
}

/** Returns the accepted point, at which `evaluateAt` was called last. Its step length is 0 if nothing was lower. */
export function searchLine(
  evaluateAt: (stepLength: number) => LinePoint,
  origin: LinePoint,
  firstStepLength: number,
  maxStepLength: number,
): LinePoint {
  let low = origin;
  let high: LinePoint | null = null;
  let stepLength = Math.min(firstStepLength, maxStepLength);
  for (let trial = 0; trial < MAX_TRIAL_COUNT; trial++) {
    const point = evaluateAt(stepLength);
    const isLower =
      point.energy <= origin.energy + SUFFICIENT_DECREASE * stepLength * origin.slope && point.energy < low.energy;
    if (!isLower) {
      high = point;
    } else {
      if (Math.abs(point.slope) <= -SLOPE_REDUCTION * origin.slope) return point;
      if (point.slope * (stepLength - low.stepLength) > 0) high = low;
      else if (stepLength === maxStepLength) return point;
      low = point;
    }
    if (high) {
      stepLength = interpolateStepLength(low, high);
    } else {
      const secantFactor = low.slope > origin.slope ? origin.slope / (origin.slope - low.slope) : Infinity;
      stepLength = Math.min(stepLength * Math.min(secantFactor, MAX_EXTRAPOLATION_FACTOR), maxStepLength);
    }
  }
  return evaluateAt(low.stepLength);
}

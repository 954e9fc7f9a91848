/**
 * Steepest descent, then Polak–Ribière conjugate gradient, both preconditioned, with a strong Wolfe line search.
 * Nocedal and Wright, Numerical Optimization, 2nd edition (2006), chapters 3 and 5.
 */
import { clampValue } from '../numbers';

export interface Preconditioner {
  /** Rebuilds the approximate Hessian P at `coordinates`. */
  update(coordinates: Float64Array): void;
  /** Writes P⁻¹ `gradient` to `solution`. */
  solve(gradient: Float64Array, solution: Float64Array): void;
}

export interface Objective {
  /** Returns the value at `coordinates` and overwrites `gradient`. */
  readonly evaluate: (coordinates: Float64Array, gradient: Float64Array) => number;
  /** The number of coordinates that can change, over which the RMS gradient is taken. */
  readonly freeCoordinateCount: number;
  readonly preconditioner: Preconditioner | null;
}

export interface MinimizerState {
  readonly stepCount: number;
  readonly energy: number;
  readonly rmsGradient: number;
}

export interface MinimizerOptions {
  readonly gradientTolerance: number;
  readonly maxStepCount: number;
  /** The largest change of one coordinate in one step. */
  readonly maxDisplacement: number;
  /** Called before each step, while the coordinates match `state`. */
  readonly onStep?: (state: MinimizerState) => void;
}

/** `stalled`: not even a steepest-descent step lowers the energy, as at a cusp of an inversion term. */
export type StopReason = 'converged' | 'step-limit' | 'stalled';

export interface MinimizerResult extends MinimizerState {
  readonly stopReason: StopReason;
}

interface LinePoint {
  readonly stepLength: number;
  readonly energy: number;
  readonly slope: number;
}

const STEEPEST_DESCENT_STEP_COUNT = 5;
const PRECONDITIONER_UPDATE_INTERVAL = 8;
const SUFFICIENT_DECREASE = 1e-4;
const SLOPE_REDUCTION = 0.3;
const MAX_TRIAL_COUNT = 20;

export function computeInnerProduct(first: Float64Array, second: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index] * second[index];
  return sum;
}

/** Returns the minimum of the cubic through two points, kept away from both. */
function interpolateStepLength(low: LinePoint, high: LinePoint): number {
  const width = high.stepLength - low.stepLength;
  const d1 = low.slope + high.slope - (3 * (high.energy - low.energy)) / width;
  const d2 = Math.sign(width) * Math.sqrt(d1 * d1 - low.slope * high.slope);
  const fraction = 1 - (high.slope + d2 - d1) / (high.slope - low.slope + 2 * d2);
  return low.stepLength + width * (Number.isFinite(fraction) ? clampValue(fraction, 0.05, 0.95) : 0.5);
}

/** Returns the accepted point, at which `evaluateAt` was called last. Its step length is 0 if nothing was lower. */
function searchLine(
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
      stepLength = Math.min(stepLength * Math.min(secantFactor, 5), maxStepLength);
    }
  }
  return evaluateAt(low.stepLength);
}

/** Sets `direction` to β `direction` − `descent` and returns its largest absolute component. */
function updateDirection(direction: Float64Array, descent: Float64Array, beta: number): number {
  let maxComponent = 0;
  for (let index = 0; index < direction.length; index++) {
    direction[index] = beta * direction[index] - descent[index];
    maxComponent = Math.max(maxComponent, Math.abs(direction[index]));
  }
  return maxComponent;
}

/** Moves `coordinates`, in place, to the nearest minimum. */
export function minimizeObjective(
  objective: Objective,
  coordinates: Float64Array,
  options: MinimizerOptions,
): MinimizerResult {
  const { evaluate, preconditioner, freeCoordinateCount } = objective;
  const createVector = (): Float64Array => new Float64Array(coordinates.length);
  const [gradient, previousGradient, direction, start] = Array.from({ length: 4 }, createVector);
  const preconditionedGradient = preconditioner ? createVector() : gradient;

  function evaluateAt(stepLength: number): LinePoint {
    for (let index = 0; index < start.length; index++)
      coordinates[index] = start[index] + stepLength * direction[index];
    return { stepLength, energy: evaluate(coordinates, gradient), slope: computeInnerProduct(gradient, direction) };
  }

  let energy = evaluate(coordinates, gradient);
  let stepLength = 1;
  let previousSquaredNorm = 0;
  let needsRestart = false;
  for (let stepCount = 0; ; stepCount++) {
    const rmsGradient = Math.sqrt(computeInnerProduct(gradient, gradient) / Math.max(freeCoordinateCount, 1));
    const state = { stepCount, energy, rmsGradient };
    if (rmsGradient < options.gradientTolerance) return { ...state, stopReason: 'converged' };
    if (stepCount === options.maxStepCount) return { ...state, stopReason: 'step-limit' };
    options.onStep?.(state);

    if (stepCount % PRECONDITIONER_UPDATE_INTERVAL === 0) preconditioner?.update(coordinates);
    preconditioner?.solve(gradient, preconditionedGradient);
    const squaredNorm = computeInnerProduct(gradient, preconditionedGradient);
    const overlap = computeInnerProduct(previousGradient, preconditionedGradient);
    let beta = Math.max((squaredNorm - overlap) / previousSquaredNorm, 0);
    const isDownhill = beta * computeInnerProduct(gradient, direction) < squaredNorm;
    if (stepCount < STEEPEST_DESCENT_STEP_COUNT || needsRestart || !isDownhill) beta = 0;
    const maxComponent = updateDirection(direction, preconditionedGradient, beta);
    previousGradient.set(gradient);
    previousSquaredNorm = squaredNorm;

    start.set(coordinates);
    const origin = { stepLength: 0, energy, slope: computeInnerProduct(gradient, direction) };
    const point = searchLine(evaluateAt, origin, stepLength, options.maxDisplacement / maxComponent);
    needsRestart = point.stepLength === 0;
    if (needsRestart && beta === 0) return { ...state, stopReason: 'stalled' };
    // Accepted step lengths alternate between long and short, so their running mean is the better first guess.
    stepLength = needsRestart ? 1 : Math.sqrt(stepLength * point.stepLength);
    energy = point.energy;
  }
}

/**
 * Steepest descent, then Polak–Ribière conjugate gradient, both preconditioned, with a strong Wolfe line search.
 * Nocedal and Wright, Numerical Optimization, 2nd edition (2006), chapter 5.
 */
import { searchLine, type LinePoint } from './line-search';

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

const STEEPEST_DESCENT_STEP_COUNT = 5;
const PRECONDITIONER_UPDATE_INTERVAL = 8;

export function computeInnerProduct(first: Float64Array, second: Float64Array): number {
  let sum = 0;
  for (let index = 0; index < first.length; index++) sum += first[index] * second[index];
  return sum;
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
    // Accepted step lengths alternate between long and short, so their running mean is the better initial estimate.
    stepLength = needsRestart ? 1 : Math.sqrt(stepLength * point.stepLength);
    energy = point.energy;
  }
}

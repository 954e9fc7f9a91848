/** Geometry optimization of a molecule, or of a crystal in its fixed cell. */
import { encodeBase64 } from '../encoding/base64';
import { DomainError } from '../errors';
import { AXES } from '../geometry/vector';
import type { JobProgress, ProgressReporter } from '../jobs/types';
import { createRandomGenerator } from '../random';
import type { Structure } from '../structure/types';
import {
  constrainObjective,
  listAxisConstraints,
  removeConstrainedComponents,
  type AxisConstraint,
} from './axis-constraints';
import { createForceField } from './force-field';
import type { FrameworkKind } from './framework';
import { minimizeObjective, type MinimizerOptions, type MinimizerState, type StopReason } from './minimizer';
import { GRADIENT_TOLERANCE, MAX_STEP_COUNT, type OptimizationFrame } from './optimization-frame';
import { findOverlaps } from './overlaps';
import { buildStructureSystem, type SystemOptions } from './structure-system';

export interface OptimizationInput extends SystemOptions {
  readonly structure: Structure;
}

/** What a run will move and what it will hold. */
export interface OptimizationScope {
  readonly frameworkKind: FrameworkKind | null;
  readonly frameworkAtomCount: number;
  readonly freeAtomCount: number;
}

export interface OptimizationSnapshot {
  readonly scope: OptimizationScope;
  readonly frame: OptimizationFrame;
  /** By step count, from 0 to that of `frame`. */
  readonly energies: readonly number[];
}

export interface OptimizationResult extends OptimizationSnapshot {
  readonly stopReason: StopReason;
  /** Earlier frames of a small structure, which relaxes too fast to be seen live. */
  readonly replayFrames: readonly OptimizationFrame[];
}

export const UFF_MINIMIZER_OPTIONS: MinimizerOptions = {
  gradientTolerance: GRADIENT_TOLERANCE,
  maxStepCount: MAX_STEP_COUNT,
  maxDisplacement: 0.4,
};

/** The neighbor list of a denser or larger structure would not fit a phone's memory. */
const MAX_SITE_COUNT = 20_000;
const MAX_REPLAYED_ATOM_COUNT = 1_000;
/** A small structure moves most in its first steps, so the interval between its frames grows with the step count. */
const FRAME_INTERVAL_RATIO = 0.25;
const MAX_FRAME_INTERVAL = 50;
const JITTER_ANGSTROM = 0.02;
/** A minimum whose coordinates a file rounded to four decimals has a smaller RMS gradient, in kcal/mol/Å. */
const ROUNDING_RMS_GRADIENT = 0.1;

function addJitter(positions: Float64Array, atoms: readonly number[], constraints: readonly AxisConstraint[]): void {
  const getRandom = createRandomGenerator(1);
  const shifts = new Float64Array(positions.length);
  for (const atom of new Set(atoms)) {
    for (const axis of AXES) shifts[3 * atom + axis] = JITTER_ANGSTROM * (2 * getRandom() - 1);
  }
  removeConstrainedComponents(shifts, constraints);
  shifts.forEach((shift, index) => (positions[index] += shift));
}

/** Returns the progress from `initial` to convergence, 0–1, on a logarithmic scale of the RMS gradient. */
function estimateFraction(initial: MinimizerState, { rmsGradient, stepCount }: MinimizerState): number {
  const decadeFraction =
    Math.log(initial.rmsGradient / rmsGradient) / Math.log(initial.rmsGradient / GRADIENT_TOLERANCE);
  return Math.min(Math.max(decadeFraction, stepCount / MAX_STEP_COUNT), 1);
}

export function optimizeGeometry(
  { structure, ...options }: OptimizationInput,
  reportProgress: ProgressReporter<OptimizationSnapshot & JobProgress> = () => {},
): OptimizationResult {
  if (structure.sites.length > MAX_SITE_COUNT) {
    const message = `site count ${structure.sites.length} exceeds the optimization limit of ${MAX_SITE_COUNT}`;
    throw new DomainError('too-large-to-optimize', message, { limit: MAX_SITE_COUNT });
  }
  const { system, positions: initialPositions, ...framework } = buildStructureSystem(structure, options);
  const constraints = listAxisConstraints(structure, system.fixedFlags);
  const forceField = constrainObjective(createForceField(system, initialPositions), constraints);
  const freeAtoms = system.fixedFlags.flatMap((isFixed, atom) => (isFixed ? [] : [atom]));
  const scope = { ...framework, freeAtomCount: freeAtoms.length };
  const positions = initialPositions.slice();
  const displacements = new Float32Array(positions.length);

  function captureFrame({ stepCount, energy, rmsGradient }: MinimizerState): OptimizationFrame {
    for (let index = 0; index < positions.length; index++)
      displacements[index] = positions[index] - initialPositions[index];
    return { stepCount, energy, rmsGradient, displacements: encodeBase64(displacements) };
  }

  const initialState = minimizeObjective(forceField, positions, { ...UFF_MINIMIZER_OPTIONS, maxStepCount: 0 });
  const energies = [initialState.energy];
  const overlappingAtoms = findOverlaps(positions, structure.lattice)
    .flatMap(({ indexA, indexB }) => [indexA, indexB])
    .filter((atom) => !system.fixedFlags[atom]);
  if (initialState.stopReason === 'converged' && overlappingAtoms.length === 0) {
    return { scope, frame: captureFrame(initialState), energies, stopReason: 'converged', replayFrames: [] };
  }

  const isReplayed = structure.sites.length <= MAX_REPLAYED_ATOM_COUNT;
  const replayFrames = isReplayed ? [captureFrame(initialState)] : [];
  let nextFrameStep = 1;
  function recordStep(state: MinimizerState): void {
    if (state.stepCount === 0) return;
    energies.push(state.energy);
    if (state.stepCount < nextFrameStep) return;
    const frame = captureFrame(state);
    reportProgress({ fraction: estimateFraction(initialState, state), scope, frame, energies });
    if (!isReplayed) return;
    replayFrames.push(frame);
    nextFrameStep = state.stepCount + Math.min(state.stepCount * FRAME_INTERVAL_RATIO, MAX_FRAME_INTERVAL);
  }

  // Coincident atoms, and a molecule that is exactly linear, flat or eclipsed, have no force that breaks their symmetry.
  const keepsSymmetry = structure.lattice !== null || initialState.rmsGradient < ROUNDING_RMS_GRADIENT;
  addJitter(positions, keepsSymmetry ? overlappingAtoms : freeAtoms, constraints);
  const finalState = minimizeObjective(forceField, positions, { ...UFF_MINIMIZER_OPTIONS, onStep: recordStep });
  energies[finalState.stepCount] = finalState.energy;
  return { scope, frame: captureFrame(finalState), energies, stopReason: finalState.stopReason, replayFrames };
}

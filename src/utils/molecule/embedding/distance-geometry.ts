/** Generates rough conformers of one connected molecule. */
import { minimizeObjective, type MinimizerOptions } from '../../force-field/minimizer';
import type { TypedSystem } from '../../force-field/typed-system';
import { findChairRings, isNearerFlippedChair, listChairConstraints } from './chairs';
import { accumulateChiralError } from './chiral-volume';
import { computePathLengths, sampleCoordinates } from './initial-coordinates';
import { accumulateFourthDimensionError, accumulateRestraintError, createContactTerm } from './restraint-energy';
import { listDistanceRestraints } from './restraints';
import { DIMENSION, type MoleculeSpecification } from './types';

/** The weight of the fourth coordinate rises in stages, which forces the molecule into three dimensions. */
const LOOSE_WEIGHT = 0.002;
const MEDIUM_WEIGHT = 0.2;
const TIGHT_WEIGHT = 1;
const STAGE_OPTIONS: MinimizerOptions = { gradientTolerance: 0.02, maxStepCount: 150, maxDisplacement: 2 };
/** The closest approach of two atoms as a fraction of their van der Waals distance, by the number of bonds between them. */
const CONTACT_RATIOS = [0, 0, 0, 0.62, 0.68, 0.8];

function computeMinDistances({ types }: TypedSystem, pathLengths: Int32Array): Float64Array {
  const minDistances = new Float64Array(pathLengths.length);
  for (let first = 0; first < types.length; first++) {
    for (let second = 0; second < first; second++) {
      const pair = first * types.length + second;
      const ratio = CONTACT_RATIOS[Math.min(pathLengths[pair], CONTACT_RATIOS.length - 1)];
      minDistances[pair] = ratio * Math.sqrt(types[first].x1 * types[second].x1);
    }
  }
  return minDistances;
}

/** Returns a function that gives the flat x, y, z positions of another random conformer on each call. */
export function createConformerSampler(
  system: TypedSystem,
  specification: MoleculeSpecification,
  getRandom: () => number,
): () => Float64Array {
  const atomCount = system.types.length;
  const pathLengths = computePathLengths(system.topology.graph);
  const restraints = listDistanceRestraints(system, specification);
  const accumulateContactError = createContactTerm(computeMinDistances(system, pathLengths), atomCount);

  const chairRings = findChairRings(system.topology);

  /** Returns the remaining error. `flipFlags` selects the chair of each ring; if it is empty, the rings are free. */
  function refineCoordinates(
    coordinates: Float64Array,
    fourthDimensionWeight: number,
    flipFlags: readonly boolean[],
  ): number {
    const chairConstraints = flipFlags.flatMap((isFlipped, ring) => listChairConstraints(chairRings[ring], isFlipped));
    const volumeConstraints = [...specification.chiralConstraints, ...chairConstraints];
    const evaluate = (point: Float64Array, gradient: Float64Array): number =>
      accumulateRestraintError(restraints, point, gradient.fill(0)) +
      accumulateContactError(point, gradient) +
      accumulateChiralError(volumeConstraints, point, gradient) +
      accumulateFourthDimensionError(fourthDimensionWeight, point, gradient);
    const objective = { evaluate, freeCoordinateCount: coordinates.length, preconditioner: null };
    return minimizeObjective(objective, coordinates, STAGE_OPTIONS).energy;
  }

  return () => {
    let coordinates = sampleCoordinates(pathLengths, atomCount, getRandom);
    refineCoordinates(coordinates, LOOSE_WEIGHT, []);
    let flipFlags = chairRings.map((ring) => isNearerFlippedChair(ring, coordinates));
    let error = refineCoordinates(coordinates, MEDIUM_WEIGHT, flipFlags);
    // Fused rings and equatorial substituents fit only one of a ring's two chairs.
    chairRings.forEach((_, ring) => {
      const trialFlags = flipFlags.map((isFlipped, other) => isFlipped !== (other === ring));
      const trialCoordinates = coordinates.slice();
      const trialError = refineCoordinates(trialCoordinates, MEDIUM_WEIGHT, trialFlags);
      if (trialError < error) [coordinates, flipFlags, error] = [trialCoordinates, trialFlags, trialError];
    });
    refineCoordinates(coordinates, TIGHT_WEIGHT, flipFlags);
    return coordinates.filter((_, index) => index % DIMENSION < 3);
  };
}

/** Generates rough conformers of one connected molecule. */
import { minimize, type MinimizerOptions } from '../../force-field/minimizer';
import type { TypedSystem } from '../../force-field/types';
import { computePathLengths, sampleCoordinates } from './initial-coordinates';
import {
  accumulateChiralError,
  accumulateContactError,
  accumulateFourthDimensionError,
  accumulateRestraintError,
  DIMENSION,
  type ContactList,
} from './restraint-energy';
import { listDistanceRestraints } from './restraints';
import type { MoleculeSpecification } from './types';

/** The weight of the fourth coordinate rises in stages, which squeezes the molecule into three dimensions. */
const FOURTH_DIMENSION_WEIGHTS = [0.002, 0.05, 1];
const STAGE_OPTIONS: MinimizerOptions = { gradientTolerance: 0.01, maxStepCount: 150, maxDisplacement: 2 };
/** The closest approach of two atoms as a share of their van der Waals distance, by the number of bonds between them. */
const CONTACT_RATIOS: Readonly<Record<number, number>> = { 3: 0.62, 4: 0.68 };
const DISTANT_CONTACT_RATIO = 0.8;

function listContacts({ types }: TypedSystem, pathLengths: Int32Array): ContactList {
  const atoms: number[] = [];
  const minSquaredDistances: number[] = [];
  for (let first = 0; first < types.length; first++) {
    for (let second = 0; second < first; second++) {
      const pathLength = pathLengths[first * types.length + second];
      if (pathLength < 3) continue;
      const ratio = CONTACT_RATIOS[pathLength] ?? DISTANT_CONTACT_RATIO;
      atoms.push(first, second);
      minSquaredDistances.push(ratio * ratio * types[first].x1 * types[second].x1);
    }
  }
  return { atoms: Int32Array.from(atoms), minSquaredDistances: Float64Array.from(minSquaredDistances) };
}

/** Returns a function that gives the flat x, y, z positions of another random conformer on each call. */
export function createConformerSampler(
  system: TypedSystem,
  { chiralConstraints, doubleBondConstraints }: MoleculeSpecification,
  getRandom: () => number,
): () => Float64Array {
  const atomCount = system.types.length;
  const pathLengths = computePathLengths(system.topology.graph);
  const restraints = listDistanceRestraints(system, doubleBondConstraints);
  const contacts = listContacts(system, pathLengths);

  function refine(coordinates: Float64Array, fourthDimensionWeight: number): void {
    const evaluate = (point: Float64Array, gradient: Float64Array): number =>
      accumulateRestraintError(restraints, point, gradient.fill(0)) +
      accumulateContactError(contacts, point, gradient) +
      accumulateChiralError(chiralConstraints, point, gradient) +
      accumulateFourthDimensionError(fourthDimensionWeight, point, gradient);
    minimize({ evaluate, freeCoordinateCount: coordinates.length, preconditioner: null }, coordinates, STAGE_OPTIONS);
  }

  return () => {
    const coordinates = sampleCoordinates(pathLengths, atomCount, getRandom);
    for (const weight of FOURTH_DIMENSION_WEIGHTS) refine(coordinates, weight);
    return coordinates.filter((_, index) => index % DIMENSION < 3);
  };
}

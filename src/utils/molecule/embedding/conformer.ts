/** Finds a low-energy conformer of one connected molecule that has the stated stereochemistry. */
import { DomainError } from '../../errors';
import { createForceField } from '../../force-field/force-field';
import { minimizeObjective, type Objective } from '../../force-field/minimizer';
import { UFF_MINIMIZER_OPTIONS } from '../../force-field/optimize';
import { createTypedSystem, type TypedSystem } from '../../force-field/typed-system';
import { computeDihedralDegrees, computeDistance, readVector } from '../../geometry/vector';
import { clampValue } from '../../numbers';
import { createRandomGenerator } from '../../random';
import { createMolecularGraph } from '../topology/graph';
import { perceiveTopology } from '../topology/hybridization';
import { computeChiralVolume } from './chiral-volume';
import { hasStatedAngles } from './coordination';
import { createConformerSampler } from './distance-geometry';
import type { MoleculeSpecification } from './types';

interface Conformer {
  readonly positions: Float64Array;
  readonly forceField: Objective;
  readonly energy: number;
}

/** Small molecules compare more candidates: the count is this total divided by the number of atoms. */
const TOTAL_CANDIDATE_ATOM_COUNT = 140;
const MIN_CANDIDATE_COUNT = 2;
const MAX_CANDIDATE_COUNT = 16;
const MAX_ATTEMPT_COUNT = 30;
/** In kcal/mol/Å: close enough to a minimum to rank the candidates. */
const RANKING_GRADIENT_TOLERANCE = 0.5;
/** A bond that is longer than its rest length by this factor passes through a ring or spans an impossible geometry. */
const MAX_BOND_STRETCH = 1.2;
/** In Å³, of a center with three neighbors: 2 if tetrahedral, and down to −0.5 in fused small rings. */
const MIN_CENTER_VOLUME = -1;
/** Of a constraint's `minVolume`, which a strained center does not reach. */
const MIN_VOLUME_FRACTION = 0.25;
/** Allows the twist of trans-cyclooctene. */
const MAX_DOUBLE_BOND_TWIST_DEGREES = 70;

/** Whether every stereocenter and double bond at `positions` has the stated configuration. */
function hasStereochemistry(specification: MoleculeSpecification, positions: Float64Array): boolean {
  return (
    specification.chiralConstraints.every(
      ({ atoms, minVolume }) => computeChiralVolume(positions, 3, atoms) > MIN_VOLUME_FRACTION * minVolume,
    ) &&
    specification.coordinationConstraints.every((constraint) => hasStatedAngles(constraint, positions)) &&
    specification.doubleBondConstraints.every(({ atoms, isCis }) => {
      const [first, second, third, fourth] = atoms.map((atom) => readVector(positions, atom));
      const degrees = Math.abs(computeDihedralDegrees(first, second, third, fourth));
      return (isCis ? degrees : 180 - degrees) < MAX_DOUBLE_BOND_TWIST_DEGREES;
    })
  );
}

/**
 * A bridgehead that is forced the wrong way folds until its four neighbors lie to one side of it. They can then still
 * span a volume of the stated sign, although the center has another configuration or none.
 */
function hasUnfoldedCenters({ chiralConstraints }: MoleculeSpecification, positions: Float64Array): boolean {
  return chiralConstraints.every(
    ({ atoms, center }) =>
      center === undefined ||
      atoms.every((replacedAtom) => {
        const [a, b, c, d] = atoms.map((atom) => (atom === replacedAtom ? center : atom));
        return computeChiralVolume(positions, 3, [a, b, c, d]) > MIN_CENTER_VOLUME;
      }),
  );
}

function hasIntactBonds({ topology, restLengths }: TypedSystem, positions: Float64Array): boolean {
  return topology.graph.bonds.every(({ indexA, indexB }, bond) => {
    const length = computeDistance(readVector(positions, indexA), readVector(positions, indexB));
    return length < MAX_BOND_STRETCH * restLengths[bond];
  });
}

export function createSpecificationSystem({ atoms, bonds }: MoleculeSpecification): TypedSystem {
  return createTypedSystem(perceiveTopology(createMolecularGraph(atoms, bonds)));
}

/** Returns flat x, y, z positions at a minimum of UFF. The same input always gives the same result. */
export function findConformer(specification: MoleculeSpecification): Float64Array {
  const atomCount = specification.atoms.length;
  const system = createSpecificationSystem(specification);
  const sampleConformer = createConformerSampler(system, specification, createRandomGenerator(1));
  const isValid = (positions: Float64Array): boolean =>
    hasStereochemistry(specification, positions) &&
    hasUnfoldedCenters(specification, positions) &&
    hasIntactBonds(system, positions);
  const candidateCount = clampValue(TOTAL_CANDIDATE_ATOM_COUNT / atomCount, MIN_CANDIDATE_COUNT, MAX_CANDIDATE_COUNT);

  const candidates: Conformer[] = [];
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT && candidates.length < candidateCount; attempt++) {
    const positions = sampleConformer();
    if (!hasStereochemistry(specification, positions)) continue;
    const forceField = createForceField(system, positions);
    const options = { ...UFF_MINIMIZER_OPTIONS, gradientTolerance: RANKING_GRADIENT_TOLERANCE };
    const { energy } = minimizeObjective(forceField, positions, options);
    if (isValid(positions)) candidates.push({ positions, forceField, energy });
  }

  for (const { positions, forceField } of candidates.sort((first, second) => first.energy - second.energy)) {
    minimizeObjective(forceField, positions, UFF_MINIMIZER_OPTIONS);
    if (isValid(positions)) return positions;
  }
  throw new DomainError(
    'embedding-failed',
    `no conformer of ${atomCount} atoms had the stated stereochemistry and intact bonds in ${MAX_ATTEMPT_COUNT} attempts`,
  );
}

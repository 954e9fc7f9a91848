/** The Universal Force Field: bond, angle, torsion, inversion and van der Waals terms, without electrostatics. */
import { buildAngleTerms } from './angle-terms';
import { computeBondStiffness } from './atom-types';
import { BondVectors } from './bond-vectors';
import { accumulateBondedEnergy } from './bonded-energy';
import { buildInversionTerms } from './inversion-terms';
import type { Objective } from './minimizer';
import { createPreconditioner } from './preconditioner';
import { buildTorsionTerms } from './torsion-terms';
import type { TypedSystem } from './typed-system';
import type { BondedTerms, BondTerm } from './types';
import { createVanDerWaalsTerm } from './van-der-waals';

function buildBondTerms({ topology, types, restLengths, fixedFlags }: TypedSystem): BondTerm[] {
  const terms: BondTerm[] = [];
  topology.graph.bonds.forEach(({ indexA, indexB }, bond) => {
    if (fixedFlags[indexA] && fixedFlags[indexB]) return;
    const restLength = restLengths[bond];
    terms.push({ bond, restLength, stiffness: computeBondStiffness(types[indexA], types[indexB], restLength) });
  });
  return terms;
}

/** `vectors` holds the initial geometry, from which coordination centers take their shape. */
export function buildBondedTerms(system: TypedSystem, vectors: BondVectors): BondedTerms {
  return {
    bonds: buildBondTerms(system),
    angles: buildAngleTerms(system, vectors),
    torsions: buildTorsionTerms(system),
    inversions: buildInversionTerms(system),
  };
}

/** Returns the energy in kcal/mol as a function of flat Cartesian positions in Å. Fixed atoms have no gradient. */
export function createForceField(system: TypedSystem, initialPositions: Float64Array): Objective {
  const vectors = new BondVectors(system.topology.graph, system.cell);
  vectors.update(initialPositions);
  const terms = buildBondedTerms(system, vectors);
  const accumulateVanDerWaalsEnergy = createVanDerWaalsTerm(system, vectors);
  const fixedAtoms = system.fixedFlags.flatMap((isFixed, atom) => (isFixed ? [atom] : []));

  function evaluate(positions: Float64Array, gradient: Float64Array): number {
    gradient.fill(0);
    const energy =
      accumulateBondedEnergy(terms, vectors, positions, gradient) + accumulateVanDerWaalsEnergy(positions, gradient);
    for (const atom of fixedAtoms) gradient[3 * atom] = gradient[3 * atom + 1] = gradient[3 * atom + 2] = 0;
    return energy;
  }

  return {
    evaluate,
    freeCoordinateCount: 3 * (system.types.length - fixedAtoms.length),
    preconditioner: createPreconditioner(system, terms, vectors),
  };
}

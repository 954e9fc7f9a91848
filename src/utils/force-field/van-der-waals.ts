/**
 * E = D [(x/r)¹² − 2 (x/r)⁶] in kcal/mol, with geometric means of the atoms' D and x. Below 0.3 x the energy is linear
 * in r, so that overlapping atoms have a finite force. With a cutoff, a cubic in r² fades it out between 8 and 10 Å.
 */
import type { BondVectors } from './bond-vectors';
import { isNeighborListStale } from './neighbor-skin';
import { listAllPairs, listNearbyPairs, type PairList } from './pair-list';
import type { TypedSystem } from './typed-system';
import type { EnergyAccumulator } from './types';

/** Larger molecules, and all crystals, use the cutoff. */
const MAX_ALL_PAIRS_ATOM_COUNT = 500;
const CUTOFF_ANGSTROM = 10;
const SWITCH_START_ANGSTROM = 8;
/** The neighbor list reaches this far beyond the cutoff, and is valid until an atom has moved half as far. */
const SKIN_ANGSTROM = 1;

const CORE_RATIO = 0.3;
const MAX_SQUARED_RATIO = CORE_RATIO ** -2;
const CORE_ENERGY = CORE_RATIO ** -12 - 2 * CORE_RATIO ** -6;
const CORE_SLOPE = -12 * (CORE_RATIO ** -13 - CORE_RATIO ** -7);
const MIN_SQUARED_DISTANCE = 1e-12;
const SQUARED_CUTOFF = CUTOFF_ANGSTROM ** 2;
const SWITCH_SCALE = 1 / (SQUARED_CUTOFF - SWITCH_START_ANGSTROM ** 2);

/** `parameters` holds x and √D of each atom. */
function accumulatePairEnergy(
  { runs, partners, translations }: PairList,
  parameters: Float64Array,
  hasCutoff: boolean,
  positions: Float64Array,
  gradient: Float64Array,
): number {
  const squaredSwitchStart = hasCutoff ? SWITCH_START_ANGSTROM ** 2 : Infinity;
  const squaredCutoff = hasCutoff ? SQUARED_CUTOFF : Infinity;
  let energy = 0;
  for (let run = 0; run < runs.length; run += 3) {
    const first = runs[run];
    const x = positions[3 * first] - translations[runs[run + 1]];
    const y = positions[3 * first + 1] - translations[runs[run + 1] + 1];
    const z = positions[3 * first + 2] - translations[runs[run + 1] + 2];
    const firstDistance = parameters[2 * first];
    const firstDepth = parameters[2 * first + 1];
    const end = run + 3 < runs.length ? runs[run + 5] : partners.length;
    let gradientX = 0;
    let gradientY = 0;
    let gradientZ = 0;
    for (let pair = runs[run + 2]; pair < end; pair++) {
      const second = partners[pair];
      const dx = x - positions[3 * second];
      const dy = y - positions[3 * second + 1];
      const dz = z - positions[3 * second + 2];
      const squaredDistance = dx * dx + dy * dy + dz * dz + MIN_SQUARED_DISTANCE;
      if (squaredDistance >= squaredCutoff) continue;
      const inverseSquare = 1 / squaredDistance;
      const squaredRatio = firstDistance * parameters[2 * second] * inverseSquare;
      const depth = firstDepth * parameters[2 * second + 1];
      const sixthPower = squaredRatio * squaredRatio * squaredRatio;
      let pairEnergy = depth * sixthPower * (sixthPower - 2);
      // (∂E/∂r) / r
      let scale = 12 * depth * sixthPower * (1 - sixthPower) * inverseSquare;
      if (squaredRatio > MAX_SQUARED_RATIO) {
        const ratio = 1 / Math.sqrt(squaredRatio);
        pairEnergy = depth * (CORE_ENERGY + CORE_SLOPE * (ratio - CORE_RATIO));
        scale = depth * CORE_SLOPE * ratio * inverseSquare;
      } else if (squaredDistance > squaredSwitchStart) {
        const t = (squaredDistance - squaredSwitchStart) * SWITCH_SCALE;
        const weight = 1 - t * t * (3 - 2 * t);
        scale = scale * weight + pairEnergy * 12 * t * (t - 1) * SWITCH_SCALE;
        pairEnergy *= weight;
      }
      energy += pairEnergy;
      gradientX += scale * dx;
      gradientY += scale * dy;
      gradientZ += scale * dz;
      gradient[3 * second] -= scale * dx;
      gradient[3 * second + 1] -= scale * dy;
      gradient[3 * second + 2] -= scale * dz;
    }
    gradient[3 * first] += gradientX;
    gradient[3 * first + 1] += gradientY;
    gradient[3 * first + 2] += gradientZ;
  }
  return energy;
}

export function createVanDerWaalsTerm(system: TypedSystem, vectors: BondVectors): EnergyAccumulator {
  const parameters = new Float64Array(2 * system.types.length);
  system.types.forEach(({ x1, D1 }, atom) => {
    parameters[2 * atom] = x1;
    parameters[2 * atom + 1] = Math.sqrt(D1);
  });
  if (!system.cell && system.types.length <= MAX_ALL_PAIRS_ATOM_COUNT) {
    const allPairs = listAllPairs(system);
    return (positions, gradient) => accumulatePairEnergy(allPairs, parameters, false, positions, gradient);
  }

  let neighborList: { pairs: PairList; positions: Float64Array } | null = null;
  return (positions, gradient) => {
    if (!neighborList || isNeighborListStale(positions, neighborList.positions, 3, SKIN_ANGSTROM)) {
      vectors.update(positions);
      const maxBondLength = vectors.lengths.reduce((maximum, length) => Math.max(maximum, length), 0);
      const pairs = listNearbyPairs(system, positions, CUTOFF_ANGSTROM + SKIN_ANGSTROM, maxBondLength);
      neighborList = { pairs, positions: positions.slice() };
    }
    return accumulatePairEnergy(neighborList.pairs, parameters, true, positions, gradient);
  };
}

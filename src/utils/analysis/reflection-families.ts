/** Groups the reflections of one powder peak into families of symmetry-equivalent planes. */
import { multiplyMatrixVector, type Matrix3 } from '../geometry/matrix';
import { readVector, type Vector3 } from '../geometry/vector';
import { rankIndices } from './miller-indices';
import type { MergedPeak, PowderPeaks } from './powder-peaks';

export interface FamilySum {
  /** The member that tables print, as an index into the arrays of `PowderPeaks`, and its rank. */
  reflection: number;
  rank: number;
  multiplicity: number;
  intensity: number;
}

/** A family with a smaller fraction of its peak is an extinction that rounded coordinates left incomplete. */
const MIN_INTENSITY_FRACTION = 1e-4;

function rankFriedelPair(hkl: Vector3): number {
  return Math.min(rankIndices(hkl[0], hkl[1], hkl[2]), rankIndices(-hkl[0], -hkl[1], -hkl[2]));
}

/** Returns the families, strongest first. `rotations` act on the indices that `toConventional` gives. */
export function listFamilies(
  peak: MergedPeak,
  { indices, intensities }: PowderPeaks,
  toConventional: Matrix3,
  rotations: readonly Matrix3[],
): FamilySum[] {
  const families: FamilySum[] = [];
  const familiesByMemberRank = new Map<number, FamilySum>();
  for (let member = 0; member < peak.reflections.length; member++) {
    const reflection = peak.reflections[member];
    const hkl = multiplyMatrixVector(toConventional, readVector(indices, reflection));
    const rank = rankFriedelPair(hkl);
    let family = familiesByMemberRank.get(rank);
    if (!family) {
      family = { reflection, rank, multiplicity: 0, intensity: 0 };
      families.push(family);
      // The first rotation is the identity, and this reflection does not come again.
      for (let index = 1; index < rotations.length; index++) {
        familiesByMemberRank.set(rankFriedelPair(multiplyMatrixVector(rotations[index], hkl)), family);
      }
    }
    family.multiplicity += 2;
    family.intensity += intensities[reflection];
    if (rank < family.rank) Object.assign(family, { reflection, rank });
  }
  return families
    .sort((first, second) => second.intensity - first.intensity)
    .filter(({ intensity }, index) => index === 0 || intensity >= MIN_INTENSITY_FRACTION * peak.intensity);
}

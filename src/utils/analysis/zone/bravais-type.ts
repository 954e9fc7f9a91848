/** The 29 extended Bravais types of Hinuma et al., Comput. Mater. Sci. 128, 140 (2017). */
import { computeCellParameters, computeReciprocalVectors } from '../../geometry/cell';
import type { Matrix3 } from '../../geometry/matrix';
import { RADIANS_PER_DEGREE } from '../../geometry/vector';
import type { CrystalSystem } from '../../symmetry/crystal-system';
import type { SpaceGroupSetting } from '../../symmetry/space-groups';
import type bandPaths from '../../tables/brillouin-zone-paths.json';
import { hasAcuteAngles } from './standard-axes';

export type ExtendedBravaisType = keyof typeof bandPaths;

const FAMILY_LETTERS: Record<CrystalSystem, string> = {
  triclinic: 'a',
  monoclinic: 'm',
  orthorhombic: 'o',
  tetragonal: 't',
  trigonal: 'h',
  hexagonal: 'h',
  cubic: 'c',
};
const HP1_GROUPS = [143, 144, 145, 147, 149, 151, 153, 157, 159, 162, 163];
const LAST_TETRAHEDRAL_GROUP = 206;

function chooseCenteredMonoclinicType(a: number, b: number, c: number, betaRadians: number): ExtendedBravaisType {
  const height = a * Math.sin(betaRadians);
  if (b < height) return 'mC1';
  return (-a * Math.cos(betaRadians)) / c + (height / b) ** 2 <= 1 ? 'mC2' : 'mC3';
}

/** `vectors` is the conventional cell on the axes of standard-axes.ts. */
export function findExtendedBravaisType(vectors: Matrix3, setting: SpaceGroupSetting): ExtendedBravaisType {
  const { a, b, c, beta } = computeCellParameters(vectors);
  const bravaisLattice = FAMILY_LETTERS[setting.crystalSystem] + setting.hmShort[0];
  switch (bravaisLattice) {
    case 'cP':
    case 'cF':
      return `${bravaisLattice}${setting.number <= LAST_TETRAHEDRAL_GROUP ? 1 : 2}`;
    case 'cI':
    case 'tP':
    case 'oP':
    case 'mP':
      return `${bravaisLattice}1`;
    case 'tI':
      return c <= a ? 'tI1' : 'tI2';
    case 'oF':
      if (a ** -2 > b ** -2 + c ** -2) return 'oF1';
      return c ** -2 > a ** -2 + b ** -2 ? 'oF2' : 'oF3';
    case 'oI':
      if (c >= a && c >= b) return 'oI1';
      return a >= b ? 'oI2' : 'oI3';
    case 'oC':
      return a <= b ? 'oC1' : 'oC2';
    case 'oA':
      return b <= c ? 'oA1' : 'oA2';
    case 'hP':
      return HP1_GROUPS.includes(setting.number) ? 'hP1' : 'hP2';
    case 'hR':
      return Math.sqrt(3) * a <= Math.SQRT2 * c ? 'hR1' : 'hR2';
    case 'mC':
      return chooseCenteredMonoclinicType(a, b, c, beta * RADIANS_PER_DEGREE);
    default:
      return hasAcuteAngles(computeReciprocalVectors(vectors)) ? 'aP3' : 'aP2';
  }
}

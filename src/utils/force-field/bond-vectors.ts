/**
 * Every bonded term depends only on bond lengths and bond directions. Those are computed once per evaluation, the terms
 * add their derivatives with respect to them, and one pass applies the chain rule to reach the atoms.
 */
import type { PeriodicCell } from '../geometry/cell';
import { multiplyVectorMatrix } from '../geometry/matrix';
import type { MolecularGraph } from '../molecule/topology/graph';

/** Keeps the direction of a bond between coincident atoms finite. */
const MIN_LENGTH_ANGSTROM = 1e-6;

export class BondVectors {
  /** By bond, in Å. */
  readonly lengths: Float64Array;
  /** By edge: the unit vector along it. */
  readonly directions: Float64Array;
  /** By bond: ∂E/∂length. */
  readonly lengthGradient: Float64Array;
  /** By edge: ∂E/∂direction. */
  readonly directionGradient: Float64Array;
  private readonly targets: Int32Array;
  /** By bond: the Cartesian lattice translation of its second atom. */
  private readonly translations: Float64Array;

  constructor({ bonds, targets }: MolecularGraph, cell: PeriodicCell | null) {
    this.lengths = new Float64Array(bonds.length);
    this.directions = new Float64Array(6 * bonds.length);
    this.lengthGradient = new Float64Array(bonds.length);
    this.directionGradient = new Float64Array(6 * bonds.length);
    this.targets = targets;
    this.translations = new Float64Array(3 * bonds.length);
    if (!cell) return;
    bonds.forEach(({ imageOffset }, bond) => {
      this.translations.set(multiplyVectorMatrix(imageOffset, cell.vectors), 3 * bond);
    });
  }

  /** Recomputes the lengths and directions, and clears their gradients. */
  update(positions: Float64Array): void {
    const { lengths, directions, targets, translations } = this;
    for (let bond = 0; bond < lengths.length; bond++) {
      const end = 3 * targets[2 * bond];
      const start = 3 * targets[2 * bond + 1];
      const x = positions[end] - positions[start] + translations[3 * bond];
      const y = positions[end + 1] - positions[start + 1] + translations[3 * bond + 1];
      const z = positions[end + 2] - positions[start + 2] + translations[3 * bond + 2];
      const length = Math.max(Math.sqrt(x * x + y * y + z * z), MIN_LENGTH_ANGSTROM);
      const scale = 1 / length;
      lengths[bond] = length;
      directions[6 * bond] = x * scale;
      directions[6 * bond + 1] = y * scale;
      directions[6 * bond + 2] = z * scale;
      directions[6 * bond + 3] = -x * scale;
      directions[6 * bond + 4] = -y * scale;
      directions[6 * bond + 5] = -z * scale;
    }
    this.lengthGradient.fill(0);
    this.directionGradient.fill(0);
  }

  computeCosine(firstEdge: number, secondEdge: number): number {
    const { directions } = this;
    const u = 3 * firstEdge;
    const v = 3 * secondEdge;
    return (
      directions[u] * directions[v] + directions[u + 1] * directions[v + 1] + directions[u + 2] * directions[v + 2]
    );
  }

  /** Records that the energy changes by `slope` per unit of the cosine between two edges. */
  addCosineGradient(firstEdge: number, secondEdge: number, slope: number): void {
    const { directions, directionGradient } = this;
    const u = 3 * firstEdge;
    const v = 3 * secondEdge;
    directionGradient[u] += slope * directions[v];
    directionGradient[u + 1] += slope * directions[v + 1];
    directionGradient[u + 2] += slope * directions[v + 2];
    directionGradient[v] += slope * directions[u];
    directionGradient[v + 1] += slope * directions[u + 1];
    directionGradient[v + 2] += slope * directions[u + 2];
  }

  /** Adds the recorded derivatives to the Cartesian `gradient`, with ∂û/∂r = (1 − û ûᵀ) / |r|. */
  addAtomGradients(gradient: Float64Array): void {
    const { lengths, directions, lengthGradient, directionGradient, targets } = this;
    for (let bond = 0; bond < lengths.length; bond++) {
      const offset = 6 * bond;
      const scale = 1 / lengths[bond];
      const x = (directionGradient[offset] - directionGradient[offset + 3]) * scale;
      const y = (directionGradient[offset + 1] - directionGradient[offset + 4]) * scale;
      const z = (directionGradient[offset + 2] - directionGradient[offset + 5]) * scale;
      const radialSlope =
        lengthGradient[bond] - (x * directions[offset] + y * directions[offset + 1] + z * directions[offset + 2]);
      const gradientX = x + radialSlope * directions[offset];
      const gradientY = y + radialSlope * directions[offset + 1];
      const gradientZ = z + radialSlope * directions[offset + 2];
      const end = 3 * targets[2 * bond];
      const start = 3 * targets[2 * bond + 1];
      gradient[end] += gradientX;
      gradient[end + 1] += gradientY;
      gradient[end + 2] += gradientZ;
      gradient[start] -= gradientX;
      gradient[start + 1] -= gradientY;
      gradient[start + 2] -= gradientZ;
    }
  }
}

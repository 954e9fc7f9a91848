/** Diffraction sums run over a primitive cell, so a supercell costs no more than its basis. */
import { IDENTITY_MATRIX, invertMatrix, type Matrix3 } from '../geometry/matrix';
import { readVector } from '../geometry/vector';
import { createCrystal, createLattice } from '../structure/structure';
import type { Crystal } from '../structure/types';
import { reduceToPrimitive } from '../symmetry/primitive-reduction';
import { createTypedCell } from '../symmetry/typed-cell';

export interface ReducedCrystal {
  readonly crystal: Crystal;
  /** Given vectors = `toGivenCell` · reduced vectors, so given hkl = `toGivenCell` · reduced hkl. */
  readonly toGivenCell: Matrix3;
}

/** Displacements of this size give superstructure reflections of under 10⁻⁴ of the strongest at g = 1/Å. */
const TRANSLATION_TOLERANCE_ANGSTROM = 0.001;

export function reduceCrystal(crystal: Crystal): ReducedCrystal {
  const givenCell = createTypedCell(crystal.lattice.vectors, crystal.sites);
  const reduced = reduceToPrimitive(givenCell, TRANSLATION_TOLERANCE_ANGSTROM);
  if (!reduced) return { crystal, toGivenCell: IDENTITY_MATRIX };
  const sites = reduced.sourceIndices.map((sourceIndex, id) => ({
    ...crystal.sites[sourceIndex],
    id,
    position: readVector(reduced.cell.positions, id),
  }));
  return {
    crystal: createCrystal(createLattice(reduced.cell.vectors), sites),
    toGivenCell: invertMatrix(reduced.matrix),
  };
}

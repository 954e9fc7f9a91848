/** The atoms of a file that lists them all, without symmetry: XYZ, POSCAR and the frames of a trajectory. */
import { wrapPosition, type PeriodicCell } from '../geometry/cell';
import { invertMatrix, multiplyVectorMatrix } from '../geometry/matrix';
import { readVector, type Vector3 } from '../geometry/vector';
import { applyFixedAxes } from '../structure/fixed-axes';
import { createCrystal, createLattice, createMolecule, createSite } from '../structure/structure';
import type { AxisFlags, Site, Species, Structure } from '../structure/types';

export interface AtomList {
  readonly elements: readonly string[];
  /** Cartesian x, y, z in Å. */
  readonly positions: Float64Array;
  readonly cell: PeriodicCell | null;
  /** By atom: its fixed coordinates. Null, or past the end, where the file gives none. */
  readonly fixedAxes: readonly (AxisFlags | null)[];
  /** By atom: its partial occupancies. Null, or past the end, for a full site. */
  readonly species?: readonly (readonly Species[] | null)[];
}

/** Returns a crystal with its sites wrapped into the cell, or a molecule without bonds. */
export function buildStructure({ elements, positions, cell, fixedAxes, species = [] }: AtomList): Structure {
  const buildSites = (convertPosition: (position: Vector3) => Vector3): Site[] =>
    elements.map((element, index) => {
      const fullSite = createSite(index, element, convertPosition(readVector(positions, index)));
      const site = species[index] ? { ...fullSite, species: species[index] } : fullSite;
      const flags = fixedAxes[index];
      return flags ? applyFixedAxes(site, flags) : site;
    });
  if (!cell) {
    return createMolecule(
      buildSites((position) => position),
      [],
    );
  }

  const inverse = invertMatrix(cell.vectors);
  return createCrystal(
    { ...createLattice(cell.vectors), periodicity: cell.periodicity },
    buildSites((position) => wrapPosition(multiplyVectorMatrix(position, inverse), cell.periodicity)),
  );
}

/** Applies a file's symmetry operations to its atoms, and merges the copies into sites. */
import { FULL_PERIODICITY, wrapCoordinate } from '../../geometry/cell';
import type { Matrix3 } from '../../geometry/matrix';
import { computeDotProduct, type Vector3 } from '../../geometry/vector';
import { sumOccupancies } from '../../structure/composition';
import { getPureSpecies } from '../../structure/structure';
import { MAX_IMPORTED_SITE_COUNT, type Site, type Species } from '../../structure/types';
import type { SymmetryOperation } from '../../symmetry/operation';
import { assertSiteCount, createOverlapError } from '../text/file-error';
import { PositionSet } from './position-set';
import { findSplitPosition } from './split-positions';

export interface FileAtom {
  readonly element: string;
  readonly occupancy: number;
  readonly label: string | null;
  /** Fractional. */
  readonly position: Vector3;
}

export interface ExpandedAtoms {
  readonly sites: Site[];
  /** By atom: the number of sites that it occupies. */
  readonly multiplicities: Int32Array;
  /** The number of sites whose occupancies summed to more than 1 and were scaled. */
  readonly overfilledCount: number;
}

/** A file that lists every copy of a mixed site and the operations too gives a few hundred. */
const MAX_ATOMS_PER_SITE = 1000;
/** Refined occupancies can sum to a little over 1. */
const MAX_OCCUPANCY_SUM = 1.05;

/** Files that list symmetry-equivalent atoms overfill their sites; such repeats count once. */
function removeRepeats(atoms: readonly FileAtom[]): readonly FileAtom[] {
  if (sumOccupancies(atoms) <= MAX_OCCUPANCY_SUM) return atoms;
  return [...new Map(atoms.map((atom) => [`${atom.element} ${atom.occupancy}`, atom])).values()];
}

function combineSpecies(atoms: readonly FileAtom[]): Species[] {
  const occupancies = new Map<string, number>();
  for (const { element, occupancy } of removeRepeats(atoms)) {
    occupancies.set(element, (occupancies.get(element) ?? 0) + occupancy);
  }
  return Array.from(occupancies, ([element, occupancy]) => ({ element, occupancy })).sort(
    (first, second) => second.occupancy - first.occupancy,
  );
}

/** Where the copies of a partly occupied position merge, their occupancies add up. */
function mergeSplitCopies(atom: FileAtom, operations: readonly SymmetryOperation[], vectors: Matrix3): FileAtom {
  if (2 * atom.occupancy > MAX_OCCUPANCY_SUM) return atom;
  const split = findSplitPosition(atom.position, operations, { vectors, periodicity: FULL_PERIODICITY });
  if (!split || split.copyCount * atom.occupancy > MAX_OCCUPANCY_SUM) return atom;
  return { ...atom, position: split.center, occupancy: split.copyCount * atom.occupancy };
}

/** Equals `wrapPosition(applyOperation(...))`, with one allocation instead of three. */
function computeImage({ rotation, translation }: SymmetryOperation, position: Vector3): Vector3 {
  return [
    wrapCoordinate(computeDotProduct(rotation[0], position) + translation[0]),
    wrapCoordinate(computeDotProduct(rotation[1], position) + translation[1]),
    wrapCoordinate(computeDotProduct(rotation[2], position) + translation[2]),
  ];
}

/** `operations` starts with the identity, so that each atom keeps the position that the file gives it. */
export function expandAtoms(
  atoms: readonly FileAtom[],
  operations: readonly SymmetryOperation[],
  vectors: Matrix3,
): ExpandedAtoms {
  const positions = new PositionSet(vectors);
  const sites: Site[] = [];
  const multiplicities = new Int32Array(atoms.length);
  /** By site ID. */
  const firstAtoms: FileAtom[] = [];
  /** By site ID, for the sites that are not one whole atom. */
  const partialAtoms = new Map<number, FileAtom[]>();

  const addImage = (atom: FileAtom, position: Vector3): boolean => {
    const id = positions.findOrAdd(position);
    if (id === sites.length) {
      sites.push({ id, species: getPureSpecies(atom.element), position, charge: 0, label: atom.label, isFixed: false });
      firstAtoms.push(atom);
      if (atom.occupancy !== 1) partialAtoms.set(id, [atom]);
      return true;
    }
    const siteAtoms = partialAtoms.get(id) ?? [firstAtoms[id]];
    if (siteAtoms[siteAtoms.length - 1] === atom) return false;
    if (siteAtoms.push(atom) > MAX_ATOMS_PER_SITE) throw createOverlapError();
    partialAtoms.set(id, siteAtoms);
    return true;
  };
  for (let index = 0; index < atoms.length; index++) {
    const atom = mergeSplitCopies(atoms[index], operations, vectors);
    for (let operationIndex = 0; operationIndex < operations.length; operationIndex++) {
      if (addImage(atom, computeImage(operations[operationIndex], atom.position))) multiplicities[index]++;
    }
    if (sites.length > MAX_IMPORTED_SITE_COUNT) {
      // The count in the message assumes that the remaining atoms are on general positions.
      assertSiteCount(sites.length + (atoms.length - index - 1) * operations.length);
    }
  }

  let overfilledCount = 0;
  partialAtoms.forEach((siteAtoms, id) => {
    const species = combineSpecies(siteAtoms);
    const occupancySum = sumOccupancies(species);
    const divisor = occupancySum > MAX_OCCUPANCY_SUM ? occupancySum : 1;
    if (divisor > 1) overfilledCount++;
    sites[id] = { ...sites[id], species: species.map((item) => ({ ...item, occupancy: item.occupancy / divisor })) };
  });
  return { sites, multiplicities, overfilledCount };
}

/** Applies a file's symmetry operations to its atoms, and merges the copies into sites. */
import { DomainError } from '../../errors';
import { FULL_PERIODICITY, wrapCoordinate } from '../../geometry/cell';
import { multiplyVectorMatrix, type Matrix3 } from '../../geometry/matrix';
import { findNeighbors } from '../../geometry/neighbors';
import { readVector, type Vector3 } from '../../geometry/vector';
import { getPureSpecies } from '../../structure/structure';
import { MAX_IMPORTED_SITE_COUNT, type Site, type Species } from '../../structure/types';
import { applyOperation, type SymmetryOperation } from '../../symmetry/operation';
import { MERGE_DISTANCE_ANGSTROM } from '../../symmetry/orbit';
import { assertSiteCount } from '../text/file-error';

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
  readonly multiplicities: number[];
  /** The number of sites whose occupancies summed to more than 1 and were scaled. */
  readonly overfilledCount: number;
}

/** Copies on special positions merge, so there can be more copies than sites, but not many times more. */
const MAX_IMAGE_COUNT = 12 * MAX_IMPORTED_SITE_COUNT;
const MAX_COINCIDENT_PAIR_COUNT = 40_000_000;
/** Refined occupancies can sum to a little over 1. */
const MAX_OCCUPANCY_SUM = 1.05;

export function createOverlapError(): DomainError {
  return new DomainError('file-overlapping-atoms', 'most atoms overlap; the coordinates are zero or not in Å');
}

function sumOccupancies(species: readonly Species[]): number {
  return species.reduce((sum, { occupancy }) => sum + occupancy, 0);
}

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

/** Returns, for each image, the index of the first image that it coincides with, or its own. */
function findFirstImages(cartesianPositions: Float64Array, vectors: Matrix3): Int32Array {
  const firstImages = new Int32Array(cartesianPositions.length / 3).map((_, index) => index);
  let pairCount = 0;
  const cell = { vectors, periodicity: FULL_PERIODICITY };
  findNeighbors(cartesianPositions, cell, MERGE_DISTANCE_ANGSTROM, (first, second) => {
    if (++pairCount > MAX_COINCIDENT_PAIR_COUNT) throw createOverlapError();
    const later = Math.max(first, second);
    firstImages[later] = Math.min(firstImages[later], first, second);
  });
  for (let image = 0; image < firstImages.length; image++) firstImages[image] = firstImages[firstImages[image]];
  return firstImages;
}

/** `operations` starts with the identity, so that each atom keeps the position that the file gives it. */
export function expandAtoms(
  atoms: readonly FileAtom[],
  operations: readonly SymmetryOperation[],
  vectors: Matrix3,
): ExpandedAtoms {
  const imageCount = atoms.length * operations.length;
  if (imageCount > MAX_IMAGE_COUNT) assertSiteCount(imageCount);
  const positions = new Float64Array(3 * imageCount);
  const cartesianPositions = new Float64Array(3 * imageCount);
  for (let image = 0; image < imageCount; image++) {
    const atom = atoms[Math.floor(image / operations.length)];
    const position = applyOperation(operations[image % operations.length], atom.position);
    for (let axis = 0; axis < 3; axis++) positions[3 * image + axis] = wrapCoordinate(position[axis]);
    const cartesianPosition = multiplyVectorMatrix(readVector(positions, image), vectors);
    for (let axis = 0; axis < 3; axis++) cartesianPositions[3 * image + axis] = cartesianPosition[axis];
  }

  const firstImages = findFirstImages(cartesianPositions, vectors);
  const multiplicities = atoms.map(() => 0);
  const atomsByFirstImage = new Map<number, FileAtom[]>();
  for (let image = 0; image < imageCount; image++) {
    const atomIndex = Math.floor(image / operations.length);
    const siteAtoms = atomsByFirstImage.get(firstImages[image]);
    if (siteAtoms?.[siteAtoms.length - 1] === atoms[atomIndex]) continue;
    if (siteAtoms) siteAtoms.push(atoms[atomIndex]);
    else atomsByFirstImage.set(image, [atoms[atomIndex]]);
    multiplicities[atomIndex]++;
  }
  assertSiteCount(atomsByFirstImage.size);

  const sites: Site[] = [];
  let overfilledCount = 0;
  atomsByFirstImage.forEach((siteAtoms, image) => {
    const { element, occupancy, label } = siteAtoms[0];
    let species = siteAtoms.length === 1 && occupancy === 1 ? getPureSpecies(element) : combineSpecies(siteAtoms);
    const occupancySum = sumOccupancies(species);
    if (occupancySum > MAX_OCCUPANCY_SUM) {
      species = species.map((item) => ({ element: item.element, occupancy: item.occupancy / occupancySum }));
      overfilledCount++;
    }
    sites.push({ id: sites.length, species, position: readVector(positions, image), charge: 0, label, isFixed: false });
  });
  return { sites, multiplicities, overfilledCount };
}

/** Tests whether an operation maps the sites of a cell onto each other. */
import { IDENTITY_MATRIX, invertMatrix, multiplyMatrixVector, type Matrix3 } from '../geometry/matrix';
import { readVector, subtractVectors, type Vector3 } from '../geometry/vector';
import { applyOperation, type SymmetryOperation } from './operation';
import { createSiteLocator } from './site-locator';
import type { TypedCell } from './typed-cell';

/** Returns the index of each site's image, or null if some image is not a site. */
export type OperationMatcher = (operation: SymmetryOperation) => Int32Array | null;

export interface OperationMatch {
  readonly operation: SymmetryOperation;
  /** The index of each site's image. */
  readonly images: Int32Array;
}

/** A site whose image was not a site, and where that image fell. */
interface Mismatch {
  readonly site: number;
  readonly image: Vector3;
}

export const DEFAULT_TOLERANCE_ANGSTROM = 0.01;

const MAX_MISMATCH_COUNT = 8;
const PREIMAGE_RADIUS_ANGSTROM = 0.4;
/** A mismatch among this many first sites is as quick to find again as to cache. */
const EARLY_SITE_COUNT = 3;

/**
 * In a supercell with a point defect, thousands of candidate operations fail at one site only, and scanning for that
 * site each time is quadratic. The defect is either the site of an earlier mismatch or the position of its image, so
 * the matcher tests those first.
 */
export function createOperationMatcher(cell: TypedCell, toleranceAngstrom: number): OperationMatcher {
  const { positions, types } = cell;
  const locateSite = createSiteLocator(cell);
  const mismatches: Mismatch[] = [];
  const images = new Int32Array(types.length);
  let lastRotation = IDENTITY_MATRIX;
  let inverseRotation = IDENTITY_MATRIX;

  function locateImage({ rotation, translation }: SymmetryOperation, site: number): number {
    const u = positions[3 * site];
    const v = positions[3 * site + 1];
    const w = positions[3 * site + 2];
    return locateSite(
      rotation[0][0] * u + rotation[0][1] * v + rotation[0][2] * w + translation[0],
      rotation[1][0] * u + rotation[1][1] * v + rotation[1][2] * w + translation[1],
      rotation[2][0] * u + rotation[2][1] * v + rotation[2][2] * w + translation[2],
      types[site],
      toleranceAngstrom,
    );
  }

  function repeatsMismatch(operation: SymmetryOperation): boolean {
    if (operation.rotation !== lastRotation) {
      lastRotation = operation.rotation;
      inverseRotation = invertMatrix(lastRotation);
    }
    return mismatches.some(({ site, image }) => {
      if (locateImage(operation, site) < 0) return true;
      const [u, v, w] = multiplyMatrixVector(inverseRotation, subtractVectors(image, operation.translation));
      const preimage = locateSite(u, v, w, types[site], PREIMAGE_RADIUS_ANGSTROM);
      return preimage >= 0 && locateImage(operation, preimage) < 0;
    });
  }

  return (operation) => {
    for (let site = 0; site < types.length; site++) {
      if (site === EARLY_SITE_COUNT && repeatsMismatch(operation)) return null;
      images[site] = locateImage(operation, site);
      if (images[site] >= 0) continue;
      if (site >= EARLY_SITE_COUNT) {
        mismatches.unshift({ site, image: applyOperation(operation, readVector(positions, site)) });
        mismatches.splice(MAX_MISMATCH_COUNT);
      }
      return null;
    }
    return images.slice();
  };
}

/** Returns the sites of the rarest type. Every operation maps the first of them onto one of them. */
export function listPivotSites({ types }: TypedCell): number[] {
  const sitesByType: number[][] = [];
  types.forEach((type, site) => (sitesByType[type] ??= []).push(site));
  return sitesByType.reduce((rarest, sites) => (sites.length < rarest.length ? sites : rarest));
}

/** Returns the first operation with `rotation` that maps `pivotSite` onto one of `targetSites` and fits all sites. */
export function findOperation(
  { positions }: TypedCell,
  matchOperation: OperationMatcher,
  rotation: Matrix3,
  pivotSite: number,
  targetSites: readonly number[],
): OperationMatch | undefined {
  const rotatedPivot = multiplyMatrixVector(rotation, readVector(positions, pivotSite));
  for (const targetSite of targetSites) {
    const operation = { rotation, translation: subtractVectors(readVector(positions, targetSite), rotatedPivot) };
    const images = matchOperation(operation);
    if (images) return { operation, images };
  }
  return undefined;
}

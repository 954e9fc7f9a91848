import { DomainError } from '../../errors';
import {
  buildCellVectors,
  computeCellParameters,
  computeCellVolume,
  computeWrappedDistance,
  type CellParameters,
} from '../../geometry/cell';
import { invertMatrix, multiplyMatrices } from '../../geometry/matrix';
import { addVectors, mapVector, subtractVectors, type Vector3 } from '../../geometry/vector';
import {
  applyConstraints,
  getCellConstraints,
  getSettingConstraints,
  type CrystalSystem,
} from '../../symmetry/crystal-system';
import { computeOrbit, MERGE_DISTANCE_ANGSTROM } from '../../symmetry/orbit';
import { fitLabelToCell } from '../../symmetry/setting-fit';
import { createSiteLocator } from '../../symmetry/site-locator';
import { getSetting, listOperations, P1_HALL_NUMBER } from '../../symmetry/space-groups';
import { snapToSpecialPosition } from '../../symmetry/special-position';
import { createTypedCell } from '../../symmetry/typed-cell';
import type { StructurePatch } from '../patch';
import { getMainElement, getNextId } from '../structure';
import { MAX_BUILT_SITE_COUNT, type Crystal, type Lattice, type Site } from '../types';

/**
 * In Å³; diamond has 5.7. Typing "40" for a supercell passes through 4 Å, where every site would be bonded to
 * thousands of others. A few sites in a small cell cost nothing.
 */
const MINIMUM_VOLUME_PER_SITE = 2;
const MAX_UNCHECKED_SITE_COUNT = 16;
/** A site this close to its symmetry image is left unchanged. */
const MIN_DISPLACEMENT_ANGSTROM = 1e-6;

/** Gives the cell new parameters. Its orientation, handedness and periodic axes stay, as do fractional coordinates. */
function reshapeLattice(lattice: Lattice, cell: CellParameters): Lattice {
  const standardVectors = buildCellVectors(computeCellParameters(lattice.vectors));
  const orientation = multiplyMatrices(invertMatrix(standardVectors), lattice.vectors);
  return { ...lattice, vectors: multiplyMatrices(buildCellVectors(cell), orientation) };
}

/** The space group and the crystal system stay while `cell` fits them. */
export function changeCell({ lattice, sites }: Crystal, cell: CellParameters): StructurePatch {
  const volume = computeCellVolume(buildCellVectors(cell));
  const minimumVolume = Math.min(MINIMUM_VOLUME_PER_SITE * sites.length, computeCellVolume(lattice.vectors));
  if (sites.length > MAX_UNCHECKED_SITE_COUNT && volume < minimumVolume) {
    throw new DomainError('cell-too-small', `volume ${volume} Å³ is too small for ${sites.length} sites`, {
      siteCount: sites.length,
    });
  }
  return { lattice: { ...reshapeLattice(lattice, cell), ...fitLabelToCell(lattice, cell) } };
}

/** Fits the cell to `system` and keeps every site. A group of another system is replaced by P1. */
export function changeSystem({ lattice }: Crystal, system: CrystalSystem): StructurePatch {
  const hallNumber = getSetting(lattice.hallNumber).crystalSystem === system ? lattice.hallNumber : P1_HALL_NUMBER;
  const cell = computeCellParameters(lattice.vectors);
  const constraints = getCellConstraints(cell, system, getSetting(hallNumber));
  return { lattice: { ...reshapeLattice(lattice, applyConstraints(cell, constraints)), system, hallNumber } };
}

/** Returns the image of `position` that is nearest to `reference`, so that offsets in bonds and planes stay valid. */
function findNearestImage(position: Vector3, reference: Vector3): Vector3 {
  return addVectors(position, mapVector(subtractVectors(reference, position), Math.round));
}

/**
 * Fits the cell to a setting and completes the orbit of every site. No site is lost: one within the merge distance of
 * an image moves onto it, and the change is refused if an image falls on a site of another species.
 */
export function changeSpaceGroup(crystal: Crystal, hallNumber: number): StructurePatch {
  const setting = getSetting(hallNumber);
  const cell = applyConstraints(computeCellParameters(crystal.lattice.vectors), getSettingConstraints(setting));
  const lattice = { ...reshapeLattice(crystal.lattice, cell), system: setting.crystalSystem, hallNumber };
  const { sites } = crystal;
  const operations = listOperations(setting);
  const typedCell = createTypedCell(lattice.vectors, sites);
  const locateAnySite = createSiteLocator({ ...typedCell, types: new Int32Array(sites.length) });
  const maxSiteCount = Math.max(MAX_BUILT_SITE_COUNT, sites.length);
  const isInOrbit = new Uint8Array(sites.length);
  const movedSites: Site[] = [];
  const addedSites: Site[] = [];

  sites.forEach((site, index) => {
    if (isInOrbit[index]) return;
    for (const image of computeOrbit(snapToSpecialPosition(site.position, operations, lattice), operations, lattice)) {
      const otherIndex = locateAnySite(image[0], image[1], image[2], 0, MERGE_DISTANCE_ANGSTROM);
      if (otherIndex < 0) {
        addedSites.push({ ...site, id: getNextId(sites) + addedSites.length, position: image });
        continue;
      }
      const other = sites[otherIndex];
      if (typedCell.types[otherIndex] !== typedCell.types[index]) {
        throw new DomainError('space-group-conflict', `an image of site ${site.id} falls on site ${other.id}`, {
          element: getMainElement(site),
          otherElement: getMainElement(other),
        });
      }
      if (
        !isInOrbit[otherIndex] &&
        computeWrappedDistance(image, other.position, lattice) > MIN_DISPLACEMENT_ANGSTROM
      ) {
        movedSites.push({ ...other, position: findNearestImage(image, other.position) });
      }
      isInOrbit[otherIndex] = 1;
    }
    if (sites.length + addedSites.length > maxSiteCount) {
      throw new DomainError('space-group-too-large', `group ${setting.number} gives over ${maxSiteCount} sites`, {
        maxSiteCount,
      });
    }
  });
  return { lattice, sites: { upserts: [...movedSites, ...addedSites] } };
}

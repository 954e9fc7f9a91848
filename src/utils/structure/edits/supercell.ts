import { DomainError } from '../../errors';
import { computeCellParameters } from '../../geometry/cell';
import { IDENTITY_MATRIX, invertMatrix, mapRows, multiplyMatrices, type Matrix3 } from '../../geometry/matrix';
import { addVectors, AXES, mapVector, scaleVector, subtractVectors, type Vector3 } from '../../geometry/vector';
import { isNearInteger } from '../../numbers';
import type { SymmetryOperation } from '../../symmetry/operation';
import { chooseSystem, fitLabelToCell, listGenerators } from '../../symmetry/setting-fit';
import { getSetting, listOperations, P1_HALL_NUMBER } from '../../symmetry/space-groups';
import { diffStructures, type StructurePatch } from '../patch';
import { findIndexById } from '../structure';
import {
  MAX_BUILT_SITE_COUNT,
  type AtomReference,
  type Bond,
  type Crystal,
  type Lattice,
  type Plane,
  type Site,
} from '../types';

export const MAX_REPEAT_COUNT = 10;
const TRANSLATION_TOLERANCE = 1e-6;

export function countSupercellSites(siteCount: number, [nx, ny, nz]: Vector3): number {
  return siteCount * nx * ny * nz;
}

/** Returns the error that `buildSupercell` throws for `siteCount` sites, if any. */
export function findSupercellSizeError(siteCount: number): DomainError | null {
  if (siteCount <= MAX_BUILT_SITE_COUNT) return null;
  return new DomainError('supercell-too-large', `supercell has ${siteCount} sites, above ${MAX_BUILT_SITE_COUNT}`, {
    siteCount,
    maxSiteCount: MAX_BUILT_SITE_COUNT,
  });
}

/** Whether each operation of the setting, read in the supercell's coordinates, is an operation of the crystal. */
function keepsSetting(hallNumber: number, repeats: Vector3): boolean {
  const setting = getSetting(hallNumber);
  const operations = listOperations(setting);
  const isCrystalOperation = ({ rotation, translation }: SymmetryOperation): boolean =>
    operations.some((other) =>
      AXES.every(
        (row) =>
          isNearInteger(translation[row] * repeats[row] - other.translation[row], TRANSLATION_TOLERANCE) &&
          AXES.every(
            (column) => rotation[row][column] * repeats[row] === other.rotation[row][column] * repeats[column],
          ),
      ),
    );
  return listGenerators(setting).every(isCrystalOperation);
}

function repeatLattice(lattice: Lattice, repeats: Vector3): Lattice {
  const scaleRows = (matrix: Matrix3): Matrix3 => mapRows(matrix, (row, axis) => scaleVector(row, repeats[axis]));
  const vectors = scaleRows(lattice.vectors);
  return {
    ...lattice,
    vectors,
    supercellMatrix: scaleRows(lattice.supercellMatrix),
    system: chooseSystem(computeCellParameters(vectors), lattice.system),
    hallNumber: keepsSetting(lattice.hallNumber, repeats) ? lattice.hallNumber : P1_HALL_NUMBER,
  };
}

/** Repeats the sites and stored bonds, cell by cell. Planes stay on the atoms that define them. */
export function buildSupercell(crystal: Crystal, repeats: Vector3): Crystal {
  const [nx, ny, nz] = repeats;
  const sizeError = findSupercellSizeError(countSupercellSites(crystal.sites.length, repeats));
  if (sizeError) throw sizeError;

  /** Returns the copy, in the supercell, of an atom of the original cell. */
  function locateAtom(siteId: number, offset: Vector3): AtomReference {
    const imageOffset = mapVector(offset, (value, axis) => Math.floor(value / repeats[axis]));
    const [a, b, c] = subtractVectors(
      offset,
      mapVector(imageOffset, (value, axis) => value * repeats[axis]),
    );
    const cellIndex = (a * ny + b) * nz + c;
    return { siteId: cellIndex * crystal.sites.length + findIndexById(crystal.sites, siteId), imageOffset };
  }

  const sites: Site[] = [];
  const bonds: Bond[] = [];
  for (let cellIndex = 0; cellIndex < nx * ny * nz; cellIndex++) {
    const offset: Vector3 = [Math.floor(cellIndex / (ny * nz)), Math.floor(cellIndex / nz) % ny, cellIndex % nz];
    for (const { species, position, charge, label, isFixed, fixedAxes } of crystal.sites) {
      const scaledPosition: Vector3 = [
        (position[0] + offset[0]) / nx,
        (position[1] + offset[1]) / ny,
        (position[2] + offset[2]) / nz,
      ];
      const site = { id: sites.length, species, position: scaledPosition, charge, label, isFixed };
      sites.push(fixedAxes ? { ...site, fixedAxes } : site);
    }
    for (const bond of crystal.bonds) {
      const siteA = locateAtom(bond.siteA, offset).siteId;
      const { siteId: siteB, imageOffset } = locateAtom(bond.siteB, addVectors(offset, bond.imageOffset));
      bonds.push({ ...bond, id: bonds.length, siteA, siteB, imageOffset });
    }
  }
  const planes = crystal.planes.map(({ id, atoms }): Plane => {
    const [first, second, third] = atoms.map(({ siteId, imageOffset }) => locateAtom(siteId, imageOffset));
    return { id, atoms: [first, second, third] };
  });
  return { lattice: repeatLattice(crystal.lattice, repeats), sites, bonds, planes };
}

/** Returns `basis`, the crystal as first created or imported, at the current lattice constants of `crystal`. */
export function regenerateBasis(crystal: Crystal, basis: Crystal): Crystal {
  const vectors = multiplyMatrices(invertMatrix(crystal.lattice.supercellMatrix), crystal.lattice.vectors);
  const label = fitLabelToCell(basis.lattice, computeCellParameters(vectors));
  return { ...basis, lattice: { ...basis.lattice, ...label, vectors, supercellMatrix: IDENTITY_MATRIX } };
}

/** Repeats `source`, which is `crystal` itself to keep edits, or else its regenerated basis. */
export function expandToSupercell(crystal: Crystal, source: Crystal, repeats: Vector3): StructurePatch {
  return diffStructures(crystal, buildSupercell(source, repeats));
}

/** Whether the operations of a setting hold for sites as they are, in their own cell and origin. */
import { computeCellParameters, type CellParameters } from '../geometry/cell';
import { IDENTITY_MATRIX, multiplyMatrices, type Matrix3 } from '../geometry/matrix';
import type { Crystal, Lattice } from '../structure/types';
import { findHighestSystem, findSystemConstraints, fitsSettingAxes, type CrystalSystem } from './crystal-system';
import { parseOperation, type SymmetryOperation } from './operation';
import { createOperationMatcher, DEFAULT_TOLERANCE_ANGSTROM } from './operation-matcher';
import { getSetting, listSettings, P1_GROUP_NUMBER, P1_HALL_NUMBER, type SpaceGroupSetting } from './space-groups';
import { createTypedCell, type TypedCell } from './typed-cell';

const generatorsByHallNumber = new Map<number, SymmetryOperation[]>();

function formatRotation(rotation: Matrix3): string {
  return rotation.join();
}

/** Returns a few operations that, with the lattice translations, generate the whole group. */
export function listGenerators(setting: SpaceGroupSetting): SymmetryOperation[] {
  const cachedGenerators = generatorsByHallNumber.get(setting.hallNumber);
  if (cachedGenerators) return cachedGenerators;
  const generators: SymmetryOperation[] = [];
  const rotations = new Map([[formatRotation(IDENTITY_MATRIX), IDENTITY_MATRIX]]);
  for (const operation of setting.operations.map(parseOperation)) {
    if (rotations.has(formatRotation(operation.rotation))) continue;
    generators.push(operation);
    // A Map's iteration also visits the entries that are added during it, which closes the set.
    rotations.forEach((rotation) => {
      for (const generator of generators) {
        const product = multiplyMatrices(rotation, generator.rotation);
        if (!rotations.has(formatRotation(product))) rotations.set(formatRotation(product), product);
      }
    });
  }
  generators.push(...setting.centering.slice(1).map(parseOperation));
  generatorsByHallNumber.set(setting.hallNumber, generators);
  return generators;
}

export function fitsSetting(cell: TypedCell, setting: SpaceGroupSetting, toleranceAngstrom: number): boolean {
  if (!fitsSettingAxes(computeCellParameters(cell.vectors), setting)) return false;
  const matchOperation = createOperationMatcher(cell, toleranceAngstrom);
  return listGenerators(setting).every((generator) => matchOperation(generator) !== null);
}

/** Returns `system` while `cell` fits it, and otherwise the most symmetric system that `cell` fits. */
export function chooseSystem(cell: CellParameters, system: CrystalSystem): CrystalSystem {
  return findSystemConstraints(cell, system) ? system : findHighestSystem(cell);
}

/**
 * Labels a crystal that is known to have the space group `spaceGroupNumber`. Where no tabulated setting has its cell
 * and origin, as in the primitive cell of a centered lattice, the label is P1: those operations would not hold there.
 */
export function labelLattice({ lattice, sites }: Crystal, spaceGroupNumber: number): Lattice {
  const parameters = computeCellParameters(lattice.vectors);
  if (spaceGroupNumber === P1_GROUP_NUMBER) {
    return { ...lattice, hallNumber: P1_HALL_NUMBER, system: findHighestSystem(parameters) };
  }
  const cell = createTypedCell(lattice.vectors, sites);
  const settings = listSettings(spaceGroupNumber);
  const setting = settings.find((candidate) => fitsSetting(cell, candidate, DEFAULT_TOLERANCE_ANGSTROM));
  return {
    ...lattice,
    hallNumber: setting?.hallNumber ?? P1_HALL_NUMBER,
    system: setting?.crystalSystem ?? chooseSystem(parameters, settings[0].crystalSystem),
  };
}

/** Returns the label of `lattice` once it has the shape `cell`: its space group and system stay while `cell` fits them. */
export function fitLabelToCell(
  { hallNumber, system }: Lattice,
  cell: CellParameters,
): Pick<Lattice, 'hallNumber' | 'system'> {
  return {
    hallNumber: fitsSettingAxes(cell, getSetting(hallNumber)) ? hallNumber : P1_HALL_NUMBER,
    system: chooseSystem(cell, system),
  };
}

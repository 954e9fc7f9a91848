/** What each crystal system requires of the cell parameters. */
import type { CellParameters } from '../geometry/cell';
import type { SpaceGroupSetting } from './space-groups';

/** In order of increasing symmetry. */
export const CRYSTAL_SYSTEMS = [
  'triclinic',
  'monoclinic',
  'orthorhombic',
  'tetragonal',
  'trigonal',
  'hexagonal',
  'cubic',
] as const;
export type CrystalSystem = (typeof CRYSTAL_SYSTEMS)[number];

export const CELL_PARAMETER_NAMES = ['a', 'b', 'c', 'alpha', 'beta', 'gamma'] as const;
export type CellParameterName = (typeof CELL_PARAMETER_NAMES)[number];

/** Each locked parameter, with its fixed value or the free parameter that it equals. */
export type CellConstraints = Readonly<Partial<Record<CellParameterName, number | CellParameterName>>>;

const RIGHT_ANGLES: CellConstraints = { alpha: 90, beta: 90, gamma: 90 };
const HEXAGONAL_AXES: CellConstraints = { b: 'a', alpha: 90, beta: 90, gamma: 120 };
const RHOMBOHEDRAL_AXES: CellConstraints = { b: 'a', c: 'a', beta: 'alpha', gamma: 'alpha' };
const MONOCLINIC_AXES = { a: { beta: 90, gamma: 90 }, b: { alpha: 90, gamma: 90 }, c: { alpha: 90, beta: 90 } };

/** The choices of axes of each system, the standard one first. */
const AXIS_CHOICES: Record<CrystalSystem, readonly CellConstraints[]> = {
  triclinic: [{}],
  monoclinic: [MONOCLINIC_AXES.b, MONOCLINIC_AXES.c, MONOCLINIC_AXES.a],
  orthorhombic: [RIGHT_ANGLES],
  tetragonal: [{ b: 'a', ...RIGHT_ANGLES }],
  trigonal: [HEXAGONAL_AXES, RHOMBOHEDRAL_AXES],
  hexagonal: [HEXAGONAL_AXES],
  cubic: [{ b: 'a', c: 'a', ...RIGHT_ANGLES }],
};

/** In Å for lengths and degrees for angles. */
const FIT_TOLERANCE = 0.01;

export function getSettingConstraints({ crystalSystem, choice }: SpaceGroupSetting): CellConstraints {
  if (crystalSystem === 'monoclinic') return MONOCLINIC_AXES[choice.replace('-', '')[0] as 'a' | 'b' | 'c'];
  return choice === 'R' ? RHOMBOHEDRAL_AXES : AXIS_CHOICES[crystalSystem][0];
}

export function applyConstraints(cell: CellParameters, constraints: CellConstraints): CellParameters {
  const constrainedCell = { ...cell };
  for (const name of CELL_PARAMETER_NAMES) {
    const constraint = constraints[name] ?? name;
    constrainedCell[name] = typeof constraint === 'number' ? constraint : cell[constraint];
  }
  return constrainedCell;
}

export function satisfiesConstraints(cell: CellParameters, constraints: CellConstraints): boolean {
  const constrainedCell = applyConstraints(cell, constraints);
  return CELL_PARAMETER_NAMES.every((name) => Math.abs(constrainedCell[name] - cell[name]) <= FIT_TOLERANCE);
}

/** Whether `cell` has the shape that `setting` requires, whatever its sites. */
export function fitsSettingAxes(cell: CellParameters, setting: SpaceGroupSetting): boolean {
  return satisfiesConstraints(cell, getSettingConstraints(setting));
}

/** Returns the constraints of the choice of axes of `system` that `cell` fits, if any. */
export function findSystemConstraints(cell: CellParameters, system: CrystalSystem): CellConstraints | undefined {
  return AXIS_CHOICES[system].find((constraints) => satisfiesConstraints(cell, constraints));
}

/** Returns the most symmetric system that the shape of `cell` fits, whatever its sites. */
export function findHighestSystem(cell: CellParameters): CrystalSystem {
  return [...CRYSTAL_SYSTEMS].reverse().find((system) => findSystemConstraints(cell, system)) ?? 'triclinic';
}

/** Returns the constraints of a lattice: those of its setting, or of its system where the sites have lower symmetry. */
export function getCellConstraints(
  cell: CellParameters,
  system: CrystalSystem,
  setting: SpaceGroupSetting,
): CellConstraints {
  if (setting.crystalSystem === system) return getSettingConstraints(setting);
  return findSystemConstraints(cell, system) ?? AXIS_CHOICES[system][0];
}

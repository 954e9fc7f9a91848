/** The rows of the viewer's list: a dataset's orbitals or densities, named and ordered. */
import { computeDistance } from '../geometry/vector';
import { getMainElement } from '../structure/structure';
import type { Structure } from '../structure/types';
import type { CubeMetadata, OrbitalMetadata } from './dataset';
import { getTotalCharge } from './huckel-parameters';
import { ORBITAL_ISOVALUES, type IsovalueRange } from './isovalue';
import type { OrbitalLevel, Spin } from './wavefunction';

/** Weakly occupied natural orbitals stay below this, and one electron shared by five orbitals reaches it. */
const MIN_OCCUPATION = 0.2;
const POSITION_TOLERANCE_ANGSTROM = 1e-4;

export interface FieldRow {
  readonly fieldIndex: number;
  /** From 1; for a wavefunction, in order of energy within its spin. */
  readonly number: number;
  readonly name: string;
  /** Null for a cube file, which has no energies. */
  readonly level: OrbitalLevel | null;
  readonly isSigned: boolean;
  readonly isovalues: IsovalueRange;
}

export interface FieldList {
  /** For a wavefunction, the highest orbital first, as in a level diagram. */
  readonly rows: readonly FieldRow[];
  /** The HOMO, or else the first field. */
  readonly initialRowIndex: number;
  readonly hasBothSpins: boolean;
  /** False if all orbitals have one symmetry, so that their labels say nothing. */
  readonly hasSymmetry: boolean;
}

interface IndexedLevel {
  readonly fieldIndex: number;
  readonly level: OrbitalLevel;
}

function isOccupied({ occupation }: OrbitalLevel): boolean {
  return occupation >= MIN_OCCUPATION;
}

/** Files often group orbitals by symmetry, and natural orbitals have occupations but no energies. */
function compareLevels({ level: first }: IndexedLevel, { level: second }: IndexedLevel): number {
  return (
    Number(isOccupied(second)) - Number(isOccupied(first)) ||
    first.energyEv - second.energyEv ||
    second.occupation - first.occupation
  );
}

function getFrontierName(rank: number, occupiedCount: number): string {
  if (occupiedCount === 0) return 'Orbital';
  if (rank < occupiedCount - 1) return `HOMO−${occupiedCount - 1 - rank}`;
  if (rank > occupiedCount) return `LUMO+${rank - occupiedCount}`;
  return rank === occupiedCount ? 'LUMO' : 'HOMO';
}

function listOrbitals(levels: readonly OrbitalLevel[]): FieldList {
  const counts: Record<Spin, number> = { alpha: 0, beta: 0 };
  const occupiedCounts: Record<Spin, number> = { alpha: 0, beta: 0 };
  for (const level of levels) if (isOccupied(level)) occupiedCounts[level.spin]++;
  const rows = levels
    .map((level, fieldIndex) => ({ fieldIndex, level }))
    .sort((first, second) => compareLevels(first, second) || first.fieldIndex - second.fieldIndex)
    .map(({ fieldIndex, level }) => {
      const rank = counts[level.spin]++;
      const name = getFrontierName(rank, occupiedCounts[level.spin]);
      return { fieldIndex, number: rank + 1, name, level, isSigned: true, isovalues: ORBITAL_ISOVALUES };
    })
    .reverse();
  const homoRowIndex = rows.findIndex(({ level }) => isOccupied(level));
  return {
    rows,
    initialRowIndex: homoRowIndex >= 0 ? homoRowIndex : rows.length - 1,
    hasBothSpins: counts.alpha > 0 && counts.beta > 0,
    // A label may start with a counter: "12a" or "12.1".
    hasSymmetry: new Set(levels.map(({ symmetry }) => symmetry.replace(/^\d+/, ''))).size > 1,
  };
}

function listCubeFields({ fields }: CubeMetadata): FieldList {
  const rows = fields.map(({ orbitalNumber, isOrbital, isSigned, isovalues }, fieldIndex) => ({
    fieldIndex,
    number: orbitalNumber ?? fieldIndex + 1,
    name: isOrbital ? 'Orbital' : 'Grid data',
    level: null,
    isSigned,
    isovalues,
  }));
  return { rows, initialRowIndex: 0, hasBothSpins: false, hasSymmetry: false };
}

export function listFields(metadata: OrbitalMetadata): FieldList {
  return metadata.source === 'cube' ? listCubeFields(metadata) : listOrbitals(metadata.levels);
}

/** Returns whether `structure` still has the atoms, and for a calculation the charge, that the data belongs to. */
export function matchesStructure({ source, molecule }: OrbitalMetadata, structure: Structure): boolean {
  return (
    structure.sites.length === molecule.sites.length &&
    (source !== 'huckel' || getTotalCharge(structure) === getTotalCharge(molecule)) &&
    structure.sites.every(
      (site, index) =>
        getMainElement(site) === getMainElement(molecule.sites[index]) &&
        computeDistance(site.position, molecule.sites[index].position) < POSITION_TOLERANCE_ANGSTROM,
    )
  );
}

/** The 530 space-group settings of International Tables B, Table A1.4.2.7; Hall, Acta Cryst. A37, 517 (1981). */
import { addVectors } from '../geometry/vector';
import settingRows from '../tables/space-groups.json';
import type { CrystalSystem } from './crystal-system';
import { parseOperation, type SymmetryOperation } from './operation';

export interface SpaceGroupSetting {
  readonly hallNumber: number;
  readonly number: number;
  readonly crystalSystem: CrystalSystem;
  /** Unique axis and cell choice ("b1"), axis permutation ("cab"), origin ("1", "2") or axes ("H", "R"). */
  readonly choice: string;
  readonly hall: string;
  /** Such as "P21/c". Several settings can share it. */
  readonly hmShort: string;
  readonly hmFull: string;
  /** Identifies the setting, such as "F d -3 m:2". */
  readonly hmSetting: string;
  readonly centering: readonly string[];
  readonly operations: readonly string[];
}

export const SPACE_GROUP_COUNT = 230;
export const P1_GROUP_NUMBER = 1;
export const P1_HALL_NUMBER = 1;

/** In order of Hall number. */
export const SPACE_GROUP_SETTINGS = settingRows as readonly SpaceGroupSetting[];

export function getSetting(hallNumber: number): SpaceGroupSetting {
  const setting = SPACE_GROUP_SETTINGS[hallNumber - 1];
  if (!setting) throw new RangeError(`hallNumber ${hallNumber} is outside 1–${SPACE_GROUP_SETTINGS.length}`);
  return setting;
}

export function listSettings(spaceGroupNumber: number): SpaceGroupSetting[] {
  return SPACE_GROUP_SETTINGS.filter((setting) => setting.number === spaceGroupNumber);
}

/** The standard setting: unique axis b, hexagonal axes, and the origin on an inversion center (choice 2). */
export function getStandardSetting(spaceGroupNumber: number): SpaceGroupSetting {
  const settings = listSettings(spaceGroupNumber);
  if (settings.length === 0)
    throw new RangeError(`spaceGroupNumber ${spaceGroupNumber} is outside 1–${SPACE_GROUP_COUNT}`);
  return settings.find((setting) => setting.choice === '2') ?? settings[0];
}

/** Returns the whole group, centering included, with the identity first. */
export function listOperations(setting: SpaceGroupSetting): SymmetryOperation[] {
  const operations = setting.operations.map(parseOperation);
  return setting.centering.map(parseOperation).flatMap((centering) =>
    operations.map(({ rotation, translation }) => ({
      rotation,
      translation: addVectors(translation, centering.translation),
    })),
  );
}

let standardSettings: readonly SpaceGroupSetting[] | undefined;

/** One setting for each of the 230 groups. */
export function listStandardSettings(): readonly SpaceGroupSetting[] {
  standardSettings ??= Array.from({ length: SPACE_GROUP_COUNT }, (_, index) => getStandardSetting(index + 1));
  return standardSettings;
}

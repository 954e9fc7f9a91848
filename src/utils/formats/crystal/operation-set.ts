/** Sets of symmetry operations, compared exactly with translations as integers over 24. */
import { IDENTITY_MATRIX, multiplyMatrices } from '../../geometry/matrix';
import { mapVector, ZERO_VECTOR } from '../../geometry/vector';
import { applyOperation, type SymmetryOperation } from '../../symmetry/operation';
import { listOperations, SPACE_GROUP_SETTINGS, type SpaceGroupSetting } from '../../symmetry/space-groups';

export const IDENTITY_OPERATION: SymmetryOperation = { rotation: IDENTITY_MATRIX, translation: ZERO_VECTOR };

const DENOMINATOR = 24;
/** Files write 1/3 as 0.333 or 0.3333. */
const ROUNDING_TOLERANCE = 0.001;
/** A face-centered cubic group in a 2×2×2 cell. */
const MAX_GROUP_ORDER = 1536;

function roundFraction(value: number): number {
  const fraction = Math.round(value * DENOMINATOR) / DENOMINATOR;
  return Math.abs(fraction - value) < ROUNDING_TOLERANCE ? fraction : value;
}

function normalizeOperation({ rotation, translation }: SymmetryOperation): SymmetryOperation {
  return {
    rotation,
    translation: mapVector(mapVector(translation, roundFraction), (value) => value - Math.floor(value)),
  };
}

function getOperationKey({ rotation, translation }: SymmetryOperation): string {
  return `${rotation.join()},${translation.map((value) => Math.round(value * DENOMINATOR * 1000)).join()}`;
}

/** Returns the operation that applies `second` and then `first`. */
export function composeOperations(first: SymmetryOperation, second: SymmetryOperation): SymmetryOperation {
  return {
    rotation: multiplyMatrices(first.rotation, second.rotation),
    translation: applyOperation(first, second.translation),
  };
}

function indexOperations(operations: readonly SymmetryOperation[]): Map<string, SymmetryOperation> {
  return new Map(operations.map(normalizeOperation).map((operation) => [getOperationKey(operation), operation]));
}

/** Returns the distinct operations modulo lattice translations, with the identity first. */
export function normalizeOperations(operations: readonly SymmetryOperation[]): SymmetryOperation[] {
  return [...indexOperations([IDENTITY_OPERATION, ...operations]).values()];
}

/** Returns all products of `generators`, or null if they form no space group. */
export function generateGroup(generators: readonly SymmetryOperation[]): SymmetryOperation[] | null {
  const group = indexOperations([IDENTITY_OPERATION]);
  for (const operation of group.values()) {
    for (const generator of generators) {
      const product = normalizeOperation(composeOperations(operation, generator));
      const key = getOperationKey(product);
      if (key.includes('NaN') || group.size > MAX_GROUP_ORDER) return null;
      if (!group.has(key)) group.set(key, product);
    }
  }
  return [...group.values()];
}

/** Returns the tabulated setting that has exactly these operations, trying `likelySettings` first. */
export function findSettingByOperations(
  operations: readonly SymmetryOperation[],
  likelySettings: readonly SpaceGroupSetting[] = [],
): SpaceGroupSetting | undefined {
  const index = indexOperations(operations);
  return [...likelySettings, ...SPACE_GROUP_SETTINGS].find(
    (setting) =>
      setting.operations.length * setting.centering.length === index.size &&
      listOperations(setting).every((operation) => index.has(getOperationKey(normalizeOperation(operation)))),
  );
}

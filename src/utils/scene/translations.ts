import { IDENTITY_MATRIX, multiplyVectorMatrix, type Matrix3 } from '../geometry/matrix';
import { ZERO_VECTOR } from '../geometry/vector';
import { unpackOffset } from '../structure/bonding/packed-offset';

/** Named unlike the x, y and z of a node: Hermes caches one object shape for each property name in a function. */
interface Translation {
  readonly dx: number;
  readonly dy: number;
  readonly dz: number;
}

/** Returns the Cartesian translation of a packed image offset. */
export type TranslationLookup = (offset: number) => Translation;

export function createTranslationLookup(vectors: Matrix3 = IDENTITY_MATRIX): TranslationLookup {
  const createTranslation = (offset: number): Translation => {
    const [dx, dy, dz] = offset === 0 ? ZERO_VECTOR : multiplyVectorMatrix(unpackOffset(offset), vectors);
    return { dx, dy, dz };
  };
  const origin = createTranslation(0);
  const translations = new Map<number, Translation>();
  return (offset) => {
    if (offset === 0) return origin;
    let translation = translations.get(offset);
    if (!translation) {
      translation = createTranslation(offset);
      translations.set(offset, translation);
    }
    return translation;
  };
}

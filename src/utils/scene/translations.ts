import { IDENTITY_MATRIX, multiplyVectorMatrix, type Matrix3 } from '../geometry/matrix';
import { ZERO_VECTOR } from '../geometry/vector';
import { unpackOffset } from '../structure/bonding/packed-offset';

export interface Translation {
  readonly x: number;
  readonly y: number;
  readonly z: number;
}

/** Returns the Cartesian translation of a packed image offset. */
export type TranslationLookup = (offset: number) => Translation;

export function createTranslationLookup(vectors: Matrix3 = IDENTITY_MATRIX): TranslationLookup {
  const createTranslation = (offset: number): Translation => {
    const [x, y, z] = offset === 0 ? ZERO_VECTOR : multiplyVectorMatrix(unpackOffset(offset), vectors);
    return { x, y, z };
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

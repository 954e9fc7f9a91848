import type { BondReference } from '../types';
import { packVector } from './packed-offset';

/** Returns the same key for a bond in either direction. `offset` is packed. */
export function createBondKey(siteA: number, siteB: number, offset: number): string {
  const isForward = siteA === siteB ? offset > 0 : siteA < siteB;
  return isForward ? `${siteA} ${siteB} ${offset}` : `${siteB} ${siteA} ${-offset}`;
}

export function getBondKey({ siteA, siteB, imageOffset }: BondReference): string {
  return createBondKey(siteA, siteB, packVector(imageOffset));
}

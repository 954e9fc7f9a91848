/** Tells whether a structure has changed since a result was saved. */
import type { Structure } from '../structure/types';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Hashes what the analyses depend on: the cell, positions and species, but not bonds, labels or planes. */
export function hashStructure({ lattice, sites }: Structure): string {
  let hash = FNV_OFFSET_BASIS;
  const addValue = (value: number): void => {
    // The shift carries high bits down, which FNV's multiplication alone does not.
    hash = Math.imul(hash ^ (hash >>> 15) ^ Math.round(value * 1e7), FNV_PRIME);
  };
  lattice?.vectors.flat().forEach(addValue);
  lattice?.periodicity.map(Number).forEach(addValue);
  for (const { position, species } of sites) {
    position.forEach(addValue);
    for (const { element, occupancy } of species) {
      addValue(occupancy);
      for (let index = 0; index < element.length; index++) addValue(element.charCodeAt(index));
    }
  }
  return `${sites.length}:${(hash >>> 0).toString(16)}`;
}

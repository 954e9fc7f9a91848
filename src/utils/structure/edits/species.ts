/** Changes to the elements that share one site. Each result is in order of decreasing occupancy. */
import { roundToDecimals } from '../../numbers';
import { sumOccupancies } from '../composition';
import type { Species } from '../types';

/** The least occupancy that can be typed. A smaller vacancy counts as rounding. */
export const OCCUPANCY_RESOLUTION = 0.001;

export function areSpeciesEqual(first: readonly Species[], second: readonly Species[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      ({ element, occupancy }, index) => element === second[index].element && occupancy === second[index].occupancy,
    )
  );
}

export function removeSpecies(species: readonly Species[], element: string): Species[] {
  return species.filter((entry) => entry.element !== element);
}

/** What the other elements leave, rounded to the decimals that a field shows. */
export function getMaxOccupancy(species: readonly Species[], element: string): number {
  return roundToDecimals(1 - sumOccupancies(removeSpecies(species, element)), 5);
}

/** Adds `element` if the site does not have it. */
export function setOccupancy(species: readonly Species[], element: string, occupancy: number): Species[] {
  return [...removeSpecies(species, element), { element, occupancy }].sort(
    (first, second) => second.occupancy - first.occupancy,
  );
}

/** A new element takes the vacant fraction of the site, or half of the main element's where there is none. */
export function addSpecies(species: readonly Species[], element: string): readonly Species[] {
  if (species.some((entry) => entry.element === element)) return species;
  const vacancy = 1 - sumOccupancies(species);
  if (vacancy >= OCCUPANCY_RESOLUTION) return setOccupancy(species, element, vacancy);
  const half = species[0].occupancy / 2;
  return setOccupancy(setOccupancy(species, species[0].element, half), element, half);
}

/** Gives the occupancy of `oldElement` to `element`, on top of any that it has. */
export function substituteSpecies(species: readonly Species[], oldElement: string, element: string): Species[] {
  const occupancy = sumOccupancies(species.filter((entry) => [oldElement, element].includes(entry.element)));
  return setOccupancy(removeSpecies(species, oldElement), element, occupancy);
}

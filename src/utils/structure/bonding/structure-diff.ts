import type { Identified } from '../structure';
import type { Structure } from '../types';

/** Returns the items that only one of two ID-sorted lists holds, comparing by reference. */
function listChangedItems<Item extends Identified>(previous: readonly Item[], next: readonly Item[]): Item[] {
  const changedItems: Item[] = [];
  if (previous === next) return changedItems;
  let previousIndex = 0;
  let nextIndex = 0;
  const previousCount = previous.length;
  const nextCount = next.length;
  while (previousIndex < previousCount && nextIndex < nextCount) {
    if (previous[previousIndex] === next[nextIndex]) {
      previousIndex++;
      nextIndex++;
    } else if (previous[previousIndex].id <= next[nextIndex].id) {
      changedItems.push(previous[previousIndex++]);
    } else {
      changedItems.push(next[nextIndex++]);
    }
  }
  return changedItems.concat(previous.slice(previousIndex), next.slice(nextIndex));
}

/** Returns the IDs of the sites that were added, removed or replaced, or whose stored bonds were. */
export function findChangedSiteIds(previous: Structure, next: Structure): Set<number> {
  const siteIds = new Set<number>();
  for (const site of listChangedItems(previous.sites, next.sites)) siteIds.add(site.id);
  for (const bond of listChangedItems(previous.bonds, next.bonds)) siteIds.add(bond.siteA).add(bond.siteB);
  return siteIds;
}

/** Every edit is a patch. One mechanism serves the viewport, undo and redo, and the database write. */
import { findIndexById, type Identified } from './structure';
import type { Bond, Lattice, Plane, Site, Structure } from './types';

/** An ID is in at most one of the two lists, and at most once. */
export interface CollectionPatch<Item> {
  /** Items to insert, or to replace the item with the same ID. */
  readonly upserts?: readonly Item[];
  readonly removedIds?: readonly number[];
}

export interface StructurePatch {
  readonly lattice?: Lattice;
  readonly sites?: CollectionPatch<Site>;
  readonly bonds?: CollectionPatch<Bond>;
  readonly planes?: CollectionPatch<Plane>;
}

export interface PatchResult {
  readonly structure: Structure;
  /** Restores the original structure when applied to `structure`. */
  readonly inverse: StructurePatch;
}

function applyCollectionPatch<Item extends Identified>(
  items: readonly Item[],
  patch: CollectionPatch<Item> | undefined,
): { items: readonly Item[]; inverse?: CollectionPatch<Item> } {
  if (!patch) return { items };
  const previousItems: Item[] = [];
  const insertedItems: Item[] = [];
  const slots: (Item | null)[] = items.concat();
  for (const item of patch.upserts ?? []) {
    const index = findIndexById(items, item.id);
    if (index < 0) {
      insertedItems.push(item);
    } else {
      previousItems.push(items[index]);
      slots[index] = item;
    }
  }
  for (const id of patch.removedIds ?? []) {
    const index = findIndexById(items, id);
    if (index < 0) throw new Error(`patch removes id ${id}, which the collection does not contain`);
    previousItems.push(items[index]);
    slots[index] = null;
  }

  const keptItems = (patch.removedIds?.length ? slots.filter((item) => item !== null) : slots) as Item[];
  const nextItems = keptItems.concat(insertedItems);
  const isSorted = insertedItems.every((item, index) => item.id > (nextItems[keptItems.length + index - 1]?.id ?? -1));
  if (!isSorted) nextItems.sort((first, second) => first.id - second.id);
  return { items: nextItems, inverse: { upserts: previousItems, removedIds: insertedItems.map((item) => item.id) } };
}

/** Collections and items that `patch` does not name keep their identity, so that callers can cache by reference. */
export function applyPatch(structure: Structure, patch: StructurePatch): PatchResult {
  const sites = applyCollectionPatch(structure.sites, patch.sites);
  const bonds = applyCollectionPatch(structure.bonds, patch.bonds);
  const planes = applyCollectionPatch(structure.planes, patch.planes);
  return {
    structure: {
      lattice: patch.lattice ?? structure.lattice,
      sites: sites.items,
      bonds: bonds.items,
      planes: planes.items,
    },
    inverse: {
      lattice: (patch.lattice && structure.lattice) ?? undefined,
      sites: sites.inverse,
      bonds: bonds.inverse,
      planes: planes.inverse,
    },
  };
}

function diffCollections<Item extends Identified>(
  items: readonly Item[],
  targetItems: readonly Item[],
): CollectionPatch<Item> | undefined {
  if (items === targetItems) return undefined;
  return {
    upserts: targetItems.filter((item) => items[findIndexById(items, item.id)] !== item),
    removedIds: items.filter((item) => findIndexById(targetItems, item.id) < 0).map((item) => item.id),
  };
}

/** Returns the patch that turns `structure` into `target`, comparing items by reference. */
export function diffStructures(structure: Structure, target: Structure): StructurePatch {
  return {
    lattice: target.lattice && target.lattice !== structure.lattice ? target.lattice : undefined,
    sites: diffCollections(structure.sites, target.sites),
    bonds: diffCollections(structure.bonds, target.bonds),
    planes: diffCollections(structure.planes, target.planes),
  };
}

/** Counts the sites, bonds and planes that `patch` names. */
export function countPatchItems({ sites, bonds, planes }: StructurePatch): number {
  return [sites, bonds, planes].reduce(
    (count, patch) => count + (patch?.upserts?.length ?? 0) + (patch?.removedIds?.length ?? 0),
    0,
  );
}

export function isPatchEmpty(patch: StructurePatch): boolean {
  return !patch.lattice && countPatchItems(patch) === 0;
}

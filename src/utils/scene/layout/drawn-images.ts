/** Decides at which lattice translations each site is drawn. */
import { addVectors, computeCentroid, mapVector } from '../../geometry/vector';
import { packVector, unpackOffset } from '../../structure/bonding/packed-offset';
import type { Lattice } from '../../structure/types';
import { findBoundaryFragments, type Fragment } from './fragments';
import { listLigandLinks } from './polyhedron-centers';
import { ORIGINAL_ONLY, type SiteLayout } from './site-layout';

/** By site index: packed offsets. */
export type ImageLists = (readonly number[])[];

/** A larger molecule, such as a protein, is drawn once: a copy for each face that it crosses would bury the cell. */
const MAX_REPEATED_MOLECULE_SIZE = 150;

/** Keeps a molecule that is stored whole in position, and otherwise brings its centroid into the cell. */
function findSingleTranslation(fragment: Fragment, layouts: readonly SiteLayout[], { periodicity }: Lattice): number {
  if (fragment.offsets.every((offset) => offset === 0)) return 0;
  const positions = fragment.siteIndices.map((siteIndex, member) =>
    addVectors(layouts[siteIndex].node.site.position, unpackOffset(fragment.offsets[member])),
  );
  // The margin keeps rounding from deciding the side of a centroid on the boundary.
  return packVector(
    mapVector(computeCentroid(positions), (value, axis) => (periodicity[axis] ? -Math.floor(value + 1e-6) : 0)),
  );
}

/**
 * Returns the translation of every copy of a fragment that has an atom in the cell. A terminal atom of a ligand group
 * does not count: one oxygen atom would otherwise bring in a whole phosphate. Hydrogen does, as it has no other bond.
 */
function listTouchingTranslations(fragment: Fragment, layouts: readonly SiteLayout[]): number[] {
  const translations = new Set<number>();
  const skipsTerminalAtoms = fragment.isLigandGroup && fragment.siteIndices.length > 2;
  fragment.siteIndices.forEach((siteIndex, member) => {
    const { node, cellOffsets, covalentBondCount } = layouts[siteIndex];
    if (skipsTerminalAtoms && covalentBondCount === 1 && node.element.number !== 1) return;
    for (const offset of cellOffsets) translations.add(offset - fragment.offsets[member]);
  });
  return [...translations];
}

/** On Hermes, a loop over these few values is several times faster than `includes`. */
export function hasOffset(offsets: readonly number[], offset: number): boolean {
  for (let index = 0; index < offsets.length; index++) if (offsets[index] === offset) return true;
  return false;
}

function addImage(images: ImageLists, siteIndex: number, offset: number): void {
  const offsets = images[siteIndex];
  if (!hasOffset(offsets, offset)) images[siteIndex] = offsets === ORIGINAL_ONLY ? [0, offset] : offsets.concat(offset);
}

/** Returns each site with its boundary images, and with the copies that make every molecule whole. */
export function listPrimaryImages(
  layouts: readonly SiteLayout[],
  lattice: Lattice | null,
  showImages: boolean,
): ImageLists {
  const images = layouts.map((layout) => layout.cellOffsets);
  if (!lattice) return images;
  for (const fragment of findBoundaryFragments(layouts)) {
    const { siteIndices, offsets, isLigandGroup } = fragment;
    const isLarge = siteIndices.length > MAX_REPEATED_MOLECULE_SIZE;
    if (isLarge || (!showImages && !isLigandGroup)) {
      const translation = findSingleTranslation(fragment, layouts, lattice);
      siteIndices.forEach((siteIndex, member) => (images[siteIndex] = [translation + offsets[member]]));
    } else if (showImages) {
      for (const translation of listTouchingTranslations(fragment, layouts)) {
        siteIndices.forEach((siteIndex, member) => addImage(images, siteIndex, translation + offsets[member]));
      }
    }
  }
  return images;
}

/** Returns `primaryImages` followed by the ligands that complete the polyhedron of each primary image of a center. */
export function addLigandImages(
  layouts: readonly SiteLayout[],
  primaryImages: ImageLists,
  centerFlags: Uint8Array,
): ImageLists {
  const images = primaryImages.slice();
  const hasMovedSites = primaryImages.some((offsets) => offsets[0] !== 0);
  for (let siteIndex = 0; siteIndex < layouts.length; siteIndex++) {
    if (centerFlags[siteIndex] === 0) continue;
    const centerOffsets = primaryImages[siteIndex];
    if (!hasMovedSites && centerOffsets === ORIGINAL_ONLY && !layouts[siteIndex].touchesBoundary) continue;
    for (const { neighbor, offset } of listLigandLinks(layouts[siteIndex])) {
      for (let index = 0; index < centerOffsets.length; index++) {
        const ligandOffset = centerOffsets[index] + offset;
        if (ligandOffset !== 0 || hasMovedSites) addImage(images, neighbor.index, ligandOffset);
      }
    }
  }
  return images;
}

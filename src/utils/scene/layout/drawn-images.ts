/** Decides at which lattice translations each site is drawn. */
import { addVectors, computeCentroid, mapVector } from '../../geometry/vector';
import { packVector, unpackOffset } from '../../structure/bonding/packed-offset';
import type { Lattice } from '../../structure/types';
import type { DisplaySettings } from '../display-settings';
import { findBoundaryFragments, type Fragment } from './fragments';
import { canDrawPrism, listPrismOffsets } from './hexagonal-prism';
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
  const translations: number[] = [];
  const { siteIndices, offsets, isLigandGroup } = fragment;
  const skipsTerminalAtoms = isLigandGroup && siteIndices.length > 2;
  for (let member = 0; member < siteIndices.length; member++) {
    const { node, cellOffsets, covalentBondCount } = layouts[siteIndices[member]];
    if (skipsTerminalAtoms && covalentBondCount === 1 && node.element.number !== 1) continue;
    for (const offset of cellOffsets) {
      const translation = offset - offsets[member];
      if (!hasOffset(translations, translation)) translations.push(translation);
    }
  }
  return translations;
}

/** On Hermes, a loop over these few values is several times faster than `includes`. */
export function hasOffset(offsets: readonly number[], offset: number): boolean {
  for (let index = offsets.length - 1; index >= 0; index--) if (offsets[index] === offset) return true;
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
  { showImages, showPrism }: DisplaySettings,
): ImageLists {
  const hasPrism = lattice && showImages && showPrism && canDrawPrism(lattice, layouts.length);
  const images = hasPrism ? listPrismOffsets(layouts, lattice) : layouts.map((layout) => layout.cellOffsets);
  if (!lattice) return images;
  for (const fragment of findBoundaryFragments(layouts)) {
    const { siteIndices, offsets, isLigandGroup } = fragment;
    const isLarge = siteIndices.length > MAX_REPEATED_MOLECULE_SIZE;
    if (isLarge || (!showImages && !isLigandGroup)) {
      const translation = findSingleTranslation(fragment, layouts, lattice);
      for (let member = 0; member < siteIndices.length; member++)
        images[siteIndices[member]] = [translation + offsets[member]];
    } else if (showImages) {
      for (const translation of listTouchingTranslations(fragment, layouts)) {
        for (let member = 0; member < siteIndices.length; member++)
          addImage(images, siteIndices[member], translation + offsets[member]);
      }
    }
  }
  return images;
}

function isAnySiteMoved(primaryImages: ImageLists): boolean {
  for (const offsets of primaryImages) if (offsets !== ORIGINAL_ONLY && offsets[0] !== 0) return true;
  return false;
}

/** Returns `primaryImages` followed by the ligands that complete the polyhedron of each primary image of a center. */
export function addLigandImages(
  layouts: readonly SiteLayout[],
  primaryImages: ImageLists,
  centerFlags: Uint8Array,
): ImageLists {
  if (!centerFlags.includes(1)) return primaryImages;
  const images = primaryImages.concat();
  const hasMovedSites = isAnySiteMoved(primaryImages);
  for (let siteIndex = 0, siteCount = layouts.length; siteIndex < siteCount; siteIndex++) {
    if (centerFlags[siteIndex] === 0) continue;
    const centerOffsets = primaryImages[siteIndex];
    if (!hasMovedSites && centerOffsets === ORIGINAL_ONLY && !layouts[siteIndex].touchesBoundary) continue;
    const links = listLigandLinks(layouts[siteIndex]);
    for (const centerOffset of centerOffsets) {
      for (const link of links) {
        const ligandOffset = centerOffset + link.offset;
        if (ligandOffset !== 0 || hasMovedSites) addImage(images, link.neighbor.index, ligandOffset);
      }
    }
  }
  return images;
}

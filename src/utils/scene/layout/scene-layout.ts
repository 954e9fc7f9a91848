/** Which atoms and polyhedra a scene draws, and which sites differ from the scene before it. */
import { listLinks } from '../../structure/bonding/links';
import type { BondNode } from '../../structure/bonding/types';
import type { Lattice } from '../../structure/types';
import type { DisplaySettings } from '../display-settings';
import { chooseBondStyles } from './bond-styles';
import { addLigandImages, listPrimaryImages, type ImageLists } from './drawn-images';
import { createCenterRule, MIN_LIGAND_COUNT } from './polyhedron-centers';
import { createSiteLayout, type SiteLayout } from './site-layout';

/** Each list is parallel to the sites. */
export interface SceneLayout {
  readonly sites: readonly SiteLayout[];
  /** The images that are drawn for their own sake. Those of a center have a polyhedron. */
  readonly primaryImages: ImageLists;
  /** With the ligands that polyhedra need. */
  readonly images: ImageLists;
  readonly centerFlags: Uint8Array;
  /** Values of BOND_STYLES. */
  readonly bondStyles: Uint8Array;
  /** The index in the previous layout of a site that is drawn exactly as it was there, or −1. */
  readonly reusedIndices: Int32Array;
}

export interface LayoutHistory {
  readonly layout: SceneLayout;
  readonly changedNodes: ReadonlySet<BondNode>;
}

/** Returns the layouts of the nodes that the previous layout has too, and the index of each node there, or −1. */
function matchNodes(
  nodes: readonly BondNode[],
  previousSites: readonly SiteLayout[],
): { sites: SiteLayout[]; previousIndices: Int32Array } {
  const sites = previousSites.concat();
  sites.length = nodes.length;
  const previousIndices = new Int32Array(nodes.length).fill(-1);
  let previousIndex = -1;
  for (const site of previousSites) {
    previousIndex++;
    const { node } = site;
    const { index } = node;
    if (nodes[index] !== node) continue;
    previousIndices[index] = previousIndex;
    if (index !== previousIndex) sites[index] = site;
  }
  return { sites, previousIndices };
}

function areListsEqual(first: readonly number[], second: readonly number[]): boolean {
  if (first.length !== second.length) return false;
  for (let index = 0; index < first.length; index++) if (first[index] !== second[index]) return false;
  return true;
}

function findReusedIndices(
  layout: Omit<SceneLayout, 'reusedIndices'>,
  { layout: previous, changedNodes }: LayoutHistory,
  previousIndices: Int32Array,
): Int32Array {
  const reusedIndices = previousIndices.slice();
  const { sites, images, primaryImages, centerFlags, bondStyles } = layout;
  const { images: oldImages, primaryImages: oldPrimaryImages, centerFlags: oldFlags, bondStyles: oldStyles } = previous;
  for (let index = 0, siteCount = sites.length; index < siteCount; index++) {
    const previousIndex = previousIndices[index];
    if (previousIndex < 0) continue;
    const offsets = images[index];
    const oldOffsets = oldImages[previousIndex];
    if (
      (offsets !== oldOffsets && !areListsEqual(offsets, oldOffsets)) ||
      bondStyles[index] !== oldStyles[previousIndex]
    ) {
      reusedIndices[index] = -1;
      for (const { neighbor } of listLinks(sites[index].node)) reusedIndices[neighbor.index] = -1;
    } else if (
      centerFlags[index] !== oldFlags[previousIndex] ||
      // A single image is always a primary one.
      (offsets.length > 1 && primaryImages[index].length !== oldPrimaryImages[previousIndex].length)
    ) {
      reusedIndices[index] = -1;
    }
  }
  changedNodes.forEach((node) => (reusedIndices[node.index] = -1));
  return reusedIndices;
}

export function buildSceneLayout(
  nodes: readonly BondNode[],
  lattice: Lattice | null,
  display: DisplaySettings,
  history: LayoutHistory | null,
): SceneLayout {
  const imageLattice = display.showImages ? lattice : null;
  const { sites, previousIndices } = matchNodes(nodes, history?.layout.sites ?? []);
  // The changed nodes include the new ones.
  for (const node of history?.changedNodes ?? nodes) sites[node.index] = createSiteLayout(node, imageLattice);

  const centerFlags = new Uint8Array(nodes.length);
  // Space-filling spheres would hide the polyhedra.
  if (display.showPolyhedra && display.mode !== 'spaceFill') {
    const isCenter = createCenterRule(sites, display.polyhedronCenters);
    for (const site of sites)
      if (site.bondCount >= MIN_LIGAND_COUNT && isCenter(site)) centerFlags[site.node.index] = 1;
  }
  const primaryImages = listPrimaryImages(sites, lattice, display);
  const images = lattice ? addLigandImages(sites, primaryImages, centerFlags) : primaryImages;
  const layout = { sites, primaryImages, images, centerFlags, bondStyles: chooseBondStyles(sites, centerFlags) };
  return { ...layout, reusedIndices: history ? findReusedIndices(layout, history, previousIndices) : previousIndices };
}

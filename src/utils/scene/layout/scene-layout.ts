/** Which atoms and polyhedra a scene draws, and which sites differ from the scene before it. */
import { listLinks } from '../../structure/bonding/links';
import type { BondNode } from '../../structure/bonding/types';
import type { Lattice } from '../../structure/types';
import type { DisplaySettings } from '../display-settings';
import { chooseBondStyles } from './bond-styles';
import { addLigandImages, listPrimaryImages, type ImageLists } from './drawn-images';
import { createCenterRule } from './polyhedron-centers';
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

/** Returns, for each node, the index of the same node in the previous layout, or −1. */
function matchNodes(nodes: readonly BondNode[], previousSites: readonly SiteLayout[]): Int32Array {
  const indices = new Int32Array(nodes.length).fill(-1);
  for (let index = 0; index < previousSites.length; index++) {
    const { node } = previousSites[index];
    if (nodes[node.index] === node) indices[node.index] = index;
  }
  return indices;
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
  for (let index = 0; index < sites.length; index++) {
    const previousIndex = previousIndices[index];
    if (previousIndex < 0) continue;
    const previousImages = previous.images[previousIndex];
    const affectsNeighbors =
      (images[index] !== previousImages && !areListsEqual(images[index], previousImages)) ||
      bondStyles[index] !== previous.bondStyles[previousIndex];
    if (affectsNeighbors) for (const { neighbor } of listLinks(sites[index].node)) reusedIndices[neighbor.index] = -1;
    if (
      affectsNeighbors ||
      centerFlags[index] !== previous.centerFlags[previousIndex] ||
      primaryImages[index].length !== previous.primaryImages[previousIndex].length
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
  const previousSites = history?.layout.sites ?? [];
  const previousIndices = matchNodes(nodes, previousSites);
  const sites = nodes.map((node, index) =>
    previousIndices[index] < 0 ? createSiteLayout(node, imageLattice) : previousSites[previousIndices[index]],
  );
  history?.changedNodes.forEach((node) => (sites[node.index] = createSiteLayout(node, imageLattice)));

  const centerFlags = new Uint8Array(nodes.length);
  // Space-filling spheres would hide the polyhedra.
  if (display.showPolyhedra && display.mode !== 'spaceFill') {
    const isCenter = createCenterRule(sites, display.polyhedronCenters);
    for (let index = 0; index < sites.length; index++) if (isCenter(sites[index])) centerFlags[index] = 1;
  }
  const primaryImages = listPrimaryImages(sites, lattice, display.showImages);
  const images = lattice ? addLigandImages(sites, primaryImages, centerFlags) : primaryImages;
  const layout = { sites, primaryImages, images, centerFlags, bondStyles: chooseBondStyles(sites, centerFlags) };
  return { ...layout, reusedIndices: history ? findReusedIndices(layout, history, previousIndices) : previousIndices };
}

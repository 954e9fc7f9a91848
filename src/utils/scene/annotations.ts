/** The text of a scene: its legend and its atom labels. */
import type { Vector3 } from '../geometry/vector';
import type { BondNode } from '../structure/bonding/types';
import { sortByConvention } from '../structure/composition';
import { formatSiteName } from '../structure/measurements';
import { getMainElement } from '../structure/structure';
import { ELEMENTS } from '../tables/elements';
import { getElementColor } from './colors';
import type { LabelMode } from './display-settings';
import type { SiteInstances } from './instances/site-instances';
import type { ImageLists } from './layout/drawn-images';
import type { SceneLayout } from './layout/scene-layout';
import { ATOM_LAYOUT, type ColorScheme, type LegendEntry, type SceneLabel } from './types';

export function buildLegend(nodes: readonly BondNode[], colorScheme: ColorScheme): LegendEntry[] {
  const symbols = new Set<string>();
  const isListed = new Uint8Array(ELEMENTS.length + 1);
  for (const { site, element } of nodes) {
    if (isListed[element.number] === 1 && site.species.length === 1) continue;
    isListed[element.number] = 1;
    for (const species of site.species) symbols.add(species.element);
  }
  return sortByConvention([...symbols]).map((element) => ({
    element,
    color: getElementColor(element, colorScheme),
  }));
}

function formatLabel({ site, index }: BondNode, labelMode: LabelMode): string {
  if (labelMode === 'site') return formatSiteName(site, index);
  return site.species.length === 1 ? getMainElement(site) : site.species.map(({ element }) => element).join('/');
}

/** The labels of the layout that `reusedIndices` refers to, in the same label mode. */
export interface LabelHistory {
  readonly labels: readonly SceneLabel[];
  readonly images: ImageLists;
}

/** Returns one label for each image of each site, in site order. */
export function buildAtomLabels(
  { sites, images, reusedIndices }: SceneLayout,
  { buffers, starts }: SiteInstances,
  labelMode: LabelMode,
  history: LabelHistory | null,
): SceneLabel[] {
  if (labelMode === 'none') return [];
  const { labels: previousLabels, images: previousImages } = history ?? { labels: [], images: [] };
  // Overwriting a copy is faster on Hermes than extending an empty array.
  const labels = previousLabels.concat();
  const atoms = buffers.atoms.values;
  const { stride, radius, sectorStart } = ATOM_LAYOUT;
  let labelCount = 0;
  let previousStart = 0;
  for (let siteIndex = 0, siteCount = sites.length; siteIndex < siteCount; siteIndex++) {
    // A site that shifts needs new labels, since its name may contain its index.
    if (history && reusedIndices[siteIndex] === siteIndex) {
      const imageCount = images[siteIndex].length;
      for (let image = 0; image < imageCount; image++) labels[labelCount++] = previousLabels[previousStart + image];
    } else {
      const text = formatLabel(sites[siteIndex].node, labelMode);
      const end = stride * starts.atoms[siteIndex + 1];
      for (let start = stride * starts.atoms[siteIndex]; start < end; start += stride) {
        if (atoms[start + sectorStart] > 0) continue;
        const position: Vector3 = [atoms[start], atoms[start + 1], atoms[start + 2]];
        labels[labelCount++] = { text, position, radius: atoms[start + radius] };
      }
    }
    previousStart += previousImages[siteIndex]?.length ?? 0;
  }
  labels.length = labelCount;
  return labels;
}

/** The text of a scene: its legend and its atom labels. */
import { sortByConvention } from '../structure/composition';
import { getSiteName } from '../structure/measurements';
import { getMainElement, getSite } from '../structure/structure';
import type { Site, Structure } from '../structure/types';
import { getElementColor } from './colors';
import type { LabelMode } from './display-settings';
import {
  ATOM_LAYOUT,
  ATOM_REFERENCE_LAYOUT,
  type ColorScheme,
  type LegendEntry,
  type Scene,
  type SceneLabel,
} from './types';

export function buildLegend(sites: readonly Site[], colorScheme: ColorScheme): LegendEntry[] {
  const symbols = new Set<string>();
  let previousSpecies: Site['species'] = [];
  for (const { species } of sites) {
    // Fully occupied sites of one element share their list, and often follow each other.
    if (species === previousSpecies) continue;
    for (let index = 0; index < species.length; index++) symbols.add(species[index].element);
    previousSpecies = species;
  }
  return sortByConvention([...symbols]).map((element) => ({
    element,
    color: getElementColor(element, colorScheme),
  }));
}

function formatLabel(structure: Structure, siteId: number, labelMode: LabelMode): string {
  if (labelMode === 'site') return getSiteName(structure, siteId);
  const site = getSite(structure, siteId);
  return site.species.length === 1 ? getMainElement(site) : site.species.map(({ element }) => element).join('/');
}

export function buildAtomLabels(
  structure: Structure,
  { atoms, atomReferences }: Pick<Scene, 'atoms' | 'atomReferences'>,
  labelMode: LabelMode,
): SceneLabel[] {
  const labels: SceneLabel[] = [];
  if (labelMode === 'none') return labels;
  const { stride, radius, sectorStart } = ATOM_LAYOUT;
  for (let atomIndex = 0, start = 0, length = atoms.length; start < length; atomIndex++, start += stride) {
    if (atoms[start + sectorStart] > 0) continue;
    labels.push({
      text: formatLabel(structure, atomReferences[ATOM_REFERENCE_LAYOUT.stride * atomIndex], labelMode),
      position: [atoms[start], atoms[start + 1], atoms[start + 2]],
      radius: atoms[start + radius],
    });
  }
  return labels;
}

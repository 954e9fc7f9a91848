/** What the Display panel offers for a scene: its element pairs and its possible polyhedron centers. */
import type { ElementPair } from '../structure/bonding/types';
import { sortByConvention } from '../structure/composition';
import { ELEMENTS, getElement } from '../tables/elements';
import { BOND_STYLES } from './layout/bond-styles';
import { canBeCenter, MIN_LIGAND_COUNT } from './layout/polyhedron-centers';
import type { SceneLayout } from './layout/scene-layout';

export interface PairSummary extends Pick<ElementPair, 'key' | 'elements' | 'bondCount' | 'isEnabled'> {
  /** On, but not drawn because it would clutter the polyhedra. */
  readonly isHiddenByPolyhedra: boolean;
}

export interface CenterChoice {
  readonly element: string;
  /** Whether a site of this element has a polyhedron. */
  readonly isActive: boolean;
}

export interface BondingSummary {
  /** In alphabetical order of their keys, so that an edit does not move a switch. */
  readonly pairs: readonly PairSummary[];
  readonly centers: readonly CenterChoice[];
}

export function summarizeBonding(pairs: readonly ElementPair[], layout: SceneLayout): BondingSummary {
  const { sites, centerFlags, bondStyles } = layout;
  const [isCandidate, isActive, isHidden] = [0, 1, 2].map(() => new Uint8Array(ELEMENTS.length + 1));
  const { hidden } = BOND_STYLES;
  for (const site of sites) {
    if (site.bondCount < MIN_LIGAND_COUNT) continue;
    const { index, element } = site.node;
    const { number } = element;
    if (isCandidate[number] === 0 && canBeCenter(site)) isCandidate[number] = 1;
    if (centerFlags[index] === 1) isActive[number] = 1;
    else if (bondStyles[index] === hidden) isHidden[number] = 1;
  }
  const candidates = ELEMENTS.filter(({ number }) => isCandidate[number] === 1);
  return {
    pairs: pairs
      .map(({ key, elements, bondCount, isEnabled, userSwitch }) => {
        const isHiddenByPolyhedra =
          isEnabled && !userSwitch && elements.some((symbol) => isHidden[getElement(symbol).number] === 1);
        return { key, elements, bondCount, isEnabled, isHiddenByPolyhedra };
      })
      .sort((first, second) => (first.key < second.key ? -1 : 1)),
    centers: sortByConvention(candidates.map(({ symbol }) => symbol)).map((element) => ({
      element,
      isActive: isActive[getElement(element).number] === 1,
    })),
  };
}

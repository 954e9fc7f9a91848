/** Decides which sites have a coordination polyhedron, and which atoms are its corners. */
import type { Link } from '../../structure/bonding/types';
import { isAnionOf, type SiteLayout } from './site-layout';

const MIN_DEFAULT_LIGAND_COUNT = 4;
const PREFERRED_MAX_LIGAND_COUNT = 6;
const FALLBACK_MAX_LIGAND_COUNT = 8;
export const MIN_LIGAND_COUNT = 3;
export const MAX_LIGAND_COUNT = 24;

export type CenterRule = (layout: SiteLayout) => boolean;

function createDefaultRule(maximumCount: number): CenterRule {
  return ({ anionCount, node }) =>
    anionCount >= MIN_DEFAULT_LIGAND_COUNT && anionCount <= maximumCount && node.element.number !== 6;
}

/** A center that the user chose may lack anions, as in a metal; all its bonded neighbors are then ligands. */
export function canBeCenter({ anionCount, bondCount }: SiteLayout): boolean {
  const ligandCount = anionCount >= MIN_LIGAND_COUNT ? anionCount : bondCount;
  return ligandCount >= MIN_LIGAND_COUNT && ligandCount <= MAX_LIGAND_COUNT;
}

/** Without `chosenElements`: non-carbon sites with 4–6 anion ligands or, where there are none, with up to 8. */
export function createCenterRule(layouts: readonly SiteLayout[], chosenElements: readonly string[] | null): CenterRule {
  if (chosenElements) return (layout) => chosenElements.includes(layout.node.element.symbol) && canBeCenter(layout);
  const preferredRule = createDefaultRule(PREFERRED_MAX_LIGAND_COUNT);
  for (const layout of layouts) if (layout.anionCount > 0 && preferredRule(layout)) return preferredRule;
  return createDefaultRule(FALLBACK_MAX_LIGAND_COUNT);
}

export function listLigandLinks(layout: SiteLayout): readonly Link[] {
  if (layout.ligandLinks) return layout.ligandLinks;
  const { node, anionCount, bondCount } = layout;
  const takesAllBonds = anionCount === bondCount || anionCount < MIN_LIGAND_COUNT;
  const links = new Array<Link>(takesAllBonds ? bondCount : anionCount);
  let count = 0;
  for (let link = node.firstLink; link && count < links.length; link = link.next) {
    if (link.contact.order > 0 && (takesAllBonds || isAnionOf(node, link.neighbor))) links[count++] = link;
  }
  layout.ligandLinks = links;
  return links;
}

/** Finds the finite groups of bonded atoms that touch the cell boundary: the molecules that must be drawn whole. */
import type { SiteLayout } from './site-layout';

export interface Fragment {
  readonly siteIndices: readonly number[];
  /** For each site, the packed offset at which it is bonded to the rest. */
  readonly offsets: readonly number[];
  /** Part of an infinite network through metals, such as a carbonate ion or the linker of a framework. */
  readonly isLigandGroup: boolean;
}

const UNVISITED = 0;
const IN_SEARCH = 1;
const FINITE = 2;
const INFINITE = 3;

interface SearchState {
  readonly layouts: readonly SiteLayout[];
  readonly states: Uint8Array;
  readonly offsets: Float64Array;
  readonly skipsMetals: boolean;
}

/**
 * Returns the sites that are connected to `seed`, or null as soon as they prove to be infinite: a site is reached at
 * two offsets, or belongs to a network that was found before. Depth first, such a path comes early.
 */
function collectFragment({ layouts, states, offsets, skipsMetals }: SearchState, seed: number): number[] | null {
  const members = [seed];
  const stack = [seed];
  let isFinite = true;
  states[seed] = IN_SEARCH;
  while (isFinite && stack.length > 0) {
    const siteIndex = stack.pop() as number;
    for (let link = layouts[siteIndex].node.firstLink; link && isFinite; link = link.next) {
      const { neighbor, offset, contact } = link;
      if (contact.order === 0 || (skipsMetals && neighbor.isMetal)) continue;
      const { index } = neighbor;
      if (states[index] !== UNVISITED) {
        isFinite = states[index] === IN_SEARCH && offsets[index] === offsets[siteIndex] + offset;
        continue;
      }
      states[index] = IN_SEARCH;
      offsets[index] = offsets[siteIndex] + offset;
      members.push(index);
      stack.push(index);
    }
  }
  for (let index = 0; index < members.length; index++) states[members[index]] = isFinite ? FINITE : INFINITE;
  return isFinite ? members : null;
}

function isBondedToNetwork({ layouts, states, skipsMetals }: SearchState, siteIndex: number): boolean {
  for (let link = layouts[siteIndex].node.firstLink; link; link = link.next) {
    const { neighbor } = link;
    if (states[neighbor.index] === INFINITE && link.contact.order > 0 && !(skipsMetals && neighbor.isMetal)) {
      return true;
    }
  }
  return false;
}

function searchFrom(search: SearchState, seed: number, fragments: Fragment[]): void {
  if (search.states[seed] !== UNVISITED) return;
  // Most sites of a network end here, without the allocations of a search.
  if (isBondedToNetwork(search, seed)) {
    search.states[seed] = INFINITE;
    return;
  }
  const siteIndices = collectFragment(search, seed);
  if (!siteIndices) return;
  const offsets = siteIndices.map((index) => search.offsets[index]);
  fragments.push({ siteIndices, offsets, isLigandGroup: search.skipsMetals });
}

export function findBoundaryFragments(layouts: readonly SiteLayout[]): Fragment[] {
  const [allBonds, covalentBonds] = [false, true].map((skipsMetals): SearchState => {
    return { layouts, states: new Uint8Array(layouts.length), offsets: new Float64Array(layouts.length), skipsMetals };
  });
  const fragments: Fragment[] = [];
  for (const layout of layouts) {
    if (!layout.touchesBoundary || layout.bondCount === 0) continue;
    const { index } = layout.node;
    searchFrom(allBonds, index, fragments);
    if (layout.covalentBondCount > 0 && allBonds.states[index] === INFINITE)
      searchFrom(covalentBonds, index, fragments);
  }
  return fragments;
}

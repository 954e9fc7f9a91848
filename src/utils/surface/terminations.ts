/** The ways to end a slab: each distinct cut between two planes, as it is and extended to be symmetric. */
import { sumValues } from '../numbers';
import { computeComposition, formatFormulaUnit } from '../structure/composition';
import { estimateFormalCharges } from './formal-charges';
import { getStackPlane, isWholeCount, type AtomicPlane, type PlaneStack } from './plane-stack';

export interface Termination {
  /** Stays the same when the layer count changes. */
  readonly id: string;
  readonly topFormula: string;
  readonly bottomFormula: string;
  /** A symmetry operation of the crystal exchanges the two faces. */
  readonly isSymmetric: boolean;
  readonly isStoichiometric: boolean;
  /** The repeat unit below the top face has a dipole along the normal (Tasker type 3). */
  readonly isPolar: boolean;
  readonly gapAngstrom: number;
  /** The stack indices of the first and last plane. */
  readonly bottomIndex: number;
  readonly topIndex: number;
}

const MAX_TERMINATION_COUNT = 12;
const GAP_RESOLUTION_ANGSTROM = 0.01;
/** In e/Å. GaAs(111), which is weakly polar, has 0.18. */
const MAX_NONPOLAR_DIPOLE_DENSITY = 0.01;

export function listPlanes(stack: PlaneStack, bottomIndex: number, topIndex: number): AtomicPlane[] {
  return Array.from({ length: topIndex - bottomIndex + 1 }, (_, offset) => getStackPlane(stack, bottomIndex + offset));
}

function isSingleElement({ planes }: PlaneStack): boolean {
  return new Set(planes.flatMap(({ sites }) => sites.map(({ species }) => JSON.stringify(species)))).size === 1;
}

/** A layer is one atomic plane of an element, and one stoichiometric repeat of a compound. */
export function countPlanesPerLayer(stack: PlaneStack): number {
  return isSingleElement(stack) ? 1 : stack.repeatPlaneCount;
}

function formatPlanes(planes: readonly AtomicPlane[]): string {
  return formatFormulaUnit(planes.flatMap(({ sites }) => sites));
}

/** Returns, for each plane of one repeat, the dipole per area of the repeat unit that ends there. */
function listDipoleDensities(stack: PlaneStack): number[] {
  const { vectors, planes, repeatPlaneCount } = stack;
  const charges = estimateFormalCharges(computeComposition(planes.flatMap(({ sites }) => sites)));
  const moments = listPlanes(stack, 1 - repeatPlaneCount, repeatPlaneCount - 1).map(({ sites }) =>
    sites
      .flatMap(({ species, position }) =>
        species.map(({ element, occupancy }) => charges[element] * occupancy * position[2]),
      )
      .reduce((sum, moment) => sum + moment, 0),
  );
  const area = vectors[0][0] * vectors[1][1];
  return Array.from(
    { length: repeatPlaneCount },
    (_, topIndex) => sumValues(moments.slice(topIndex, topIndex + repeatPlaneCount)) / area,
  );
}

/** Non-polar, symmetric and stoichiometric first, in that order of priority; then the cut through the widest gap. */
function compareTerminations(first: Termination, second: Termination): number {
  return (
    Number(first.isPolar) - Number(second.isPolar) ||
    Number(second.isSymmetric) - Number(first.isSymmetric) ||
    Number(second.isStoichiometric) - Number(first.isStoichiometric) ||
    Math.round((second.gapAngstrom - first.gapAngstrom) / GAP_RESOLUTION_ANGSTROM) ||
    first.topIndex - second.topIndex
  );
}

/** The first is the default. */
export function listTerminations(stack: PlaneStack, layerCount: number): Termination[] {
  const { planes, flipHeights } = stack;
  const spacing = stack.vectors[2][2];
  const planesPerLayer = countPlanesPerLayer(stack);
  const bulkFormula = formatPlanes(planes);
  const getHeight = (index: number): number => {
    const period = Math.floor(index / planes.length);
    return planes[index - period * planes.length].height + period * spacing;
  };
  const isSymmetric = (bottomIndex: number, topIndex: number): boolean =>
    flipHeights.some((height) => isWholeCount((getHeight(bottomIndex) + getHeight(topIndex) - height) / spacing));

  const terminations = listDipoleDensities(stack).flatMap((dipoleDensity, topIndex) => {
    const firstIndex = topIndex + 1 - layerCount * planesPerLayer;
    const symmetricExtension = Array.from({ length: planesPerLayer }).findIndex((_, extraCount) =>
      isSymmetric(firstIndex - extraCount, topIndex),
    );
    return (symmetricExtension > 0 ? [0, symmetricExtension] : [0]).map((extraCount): Termination => ({
      id: `${topIndex}+${extraCount}`,
      topFormula: formatPlanes([getStackPlane(stack, topIndex)]),
      bottomFormula: formatPlanes([getStackPlane(stack, firstIndex - extraCount)]),
      isSymmetric: extraCount === symmetricExtension,
      isStoichiometric:
        extraCount === 0 || formatPlanes(listPlanes(stack, firstIndex - extraCount, firstIndex - 1)) === bulkFormula,
      isPolar: Math.abs(dipoleDensity) > MAX_NONPOLAR_DIPOLE_DENSITY,
      gapAngstrom: getHeight(topIndex + 1) - getHeight(topIndex),
      bottomIndex: firstIndex - extraCount,
      topIndex,
    }));
  });
  return terminations.sort(compareTerminations).slice(0, MAX_TERMINATION_COUNT);
}

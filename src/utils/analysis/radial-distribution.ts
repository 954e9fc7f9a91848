/**
 * g_AB(r) = n_AB(r) / (4π r² Δr ρ_B), where n_AB is the mean number of B sites in the shell at r around an A site,
 * r is the center of the bin and ρ_B the number density of B. The total takes every site as both A and B.
 */

export interface RdfParameters {
  readonly rMaxAngstrom: number;
  readonly binWidthAngstrom: number;
}

export const DEFAULT_RDF_PARAMETERS: RdfParameters = { rMaxAngstrom: 10, binWidthAngstrom: 0.05 };

export interface PairHistogram {
  readonly binWidthAngstrom: number;
  readonly frameCount: number;
  /** The volume at the mean density of the frames. */
  readonly volumeAngstrom3: number;
  readonly kinds: readonly { readonly label: string; readonly siteCount: number }[];
  /** By `getPairIndex`, then by bin: the unordered pairs of all frames. */
  readonly pairCounts: readonly (readonly number[])[];
}

/** Indices into `PairHistogram.kinds`. */
export interface KindPair {
  readonly center: number;
  readonly neighbor: number;
}

export interface RdfCurve {
  /** Bin centers, in Å. */
  readonly r: readonly number[];
  readonly g: readonly number[];
  /** The mean number of neighbors up to the upper edge of each bin. */
  readonly coordination: readonly number[];
}

export function getPairIndex(firstKind: number, secondKind: number): number {
  const higherKind = Math.max(firstKind, secondKind);
  return (higherKind * (higherKind + 1)) / 2 + Math.min(firstKind, secondKind);
}

/** Lists both orders of each pair: g is the same for both, the coordination number is not. */
export function listKindPairs({ kinds }: PairHistogram): KindPair[] {
  return kinds.flatMap((_, center) => kinds.map((__, neighbor) => ({ center, neighbor })));
}

export function formatKindPair({ kinds }: PairHistogram, { center, neighbor }: KindPair): string {
  return `${kinds[center].label}–${kinds[neighbor].label}`;
}

/** Returns the curve of one pair, or the total if `pair` is null. */
export function computeRdfCurve(histogram: PairHistogram, pair: KindPair | null): RdfCurve {
  const { binWidthAngstrom, frameCount, volumeAngstrom3, kinds, pairCounts } = histogram;
  const siteCount = kinds.reduce((sum, kind) => sum + kind.siteCount, 0);
  const centerCount = pair ? kinds[pair.center].siteCount : siteCount;
  const density = (pair ? kinds[pair.neighbor].siteCount : siteCount) / volumeAngstrom3;
  const rows = pair ? [pairCounts[getPairIndex(pair.center, pair.neighbor)]] : pairCounts;
  // A pair of like sites gives a neighbor to each of the two.
  const neighborsPerPair = pair && pair.center !== pair.neighbor ? 1 : 2;

  const r = rows[0].map((_, bin) => (bin + 0.5) * binWidthAngstrom);
  const shellCounts = r.map(
    (_, bin) => (neighborsPerPair * rows.reduce((sum, row) => sum + row[bin], 0)) / (frameCount * centerCount),
  );
  let runningCount = 0;
  return {
    r,
    g: shellCounts.map((count, bin) => count / (4 * Math.PI * r[bin] ** 2 * binWidthAngstrom * density)),
    coordination: shellCounts.map((count) => (runningCount += count)),
  };
}

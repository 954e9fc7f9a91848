/** Counts pair distances by kind of site, over every periodic image, for the radial distribution function. */
import { DomainError } from '../errors';
import type { TrajectoryFrame } from '../formats/trajectory';
import { computeCellVolume } from '../geometry/cell';
import { findNeighbors } from '../geometry/neighbors';
import { AXES } from '../geometry/vector';
import type { ProgressReporter } from '../jobs/types';
import { sortByConvention } from '../structure/composition';
import { computeCartesianPositions } from '../structure/structure';
import type { Site, Structure } from '../structure/types';
import { getElement } from '../tables/elements';
import { validateParameters } from './parameter-limits';
import { getPairIndex, type PairHistogram, type RdfParameters } from './radial-distribution';

interface SiteKinds {
  readonly labels: readonly string[];
  /** By site: an index into `labels`. */
  readonly kindIndices: Int32Array;
  /** By kind: the van der Waals radius, in Å. */
  readonly radii: readonly number[];
}

/** About ten seconds on a desktop core. */
const MAX_PAIR_COUNT = 5e8;
const MAX_HISTOGRAM_SIZE = 500_000;
/** In bins. Puts a distance that lies on a bin edge in the upper bin, whatever its rounding error. */
const EDGE_TOLERANCE = 1e-7;

/** A site with several elements is a kind of its own, such as "Zr/Ti". */
function getKindLabel({ species }: Site): string {
  return species.length === 1 ? species[0].element : sortByConvention(species.map(({ element }) => element)).join('/');
}

function classifySites(sites: readonly Site[]): SiteKinds {
  const siteLabels = sites.map(getKindLabel);
  const distinctLabels = [...new Set(siteLabels)];
  const getFirstElement = (label: string): string => label.split('/')[0];
  const elementOrder = sortByConvention(distinctLabels.map(getFirstElement));
  const labels = distinctLabels.sort(
    (first, second) => elementOrder.indexOf(getFirstElement(first)) - elementOrder.indexOf(getFirstElement(second)),
  );
  return {
    labels,
    kindIndices: new Int32Array(siteLabels.map((label) => labels.indexOf(label))),
    radii: labels.map((label) => getElement(getFirstElement(label)).vanDerWaalsRadius),
  };
}

/** The cell's volume or, for a molecule, that of the box around its van der Waals spheres, in Å³. */
function computeVolume({ positions, cell }: TrajectoryFrame, { kindIndices, radii }: SiteKinds): number {
  if (cell) return computeCellVolume(cell.vectors);
  return AXES.reduce((volume: number, axis) => {
    let minimum = Infinity;
    let maximum = -Infinity;
    for (let site = 0; site < kindIndices.length; site++) {
      minimum = Math.min(minimum, positions[3 * site + axis] - radii[kindIndices[site]]);
      maximum = Math.max(maximum, positions[3 * site + axis] + radii[kindIndices[site]]);
    }
    return volume * (maximum - minimum);
  }, 1);
}

function validatePairCount(first: TrajectoryFrame, kinds: SiteKinds, frameCount: number, rMaxAngstrom: number): void {
  const allPairCount = (frameCount * kinds.kindIndices.length ** 2) / 2;
  if (!first.cell && allPairCount <= MAX_PAIR_COUNT) return;
  const sphereVolume = (MAX_PAIR_COUNT * computeVolume(first, kinds)) / allPairCount;
  const maximum = Math.floor(10 * Math.cbrt((3 * sphereVolume) / (4 * Math.PI))) / 10;
  if (rMaxAngstrom <= maximum) return;
  const message = `rMaxAngstrom ${rMaxAngstrom} exceeds ${maximum}, the limit for ${MAX_PAIR_COUNT} pairs`;
  throw new DomainError('rdf-too-many-pairs', message, { field: 'rMaxAngstrom', maximum });
}

function validateHistogramSize(pairKindCount: number, { rMaxAngstrom, binWidthAngstrom }: RdfParameters): void {
  const minimum = Math.ceil((1000 * pairKindCount * rMaxAngstrom) / MAX_HISTOGRAM_SIZE) / 1000;
  if (binWidthAngstrom >= minimum) return;
  const message = `binWidthAngstrom ${binWidthAngstrom} is below ${minimum}, the limit for ${pairKindCount} element pairs`;
  throw new DomainError('rdf-too-many-bins', message, { field: 'binWidthAngstrom', minimum });
}

/** Sums the histogram over `frames`, which holds `frameCount` arrangements of `sites`. */
export function accumulatePairHistogram(
  sites: readonly Site[],
  frames: Iterable<TrajectoryFrame>,
  frameCount: number,
  { rMaxAngstrom, binWidthAngstrom }: RdfParameters,
  reportProgress: ProgressReporter,
): PairHistogram {
  validateParameters({ rMaxAngstrom, binWidthAngstrom });
  const kinds = classifySites(sites);
  const { labels, kindIndices } = kinds;
  const kindCount = labels.length;
  const pairKindCount = (kindCount * (kindCount + 1)) / 2;
  validateHistogramSize(pairKindCount, { rMaxAngstrom, binWidthAngstrom });

  const binCount = Math.round(rMaxAngstrom / binWidthAngstrom);
  // The extra bin of each row takes the distances that round up to the last edge.
  const rowLength = binCount + 1;
  const counts = new Uint32Array(pairKindCount * rowLength);
  const rowStarts = Int32Array.from(
    { length: kindCount * kindCount },
    (_, index) => rowLength * getPairIndex(Math.floor(index / kindCount), index % kindCount),
  );
  const binsPerAngstrom = 1 / binWidthAngstrom;
  const countPair = (first: number, second: number, squaredDistance: number): void => {
    const bin = (Math.sqrt(squaredDistance) * binsPerAngstrom + EDGE_TOLERANCE) | 0;
    counts[rowStarts[kindIndices[first] * kindCount + kindIndices[second]] + bin]++;
  };

  let frameIndex = 0;
  let inverseVolumeSum = 0;
  for (const frame of frames) {
    if (frameIndex === 0) validatePairCount(frame, kinds, frameCount, rMaxAngstrom);
    findNeighbors(frame.positions, frame.cell, binCount * binWidthAngstrom, countPair);
    inverseVolumeSum += 1 / computeVolume(frame, kinds);
    reportProgress({ fraction: ++frameIndex / frameCount });
  }

  const siteCounts = labels.map(() => 0);
  for (const kindIndex of kindIndices) siteCounts[kindIndex]++;
  return {
    binWidthAngstrom,
    frameCount,
    volumeAngstrom3: frameCount / inverseVolumeSum,
    kinds: labels.map((label, index) => ({ label, siteCount: siteCounts[index] })),
    pairCounts: Array.from({ length: pairKindCount }, (_, row) =>
      Array.from(counts.subarray(row * rowLength, row * rowLength + binCount)),
    ),
  };
}

export function computePairHistogram(
  structure: Structure,
  parameters: RdfParameters,
  reportProgress: ProgressReporter,
): PairHistogram {
  const frame = { positions: computeCartesianPositions(structure), cell: structure.lattice };
  return accumulatePairHistogram(structure.sites, [frame], 1, parameters, reportProgress);
}

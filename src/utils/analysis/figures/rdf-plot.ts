/** The plot of a radial distribution function. */
import type { PlotSpec } from '../../figure/plot-layout';
import { findNearestIndex } from '../../figure/range';
import type { PlotSeries } from '../../figure/series';
import { findMinimumBy } from '../../numbers';
import type { RdfCurve, RdfParameters } from '../radial-distribution';

export interface RdfDisplay {
  /** Such as "Ti–O". Null, or a pair that the structure lacks, shows the total. */
  readonly pairLabel: string | null;
  readonly showsCoordination: boolean;
}

export const DEFAULT_RDF_DISPLAY: RdfDisplay = { pairLabel: null, showsCoordination: true };

/** `title` names the curve, such as "Ti–O, frame 3". */
export function buildRdfPlot(
  curve: RdfCurve,
  parameters: RdfParameters,
  title: string,
  showsCoordination: boolean,
): PlotSpec {
  const series: PlotSeries[] = [{ label: 'g(r)', x: curve.r, y: curve.g }];
  if (showsCoordination) {
    const upperEdges = curve.r.map((r) => r + parameters.binWidthAngstrom / 2);
    series.push({ label: 'n(r)', x: upperEdges, y: curve.coordination, style: 'dashed', isSecondary: true });
  }
  return {
    xLabel: 'r (Å)',
    yLabel: `g(r), ${title}`,
    secondaryLabel: showsCoordination ? 'Coordination n(r)' : undefined,
    xLimits: [0, parameters.rMaxAngstrom],
    series,
  };
}

/** Returns the bin at `r` or, where that is empty as between the shells of a crystal, a filled one within `tolerance`. */
export function pickBin(curve: RdfCurve, r: number, tolerance: number): number {
  const filledBins = curve.r.flatMap((center, bin) =>
    curve.g[bin] > 0 && Math.abs(center - r) <= tolerance ? bin : [],
  );
  if (filledBins.length === 0) return findNearestIndex(curve.r, r);
  return findMinimumBy(filledBins, (bin) => Math.abs(curve.r[bin] - r));
}

import { tabulateRdf } from '../../../src/utils/analysis/export/result-tables';
import type { PairHistogram } from '../../../src/utils/analysis/radial-distribution';
import type { FigureBuilder } from '../../../src/utils/figure/figure';
import { formatNumber } from '../../../src/utils/text/number-text';
import type { ResultReport } from '../result-report';

interface RdfDescription {
  readonly rMaxAngstrom: number;
  readonly binWidthAngstrom: number;
  /** For a trajectory: which frames the histogram counts. */
  readonly frameText?: string;
}

export function buildRdfReport(
  histogram: PairHistogram,
  { rMaxAngstrom, binWidthAngstrom, frameText }: RdfDescription,
  buildFigure: FigureBuilder,
): ResultReport<'rdf' | 'traj'> {
  const range = `${formatNumber(rMaxAngstrom, 3)} Å in steps of ${formatNumber(binWidthAngstrom, 4)} Å`;
  return {
    result: histogram,
    description: frameText ? `RDF, ${frameText} · ${range}` : range,
    name: 'RDF',
    parameters: [
      ['frames', frameText ?? 'structure'],
      ['bin_width_angstrom', binWidthAngstrom],
      ['volume_angstrom3', histogram.volumeAngstrom3],
    ],
    tables: [
      {
        name: 'RDF',
        description: 'g(r) and n(r), in total and for every pair',
        tabulate: () => tabulateRdf(histogram),
      },
    ],
    buildFigure,
  };
}

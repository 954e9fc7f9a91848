/** How a mean squared displacement and its fit read on screen and in exported files. */
import type { ToolSettings } from '../../../src/data/analysis/tool-settings';
import type { CsvPreamble } from '../../../src/utils/analysis/export/csv';
import { tabulateMsd } from '../../../src/utils/analysis/export/result-tables';
import type { MsdAnalysis } from '../../../src/utils/analysis/figures/msd-plot';
import type { MsdCurves } from '../../../src/utils/analysis/mean-squared-displacement';
import type { FigureBuilder } from '../../../src/utils/figure/figure';
import { convertToSuperscripts, formatDecimal } from '../../../src/utils/text/number-text';
import type { ResultReport } from '../result-report';
import type { TableSpec } from '../ResultTable';

const FIT_COLUMNS = [{ title: 'Atoms' }, { title: 'D (cm²/s)', weight: 2 }, { title: 'R²' }];

/** Returns text such as "2.31 × 10⁻⁵". */
function formatScientific(value: number): string {
  const [mantissa, exponent] = value.toExponential(2).split('e');
  const power = convertToSuperscripts(formatDecimal(Number(exponent), 0));
  return value === 0 ? '0' : `${mantissa.replace('-', '−')} × 10${power}`;
}

export function formatLag({ lags, unit }: MsdAnalysis, index: number): string {
  return `${Number(lags[index].toPrecision(6))} ${unit}`;
}

export function describeDiffusion({ unit, dimensionCount, curves }: MsdAnalysis): string | null {
  if (unit === 'frames') return null;
  const text = `D = ${formatScientific(curves[0].fit.coefficientCm2PerSecond)} cm²/s`;
  return dimensionCount === 3 ? text : `${text} in ${dimensionCount}D`;
}

export function describeMsdPoint(analysis: MsdAnalysis, index: number): string {
  const values = analysis.curves.map(({ label, values: msd }) => `${label} ${Number(msd[index].toPrecision(4))} Å²`);
  return [formatLag(analysis, index), ...values].join(' · ');
}

export function tabulateFits(analysis: MsdAnalysis | null): TableSpec {
  const rows = (analysis?.curves ?? []).map(({ label, fit }) => [
    label,
    analysis?.unit === 'ps' ? formatScientific(fit.coefficientCm2PerSecond) : '–',
    fit.determination.toFixed(4),
  ]);
  return { columns: FIT_COLUMNS, rowCount: rows.length, getCells: (index) => rows[index] };
}

function listFitParameters({ lags, window, curves }: MsdAnalysis, timeStepFemtoseconds: number): CsvPreamble {
  return [
    ['time_per_frame_fs', timeStepFemtoseconds],
    ['fit_start_ps', lags[window.startIndex]],
    ['fit_end_ps', lags[window.endIndex]],
    ...curves.map(({ label, fit }) => [`diffusion_${label}_cm2_per_s`, fit.coefficientCm2PerSecond] as const),
  ];
}

export function buildMsdReport(
  curves: MsdCurves,
  analysis: MsdAnalysis,
  { parameters, display }: ToolSettings<'traj'>,
  buildFigure: FigureBuilder,
): ResultReport<'traj'> {
  const { timeStepFemtoseconds: timeStep } = display;
  return {
    result: curves,
    description: ['MSD', describeDiffusion(analysis)].filter(Boolean).join(', '),
    name: 'MSD',
    parameters: [
      ['time_origin', parameters.averagesOrigins ? 'averaged' : 'first frame'],
      ['dimensions', analysis.dimensionCount],
      ...(timeStep === null ? [] : listFitParameters(analysis, timeStep)),
    ],
    tables: [
      { name: 'MSD', description: 'In total and for each element', tabulate: () => tabulateMsd(curves, timeStep) },
    ],
    buildFigure,
  };
}

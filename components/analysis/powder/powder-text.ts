/** How a powder pattern reads on screen and in its exported files. */
import type { ToolSettings } from '../../../src/data/analysis/tool-settings';
import { findAnode } from '../../../src/utils/analysis/anodes';
import type { CsvPreamble } from '../../../src/utils/analysis/export/csv';
import { tabulatePeaks, tabulateProfile } from '../../../src/utils/analysis/export/result-tables';
import { alignMeasuredPattern } from '../../../src/utils/analysis/measured-overlay';
import type { IndexBasis } from '../../../src/utils/analysis/miller-indices';
import type { PowderParameters } from '../../../src/utils/analysis/powder-parameters';
import type { PowderPattern, PowderPeak } from '../../../src/utils/analysis/powder-pattern';
import type { FigureBuilder } from '../../../src/utils/figure/figure';
import { formatIndices } from '../../../src/utils/text/index-text';
import { formatNumber } from '../../../src/utils/text/number-text';
import type { ResultReport } from '../result-report';
import type { TableColumn } from '../ResultTable';

export const PEAK_COLUMNS: readonly TableColumn[] = [
  { title: '2θ (°)', weight: 1.05 },
  { title: 'hkl', weight: 2.3 },
  { title: 'Mult.', weight: 0.75 },
  { title: 'd (Å)', weight: 1.25 },
  { title: 'I' },
];

export function describeSource({ radiation, wavelengthAngstrom, hasAlpha2 }: PowderParameters): string {
  const wavelength = `${formatNumber(wavelengthAngstrom, 5)} Å`;
  if (radiation === 'neutron') return `Neutron · ${wavelength}`;
  const anode = findAnode(wavelengthAngstrom);
  return anode ? `${anode.element} Kα${hasAlpha2 ? '₁₂' : ''} · ${wavelength}` : `X-ray · ${wavelength}`;
}

export function describeRange({ twoThetaMinDegrees, twoThetaMaxDegrees }: PowderParameters): string {
  return `${formatNumber(twoThetaMinDegrees, 2)}\u00a0–\u00a0${formatNumber(twoThetaMaxDegrees, 2)}`;
}

export function formatIntensity(intensity: number): string {
  return intensity < 1 ? intensity.toPrecision(1 + Number(intensity >= 0.1)) : intensity.toFixed(1);
}

/** "+2" after the indices counts the other families at that angle. */
export function formatPeakCells(peak: PowderPeak, indexBasis: IndexBasis): string[] {
  const indices = formatIndices(peak.families[0].indices[indexBasis]);
  return [
    peak.twoThetaDegrees.toFixed(2),
    peak.familyCount > 1 ? `${indices} (+${peak.familyCount - 1})` : indices,
    String(peak.multiplicity),
    peak.dSpacingAngstrom.toFixed(4),
    formatIntensity(peak.intensity),
  ];
}

export function describePeak(peak: PowderPeak, indexBasis: IndexBasis): string {
  const families = peak.families.slice(0, 2).map(({ indices }) => `(${formatIndices(indices[indexBasis])})`);
  return [
    families.join(' ') + (peak.familyCount > 2 ? ' …' : ''),
    `${peak.twoThetaDegrees.toFixed(3)}°`,
    `d ${peak.dSpacingAngstrom.toFixed(4)} Å`,
    `I ${formatIntensity(peak.intensity)}`,
  ].join(' · ');
}

function listParameters({ alpha2Lines }: PowderPattern, { parameters, display }: ToolSettings<'xrd'>): CsvPreamble {
  const { overlay } = display;
  const isNeutron = parameters.radiation === 'neutron';
  return [
    ['radiation', isNeutron && parameters.isDeuterated ? 'neutron (H as D)' : parameters.radiation],
    ['wavelength_angstrom', parameters.wavelengthAngstrom],
    ['k_alpha2_in_profile', alpha2Lines.length > 0 ? 'yes' : 'no'],
    ['b_angstrom2', parameters.bFactor],
    ['peak_shape', parameters.peakShape],
    ['fwhm_deg', parameters.fwhmDegrees],
    ['index_basis', display.indexBasis],
    ...(overlay
      ? ([
          ['measured_file', overlay.fileName],
          ['measured_scale', overlay.measuredScale],
          ['measured_zero_shift_deg', overlay.zeroShiftDegrees],
        ] as const)
      : []),
  ];
}

export function buildPowderReport(
  pattern: PowderPattern,
  settings: ToolSettings<'xrd'>,
  buildFigure: FigureBuilder,
): ResultReport<'xrd'> {
  const { parameters, display } = settings;
  const range = [parameters.twoThetaMinDegrees, parameters.twoThetaMaxDegrees] as const;
  return {
    result: pattern,
    description: `${describeSource(parameters)} · ${describeRange(parameters)}°`,
    name: 'Pattern',
    parameters: listParameters(pattern, settings),
    tables: [
      {
        name: 'Peaks',
        description: '2θ, hkl, d, intensity and multiplicity',
        tabulate: () => tabulatePeaks(pattern.peaks, display.indexBasis),
      },
      {
        name: 'Profile',
        description: display.overlay ? 'The broadened curve and the measured one' : 'The broadened curve',
        tabulate: () =>
          tabulateProfile(pattern.profile, display.overlay && alignMeasuredPattern(display.overlay, range)),
      },
    ],
    buildFigure,
  };
}

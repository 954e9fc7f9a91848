/** The plot of a powder pattern. */
import type { PlotSpec } from '../../figure/plot-layout';
import { findLowerBound, findNearestIndex, type Range } from '../../figure/range';
import type { PlotSeries } from '../../figure/series';
import { formatIndexLabel } from '../../text/index-text';
import { alignMeasuredPattern, type MeasuredOverlay } from '../measured-overlay';
import type { IndexBasis } from '../miller-indices';
import type { PowderParameters } from '../powder-parameters';
import type { PowderPattern } from '../powder-pattern';
import type { PowderLine, PowderProfile } from '../powder-profile';

/** How a pattern is shown. Changing it needs no new calculation. */
export interface PowderDisplay {
  readonly style: 'sticks' | 'broadened';
  readonly indexBasis: IndexBasis;
  readonly overlay: MeasuredOverlay | null;
}

export const DEFAULT_POWDER_DISPLAY: PowderDisplay = { style: 'broadened', indexBasis: 'conventional', overlay: null };

export function listProfileAngles({ startDegrees, stepDegrees, values }: PowderProfile): number[] {
  return values.map((_, index) => startDegrees + index * stepDegrees);
}

function createSticks(lines: readonly PowderLine[], label: string, colorIndex: number): PlotSeries {
  const x = lines.map((line) => line.twoThetaDegrees);
  return { label, x, y: lines.map((line) => line.intensity), style: 'sticks', colorIndex };
}

export function buildPowderPlot(
  pattern: PowderPattern,
  parameters: PowderParameters,
  display: PowderDisplay,
): PlotSpec {
  const { peaks, alpha2Lines, profile } = pattern;
  const xLimits: Range = [parameters.twoThetaMinDegrees, parameters.twoThetaMaxDegrees];
  const angles = listProfileAngles(profile);
  const series: PlotSeries[] = [];
  if (display.style === 'broadened') series.push({ label: 'Calculated', x: angles, y: profile.values });
  else if (alpha2Lines.length === 0) series.push(createSticks(peaks, 'Calculated', 0));
  else series.push(createSticks(peaks, 'Kα₁', 0), createSticks(alpha2Lines, 'Kα₂', 2));
  if (display.overlay) {
    const { twoThetaDegrees, intensities } = alignMeasuredPattern(display.overlay, xLimits);
    series.push({ label: display.overlay.fileName, x: twoThetaDegrees, y: intensities, colorIndex: 1 });
  }
  const annotations = [...peaks]
    .sort((first, second) => second.intensity - first.intensity)
    .map(({ twoThetaDegrees, intensity, families }) => ({
      x: twoThetaDegrees,
      y: display.style === 'sticks' ? intensity : profile.values[findNearestIndex(angles, twoThetaDegrees)],
      text: formatIndexLabel(families[0].indices[display.indexBasis]),
    }));
  return { xLabel: '2θ (°)', yLabel: 'Relative intensity', xLimits, series, annotations };
}

/** Returns the peak that a finger at `angle` most likely means: within `tolerance`, strong and near. */
export function pickPeak(peaks: readonly PowderLine[], angle: number, tolerance: number): number | null {
  const angles = peaks.map((peak) => peak.twoThetaDegrees);
  let bestIndex: number | null = null;
  let bestScore = 0;
  for (let index = findLowerBound(angles, angle - tolerance); angles[index] <= angle + tolerance; index++) {
    const score = Math.sqrt(peaks[index].intensity) * (1 - Math.abs(angles[index] - angle) / tolerance) ** 2;
    if (score > bestScore) [bestIndex, bestScore] = [index, score];
  }
  return bestIndex;
}

/** Each result as a table for CSV. Column names are ASCII and carry their unit. */
import { roundToDecimals } from '../../numbers';
import { formatIndices } from '../../text/index-text';
import type { DiffractionSpot } from '../electron-diffraction';
import { listProfileAngles } from '../figures/powder-plot';
import type { MsdCurves } from '../mean-squared-displacement';
import type { MeasuredPattern } from '../measured-pattern';
import type { IndexBasis } from '../miller-indices';
import type { PowderPeak } from '../powder-pattern';
import type { PowderProfile } from '../powder-profile';
import { computeRdfCurve, listKindPairs, type PairHistogram } from '../radial-distribution';
import type { BrillouinZone } from '../zone/brillouin-zone';
import type { CsvTable } from './csv';

export function tabulatePeaks(peaks: readonly PowderPeak[], indexBasis: IndexBasis): CsvTable {
  return {
    columns: ['two_theta_deg', 'h', 'k', 'l', 'd_angstrom', 'intensity', 'multiplicity', 'overlapping_hkl'],
    rows: peaks.map(({ twoThetaDegrees, families: [family, ...otherFamilies], dSpacingAngstrom, ...peak }) => [
      twoThetaDegrees,
      ...family.indices[indexBasis],
      dSpacingAngstrom,
      peak.intensity,
      peak.multiplicity,
      otherFamilies.map(({ indices }) => `(${formatIndices(indices[indexBasis]).replaceAll('−', '-')})`).join(' '),
    ]),
  };
}

/** The measured pattern keeps its own angles, in two further columns. */
export function tabulateProfile(profile: PowderProfile, measured: MeasuredPattern | null): CsvTable {
  const columns = [listProfileAngles(profile), profile.values];
  if (measured) columns.push(measured.twoThetaDegrees, measured.intensities);
  const rowCount = Math.max(...columns.map((column) => column.length));
  return {
    columns: ['two_theta_deg', 'intensity', 'measured_two_theta_deg', 'measured_intensity'].slice(0, columns.length),
    rows: Array.from({ length: rowCount }, (_, index) => columns.map((column) => column[index] ?? '')),
  };
}

/** n_A-B is the running number of B around A. */
export function tabulateRdf(histogram: PairHistogram): CsvTable {
  const pairs = histogram.kinds.length > 1 ? listKindPairs(histogram) : [];
  const curves = [null, ...pairs].map((pair) => computeRdfCurve(histogram, pair));
  const names = pairs.map(
    ({ center, neighbor }) => `${histogram.kinds[center].label}-${histogram.kinds[neighbor].label}`,
  );
  return {
    columns: ['r_angstrom', ...['total', ...names].flatMap((name) => [`g_${name}`, `n_${name}`])],
    rows: curves[0].r.map((r, bin) => [r, ...curves.flatMap(({ g, coordination }) => [g[bin], coordination[bin]])]),
  };
}

/** `cameraConstant` is λ L in Å·mm. */
export function tabulateSpots(spots: readonly DiffractionSpot[], basis: IndexBasis, cameraConstant: number): CsvTable {
  const convertToDetector = (g: number): number => roundToDecimals(g * cameraConstant, 5);
  return {
    columns: ['h', 'k', 'l', 'd_angstrom', 'g_per_angstrom', 'intensity', 'x_mm', 'y_mm'],
    rows: spots.map(({ indices, x, y, intensity }) => {
      const g = Math.hypot(x, y);
      return [...indices[basis], 1 / g, g, intensity, convertToDetector(x), convertToDetector(y)];
    }),
  };
}

export function tabulateZonePoints({ points }: BrillouinZone): CsvTable {
  return {
    columns: ['label', 'k1', 'k2', 'k3', 'kx_per_angstrom', 'ky_per_angstrom', 'kz_per_angstrom'],
    rows: points.map(({ label, fractional, cartesian }) => [
      label,
      ...[...fractional, ...cartesian].map((value) => roundToDecimals(value, 8)),
    ]),
  };
}

export function tabulateMsd(
  { frameStride, total, elements }: MsdCurves,
  timeStepFemtoseconds: number | null,
): CsvTable {
  return {
    columns: [
      'lag_frames',
      ...(timeStepFemtoseconds === null ? [] : ['lag_fs']),
      ...['total', ...elements.map(({ element }) => element)].map((name) => `msd_${name}_angstrom2`),
    ],
    rows: total.map((value, index) => [
      index * frameStride,
      ...(timeStepFemtoseconds === null ? [] : [index * frameStride * timeStepFemtoseconds]),
      value,
      ...elements.map(({ values }) => values[index]),
    ]),
  };
}

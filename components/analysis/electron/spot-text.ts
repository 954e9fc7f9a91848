import type { SpotView } from '../../../src/utils/analysis/figures/spot-figure';
import { computeAngleDegrees } from '../../../src/utils/geometry/vector';
import { formatIndices } from '../../../src/utils/text/index-text';
import { formatIntensity } from '../powder/powder-text';
import type { TableColumn } from '../ResultTable';

export const SPOT_COLUMNS: readonly TableColumn[] = [
  { title: 'hkl', weight: 1.4 },
  { title: 'd (Å)' },
  { title: 'R (mm)' },
  { title: 'I' },
];

export function formatSpotCells({ spots, indexBasis, cameraConstant }: SpotView, spotIndex: number): string[] {
  const { indices, x, y, intensity } = spots[spotIndex];
  const g = Math.hypot(x, y);
  return [
    formatIndices(indices[indexBasis]),
    (1 / g).toFixed(4),
    (cameraConstant * g).toFixed(2),
    formatIntensity(intensity),
  ];
}

/** Describes the latest selected spot and its angle to the one before. */
export function describeSpots(view: SpotView): string | null {
  const [latestIndex, previousIndex] = [...view.selectedIndices].reverse();
  if (latestIndex === undefined) return null;
  const [indices, dSpacing] = formatSpotCells(view, latestIndex);
  const description = `(${indices}) · d ${dSpacing} Å`;
  if (previousIndex === undefined) return description;
  const [latest, previous] = [view.spots[latestIndex], view.spots[previousIndex]];
  const angle = computeAngleDegrees([latest.x, latest.y, 0], [previous.x, previous.y, 0]);
  const angleText = `${angle.toFixed(2)}° to (${formatIndices(previous.indices[view.indexBasis])})`;
  // No-break spaces keep a narrow card from wrapping inside the indices.
  return `${description} · ${angleText.replaceAll(' ', '\u00a0')}`;
}

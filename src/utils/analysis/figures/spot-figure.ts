/** Draws an electron diffraction pattern as the detector records it. */
import { scaleLinear } from 'd3-scale';

import type { ScreenPoint } from '../../camera/camera';
import {
  traceCircle,
  tracePolyline,
  traceSegment,
  type Figure,
  type FigurePalette,
  type FigureSize,
  type PathShape,
  type TextShape,
} from '../../figure/figure';
import { areBoxesOverlapping, getMarkerBox, layOutLabels } from '../../figure/label-layout';
import { drawOverbars } from '../../figure/overbars';
import { formatIndexLabel } from '../../text/index-text';
import { formatNumber } from '../../text/number-text';
import type { DiffractionSpot } from '../electron-diffraction';
import type { IndexBasis } from '../miller-indices';
import { getBeamPoint, type SpotZoom } from './spot-zoom';

export interface SpotView {
  readonly spots: readonly DiffractionSpot[];
  readonly indexBasis: IndexBasis;
  /** g at the nearer edge of the figure before any zoom, in 1/Å. */
  readonly edgeG: number;
  readonly zoom: SpotZoom;
  /** λ L, in Å·mm. */
  readonly cameraConstant: number;
  readonly caption: string;
  /** Indices into `spots`; the latest is last. */
  readonly selectedIndices: readonly number[];
}

interface DrawnSpot extends ScreenPoint {
  readonly spotIndex: number;
  readonly radius: number;
}

const MAX_DRAWN_SPOT_COUNT = 2500;
const MAX_LABEL_COUNT = 36;
const MIN_LABELED_INTENSITY = 1;
/** Of the figure's shorter side. */
const MAX_SPOT_RADIUS_FRACTION = 0.017;
/** A larger spot's halo would reach its label. */
const MAX_SPOT_RADIUS = 8;
const MIN_SPOT_RADIUS = 0.7;
const MAX_RADIUS_PER_SPACING = 0.3;
const BEAM_RADIUS_FACTOR = 1.2;
const HALO_RADIUS_FACTOR = 1.7;
const SELECTION_RING_GAP = 3.5;
/** Equivalent spots differ by rounding errors, which must not change their order. */
const INTENSITY_RESOLUTION = 1e-6;
const TAP_RADIUS = 28;
const LABEL_FONT_SIZE = 11;
/** From the edge of a spot to the center of its label, which clears the selection ring. */
const LABEL_OFFSET = 12;
const MARGIN = 12;
const CAPTION_HEIGHT = 28;
const ANGSTROMS_PER_NANOMETER = 10;

function getPointsPerG({ edgeG, zoom }: SpotView, { width, height }: FigureSize): number {
  return (zoom.factor * Math.min(width, height)) / 2 / edgeG;
}

/** Returns the strongest spots inside the figure. The radius grows as I^¼, so that weak spots stay visible. */
function projectSpots(view: SpotView, size: FigureSize): DrawnSpot[] {
  const scale = getPointsPerG(view, size);
  const beam = getBeamPoint(view.zoom, size);
  const visibleSpots = view.spots
    .map(({ x, y, intensity }, spotIndex) => ({
      x: beam.x + scale * x,
      y: beam.y - scale * y,
      intensity,
      spotIndex,
    }))
    .filter(({ x, y }) => x > 0 && x < size.width && y > CAPTION_HEIGHT && y < size.height - CAPTION_HEIGHT);
  const meanSpacing = Math.sqrt((size.width * size.height) / visibleSpots.length);
  const maxRadius = Math.min(
    MAX_SPOT_RADIUS_FRACTION * Math.min(size.width, size.height),
    MAX_RADIUS_PER_SPACING * meanSpacing,
    MAX_SPOT_RADIUS,
  );
  return visibleSpots
    .sort((first, second) => Math.round((second.intensity - first.intensity) / INTENSITY_RESOLUTION))
    .slice(0, MAX_DRAWN_SPOT_COUNT)
    .map(({ intensity, ...spot }) => ({
      ...spot,
      radius: Math.max(maxRadius * (intensity / 100) ** 0.25, MIN_SPOT_RADIUS),
    }));
}

/** Returns the index of the spot under a finger, or null. */
export function pickSpot(view: SpotView, size: FigureSize, point: ScreenPoint): number | null {
  let nearestIndex: number | null = null;
  let nearestDistance = TAP_RADIUS;
  for (const { x, y, radius, spotIndex } of projectSpots(view, size)) {
    const distance = Math.hypot(x - point.x, y - point.y) - radius;
    if (distance < nearestDistance) [nearestIndex, nearestDistance] = [spotIndex, distance];
  }
  return nearestIndex;
}

function drawScaleBar(view: SpotView, size: FigureSize, palette: FigurePalette): { path: PathShape; text: TextShape } {
  const [, lengthG] = scaleLinear([0, view.edgeG / view.zoom.factor], [0, 1]).ticks(3);
  const right = MARGIN + lengthG * getPointsPerG(view, size);
  const y = size.height - CAPTION_HEIGHT / 2;
  const inverseNanometers = formatNumber(lengthG * ANGSTROMS_PER_NANOMETER, 3);
  return {
    path: { d: traceSegment(MARGIN, y, right, y), stroke: palette.text, strokeWidth: 3 },
    text: {
      text: `${inverseNanometers} nm⁻¹ = ${formatNumber(lengthG * view.cameraConstant, 1)} mm`,
      x: right + 8,
      y,
      color: palette.text,
      fontSize: LABEL_FONT_SIZE,
      anchor: 'start',
    },
  };
}

function drawLabels(
  view: SpotView,
  spots: readonly DrawnSpot[],
  size: FigureSize,
  palette: FigurePalette,
): TextShape[] {
  const strongSpots = spots.filter(({ spotIndex }) => view.spots[spotIndex].intensity >= MIN_LABELED_INTENSITY);
  const obstacles = strongSpots.map((spot) => getMarkerBox(spot, spot.radius));
  const requests = strongSpots.slice(0, MAX_LABEL_COUNT).map(({ x, y, radius, spotIndex }) => ({
    text: formatIndexLabel(view.spots[spotIndex].indices[view.indexBasis]),
    candidates: [{ x, y: y + radius + LABEL_OFFSET }],
  }));
  return layOutLabels(
    requests,
    { color: palette.secondaryText, fontSize: LABEL_FONT_SIZE },
    { x: 0, y: CAPTION_HEIGHT, width: size.width, height: size.height - 2 * CAPTION_HEIGHT },
    (box) => obstacles.some((obstacle) => areBoxesOverlapping(box, obstacle)),
  );
}

export function buildSpotFigure(view: SpotView, size: FigureSize, palette: FigurePalette): Figure {
  const spots = projectSpots(view, size);
  const beam = { ...getBeamPoint(view.zoom, size), radius: BEAM_RADIUS_FACTOR * (spots[0]?.radius ?? MIN_SPOT_RADIUS) };
  const traceSpots = (radiusFactor: number): string =>
    [beam, ...spots].map((spot) => traceCircle(spot, radiusFactor * spot.radius)).join('');
  const selectedSpots = spots.filter(({ spotIndex }) => view.selectedIndices.includes(spotIndex));
  const labels = drawOverbars(drawLabels(view, spots, size, palette));
  const scaleBar = drawScaleBar(view, size, palette);
  return {
    ...size,
    background: palette.background,
    paths: [
      { d: selectedSpots.map((spot) => tracePolyline([beam, spot])).join(''), stroke: palette.selection, opacity: 0.7 },
      { d: traceSpots(HALO_RADIUS_FACTOR), fill: palette.series[0], opacity: 0.18 },
      { d: traceSpots(1), fill: palette.text },
      {
        d: selectedSpots.map((spot) => traceCircle(spot, spot.radius + SELECTION_RING_GAP)).join(''),
        stroke: palette.selection,
        strokeWidth: 2,
      },
      ...labels.paths,
      scaleBar.path,
    ],
    texts: [
      ...labels.texts,
      {
        text: view.caption,
        x: MARGIN,
        y: CAPTION_HEIGHT / 2 + 1,
        color: palette.text,
        fontSize: LABEL_FONT_SIZE,
        anchor: 'start',
      },
      scaleBar.text,
    ],
  };
}

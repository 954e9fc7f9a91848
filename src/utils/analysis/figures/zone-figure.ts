/** Draws a Brillouin zone as a translucent polyhedron with its labeled path. */
import { projectPoint, type Camera, type ScreenPoint, type ScreenRectangle } from '../../camera/camera';
import {
  estimateTextWidth,
  traceCircle,
  tracePolyline,
  type Figure,
  type FigurePalette,
  type FigureSize,
  type PathShape,
} from '../../figure/figure';
import { areBoxesOverlapping, getMarkerBox, layOutLabels, type LabelRequest } from '../../figure/label-layout';
import { multiplyMatrixVector } from '../../geometry/matrix';
import { computeMeanPoint, interpolatePoints, measureAngle, measureDistance } from '../../geometry/point';
import { computeDotProduct, normalizeVector } from '../../geometry/vector';
import type { BrillouinZone } from '../zone/brillouin-zone';
import { formatPointLabel } from '../zone/zone-labels';

interface Marker extends ScreenPoint {
  readonly text: string;
}

const LIGHT_DIRECTION = normalizeVector([-0.45, 0.65, 0.6]);
const MARKER_RADIUS = 4.5;
const LABEL_FONT_SIZE = 14;
const LABEL_DIRECTION_COUNT = 12;
/** From the edge of the marker to that of the label. A label beyond the first gap gets a leader line. */
const LABEL_GAPS = [2, 14, 26, 40];
const PATH_SAMPLE_SPACING = 4;
const MAX_SEGMENT_SAMPLE_COUNT = 100;

function drawFaces(zone: BrillouinZone, camera: Camera, palette: FigurePalette): Record<'back' | 'front', PathShape[]> {
  const vertices = zone.vertices.map((vertex) => projectPoint(camera, vertex));
  const faces = zone.faces.map(({ normal, vertexIndices }) => ({
    d: `${tracePolyline(vertexIndices.map((index) => vertices[index]))}Z`,
    normal: multiplyMatrixVector(camera.rotation, normal),
  }));
  const frontFaces = faces.filter(({ normal }) => normal[2] > 0);
  const traceEdges = (drawnFaces: typeof faces): string => drawnFaces.map(({ d }) => d).join('');
  return {
    back: [
      { d: traceEdges(faces), stroke: palette.secondaryText, strokeWidth: 1, opacity: 0.3 },
      ...frontFaces.map(({ d, normal }) => ({
        d,
        fill: palette.series[0],
        opacity: 0.17 - 0.11 * computeDotProduct(normal, LIGHT_DIRECTION),
      })),
    ],
    front: [{ d: traceEdges(frontFaces), stroke: palette.secondaryText, strokeWidth: 1.3 }],
  };
}

function samplePath(segments: readonly ScreenPoint[][]): ScreenRectangle[] {
  return segments.flatMap(([start, end]) => {
    const stepCount = Math.min(Math.ceil(measureDistance(start, end) / PATH_SAMPLE_SPACING), MAX_SEGMENT_SAMPLE_COUNT);
    return Array.from({ length: stepCount }, (_, step) =>
      getMarkerBox(interpolatePoints(start, end, step / stepCount), 1),
    );
  });
}

/** Tries the direction away from `center` first, and then directions ever further to either side of it. */
function requestLabel({ x, y, text }: Marker, center: ScreenPoint): LabelRequest {
  const outwardAngle = measureAngle(center, { x, y });
  const halfWidth = estimateTextWidth(text, LABEL_FONT_SIZE) / 2 + 2;
  const candidates = LABEL_GAPS.flatMap((gap) =>
    Array.from({ length: LABEL_DIRECTION_COUNT }, (_, index) => {
      const angle = outwardAngle + ((-1) ** index * Math.ceil(index / 2) * 2 * Math.PI) / LABEL_DIRECTION_COUNT;
      return {
        x: x + Math.cos(angle) * (1.4 * MARKER_RADIUS + gap + halfWidth),
        y: y + Math.sin(angle) * (1.4 * MARKER_RADIUS + gap + LABEL_FONT_SIZE / 2),
      };
    }),
  );
  return { text, candidates };
}

function traceLeader(marker: Marker, label: ScreenPoint): string {
  const distance = measureDistance(marker, label);
  if (distance < MARKER_RADIUS + LABEL_GAPS[1] + LABEL_FONT_SIZE / 2) return '';
  const fraction = 1 - (0.75 * LABEL_FONT_SIZE) / distance;
  return tracePolyline([marker, interpolatePoints(marker, label, fraction)]);
}

/** Shows the points of the path, and the point named `selectedLabel` wherever it lies. */
export function buildZoneFigure(
  zone: BrillouinZone,
  camera: Camera,
  selectedLabel: string | null,
  size: FigureSize,
  palette: FigurePalette,
): Figure {
  const positions = new Map(zone.points.map(({ label, cartesian }) => [label, projectPoint(camera, cartesian)]));
  const getMarker = (label: string): Marker => ({ x: 0, y: 0, ...positions.get(label), text: formatPointLabel(label) });
  const markers = [...new Set([...zone.path.flat(), selectedLabel ?? 'GAMMA'])].map(getMarker);
  const segments = zone.path.map((labels) => labels.map(getMarker));
  const center = computeMeanPoint(markers);
  const obstacles = [...markers.map((marker) => getMarkerBox(marker, MARKER_RADIUS)), ...samplePath(segments)];
  const texts = layOutLabels(
    markers.map((marker) => requestLabel(marker, center)),
    { color: palette.text, fontSize: LABEL_FONT_SIZE, isEmphasized: true },
    { x: 0, y: 0, ...size },
    (box) => obstacles.some((obstacle) => areBoxesOverlapping(box, obstacle)),
  );
  const leaders = markers.flatMap((marker) =>
    texts.filter(({ text }) => text === marker.text).map((label) => traceLeader(marker, label)),
  );
  const faces = drawFaces(zone, camera, palette);
  return {
    ...size,
    background: palette.background,
    paths: [
      ...faces.back,
      ...faces.front,
      { d: segments.map(tracePolyline).join(''), stroke: palette.series[0], strokeWidth: 2.5 },
      { d: leaders.join(''), stroke: palette.text, strokeWidth: 0.8 },
      { d: selectedLabel ? traceCircle(getMarker(selectedLabel), 10) : '', fill: palette.selection, opacity: 0.4 },
      {
        d: markers.map((marker) => traceCircle(marker, MARKER_RADIUS)).join(''),
        fill: palette.selection,
        stroke: palette.background,
        strokeWidth: 1,
      },
    ],
    texts,
  };
}

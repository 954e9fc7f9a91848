/** The parts of a scene that are not atoms, bonds or polyhedra: the cell, the grid, the crystal form and the planes. */
import {
  addVectors,
  computeCentroid,
  computeDistance,
  normalizeVector,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '../../geometry/vector';
import type { Lattice } from '../../structure/types';
import { formatFormIndices } from '../../text/index-text';
import { GUIDE_COLORS } from '../colors';
import type { DisplaySettings } from '../display-settings';
import {
  appendOutline,
  appendPolygon,
  appendSegment,
  createSegmentBuffer,
  createTriangleBuffer,
  type InstanceBuffer,
} from '../instance-buffer';
import type { ColorScheme, PlanePolygon, SceneLabel } from '../types';
import { listCellEdges, listGridLines } from './cell-geometry';
import { buildFormRegion } from './crystal-forms';

export interface Guides {
  readonly lines: InstanceBuffer<Float32Array>;
  readonly faces: InstanceBuffer<Float32Array>;
  readonly labels: SceneLabel[];
  /** The points besides the cell that the camera must include. */
  readonly corners: Vector3[];
}

const CELL_LINE_WIDTH = 1.25;
const GRID_LINE_WIDTH = 1;
const OUTLINE_WIDTH = 1.5;
const FORM_OPACITY = 0.2;
const FORM_OUTLINE_WIDTH = 2.5;
const PLANE_OPACITY = 0.24;
/** The arrow along the normal of a plane, as a fraction of the radius of the plane. */
const ARROW_LENGTH_FRACTION = 0.3;
const MIN_ARROW_LENGTH_ANGSTROM = 1;
/** In arrow lengths. Positions are measured from the plane along its normal. */
const ARROWHEAD = { basePosition: 0.75, halfWidth: 0.12 };
const SIDE_LABEL_POSITIONS = { positive: 1.3, negative: -0.45 };

function createGuides(): Guides {
  return { lines: createSegmentBuffer(), faces: createTriangleBuffer(), labels: [], corners: [] };
}

function addFormRegion(guides: Guides, lattice: Lattice, display: DisplaySettings, color: number): void {
  const { forms, faces } = buildFormRegion(lattice, display);
  for (const { formIndex, vertices } of faces) {
    appendPolygon(guides.faces, vertices, color, FORM_OPACITY);
    appendOutline(guides.lines, vertices, color, FORM_OUTLINE_WIDTH);
    guides.corners.push(...vertices);
    if (faces.find((face) => face.formIndex === formIndex)?.vertices !== vertices) continue;
    guides.labels.push({
      text: formatFormIndices(forms[formIndex].indices),
      position: computeCentroid(vertices),
      radius: 0,
    });
  }
}

export function buildLatticeGuides(
  lattice: Lattice | null,
  display: DisplaySettings,
  colorScheme: ColorScheme,
): Guides {
  const guides = createGuides();
  if (!lattice) return guides;
  const colors = GUIDE_COLORS[colorScheme];
  for (const [start, end] of listCellEdges(lattice.vectors)) {
    appendSegment(guides.lines, start, end, colors.cell, CELL_LINE_WIDTH);
  }
  if (display.showGrid) {
    for (const [start, end] of listGridLines(lattice))
      appendSegment(guides.lines, start, end, colors.grid, GRID_LINE_WIDTH);
  }
  if (display.showRegions) addFormRegion(guides, lattice, display, colors.form);
  return guides;
}

/** Marks the positive side with an arrow and a "+" at a corner, where no atoms hide them. */
function addSideMarker(guides: Guides, { vertices, normal }: PlanePolygon, color: number): void {
  const center = computeCentroid(vertices);
  const [corner] = vertices;
  const length = Math.max(MIN_ARROW_LENGTH_ANGSTROM, ARROW_LENGTH_FRACTION * computeDistance(corner, center));
  const getPoint = (fraction: number): Vector3 => addVectors(corner, scaleVector(normal, fraction * length));
  appendSegment(guides.lines, corner, getPoint(1), color, OUTLINE_WIDTH);
  const headBase = getPoint(ARROWHEAD.basePosition);
  for (const neighbor of [vertices[1], vertices[vertices.length - 1]]) {
    const headOffset = scaleVector(normalizeVector(subtractVectors(neighbor, corner)), ARROWHEAD.halfWidth * length);
    appendSegment(guides.lines, getPoint(1), addVectors(headBase, headOffset), color, OUTLINE_WIDTH);
    appendSegment(guides.lines, getPoint(1), subtractVectors(headBase, headOffset), color, OUTLINE_WIDTH);
  }
  guides.labels.push(
    { text: '+', position: getPoint(SIDE_LABEL_POSITIONS.positive), radius: 0 },
    { text: '−', position: getPoint(SIDE_LABEL_POSITIONS.negative), radius: 0 },
  );
  guides.corners.push(getPoint(SIDE_LABEL_POSITIONS.positive));
}

/** Returns `base` with the planes added. */
export function addPlaneGuides(base: Guides, planes: readonly PlanePolygon[], colorScheme: ColorScheme): Guides {
  if (planes.length === 0) return base;
  const guides = { ...createGuides(), labels: [...base.labels], corners: [...base.corners] };
  guides.lines.copyFrom(base.lines, 0, base.lines.count);
  guides.faces.copyFrom(base.faces, 0, base.faces.count);
  const color = GUIDE_COLORS[colorScheme].plane;
  for (const plane of planes) {
    appendPolygon(guides.faces, plane.vertices, color, PLANE_OPACITY);
    appendOutline(guides.lines, plane.vertices, color, OUTLINE_WIDTH);
    guides.corners.push(...plane.vertices);
    addSideMarker(guides, plane, color);
  }
  return guides;
}

import { readVector, type Vector3 } from '../geometry/vector';
import { createBondKey, getBondKey } from '../structure/bonding/bond-key';
import { SELECTION_COLOR } from './colors';
import { appendOutline, appendSegment, createSegmentBuffer, InstanceBuffer } from './instance-buffer';
import { getBondSegments } from './references';
import {
  ATOM_LAYOUT,
  ATOM_REFERENCE_LAYOUT,
  BOND_REFERENCE_LAYOUT,
  RING_LAYOUT,
  SEGMENT_LAYOUT,
  type Scene,
  type SceneHighlight,
  type SceneSelection,
} from './types';

/** A wireframe joint is too small for a ring of its own size. */
const MIN_RING_RADIUS_ANGSTROM = 0.16;
const BOND_MARGIN_ANGSTROM = 0.035;
const LINE_HIGHLIGHT_RADIUS_ANGSTROM = 0.06;
const PLANE_OUTLINE_WIDTH = 3;

function buildRings({ atoms, atomReferences }: Scene, siteIds: readonly number[]): Float32Array {
  const rings = new InstanceBuffer<Float32Array>(Float32Array, RING_LAYOUT.stride, siteIds.length);
  if (siteIds.length === 0) return rings.getValues();
  const selectedIds = new Set(siteIds);
  const { stride, radius, sectorStart } = ATOM_LAYOUT;
  const { length } = atoms;
  for (let start = 0, reference = 0; start < length; start += stride, reference += ATOM_REFERENCE_LAYOUT.stride) {
    if (!selectedIds.has(atomReferences[reference]) || atoms[start + sectorStart] > 0) continue;
    const index = rings.append(1);
    for (let axis = 0; axis < 3; axis++) rings.values[index + axis] = atoms[start + axis];
    rings.values[index + RING_LAYOUT.radius] = Math.max(atoms[start + radius], MIN_RING_RADIUS_ANGSTROM);
  }
  return rings.getValues();
}

function buildBondHighlights(scene: Scene, bonds: SceneSelection['bonds']): Float32Array {
  const cylinders = createSegmentBuffer(bonds.length);
  if (bonds.length === 0) return cylinders.getValues();
  const keys = new Set(bonds.map(getBondKey));
  const siteIds = new Set(bonds.flatMap((bond) => [bond.siteA, bond.siteB]));
  const segments = getBondSegments(scene);
  const references = scene.bondReferences;
  const { stride, siteA, offsetA, siteB, offsetB } = BOND_REFERENCE_LAYOUT;
  for (let index = 0, start = 0; index < references.length; index += stride, start += SEGMENT_LAYOUT.stride) {
    if (!siteIds.has(references[index + siteA])) continue;
    const offset = references[index + offsetB] - references[index + offsetA];
    if (!keys.has(createBondKey(references[index + siteA], references[index + siteB], offset))) continue;
    const segment = segments.subarray(start, start + SEGMENT_LAYOUT.stride);
    const radius =
      segments === scene.bonds ? segment[SEGMENT_LAYOUT.size] + BOND_MARGIN_ANGSTROM : LINE_HIGHLIGHT_RADIUS_ANGSTROM;
    const [first, second] = [SEGMENT_LAYOUT.start, SEGMENT_LAYOUT.end].map((field) =>
      readVector(segment.subarray(field), 0),
    );
    appendSegment(cylinders, first, second, SELECTION_COLOR, radius, segment[SEGMENT_LAYOUT.order]);
  }
  return cylinders.getValues();
}

/** Marks every drawn copy of the selected atoms and bonds, and the outlines of the selected planes. */
export function buildHighlight(scene: Scene, { siteIds, bonds, planeIds }: SceneSelection): SceneHighlight {
  const lines = createSegmentBuffer(0);
  for (const { planeId, vertices } of scene.planes) {
    if (planeIds.includes(planeId)) appendOutline(lines, vertices, SELECTION_COLOR, PLANE_OUTLINE_WIDTH);
  }
  return { rings: buildRings(scene, siteIds), bonds: buildBondHighlights(scene, bonds), lines: lines.getValues() };
}

/** Returns `highlight` with its rings moved by a Cartesian displacement. */
export function shiftRings(highlight: SceneHighlight, [x, y, z]: Vector3): SceneHighlight {
  const rings = highlight.rings.slice();
  const { stride } = RING_LAYOUT;
  for (let start = 0, { length } = rings; start < length; start += stride) {
    rings[start] += x;
    rings[start + 1] += y;
    rings[start + 2] += z;
  }
  return { ...highlight, rings };
}

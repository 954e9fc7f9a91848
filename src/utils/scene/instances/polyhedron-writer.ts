import type { ChemicalElement } from '../../tables/elements';
import { BLACK, mixColors, WHITE } from '../colors';
import type { InstanceBuffer } from '../instance-buffer';
import { createShellShapeLookup, type ShellShape } from '../shell-shapes';
import type { SiteBuffers, SiteWriter, WriterContext } from './types';

const FACE_OPACITY = 0.42;
const EDGE_WIDTH = 1.1;
/** The shells of alkali metals are large and weakly bound. Fainter, they leave the framework of a salt visible. */
const ALKALI_FACE_OPACITY = 0.12;
const ALKALI_EDGE_WIDTH = 0.6;

interface PolyhedronStyle {
  readonly color: number;
  readonly opacity: number;
  readonly edgeColor: number;
  readonly edgeWidth: number;
}

function createStyle({ number, group }: ChemicalElement, { colors, colorScheme }: WriterContext): PolyhedronStyle {
  const color = colors[number];
  if (group === 1) return { color, opacity: ALKALI_FACE_OPACITY, edgeColor: color, edgeWidth: ALKALI_EDGE_WIDTH };
  const edgeColor = colorScheme === 'dark' ? mixColors(color, WHITE, 0.55) : mixColors(color, BLACK, 0.45);
  return { color, opacity: FACE_OPACITY, edgeColor, edgeWidth: EDGE_WIDTH };
}

function writeFaces(
  faces: InstanceBuffer<Float32Array>,
  { points, triangles }: ShellShape,
  x: number,
  y: number,
  z: number,
  { color, opacity }: PolyhedronStyle,
): void {
  let index = faces.append(triangles.length / 3);
  const { values, stride } = faces;
  for (let corner = 0; corner < triangles.length; corner += 3, index += stride) {
    const first = 3 * triangles[corner];
    const second = 3 * triangles[corner + 1];
    const third = 3 * triangles[corner + 2];
    values[index] = x + points[first];
    values[index + 1] = y + points[first + 1];
    values[index + 2] = z + points[first + 2];
    values[index + 3] = color;
    values[index + 4] = x + points[second];
    values[index + 5] = y + points[second + 1];
    values[index + 6] = z + points[second + 2];
    values[index + 7] = opacity;
    values[index + 8] = x + points[third];
    values[index + 9] = y + points[third + 1];
    values[index + 10] = z + points[third + 2];
  }
}

function writeEdges(
  buffer: InstanceBuffer<Float32Array>,
  { points, edges }: ShellShape,
  x: number,
  y: number,
  z: number,
  { edgeColor: color, edgeWidth }: PolyhedronStyle,
): void {
  let index = buffer.append(edges.length / 2);
  const { values, stride } = buffer;
  for (let corner = 0; corner < edges.length; corner += 2, index += stride) {
    const start = 3 * edges[corner];
    const end = 3 * edges[corner + 1];
    values[index] = x + points[start];
    values[index + 1] = y + points[start + 1];
    values[index + 2] = z + points[start + 2];
    values[index + 3] = color;
    values[index + 4] = x + points[end];
    values[index + 5] = y + points[end + 1];
    values[index + 6] = z + points[end + 2];
    values[index + 7] = color;
    values[index + 8] = edgeWidth;
    values[index + 9] = 0.5;
    values[index + 10] = 1;
  }
}

export function createPolyhedronWriter(context: WriterContext, { faces, edges }: SiteBuffers): SiteWriter {
  const { getTranslation } = context;
  const { sites, primaryImages, centerFlags } = context.layout;
  const getShellShape = createShellShapeLookup(getTranslation);
  /** By atomic number. */
  const styles: PolyhedronStyle[] = [];

  return (siteIndex) => {
    if (centerFlags[siteIndex] === 0) return;
    const { node } = sites[siteIndex];
    const shape = getShellShape(sites[siteIndex]);
    const style = (styles[node.element.number] ??= createStyle(node.element, context));
    for (const offset of primaryImages[siteIndex]) {
      const translation = getTranslation(offset);
      const x = node.x + translation.dx;
      const y = node.y + translation.dy;
      const z = node.z + translation.dz;
      writeFaces(faces, shape, x, y, z, style);
      writeEdges(edges, shape, x, y, z, style);
    }
  };
}

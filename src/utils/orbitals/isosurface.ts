/**
 * Marching cubes (Lorensen and Cline, Comput. Graph. 21, 163 (1987)) with shared vertices. Normals are the field's
 * gradient, by central differences, so the shading is smooth.
 */
import { triTable } from 'three/examples/jsm/objects/MarchingCubes.js';

import { DomainError } from '../errors';
import { computeReciprocalVectors } from '../geometry/cell';
import { computeDeterminant, type Matrix3 } from '../geometry/matrix';
import { ZERO_VECTOR, type Vector3 } from '../geometry/vector';
import type { ScalarGrid } from './grid';
import type { IsosurfaceGrid } from './isosurface-grid';
import type { IsosurfaceMesh } from './mesh';

/** More than this is noise, and would take seconds to send to the screen. */
const MAX_VERTEX_COUNT = 300_000;
const TABLE_ROW_LENGTH = 16;
/** For each edge of the table: the (i, j, k) of its lower corner, and its axis. */
const EDGES = [
  [0, 0, 0, 0],
  [1, 0, 0, 1],
  [0, 1, 0, 0],
  [0, 0, 0, 1],
  [0, 0, 1, 0],
  [1, 0, 1, 1],
  [0, 1, 1, 0],
  [0, 0, 1, 1],
  [0, 0, 0, 2],
  [1, 0, 0, 2],
  [1, 1, 0, 2],
  [0, 1, 0, 2],
];

/** Collects the vertices and triangles of one surface, in grid coordinates. */
class MeshBuilder {
  readonly positions: number[] = [];
  readonly gradients: number[] = [];
  readonly indices: number[] = [];
  private readonly strides: Vector3;
  /** The vertex on each grid edge of two consecutive i planes, or −1. */
  private readonly edgeVertices: Int32Array;

  constructor(
    private readonly grid: ScalarGrid,
    private readonly isovalue: number,
  ) {
    this.strides = [grid.dimensions[1] * grid.dimensions[2], grid.dimensions[2], 1];
    this.edgeVertices = new Int32Array(2 * 3 * this.strides[0]);
  }

  /** Reuses the storage of plane i − 2 for plane i. */
  startPlane(i: number): void {
    const planeLength = 3 * this.strides[0];
    this.edgeVertices.fill(-1, (i & 1) * planeLength, ((i & 1) + 1) * planeLength);
  }

  addCell(i: number, j: number, k: number, cornerMask: number): void {
    for (let entry = cornerMask * TABLE_ROW_LENGTH; triTable[entry] >= 0; entry++) {
      const edge = EDGES[triTable[entry]];
      this.indices.push(this.getVertex(i + edge[0], j + edge[1], k + edge[2], edge[3]));
    }
  }

  private getVertex(i: number, j: number, k: number, axis: number): number {
    const { strides, edgeVertices } = this;
    const edgeIndex = 3 * ((i & 1) * strides[0] + j * strides[1] + k) + axis;
    if (edgeVertices[edgeIndex] < 0) edgeVertices[edgeIndex] = this.addVertex(i, j, k, axis);
    return edgeVertices[edgeIndex];
  }

  private addVertex(i: number, j: number, k: number, axis: number): number {
    const { strides, positions, gradients } = this;
    const { values } = this.grid;
    const vertexIndex = positions.length / 3;
    if (vertexIndex >= MAX_VERTEX_COUNT) {
      const message = `isosurface at ${this.isovalue} has more than ${MAX_VERTEX_COUNT} vertices`;
      throw new DomainError('isosurface-too-large', message);
    }
    const low = i * strides[0] + j * strides[1] + k;
    const high = low + strides[axis];
    const fraction = (this.isovalue - values[low]) / (values[high] - values[low]);
    positions.push(axis === 0 ? i + fraction : i, axis === 1 ? j + fraction : j, axis === 2 ? k + fraction : k);
    for (let direction = 0; direction < 3; direction++) {
      const stride = strides[direction];
      const lowDifference = values[low + stride] - values[low - stride];
      const highDifference = values[high + stride] - values[high - stride];
      gradients.push(lowDifference + fraction * (highDifference - lowDifference));
    }
    return vertexIndex;
  }
}

function marchCells(grid: IsosurfaceGrid, isovalue: number): MeshBuilder {
  const [iCount, jCount, kCount] = grid.dimensions;
  const { values } = grid;
  const sign = Math.sign(isovalue);
  const level = Math.abs(isovalue);
  const rowExtremes = sign > 0 ? grid.rowMaxima : grid.rowMinima;
  const hasInteriorPoint = (row: number): boolean => sign * rowExtremes[row] > level;
  const planeStride = jCount * kCount;
  const builder = new MeshBuilder(grid, isovalue);
  for (let i = 0; i < iCount - 1; i++) {
    builder.startPlane(i + 1);
    for (let j = 0; j < jCount - 1; j++) {
      const row = i * jCount + j;
      const hasSurface =
        hasInteriorPoint(row) ||
        hasInteriorPoint(row + 1) ||
        hasInteriorPoint(row + jCount) ||
        hasInteriorPoint(row + jCount + 1);
      if (!hasSurface) continue;
      // The low four bits mark the interior corners of the cell's face at k − 1, and the high four those at k.
      let cornerMask = 0;
      for (let k = 1, index = row * kCount + 1; k < kCount; k++, index++) {
        cornerMask =
          (cornerMask >> 4) |
          (sign * values[index] > level ? 16 : 0) |
          (sign * values[index + planeStride] > level ? 32 : 0) |
          (sign * values[index + planeStride + kCount] > level ? 64 : 0) |
          (sign * values[index + kCount] > level ? 128 : 0);
        if (cornerMask !== 0 && cornerMask !== 255) builder.addCell(i, j, k - 1, cornerMask);
      }
    }
  }
  return builder;
}

/** Returns vector · matrix + offset for each x, y, z triple. */
function transformVectors(vectors: readonly number[], [a, b, c]: Matrix3, offset: Vector3): Float32Array {
  const result = new Float32Array(vectors.length);
  for (let index = 0; index < vectors.length; index += 3) {
    for (let axis = 0; axis < 3; axis++) {
      result[index + axis] =
        offset[axis] + vectors[index] * a[axis] + vectors[index + 1] * b[axis] + vectors[index + 2] * c[axis];
    }
  }
  return result;
}

/** A gradient in grid coordinates transforms with the inverse transpose of the axes. Outward is toward zero. */
function computeNormals(gradients: readonly number[], axes: Matrix3, isovalue: number): Float32Array {
  const normals = transformVectors(gradients, computeReciprocalVectors(axes), ZERO_VECTOR);
  for (let index = 0; index < normals.length; index += 3) {
    const length = Math.sqrt(normals[index] ** 2 + normals[index + 1] ** 2 + normals[index + 2] ** 2);
    if (length === 0) normals[index] = 1;
    else for (let axis = 0; axis < 3; axis++) normals[index + axis] *= -Math.sign(isovalue) / length;
  }
  return normals;
}

/** Returns the closed surface around the points above a positive `isovalue`, or below a negative one. */
export function extractIsosurface(grid: IsosurfaceGrid, isovalue: number): IsosurfaceMesh {
  const { positions, gradients, indices } = marchCells(grid, isovalue);
  // The table winds its triangles clockwise, seen from outside, in right-handed axes.
  if (computeDeterminant(grid.axes) > 0) indices.reverse();
  return {
    positions: transformVectors(positions, grid.axes, grid.origin),
    normals: computeNormals(gradients, grid.axes, isovalue),
    indices: new Uint32Array(indices),
  };
}

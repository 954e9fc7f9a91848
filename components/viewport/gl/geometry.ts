import {
  BufferAttribute,
  BufferGeometry,
  InstancedBufferGeometry,
  InstancedInterleavedBuffer,
  InterleavedBufferAttribute,
  Sphere,
} from 'three';
import type { SurfaceMesh } from '../types';

/** The stride of an interleaved buffer and the offset of each field, in floats. The fields are the attribute names. */
export type InstanceLayout = { readonly stride: number } & Readonly<Record<string, number>>;

/** The vertices that every instance shares. */
export interface BaseShape {
  readonly positions: readonly number[];
  readonly indices: readonly number[];
}

export const TRIANGLE_SHAPE: BaseShape = { positions: [1, 0, 0, 0, 1, 0, 0, 0, 1], indices: [0, 1, 2] };

/** Returns `quadCount` squares from −1 to 1, each with its index as z. */
export function createQuadShape(quadCount = 1): BaseShape {
  const quadIndices = Array.from({ length: quadCount }, (_, index) => index);
  return {
    positions: quadIndices.flatMap((z) => [-1, -1, z, 1, -1, z, 1, 1, z, -1, 1, z]),
    indices: quadIndices.flatMap((quadIndex) => [0, 1, 2, 0, 2, 3].map((corner) => 4 * quadIndex + corner)),
  };
}

function initializeGeometry<T extends BufferGeometry>(geometry: T, positions: Float32Array, indices: Uint32Array): T {
  geometry.setAttribute('position', new BufferAttribute(positions, 3));
  geometry.setIndex(new BufferAttribute(indices, 1));
  // Nothing is culled or sorted by position, and three would otherwise scan the vertices for their bounds.
  geometry.boundingSphere = new Sphere();
  return geometry;
}

export function createShapeGeometry({ positions, indices }: BaseShape): BufferGeometry {
  return initializeGeometry(new BufferGeometry(), new Float32Array(positions), new Uint32Array(indices));
}

function concatenateArrays(arrays: readonly Float32Array[]): Float32Array {
  if (arrays.length === 1) return arrays[0];
  const result = new Float32Array(arrays.reduce((length, array) => length + array.length, 0));
  let offset = 0;
  for (const array of arrays) {
    result.set(array, offset);
    offset += array.length;
  }
  return result;
}

export function createInstancedGeometry(
  shape: BaseShape,
  layout: InstanceLayout,
  instanceArrays: readonly Float32Array[],
): BufferGeometry {
  const { stride, ...offsets } = layout;
  const geometry = new InstancedBufferGeometry();
  const buffer = new InstancedInterleavedBuffer(concatenateArrays(instanceArrays), stride);
  for (const [name, offset] of Object.entries(offsets)) {
    const nextOffset = Math.min(stride, ...Object.values(offsets).filter((other) => other > offset));
    geometry.setAttribute(name, new InterleavedBufferAttribute(buffer, nextOffset - offset, offset));
  }
  geometry.instanceCount = buffer.count;
  return initializeGeometry(geometry, new Float32Array(shape.positions), new Uint32Array(shape.indices));
}

/** Merges `meshes`, so that their number does not change the number of draw calls. */
export function createSurfaceGeometry(meshes: readonly SurfaceMesh[]): BufferGeometry {
  const positions = concatenateArrays(meshes.map((mesh) => mesh.positions));
  const colors = new Float32Array(positions.length / 3);
  const indices = new Uint32Array(meshes.reduce((count, mesh) => count + mesh.indices.length, 0));
  let firstVertex = 0;
  let firstIndex = 0;
  for (const { positions: meshPositions, indices: meshIndices, color } of meshes) {
    const lastIndex = firstIndex + meshIndices.length;
    indices.set(meshIndices, firstIndex);
    if (firstVertex > 0) for (let index = firstIndex; index < lastIndex; index++) indices[index] += firstVertex;
    colors.fill(Number.parseInt(color.slice(1), 16), firstVertex);
    firstVertex += meshPositions.length / 3;
    firstIndex = lastIndex;
  }
  const geometry = initializeGeometry(new BufferGeometry(), positions, indices);
  geometry.setAttribute('normal', new BufferAttribute(concatenateArrays(meshes.map((mesh) => mesh.normals)), 3));
  geometry.setAttribute('color', new BufferAttribute(colors, 1));
  return geometry;
}

import { BufferAttribute, BufferGeometry, InstancedBufferGeometry, Sphere } from 'three';

import { BATCH_SIZE } from '../shaders/instance';
import type { SurfaceMesh } from '../types';

/** A flat figure that a vertex shader places. */
export interface Shape {
  readonly corners: readonly (readonly [x: number, y: number])[];
  readonly indices: readonly number[];
}

export const QUAD: Shape = {
  corners: [
    [-1, -1],
    [1, -1],
    [1, 1],
    [-1, 1],
  ],
  indices: [0, 1, 2, 0, 2, 3],
};
export const TRIANGLE: Shape = {
  corners: [
    [0, 0],
    [1, 0],
    [0, 1],
  ],
  indices: [0, 1, 2],
};

function initializeGeometry<T extends BufferGeometry>(geometry: T, positions: Float32Array, indices: Uint32Array): T {
  geometry.setAttribute('position', new BufferAttribute(positions, 3));
  geometry.setIndex(new BufferAttribute(indices, 1));
  // Nothing is culled or sorted by position, and three would otherwise scan the vertices for their bounds.
  geometry.boundingSphere = new Sphere();
  return geometry;
}

export function createShapeGeometry({ corners, indices }: Shape): BufferGeometry {
  const positions = new Float32Array(corners.flatMap((corner) => [...corner, 0]));
  return initializeGeometry(new BufferGeometry(), positions, new Uint32Array(indices));
}

/** Returns `copyCount` copies of a shape for each instance of a batch, ordered by copy. `position.z` is the copy. */
export function createBatchGeometry({ corners, indices }: Shape, copyCount: number): InstancedBufferGeometry {
  const shapeCount = copyCount * BATCH_SIZE;
  const positions = new Float32Array(3 * shapeCount * corners.length);
  const indicesInBatch = new Float32Array(shapeCount * corners.length);
  const allIndices = new Uint32Array(shapeCount * indices.length);
  for (let shapeIndex = 0; shapeIndex < shapeCount; shapeIndex++) {
    const firstVertex = shapeIndex * corners.length;
    corners.forEach((corner, index) => {
      positions[3 * (firstVertex + index)] = corner[0];
      positions[3 * (firstVertex + index) + 1] = corner[1];
      positions[3 * (firstVertex + index) + 2] = Math.floor(shapeIndex / BATCH_SIZE);
      indicesInBatch[firstVertex + index] = shapeIndex % BATCH_SIZE;
    });
    indices.forEach((corner, index) => (allIndices[shapeIndex * indices.length + index] = firstVertex + corner));
  }
  const geometry = initializeGeometry(new InstancedBufferGeometry(), positions, allIndices);
  return geometry.setAttribute('indexInBatch', new BufferAttribute(indicesInBatch, 1));
}

/** A greater `length` than that of the arrays pads the result with zeros. */
export function concatenateArrays(
  arrays: readonly Float32Array[],
  length = arrays.reduce((sum, array) => sum + array.length, 0),
): Float32Array {
  const result = new Float32Array(length);
  let offset = 0;
  for (const array of arrays) {
    result.set(array, offset);
    offset += array.length;
  }
  return result;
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

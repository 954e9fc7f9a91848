/**
 * A mesh crosses the worker bridge quantized, at under half of its float size, since decoding base64 is what limits
 * the isovalue slider on Hermes. Positions keep 1/65,535 of the mesh's size and normals about half a degree.
 */
import { decodeBase64, encodeBase64 } from '../encoding/base64';
import { findValueRange } from './grid';

const MAX_UINT16 = 65_535;
const MAX_INT8 = 127;

export interface IsosurfaceMesh {
  /** x, y, z in Å. */
  readonly positions: Float32Array;
  /** Unit vectors that point outward. */
  readonly normals: Float32Array;
  /** Triangles, counterclockwise from outside. */
  readonly indices: Uint32Array;
}

export interface EncodedMesh {
  /** A coordinate is offset + step × its stored integer. */
  readonly offset: number;
  readonly step: number;
  readonly positions: string;
  readonly normals: string;
  readonly indices: string;
}

/** Returns the x, y, z of at most `maxCount` vertices, spread evenly over the mesh. */
export function sampleVertices({ positions }: IsosurfaceMesh, maxCount: number): Float32Array {
  const stride = 3 * Math.ceil(positions.length / 3 / maxCount);
  const samples: number[] = [];
  for (let index = 0; index < positions.length; index += stride) samples.push(...positions.subarray(index, index + 3));
  return new Float32Array(samples);
}

function getIndexArrayType(coordinateCount: number): Uint16ArrayConstructor | Uint32ArrayConstructor {
  return coordinateCount / 3 <= MAX_UINT16 ? Uint16Array : Uint32Array;
}

export function encodeMesh({ positions, normals, indices }: IsosurfaceMesh): EncodedMesh {
  const { min, max } = positions.length > 0 ? findValueRange(positions) : { min: 0, max: 0 };
  const step = (max - min) / MAX_UINT16;
  const quantizedPositions = new Uint16Array(positions.length);
  const quantizedNormals = new Int8Array(positions.length);
  // Math.floor is one instruction, while Math.round would add a tenth to the time of an isovalue change.
  for (let index = 0; index < positions.length; index++) {
    quantizedPositions[index] = Math.floor((positions[index] - min) / step + 0.5);
    quantizedNormals[index] = Math.floor(normals[index] * MAX_INT8 + 0.5);
  }
  const IndexArray = getIndexArrayType(positions.length);
  return {
    offset: min,
    step,
    positions: encodeBase64(quantizedPositions),
    normals: encodeBase64(quantizedNormals),
    indices: encodeBase64(new IndexArray(indices)),
  };
}

export function decodeMesh({ offset, step, ...encoded }: EncodedMesh): IsosurfaceMesh {
  const quantizedPositions = new Uint16Array(decodeBase64(encoded.positions));
  const quantizedNormals = new Int8Array(decodeBase64(encoded.normals));
  const coordinateCount = quantizedPositions.length;
  const positions = new Float32Array(coordinateCount);
  const normals = new Float32Array(coordinateCount);
  for (let index = 0; index < coordinateCount; index++) {
    positions[index] = offset + step * quantizedPositions[index];
    normals[index] = quantizedNormals[index] / MAX_INT8;
  }
  const IndexArray = getIndexArrayType(coordinateCount);
  return { positions, normals, indices: new Uint32Array(new IndexArray(decodeBase64(encoded.indices))) };
}

/**
 * The dataset of a trajectory. A frame is 32-bit floats: nine for the cell vectors, then x, y and z of each atom in Å.
 * Its byte length is a multiple of three, so each frame is a substring of its base64 chunk and decodes by itself.
 */
import { decodeBase64, encodeBase64 } from '../encoding/base64';
import type { PeriodicCell, Periodicity } from '../geometry/cell';
import { readMatrix, type Matrix3 } from '../geometry/matrix';
import type { Dataset } from '../structure/dataset';

export interface TrajectoryMetadata {
  readonly frameCount: number;
  readonly framesPerChunk: number;
  /** The element of each atom, in the order of the project's sites as imported. */
  readonly elements: readonly string[];
  /** Null where the frames have no cell. */
  readonly periodicity: Periodicity | null;
}

export interface TrajectoryFrame {
  /** Cartesian x, y, z in Å, as the file gives them: not wrapped into the cell. */
  readonly positions: Float64Array;
  readonly cell: PeriodicCell | null;
}

const CELL_VALUE_COUNT = 9;
/** 750 kB, which is 1 MB as base64. */
const VALUES_PER_CHUNK = 187_500;

function countFrameValues(atomCount: number): number {
  return CELL_VALUE_COUNT + 3 * atomCount;
}

/** Encodes frames as they are read, so that only one chunk is ever held as numbers. */
export class TrajectoryEncoder {
  frameCount = 0;
  private readonly frameLength: number;
  private readonly framesPerChunk: number;
  private readonly chunks: string[] = [];
  private readonly buffer: Float32Array;
  private bufferLength = 0;

  constructor(
    private readonly elements: readonly string[],
    private readonly periodicity: Periodicity | null,
  ) {
    this.frameLength = countFrameValues(elements.length);
    this.framesPerChunk = Math.max(1, Math.floor(VALUES_PER_CHUNK / this.frameLength));
    this.buffer = new Float32Array(this.framesPerChunk * this.frameLength);
  }

  addFrame(positions: ArrayLike<number>, vectors: Matrix3 | null): void {
    vectors?.forEach((vector, axis) => this.buffer.set(vector, this.bufferLength + 3 * axis));
    this.buffer.set(positions, this.bufferLength + CELL_VALUE_COUNT);
    this.bufferLength += this.frameLength;
    this.frameCount++;
    if (this.bufferLength === this.buffer.length) this.flushBuffer();
  }

  buildDataset(): Dataset<TrajectoryMetadata> {
    if (this.bufferLength > 0) this.flushBuffer();
    const { frameCount, framesPerChunk, elements, periodicity, chunks } = this;
    return { kind: 'trajectory', metadata: { frameCount, framesPerChunk, elements, periodicity }, chunks };
  }

  private flushBuffer(): void {
    this.chunks.push(encodeBase64(this.buffer.subarray(0, this.bufferLength)));
    this.bufferLength = 0;
  }
}

export function isTrajectory(dataset: Dataset | undefined): dataset is Dataset<TrajectoryMetadata> {
  return dataset?.kind === 'trajectory';
}

export function getChunkIndex(metadata: TrajectoryMetadata, frameIndex: number): number {
  return Math.floor(frameIndex / metadata.framesPerChunk);
}

/** `chunk` is the one at `getChunkIndex(metadata, frameIndex)`. The cost depends only on the atom count. */
export function decodeFrame(metadata: TrajectoryMetadata, chunk: string, frameIndex: number): TrajectoryFrame {
  const byteCount = Float32Array.BYTES_PER_ELEMENT * countFrameValues(metadata.elements.length);
  const characterCount = (4 * byteCount) / 3;
  const start = (frameIndex % metadata.framesPerChunk) * characterCount;
  const values = new Float32Array(decodeBase64(chunk.slice(start, start + characterCount)));

  return {
    positions: new Float64Array(values.subarray(CELL_VALUE_COUNT)),
    cell: metadata.periodicity && { vectors: readMatrix(values), periodicity: metadata.periodicity },
  };
}

/** Growable typed arrays that the instances of a scene are written to. */
import type { Vector3 } from '../geometry/vector';
import { SEGMENT_LAYOUT, TRIANGLE_LAYOUT } from './types';

interface ArrayConstructorOf<Values> {
  new (length: number): Values;
  new (buffer: ArrayBuffer, byteOffset: number, length: number): Values;
}

export class InstanceBuffer<Values extends Float32Array | Float64Array> {
  values: Values;
  count = 0;
  private view: Values | null = null;

  constructor(
    private readonly ArrayType: ArrayConstructorOf<Values>,
    readonly stride: number,
    private capacity = 64,
  ) {
    this.values = new ArrayType(stride * capacity);
  }

  /** Adds `count` instances and returns the index of their first value. It may replace `values`. */
  append(count: number): number {
    const start = this.count * this.stride;
    this.count += count;
    if (this.count > this.capacity) {
      this.capacity = 2 * this.count;
      const values = new this.ArrayType(this.stride * this.capacity);
      values.set(this.values);
      this.values = values;
    }
    return start;
  }

  /** Appends instances `start` to `end` − 1 of `source`. */
  copyFrom(source: InstanceBuffer<Values>, start: number, end: number): void {
    if (start === end) return;
    const index = this.append(end - start);
    this.values.set(source.createView(start, end), index);
  }

  /** Returns the same array until more is appended, so that the viewport can skip the upload. */
  getValues(): Values {
    if (this.view?.length !== this.count * this.stride) this.view = this.createView(0, this.count);
    return this.view;
  }

  /** Hermes's `subarray` first allocates and clears an array of the same size. */
  private createView(start: number, end: number): Values {
    const { buffer, BYTES_PER_ELEMENT } = this.values;
    return new this.ArrayType(
      buffer as ArrayBuffer,
      start * this.stride * BYTES_PER_ELEMENT,
      (end - start) * this.stride,
    );
  }
}

export function createSegmentBuffer(capacity?: number): InstanceBuffer<Float32Array> {
  return new InstanceBuffer<Float32Array>(Float32Array, SEGMENT_LAYOUT.stride, capacity);
}

export function createTriangleBuffer(capacity?: number): InstanceBuffer<Float32Array> {
  return new InstanceBuffer<Float32Array>(Float32Array, TRIANGLE_LAYOUT.stride, capacity);
}

/** Appends a segment of one color. */
export function appendSegment(
  buffer: InstanceBuffer<Float32Array>,
  start: Vector3,
  end: Vector3,
  color: number,
  size: number,
  order = 1,
): void {
  const index = buffer.append(1);
  buffer.values.set([start[0], start[1], start[2], color, end[0], end[1], end[2], color, size, 0.5, order], index);
}

export function appendOutline(
  buffer: InstanceBuffer<Float32Array>,
  vertices: readonly Vector3[],
  color: number,
  size: number,
): void {
  vertices.forEach((vertex, index) => {
    appendSegment(buffer, vertex, vertices[(index + 1) % vertices.length], color, size);
  });
}

/** Appends a convex polygon as a fan of triangles. */
export function appendPolygon(
  buffer: InstanceBuffer<Float32Array>,
  vertices: readonly Vector3[],
  color: number,
  opacity: number,
): void {
  for (let corner = 2; corner < vertices.length; corner++) {
    const index = buffer.append(1);
    buffer.values.set([...vertices[0], color, ...vertices[corner - 1], opacity, ...vertices[corner]], index);
  }
}

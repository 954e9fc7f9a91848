import {
  BufferGeometry,
  DataTexture,
  FloatType,
  RGBAFormat,
  Uniform,
  type InstancedBufferGeometry,
  type Mesh,
  type RawShaderMaterial,
} from 'three';

import { BATCH_SIZE, FLOATS_PER_TEXEL, INSTANCE_TEXTURE_WIDTH, type InstanceLayout } from '../shaders/instance';
import { concatenateArrays, createBatchGeometry, type Shape } from './geometry';

export type PassMesh = Mesh<BufferGeometry, RawShaderMaterial>;

/** Data on the GPU and the passes that draw it. A layer without sources is not drawn and compiles no shader. */
export abstract class Layer<Source> {
  readonly uniforms: Record<string, Uniform> = {};
  private sources: readonly Source[] = [];
  private readonly passes: PassMesh[] = [];

  addPass(pass: PassMesh): void {
    pass.visible = false;
    this.passes.push(pass);
  }

  /** Uploads everything again when a source has changed, since expo-gl cannot update part of a buffer. */
  setSources(sources: readonly Source[]): void {
    if (sources.length === this.sources.length && sources.every((item, index) => item === this.sources[index])) return;
    this.sources = sources;
    this.release();
    const geometry = sources.length > 0 ? this.upload(sources) : null;
    for (const pass of this.passes) {
      pass.visible = geometry !== null;
      if (geometry) pass.geometry = geometry;
    }
  }

  dispose(): void {
    this.setSources([]);
    for (const pass of this.passes) {
      pass.geometry.dispose();
      pass.material.dispose();
    }
  }

  /** Returns the geometry that draws `sources`. */
  protected abstract upload(sources: readonly Source[]): BufferGeometry;

  protected abstract release(): void;
}

/** A layer of ordinary triangles. */
export class MeshLayer<Source> extends Layer<Source> {
  private geometry = new BufferGeometry();

  constructor(private readonly createGeometry: (sources: readonly Source[]) => BufferGeometry) {
    super();
  }

  protected upload(sources: readonly Source[]): BufferGeometry {
    this.geometry = this.createGeometry(sources);
    return this.geometry;
  }

  protected release(): void {
    this.geometry.dispose();
  }
}

/** A layer that repeats a shape for each instance in interleaved arrays (see shaders/instance.ts). */
export class InstanceLayer extends Layer<Float32Array> {
  override readonly uniforms = { uInstances: new Uniform<DataTexture | null>(null), uInstanceCount: new Uniform(0) };
  private readonly geometry: InstancedBufferGeometry;

  /** Each instance gets `copyCount` copies of `shape`, such as the strands of a bond. */
  constructor(
    private readonly layout: InstanceLayout,
    private readonly shape: Shape,
    copyCount = 1,
  ) {
    super();
    this.geometry = createBatchGeometry(shape, copyCount);
  }

  /** Draws only the first `copyCount` copies. */
  limitCopies(copyCount: number): void {
    this.geometry.setDrawRange(0, copyCount * BATCH_SIZE * this.shape.indices.length);
  }

  protected upload(arrays: readonly Float32Array[]): BufferGeometry {
    const length = arrays.reduce((sum, array) => sum + array.length, 0);
    const rowLength = INSTANCE_TEXTURE_WIDTH * FLOATS_PER_TEXEL;
    const rowCount = Math.ceil(length / rowLength);
    const values = concatenateArrays(arrays, rowCount * rowLength);
    const texture = new DataTexture(values, INSTANCE_TEXTURE_WIDTH, rowCount, RGBAFormat, FloatType);
    texture.needsUpdate = true;
    this.uniforms.uInstances.value = texture;
    this.uniforms.uInstanceCount.value = length / this.layout.stride;
    this.geometry.instanceCount = Math.ceil(length / this.layout.stride / BATCH_SIZE);
    return this.geometry;
  }

  protected release(): void {
    this.uniforms.uInstances.value?.dispose();
    this.uniforms.uInstances.value = null;
  }
}

import { BufferGeometry, type Mesh, type RawShaderMaterial } from 'three';

export type PassMesh = Mesh<BufferGeometry, RawShaderMaterial>;

/** One geometry and the passes that draw it. A layer without sources is not drawn and compiles no shader. */
export class Layer<Source> {
  private sources: readonly Source[] = [];
  private geometry = new BufferGeometry();
  private readonly passes: PassMesh[] = [];

  constructor(private readonly createGeometry: (sources: readonly Source[]) => BufferGeometry) {}

  addPass(pass: PassMesh): void {
    pass.visible = false;
    this.passes.push(pass);
  }

  /** Replaces the whole geometry when a source has changed, since expo-gl cannot update part of a buffer. */
  setSources(sources: readonly Source[]): void {
    if (sources.length === this.sources.length && sources.every((item, index) => item === this.sources[index])) return;
    this.sources = sources;
    this.geometry.dispose();
    this.geometry = sources.length > 0 ? this.createGeometry(sources) : new BufferGeometry();
    for (const pass of this.passes) {
      pass.geometry = this.geometry;
      pass.visible = sources.length > 0;
    }
  }

  dispose(): void {
    this.setSources([]);
    this.passes.forEach((pass) => pass.material.dispose());
  }
}

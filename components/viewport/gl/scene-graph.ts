import { DoubleSide, GLSL3, Group, Mesh, RawShaderMaterial, Uniform, type ShaderMaterialParameters } from 'three';
import {
  ATOM_LAYOUT,
  RING_LAYOUT,
  SEGMENT_LAYOUT,
  TRIANGLE_LAYOUT,
  type SceneBounds,
  type SceneLabel,
} from '../../../src/utils/scene/types';
import { BACKGROUND_SHADER } from '../shaders/background';
import type { ShaderSource } from '../shaders/common';
import { LABEL_SHADER } from '../shaders/label';
import { RING_QUAD_COUNT, RING_SHADER } from '../shaders/ring';
import { CYLINDER_SHADER, LINE_SHADER, MAX_STRAND_COUNT } from '../shaders/segment';
import { SHADOW_DISK_COUNT, SHADOW_SHADER } from '../shaders/shadow';
import { SPHERE_SHADER } from '../shaders/sphere';
import { FACE_SHADER, SURFACE_SHADER, TRANSLUCENT_PASS } from '../shaders/translucent';
import type { SurfaceMesh, ViewportContent } from '../types';
import { createShapeGeometry, createSurfaceGeometry, QUAD, TRIANGLE, type Shape } from './geometry';
import { GLYPH_LAYOUT, LABEL_KIND } from './label-layout';
import { buildGlyphInstances, createFontAtlas, listSiteLabels, type Glyph } from './labels';
import { InstanceLayer, MeshLayer, type Layer, type PassMesh } from './layer';
import { SharedUniforms, type FrameView } from './uniforms';

const HIDDEN_RING_OPACITY = 0.45;
/** More rings than this would cover the picture if the hidden ones showed through. */
const MAX_HIDDEN_RING_COUNT = 64;
/** With more atoms, shadows cost the most and show the least. */
const MAX_SHADOW_COUNT = 12_000;
/** With more edges, the hidden ones are only noise behind the nearest polyhedra. */
const MAX_HIDDEN_EDGE_COUNT = 10_000;
/** Depth range for surfaces beyond the atoms. Parts outside it are still drawn, at the nearest or farthest depth. */
const SURFACE_MARGIN_ANGSTROM = 5;

const OUTLINE_PASS: ShaderMaterialParameters = { defines: { OUTLINE_PASS: true }, depthWrite: false };
const ALL_LAYERS_PASS: ShaderMaterialParameters = {
  uniforms: { uPass: new Uniform(TRANSLUCENT_PASS.allLayers) },
  depthWrite: false,
};
const NEAREST_LAYER_PASS: ShaderMaterialParameters = {
  uniforms: { uPass: new Uniform(TRANSLUCENT_PASS.nearestLayer) },
};
const NEAREST_DEPTH_PASS: ShaderMaterialParameters = { ...NEAREST_LAYER_PASS, colorWrite: false };

function listNonEmpty<T extends ArrayLike<unknown>>(...arrays: (T | undefined)[]): T[] {
  return arrays.filter((array): array is T => array !== undefined && array.length > 0);
}

/** The three.js objects of a viewport: one mesh for each pass, whatever the size of the structure. */
export class SceneGraph {
  readonly root = new Group();
  readonly uniforms = new SharedUniforms();
  private bounds: SceneBounds | null = null;
  private readonly glyphCache = new WeakMap<readonly SceneLabel[], Float32Array>();
  private readonly glyphsByText = new Map<string, Glyph[]>();
  private readonly hiddenLinePass: PassMesh;
  private readonly frontLinePass: PassMesh;
  private readonly layers = {
    background: new MeshLayer<Shape>(([shape]) => createShapeGeometry(shape)),
    spheres: new InstanceLayer(ATOM_LAYOUT, QUAD),
    cylinders: new InstanceLayer(SEGMENT_LAYOUT, QUAD, MAX_STRAND_COUNT),
    shadows: new InstanceLayer(ATOM_LAYOUT, QUAD, SHADOW_DISK_COUNT),
    lines: new InstanceLayer(SEGMENT_LAYOUT, QUAD, MAX_STRAND_COUNT),
    faces: new InstanceLayer(TRIANGLE_LAYOUT, TRIANGLE),
    surfaces: new MeshLayer<SurfaceMesh>(createSurfaceGeometry),
    rings: new InstanceLayer(RING_LAYOUT, QUAD, RING_QUAD_COUNT),
    labels: new InstanceLayer(GLYPH_LAYOUT, QUAD),
  };

  constructor() {
    const { background, spheres, cylinders, shadows, lines, faces, surfaces, rings, labels } = this.layers;
    this.addPass(spheres, SPHERE_SHADER);
    this.addPass(cylinders, CYLINDER_SHADER);
    this.addPass(shadows, SHADOW_SHADER, { depthWrite: false });
    // The background fills what the atoms and bonds left, which erases the shadows that fell on nothing.
    this.addPass(background, BACKGROUND_SHADER);
    // Lines are drawn before the translucent layers, to show through them, and again after, to be crisp in front.
    this.hiddenLinePass = this.addPass(lines, LINE_SHADER, { depthWrite: false });
    this.addPass(faces, FACE_SHADER, ALL_LAYERS_PASS);
    this.addPass(surfaces, SURFACE_SHADER, ALL_LAYERS_PASS);
    this.addPass(faces, FACE_SHADER, NEAREST_DEPTH_PASS);
    this.addPass(faces, FACE_SHADER, NEAREST_LAYER_PASS);
    this.addPass(surfaces, SURFACE_SHADER, NEAREST_DEPTH_PASS);
    this.addPass(surfaces, SURFACE_SHADER, NEAREST_LAYER_PASS);
    this.frontLinePass = this.addPass(lines, LINE_SHADER);
    this.addPass(spheres, SPHERE_SHADER, OUTLINE_PASS);
    this.addPass(cylinders, CYLINDER_SHADER, OUTLINE_PASS);
    this.addPass(rings, RING_SHADER, { depthWrite: false });
    this.addPass(labels, LABEL_SHADER, { depthWrite: false });
  }

  setContent({ scene, highlight, meshes = [], siteBadges }: ViewportContent): void {
    const { layers } = this;
    const { values } = this.uniforms;
    const lines = listNonEmpty(scene.bondLines, scene.polyhedronEdges, scene.guideLines, highlight?.lines);
    const hasPolyhedra = scene.polyhedronFaces.length > 0;
    const hasShadows = !hasPolyhedra && scene.atoms.length <= MAX_SHADOW_COUNT * ATOM_LAYOUT.stride;
    const surfaces = meshes.filter((mesh) => mesh.indices.length > 0);
    const glyphs = listNonEmpty(
      this.getGlyphs(scene.atomLabels, LABEL_KIND.atom),
      this.getGlyphs(scene.guideLabels, LABEL_KIND.guide),
      siteBadges?.size ? buildGlyphInstances(listSiteLabels(scene, siteBadges), LABEL_KIND.badge) : undefined,
    );

    layers.background.setSources([QUAD]);
    layers.spheres.setSources(listNonEmpty(scene.atoms));
    layers.cylinders.setSources(listNonEmpty(scene.bonds, highlight?.bonds));
    layers.shadows.setSources(hasShadows ? listNonEmpty(scene.atoms) : []);
    layers.lines.setSources(lines);
    layers.faces.setSources(listNonEmpty(scene.polyhedronFaces, scene.guideFaces));
    layers.surfaces.setSources(surfaces);
    layers.rings.setSources(listNonEmpty(highlight?.rings));
    layers.labels.setSources(glyphs);
    const strandCount = scene.hasMultipleBonds ? MAX_STRAND_COUNT : 1;
    layers.cylinders.limitCopies(strandCount);
    layers.lines.limitCopies(scene.bondLines.length > 0 ? strandCount : 1);
    this.hiddenLinePass.visible =
      lines.length > 0 &&
      (hasPolyhedra || surfaces.length > 0) &&
      scene.polyhedronEdges.length <= MAX_HIDDEN_EDGE_COUNT * SEGMENT_LAYOUT.stride;
    // The soft edge of a line that writes depth cuts into the lines behind it, which only a wireframe gains from.
    this.frontLinePass.material.depthWrite = scene.bondLines.length > 0;

    const ringCount = (highlight?.rings.length ?? 0) / RING_LAYOUT.stride;
    values.uHiddenRingOpacity.value = ringCount <= MAX_HIDDEN_RING_COUNT ? HIDDEN_RING_OPACITY : 0;
    values.uPolyhedronFaceCount.value = scene.polyhedronFaces.length / TRIANGLE_LAYOUT.stride;
    if (glyphs.length > 0) values.uFontAtlas.value ??= createFontAtlas();
    this.bounds = {
      ...scene.bounds,
      radius: scene.bounds.radius + (surfaces.length > 0 ? SURFACE_MARGIN_ANGSTROM : 0),
    };
  }

  /** All the work of a frame besides its draw calls. */
  setView(view: FrameView): void {
    if (this.bounds) this.uniforms.setView(view, this.bounds);
  }

  dispose(): void {
    Object.values(this.layers).forEach((layer) => layer.dispose());
    this.uniforms.values.uFontAtlas.value?.dispose();
  }

  private getGlyphs(labels: readonly SceneLabel[], kind: number): Float32Array {
    const glyphs = this.glyphCache.get(labels) ?? buildGlyphInstances(labels, kind, this.glyphsByText);
    this.glyphCache.set(labels, glyphs);
    return glyphs;
  }

  /** Passes are drawn in the order in which they are added. */
  private addPass<Source>(
    layer: Layer<Source>,
    shader: ShaderSource,
    options: ShaderMaterialParameters = {},
  ): PassMesh {
    const material = new RawShaderMaterial({
      ...shader,
      ...options,
      uniforms: { ...this.uniforms.values, ...layer.uniforms, ...options.uniforms },
      glslVersion: GLSL3,
      side: DoubleSide,
      transparent: true,
      premultipliedAlpha: true,
    });
    const pass: PassMesh = new Mesh(undefined, material);
    pass.frustumCulled = false;
    pass.matrixAutoUpdate = false;
    pass.renderOrder = this.root.children.length;
    this.root.add(pass);
    layer.addPass(pass);
    return pass;
  }
}

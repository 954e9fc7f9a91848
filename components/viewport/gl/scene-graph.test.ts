import { createPerovskite } from '../../../benchmarks/scene-structures';
import { buildScene } from '../../../src/utils/scene/build-scene';
import { DEFAULT_DISPLAY_SETTINGS, DISPLAY_MODES } from '../../../src/utils/scene/display-settings';
import { buildHighlight } from '../../../src/utils/scene/highlight';
import { ATOM_LAYOUT, RING_LAYOUT, SEGMENT_LAYOUT, TRIANGLE_LAYOUT } from '../../../src/utils/scene/types';
import { FLOATS_PER_TEXEL, INSTANCE_TEXTURE_WIDTH } from '../shaders/instance';
import { GLYPH_LAYOUT } from './label-layout';
import { SceneGraph } from './scene-graph';

const MAX_DRAW_CALL_COUNT = 12;
const EVERY_OVERLAY = { labels: 'site', showGrid: true, showRegions: true };
const LOBE = {
  positions: new Float32Array([0, 0, 0, 1, 0, 0, 0, 1, 0]),
  normals: new Float32Array([0, 0, 1, 0, 0, 1, 0, 0, 1]),
  indices: new Uint32Array([0, 1, 2]),
  color: '#3D8BFF',
};

function createContent(display = {}, repeatCount = 1, siteIds = [0]) {
  const structure = createPerovskite([repeatCount, repeatCount, repeatCount]);
  const scene = buildScene(structure, { ...DEFAULT_DISPLAY_SETTINGS, ...display }, 'dark');
  return { scene, highlight: buildHighlight(scene, { siteIds, bonds: [], planeIds: [] }) };
}

function getInstanceTexture(pass) {
  return pass.material.uniforms.uInstances?.value;
}

function listPasses(content, graph = new SceneGraph()) {
  graph.setContent(content);
  return graph.root.children.filter((pass) => pass.visible);
}

test.each(DISPLAY_MODES.flatMap((mode) => [true, false].map((showPolyhedra) => ({ mode, showPolyhedra }))))(
  '%j with every overlay and a selection takes at most 12 draw calls',
  (display) => {
    expect(listPasses(createContent({ ...EVERY_OVERLAY, ...display })).length).toBeLessThanOrEqual(MAX_DRAW_CALL_COUNT);
  },
);

test('a labelled structure with lobes takes at most 12 draw calls', () => {
  const { scene } = createContent({ labels: 'element', showPolyhedra: false });
  expect(listPasses({ scene, meshes: [LOBE, LOBE, LOBE] }).length).toBeLessThanOrEqual(MAX_DRAW_CALL_COUNT);
});

test('1,080 sites take as many draw calls as 5', () => {
  expect(listPasses(createContent({}, 6))).toHaveLength(listPasses(createContent({}, 1)).length);
});

test('selecting an atom uploads only its rings', () => {
  const graph = new SceneGraph();
  const { scene, highlight } = createContent();
  const textures = new Set(listPasses({ scene }, graph).map(getInstanceTexture));
  const newTextures = listPasses({ scene, highlight }, graph)
    .map(getInstanceTexture)
    .filter((texture) => !textures.has(texture));
  expect(newTextures.map(({ image }) => image.data.slice(0, highlight.rings.length))).toEqual([highlight.rings]);
});

test('replaced instances are released', () => {
  const graph = new SceneGraph();
  const onDispose = jest.fn();
  getInstanceTexture(listPasses(createContent(), graph)[0]).addEventListener('dispose', onDispose);
  graph.setContent(createContent({ mode: 'spaceFill' }));
  expect(onDispose).toHaveBeenCalledTimes(1);
});

test.each([ATOM_LAYOUT, SEGMENT_LAYOUT, TRIANGLE_LAYOUT, RING_LAYOUT, GLYPH_LAYOUT])(
  'a row of the instance texture holds whole instances of stride $stride',
  ({ stride }) => {
    expect([stride % FLOATS_PER_TEXEL, (INSTANCE_TEXTURE_WIDTH * FLOATS_PER_TEXEL) % stride]).toEqual([0, 0]);
  },
);

test('the triangles of a second mesh refer to its own vertices', () => {
  const passes = listPasses({ scene: createContent().scene, meshes: [LOBE, { ...LOBE, color: '#FF8A3D' }] });
  const { index, attributes } = passes.find((pass) => pass.geometry.attributes.normal).geometry;
  expect([...index.array].map((vertex) => attributes.color.array[vertex])).toEqual([
    ...Array(3).fill(0x3d8bff),
    ...Array(3).fill(0xff8a3d),
  ]);
});

test('shader sources are ASCII, which is all that some mobile compilers accept', () => {
  for (const { material } of new SceneGraph().root.children) {
    expect(material.vertexShader + material.fragmentShader).toMatch(/^[\n -~]+$/);
  }
});

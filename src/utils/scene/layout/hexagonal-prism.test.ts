import { ALUMINUM, QUARTZ } from '../../../../tests/support/crystals';
import { createPresetDraft } from '../../../../tests/support/presets';
import { createScene, readAtoms } from '../../../../tests/support/scene-instances';
import { buildSupercell } from '../../structure/edits/supercell';
import { createDisplaySettings } from '../display-settings';

const createPreset = (label) => createPresetDraft(label).structure;

/** The number of drawn atoms at each height, from the bottom. */
function countLayerAtoms(structure, changes = {}) {
  const scene = createScene(structure, { showPrism: true, showPolyhedra: false, ...changes });
  const heights = readAtoms(scene).map(({ center }) => Math.round(100 * center[2]));
  const layers = [...new Set(heights)].sort((first, second) => first - second);
  return layers.map((layer) => heights.filter((height) => height === layer).length);
}

test('HCP is drawn as layers of 7, 3 and 7 atoms', () => {
  expect(countLayerAtoms(createPreset('HCP'))).toEqual([7, 3, 7]);
});

test('a cell with γ = 60° gives the same prism', () => {
  const crystal = createPreset('HCP');
  const [a, b, c] = crystal.lattice.vectors;
  const lattice = { ...crystal.lattice, vectors: [a, a.map((value, axis) => value + b[axis]), c] };
  const sites = crystal.sites.map(({ position: [x, y, z], ...site }) => ({
    ...site,
    position: [(x - y + 1) % 1, y, z],
  }));
  expect(countLayerAtoms({ ...crystal, lattice, sites })).toEqual([7, 3, 7]);
});

test('a sheet is not repeated across its vacuum', () => {
  expect(countLayerAtoms(createPreset('Graphene'))).toHaveLength(1);
});

test('without periodic images only the sites are drawn', () => {
  expect(countLayerAtoms(createPreset('HCP'), { showImages: false })).toEqual([1, 1]);
});

test('a supercell is drawn without the prism', () => {
  expect(countLayerAtoms(buildSupercell(createPreset('HCP'), [2, 2, 1]))).toEqual([4, 4]);
});

test.each(['HCP', 'Wurtzite', 'Graphite', 'Graphene', 'h-BN', 'MoS₂'])('%s opens with the prism', (label) => {
  expect(createDisplaySettings(createPreset(label)).showPrism).toBe(true);
});

test('cubic and larger hexagonal cells open without the prism', () => {
  expect([ALUMINUM, QUARTZ].map((crystal) => createDisplaySettings(crystal).showPrism)).toEqual([false, false]);
});

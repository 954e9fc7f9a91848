import fc from 'fast-check';

import { DRY_ICE, FLUORITE, TRIPHYLITE } from '../../../tests/support/bonding-structures';
import { ALUMINUM, PEROVSKITE, QUARTZ, ROCK_SALT, SILICON, WATER } from '../../../tests/support/crystals';
import { createPatch, editSequences } from '../../../tests/support/edit-sequences';
import { readAtoms, readBonds, readEdges, readFaces } from '../../../tests/support/scene-instances';
import { getBondKey } from '../structure/bonding/bond-key';
import { deleteSites, moveAtoms } from '../structure/edits/change-sites';
import { buildSupercell } from '../structure/edits/supercell';
import { applyPatch } from '../structure/patch';
import { getMainElement } from '../structure/structure';
import { buildScene, SceneBuilder } from './build-scene';
import { DEFAULT_DISPLAY_SETTINGS, DISPLAY_MODES } from './display-settings';
import { readBondReference } from './references';

const structures = fc.constantFrom(
  ...[ALUMINUM, PEROVSKITE, DRY_ICE].map((crystal) => buildSupercell(crystal, [3, 2, 2])),
  ...[ALUMINUM, PEROVSKITE, QUARTZ, SILICON, TRIPHYLITE, FLUORITE, ROCK_SALT, DRY_ICE, WATER],
);

const displays = fc
  .record({ mode: fc.constantFrom(...DISPLAY_MODES), showImages: fc.boolean(), showPolyhedra: fc.boolean() })
  .map((changes) => ({ ...DEFAULT_DISPLAY_SETTINGS, labels: 'site', ...changes }));

/** The offset keeps the exact coordinates of symmetric structures away from the rounding boundary. */
const formatValues = (...values) =>
  values
    .flat()
    .map((value) => Math.round(100 * value + 0.123) + 0)
    .join();

/** Leaves out the order of instances and the occlusion, which an update may keep. */
function describeScene(scene) {
  return {
    atoms: readAtoms(scene)
      .map((atom) => formatValues(atom.siteId, atom.imageOffset, atom.center, atom.radius, atom.color))
      .sort(),
    bonds: readBonds(scene)
      .map(
        (bond, index) =>
          getBondKey(readBondReference(scene, index)) +
          formatValues(bond.start, bond.end, bond.size, bond.order, bond.endColor),
      )
      .sort(),
    corners: [
      ...new Set(
        readEdges(scene).flatMap((edge) => [edge.start, edge.end].map((point) => formatValues(point, edge.startColor))),
      ),
    ].sort(),
    hasFaces: readFaces(scene).length > 0,
    labels: scene.atomLabels.map((label) => `${label.text} ${formatValues(label.position, label.radius)}`).sort(),
    legend: scene.legend,
    bonding: scene.bonding,
  };
}

test('after any edits and their undoing, the updated scene equals a rebuilt one', () => {
  const property = fc.property(structures, displays, editSequences, (initialStructure, display, edits) => {
    const builder = new SceneBuilder();
    const inverses = [];
    let structure = initialStructure;
    const applyAndCompare = (patch) => {
      const result = applyPatch(structure, patch);
      structure = result.structure;
      expect(describeScene(builder.update(structure, display, 'dark'))).toEqual(
        describeScene(buildScene(structure, display, 'dark')),
      );
      return result.inverse;
    };
    applyAndCompare({});
    for (const edit of edits.filter(([name]) => name !== 'changeSpaceGroup')) {
      const patch = createPatch(structure, edit);
      if (patch) inverses.unshift(applyAndCompare(patch));
    }
    inverses.forEach(applyAndCompare);
  });
  fc.assert(property, { seed: 4, numRuns: 50 });
});

test('switching a pair updates the scene as a rebuild would', () => {
  const builder = new SceneBuilder();
  const display = { ...DEFAULT_DISPLAY_SETTINGS, bondPairs: { 'O-Ti': false, 'Sr-Ti': true } };
  builder.update(PEROVSKITE, DEFAULT_DISPLAY_SETTINGS, 'dark');
  expect(describeScene(builder.update(PEROVSKITE, display, 'dark'))).toEqual(
    describeScene(buildScene(PEROVSKITE, display, 'dark')),
  );
});

test('metals that lose their last anion bond to each other, as in a rebuild', () => {
  const builder = new SceneBuilder();
  builder.update(ROCK_SALT, DEFAULT_DISPLAY_SETTINGS, 'dark');
  const chlorineIds = ROCK_SALT.sites.filter((site) => getMainElement(site) === 'Cl').map((site) => site.id);
  const { structure } = applyPatch(ROCK_SALT, deleteSites(ROCK_SALT, chlorineIds));
  const scene = builder.update(structure, DEFAULT_DISPLAY_SETTINGS, 'dark');
  expect(scene.bonding.pairs).toMatchObject([{ key: 'Na-Na', bondCount: 24 }]);
  expect(describeScene(scene)).toEqual(describeScene(buildScene(structure, DEFAULT_DISPLAY_SETTINGS, 'dark')));
});

test('an edit leaves the buffers of the previous scene unchanged', () => {
  const builder = new SceneBuilder();
  const scene = builder.update(PEROVSKITE, DEFAULT_DISPLAY_SETTINGS, 'dark');
  const expected = describeScene(scene);
  const patch = moveAtoms(PEROVSKITE, [{ siteId: 2, imageOffset: [0, 0, 0] }], [1, 1, 1]);
  builder.update(applyPatch(PEROVSKITE, patch).structure, DEFAULT_DISPLAY_SETTINGS, 'dark');
  expect(describeScene(scene)).toEqual(expected);
});

test('switching the grid keeps the identity of the atom and bond buffers', () => {
  const builder = new SceneBuilder();
  const scene = builder.update(PEROVSKITE, DEFAULT_DISPLAY_SETTINGS, 'dark');
  const nextScene = builder.update(PEROVSKITE, { ...DEFAULT_DISPLAY_SETTINGS, showGrid: true }, 'dark');
  expect(nextScene.atoms).toBe(scene.atoms);
  expect(nextScene.bonds).toBe(scene.bonds);
});

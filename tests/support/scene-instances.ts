// Reads the buffers of a scene back into objects.
import { buildScene } from '../../src/utils/scene/build-scene';
import { DEFAULT_DISPLAY_SETTINGS } from '../../src/utils/scene/display-settings';
import { getBondSegments, readAtomReference } from '../../src/utils/scene/references';
import { ATOM_LAYOUT, SEGMENT_LAYOUT, TRIANGLE_LAYOUT } from '../../src/utils/scene/types';

const POINT_FIELDS = ['center', 'start', 'end', 'first', 'second', 'third'];

export function createScene(structure, changes = {}, colorScheme = 'dark') {
  return buildScene(structure, { ...DEFAULT_DISPLAY_SETTINGS, ...changes }, colorScheme);
}

export function readInstances(values, { stride, ...offsets }) {
  return Array.from({ length: values.length / stride }, (_, index) => {
    const instance = [...values.subarray(index * stride, (index + 1) * stride)];
    const readField = (name, offset) =>
      POINT_FIELDS.includes(name) ? instance.slice(offset, offset + 3) : instance[offset];
    return Object.fromEntries(Object.entries(offsets).map(([name, offset]) => [name, readField(name, offset)]));
  });
}

export function readAtoms(scene) {
  return readInstances(scene.atoms, ATOM_LAYOUT).map((atom, index) => ({
    ...atom,
    ...readAtomReference(scene, index),
  }));
}

export const readBonds = (scene) => readInstances(getBondSegments(scene), SEGMENT_LAYOUT);
export const readFaces = (scene) => readInstances(scene.polyhedronFaces, TRIANGLE_LAYOUT);
export const readEdges = (scene) => readInstances(scene.polyhedronEdges, SEGMENT_LAYOUT);
export const readGuideLines = (scene) => readInstances(scene.guideLines, SEGMENT_LAYOUT);

export function listCenterElements(scene) {
  return scene.bonding.centers.filter((center) => center.isActive).map((center) => center.element);
}

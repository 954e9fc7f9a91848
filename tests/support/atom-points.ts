import { projectPoint, type Camera, type ScreenPoint } from '../../src/utils/camera/camera';
import { pickAtom } from '../../src/utils/scene/picking';
import { ATOM_LAYOUT, ATOM_REFERENCE_LAYOUT, type Scene } from '../../src/utils/scene/types';

export interface ViewportState {
  scene: Scene;
  camera: Camera;
  frame: { x: number; y: number; width: number; height: number };
}

/** Every drawn atom with its position in the view, nearest first. */
export function listAtomPoints({ scene, camera }: ViewportState) {
  return Array.from({ length: scene.atoms.length / ATOM_LAYOUT.stride }, (_, index) => ({
    siteId: scene.atomReferences[index * ATOM_REFERENCE_LAYOUT.stride + ATOM_REFERENCE_LAYOUT.siteId],
    ...projectPoint(camera, [...scene.atoms.subarray(index * ATOM_LAYOUT.stride).slice(0, 3)]),
  })).sort((first, second) => second.depth - first.depth);
}

/** The center of the nearest image of a site that no other atom hides. */
export function findAtomPoint(state: ViewportState, siteId: number): ScreenPoint {
  const point = listAtomPoints(state).find(
    (atom) => atom.siteId === siteId && pickAtom(state.scene, state.camera, atom)?.siteId === siteId,
  );
  if (!point) throw new Error(`site ${siteId} has no visible image`);
  return { x: point.x, y: point.y };
}

/** A point along the top of the uncovered area where a tap hits no atom. */
export function findEmptyPoint({ scene, camera, frame }: ViewportState): ScreenPoint {
  for (let y = frame.y + 20; y < frame.y + frame.height / 2; y += 10) {
    for (let x = frame.x + 20; x < frame.x + frame.width - 70; x += 10) {
      if (!pickAtom(scene, camera, { x, y })) return { x, y };
    }
  }
  throw new Error('atoms cover the upper half of the view');
}

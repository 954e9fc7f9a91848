/** What a one-finger drag in the viewport does with the Box and Drag tools. */
import { createRectangle, unprojectPoint, type ScreenPoint } from '../src/utils/camera/camera';
import type { ToolDrag } from '../src/utils/camera/touch-interpreter';
import { subtractVectors, ZERO_VECTOR, type Vector3 } from '../src/utils/geometry/vector';
import { findAtomsInRectangle, findBondsInRectangle } from '../src/utils/scene/box-selection';
import { pickAtom } from '../src/utils/scene/picking';
import { isSlowToUpdate } from '../src/utils/scene/slow-drawing';
import { moveAtoms } from '../src/utils/structure/edits/change-sites';
import { findNearestAtom, getSiteName } from '../src/utils/structure/measurements';
import { applyPatch } from '../src/utils/structure/patch';
import {
  addAtomsToSelection,
  addBondsToSelection,
  listSelectedSiteIds,
  selectSites,
} from '../src/utils/structure/selection';
import type { AtomReference, Structure } from '../src/utils/structure/types';
import { formatCount } from '../src/utils/text/number-text';
import type { Stores, WorkspaceStore } from './workspace-store';
import type { Touch } from './workspace-tools';

function startBoxDrag({ actions, getState }: WorkspaceStore, { scene, camera, point: start }: Touch): ToolDrag {
  function selectWithin(end: ScreenPoint): void {
    const { selection, selectionMode } = getState();
    const rectangle = createRectangle(start, end);
    actions.setSelection(
      selectionMode === 'bond'
        ? addBondsToSelection(selection, findBondsInRectangle(scene, camera, rectangle))
        : addAtomsToSelection(selection, findAtomsInRectangle(scene, camera, rectangle)),
    );
  }
  return {
    showsBox: true,
    onEnd: (end) => actions.runBulkTask(actions.getStructure().sites.length, () => selectWithin(end)),
  };
}

/** Names the distance from the held atom to the nearest atom that is not moving. */
function describeNearestAtom(structure: Structure, siteId: number, movingIds: ReadonlySet<number>): string | null {
  const nearest = findNearestAtom(structure, { siteId, imageOffset: ZERO_VECTOR }, movingIds);
  if (!nearest) return null;
  return `${getSiteName(structure, siteId)}–${getSiteName(structure, nearest.site.id)}  ${nearest.distance.toFixed(3)} Å`;
}

/**
 * Moves the held atom in the plane of the screen, and with it the selection if it belongs to that. Where the scene
 * could not keep up with the finger, only the atoms' rings follow it until it lifts.
 */
function startAtomDrag(
  { projectStore, workspaceStore }: Stores,
  { camera, point: start }: Touch,
  heldAtom: AtomReference,
): ToolDrag {
  const { getStructure, runBulkTask } = workspaceStore.actions;
  const structure = getStructure();
  const { selection } = workspaceStore.getState();
  const selectedIds = listSelectedSiteIds(selection);
  const movesSelection = selectedIds.includes(heldAtom.siteId);
  const siteIds = movesSelection ? selectedIds : [heldAtom.siteId];
  const movingIds = new Set(siteIds);
  const movesRings = isSlowToUpdate(structure.sites.length, siteIds.length);
  const getDisplacement = (point: ScreenPoint): Vector3 =>
    subtractVectors(unprojectPoint(camera, point), unprojectPoint(camera, start));

  /** One image of each moving site. */
  function listAtoms(): AtomReference[] {
    const atoms = movesSelection ? [...selection.atoms, heldAtom] : [heldAtom];
    return [...new Map(atoms.map((atom) => [atom.siteId, atom])).values()];
  }

  function previewMove(point: ScreenPoint): void {
    const displacement = getDisplacement(point);
    const patch = moveAtoms(structure, movesRings ? [heldAtom] : listAtoms(), displacement);
    const preview = applyPatch(structure, patch).structure;
    if (movesRings) workspaceStore.setState({ ringDrag: { siteIds, displacement } });
    else projectStore.actions.setPreview(preview);
    workspaceStore.setState({ dragReadout: describeNearestAtom(preview, heldAtom.siteId, movingIds) });
  }

  function endDrag(): void {
    projectStore.actions.setPreview(null);
    workspaceStore.setState({ dragReadout: null, ringDrag: null });
  }

  function commitMove(point: ScreenPoint): void {
    endDrag();
    // An undo with another finger has replaced the structure that the drag started from.
    if (getStructure() !== structure) return;
    const patch = moveAtoms(structure, listAtoms(), getDisplacement(point));
    projectStore.actions.commitEdit(`Move ${formatCount(siteIds.length, 'atom')}`, patch);
    // The moved images are now the stored positions.
    if (movesSelection) workspaceStore.setState({ selection: selectSites(selectedIds) });
  }

  return {
    onMove: previewMove,
    onEnd: (point) => runBulkTask(siteIds.length, () => commitMove(point)),
    onCancel: endDrag,
  };
}

/** Returns null when the drag belongs to the camera. */
export function handleDragStart(stores: Stores, touch: Touch): ToolDrag | null {
  const { tool } = stores.workspaceStore.getState();
  if (tool === 'box') return startBoxDrag(stores.workspaceStore, touch);
  const atom = tool === 'drag' ? pickAtom(touch.scene, touch.camera, touch.point) : null;
  return atom && startAtomDrag(stores, touch, atom);
}

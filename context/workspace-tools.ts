/** What a tap or a one-finger drag in the viewport does with each tool. A refused edit throws its `DomainError`. */
import { createRectangle, unprojectPoint, type Camera, type ScreenPoint } from '../src/utils/camera/camera';
import type { ToolDrag } from '../src/utils/camera/touch-interpreter';
import { subtractVectors, ZERO_VECTOR } from '../src/utils/geometry/vector';
import { findAtomsInRectangle, findBondsInRectangle } from '../src/utils/scene/box-selection';
import { pickAtom, pickBond, pickPlane } from '../src/utils/scene/picking';
import type { Scene } from '../src/utils/scene/types';
import { addAtom, attachAtom } from '../src/utils/structure/edits/add-sites';
import { createBondReference, setBondOrder } from '../src/utils/structure/edits/change-bonds';
import { moveAtoms } from '../src/utils/structure/edits/change-sites';
import { findNearestAtom, getSiteName } from '../src/utils/structure/measurements';
import { applyPatch, type StructurePatch } from '../src/utils/structure/patch';
import {
  addAtomsToSelection,
  addBondsToSelection,
  countSelection,
  EMPTY_SELECTION,
  listSelectedSiteIds,
  selectSites,
  toggleBond,
  toggleImage,
  togglePlane,
  toggleSite,
  type Selection,
  type SelectionMode,
} from '../src/utils/structure/selection';
import type { AtomReference, Structure } from '../src/utils/structure/types';
import { formatCount } from '../src/utils/text/number-text';
import type { Stores, ToolName, WorkspaceStore } from './workspace-store';

export interface Touch {
  readonly scene: Scene;
  readonly camera: Camera;
  readonly point: ScreenPoint;
}

/** Returns null if the touch is on nothing that `mode` selects. */
function toggleTouchedItem(
  selection: Selection,
  mode: SelectionMode,
  { scene, camera, point }: Touch,
): Selection | null {
  if (mode === 'bond') {
    const bond = pickBond(scene, camera, point);
    return bond && toggleBond(selection, bond);
  }
  const atom = pickAtom(scene, camera, point);
  if (atom) return mode === 'plane' ? toggleImage(selection, atom) : toggleSite(selection, atom);
  const planeId = mode === 'plane' ? pickPlane(scene, camera, point) : null;
  return planeId === null ? null : togglePlane(selection, planeId);
}

/** Returns whether two atoms were selected, and so were bonded. */
function bondSelectedAtoms({ projectStore, workspaceStore }: Stores): boolean {
  const { selection, bondOrder } = workspaceStore.getState();
  if (selection.atoms.length !== 2) return false;
  const bond = createBondReference(selection.atoms[0], selection.atoms[1]);
  projectStore.actions.commitEdit('Bond atoms', setBondOrder(workspaceStore.actions.getStructure(), [bond], bondOrder));
  workspaceStore.actions.setSelection(EMPTY_SELECTION);
  return true;
}

/** Delete acts on a selection at once, and Bond on two selected atoms. Otherwise the tool waits for taps. */
export function activateTool(stores: Stores, tool: ToolName): void {
  const { actions, getState } = stores.workspaceStore;
  const { selection } = getState();
  if (tool === 'delete' && countSelection(selection) > 0) return actions.deleteSelection(selection);
  if (tool === 'bond' && !bondSelectedAtoms(stores)) {
    actions.setSelection({ ...EMPTY_SELECTION, atoms: selection.atoms.length === 1 ? selection.atoms : [] });
  }
  actions.setTool(tool);
}

/** Returns whether the tap selected or changed anything. */
export function handleTap(stores: Stores, touch: Touch): boolean {
  const { actions, getState } = stores.workspaceStore;
  const { tool, selection, selectionMode, element } = getState();
  const { scene, camera, point } = touch;

  if (tool === 'add') {
    const structure = actions.getStructure();
    const anchor = pickAtom(scene, camera, point);
    const patch = anchor
      ? attachAtom(structure, element, anchor)
      : addAtom(structure, element, unprojectPoint(camera, point));
    stores.projectStore.actions.commitEdit(`Add ${element}`, patch);
    return true;
  }
  if (tool === 'bond') {
    const atom = pickAtom(scene, camera, point);
    if (!atom) return false;
    actions.setSelection(toggleImage(selection, atom));
    bondSelectedAtoms(stores);
    return true;
  }
  if (tool === 'delete') {
    const touched = toggleTouchedItem(EMPTY_SELECTION, selectionMode, touch);
    if (touched) actions.deleteSelection(touched);
    return touched !== null;
  }
  const nextSelection = toggleTouchedItem(selection, selectionMode, touch);
  if (nextSelection) actions.setSelection(nextSelection);
  return nextSelection !== null;
}

function startBoxDrag({ actions, getState }: WorkspaceStore, { scene, camera, point: start }: Touch): ToolDrag {
  return {
    showsBox: true,
    onEnd(point) {
      const { selection, selectionMode } = getState();
      const rectangle = createRectangle(start, point);
      actions.setSelection(
        selectionMode === 'bond'
          ? addBondsToSelection(selection, findBondsInRectangle(scene, camera, rectangle))
          : addAtomsToSelection(selection, findAtomsInRectangle(scene, camera, rectangle)),
      );
    },
  };
}

/** Names the distance from the held atom to the nearest atom that is not moving. */
function describeNearestAtom(structure: Structure, siteId: number, movingIds: ReadonlySet<number>): string | null {
  const nearest = findNearestAtom(structure, { siteId, imageOffset: ZERO_VECTOR }, movingIds);
  if (!nearest) return null;
  return `${getSiteName(structure, siteId)}–${getSiteName(structure, nearest.site.id)}  ${nearest.distance.toFixed(3)} Å`;
}

/** Moves the held atom in the plane of the screen, and with it the selection if it belongs to that. */
function startAtomDrag(
  { projectStore, workspaceStore }: Stores,
  { camera, point: start }: Touch,
  heldAtom: AtomReference,
): ToolDrag {
  const structure = workspaceStore.actions.getStructure();
  const { selection } = workspaceStore.getState();
  const selectedIds = listSelectedSiteIds(selection);
  const movesSelection = selectedIds.includes(heldAtom.siteId);
  const atomBySiteId = new Map(
    [...(movesSelection ? selection.atoms : []), heldAtom].map((atom) => [atom.siteId, atom]),
  );
  const movingIds = new Set(atomBySiteId.keys());
  const createPatch = (point: ScreenPoint): StructurePatch =>
    moveAtoms(
      structure,
      [...atomBySiteId.values()],
      subtractVectors(unprojectPoint(camera, point), unprojectPoint(camera, start)),
    );

  return {
    onMove(point) {
      const preview = applyPatch(structure, createPatch(point)).structure;
      projectStore.actions.setPreview(preview);
      workspaceStore.setState({ dragReadout: describeNearestAtom(preview, heldAtom.siteId, movingIds) });
    },
    onEnd(point) {
      // An undo with another finger has replaced the structure that the drag started from.
      if (workspaceStore.actions.getStructure() !== structure) return cancelDrag();
      projectStore.actions.commitEdit(`Move ${formatCount(movingIds.size, 'atom')}`, createPatch(point));
      // The moved images are now the stored positions.
      workspaceStore.setState({ dragReadout: null, selection: movesSelection ? selectSites(selectedIds) : selection });
    },
    onCancel: cancelDrag,
  };

  function cancelDrag(): void {
    projectStore.actions.setPreview(null);
    workspaceStore.setState({ dragReadout: null });
  }
}

/** Returns null when the drag belongs to the camera. */
export function handleDragStart(stores: Stores, touch: Touch): ToolDrag | null {
  const { tool } = stores.workspaceStore.getState();
  if (tool === 'box') return startBoxDrag(stores.workspaceStore, touch);
  const atom = tool === 'drag' ? pickAtom(touch.scene, touch.camera, touch.point) : null;
  return atom && startAtomDrag(stores, touch, atom);
}

/** What a tap in the viewport does with each tool. A refused edit throws its `DomainError`. */
import { unprojectPoint, type Camera, type ScreenPoint } from '../src/utils/camera/camera';
import { pickAtom, pickBond, pickPlane } from '../src/utils/scene/picking';
import type { Scene } from '../src/utils/scene/types';
import { addAtom, attachAtom } from '../src/utils/structure/edits/add-sites';
import { createBondReference, setBondOrder } from '../src/utils/structure/edits/change-bonds';
import {
  countSelection,
  EMPTY_SELECTION,
  toggleBond,
  toggleImage,
  togglePlane,
  toggleSite,
  type Selection,
  type SelectionMode,
} from '../src/utils/structure/selection';
import type { Stores, ToolName } from './workspace-store';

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
  if (nextSelection) actions.runBulkTask(countSelection(selection), () => actions.setSelection(nextSelection));
  return nextSelection !== null;
}

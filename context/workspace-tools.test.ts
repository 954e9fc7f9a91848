import { projectPoint } from '../src/utils/camera/camera';
import { IDENTITY_MATRIX } from '../src/utils/geometry/matrix';
import { buildScene } from '../src/utils/scene/build-scene';
import { DEFAULT_DISPLAY_SETTINGS } from '../src/utils/scene/display-settings';
import { buildSupercell } from '../src/utils/structure/edits/supercell';
import { listSelectedSiteIds, selectSites } from '../src/utils/structure/selection';
import { ALUMINUM, WATER } from '../tests/support/crystals';
import { openWorkspace } from '../tests/support/workspace-stores';
import { handleDragStart } from './workspace-drags';
import { activateTool, handleTap } from './workspace-tools';

/** Looks down z, at 100 points to the ångström. */
const CAMERA = { rotation: IDENTITY_MATRIX, target: [0, 0, 0], center: { x: 500, y: 500 }, scale: 100 };
const [OXYGEN, RIGHT_HYDROGEN, LEFT_HYDROGEN] = WATER.sites.map(({ position }) => position);
const EMPTY_SPACE = [0, -3, 0];

function openWithTool(structure, tool) {
  const stores = openWorkspace(structure);
  const { actions, workspaceStore, projectStore } = stores;
  const createTouch = (position) => ({
    scene: buildScene(actions.getStructure(), DEFAULT_DISPLAY_SETTINGS, 'light'),
    camera: CAMERA,
    point: projectPoint(CAMERA, position),
  });
  activateTool(stores, tool);
  return {
    ...stores,
    tap: (position) => handleTap(stores, createTouch(position)),
    startDrag: (position) => handleDragStart(stores, createTouch(position)),
    listSelectedIds: () => listSelectedSiteIds(workspaceStore.getState().selection),
    listUndoLabels: () => projectStore.getState().undoStack.map(({ label }) => label),
  };
}

describe('Select', () => {
  it('leaves a tap on empty space to the camera, and keeps the selection', () => {
    const { tap, listSelectedIds } = openWithTool(WATER, 'select');
    tap(OXYGEN);
    expect(tap(EMPTY_SPACE)).toBe(false);
    expect(listSelectedIds()).toEqual([0]);
  });

  it('selects the source site of an image', () => {
    const { tap, listSelectedIds } = openWithTool(ALUMINUM, 'select');
    tap([4.05, 4.05, 0]);
    expect(listSelectedIds()).toEqual([0]);
  });
});

describe('Box', () => {
  it('adds the atoms inside the box to the selection', () => {
    const { tap, startDrag, listSelectedIds } = openWithTool(WATER, 'box');
    tap(LEFT_HYDROGEN);
    startDrag([0.4, 0.3, 0]).onEnd(projectPoint(CAMERA, [2, 2, 0]));
    expect(listSelectedIds()).toEqual([2, 1]);
  });
});

describe('Add', () => {
  it('adds the chosen element under a tap on empty space', () => {
    const { tap, actions } = openWithTool(WATER, 'add');
    actions.setElement('Na');
    tap(EMPTY_SPACE);
    expect(actions.getStructure().sites[3]).toMatchObject({ species: [{ element: 'Na' }], position: EMPTY_SPACE });
  });

  it('leaves a drag to the camera', () => {
    expect(openWithTool(WATER, 'add').startDrag(OXYGEN)).toBeNull();
  });
});

describe('Bond', () => {
  it('bonds two tapped atoms with the chosen order', () => {
    const { tap, actions } = openWithTool(WATER, 'bond');
    actions.setBondOrder(2);
    [RIGHT_HYDROGEN, LEFT_HYDROGEN].forEach(tap);
    expect(actions.getStructure().bonds[2]).toMatchObject({ siteA: 1, siteB: 2, order: 2 });
  });

  it('bonds two atoms that are selected already', () => {
    const stores = openWithTool(WATER, 'select');
    stores.actions.setSelection(selectSites([1, 2]));
    activateTool(stores, 'bond');
    expect(stores.actions.getStructure().bonds).toHaveLength(3);
  });

  it('bonds a site to its own image across the cell', () => {
    const { tap, actions } = openWithTool(ALUMINUM, 'bond');
    tap([0, 0, 0]);
    tap([4.05, 0, 0]);
    expect(actions.getStructure().bonds).toMatchObject([{ siteA: 0, siteB: 0, imageOffset: [1, 0, 0] }]);
  });
});

describe('Drag', () => {
  const target = projectPoint(CAMERA, [1.757, 0.586, 0]);

  it('is one undo step, however many moves it has', () => {
    const { startDrag, listUndoLabels } = openWithTool(WATER, 'drag');
    const drag = startDrag(RIGHT_HYDROGEN);
    drag.onMove({ x: 600, y: 400 });
    drag.onMove(target);
    drag.onEnd(target);
    expect(listUndoLabels()).toEqual(['Move 1 atom']);
  });

  it('reads out the distance to the nearest atom', () => {
    const { startDrag, workspaceStore } = openWithTool(WATER, 'drag');
    startDrag(RIGHT_HYDROGEN).onMove(target);
    expect(workspaceStore.getState().dragReadout).toContain(`${Math.hypot(1.757, 0.586).toFixed(3)} Å`);
  });

  it('moves the whole selection with one of its atoms', () => {
    const { startDrag, actions } = openWithTool(WATER, 'drag');
    actions.setSelection(selectSites([0, 1]));
    startDrag(RIGHT_HYDROGEN).onEnd(target);
    const xCoordinates = actions.getStructure().sites.map(({ position }) => position[0]);
    expect(xCoordinates).toEqual([1, 1.757, -0.757].map((x) => expect.closeTo(x)));
  });

  it('changes nothing when a second finger cancels it', () => {
    const { startDrag, projectStore } = openWithTool(WATER, 'drag');
    const drag = startDrag(RIGHT_HYDROGEN);
    drag.onMove(target);
    drag.onCancel();
    expect(projectStore.getState()).toMatchObject({ preview: null, undoStack: [] });
  });

  it('leaves a drag from empty space to the camera', () => {
    expect(openWithTool(WATER, 'drag').startDrag(EMPTY_SPACE)).toBeNull();
  });
});

describe('Drag of 100 atoms in 4,000', () => {
  const crystal = buildSupercell(ALUMINUM, [10, 10, 10]);
  const target = projectPoint(CAMERA, [1, 0, 0]);

  function dragSelection() {
    const stores = openWithTool(crystal, 'drag');
    stores.actions.setSelection(selectSites(crystal.sites.slice(0, 100).map(({ id }) => id)));
    const drag = stores.startDrag([0, 0, 0]);
    drag.onMove(target);
    return { ...stores, drag };
  }

  it('moves their rings and not the scene', () => {
    const { workspaceStore, projectStore } = dragSelection();
    expect(workspaceStore.getState().ringDrag.displacement).toEqual([1, 0, 0].map((value) => expect.closeTo(value)));
    expect(projectStore.getState().preview).toBeNull();
  });

  it('moves the atoms when the finger lifts', () => {
    const { drag, actions, workspaceStore } = dragSelection();
    drag.onEnd(target);
    expect(actions.getStructure().sites[99].position[0] - crystal.sites[99].position[0]).toBeCloseTo(1 / 40.5);
    expect(workspaceStore.getState().ringDrag).toBeNull();
  });
});

describe('Delete', () => {
  it('deletes the selection at once, and leaves the tool as it was', () => {
    const stores = openWithTool(WATER, 'select');
    stores.actions.setSelection(selectSites([1, 2]));
    activateTool(stores, 'delete');
    expect(stores.listUndoLabels()).toEqual(['Delete 2 atoms']);
    expect(stores.workspaceStore.getState().tool).toBe('select');
  });

  it('deletes a tapped bond in bond mode', () => {
    const { tap, actions } = openWithTool(WATER, 'delete');
    actions.setSelectionMode('bond');
    tap([0.45, 0.35, 0]);
    expect(actions.getStructure()).toMatchObject({ sites: WATER.sites, bonds: [WATER.bonds[1]] });
  });
});

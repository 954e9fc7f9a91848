/** The selection, the active tool and the open panel. None of it is saved, and all of it follows the open project. */
import { createStore, type StoreApi } from 'zustand';

import type { Vector3 } from '../src/utils/geometry/vector';
import type { Scene } from '../src/utils/scene/types';
import { EMPTY_SELECTION, pruneSelection, type Selection, type SelectionMode } from '../src/utils/structure/selection';
import type { BondOrder } from '../src/utils/structure/types';
import { createBulkTaskRunner, type BulkTaskRunner } from './bulk-tasks';
import type { ProjectStore } from './project-store';
import { createWorkspaceEditActions, type WorkspaceEditActions } from './workspace-edit-actions';

export type ToolName = 'select' | 'box' | 'add' | 'bond' | 'drag' | 'delete';
export type PanelName = 'plane' | 'surface' | 'display' | 'lattice' | 'symmetry' | 'selection' | 'export' | 'optimize';

export interface WorkspaceState {
  readonly tool: ToolName;
  /** What a tap selects or deletes. */
  readonly selectionMode: SelectionMode;
  readonly selection: Selection;
  /** The element to add. */
  readonly element: string;
  /** Most recent first. */
  readonly recentElements: readonly string[];
  readonly bondOrder: BondOrder;
  readonly showsStereoLabels: boolean;
  readonly panelName: PanelName | null;
  /** The scene of the structure, never of a preview, once the viewport has built it. */
  readonly scene: Scene | null;
  /** The distance readout while atoms are dragged. */
  readonly dragReadout: string | null;
  /** The rings that stand in for dragged atoms in a large structure. */
  readonly ringDrag: { readonly siteIds: readonly number[]; readonly displacement: Vector3 } | null;
  /** The bulk tasks that are waiting for the progress indicator. */
  readonly pendingTaskCount: number;
  /** The last undo or redo. Every one gives a new object with a higher `count`. */
  readonly historyStep: { readonly count: number; readonly text: string | null };
}

export interface WorkspaceActions extends WorkspaceEditActions {
  readonly runBulkTask: BulkTaskRunner;
  setTool(tool: ToolName): void;
  setSelectionMode(mode: SelectionMode): void;
  setSelection(selection: Selection): void;
  setScene(scene: Scene): void;
  setElement(element: string): void;
  setBondOrder(order: BondOrder): void;
  toggleStereoLabels(): void;
  /** Null closes the panel. Opening one returns to Select, since a panel can cover the toolbar. */
  setPanel(name: PanelName | null): void;
}

export interface WorkspaceStore extends StoreApi<WorkspaceState> {
  readonly actions: WorkspaceActions;
}

export interface Stores {
  readonly projectStore: ProjectStore;
  readonly workspaceStore: WorkspaceStore;
}

/** As many as fit above the toolbar of a narrow phone. */
const MAX_RECENT_ELEMENT_COUNT = 4;

const OPENING_STATE = {
  tool: 'select',
  selectionMode: 'atom',
  selection: EMPTY_SELECTION,
  panelName: null,
  scene: null,
  dragReadout: null,
  ringDrag: null,
  historyStep: { count: 0, text: null },
} as const;

export function createWorkspaceStore(projectStore: ProjectStore): WorkspaceStore {
  const store = createStore<WorkspaceState>(() => ({
    ...OPENING_STATE,
    element: 'C',
    recentElements: ['C', 'H', 'O', 'N'],
    bondOrder: 1,
    showsStereoLabels: false,
    pendingTaskCount: 0,
  }));

  projectStore.subscribe(({ document }, previous) => {
    if (!document || document.project.id !== previous.document?.project.id) {
      if (document !== previous.document) store.setState(OPENING_STATE);
    } else if (document.structure !== previous.document.structure) {
      store.setState({ selection: pruneSelection(document.structure, store.getState().selection) });
    }
  });

  const runBulkTask = createBulkTaskRunner(store, projectStore);
  const actions: WorkspaceActions = {
    ...createWorkspaceEditActions(store, projectStore, runBulkTask),
    runBulkTask,
    setTool: (tool) => store.setState({ tool }),
    setSelection: (selection) => store.setState({ selection }),
    setScene: (scene) => store.setState({ scene }),
    setBondOrder: (bondOrder) => store.setState({ bondOrder }),
    toggleStereoLabels: () => store.setState({ showsStereoLabels: !store.getState().showsStereoLabels }),
    setPanel: (panelName) => store.setState(panelName === null ? { panelName } : { panelName, tool: 'select' }),

    setSelectionMode(selectionMode) {
      // Selected atoms carry over between atom and plane mode, where they define a plane.
      const atoms = selectionMode === 'bond' ? [] : store.getState().selection.atoms;
      if (selectionMode !== store.getState().selectionMode) {
        store.setState({ selectionMode, selection: { ...EMPTY_SELECTION, atoms } });
      }
    },

    setElement(element) {
      const { recentElements } = store.getState();
      // A listed element keeps its position, so that the choices do not move under the finger.
      const nextElements = recentElements.includes(element) ? recentElements : [element, ...recentElements];
      store.setState({ element, recentElements: nextElements.slice(0, MAX_RECENT_ELEMENT_COUNT) });
    },
  };
  return { ...store, actions };
}

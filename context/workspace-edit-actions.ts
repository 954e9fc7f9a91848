import type { StoreApi } from 'zustand';

import { deleteBonds } from '../src/utils/structure/edits/change-bonds';
import { deleteSites } from '../src/utils/structure/edits/change-sites';
import { countPatchItems, type StructurePatch } from '../src/utils/structure/patch';
import {
  countSelection,
  EMPTY_SELECTION,
  listSelectedSiteIds,
  pruneSelection,
  type Selection,
} from '../src/utils/structure/selection';
import type { Structure } from '../src/utils/structure/types';
import { formatCount } from '../src/utils/text/number-text';
import type { BulkTaskRunner } from './bulk-tasks';
import type { HistoryEntry } from './project-state';
import type { ProjectStore } from './project-store';
import type { WorkspaceState } from './workspace-store';

type HistoryDirection = 'undo' | 'redo';

export interface WorkspaceEditActions {
  /** Returns the structure of the open project as it is now, which a rendered copy may not be. */
  getStructure(): Structure;
  /**
   * Applies and saves a value as it is typed. Each call replaces the last, until `endTypedEdit` or any other edit, so
   * the whole value is one undo step. `createPatch` receives the structure from before the typing.
   */
  commitTypedEdit(label: string, createPatch: (structure: Structure) => StructurePatch): void;
  endTypedEdit(): void;
  /** Deletes the selected atoms, or else the bonds, or else the planes. */
  deleteSelection(selection: Selection): void;
  /** Undoes or redoes one step, and names it in `historyStep`. */
  stepHistory(direction: HistoryDirection): void;
}

/** Sites are renumbered when the cell is multiplied or reduced, and a patch of bonds can remove a selected one. */
function keepValidSelection(selection: Selection, { lattice }: Structure, patch: StructurePatch): Selection {
  if (patch.lattice && patch.lattice.supercellMatrix.join() !== lattice?.supercellMatrix.join()) return EMPTY_SELECTION;
  return patch.bonds ? { ...selection, bonds: [] } : selection;
}

export function createWorkspaceEditActions(
  store: StoreApi<WorkspaceState>,
  projectStore: ProjectStore,
  runBulkTask: BulkTaskRunner,
): WorkspaceEditActions {
  const { commitEdit, undoEdit, redoEdit } = projectStore.actions;
  const getLastEntry = (direction: HistoryDirection = 'undo'): HistoryEntry | undefined =>
    projectStore.getState()[direction === 'undo' ? 'undoStack' : 'redoStack'].at(-1);
  let typedEntry: HistoryEntry | undefined;

  function getStructure(): Structure {
    const { document } = projectStore.getState();
    if (!document) throw new Error('no project is open');
    return document.structure;
  }

  function deleteItems(selection: Selection): void {
    const structure = getStructure();
    const remainingSelection = pruneSelection(structure, selection);
    const { bonds, planeIds } = remainingSelection;
    const siteIds = listSelectedSiteIds(remainingSelection);
    if (siteIds.length > 0) {
      commitEdit(`Delete ${formatCount(siteIds.length, 'atom')}`, deleteSites(structure, siteIds));
    } else if (bonds.length > 0) {
      commitEdit(`Delete ${formatCount(bonds.length, 'bond')}`, deleteBonds(structure, bonds));
    } else {
      commitEdit(`Delete ${formatCount(planeIds.length, 'plane')}`, { planes: { removedIds: planeIds } });
    }
  }

  function applyHistoryStep(direction: HistoryDirection): void {
    const entry = getLastEntry(direction);
    if (!entry) return;
    const { selection, historyStep } = store.getState();
    const text = `${direction === 'undo' ? 'Undone' : 'Redone'}: ${entry.label}`;
    store.setState({
      selection: keepValidSelection(selection, getStructure(), entry.patch),
      historyStep: { count: historyStep.count + 1, text },
    });
    if (direction === 'undo') undoEdit();
    else redoEdit();
  }

  return {
    getStructure,

    commitTypedEdit(label, createPatch) {
      if (typedEntry?.label === label && typedEntry === getLastEntry()) {
        undoEdit();
        projectStore.setState({ redoStack: [] });
      }
      const previousEntry = getLastEntry();
      commitEdit(label, createPatch(getStructure()));
      typedEntry = getLastEntry() === previousEntry ? undefined : getLastEntry();
    },

    endTypedEdit() {
      typedEntry = undefined;
    },

    deleteSelection(selection) {
      store.setState({ selection: EMPTY_SELECTION });
      runBulkTask(countSelection(selection), () => deleteItems(selection));
    },

    stepHistory(direction) {
      const entry = getLastEntry(direction);
      if (entry) runBulkTask(countPatchItems(entry.patch), () => applyHistoryStep(direction));
    },
  };
}

import type { ProjectDocument } from '../src/data/projects/types';
import { applyPatch, isPatchEmpty, type StructurePatch } from '../src/utils/structure/patch';
import type { EditActions, HistoryEntry, ProjectState } from './project-state';
import type { ActionContext } from './project-store';

const MAX_UNDO_DEPTH = 200;

export function createEditActions({ store, storage, saveDocument, stageDataset }: ActionContext): EditActions {
  function getOpenDocument(): ProjectDocument {
    const { document } = store.getState();
    if (!document) throw new Error('no project is open');
    return document;
  }

  function updateDocument(
    changes: Partial<ProjectDocument>,
    patch: StructurePatch = {},
    stateChanges: Partial<ProjectState> = {},
  ): void {
    const document = { ...getOpenDocument(), isThumbnailStale: true, ...changes };
    store.setState({ ...stateChanges, document });
    void saveDocument(document, patch);
  }

  /** `updateHistory` receives the entry that reverses `entry`. */
  function applyEntry(
    { label, patch }: HistoryEntry,
    updateHistory: (inverseEntry: HistoryEntry) => Partial<ProjectState>,
  ): void {
    const { project, structure: previousStructure } = getOpenDocument();
    const { structure, inverse } = applyPatch(previousStructure, patch);
    const history = updateHistory({ label, patch: inverse });
    updateDocument({ structure, project: { ...project, updatedAt: Date.now() } }, patch, { ...history, preview: null });
  }

  return {
    commitEdit(label, patch) {
      if (isPatchEmpty(patch)) return store.setState({ preview: null });
      const { undoStack } = store.getState();
      applyEntry({ label, patch }, (entry) => ({
        undoStack: [...undoStack, entry].slice(-MAX_UNDO_DEPTH),
        redoStack: [],
      }));
    },

    undoEdit() {
      const { undoStack, redoStack } = store.getState();
      if (undoStack.length === 0) return;
      applyEntry(undoStack[undoStack.length - 1], (entry) => ({
        undoStack: undoStack.slice(0, -1),
        redoStack: [...redoStack, entry],
      }));
    },

    redoEdit() {
      const { undoStack, redoStack } = store.getState();
      if (redoStack.length === 0) return;
      applyEntry(redoStack[redoStack.length - 1], (entry) => ({
        undoStack: [...undoStack, entry],
        redoStack: redoStack.slice(0, -1),
      }));
    },

    setPreview(preview) {
      store.setState({ preview });
    },

    updateDisplay(changes) {
      const { project } = getOpenDocument();
      updateDocument({ project: { ...project, display: { ...project.display, ...changes } } });
    },

    saveDataset(dataset) {
      const otherDatasets = getOpenDocument().datasets.filter(({ kind }) => kind !== dataset.kind);
      updateDocument({ datasets: [...otherDatasets, stageDataset(dataset)] });
    },

    async loadDatasetChunk(header, chunkIndex) {
      return storage.loadDatasetChunk(getOpenDocument().project.id, header, chunkIndex);
    },
  };
}

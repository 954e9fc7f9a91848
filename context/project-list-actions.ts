import { createCopyName, createProjectDocument, normalizeName } from '../src/data/projects/project';
import type { ProjectDocument } from '../src/data/projects/types';
import { buildThumbnail } from '../src/utils/scene/thumbnail';
import { CLOSED_PROJECT_STATE, type ListActions } from './project-state';
import type { ActionContext } from './project-store';

export function createListActions(context: ActionContext): ListActions {
  const { store, storage, generateId, saveDocument, recordSaveOutcome, stageDataset } = context;
  /** The project most recently asked for, so that a slow load cannot replace a later one. */
  let requestedProjectId: string | null = null;
  const closingListeners = new Set<() => void>();

  function getOpenDocument(projectId: string): ProjectDocument | null {
    const { document } = store.getState();
    return document?.project.id === projectId ? document : null;
  }

  function redrawStaleThumbnail(): void {
    const { document } = store.getState();
    if (!document?.isThumbnailStale) return;
    const thumbnailJson = JSON.stringify(buildThumbnail(document.structure, document.project.display));
    const redrawnDocument = { ...document, thumbnailJson, isThumbnailStale: false };
    store.setState({ document: redrawnDocument });
    void saveDocument(redrawnDocument, {});
  }

  function showDocument(document: ProjectDocument): void {
    closingListeners.forEach((listener) => listener());
    redrawStaleThumbnail();
    requestedProjectId = document.project.id;
    store.setState({ ...CLOSED_PROJECT_STATE, document });
  }

  async function openProject(projectId: string): Promise<void> {
    requestedProjectId = projectId;
    if (getOpenDocument(projectId)) return;
    const document = await storage.loadProject(projectId);
    if (requestedProjectId !== projectId || getOpenDocument(projectId)) return;
    showDocument(document);
    void storage.saveOpenProjectId(projectId);
  }

  async function refreshProjects(): Promise<void> {
    try {
      redrawStaleThumbnail();
      store.setState({ summaries: await storage.listProjects(), listError: null });
    } catch (listError) {
      store.setState({ listError });
    }
  }

  return {
    openProject,
    refreshProjects,

    async restoreLastProject() {
      try {
        const projectId = await storage.loadOpenProjectId();
        if (projectId && requestedProjectId === null) await openProject(projectId);
      } catch {
        // The list reports an unreadable database, and opening a damaged project by hand reports that.
      }
      store.setState({ isRestoring: false });
    },

    createProject(draft) {
      const datasets = draft.dataset ? [stageDataset(draft.dataset)] : [];
      const document = { ...createProjectDocument(generateId(), draft), datasets };
      showDocument(document);
      void saveDocument(document);
      void storage.saveOpenProjectId(document.project.id);
      // A project is listed only once it is written. Until then an empty list is loading, and no longer empty.
      if (store.getState().summaries?.length !== 0) return;
      store.setState({ summaries: null });
      void refreshProjects();
    },

    async renameProject(projectId, name) {
      const document = getOpenDocument(projectId) ?? (await storage.loadProject(projectId));
      const renamedDocument = { ...document, project: { ...document.project, name: normalizeName(name) } };
      if (getOpenDocument(projectId)) store.setState({ document: renamedDocument });
      await saveDocument(renamedDocument, {});
      await refreshProjects();
    },

    async duplicateProject({ id, name }) {
      await storage.duplicateProject(id, { id: generateId(), name: createCopyName(name), createdAt: Date.now() });
      recordSaveOutcome(true);
      await refreshProjects();
    },

    async deleteProject(projectId) {
      await storage.deleteProject(projectId);
      if (getOpenDocument(projectId)) store.setState(CLOSED_PROJECT_STATE);
      recordSaveOutcome(true);
      await refreshProjects();
    },

    async retrySave() {
      recordSaveOutcome(await storage.saveUnsavedProjects());
    },

    addClosingListener(listener) {
      closingListeners.add(listener);
      return () => closingListeners.delete(listener);
    },
  };
}

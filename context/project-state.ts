import type { DatasetHeader, ProjectDocument, ProjectDraft, ProjectSummary } from '../src/data/projects/types';
import type { DisplaySettings } from '../src/utils/scene/display-settings';
import type { Dataset } from '../src/utils/structure/dataset';
import type { StructurePatch } from '../src/utils/structure/patch';
import type { Structure } from '../src/utils/structure/types';

export interface HistoryEntry {
  /** Shown to the user, such as "Add atom". */
  readonly label: string;
  readonly patch: StructurePatch;
}

export interface ProjectState {
  /** The open project. */
  readonly document: ProjectDocument | null;
  /** Shown in place of the structure during a drag, live typing or an optimization. Any edit or undo clears it. */
  readonly preview: Structure | null;
  /** The newest entry is last. */
  readonly undoStack: readonly HistoryEntry[];
  readonly redoStack: readonly HistoryEntry[];
  /** Null until the list has loaded. */
  readonly summaries: readonly ProjectSummary[] | null;
  readonly listError: unknown;
  /** True until the last open project has been reopened. */
  readonly isRestoring: boolean;
  /** The number of failed writes since every project was last saved. */
  readonly saveFailureCount: number;
}

/** Changes to the open project. Each is applied at once and saved in the background. */
export interface EditActions {
  /** An empty patch only clears the preview. */
  commitEdit(label: string, patch: StructurePatch): void;
  undoEdit(): void;
  redoEdit(): void;
  setPreview(preview: Structure | null): void;
  updateDisplay(changes: Partial<DisplaySettings>): void;
  /** Replaces the dataset of the same kind. */
  saveDataset(dataset: Dataset): void;
  loadDatasetChunk(header: DatasetHeader, chunkIndex: number): Promise<string>;
}

export interface ListActions {
  restoreLastProject(): Promise<void>;
  refreshProjects(): Promise<void>;
  /** Opens the new project at once, and saves it in the background. */
  createProject(draft: ProjectDraft): void;
  openProject(projectId: string): Promise<void>;
  renameProject(projectId: string, name: string): Promise<void>;
  duplicateProject(summary: ProjectSummary): Promise<void>;
  deleteProject(projectId: string): Promise<void>;
  retrySave(): Promise<void>;
  /** `listener` runs just before another project replaces the open one, and can still edit it. Returns the remover. */
  addClosingListener(listener: () => void): () => void;
}

export const CLOSED_PROJECT_STATE = { document: null, preview: null, undoStack: [], redoStack: [] } as const;

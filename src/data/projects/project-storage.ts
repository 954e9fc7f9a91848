import { DomainError, getErrorMessage } from '../../utils/errors';
import type { StructurePatch } from '../../utils/structure/patch';
import { assertValidStructure } from '../../utils/structure/validation';
import type { SqlConnection } from '../database/connection';
import type { Database } from '../database/database';
import { readDatasetChunk, writeDataset } from '../database/dataset-repository';
import {
  copyProject,
  deleteProjectRow,
  readOpenProjectId,
  readProjectDocument,
  readProjectSummaries,
  writeOpenProjectId,
  writeProjectRow,
} from '../database/project-repository';
import { patchStructure, replaceStructure, writeBasis } from '../database/structure-repository';
import { TaskQueue } from '../database/task-queue';
import { summarizeProject } from './project';
import type { DatasetHeader, Project, ProjectDocument, ProjectSummary } from './types';

/**
 * Projects in the database, overlaid with those whose last write failed. Such a project stays in memory, and its next
 * save rewrites it whole: a later patch must never land on rows that missed an earlier one.
 */
export class ProjectStorage {
  private readonly database: Database;
  /** Orders the bookkeeping below with the writes that it describes. */
  private readonly queue = new TaskQueue();
  private readonly unsavedDocuments = new Map<string, ProjectDocument>();
  private readonly unsavedChunksByDatasetId = new Map<string, readonly string[]>();
  /** A save that was queued behind the deletion must not bring back a part of the project. */
  private readonly deletedProjectIds = new Set<string>();
  private openProjectId: string | null = null;

  constructor(database: Database) {
    this.database = database;
  }

  hasUnsavedProjects(): boolean {
    return this.unsavedDocuments.size > 0;
  }

  /** Most recently modified first. */
  listProjects(): Promise<ProjectSummary[]> {
    return this.queue.add(async () => {
      const storedSummaries = await this.database.read(readProjectSummaries);
      return storedSummaries
        .filter(({ id }) => !this.unsavedDocuments.has(id))
        .concat([...this.unsavedDocuments.values()].map(summarizeProject))
        .sort((first, second) => second.updatedAt - first.updatedAt);
    });
  }

  loadProject(projectId: string): Promise<ProjectDocument> {
    return this.queue.add(async () => {
      try {
        const document =
          this.unsavedDocuments.get(projectId) ??
          (await this.database.read((sql) => readProjectDocument(sql, projectId)));
        assertValidStructure(document.structure, document.project.kind === 'crystal');
        return document;
      } catch (error) {
        throw new DomainError('damaged-project', `project ${projectId} is unreadable: ${getErrorMessage(error)}`);
      }
    });
  }

  /** Writes the rows that `patch` names, or the whole project without one. Resolves to whether the write succeeded. */
  saveProject(document: ProjectDocument, patch?: StructurePatch): Promise<boolean> {
    return this.queue.add(() => this.writeDocument(document, patch));
  }

  /** Resolves to whether every project is now saved. */
  saveUnsavedProjects(): Promise<boolean> {
    return this.queue.add(async () => {
      for (const document of [...this.unsavedDocuments.values()]) await this.writeDocument(document);
      return !this.hasUnsavedProjects();
    });
  }

  /** Holds the chunks in memory until a document that lists `header` is saved. */
  stageDataset(header: DatasetHeader, chunks: readonly string[]): void {
    this.unsavedChunksByDatasetId.set(header.id, chunks);
  }

  async loadDatasetChunk(projectId: string, header: DatasetHeader, chunkIndex: number): Promise<string> {
    const unsavedChunk = this.unsavedChunksByDatasetId.get(header.id)?.[chunkIndex];
    return unsavedChunk ?? this.database.read((sql) => readDatasetChunk(sql, projectId, header.kind, chunkIndex));
  }

  duplicateProject(sourceId: string, copy: Pick<Project, 'id' | 'name' | 'createdAt'>): Promise<void> {
    return this.queue.add(async () => {
      const unsavedSource = this.unsavedDocuments.get(sourceId);
      if (unsavedSource && !(await this.writeDocument(unsavedSource)))
        throw new Error(`project ${sourceId} could not be saved`);
      await this.database.write((sql) => copyProject(sql, sourceId, copy));
    });
  }

  deleteProject(projectId: string): Promise<void> {
    return this.queue.add(async () => {
      await this.database.write((sql) => deleteProjectRow(sql, projectId));
      this.deletedProjectIds.add(projectId);
      this.releaseDocument(this.unsavedDocuments.get(projectId));
    });
  }

  loadOpenProjectId(): Promise<string | null> {
    return this.database.read(readOpenProjectId);
  }

  /** A failure loses no work, and the next whole write repeats this one, so it is not reported. */
  saveOpenProjectId(projectId: string): Promise<void> {
    this.openProjectId = projectId;
    return this.queue
      .add(() => this.database.write((sql) => writeOpenProjectId(sql, projectId)))
      .catch(() => undefined);
  }

  private async writeDocument(document: ProjectDocument, patch?: StructurePatch): Promise<boolean> {
    const { id } = document.project;
    if (this.deletedProjectIds.has(id)) return true;
    try {
      await this.database.write(async (sql) => {
        await writeProjectRow(sql, document);
        if (patch && !this.unsavedDocuments.has(id)) await patchStructure(sql, id, patch);
        else await this.replaceContent(sql, document);
        for (const header of document.datasets) {
          const chunks = this.unsavedChunksByDatasetId.get(header.id);
          if (chunks) await writeDataset(sql, id, header, chunks);
        }
      });
      this.releaseDocument(document);
      return true;
    } catch {
      this.unsavedDocuments.set(id, document);
      return false;
    }
  }

  private async replaceContent(sql: SqlConnection, { project, structure, basis }: ProjectDocument): Promise<void> {
    await replaceStructure(sql, project.id, structure);
    if (basis) await writeBasis(sql, project.id, basis);
    if (project.id === this.openProjectId) await writeOpenProjectId(sql, project.id);
  }

  private releaseDocument(document: ProjectDocument | undefined): void {
    if (!document) return;
    this.unsavedDocuments.delete(document.project.id);
    for (const header of document.datasets) this.unsavedChunksByDatasetId.delete(header.id);
  }
}

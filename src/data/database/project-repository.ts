import {
  DEFAULT_DISPLAY_SETTINGS,
  displaySettingsSchema,
  type DisplaySettings,
} from '../../utils/scene/display-settings';
import { summarizeProject } from '../projects/project';
import type { Project, ProjectDocument, ProjectSummary } from '../projects/types';
import type { SqlConnection } from './connection';
import { readDatasetHeaders } from './dataset-repository';
import { readBasis, readStructure } from './structure-repository';

/** Every table that belongs to a project, parents first, with its columns other than project_id. */
const PROJECT_TABLES = {
  lattices: 'system, hall_number, vectors, periodicity, supercell_matrix',
  bases: 'structure',
  sites: 'id, species, position, charge, label, is_fixed, fixed_axes',
  bonds: 'id, site_a, site_b, image_offset, bond_order, is_removed',
  planes: 'id, atoms',
  datasets: 'kind, id, metadata, chunk_count',
  dataset_chunks: 'kind, chunk_index, data',
  analysis_results: 'id, tool, structure_hash, created_at, params, result',
};

interface ProjectRow extends Omit<Project, 'display'> {
  readonly display: string;
  readonly thumbnailJson: string | null;
  readonly isThumbnailStale: number;
}

export function readProjectSummaries(sql: SqlConnection): Promise<ProjectSummary[]> {
  return sql.getAllAsync<ProjectSummary>(
    'SELECT id, name, kind, formula, site_count AS siteCount, updated_at AS updatedAt, thumbnail AS thumbnailJson FROM projects',
    [],
  );
}

/** Damaged settings are no reason to withhold the structure. */
function parseDisplaySettings(json: string): DisplaySettings {
  try {
    return displaySettingsSchema.parse(JSON.parse(json));
  } catch {
    return DEFAULT_DISPLAY_SETTINGS;
  }
}

export async function readProjectDocument(sql: SqlConnection, projectId: string): Promise<ProjectDocument> {
  const [row] = await sql.getAllAsync<ProjectRow>(
    `SELECT id, name, kind, source, created_at AS createdAt, updated_at AS updatedAt, display,
       thumbnail AS thumbnailJson, is_thumbnail_stale AS isThumbnailStale
     FROM projects WHERE id = ?`,
    [projectId],
  );
  if (!row) throw new Error(`no project has id ${projectId}`);
  const { display, thumbnailJson, isThumbnailStale, ...project } = row;
  return {
    project: { ...project, display: parseDisplaySettings(display) },
    structure: await readStructure(sql, projectId),
    basis: await readBasis(sql, projectId),
    datasets: await readDatasetHeaders(sql, projectId),
    thumbnailJson,
    isThumbnailStale: isThumbnailStale === 1,
  };
}

export async function writeProjectRow(sql: SqlConnection, document: ProjectDocument): Promise<void> {
  const { id, name, kind, source, createdAt, updatedAt, display } = document.project;
  const { formula, siteCount, thumbnailJson } = summarizeProject(document);
  // An upsert, because INSERT OR REPLACE would delete the row and cascade to the project's other tables.
  await sql.runAsync(
    `INSERT INTO projects
       (id, name, kind, source, created_at, updated_at, display, formula, site_count, is_thumbnail_stale, thumbnail)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, updated_at = excluded.updated_at, display = excluded.display,
       formula = excluded.formula, site_count = excluded.site_count, is_thumbnail_stale = excluded.is_thumbnail_stale,
       thumbnail = excluded.thumbnail`,
    [
      id,
      name,
      kind,
      source,
      createdAt,
      updatedAt,
      JSON.stringify(display),
      formula,
      siteCount,
      Number(document.isThumbnailStale),
      thumbnailJson,
    ],
  );
}

export async function copyProject(
  sql: SqlConnection,
  sourceId: string,
  copy: Pick<Project, 'id' | 'name' | 'createdAt'>,
): Promise<void> {
  const copiedColumns = 'kind, source, display, formula, site_count, is_thumbnail_stale, thumbnail';
  await sql.runAsync(
    `INSERT INTO projects (id, name, created_at, updated_at, ${copiedColumns})
     SELECT ?, ?, ?, ?, ${copiedColumns} FROM projects WHERE id = ?`,
    [copy.id, copy.name, copy.createdAt, copy.createdAt, sourceId],
  );
  for (const [table, columns] of Object.entries(PROJECT_TABLES)) {
    await sql.runAsync(
      `INSERT INTO ${table} (project_id, ${columns}) SELECT ?, ${columns} FROM ${table} WHERE project_id = ?`,
      [copy.id, sourceId],
    );
  }
}

export async function deleteProjectRow(sql: SqlConnection, projectId: string): Promise<void> {
  await sql.runAsync('DELETE FROM projects WHERE id = ?', [projectId]);
}

/** Only the open project has a value in `opened_at`. */
export async function writeOpenProjectId(sql: SqlConnection, projectId: string): Promise<void> {
  await sql.runAsync('UPDATE projects SET opened_at = iif(id = ?, ?, NULL) WHERE id = ? OR opened_at IS NOT NULL', [
    projectId,
    Date.now(),
    projectId,
  ]);
}

export async function readOpenProjectId(sql: SqlConnection): Promise<string | null> {
  const [row] = await sql.getAllAsync<{ id: string }>('SELECT id FROM projects WHERE opened_at IS NOT NULL', []);
  return row?.id ?? null;
}

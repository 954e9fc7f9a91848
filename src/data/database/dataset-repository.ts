import type { DatasetKind } from '../../utils/structure/dataset';
import type { DatasetHeader } from '../projects/types';
import type { SqlConnection } from './connection';

/** Leaves out a dataset with damaged metadata, which is no reason to withhold the structure. */
export async function readDatasetHeaders(sql: SqlConnection, projectId: string): Promise<DatasetHeader[]> {
  const rows = await sql.getAllAsync<DatasetHeader<string>>(
    'SELECT id, kind, metadata, chunk_count AS chunkCount FROM datasets WHERE project_id = ? AND json_valid(metadata)',
    [projectId],
  );
  return rows.map((row) => ({ ...row, metadata: JSON.parse(row.metadata) }));
}

export async function readDatasetChunk(
  sql: SqlConnection,
  projectId: string,
  kind: DatasetKind,
  chunkIndex: number,
): Promise<string> {
  const [row] = await sql.getAllAsync<{ data: string }>(
    'SELECT data FROM dataset_chunks WHERE project_id = ? AND kind = ? AND chunk_index = ?',
    [projectId, kind, chunkIndex],
  );
  if (!row) throw new Error(`project ${projectId} has no ${kind} chunk with index ${chunkIndex}`);
  return row.data;
}

/** Replaces the project's dataset of the same kind. */
export async function writeDataset(
  sql: SqlConnection,
  projectId: string,
  header: DatasetHeader,
  chunks: readonly string[],
): Promise<void> {
  const key = [projectId, header.kind];
  await sql.runAsync('DELETE FROM datasets WHERE project_id = ? AND kind = ?', key);
  await sql.runAsync('INSERT INTO datasets (project_id, kind, id, metadata, chunk_count) VALUES (?, ?, ?, ?, ?)', [
    ...key,
    header.id,
    JSON.stringify(header.metadata),
    header.chunkCount,
  ]);
  for (const [chunkIndex, chunk] of chunks.entries()) {
    await sql.runAsync('INSERT INTO dataset_chunks (project_id, kind, chunk_index, data) VALUES (?, ?, ?, ?)', [
      ...key,
      chunkIndex,
      chunk,
    ]);
  }
}

import type { SqlConnection } from '../database/connection';
import type { SavedResult, SavedResultSummary } from './saved-result';

/** A damaged result is still listed, so that it can be deleted and hides no other. */
const SUMMARY_COLUMNS = `id, tool, iif(json_valid(params), params ->> '$.description', 'damaged') AS description,
  structure_hash AS sourceHash, created_at AS createdAt`;

/** Newest first. */
export function listSavedResults(sql: SqlConnection, projectId: string): Promise<SavedResultSummary[]> {
  return sql.getAllAsync(
    `SELECT ${SUMMARY_COLUMNS} FROM analysis_results WHERE project_id = ? ORDER BY created_at DESC, rowid DESC`,
    [projectId],
  );
}

export async function readSavedResult(sql: SqlConnection, projectId: string, resultId: string): Promise<SavedResult> {
  const [row] = await sql.getAllAsync<SavedResultSummary & { params: string; result: string }>(
    `SELECT ${SUMMARY_COLUMNS}, params, result FROM analysis_results WHERE project_id = ? AND id = ?`,
    [projectId, resultId],
  );
  if (!row) throw new Error(`project ${projectId} has no analysis result with id ${resultId}`);
  const { params, result, ...summary } = row;
  return { ...summary, settings: JSON.parse(params).settings, result: JSON.parse(result) };
}

export async function writeSavedResult(sql: SqlConnection, projectId: string, saved: SavedResult): Promise<void> {
  const { id, tool, sourceHash, createdAt, description, settings, result } = saved;
  await sql.runAsync(
    `INSERT INTO analysis_results (project_id, id, tool, structure_hash, created_at, params, result)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [projectId, id, tool, sourceHash, createdAt, JSON.stringify({ description, settings }), JSON.stringify(result)],
  );
}

export async function deleteSavedResult(sql: SqlConnection, projectId: string, resultId: string): Promise<void> {
  await sql.runAsync('DELETE FROM analysis_results WHERE project_id = ? AND id = ?', [projectId, resultId]);
}

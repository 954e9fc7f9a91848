import type { SqlConnection } from '../database/connection';

export interface ChatMessage {
  readonly id: string;
  readonly role: 'user' | 'assistant';
  readonly text: string;
  /** The project that was attached. */
  readonly projectId: string | null;
  readonly createdAt: number;
  readonly status: 'sending' | 'done' | 'failed';
  /** Why the message failed. It is not stored. */
  readonly error?: unknown;
}

/** In the order of their last write. No request survives a restart, so a stored `sending` is read as `failed`. */
export function listChatMessages(sql: SqlConnection): Promise<ChatMessage[]> {
  return sql.getAllAsync(
    `SELECT id, role, text, project_id AS projectId, created_at AS createdAt,
       CASE status WHEN 'sending' THEN 'failed' ELSE status END AS status
     FROM chat_messages ORDER BY rowid`,
    [],
  );
}

/** Appends each message, replacing any with its ID. */
export async function writeChatMessages(sql: SqlConnection, messages: readonly ChatMessage[]): Promise<void> {
  for (const { id, role, text, projectId, createdAt, status } of messages) {
    // The subquery gives NULL for a project that is deleted or not yet saved.
    await sql.runAsync(
      `INSERT OR REPLACE INTO chat_messages (id, role, text, project_id, created_at, status)
       VALUES (?, ?, ?, (SELECT id FROM projects WHERE id = ?), ?, ?)`,
      [id, role, text, projectId, createdAt, status],
    );
  }
}

export async function deleteChatMessages(sql: SqlConnection): Promise<void> {
  await sql.runAsync('DELETE FROM chat_messages', []);
}

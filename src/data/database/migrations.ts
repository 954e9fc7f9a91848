import { DomainError } from '../../utils/errors';
import { runTransaction, type SqlConnection } from './connection';

/**
 * Times are milliseconds since 1970. Positions and vectors are JSON text, which keeps every bit of a double through
 * SQLite's bulk JSON functions.
 */
const SCHEMA_VERSION_1 = `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('crystal', 'molecule')),
    source TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    opened_at INTEGER,
    display TEXT NOT NULL,
    formula TEXT NOT NULL,
    site_count INTEGER NOT NULL,
    is_thumbnail_stale INTEGER NOT NULL,
    thumbnail TEXT
  );
  CREATE TABLE lattices (
    project_id TEXT PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
    system TEXT NOT NULL,
    hall_number INTEGER NOT NULL,
    vectors TEXT NOT NULL,
    periodicity TEXT NOT NULL,
    supercell_matrix TEXT NOT NULL
  );
  CREATE TABLE bases (
    project_id TEXT PRIMARY KEY REFERENCES projects ON DELETE CASCADE,
    structure TEXT NOT NULL
  );
  CREATE TABLE sites (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    id INTEGER NOT NULL,
    species TEXT NOT NULL,
    position TEXT NOT NULL,
    charge INTEGER NOT NULL,
    label TEXT,
    is_fixed INTEGER NOT NULL,
    PRIMARY KEY (project_id, id)
  ) WITHOUT ROWID;
  CREATE TABLE bonds (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    id INTEGER NOT NULL,
    site_a INTEGER NOT NULL,
    site_b INTEGER NOT NULL,
    image_offset TEXT NOT NULL,
    bond_order INTEGER NOT NULL,
    is_removed INTEGER NOT NULL,
    PRIMARY KEY (project_id, id)
  ) WITHOUT ROWID;
  CREATE TABLE planes (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    id INTEGER NOT NULL,
    atoms TEXT NOT NULL,
    PRIMARY KEY (project_id, id)
  ) WITHOUT ROWID;
  CREATE TABLE datasets (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    kind TEXT NOT NULL,
    id TEXT NOT NULL,
    metadata TEXT NOT NULL,
    chunk_count INTEGER NOT NULL,
    PRIMARY KEY (project_id, kind)
  );
  CREATE TABLE dataset_chunks (
    project_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    chunk_index INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (project_id, kind, chunk_index),
    FOREIGN KEY (project_id, kind) REFERENCES datasets ON DELETE CASCADE
  );
  CREATE TABLE analysis_results (
    project_id TEXT NOT NULL REFERENCES projects ON DELETE CASCADE,
    id TEXT NOT NULL,
    tool TEXT NOT NULL,
    structure_hash TEXT NOT NULL,
    created_at INTEGER NOT NULL,
    params TEXT NOT NULL,
    result TEXT NOT NULL,
    PRIMARY KEY (project_id, id)
  );
  CREATE TABLE chat_messages (
    id TEXT PRIMARY KEY,
    role TEXT NOT NULL CHECK (role IN ('user', 'assistant')),
    text TEXT NOT NULL,
    project_id TEXT REFERENCES projects ON DELETE SET NULL,
    created_at INTEGER NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('sending', 'done', 'failed'))
  );
`;

const SCHEMA_VERSION_2 = 'ALTER TABLE sites ADD COLUMN fixed_axes TEXT';

/** Migration n takes the database from version n to n + 1. Append to this list; never edit a released entry. */
const MIGRATIONS = [SCHEMA_VERSION_1, SCHEMA_VERSION_2];

export async function migrateDatabase(sql: SqlConnection): Promise<void> {
  const [{ user_version: storedVersion }] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (storedVersion > MIGRATIONS.length) {
    throw new DomainError(
      'database-too-new',
      `database version ${storedVersion} exceeds supported version ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await runTransaction(sql, () => sql.execAsync(`${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1};`));
  }
}

import BetterSqlite from 'better-sqlite3';

import type { SqlConnection } from '../../src/data/database/connection';

/** An in-memory SQLite database with the interface of expo-sqlite. */
export function createSqliteConnection(): SqlConnection {
  const database = new BetterSqlite(':memory:');
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, params) => database.prepare(source).run(params),
    getAllAsync: async (source, params) => database.prepare(source).all(params),
  };
}

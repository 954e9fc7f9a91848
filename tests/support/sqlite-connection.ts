import BetterSqlite from 'better-sqlite3';

import type { SqlConnection } from '../../src/data/database/connection';

/** An SQLite database with the interface of expo-sqlite, in memory by default. */
export function createSqliteConnection(path = ':memory:'): SqlConnection {
  const database = new BetterSqlite(path);
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, params) => database.prepare(source).run(params),
    getAllAsync: async (source, params) => database.prepare(source).all(params),
  };
}
